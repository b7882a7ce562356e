import { hasAttribute } from '@ingle/domain/resources';
import { useHubRequest } from '../../hooks/useHubRequest';
import { useHubSelector } from '../../hooks/useHubSelector';
import { compareResources } from '../devices/useResourceIds';

/** Returns the thermostats with setpoints that the member may control, and a request that reaches several of them. */
export function useRoomThermostats() {
    const sendHubRequest = useHubRequest();
    const thermostats = useHubSelector('resources', (resources) =>
        resources
            .filter((resource) => resource.canControl && hasAttribute(resource, 'thermostat', 'preset'))
            .sort(compareResources)
            .map(({ id, name, hubId }) => ({ id, name, hubId })),
    );

    /** Sends one request to each hub that has some of `targets`. */
    function sendToThermostats(targets, method, params) {
        const hubIds = [...new Set(targets.map(({ hubId }) => hubId))];
        const getResourceIds = (hubId) => targets.filter((target) => target.hubId === hubId).map(({ id }) => id);
        return Promise.all(
            hubIds.map((hubId) => sendHubRequest(hubId, method, { resourceIds: getResourceIds(hubId), ...params })),
        );
    }

    return { thermostats, sendToThermostats };
}
