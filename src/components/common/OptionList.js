import { createStyleHook } from '../../theme';
import { ListRow } from './ListRow';
import { Section } from './Section';
import { SelectionMark } from './SelectionMark';
import { ToneDot } from './ToneDot';

/** A single choice in a sheet. `options` are `{ value, label, tone, subtitle, hint }`. */
export function OptionList({ options, selectedValue, onSelect }) {
    const styles = useStyles();
    return (
        <Section isFlush>
            {options.map(({ value, label, tone, subtitle, hint }) => {
                const isSelected = value === selectedValue;
                return (
                    <ListRow
                        key={String(value)}
                        role="radio"
                        aria-checked={isSelected}
                        aria-label={label}
                        accessibilityHint={hint ?? subtitle}
                        title={label}
                        titleLineCount={2}
                        subtitle={subtitle}
                        value={hint}
                        leading={tone && <ToneDot tone={tone} style={styles.dot} />}
                        trailing={<SelectionMark isSelected={isSelected} />}
                        onPress={() => onSelect(value)}
                        style={isSelected && styles.selectedRow}
                    />
                );
            })}
        </Section>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    dot: { marginHorizontal: 4 },
    selectedRow: { backgroundColor: colors.primaryContainer },
}));
