import { emailSchema, nameSchema, newPasswordSchema } from '@ingle/domain/fields';
import { router } from 'expo-router';
import { useController } from 'react-hook-form';
import * as z from 'zod';
import { Button } from '../../components/Button';
import { Lock, User } from '../../components/icons';
import { InlineError } from '../../components/InlineError';
import { ListGroup } from '../../components/ListGroup';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import { ToggleRow } from '../../components/ToggleRow';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import { useServices } from '../../services/ServicesContext';
import { goBack } from '../../utils/navigation';
import { EmailField } from './EmailField';

const MODE_OPTIONS = [
    { value: 'signIn', label: 'Sign in' },
    { value: 'signUp', label: 'Create account' },
];

const SCHEMAS_BY_MODE = {
    signIn: z.object({ email: emailSchema, password: z.string().min(1, 'Enter your password.') }),
    signUp: z.object({
        displayName: nameSchema,
        email: emailSchema,
        password: newPasswordSchema,
        isDeveloper: z.boolean(),
    }),
};

const FIELD_NAMES_BY_ERROR_CODE = {
    EMAIL_IN_USE: 'email',
    INVALID_EMAIL: 'email',
    WEAK_PASSWORD: 'password',
    WRONG_CREDENTIALS: 'password',
};

/** `mode` is 'signIn' or 'signUp'. What was typed is kept when it changes. */
export function SignInForm({ mode, onModeChange }) {
    const { cloud, sessionManager, SignInShortcuts } = useServices();
    const isSignUp = mode === 'signUp';
    const { account: openAccount } = sessionManager.store.getState();

    async function authenticateUser(values) {
        await (isSignUp ? sessionManager.signUp(values) : sessionManager.signIn(values));
        // Renewing the open account's sign-in opens no new account, so the root navigator does not redirect.
        if (openAccount?.userId === cloud.getUser().userId) {
            goBack();
        }
    }

    const { control, submitForm, isSubmitting, submitError, clearErrors, getValues, setFocus, setValue } =
        useSubmitForm({
            schema: SCHEMAS_BY_MODE[mode],
            defaultValues: {
                displayName: '',
                email: openAccount?.store.getState().profile?.email ?? '',
                password: '',
                isDeveloper: false,
            },
            fieldNamesByErrorCode: FIELD_NAMES_BY_ERROR_CODE,
            onSubmit: authenticateUser,
        });
    const { field: developerField } = useController({ control, name: 'isDeveloper' });
    const { label: modeLabel } = MODE_OPTIONS.find(({ value }) => value === mode);

    function changeMode(nextMode) {
        clearErrors();
        onModeChange(nextMode);
    }

    function submitShortcut({ email, password }) {
        setValue('email', email);
        setValue('password', password);
        submitForm();
    }

    const getNextFieldProps = (name) => ({
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => setFocus(name),
    });

    return (
        <>
            <SegmentedControl label="Account" options={MODE_OPTIONS} value={mode} onChange={changeMode} />
            {isSignUp && (
                <TextField
                    isLabelHidden
                    control={control}
                    name="displayName"
                    label="Your name"
                    placeholder="Your name"
                    icon={User}
                    autoCapitalize="words"
                    autoComplete="name"
                    {...getNextFieldProps('email')}
                />
            )}
            <EmailField control={control} {...getNextFieldProps('password')} />
            <TextField
                isLabelHidden
                isPassword
                control={control}
                name="password"
                label="Password"
                placeholder="Password"
                icon={Lock}
                autoComplete={isSignUp ? 'new-password' : 'current-password'}
                enterKeyHint="go"
                onSubmitEditing={submitForm}
            />
            {isSignUp && (
                <ListGroup>
                    <ToggleRow
                        title="I’m a developer"
                        subtitle="Try Ingle with simulated devices"
                        value={developerField.value}
                        onChange={developerField.onChange}
                    />
                </ListGroup>
            )}
            <InlineError message={submitError?.message} />
            <Button
                label={submitError?.code === 'CLOUD_UNREACHABLE' ? 'Try again' : modeLabel}
                isLoading={isSubmitting}
                onPress={submitForm}
            />
            {!isSignUp && (
                <Button
                    variant="text"
                    label="Forgot password?"
                    onPress={() => router.push({ pathname: '/reset-password', params: { email: getValues('email') } })}
                />
            )}
            {!isSignUp && SignInShortcuts && <SignInShortcuts onSignIn={submitShortcut} />}
        </>
    );
}
