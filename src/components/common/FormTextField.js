import { useTextField } from '../../hooks/useTextField';
import { FieldMessage } from './FieldMessage';
import { TextField } from './TextField';

/** A TextField bound to `name` in `form`. It shows the field's error, or else `warning`. */
export function FormTextField({ form, name, nextName, warning, ...textFieldProps }) {
    const { inputProps, errorMessage } = useTextField(form, name, nextName);
    return (
        <TextField {...inputProps} {...textFieldProps}>
            {errorMessage && <FieldMessage message={errorMessage} />}
            {!errorMessage && warning && <FieldMessage tone="warning" message={warning} />}
        </TextField>
    );
}
