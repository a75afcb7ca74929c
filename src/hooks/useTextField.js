import { useController } from 'react-hook-form';
import { MAX_LENGTHS } from '../domain/constants';

/** Binds the text field `name` of `form`. The return key moves to the field `nextName`, if there is one. */
export function useTextField(form, name, nextName) {
    const { field, fieldState } = useController({ control: form.control, name });
    const errorMessage = fieldState.error?.message;

    function handleChangeText(text) {
        field.onChange(text);
        // Other errors wait for Save. Excess length shows at once, because the text is never cut.
        if (errorMessage || text.length > MAX_LENGTHS[name]) {
            form.trigger(name);
        }
    }

    const returnKeyProps = nextName && {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextName),
    };
    return {
        errorMessage,
        inputProps: {
            ref: field.ref,
            value: field.value,
            isInvalid: fieldState.invalid,
            onChangeText: handleChangeText,
            ...returnKeyProps,
        },
    };
}
