import { useRef, useState } from 'react';
import { TextInput } from 'react-native';
import { MAX_FONT_SCALE, SPACING, TEXT_VARIANTS, createStyleHook, useTheme } from '../../theme';
import { Field, useInputOutlineStyle } from './Field';
import { useRevealView } from './FormScrollView';

export const URL_INPUT_PROPS = {
    inputMode: 'url',
    autoCapitalize: 'none',
    autoCorrect: false,
    spellCheck: false,
};

/** A labelled text input. `children` go under the input. */
export function TextField({ label, isInvalid, multiline, children, ...inputProps }) {
    const styles = useStyles();
    const { colors, colorScheme } = useTheme();
    const fieldRef = useRef(null);
    const revealView = useRevealView();
    const [isFocused, setIsFocused] = useState(false);
    const outlineStyle = useInputOutlineStyle({ isActive: isFocused, isInvalid });

    function handleFocus() {
        setIsFocused(true);
        revealView(fieldRef);
    }

    return (
        <Field ref={fieldRef} label={label}>
            <TextInput
                aria-label={label}
                autoComplete="off"
                multiline={multiline}
                keyboardAppearance={colorScheme}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                placeholderTextColor={colors.onSurfaceMuted}
                cursorColor={colors.primary}
                onFocus={handleFocus}
                onBlur={() => setIsFocused(false)}
                style={[outlineStyle, styles.input, multiline && styles.multilineInput]}
                {...inputProps}
            />
            {children}
        </Field>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    // A line height would misalign single-line text on iOS.
    input: {
        fontFamily: TEXT_VARIANTS.body.fontFamily,
        fontSize: TEXT_VARIANTS.body.fontSize,
        color: colors.onSurface,
    },
    multilineInput: {
        minHeight: 92,
        maxHeight: 132,
        paddingTop: SPACING.md,
        paddingBottom: SPACING.md,
        lineHeight: TEXT_VARIANTS.body.lineHeight,
        textAlignVertical: 'top',
    },
}));
