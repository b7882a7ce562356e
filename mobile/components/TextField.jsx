import { useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { InputField } from './InputField';

/** An `InputField` bound to the react-hook-form field `name`. */
export function TextField({ control, name, ref, ...inputProps }) {
    const { field, fieldState } = useController({ control, name });
    const { ref: formRef, value, onChange, onBlur } = field;
    const inputRef = useRef(null);

    // The caller focuses the next field on submit, and the form focuses the first invalid field.
    useImperativeHandle(ref, () => inputRef.current, []);
    useImperativeHandle(formRef, () => inputRef.current, []);

    return (
        <InputField
            ref={inputRef}
            value={value ?? ''}
            onChangeText={onChange}
            onBlur={onBlur}
            errorMessage={fieldState.error?.message}
            {...inputProps}
        />
    );
}
