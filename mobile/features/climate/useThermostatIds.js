import { hasAttribute, hasCapability } from '@ingle/domain/resources';
import { useHubSelector } from '../../hooks/useHubSelector';
import { compareResources } from '../devices/useResourceIds';

/** A wall thermostat usually stands for the whole home, and a boiler for no room at all. */
function getRank(resource) {
    if (!hasAttribute(resource, 'thermostat', 'preset')) {
        return 3;
    }
    return resource.category === 'valve' ? 2 : Number(resource.kind === 'virtual');
}

/** Returns the ids of the network's thermostats, the one that best represents the home first. */
export function useThermostatIds() {
    return useHubSelector('resources', (resources) =>
        resources
            .filter((resource) => hasCapability(resource, 'thermostat'))
            .sort((first, second) => getRank(first) - getRank(second) || compareResources(first, second))
            .map(({ id }) => id),
    );
}
