import { useRef, useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { SIZES } from '../../theme';
import { OptionPicker } from './OptionPicker';
import { PickerField } from './PickerField';

/**
 * A field for one of `labels`. On iOS a press calls `onToggle`, and the form shows an OptionPicker
 * under the field. On Android an invisible picker covers the field and anchors the dropdown.
 */
export function SelectField({ labels, value, onChange, onToggle, ...fieldProps }) {
    const pickerRef = useRef(null);
    const [isDropdownOpen, setIsDropdownOpen] = useState(false);
    const displayProps = { ...fieldProps, text: labels[value], icon: 'chevron-down' };
    if (Platform.OS === 'ios') {
        return <PickerField {...displayProps} onPress={onToggle} />;
    }

    function handleDropdownOpen() {
        Keyboard.dismiss();
        setIsDropdownOpen(true);
    }

    return (
        <PickerField {...displayProps} isOpen={isDropdownOpen} onPress={() => pickerRef.current.focus()}>
            <View aria-hidden style={styles.anchor}>
                <OptionPicker
                    ref={pickerRef}
                    labels={labels}
                    value={value}
                    onChange={onChange}
                    onFocus={handleDropdownOpen}
                    onBlur={() => setIsDropdownOpen(false)}
                    style={styles.picker}
                />
            </View>
        </PickerField>
    );
}

const styles = StyleSheet.create({
    anchor: { position: 'absolute', left: 0, right: 0, bottom: 0, opacity: 0 },
    picker: { height: SIZES.control },
});
