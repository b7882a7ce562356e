import { zodResolver } from '@hookform/resolvers/zod';
import { formatCode, inviteCodeSchema } from '@ingle/domain/codes';
import { getStringAsync } from 'expo-clipboard';
import { router, useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ClipboardPaste, KeyRound, ShieldCheck } from '../../components/icons';
import { Note } from '../../components/Note';
import { PageHeader } from '../../components/PageHeader';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { colors } from '../../constants/theme';
import { useServices } from '../../services/ServicesContext';
import { getErrorMessage } from '../../utils/errorMessages';
import { playHaptic } from '../../utils/haptics';
import { showErrorToast, showToast } from '../../utils/toast';
import { CodeScanner } from './CodeScanner';
import { extractInviteCode } from './inviteLinks';

const codeTextSchema = z.string().transform(extractInviteCode).pipe(inviteCodeSchema);
const formSchema = z.object({ code: codeTextSchema });

/** Returns the invite code in `text`, grouped for display, or '' if there is none. */
function findDisplayCode(text) {
    return formatCode(codeTextSchema.safeParse(text).data ?? '');
}

/** A link only fills in the code, so that opening one never joins a network by itself. */
export function JoinScreen() {
    const { cloud } = useServices();
    const { code: linkCode } = useLocalSearchParams();
    const { control, formState, handleSubmit, setError, setValue } = useForm({
        resolver: zodResolver(formSchema),
        values: { code: findDisplayCode(linkCode) },
    });

    const joinNetwork = handleSubmit(async ({ code }) => {
        try {
            const { networkName } = await cloud.callFunction('redeemInvite', { code });
            showToast(`You’ve joined ${networkName}.`, { tone: 'success' });
            router.dismissTo('/');
        } catch (error) {
            playHaptic('error');
            setError('code', { message: getErrorMessage(error) });
        }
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
            joinNetwork();
        }
    }

    return (
        <Screen
            header={<PageHeader title="Join a network" />}
            footer={<Button label="Join" isLoading={formState.isSubmitting} onPress={joinNetwork} />}
        >
            <EmptyState
                icon={KeyRound}
                title="Got an invite?"
                message="Scan the QR code on the owner’s phone, or enter the code that they sent you."
            />
            <TextField
                control={control}
                name="code"
                label="Invite code"
                placeholder="12 letters and digits"
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
                enterKeyHint="go"
                onSubmitEditing={formState.isSubmitting ? undefined : joinNetwork}
                trailing={<IconButton variant="plain" icon={ClipboardPaste} label="Paste" onPress={pasteCode} />}
            />
            <CodeScanner onScan={handleScan} />
            <Note icon={ShieldCheck} color={colors.statusGood}>
                The owner will see your name, your phone’s name and what you control, but not your e-mail address.
            </Note>
        </Screen>
    );
}
