import { HISTORY_ARCHIVE_ID, VOICE_BRIDGE_ID } from '@ingle/domain/add-ons/catalogue';
import { router } from 'expo-router';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useCloud } from '../../../hooks/useCloud';
import { useNetwork } from '../../../hooks/useNetwork';
import { useSheet } from '../../../hooks/useSheet';
import { showToast } from '../../../utils/toast';

const CONSEQUENCES_BY_ADD_ON_ID = {
    [HISTORY_ARCHIVE_ID]:
        'Saved files stay on the gateway, but the app no longer lists them. Share those you want first.',
    [VOICE_BRIDGE_ID]: 'Your voice assistants lose these devices, and must be paired again if you reinstall it.',
};
const CONSEQUENCES_BY_RUNTIME = {
    cloud: 'Its results and its log are deleted. Ingle can’t take back what was already sent.',
    phone: 'Its log is deleted. You can install it again at any time.',
};

export function UninstallButton({ addOn }) {
    const { editDisabledReason, getPath } = useNetwork();
    const { callFunction } = useCloud();
    const confirmSheet = useSheet();
    const consequences = CONSEQUENCES_BY_ADD_ON_ID[addOn.id] ?? CONSEQUENCES_BY_RUNTIME[addOn.runtime];

    async function uninstallAddOn() {
        await callFunction('uninstallAddOn', { addOnId: addOn.id });
        showToast(`${addOn.name} uninstalled.`, { tone: 'success' });
        router.dismissTo(getPath('add-ons'));
    }

    return (
        <>
            <Button
                label="Uninstall"
                variant="destructiveText"
                disabledReason={editDisabledReason}
                onPress={confirmSheet.open}
            />
            <ConfirmSheet
                {...confirmSheet.sheetProps}
                title={`Uninstall ${addOn.name}?`}
                message={`It gets no more data, and the random ids that it knew your devices by are erased. ${consequences}`}
                confirmLabel="Uninstall"
                isDestructive
                onConfirm={uninstallAddOn}
            />
        </>
    );
}
