import { Platform } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../theme';
import { InlinePicker } from './InlinePicker';

/** The platform's date or time picker: inline on iOS, a dialog on Android. Mount it while it is open. */
export function ThemedDateTimePicker(pickerProps) {
    const { DateTimePicker } = useServices();
    const { colors, colorScheme } = useTheme();
    const picker = <DateTimePicker colorScheme={colorScheme} accentColor={colors.primary} {...pickerProps} />;
    return Platform.OS === 'android' ? picker : <InlinePicker>{picker}</InlinePicker>;
}
