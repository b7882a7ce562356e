import { nameSchema } from '@ingle/domain/fields';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { useSubmitForm } from '../hooks/useSubmitForm';
import { Button } from './Button';
import { InlineError } from './InlineError';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

function NameForm({
    label = 'Name',
    placeholder,
    initialName = '',
    schema = nameSchema,
    submitLabel = 'Save',
    autoFocus = true,
    onSubmit,
    onClose,
    renderDetails,
}) {
    const { control, submitForm, isSubmitting, submitError } = useSubmitForm({
        schema: z.object({ name: schema }),
        defaultValues: { name: initialName },
        async onSubmit({ name }) {
            await onSubmit(name);
            onClose();
        },
    });
    const typedName = useWatch({ control, name: 'name' });

    return (
        <>
            <TextField
                control={control}
                name="name"
                label={label}
                placeholder={placeholder}
                autoFocus={autoFocus}
                enterKeyHint="done"
                onSubmitEditing={submitForm}
            />
            {renderDetails?.(typedName)}
            <InlineError message={submitError?.message} />
            <Button label={submitLabel} isLoading={isSubmitting} onPress={submitForm} />
        </>
    );
}

/** Asks for one name. `renderDetails(typedName)` returns what goes between the field and the button. */
export function RenameSheet({ isOpen, onClose, isDirty, title, subtitle, ...formProps }) {
    return (
        <Sheet isOpen={isOpen} onClose={onClose} isDirty={isDirty} title={title} subtitle={subtitle}>
            <NameForm onClose={onClose} {...formProps} />
        </Sheet>
    );
}
