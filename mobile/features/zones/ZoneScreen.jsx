import { router } from 'expo-router';
import { EmptyState } from '../../components/EmptyState';
import { LayoutGrid } from '../../components/icons';
import { PageHeader } from '../../components/PageHeader';
import { Screen } from '../../components/Screen';
import { useCloudDocuments } from '../../hooks/useCloudDocuments';
import { useHubSelector } from '../../hooks/useHubSelector';
import { useLink } from '../../hooks/useLink';
import { useNetwork } from '../../hooks/useNetwork';
import { usePreferences } from '../../hooks/usePreferences';
import { goBack } from '../../utils/navigation';
import { EnergySection } from '../devices/readings/EnergySection';
import { TileGridScreen } from '../devices/TileGridScreen';
import { useResourceIds } from '../devices/useResourceIds';
import { ConnectionBanner } from '../networks/ConnectionBanner';
import { LinkChip } from '../networks/LinkChip';
import { describeClimate } from './describeHome';
import { HealthBanner } from './HealthBanner';
import { getZoneIcon } from './zoneIcons';
import { findZone } from './zoneMembership';

/** Returns the hub that has all of `resources`, or undefined when they span sites. */
function getCommonHubId(resources) {
    return resources.every(({ hubId }) => hubId === resources[0].hubId) ? resources[0]?.hubId : undefined;
}

function ZoneHeader({ zone, hubId, isInZone }) {
    const { temperatureUnit } = usePreferences();
    const { hasSnapshot } = useLink();
    const climate = useHubSelector('resources', (resources) =>
        describeClimate(resources.filter(isInZone), temperatureUnit),
    );
    return (
        <PageHeader title={zone.name} subtitle={hasSnapshot && climate}>
            <LinkChip hubId={hubId} />
        </PageHeader>
    );
}

function EmptyZone({ zone }) {
    const { isOwner, getPath } = useNetwork();
    if (zone.isUnassigned) {
        return (
            <EmptyState
                icon={getZoneIcon(zone)}
                title="Everything has a zone"
                message="Devices without a zone appear here."
                actionLabel="Go back"
                onAction={goBack}
            />
        );
    }
    return (
        <EmptyState
            icon={getZoneIcon(zone)}
            title="Nothing here yet"
            message={
                isOwner
                    ? 'Add a new device, or open one that you have and choose Move in its options.'
                    : 'The owner hasn’t put any devices in this zone.'
            }
            actionLabel={isOwner && 'Add a device'}
            onAction={() => router.push(getPath('add-device'))}
        />
    );
}

export function ZoneScreen({ zoneId }) {
    const zones = useCloudDocuments('zones');
    const zone = findZone(zones, zoneId);
    const isInZone = (resource) => findZone(zones, resource.zoneId) === zone;
    const resourceIds = useResourceIds(isInZone);
    const hubId = useHubSelector('resources', (resources) => getCommonHubId(resources.filter(isInZone)));

    if (zone.id !== zoneId) {
        return (
            <Screen isWide header={<PageHeader title="Zone" />}>
                <EmptyState
                    icon={LayoutGrid}
                    isInactive
                    title="This zone isn’t here"
                    message="It was deleted, or it isn’t shared with you."
                    actionLabel="Go back"
                    onAction={goBack}
                />
            </Screen>
        );
    }
    return (
        <TileGridScreen
            header={<ZoneHeader zone={zone} hubId={hubId} isInZone={isInZone} />}
            resourceIds={resourceIds}
            emptyState={<EmptyZone zone={zone} />}
            ListHeaderComponent={
                <>
                    <ConnectionBanner hubId={hubId} />
                    <HealthBanner zoneId={zoneId} isInZone={isInZone} />
                </>
            }
            ListFooterComponent={<EnergySection predicate={isInZone} />}
        />
    );
}
