import { Switch } from 'react-native';
import { useTheme } from '../../theme';
import { formatFullDate } from '../../utils/dateLabels';
import { parseCalendarDate } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import { Footnote, ListRow, OptionList, Section, SectionHeader } from '../common';

const DATE_ORDER_LABELS = { dayFirst: 'Day first', monthFirst: 'Month first', yearFirst: 'Year first' };

export function DateOrderQuestion({ ambiguousDate, dateOrder, onSelect }) {
    const options = Object.entries(DATE_ORDER_LABELS)
        .filter(([value]) => ambiguousDate[value])
        .map(([value, hint]) => ({
            value,
            hint,
            label: formatFullDate(parseCalendarDate(ambiguousDate[value])),
        }));
    return (
        <>
            <SectionHeader title={`Which date is ${ambiguousDate.cell}?`} />
            <OptionList options={options} selectedValue={dateOrder} onSelect={onSelect} />
            <Footnote text="Your answer applies to the whole file." />
        </>
    );
}

export function InvalidDatesSwitch({ rowCount, isOn, onChange }) {
    const { colors, tones } = useTheme();
    const title = "Use today's date";
    return (
        <Section title="Dates">
            <ListRow
                accessible={false}
                title={title}
                subtitle={`For ${formatCount(rowCount, 'row')} with a missing, unreadable or future date`}
                trailing={
                    <Switch
                        accessible
                        accessibilityLabel={title}
                        value={isOn}
                        onValueChange={onChange}
                        thumbColor={colors.inverseOnSurface}
                        trackColor={{ false: tones.neutral.dot, true: colors.primary }}
                        ios_backgroundColor={tones.neutral.dot}
                    />
                }
            />
        </Section>
    );
}
