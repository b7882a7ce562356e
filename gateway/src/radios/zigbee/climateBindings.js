import { CAPABILITIES } from '@ingle/domain/capabilities';
import { createEnumFields } from '../bindings.js';
import { bindExpose, bindSensor, findFeature } from './exposeBinding.js';

const MODES = {
    off: 'off',
    heat: 'heat',
    cool: 'cool',
    fan_only: 'fanOnly',
    dry: 'dry',
    emergency_heating: 'emergencyHeat',
};
const OPERATING_STATES = { idle: 'idle', heat: 'heating', cool: 'cooling', fan_only: 'fanOnly' };
const FAN_MODES = { off: 'off', low: 'low', medium: 'medium', high: 'high', on: 'on', auto: 'auto', smart: 'auto' };

export function bindFanMode(expose, category) {
    return bindExpose(expose, { capability: 'fan', category, ...createEnumFields('mode', FAN_MODES, expose.values) });
}

function getSetpointRange({ value_min: min = 5, value_max: max = 30, value_step: step = 0.5 }) {
    const limits = CAPABILITIES.thermostat.heatSetpointC;
    return { min: Math.max(min, limits.min), max: Math.min(max, limits.max), step };
}

function createSetpointFields(feature, attribute) {
    return {
        attributes: { [attribute]: getSetpointRange(feature) },
        decodeValue: (celsius) => ({ [attribute]: celsius }),
        encodeValue: (celsius) => celsius,
    };
}

function createSharedSetpointFields(feature, modeProperty) {
    const constraints = { ...getSetpointRange(feature), isShared: true };
    return {
        attributes: { heatSetpointC: constraints, coolSetpointC: constraints },
        decodeValue: (celsius, state) => ({
            [state[modeProperty] === 'cool' ? 'coolSetpointC' : 'heatSetpointC']: celsius,
        }),
        encodeValue: (celsius) => celsius,
    };
}

/** Returns the bindings of a `climate` expose. The mode is first, because a shared setpoint is decoded by it. */
export function bindClimate(expose, description) {
    const mode = findFeature(expose, 'system_mode');
    const heatSetpoint = findFeature(expose, 'occupied_heating_setpoint', 'current_heating_setpoint');
    const coolSetpoint = findFeature(expose, 'occupied_cooling_setpoint');
    const runningState = findFeature(expose, 'running_state');
    const temperature = findFeature(expose, 'local_temperature');
    const fanMode = findFeature(expose, 'fan_mode');

    // Changeover needs two setpoints. With one, `auto` is the device's own schedule.
    const modes = { ...MODES, auto: heatSetpoint && coolSetpoint ? 'heatCool' : 'deviceProgram' };
    const isShared = !coolSetpoint && mode?.values.includes('cool');
    const category = /valve|\bTRV|radiator thermostat/i.test(description) ? 'valve' : 'thermostat';
    const bindThermostat = (feature, fields) => bindExpose(feature, { capability: 'thermostat', category, ...fields });

    return [
        mode && bindThermostat(mode, createEnumFields('mode', modes, mode.values)),
        heatSetpoint &&
            bindThermostat(
                heatSetpoint,
                isShared
                    ? createSharedSetpointFields(heatSetpoint, mode.property)
                    : createSetpointFields(heatSetpoint, 'heatSetpointC'),
            ),
        coolSetpoint && bindThermostat(coolSetpoint, createSetpointFields(coolSetpoint, 'coolSetpointC')),
        runningState &&
            bindThermostat(runningState, {
                attributes: { operatingState: {} },
                decodeValue: (rawValue) => ({ operatingState: OPERATING_STATES[rawValue] }),
            }),
        temperature && bindSensor(temperature, 'temperature', 'celsius'),
        fanMode && bindFanMode(fanMode),
    ];
}
