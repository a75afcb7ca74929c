import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../theme';
import { InlinePicker } from './InlinePicker';

/** The platform's date or time picker: inline on iOS, a dialog on Android. Mount it while it is open. */
export function ThemedDateTimePicker(pickerProps) {
    const { DateTimePicker } = useServices();
    const { colors, colorScheme } = useTheme();
    return (
        <InlinePicker>
            <DateTimePicker colorScheme={colorScheme} accentColor={colors.primary} {...pickerProps} />
        </InlinePicker>
    );
}
