import { StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSheetTransition } from '../../hooks/useSheetTransition';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { RADII, SIZES, SPACING, createStyleHook } from '../../theme';
import { AppText } from './AppText';
import { ConfirmDialog } from './ConfirmDialog';
import { DialogHost } from './DialogHost';
import { FormScrollView } from './FormScrollView';
import { Overlay } from './Overlay';

/**
 * The content of a sheet route. iOS presents that route above the app's root view, so the sheet has a
 * gesture root and a dialog host of its own.
 */
export function BottomSheet({ title, subtitle, hasUnsavedChanges = false, footer, children }) {
    const styles = useStyles();
    const { insets, isShort } = useWindowLayout();
    const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
    const transition = useSheetTransition(hasUnsavedChanges);
    // In landscape, the keyboard leaves room for one field only.
    const showsContentOnly = isShort && isKeyboardVisible;
    return (
        <GestureHandlerRootView>
            <DialogHost>
                <Overlay
                    justifyContent="flex-end"
                    backdropStyle={transition.backdropStyle}
                    onBackdropPress={transition.closeSheet}
                >
                    <Animated.View
                        role="dialog"
                        onAccessibilityEscape={transition.closeSheet}
                        onLayout={transition.handleSheetLayout}
                        style={[styles.sheet, { paddingBottom: insets.bottom }, transition.sheetStyle]}
                    >
                        {!showsContentOnly && (
                            <GestureDetector gesture={transition.dragGesture}>
                                <View collapsable={false} style={styles.header}>
                                    <View style={styles.handle} />
                                    <AppText role="heading" variant="heading" isDense>
                                        {title}
                                    </AppText>
                                    {subtitle && (
                                        <AppText
                                            variant="secondary"
                                            color="onSurfaceVariant"
                                            isDense
                                            numberOfLines={1}
                                        >
                                            {subtitle}
                                        </AppText>
                                    )}
                                </View>
                            </GestureDetector>
                        )}
                        <FormScrollView contentStyle={styles.content}>{children}</FormScrollView>
                        {footer && !showsContentOnly && <View style={styles.footer}>{footer}</View>}
                    </Animated.View>
                </Overlay>
                {transition.isClosing && <View collapsable={false} style={styles.touchBlocker} />}
                {transition.isConfirmingDiscard && (
                    <ConfirmDialog
                        title="Discard changes?"
                        message="What you entered hasn't been saved."
                        cancelLabel="Keep editing"
                        confirmLabel="Discard"
                        onConfirm={transition.confirmDiscard}
                        onCancel={transition.cancelDiscard}
                    />
                )}
            </DialogHost>
        </GestureHandlerRootView>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    touchBlocker: StyleSheet.absoluteFill,
    sheet: {
        width: '100%',
        maxWidth: SIZES.maxContentWidth,
        flexShrink: 1,
        borderTopLeftRadius: RADII.sheet,
        borderTopRightRadius: RADII.sheet,
        backgroundColor: colors.surface,
    },
    header: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
    handle: {
        width: 36,
        height: 4,
        alignSelf: 'center',
        marginTop: SPACING.sm,
        marginBottom: SPACING.md,
        borderRadius: RADII.pill,
        backgroundColor: colors.outline,
    },
    content: { gap: SPACING.row, paddingHorizontal: SPACING.lg, paddingTop: 6, paddingBottom: SPACING.md },
    footer: {
        gap: SPACING.md,
        paddingHorizontal: SPACING.lg,
        paddingTop: SPACING.sm,
        paddingBottom: SPACING.md,
    },
}));
