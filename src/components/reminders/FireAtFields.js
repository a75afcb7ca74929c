import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { combineDateAndTime, getPresetFireAt } from '../../domain/reminders';
import { formatFieldDate, formatTime } from '../../utils/dateLabels';
import { parseCalendarDate } from '../../utils/dates';
import { ChoiceChips, Columns, FieldMessage, PickerField, ThemedDateTimePicker } from '../common';

const PRESETS = [
    { label: 'Tomorrow', dayCount: 1 },
    { label: '3 days', dayCount: 3 },
    { label: '1 week', dayCount: 7 },
    { label: '2 weeks', dayCount: 14 },
];

/** The presets, date and time of the form's `fireAt`. */
export function FireAtFields({ form, pickers, today }) {
    const { field, fieldState } = useController({ control: form.control, name: 'fireAt' });
    const fireAt = new Date(field.value);
    const choices = PRESETS.map(({ label, dayCount }) => ({
        label,
        value: getPresetFireAt(today, dayCount),
    }));
    const isPickingDate = pickers.openName === 'date';

    const getPickerProps = mode => ({
        isOpen: pickers.openName === mode,
        isInvalid: fieldState.invalid,
        onPress: () => pickers.toggle(mode),
    });

    // Each picker changes only its own half of the timestamp.
    function handlePick(pickedDate) {
        field.onChange(
            isPickingDate ? combineDateAndTime(pickedDate, fireAt) : combineDateAndTime(fireAt, pickedDate),
        );
    }

    return (
        <>
            <View style={styles.presets}>
                <ChoiceChips choices={choices} selectedValue={field.value} onSelect={field.onChange} />
            </View>
            <View style={styles.fields}>
                <Columns>
                    <PickerField
                        label="Date"
                        text={formatFieldDate(fireAt, today)}
                        icon="calendar"
                        {...getPickerProps('date')}
                    />
                    <PickerField
                        label="Time"
                        text={formatTime(fireAt)}
                        icon="clock"
                        {...getPickerProps('time')}
                    />
                </Columns>
                {fieldState.error && <FieldMessage message={fieldState.error.message} />}
            </View>
            {pickers.openName && (
                <ThemedDateTimePicker
                    key={pickers.openName}
                    mode={pickers.openName}
                    value={fireAt}
                    minimumDate={isPickingDate ? parseCalendarDate(today) : undefined}
                    onChange={handlePick}
                    onClose={pickers.close}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    presets: { marginVertical: -4 },
    fields: { gap: 6 },
});
