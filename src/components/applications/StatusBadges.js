import { View } from 'react-native';
import { STATUS_FILTER_LABELS } from '../../config/labels';
import { STATUS_FILTERS } from '../../domain/constants';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { RADII, SIZES, SPACING, STATUS_TONES, createStyleHook } from '../../theme';
import { AppText, PressableArea, ToneDot } from '../common';

/** The five status filters with their counts. On a narrow screen each takes the width that its text needs. */
export function StatusBadges({ counts, selectedFilter, onSelect }) {
    const styles = useStyles();
    const { isNarrow, isSingleColumn } = useWindowLayout();
    return (
        <View style={[styles.badges, isNarrow && styles.narrowBadges]}>
            {STATUS_FILTERS.map(filter => {
                const isSelected = filter === selectedFilter;
                return (
                    <PressableArea
                        key={filter}
                        aria-label={`${STATUS_FILTER_LABELS[filter]}, ${counts[filter]}`}
                        aria-selected={isSelected}
                        onPress={() => onSelect(filter)}
                        style={[
                            styles.badge,
                            isNarrow && styles.narrowBadge,
                            isSelected && styles.selectedBadge,
                        ]}
                    >
                        <View style={styles.countLine}>
                            {filter !== 'all' && <ToneDot tone={STATUS_TONES[filter]} />}
                            <AppText
                                variant={isNarrow ? 'body' : 'heading'}
                                weight="semiBold"
                                color={isSelected ? 'primary' : 'onSurface'}
                                isDense
                                isTabular
                                style={isSingleColumn && styles.reducedCount}
                            >
                                {counts[filter]}
                            </AppText>
                        </View>
                        <AppText
                            variant="caption"
                            weight="medium"
                            color={isSelected ? 'primary' : 'onSurfaceVariant'}
                            isDense
                            numberOfLines={1}
                            style={[isNarrow && styles.narrowLabel, isSingleColumn && styles.reducedLabel]}
                        >
                            {STATUS_FILTER_LABELS[filter]}
                        </AppText>
                    </PressableArea>
                );
            })}
        </View>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    badges: { flexDirection: 'row', gap: SPACING.xs },
    narrowBadges: { gap: 3 },
    badge: {
        flexGrow: 1,
        flexBasis: 0,
        minWidth: SIZES.touchTarget,
        minHeight: SIZES.row,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.control,
        borderWidth: 1,
        borderColor: colors.background,
        backgroundColor: colors.background,
    },
    narrowBadge: { flexBasis: 'auto' },
    selectedBadge: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
    countLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
    narrowLabel: { fontSize: 11 },
    // These apply only to enlarged text, which multiplies them.
    reducedCount: { fontSize: 12 },
    reducedLabel: { fontSize: 9.5 },
}));
