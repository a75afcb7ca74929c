import { ScrollView } from 'react-native';
import { RADII, SPACING, createStyleHook } from '../../theme';
import { AppText } from './AppText';
import { PressableArea } from './PressableArea';

/** One line of chips in a sheet, scrolling to the sheet's edges. `choices` are `{ value, label }`. */
export function ChoiceChips({ choices, selectedValue, onSelect }) {
    const styles = useStyles();
    return (
        <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            style={styles.scrollView}
            contentContainerStyle={styles.chips}
        >
            {choices.map(({ value, label }) => {
                const isSelected = value === selectedValue;
                return (
                    <PressableArea
                        key={value}
                        aria-selected={isSelected}
                        hitSlop={SPACING.xs}
                        onPress={() => onSelect(value)}
                        style={[styles.chip, isSelected && styles.selectedChip]}
                    >
                        <AppText
                            variant="secondary"
                            weight="medium"
                            color={isSelected ? 'primary' : 'onSurface'}
                            isDense
                            numberOfLines={1}
                        >
                            {label}
                        </AppText>
                    </PressableArea>
                );
            })}
        </ScrollView>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    scrollView: { flexGrow: 0, marginHorizontal: -SPACING.lg },
    chips: { gap: 6, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
    chip: {
        minHeight: 36,
        maxWidth: 260,
        justifyContent: 'center',
        paddingHorizontal: SPACING.md,
        borderRadius: RADII.pill,
        borderWidth: 1,
        borderColor: colors.outline,
    },
    selectedChip: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
