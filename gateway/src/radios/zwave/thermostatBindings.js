import { clampNumber, roundToStep } from '@ingle/domain/numbers';
import { convertFromCelsius, convertToCelsius } from '@ingle/domain/temperature';
import { CommandClasses } from '@zwave-js/core';
import { ThermostatFanMode, ThermostatMode, ThermostatOperatingState, ThermostatSetpointType } from 'zwave-js';
import { createEnumFields } from '../bindings.js';

/** Returns `{ [member of zwaveEnum]: value }` for `{ value: [names of members] }`. */
function mapEnumMembers(zwaveEnum, namesByValue) {
    return Object.fromEntries(
        Object.entries(namesByValue).flatMap(([value, names]) => names.map((name) => [zwaveEnum[name], value])),
    );
}

const MODES = mapEnumMembers(ThermostatMode, {
    off: ['Off'],
    heat: ['Heat'],
    cool: ['Cool'],
    emergencyHeat: ['Auxiliary'],
    fanOnly: ['Fan'],
    dry: ['Dry'],
});

const OPERATING_STATES = mapEnumMembers(ThermostatOperatingState, {
    idle: ['Idle', 'Pending Heat', 'Pending Cool'],
    heating: ['Heating', 'Aux Heating', '2nd Stage Heating', '2nd Stage Aux Heat', '3rd Stage Aux Heat'],
    cooling: ['Cooling', '2nd Stage Cooling'],
    fanOnly: ['Fan Only', 'Vent/Economizer'],
});

const FAN_MODES = mapEnumMembers(ThermostatFanMode, {
    auto: ['Auto low', 'Auto medium', 'Auto high'],
    low: ['Low', 'Quiet'],
    medium: ['Medium'],
    high: ['High'],
    on: ['Circulation'],
});

const SETPOINT_ATTRIBUTES = mapEnumMembers(ThermostatSetpointType, {
    heatSetpointC: ['Heating'],
    coolSetpointC: ['Cooling'],
});

const SETPOINT_STEPS = { C: 0.5, F: 1 };
const SETPOINT_STEPS_C = { C: 0.5, F: 5 / 9 };

/** One value can switch between scales, so call this with the metadata of the moment. */
export function getTemperatureUnit(metadata) {
    return metadata.unit === '°F' ? 'F' : 'C';
}

/** zwave-js changes `unit` with each report but never converts the range, so its minimum tells its scale. */
function getSetpointRange({ min = 5, max = 35 }) {
    const convertLimit = (degrees) => clampNumber(convertToCelsius(degrees, min >= 32 ? 'F' : 'C'), 0, 100);
    return { min: convertLimit(min), max: convertLimit(max) };
}

function bindSetpoint({ valueId, metadata }) {
    const attribute = SETPOINT_ATTRIBUTES[valueId.propertyKey];
    return (
        attribute && {
            capability: 'thermostat',
            category: 'thermostat',
            attributes: {
                [attribute]: { ...getSetpointRange(metadata), step: SETPOINT_STEPS_C[getTemperatureUnit(metadata)] },
            },
            decodeValue: (degrees, current) => ({
                [attribute]: convertToCelsius(degrees, getTemperatureUnit(current)),
            }),
            encodeValue(celsius, current) {
                const unit = getTemperatureUnit(current);
                return roundToStep(convertFromCelsius(celsius, unit), SETPOINT_STEPS[unit]);
            },
        }
    );
}

function listStates(metadata) {
    return Object.keys(metadata.states ?? {}).map(Number);
}

/** In any other mode, such as Away or Energy heat, the device follows a setpoint of its own. */
function bindMode({ metadata, hasValue }) {
    const canCool = hasValue(CommandClasses['Thermostat Setpoint'], 'setpoint', ThermostatSetpointType.Cooling);
    const modes = { ...MODES, [ThermostatMode.Auto]: canCool ? 'heatCool' : 'deviceProgram' };
    return {
        capability: 'thermostat',
        category: 'thermostat',
        ...createEnumFields('mode', modes, listStates(metadata)),
        decodeValue: (mode) => ({ mode: modes[mode] ?? 'deviceProgram' }),
    };
}

/** A fan with one speed calls it Low. */
function bindFanMode({ metadata }) {
    const states = listStates(metadata);
    const modes = { ...FAN_MODES, ...(!states.includes(ThermostatFanMode.High) && { [ThermostatFanMode.Low]: 'on' }) };
    return { capability: 'fan', ...createEnumFields('mode', modes, states) };
}

export const THERMOSTAT_BINDERS = {
    'Thermostat Mode:mode': bindMode,
    'Thermostat Setpoint:setpoint': bindSetpoint,
    'Thermostat Fan Mode:mode': bindFanMode,
    'Thermostat Operating State:state': () => ({
        capability: 'thermostat',
        attributes: { operatingState: {} },
        decodeValue: (state) => ({ operatingState: OPERATING_STATES[state] }),
    }),
};
