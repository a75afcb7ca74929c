import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useSharedValue, withTiming } from 'react-native-reanimated';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { RADII, SPACING, createStyleHook, useTheme } from '../../theme';
import { AppText } from './AppText';
import { DialogPortal } from './DialogHost';
import { FormScrollView } from './FormScrollView';
import { Icon } from './Icon';
import { Overlay } from './Overlay';

const DIALOG_PADDING = 20;
const FADE_DURATION_MS = 150;

/** Open for as long as it is mounted. Its content scrolls, and `buttons` stay above the keyboard. */
export function Dialog({ icon, tone = 'error', title, message, buttons, onDismiss, children }) {
    const styles = useStyles();
    const { tones } = useTheme();
    const { insets } = useWindowLayout();
    const opacity = useSharedValue(0);
    useAnnouncement(title);
    useAndroidBack(true, onDismiss);
    useEffect(() => opacity.set(withTiming(1, { duration: FADE_DURATION_MS })), [opacity]);

    return (
        <DialogPortal>
            <Animated.View onAccessibilityEscape={onDismiss} style={[StyleSheet.absoluteFill, { opacity }]}>
                <Overlay justifyContent="center" onBackdropPress={onDismiss}>
                    <View
                        role="alertdialog"
                        style={[styles.dialog, { marginBottom: insets.bottom + SPACING.sm }]}
                    >
                        <FormScrollView contentStyle={styles.content}>
                            {icon && (
                                <View style={[styles.iconTile, { backgroundColor: tones[tone].background }]}>
                                    <Icon name={icon} size={20} tone={tone} />
                                </View>
                            )}
                            <View style={styles.text}>
                                <AppText role="heading" variant="heading">
                                    {title}
                                </AppText>
                                {message && (
                                    <AppText color="onSurfaceVariant" style={styles.message}>
                                        {message}
                                    </AppText>
                                )}
                            </View>
                            {children}
                        </FormScrollView>
                        {buttons && <View style={styles.buttons}>{buttons}</View>}
                    </View>
                </Overlay>
            </Animated.View>
        </DialogPortal>
    );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
    dialog: {
        width: '88%',
        maxWidth: 400,
        flexShrink: 1,
        borderRadius: RADII.dialog,
        backgroundColor: colors.surface,
        boxShadow: shadows.floating,
    },
    content: { gap: SPACING.md, padding: DIALOG_PADDING },
    iconTile: { alignSelf: 'flex-start', padding: 10, borderRadius: RADII.control },
    text: { gap: SPACING.xs },
    message: { fontSize: 14, lineHeight: 20 },
    buttons: { paddingHorizontal: DIALOG_PADDING, paddingBottom: DIALOG_PADDING },
}));
