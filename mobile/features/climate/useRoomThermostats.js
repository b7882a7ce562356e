import { hasAttribute } from '@ingle/domain/resources';
import { useHubRequest } from '../../hooks/useHubRequest';
import { useHubSelector } from '../../hooks/useHubSelector';
import { compareResources } from '../devices/useResourceIds';
import { sendToThermostats } from './sendToThermostats';

/** Returns the thermostats with setpoints that the member may control, and a request that reaches several of them. */
export function useRoomThermostats() {
    const sendHubRequest = useHubRequest();
    const thermostats = useHubSelector('resources', (resources) =>
        resources
            .filter((resource) => resource.canControl && hasAttribute(resource, 'thermostat', 'preset'))
            .sort(compareResources)
            .map(({ id, name, hubId }) => ({ id, name, hubId })),
    );

    return { thermostats, sendToThermostats: (...args) => sendToThermostats(sendHubRequest, ...args) };
}
