import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { EASE_OUT_TIMING, RADII, SIZES, SPACING, createStyleHook } from '../../theme';
import { AppText } from './AppText';
import { PressableArea } from './PressableArea';
import { TAB_LIST_ROLE, TAB_ROLE } from './tabRoles';

/** `segments` are `{ value, label }`. */
export function SegmentedControl({ segments, selectedValue, onSelect }) {
    const styles = useStyles();
    const { isSingleColumn } = useWindowLayout();
    const widthPercent = 100 / segments.length;
    const leftPercent = widthPercent * segments.findIndex(segment => segment.value === selectedValue);
    const indicatorStyle = useAnimatedStyle(() => ({
        left: withTiming(`${leftPercent}%`, EASE_OUT_TIMING),
    }));
    return (
        <View accessibilityRole={TAB_LIST_ROLE} style={styles.control}>
            <View style={styles.track}>
                <Animated.View style={[styles.indicatorSlot, { width: `${widthPercent}%` }, indicatorStyle]}>
                    <View style={styles.indicator} />
                </Animated.View>
            </View>
            {segments.map(({ value, label }) => {
                const isSelected = value === selectedValue;
                return (
                    <PressableArea
                        key={value}
                        role={TAB_ROLE}
                        aria-selected={isSelected}
                        onPress={() => onSelect(value)}
                        style={styles.segment}
                    >
                        <AppText
                            weight={isSelected ? 'semiBold' : 'medium'}
                            color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
                            isDense
                            isTabular
                            numberOfLines={1}
                            style={isSingleColumn ? styles.reducedLabel : styles.label}
                        >
                            {label}
                        </AppText>
                    </PressableArea>
                );
            })}
        </View>
    );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
    control: { flexDirection: 'row' },
    // The track is drawn smaller than the touch targets on it.
    track: {
        position: 'absolute',
        top: SPACING.xs,
        bottom: SPACING.xs,
        left: 0,
        right: 0,
        borderRadius: RADII.control,
        backgroundColor: colors.surfaceVariant,
    },
    indicatorSlot: { position: 'absolute', top: 0, bottom: 0, padding: 2 },
    indicator: {
        flex: 1,
        borderRadius: RADII.control - 2,
        backgroundColor: colors.surfaceRaised,
        boxShadow: shadows.control,
    },
    segment: { flex: 1, minHeight: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
    label: { fontSize: 14 },
    reducedLabel: { fontSize: 12 },
}));
