import { clampNumber, roundToStep } from '@ingle/domain/numbers';
import { getResourceAttribute, getValue, hasAttribute } from '@ingle/domain/resources';
import { Thermostat } from '@matter/main/clusters/thermostat';

const MAX_LEVEL = 254;

const SYSTEM_MODES = {
    off: Thermostat.SystemMode.Off,
    heat: Thermostat.SystemMode.Heat,
    cool: Thermostat.SystemMode.Cool,
    heatCool: Thermostat.SystemMode.Auto,
};

/** Matter counts temperatures in hundredths of a degree Celsius. */
export const encodeTemperature = (celsius) => Math.round(celsius * 100);

/** Returns the Matter features of a thermostat. */
export function listThermostatFeatures(resource) {
    const canHeat = hasAttribute(resource, 'thermostat', 'heatSetpointC');
    const canCool = hasAttribute(resource, 'thermostat', 'coolSetpointC');
    const modes = getResourceAttribute(resource, 'thermostat', 'mode')?.values ?? [];
    const hasAutoMode = canHeat && canCool && modes.includes('heatCool');
    return [canHeat && 'Heating', canCool && 'Cooling', hasAutoMode && 'AutoMode'].filter(Boolean);
}

/** A mode that the Matter device lacks, such as a valve's own program, shows as its main direction. */
function encodeMode(mode, definition, resource) {
    const features = listThermostatFeatures(resource);
    const requiredFeature = { heat: 'Heating', cool: 'Cooling', heatCool: 'AutoMode' }[mode];
    if (mode === 'off' || features.includes(requiredFeature)) {
        return SYSTEM_MODES[mode];
    }
    return features.includes('Heating') ? SYSTEM_MODES.heat : SYSTEM_MODES.cool;
}

const SETPOINT_CODEC = {
    encode: (celsius, { min, max }) => encodeTemperature(clampNumber(celsius, min, max)),
    decode: (value, { step }) => roundToStep(value / 100, step),
};

/** Each entry ties `source`, a capability and attribute, to `target`, a Matter cluster and attribute. */
const BINDINGS = [
    { source: ['onOff', 'on'], target: ['onOff', 'onOff'], encode: Boolean, decode: Boolean },
    {
        source: ['level', 'percent'],
        target: ['levelControl', 'currentLevel'],
        encode: (percent) => Math.max(1, Math.round((percent / 100) * MAX_LEVEL)),
        decode: (level) => Math.max(1, Math.round((level / MAX_LEVEL) * 100)),
    },
    { source: ['thermostat', 'heatSetpointC'], target: ['thermostat', 'occupiedHeatingSetpoint'], ...SETPOINT_CODEC },
    { source: ['thermostat', 'coolSetpointC'], target: ['thermostat', 'occupiedCoolingSetpoint'], ...SETPOINT_CODEC },
    {
        source: ['thermostat', 'mode'],
        target: ['thermostat', 'systemMode'],
        encode: encodeMode,
        decode: (systemMode) => Object.keys(SYSTEM_MODES).find((mode) => SYSTEM_MODES[mode] === systemMode),
    },
    {
        source: ['temperature', 'celsius'],
        target: ['thermostat', 'externalMeasuredIndoorTemperature'],
        encode: encodeTemperature,
    },
];

/** Returns the bindings between `resource` and a Matter device that has `clusters`. */
export function listBindings(resource, clusters) {
    return BINDINGS.filter(({ source, target }) => clusters.includes(target[0]) && hasAttribute(resource, ...source));
}

/** Returns the known values of `resource` as `state[cluster][attribute]`. */
export function encodeState(resource, bindings) {
    const state = { bridgedDeviceBasicInformation: { reachable: resource.online } };
    for (const { source, target, encode } of bindings) {
        const [cluster, attribute] = target;
        const value = getValue(resource, ...source);
        if (value !== undefined) {
            state[cluster] ??= {};
            state[cluster][attribute] = encode(value, getResourceAttribute(resource, ...source), resource);
        }
    }
    return state;
}
