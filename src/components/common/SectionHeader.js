import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../theme';
import { AppText } from './AppText';
import { PressableArea } from './PressableArea';

/** The title of a group, followed by a `detail` text or an `action`: `{ label, onPress }`. */
export function SectionHeader({ title, detail, action, isTight }) {
    return (
        <View style={[styles.header, isTight && styles.tightHeader]}>
            <AppText
                role="heading"
                variant="secondary"
                weight="semiBold"
                color="onSurfaceVariant"
                style={[styles.text, styles.title]}
            >
                {title}
            </AppText>
            {detail !== undefined && (
                <AppText
                    variant="secondary"
                    weight="medium"
                    color="onSurfaceMuted"
                    numberOfLines={1}
                    style={[styles.text, styles.detail]}
                >
                    {detail}
                </AppText>
            )}
            {action && (
                <PressableArea onPress={action.onPress} style={styles.action}>
                    <AppText
                        variant="secondary"
                        weight="semiBold"
                        color="primary"
                        isDense
                        style={styles.text}
                    >
                        {action.label}
                    </AppText>
                </PressableArea>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        minHeight: SIZES.touchTarget,
        flexDirection: 'row',
        alignItems: 'flex-end',
        gap: SPACING.md,
        paddingHorizontal: SPACING.xs,
    },
    tightHeader: { minHeight: 0 },
    text: { paddingVertical: SPACING.sm },
    title: { flexGrow: 1, flexShrink: 1 },
    detail: { maxWidth: '55%' },
    action: { minHeight: SIZES.touchTarget, justifyContent: 'flex-end' },
});
