import { StyleSheet } from 'react-native';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { SPACING } from '../../theme';
import { AppText } from './AppText';
import { Field, useInputOutlineStyle } from './Field';
import { Icon } from './Icon';
import { PressableArea } from './PressableArea';

// The longest text that fits beside the icon in half of a narrow screen.
const MAX_NARROW_TEXT_LENGTH = 9;

/** A field that shows `text` and opens a picker. */
export function PickerField({ label, text, leading, icon, isOpen, isInvalid, onPress, children }) {
    const outlineStyle = useInputOutlineStyle({ isActive: isOpen, isInvalid });
    const { isNarrow, isSingleColumn } = useWindowLayout();
    const isTextTooLong = isNarrow && !isSingleColumn && text.length > MAX_NARROW_TEXT_LENGTH;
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
                <AppText style={[styles.text, isTextTooLong && styles.reducedText]}>{text}</AppText>
                {!isTextTooLong && <Icon name={icon} size={17} color="onSurfaceMuted" />}
            </PressableArea>
            {children}
        </Field>
    );
}

const styles = StyleSheet.create({
    button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    text: { flex: 1 },
    reducedText: { fontSize: 14 },
});
