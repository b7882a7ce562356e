import { router } from 'expo-router';
import { EmptyState } from '../../components/EmptyState';
import { Thermometer } from '../../components/icons';
import { ListGroup } from '../../components/ListGroup';
import { ListScreen } from '../../components/ListScreen';
import { PageHeader } from '../../components/PageHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonList } from '../../components/SkeletonList';
import { useHubSelector } from '../../hooks/useHubSelector';
import { useNetwork } from '../../hooks/useNetwork';
import { SnapshotGate } from '../devices/SnapshotGate';
import { ConnectionBanner } from '../networks/ConnectionBanner';
import { VacationRow } from './schedule/VacationRow';
import { ThermostatSummary } from './ThermostatSummary';
import { useRoomThermostats } from './useRoomThermostats';
import { useThermostat } from './useThermostat';
import { useThermostatIds } from './useThermostatIds';
import { WholeHomePresets } from './WholeHomePresets';

/** Shows the vacation of the first thermostat that has one, and edits it for all of them. */
function WholeHomeVacation() {
    const { thermostats } = useRoomThermostats();
    const vacationId = useHubSelector(
        'thermostatConfigurations',
        (items) => items.find(({ vacation }) => vacation)?.id,
    );
    const thermostat = useThermostat(vacationId ?? thermostats[0]?.id);

    return thermostat?.configuration ? (
        <ListGroup>
            <VacationRow thermostat={thermostat} />
        </ListGroup>
    ) : null;
}

export function ThermostatListScreen() {
    const thermostatIds = useThermostatIds();
    const { network, isOwner, getPath } = useNetwork();

    const listHeader = (
        <>
            <ConnectionBanner />
            <WholeHomePresets />
            <WholeHomeVacation />
            {thermostatIds.length > 0 && <SectionHeader title="Rooms" />}
        </>
    );
    const emptyState = (
        <SnapshotGate skeleton={<SkeletonList />}>
            <EmptyState
                icon={Thermometer}
                title="No thermostats yet"
                message="Add a thermostat or radiator valve, or make one from a sensor and a switch."
                actionLabel={isOwner ? 'Add a device' : undefined}
                onAction={() => router.push(getPath('add-device'))}
            />
        </SnapshotGate>
    );

    return (
        <ListScreen
            header={<PageHeader title="Thermostats" subtitle={network.name} />}
            data={thermostatIds}
            keyExtractor={(resourceId) => resourceId}
            renderItem={({ item }) => <ThermostatSummary resourceId={item} isNamed />}
            ListHeaderComponent={listHeader}
            ListEmptyComponent={emptyState}
        />
    );
}
