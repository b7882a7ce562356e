import { CAPABILITIES } from '../capabilities.js';
import { PRESET_NAMES, SETPOINT_ATTRIBUTES } from './setpoints.js';

/** Returns the mode in which a thermostat that has no mode attribute always is. */
function getImplicitMode({ heatSetpointC, coolSetpointC }) {
    if (!coolSetpointC) {
        return 'heat';
    }
    return heatSetpointC ? 'heatCool' : 'cool';
}

/** Adds what the hub gives every thermostat, whether or not the device has it: mode off, and presets. */
export function addThermostatAttributes(constraints) {
    const { thermostat } = constraints;
    if (!thermostat) {
        return constraints;
    }
    const { values = [getImplicitMode(thermostat)] } = thermostat.mode ?? {};
    const hasSetpoint = SETPOINT_ATTRIBUTES.some((attribute) => thermostat[attribute]);
    return {
        ...constraints,
        thermostat: {
            ...thermostat,
            mode: { ...thermostat.mode, values: [...new Set(['off', ...values])] },
            ...(hasSetpoint && { preset: { values: [...PRESET_NAMES, 'program'] } }),
        },
    };
}

/** Returns the constraints of a virtual thermostat's resource, which follow from its outputs. */
export function createVirtualConstraints(type, { heaterId, coolerId, auxiliaryHeaterId, fanId }) {
    if (type === 'boiler') {
        return { thermostat: { mode: { values: ['off', 'heat'] }, operatingState: {} } };
    }
    const modes = [
        'off',
        heaterId && 'heat',
        coolerId && 'cool',
        heaterId && coolerId && 'heatCool',
        fanId && 'fanOnly',
        auxiliaryHeaterId && 'emergencyHeat',
    ];
    return {
        thermostat: {
            ...((heaterId || auxiliaryHeaterId || !coolerId) && { heatSetpointC: { min: 5, max: 35 } }),
            ...(coolerId && { coolSetpointC: { min: 7, max: 37 } }),
            mode: { values: modes.filter(Boolean) },
            operatingState: {},
        },
        temperature: {},
        ...(fanId && { fan: { mode: { values: ['auto', 'on'] } } }),
    };
}

/** Summarizes what a thermostat can do by itself, from the constraints that its driver declared. */
export function getThermostatTraits({ thermostat, fan }) {
    const attributes = SETPOINT_ATTRIBUTES.filter((attribute) => thermostat[attribute]);
    const getRange = (attribute) => ({ ...CAPABILITIES.thermostat[attribute], ...thermostat[attribute] });
    return {
        modes: thermostat.mode?.values ?? [getImplicitMode(thermostat)],
        ranges: Object.fromEntries(attributes.map((attribute) => [attribute, getRange(attribute)])),
        hasMode: thermostat.mode !== undefined,
        hasFanMode: fan !== undefined,
        hasSharedSetpoint: thermostat.heatSetpointC?.isShared === true,
    };
}
