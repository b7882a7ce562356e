import { useHubs } from '../../hooks/useHubs';
import { useHubSelector } from '../../hooks/useHubSelector';
import { usePreferences } from '../../hooks/usePreferences';
import { useZoneNames } from '../zones/useZoneNames';

function selectDescriptions(resources) {
    return resources.map(({ id, hubId, name, zoneId, category, capabilities, constraints }) => ({
        id,
        hubId,
        name,
        zoneId,
        category,
        capabilities,
        constraints,
        state: {},
    }));
}

/** Returns every resource without its live state, which is enough to word any rule and does not render on reports. */
export function useStaticHome() {
    const resources = useHubSelector('resources', selectDescriptions);
    const resourcesById = new Map(resources.map((resource) => [resource.id, resource]));

    return {
        resources,
        getResource: (resourceId) => resourcesById.get(resourceId),
        // The gateway of a new rule that uses no device.
        hubId: useHubs().gateways[0]?.id,
        getZoneName: useZoneNames(),
        temperatureUnit: usePreferences().temperatureUnit,
    };
}
