import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

function EmbeddedPicker({ mode, value, minimumDate, maximumDate, colorScheme, accentColor, onChange }) {
    return (
        <NativeDateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={value}
            minimumDate={minimumDate}
            maximumDate={maximumDate}
            themeVariant={colorScheme}
            accentColor={accentColor}
            onValueChange={(event, date) => onChange(date)}
            style={styles.inlinePicker}
        />
    );
}

// The dialog takes its colours from AppTheme in the Android project's styles.xml.
function DialogPicker({ mode, value, minimumDate, maximumDate, onChange, onClose }) {
    const getDateOptions = useEffectEvent(() => ({ value, minimumDate, maximumDate }));
    const reportResult = useEffectEvent(date => {
        if (date) {
            onChange(date);
        }
        onClose();
    });

    useEffect(() => {
        let isOpen = true;

        function handleResult(date) {
            if (isOpen) {
                isOpen = false;
                reportResult(date);
            }
        }

        DateTimePickerAndroid.open({
            mode,
            ...getDateOptions(),
            onValueChange: (event, date) => handleResult(date),
            onDismiss: () => handleResult(null),
            onError: () => handleResult(null),
        });

        return () => {
            if (isOpen) {
                isOpen = false;
                // Rejects when the activity is destroyed, which has already closed the dialog.
                DateTimePickerAndroid.dismiss(mode).catch(() => {});
            }
        };
    }, [mode]);

    return null;
}

/**
 * The system's date or time picker, mounted while its field is open. On iOS it is an inline control
 * that calls `onChange` on each change. On Android it is a dialog that calls `onChange` on
 * confirmation, and `onClose` however it ends.
 */
export const DateTimePicker = Platform.OS === 'android' ? DialogPicker : EmbeddedPicker;

const styles = StyleSheet.create({
    // The native view overrides `width` with its measured size, which overflows a 320-point phone.
    inlinePicker: { alignSelf: 'center', maxWidth: '100%' },
});
