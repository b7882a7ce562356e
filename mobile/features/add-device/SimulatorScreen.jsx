import { useLocalSearchParams } from 'expo-router';
import { EmptyState } from '../../components/EmptyState';
import { BatteryLow, FlaskConical, Wifi } from '../../components/icons';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PageHeader } from '../../components/PageHeader';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonList } from '../../components/SkeletonList';
import { ToggleRow } from '../../components/ToggleRow';
import { colors } from '../../constants/theme';
import { useHubItem } from '../../hooks/useHubItem';
import { useHubRequest } from '../../hooks/useHubRequest';
import { useLink } from '../../hooks/useLink';
import { useResource } from '../../hooks/useResource';
import { goBack } from '../../utils/navigation';
import { showErrorToast } from '../../utils/toast';
import { SnapshotGate } from '../devices/SnapshotGate';
import { ConnectionBanner } from '../networks/ConnectionBanner';
import { LinkChip } from '../networks/LinkChip';
import { listSimulatedAttributes, SimulatorControl } from './SimulatorControl';

const DRAINED_BATTERY_PERCENT = 10;

function SimulatorPanel({ resource }) {
    const { id: resourceId, deviceId, hubId } = resource;
    const sendRequest = useHubRequest();
    const isLinkOffline = useLink(hubId).state === 'offline';
    const isDisabled = isLinkOffline || !resource.online;
    const references = listSimulatedAttributes(resource);
    const batteryReferences = references.filter(({ capability }) => capability === 'battery');

    const sendChange = (method, params) => sendRequest(hubId, method, params).catch(showErrorToast);
    const setValue = (reference, value) => sendChange('setSimulatedValue', { resourceId, ...reference, value });

    function renderControl(reference) {
        return (
            <SimulatorControl
                key={`${reference.capability}.${reference.attribute}`}
                resource={resource}
                reference={reference}
                isDisabled={isDisabled}
                onChange={(value) => setValue(reference, value)}
            />
        );
    }

    return (
        <>
            <ListGroup>
                <ToggleRow
                    icon={Wifi}
                    color={resource.online ? colors.statusGood : colors.mutedText}
                    title="Online"
                    subtitle={resource.online ? 'Turn off to cut its connection' : 'It reports nothing while offline'}
                    value={resource.online}
                    isDisabled={isLinkOffline}
                    onChange={(online) => sendChange('setSimulatedOnline', { deviceId, online })}
                />
            </ListGroup>
            <SectionHeader title="At the device" />
            <ListGroup>
                {references.filter((reference) => !batteryReferences.includes(reference)).map(renderControl)}
            </ListGroup>
            {batteryReferences.length > 0 && (
                <>
                    <SectionHeader title="Power" />
                    <ListGroup>
                        {batteryReferences.map(renderControl)}
                        <ListRow
                            isIconPlain
                            icon={BatteryLow}
                            color={colors.statusWarning}
                            title="Drain the battery"
                            hasChevron={false}
                            isDisabled={isDisabled}
                            onPress={() => setValue({ capability: 'battery' }, DRAINED_BATTERY_PERCENT)}
                        />
                    </ListGroup>
                </>
            )}
        </>
    );
}

function MissingDevice() {
    return (
        <SnapshotGate skeleton={<SkeletonList rowCount={3} />}>
            <EmptyState
                isInactive
                icon={FlaskConical}
                title="Nothing to simulate"
                message="This device was removed, or it isn’t a simulated device of yours."
                actionLabel="Go back"
                onAction={goBack}
            />
        </SnapshotGate>
    );
}

export function SimulatorScreen() {
    const device = useHubItem('devices', useLocalSearchParams().deviceId);
    const resource = useResource(device?.kind === 'simulated' ? device.resourceIds[0] : undefined);
    const header = (
        <PageHeader title="Simulator" subtitle={resource?.name}>
            <LinkChip hubId={device?.hubId} />
        </PageHeader>
    );

    return (
        <Screen header={header}>
            <ConnectionBanner hubId={device?.hubId} />
            {resource ? <SimulatorPanel resource={resource} /> : <MissingDevice />}
        </Screen>
    );
}
