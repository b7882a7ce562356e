import * as z from 'zod';

export const CAPABILITIES_BY_SCOPE = {
    energy: ['meter'],
    climate: ['thermostat', 'temperature', 'humidity', 'fan'],
    lighting: ['onOff', 'level', 'colour', 'illuminance'],
    presence: ['occupancy', 'button'],
    security: ['lock', 'zone', 'alarm', 'siren', 'keypad'],
    maintenance: ['battery'],
};

/** `control` reveals nothing. It allows commands within the other granted scopes. */
export const SCOPES = [...Object.keys(CAPABILITIES_BY_SCOPE), 'control'];

// Each is the name of both a capability and a category.
const SECURITY_ACTUATORS = ['lock', 'siren', 'keypad'];

/** Parsing removes duplicates and applies the order of SCOPES. */
export const scopesSchema = z
    .array(z.enum(SCOPES))
    .max(SCOPES.length)
    .overwrite((scopes) => SCOPES.filter((scope) => scopes.includes(scope)));

export function listDataScopes(scopes) {
    return scopes.filter((scope) => scope !== 'control');
}

export function isCapabilityGranted(capability, scopes) {
    return scopes.some((scope) => CAPABILITIES_BY_SCOPE[scope]?.includes(capability));
}

export function isResourceGranted(resource, scopes) {
    return resource.capabilities.some((capability) => isCapabilityGranted(capability, scopes));
}

/** No attribute of a lock, siren or keypad can be set, because such a device may also obey `onOff`. */
export function isCommandGranted(resource, capability, scopes) {
    return (
        scopes.includes('control') &&
        isCapabilityGranted(capability, scopes) &&
        !isCapabilityGranted(capability, ['security']) &&
        ![resource.category, ...resource.capabilities].some((name) => SECURITY_ACTUATORS.includes(name))
    );
}
