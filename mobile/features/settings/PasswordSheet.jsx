import { IngleError } from '@ingle/domain/errors';
import { newPasswordSchema } from '@ingle/domain/fields';
import * as z from 'zod';
import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineError';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useSession } from '../../hooks/useSession';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import { useServices } from '../../services/ServicesContext';

const confirmationSchema = z.object({ password: z.string().min(1, 'Enter your password.') });
const passwordChangeSchema = confirmationSchema.extend({ newPassword: newPasswordSchema });

/** The e-mail address is the account's own, so only the password can be wrong. */
function rethrowSignInError(error) {
    throw error.code === 'WRONG_CREDENTIALS' ? new IngleError('WRONG_PASSWORD', error.message) : error;
}

function PasswordForm({ confirmLabel, isDestructive, asksForNewPassword, onConfirm, onClose }) {
    const { cloud } = useServices();
    const { email } = useSession();
    const { control, setFocus, submitForm, isSubmitting, submitError } = useSubmitForm({
        schema: asksForNewPassword ? passwordChangeSchema : confirmationSchema,
        defaultValues: { password: '', newPassword: '' },
        fieldNamesByErrorCode: { WRONG_PASSWORD: 'password', WEAK_PASSWORD: 'newPassword' },
        async onSubmit(values) {
            await cloud.signIn({ email, password: values.password }).catch(rethrowSignInError);
            await onConfirm(values);
            onClose();
        },
    });

    return (
        <>
            <TextField
                control={control}
                name="password"
                label={asksForNewPassword ? 'Current password' : 'Your password'}
                isPassword
                autoComplete="current-password"
                enterKeyHint={asksForNewPassword ? 'next' : 'done'}
                submitBehavior={asksForNewPassword ? 'submit' : 'blurAndSubmit'}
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
                    onSubmitEditing={submitForm}
                />
            )}
            <InlineError message={submitError?.message} />
            <Button
                label={confirmLabel}
                variant={isDestructive ? 'destructive' : 'primary'}
                isLoading={isSubmitting}
                onPress={submitForm}
            />
            <Button label="Cancel" variant="secondary" isDisabled={isSubmitting} onPress={onClose} />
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
