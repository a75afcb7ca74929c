import { View } from 'react-native';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { RADII, SIZES, SPACING, createStyleHook } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableArea } from './PressableArea';

export function ToastCard({ message, isError, onUndo }) {
    const styles = useStyles();
    const { pagePadding } = useWindowLayout();
    return (
        <View pointerEvents="box-none" style={[styles.frame, pagePadding]}>
            <View role="alert" style={styles.card}>
                {isError && <Icon name="alert-circle" color="inverseError" />}
                <AppText color="inverseOnSurface" style={styles.message}>
                    {message}
                </AppText>
                {onUndo && (
                    // The toast's swipe gesture would otherwise cancel a tap that moves two points.
                    <PressableArea cancelable={false} onPress={onUndo} style={styles.undoButton}>
                        <AppText weight="semiBold" color="inversePrimary" isDense style={styles.undoLabel}>
                            Undo
                        </AppText>
                    </PressableArea>
                )}
            </View>
        </View>
    );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
    frame: { width: '100%' },
    card: {
        minHeight: SIZES.control,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm,
        paddingHorizontal: SPACING.lg,
        borderRadius: RADII.group,
        backgroundColor: colors.inverseSurface,
        boxShadow: shadows.floating,
    },
    message: { flex: 1, paddingVertical: 10, fontSize: 14, lineHeight: 20 },
    undoButton: {
        minHeight: SIZES.control,
        justifyContent: 'center',
        marginRight: -SPACING.lg,
        paddingHorizontal: SPACING.lg,
    },
    undoLabel: { fontSize: 14 },
}));
