import { EmptyState } from '../../components/EmptyState';
import { History } from '../../components/icons';
import { Note } from '../../components/Note';
import { useHubRequest } from '../../hooks/useHubRequest';
import { useNetwork } from '../../hooks/useNetwork';
import { joinDetails } from '../../utils/formatText';
import { announceAddedDevice, openAddedDeviceZone } from '../add-device/addedDevice';
import { NameAndZoneForm } from '../add-device/NameAndZoneForm';
import { getCategoryAppearance } from '../devices/resourceAppearance';
import { describeAbilities } from '../inclusion/describeNode';

export function KitSetupStep({ pairing, disabledReason }) {
    const { hubId, address, publicKey, manufacturer, model, category, capabilities, knownDevice } = pairing;
    const { getPath } = useNetwork();
    const sendRequest = useHubRequest();

    async function addDevice({ name, zoneId }) {
        await sendRequest(hubId, 'addKitDevice', { address, publicKey, name, zoneId });
        announceAddedDevice(name);
        openAddedDeviceZone(getPath, zoneId);
    }

    return (
        <>
            <EmptyState
                icon={getCategoryAppearance(category).icon}
                title={model}
                message={joinDetails(manufacturer, describeAbilities(capabilities))}
            />
            <NameAndZoneForm
                initialName={knownDevice?.name ?? model}
                initialZoneId={knownDevice?.zoneId}
                disabledReason={disabledReason}
                onSubmit={addDevice}
            >
                {knownDevice && (
                    <Note icon={History}>You’ve added this device before. It keeps its history, scenes and rules.</Note>
                )}
            </NameAndZoneForm>
        </>
    );
}
