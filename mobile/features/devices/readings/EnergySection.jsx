import { hasCapability } from '@ingle/domain/resources';
import { useCloudDocuments } from '../../../hooks/useCloudDocuments';
import { useHubSelector } from '../../../hooks/useHubSelector';
import { useNetwork } from '../../../hooks/useNetwork';
import { EnergyCard } from './EnergyCard';

/** Charts the metering resources that satisfy `predicate`. Each site has its own chart, in its own time zone. */
export function EnergySection({ predicate }) {
    const { hasFullAccess } = useNetwork();
    const hubs = useCloudDocuments('hubs');
    const meters = useHubSelector('resources', (resources) =>
        resources
            .filter((resource) => hasCapability(resource, 'meter') && predicate(resource))
            .map(({ id, hubId }) => ({ id, hubId })),
    );
    const listMeterIds = (hub) => meters.filter(({ hubId }) => hubId === hub.id).map(({ id }) => id);
    const meteringHubs = hasFullAccess ? hubs.filter((hub) => listMeterIds(hub).length > 0) : [];

    return meteringHubs.map((hub) => (
        <EnergyCard
            key={hub.id}
            hubId={hub.id}
            resourceIds={listMeterIds(hub)}
            siteName={meteringHubs.length > 1 && hub.siteName}
        />
    ));
}
