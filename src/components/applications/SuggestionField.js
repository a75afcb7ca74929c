import { StyleSheet, View } from 'react-native';
import { useTextField } from '../../hooks/useTextField';
import { SIZES, SPACING } from '../../theme';
import { AppText, ChoiceChips, FieldMessage, TextField } from '../common';

function Assistance({ notice, suggestions, hint, value, onSelect }) {
    if (notice) {
        return <FieldMessage tone="info" message={notice} lineCount={2} />;
    }
    if (suggestions.length > 0) {
        const choices = suggestions.map(suggestion => ({ value: suggestion, label: suggestion }));
        return <ChoiceChips choices={choices} selectedValue={value} onSelect={onSelect} />;
    }
    return (
        <AppText variant="secondary" color="onSurfaceMuted" numberOfLines={1}>
            {hint}
        </AppText>
    );
}

/**
 * A form field with help from earlier applications: `getAssistance(value)` returns `{ notice, suggestions,
 * hint }`. They share one slot of constant height, so that the form does not move while the user types.
 */
export function SuggestionField({ form, name, nextName, getAssistance, ...textFieldProps }) {
    const { inputProps, errorMessage } = useTextField(form, name, nextName);

    function handleSuggestionSelect(suggestion) {
        inputProps.onChangeText(suggestion);
        form.setFocus(nextName);
    }

    return (
        <TextField {...inputProps} {...textFieldProps}>
            <View style={styles.slot}>
                {errorMessage ? (
                    <FieldMessage message={errorMessage} />
                ) : (
                    <Assistance
                        {...getAssistance(inputProps.value)}
                        value={inputProps.value}
                        onSelect={handleSuggestionSelect}
                    />
                )}
            </View>
        </TextField>
    );
}

const styles = StyleSheet.create({
    slot: { minHeight: SIZES.touchTarget, marginBottom: -SPACING.sm },
});
