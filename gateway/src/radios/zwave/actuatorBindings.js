import { WHITE_HEX } from '@ingle/domain/capabilities';
import { roundToStep } from '@ingle/domain/numbers';
import { CommandClasses } from '@zwave-js/core';
import { ColorComponent, DoorLockMode } from 'zwave-js';

const MAX_LEVEL = 99;
// As a level, the last one used; as a tone, the default one.
const RESTORE_VALUE = 255;
const MAX_COMPONENT = 255;
const WHITE_RANGE_K = { min: 2700, max: 6500, step: 100 };
const WHITE_SPAN_K = WHITE_RANGE_K.max - WHITE_RANGE_K.min;

function createSwitchFields(capability, attribute, onValue, offValue) {
    return {
        capability,
        attributes: { [attribute]: {} },
        decodeValue: (rawValue) => ({ [attribute]: rawValue !== offValue }),
        encodeValue: (value) => (value ? onValue : offValue),
    };
}

function bindBinarySwitch({ valueId, hasValue, deviceClassLabel }) {
    const targetValueId = { ...valueId, property: 'targetValue' };
    if (/siren/i.test(deviceClassLabel)) {
        return { ...createSwitchFields('siren', 'active', true, false), category: 'siren', targetValueId };
    }
    const category = hasValue(CommandClasses.Meter, 'value') ? 'socket' : 'switch';
    return { ...createSwitchFields('onOff', 'on', true, false), category, targetValueId };
}

/** On a blind or a radiator valve, this command class is a position, not a brightness. */
function bindMultilevelSwitch({ valueId, hasValue, deviceClassLabel }) {
    if (
        /motor|window covering/i.test(deviceClassLabel) ||
        hasValue(CommandClasses['Thermostat Setpoint'], 'setpoint')
    ) {
        return [];
    }
    const targetValueId = { ...valueId, property: 'targetValue' };
    const category = /fan/i.test(deviceClassLabel) ? 'fan' : 'light';
    return [
        { ...createSwitchFields('onOff', 'on', RESTORE_VALUE, 0), category, targetValueId },
        {
            capability: 'level',
            attributes: { percent: {} },
            targetValueId,
            decodeValue: (level) => ({ percent: level >= MAX_LEVEL ? 100 : level }),
            encodeValue: (percent) => Math.min(Math.round(percent), MAX_LEVEL),
        },
    ];
}

function listComponentValueIds(valueId, componentNames) {
    return componentNames.map((name) => ({ ...valueId, property: 'currentColor', propertyKey: ColorComponent[name] }));
}

function bindHexColour({ valueId }) {
    return {
        capability: 'colour',
        attributes: { hex: {} },
        pollValueIds: listComponentValueIds(valueId, ['Red', 'Green', 'Blue']),
        // All three components are zero while the light shows white.
        decodeValue: (hex) => ({ hex: hex === '000000' ? WHITE_HEX : `#${hex}` }),
        encodeValue: (hex) => hex.slice(1),
    };
}

/** A colour temperature is a mix of the warm and the cold white channel. */
function bindColourTemperature({ valueId, hasValue }) {
    const hasComponent = (name) => hasValue(CommandClasses['Color Switch'], 'currentColor', ColorComponent[name]);
    if (valueId.propertyKey !== undefined || !hasComponent('Warm White') || !hasComponent('Cold White')) {
        return [];
    }
    return {
        capability: 'colour',
        attributes: { temperatureK: WHITE_RANGE_K },
        targetValueId: { ...valueId, property: 'targetColor' },
        pollValueIds: listComponentValueIds(valueId, ['Warm White', 'Cold White']),
        decodeValue({ warmWhite, coldWhite }) {
            const kelvin = WHITE_RANGE_K.min + (WHITE_SPAN_K * coldWhite) / (warmWhite + coldWhite);
            return Number.isNaN(kelvin) ? {} : { temperatureK: roundToStep(kelvin, WHITE_RANGE_K.step) };
        },
        encodeValue(kelvin) {
            const coldWhite = Math.round((MAX_COMPONENT * (kelvin - WHITE_RANGE_K.min)) / WHITE_SPAN_K);
            return {
                warmWhite: MAX_COMPONENT - coldWhite,
                coldWhite,
                ...(hasComponent('Red') && { red: 0, green: 0, blue: 0 }),
            };
        },
    };
}

function bindDoorLock({ valueId }) {
    return {
        ...createSwitchFields('lock', 'locked', DoorLockMode.Secured, DoorLockMode.Unsecured),
        category: 'lock',
        targetValueId: { ...valueId, property: 'targetMode' },
        decodeValue: (mode) => (mode === DoorLockMode.Unknown ? {} : { locked: mode === DoorLockMode.Secured }),
    };
}

export const ACTUATOR_BINDERS = {
    'Binary Switch:currentValue': bindBinarySwitch,
    'Multilevel Switch:currentValue': bindMultilevelSwitch,
    'Color Switch:hexColor': bindHexColour,
    'Color Switch:currentColor': bindColourTemperature,
    'Door Lock:currentMode': bindDoorLock,
    'Lock:locked': () => ({ ...createSwitchFields('lock', 'locked', true, false), category: 'lock' }),
    'Sound Switch:toneId': () => ({
        ...createSwitchFields('siren', 'active', RESTORE_VALUE, 0),
        category: 'siren',
        initialValues: { active: false },
    }),
};
