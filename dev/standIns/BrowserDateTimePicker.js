import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
// A year is typed one digit at a time, and a phone's picker never reports those partial values.
const MIN_YEAR = 1900;

/** The date and time picker on the browser's own inputs. */
export function BrowserDateTimePicker({ mode, value, minimumDate, maximumDate, onChange, onClose }) {
    const inputFormat = INPUT_FORMATS[mode];

    function handleChange(event) {
        const date = parse(event.target.value, inputFormat, value);
        if (isValid(date) && date.getFullYear() >= MIN_YEAR) {
            onChange(date);
        }
    }

    return (
        <div className="controls">
            <input
                autoFocus
                type={mode}
                aria-label={`Choose a ${mode}`}
                defaultValue={format(value, inputFormat)}
                min={minimumDate && format(minimumDate, inputFormat)}
                max={maximumDate && format(maximumDate, inputFormat)}
                onChange={handleChange}
            />
            <button onClick={onClose}>Done</button>
        </div>
    );
}
