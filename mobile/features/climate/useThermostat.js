import { getThermostatTraits } from '@ingle/domain/climate/constraints';
import { getValue } from '@ingle/domain/resources';
import { useCommand } from '../../hooks/useCommand';
import { useHubItem } from '../../hooks/useHubItem';
import { useHubNow } from '../../hooks/useHubNow';
import { useHubRequest } from '../../hooks/useHubRequest';
import { useLink } from '../../hooks/useLink';
import { usePreferences } from '../../hooks/usePreferences';
import { useResource } from '../../hooks/useResource';

/**
 * Gathers what the climate screens need about one thermostat, or returns undefined until it is known.
 * `configuration` (program, hold, vacation and settings) is undefined for a member with a partial grant.
 * `nowMs` and `timeZone` are the hub's.
 */
export function useThermostat(resourceId) {
    const resource = useResource(resourceId);
    const status = useHubItem('thermostats', resourceId);
    const configuration = useHubItem('thermostatConfigurations', resourceId);
    const hubStatus = useHubItem('hubStatus', resource?.hubId);
    const nowMs = useHubNow(resource?.hubId);
    const link = useLink(resource?.hubId);
    const command = useCommand(resourceId);
    const sendHubRequest = useHubRequest();
    const { temperatureUnit } = usePreferences();

    if (!resource || !status || !hubStatus) {
        return undefined;
    }
    const getRequestedValue = (capability, attribute) =>
        command.getPendingValue(capability, attribute) ?? getValue(resource, capability, attribute);
    // The hub keeps programs and settings, so they can be edited while the device itself is offline.
    const canEdit = resource.canControl && link.state !== 'offline';

    return {
        resource,
        status,
        configuration,
        command,
        unit: temperatureUnit,
        nowMs,
        timeZone: hubStatus.timeZone,
        ranges: getThermostatTraits(resource.constraints).ranges,
        mode: getRequestedValue('thermostat', 'mode'),
        preset: getRequestedValue('thermostat', 'preset'),
        fanMode: getRequestedValue('fan', 'mode'),
        setpoints: {
            heatSetpointC: getValue(resource, 'thermostat', 'heatSetpointC') ?? null,
            coolSetpointC: getValue(resource, 'thermostat', 'coolSetpointC') ?? null,
        },
        isStale: !resource.online || link.state === 'offline',
        editDisabledReason: canEdit ? undefined : command.disabledReason,
        setAttribute: (attribute, value) => command.sendCommand({ capability: 'thermostat', attribute, value }),
        sendRequest: (method, params) =>
            sendHubRequest(resource.hubId, method, { resourceIds: [resourceId], ...params }),
    };
}
