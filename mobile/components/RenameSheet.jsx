import { zodResolver } from '@hookform/resolvers/zod';
import { nameSchema } from '@ingle/domain/fields';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useSheetAction } from '../hooks/useSheetAction';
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
    const { control, handleSubmit } = useForm({
        resolver: zodResolver(z.object({ name: schema })),
        defaultValues: { name: initialName },
    });
    const typedName = useWatch({ control, name: 'name' });
    const { run, isRunning, errorMessage } = useSheetAction(onSubmit, onClose);
    const submitForm = handleSubmit(({ name }) => run(name));

    return (
        <>
            <TextField
                control={control}
                name="name"
                label={label}
                placeholder={placeholder}
                autoFocus={autoFocus}
                enterKeyHint="done"
                onSubmitEditing={isRunning ? undefined : submitForm}
            />
            {renderDetails?.(typedName)}
            <InlineError message={errorMessage} />
            <Button label={submitLabel} isLoading={isRunning} onPress={submitForm} />
        </>
    );
}

/** Asks for one name. `renderDetails(typedName)` returns what goes between the field and the button. */
export function RenameSheet({ isOpen, onClose, title, subtitle, ...formProps }) {
    return (
        <Sheet isOpen={isOpen} onClose={onClose} title={title} subtitle={subtitle}>
            <NameForm onClose={onClose} {...formProps} />
        </Sheet>
    );
}
