import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { RADII, SIZES, SPACING, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableArea } from './PressableArea';

/** An inline notice. `actions` are `{ label, onPress }`. Warnings and errors are announced. */
export function Banner({ tone, icon, title, message, actions = [], style }) {
    const { background, border } = useTheme().tones[tone];
    const isAlert = tone === 'warning' || tone === 'error';
    useAnnouncement(isAlert ? title : null);
    return (
        <View
            role={isAlert ? 'alert' : undefined}
            style={[styles.banner, { backgroundColor: background, borderColor: border }, style]}
        >
            <Icon name={icon} tone={tone} style={styles.icon} />
            <View style={styles.content}>
                <AppText weight="semiBold" tone={tone === 'neutral' ? undefined : tone} style={styles.title}>
                    {title}
                </AppText>
                {message && (
                    <AppText variant="secondary" tone={tone}>
                        {message}
                    </AppText>
                )}
                {actions.length > 0 && (
                    <View style={styles.actions}>
                        {actions.map(({ label, onPress }) => (
                            <PressableArea key={label} onPress={onPress} style={styles.action}>
                                <AppText weight="semiBold" tone={tone} style={styles.actionLabel}>
                                    {label}
                                </AppText>
                            </PressableArea>
                        ))}
                    </View>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    banner: { flexDirection: 'row', gap: 10, padding: SPACING.md, borderRadius: RADII.group, borderWidth: 1 },
    icon: { marginTop: 1 },
    content: { flex: 1, gap: 1 },
    title: { fontSize: 14 },
    actions: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        columnGap: SPACING.xl,
        marginTop: -6,
        marginBottom: -SPACING.md,
    },
    action: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
    actionLabel: { fontSize: 14, textDecorationLine: 'underline' },
});
