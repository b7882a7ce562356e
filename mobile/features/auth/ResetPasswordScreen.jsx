import { emailSchema } from '@ingle/domain/fields';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import * as z from 'zod';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { KeyRound, MailCheck } from '../../components/icons';
import { InlineError } from '../../components/InlineError';
import { PageHeader } from '../../components/PageHeader';
import { Screen } from '../../components/Screen';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import { useServices } from '../../services/ServicesContext';
import { EmailField } from './EmailField';

const resetSchema = z.object({ email: emailSchema });

export function ResetPasswordScreen() {
    const { cloud } = useServices();
    const { email: initialEmail = '' } = useLocalSearchParams();
    const isKeyboardVisible = useIsKeyboardVisible();
    const [recipientEmail, setRecipientEmail] = useState(null);

    async function sendResetLink({ email }) {
        try {
            await cloud.sendPasswordReset(email);
        } catch (error) {
            // The screen must not reveal whether an address has an account.
            if (error.code !== 'WRONG_CREDENTIALS') {
                throw error;
            }
        }
        setRecipientEmail(email);
    }

    const { control, submitForm, isSubmitting, submitError } = useSubmitForm({
        schema: resetSchema,
        defaultValues: { email: String(initialEmail) },
        onSubmit: sendResetLink,
    });

    return (
        <Screen header={<PageHeader title="Reset password" />}>
            {recipientEmail ? (
                <EmptyState
                    icon={MailCheck}
                    title="Check your inbox"
                    message={`If ${recipientEmail} has an account, a link to choose a new password is on its way.`}
                    actionLabel="Back to sign in"
                    onAction={() => router.dismissTo('/sign-in')}
                >
                    <Button variant="text" label="Use another address" onPress={() => setRecipientEmail(null)} />
                </EmptyState>
            ) : (
                <EmptyState
                    icon={!isKeyboardVisible && KeyRound}
                    title="Forgot your password?"
                    message="We’ll e-mail you a link to choose a new one."
                >
                    <EmailField control={control} enterKeyHint="send" onSubmitEditing={submitForm} />
                    <InlineError message={submitError?.message} />
                    <Button label="Send link" isLoading={isSubmitting} onPress={submitForm} />
                </EmptyState>
            )}
        </Screen>
    );
}
