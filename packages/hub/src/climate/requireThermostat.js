import { IngleError } from '@ingle/domain/errors';

/** Returns the thermostat, or throws unless the viewer has `access` ('view' or 'control') to it. */
export function requireThermostat(index, viewer, resourceId, access) {
    const thermostat = index.getThermostat(viewer.requireResource(resourceId, access).id);
    if (!thermostat) {
        throw new IngleError('UNSUPPORTED_ATTRIBUTE', `resourceId=${resourceId} is not a thermostat`);
    }
    return thermostat;
}
