import { useController } from 'react-hook-form';
import { STATUS_LABELS } from '../../config/labels';
import { getLatestDateApplied } from '../../domain/applications';
import { STATUS_TONES } from '../../theme';
import { formatFieldDate } from '../../utils/dateLabels';
import { parseCalendarDate, toCalendarDate } from '../../utils/dates';
import {
    Columns,
    FieldMessage,
    InlinePicker,
    OptionPicker,
    PickerField,
    SelectField,
    ThemedDateTimePicker,
    ToneDot,
} from '../common';

export function DateAndStatusFields({ form, pickers, today }) {
    const { field: dateField, fieldState: dateState } = useController({
        control: form.control,
        name: 'dateApplied',
    });
    const { field: statusField } = useController({ control: form.control, name: 'status' });
    const date = parseCalendarDate(dateField.value);
    const statusProps = { labels: STATUS_LABELS, value: statusField.value, onChange: statusField.onChange };
    return (
        <>
            <Columns>
                <PickerField
                    label="Date applied"
                    text={formatFieldDate(date, today)}
                    icon="calendar"
                    isOpen={pickers.openName === 'date'}
                    isInvalid={dateState.invalid}
                    onPress={() => pickers.toggle('date')}
                >
                    {dateState.error && <FieldMessage message={dateState.error.message} />}
                </PickerField>
                <SelectField
                    label="Status"
                    leading={<ToneDot tone={STATUS_TONES[statusField.value]} />}
                    isOpen={pickers.openName === 'status'}
                    onToggle={() => pickers.toggle('status')}
                    {...statusProps}
                />
            </Columns>
            {pickers.openName === 'date' && (
                <ThemedDateTimePicker
                    mode="date"
                    value={date}
                    maximumDate={parseCalendarDate(getLatestDateApplied(today))}
                    onChange={nextDate => dateField.onChange(toCalendarDate(nextDate))}
                    onClose={pickers.close}
                />
            )}
            {pickers.openName === 'status' && (
                <InlinePicker>
                    <OptionPicker {...statusProps} />
                </InlinePicker>
            )}
        </>
    );
}
