import { zodResolver } from '@hookform/resolvers/zod';
import { newPasswordSchema } from '@ingle/domain/fields';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineError';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useSession } from '../../hooks/useSession';
import { useServices } from '../../services/ServicesContext';
import { getErrorMessage } from '../../utils/errorMessages';

const confirmationSchema = z.object({ password: z.string().min(1, 'Enter your password.') });
const passwordChangeSchema = confirmationSchema.extend({ newPassword: newPasswordSchema });

function PasswordForm({ confirmLabel, isDestructive, asksForNewPassword, onConfirm, onClose }) {
    const { cloud } = useServices();
    const { email } = useSession();
    const { control, formState, handleSubmit, setError, setFocus } = useForm({
        resolver: zodResolver(asksForNewPassword ? passwordChangeSchema : confirmationSchema),
        defaultValues: { password: '', newPassword: '' },
    });

    const submitForm = handleSubmit(async (values) => {
        try {
            await cloud.signIn({ email, password: values.password });
            await onConfirm(values);
            onClose();
        } catch (error) {
            if (error.code === 'WRONG_CREDENTIALS') {
                setError('password', { message: 'That isn’t your password.' });
            } else {
                setError('root', { message: getErrorMessage(error) });
            }
        }
    });
    const submitFromKeyboard = formState.isSubmitting ? undefined : submitForm;

    return (
        <>
            <TextField
                control={control}
                name="password"
                label={asksForNewPassword ? 'Current password' : 'Your password'}
                isPassword
                autoComplete="current-password"
                enterKeyHint={asksForNewPassword ? 'next' : 'done'}
                onSubmitEditing={asksForNewPassword ? () => setFocus('newPassword') : undefined}
            />
            {asksForNewPassword && (
                <TextField
                    control={control}
                    name="newPassword"
                    label="New password"
                    isPassword
                    autoComplete="new-password"
                    enterKeyHint="done"
                    onSubmitEditing={submitFromKeyboard}
                />
            )}
            <InlineError message={formState.errors.root?.message} />
            <Button
                label={confirmLabel}
                variant={isDestructive ? 'destructive' : 'primary'}
                isLoading={formState.isSubmitting}
                onPress={submitForm}
            />
            <Button label="Cancel" variant="secondary" isDisabled={formState.isSubmitting} onPress={onClose} />
        </>
    );
}

/** Signs in again, as a sensitive operation requires, and then awaits `onConfirm({ password, newPassword })`. */
export function PasswordSheet({ isOpen, onClose, title, message, ...formProps }) {
    return (
        <Sheet isOpen={isOpen} onClose={onClose} title={title}>
            <Text>{message}</Text>
            <PasswordForm onClose={onClose} {...formProps} />
        </Sheet>
    );
}
