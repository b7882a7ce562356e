import { Redirect } from 'expo-router';
import { EmptyState } from '../../components/EmptyState';
import { PageHeader } from '../../components/PageHeader';
import { useCloudDocuments } from '../../hooks/useCloudDocuments';
import { useLink } from '../../hooks/useLink';
import { useNetwork } from '../../hooks/useNetwork';
import { formatCount, joinDetails } from '../../utils/formatText';
import { goBack } from '../../utils/navigation';
import { EnergySection } from '../devices/readings/EnergySection';
import { TileGridScreen } from '../devices/TileGridScreen';
import { useResourceIds } from '../devices/useResourceIds';
import { ConnectionBanner } from '../networks/ConnectionBanner';
import { LinkChip } from '../networks/LinkChip';
import { RESOURCE_GROUPS } from './resourceGroups';
import { findZone } from './zoneMembership';

function GroupDashboard({ group, zoneId }) {
    const zones = useCloudDocuments('zones');
    const { hasSnapshot } = useLink();
    const isIncluded = (resource) =>
        group.includes(resource) && (!zoneId || findZone(zones, resource.zoneId).id === zoneId);
    const resourceIds = useResourceIds(isIncluded);

    const header = (
        <>
            <PageHeader
                title={group.title}
                subtitle={joinDetails(
                    zoneId && findZone(zones, zoneId).name,
                    hasSnapshot && formatCount(resourceIds.length, 'device'),
                )}
            >
                <LinkChip />
            </PageHeader>
            <ConnectionBanner />
        </>
    );

    return (
        <TileGridScreen
            header={header}
            resourceIds={resourceIds}
            emptyState={
                <EmptyState
                    icon={group.icon}
                    title={group.emptyTitle}
                    message="No device belongs here right now."
                    actionLabel="Go back"
                    onAction={goBack}
                />
            }
            ListFooterComponent={group.name === 'power' ? <EnergySection predicate={isIncluded} /> : null}
        />
    );
}

/** The resources behind a summary chip or a health banner, optionally of one zone. */
export function GroupScreen({ groupName, zoneId }) {
    const { getPath } = useNetwork();
    const group = RESOURCE_GROUPS.find(({ name }) => name === groupName);
    return group ? <GroupDashboard group={group} zoneId={zoneId} /> : <Redirect href={getPath()} />;
}
