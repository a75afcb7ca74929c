import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import { AppText } from './AppText';
import { Field, useInputOutlineStyle } from './Field';
import { Icon } from './Icon';
import { PressableArea } from './PressableArea';

/** A field that shows `text` and opens a picker. */
export function PickerField({ label, text, leading, icon, isOpen, isInvalid, onPress, children }) {
    const outlineStyle = useInputOutlineStyle({ isActive: isOpen, isInvalid });
    return (
        <Field label={label}>
            <PressableArea
                aria-label={label}
                aria-valuetext={text}
                aria-expanded={isOpen}
                feedback="highlight"
                onPress={onPress}
                style={[outlineStyle, styles.button]}
            >
                {leading}
                <AppText style={styles.text}>{text}</AppText>
                <Icon name={icon} size={17} color="onSurfaceMuted" />
            </PressableArea>
            {children}
        </Field>
    );
}

const styles = StyleSheet.create({
    button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    text: { flex: 1 },
});
