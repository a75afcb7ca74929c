import { Picker } from '@react-native-picker/picker';
import { FONT_FAMILIES, createStyleHook } from '../../theme';

/** The native picker: a wheel on iOS, a dropdown on Android. `labels` maps each value to its text. */
export function OptionPicker({ labels, value, onChange, ...pickerProps }) {
    const styles = useStyles();
    return (
        <Picker
            testID="option-picker"
            mode="dropdown"
            selectedValue={value}
            onValueChange={nextValue => onChange(nextValue)}
            itemStyle={styles.wheelItem}
            {...pickerProps}
        >
            {Object.entries(labels).map(([optionValue, label]) => (
                <Picker.Item key={optionValue} value={optionValue} label={label} style={styles.item} />
            ))}
        </Picker>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    item: { fontFamily: FONT_FAMILIES.regular },
    wheelItem: { color: colors.onSurface, fontFamily: FONT_FAMILIES.regular, fontSize: 19 },
}));
