import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { getErrorMessage } from '../utils/errorMessages';
import { playHaptic } from '../utils/haptics';
import { useUnsavedChanges } from './useUnsavedChanges';

/**
 * A form whose `onSubmit(values)` can fail. An error whose code is in `fieldNamesByErrorCode` is shown at that field;
 * any other is returned as `submitError`, which has `code` and the user's `message`.
 */
export function useSubmitForm({ schema, defaultValues, fieldNamesByErrorCode = {}, onSubmit }) {
    const form = useForm({ resolver: zodResolver(schema), defaultValues });
    const { errors, isDirty, isSubmitting } = form.formState;
    const rootError = errors.root?.submit;

    // `onSubmit` may navigate, which must not ask about the values that it has just saved.
    useUnsavedChanges(isDirty && !isSubmitting);

    async function submitValues(values) {
        try {
            await onSubmit(values);
        } catch (error) {
            playHaptic('error');
            const fieldName = fieldNamesByErrorCode[error.code] ?? 'root.submit';
            form.setError(fieldName, { type: error.code, message: getErrorMessage(error) });
        }
    }

    function submitForm() {
        if (!isSubmitting) {
            form.handleSubmit(submitValues)();
        }
    }

    const submitError = rootError && { code: rootError.type, message: rootError.message };
    return { ...form, submitForm, isSubmitting, submitError };
}
