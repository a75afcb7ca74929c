import { View } from 'react-native';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { SIZES, SPACING, createStyleHook } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableArea } from './PressableArea';

/** The bar of labelled icons at the bottom of a tab. `items` are `{ label, icon, color }` and pressable props. */
export function ActionBar({ role, items }) {
    const styles = useStyles();
    const { insets, pagePadding } = useWindowLayout();
    const padding = {
        paddingHorizontal: pagePadding.paddingHorizontal - SPACING.lg,
        paddingBottom: insets.bottom,
    };
    return (
        <View accessibilityRole={role} style={[styles.bar, padding]}>
            {items.map(({ label, icon, color, ...pressableProps }) => (
                <PressableArea key={label} aria-label={label} style={styles.item} {...pressableProps}>
                    <Icon name={icon} size={22} color={color} />
                    <AppText variant="caption" weight="medium" color={color} isDense style={styles.label}>
                        {label}
                    </AppText>
                </PressableArea>
            ))}
        </View>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    bar: {
        flexDirection: 'row',
        borderTopWidth: 1,
        borderColor: colors.outlineVariant,
        backgroundColor: colors.surface,
    },
    item: {
        flex: 1,
        minHeight: SIZES.actionBar,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 2,
        paddingTop: SPACING.xs,
    },
    label: { fontSize: 11 },
}));
