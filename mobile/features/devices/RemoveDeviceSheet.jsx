import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineError';
import { Note } from '../../components/Note';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useHubRequest } from '../../hooks/useHubRequest';
import { useHubSelector } from '../../hooks/useHubSelector';
import { useNetwork } from '../../hooks/useNetwork';
import { getErrorMessage } from '../../utils/errorMessages';
import { formatList } from '../../utils/formatText';
import { goBack } from '../../utils/navigation';
import { showErrorToast, showToast } from '../../utils/toast';
import { RADIO_APPEARANCES } from '../inclusion/radioAppearance';
import { RemovalInstruction } from '../inclusion/RemovalInstruction';
import { AutomationCleanupList } from '../rules/AutomationCleanupList';
import { useAutomationCleanup } from '../rules/useAutomationCleanup';

const FORCIBLE_ERROR_CODES = ['REMOVAL_UNCONFIRMED', 'RADIO_UNAVAILABLE', 'OUTPUT_STILL_ON'];

/** Removes the device of `resource`, after removing its resources from scenes and rules, and leaves its screen. */
export function RemoveDeviceSheet({ isOpen, onClose, resource }) {
    const { hubId, deviceId, kind } = resource;
    const { isIncomplete, editDisabledReason } = useNetwork();
    const navigation = useNavigation();
    const sendRequest = useHubRequest();
    const deviceResources = useHubSelector('resources', (resources) =>
        resources.filter((candidate) => candidate.deviceId === deviceId).map(({ id, name }) => ({ id, name })),
    );
    const { scenes, rules, commitCleanup } = useAutomationCleanup(deviceResources.map(({ id }) => id));
    const [wasForced, setWasForced] = useState(false);

    const removal = useAsyncAction(async (isForced) => {
        setWasForced(isForced);
        await commitCleanup();
        await sendRequest(hubId, 'removeDevice', { deviceId, isForced });
        showToast(`${resource.name} was removed.`, { tone: 'success' });
        // A radio can take a minute, during which the user may have gone to another screen.
        if (navigation.isFocused()) {
            goBack();
        }
    });

    const isRadioDevice = kind in RADIO_APPEARANCES;
    const isPaired = isRadioDevice || kind === 'native';
    const hasForcibleError = FORCIBLE_ERROR_CODES.includes(removal.error?.code);
    const canForce = removal.isRunning ? wasForced : (isPaired && !resource.online) || hasForcibleError;
    const siblingNames = deviceResources.filter(({ id }) => id !== resource.id).map(({ name }) => name);

    function cancelRemoval() {
        if (removal.isRunning && isRadioDevice) {
            sendRequest(hubId, 'stopInclusion', { kind }).catch(showErrorToast);
        }
        onClose();
    }

    const footer = (
        <>
            <Button
                label={canForce ? 'Remove anyway' : 'Remove'}
                variant="destructive"
                isLoading={removal.isRunning}
                disabledReason={isIncomplete ? editDisabledReason : undefined}
                onPress={() => removal.run(canForce)}
            />
            {hasForcibleError && <Button label="Try again" variant="secondary" onPress={() => removal.run(false)} />}
            <Button label="Cancel" variant="secondary" onPress={cancelRemoval} />
        </>
    );

    return (
        <Sheet isOpen={isOpen} onClose={cancelRemoval} title={`Remove ${resource.name}?`} footer={footer}>
            <Text>
                Its history is deleted with it.
                {siblingNames.length > 0 && ` This also removes ${formatList(siblingNames)}, on the same device.`}
                {scenes.length + rules.length > 0 && ' It is taken out of everything that uses it:'}
            </Text>
            {isRadioDevice && !canForce && <RemovalInstruction kind={kind} isRemoving={removal.isRunning} />}
            <AutomationCleanupList scenes={scenes} rules={rules} />
            <InlineError message={removal.error && getErrorMessage(removal.error)} />
            {isPaired && canForce && (
                <Note>Ingle can forget it without its answer. Reset the device before you add it again.</Note>
            )}
        </Sheet>
    );
}
