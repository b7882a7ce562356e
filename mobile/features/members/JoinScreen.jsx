import { formatCode, inviteCodeSchema } from '@ingle/domain/codes';
import { getStringAsync } from 'expo-clipboard';
import { router, useLocalSearchParams } from 'expo-router';
import * as z from 'zod';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ClipboardPaste, KeyRound, ShieldCheck } from '../../components/icons';
import { InlineError } from '../../components/InlineError';
import { Note } from '../../components/Note';
import { PageHeader } from '../../components/PageHeader';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { colors } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useIsTextExtraLarge } from '../../hooks/useIsTextExtraLarge';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import { useServices } from '../../services/ServicesContext';
import { showErrorToast, showToast } from '../../utils/toast';
import { CodeScanner } from './CodeScanner';
import { extractInviteCode } from './inviteLinks';

const codeTextSchema = z.string().transform(extractInviteCode).pipe(inviteCodeSchema);
const formSchema = z.object({ code: codeTextSchema });
const FIELD_NAMES_BY_ERROR_CODE = {
    INVITE_UNKNOWN: 'code',
    INVITE_USED: 'code',
    INVITE_EXPIRED: 'code',
    INVITE_REVOKED: 'code',
};

/** Returns the invite code in `text`, grouped for display, or '' if there is none. */
function findDisplayCode(text) {
    return formatCode(codeTextSchema.safeParse(text).data ?? '');
}

function JoinForm({ initialCode }) {
    const { cloud } = useServices();
    const { waitForNetwork } = useAccount();
    const isKeyboardVisible = useIsKeyboardVisible();
    const isTextExtraLarge = useIsTextExtraLarge();
    const { control, setError, setValue, submitForm, isSubmitting, submitError } = useSubmitForm({
        schema: formSchema,
        defaultValues: { code: initialCode },
        fieldNamesByErrorCode: FIELD_NAMES_BY_ERROR_CODE,
        async onSubmit({ code }) {
            const { networkId, networkName } = await cloud.callFunction('redeemInvite', { code });
            await waitForNetwork(networkId);
            showToast(`You’ve joined ${networkName}.`, { tone: 'success' });
            router.replace(`/networks/${networkId}`);
        },
    });

    /** Fills in the code that `text` holds, and returns whether it holds one. */
    function fillCode(text, missingCodeMessage) {
        const code = findDisplayCode(text);
        if (code) {
            setValue('code', code, { shouldValidate: true });
        } else {
            setError('code', { message: missingCodeMessage });
        }
        return Boolean(code);
    }

    function pasteCode() {
        getStringAsync().then((text) => fillCode(text, 'Copy the invite first, then paste it here.'), showErrorToast);
    }

    function handleScan(text) {
        if (fillCode(text, 'That QR code isn’t an Ingle invite.')) {
            submitForm();
        }
    }

    return (
        <Screen
            header={<PageHeader title="Join a network" />}
            footer={<Button label="Join" isLoading={isSubmitting} onPress={submitForm} />}
        >
            {/* The picture would push the field behind the keyboard or the footer. */}
            {!isKeyboardVisible && !isTextExtraLarge && (
                <EmptyState
                    icon={KeyRound}
                    title="Got an invite?"
                    message="Scan the QR code on the owner’s phone, or enter the code that they sent you."
                />
            )}
            <TextField
                control={control}
                name="code"
                label="Invite code"
                placeholder="12 letters and digits"
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
                enterKeyHint="go"
                onSubmitEditing={submitForm}
                trailing={<IconButton variant="plain" icon={ClipboardPaste} label="Paste" onPress={pasteCode} />}
            />
            <InlineError message={submitError?.message} />
            <CodeScanner onScan={handleScan} />
            <Note icon={ShieldCheck} color={colors.statusGood}>
                The owner will see your name, your phone’s name and what you control, but not your e-mail address.
            </Note>
        </Screen>
    );
}

/** A link only fills in the code, so that opening one never joins a network by itself. */
export function JoinScreen() {
    const linkCode = findDisplayCode(useLocalSearchParams().code);
    return <JoinForm key={linkCode} initialCode={linkCode} />;
}
