import { getResourceAttribute, getValue, hasCapability } from '@ingle/domain/resources';

export function isLight(resource) {
    return resource.category === 'light' || resource.category === 'lamp';
}

export function isWritable(resource, capability, attribute) {
    return getResourceAttribute(resource, capability, attribute)?.isWritable === true;
}

/** Returns the capability that turns a resource on and off, or undefined. A thermostat's fan does not count. */
export function getPowerCapability(resource) {
    if (hasCapability(resource, 'thermostat')) {
        return undefined;
    }
    return ['onOff', 'level', 'fan'].find((capability) => hasCapability(resource, capability));
}

export function isOnValue(value) {
    return Boolean(value) && value !== 'off';
}

export function isTurnedOn(resource) {
    const capability = getPowerCapability(resource);
    return capability !== undefined && isOnValue(getValue(resource, capability));
}

/** Returns the command that turns a resource on or off, or undefined if it has none. */
export function getPowerCommand(resource, isOn) {
    const capability = getPowerCapability(resource);
    if (!isWritable(resource, capability)) {
        return undefined;
    }
    const { min, max, values } = getResourceAttribute(resource, capability);
    if (capability === 'fan') {
        const onMode = values.find((mode) => mode !== 'off');
        return values.includes('off') ? { capability, value: isOn ? onMode : 'off' } : undefined;
    }
    const level = isOn ? max : min;
    return { capability, value: capability === 'level' ? level : isOn };
}

/** True while a resource is on, open, unlocked, armed or detecting motion. */
export function isActive(resource) {
    return (
        isTurnedOn(resource) ||
        getValue(resource, 'lock') === false ||
        getValue(resource, 'zone') === true ||
        getValue(resource, 'occupancy') === true ||
        (getValue(resource, 'keypad') ?? 'disarmed') !== 'disarmed'
    );
}
