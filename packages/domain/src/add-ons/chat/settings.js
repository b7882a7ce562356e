import { clampNumber, roundToStep } from '../../numbers.js';
import { getResourceAttribute, getValue, hasAttribute, hasCapability } from '../../resources.js';
import { convertToCelsius } from '../../temperature.js';
import { hasTargetWith } from './targets.js';
import { HEX_BY_COLOUR_TERM } from './vocabulary.js';

// A setting is a function from a resource to the `{ capability, attribute, value }` that a clause asks of it.

const DEFAULT_STEP_DEGREES = 1;
const DEFAULT_STEP_PERCENT = 20;
const MAX_ROOM_TEMPERATURE_C = 35;

function getDirection({ hasTerm }) {
    return Number(hasTerm('up', 'warmer', 'brighter')) - Number(hasTerm('down', 'cooler', 'dimmer'));
}

function getTemperatureUnit({ hasTerm, temperatureUnit }) {
    if (hasTerm('celsius', 'fahrenheit')) {
        return hasTerm('celsius') ? 'C' : 'F';
    }
    return temperatureUnit;
}

function createPowerSetting(isOn) {
    return (resource) => {
        const capability = ['thermostat', 'onOff', 'fan'].find((name) => hasCapability(resource, name)) ?? 'level';
        if (capability === 'onOff') {
            return { capability, attribute: 'on', value: isOn };
        }
        if (capability === 'level') {
            return { capability, attribute: 'percent', value: isOn ? 100 : 0 };
        }
        const modes = getResourceAttribute(resource, capability, 'mode')?.values ?? [];
        const onMode = [getValue(resource, capability, 'mode'), ...modes].find((mode) => mode && mode !== 'off');
        return { capability, attribute: 'mode', value: isOn ? onMode : 'off' };
    };
}

function createSetpointSetting(clause) {
    const unit = getTemperatureUnit(clause);
    const degrees = clause.number ?? DEFAULT_STEP_DEGREES;
    const direction = getDirection(clause);
    return (resource) => {
        const isCooling =
            clause.hasTerm('cool') ||
            getValue(resource, 'thermostat', 'mode') === 'cool' ||
            !hasAttribute(resource, 'thermostat', 'heatSetpointC');
        const attribute = isCooling ? 'coolSetpointC' : 'heatSetpointC';
        const { step } = getResourceAttribute(resource, 'thermostat', attribute) ?? {};
        // "Up 2 degrees" is a difference, and "up to 22" is not.
        const isRelative = direction !== 0 && (clause.hasTerm('by') || degrees <= 5);
        const differenceC = direction * (convertToCelsius(degrees, unit) - convertToCelsius(0, unit));
        const valueC = isRelative
            ? getValue(resource, 'thermostat', attribute) + differenceC
            : convertToCelsius(degrees, unit);
        return { capability: 'thermostat', attribute, value: roundToStep(valueC, step) };
    };
}

function createLevelSetting(clause) {
    const isRelative = clause.number === undefined || clause.hasTerm('by');
    const difference = getDirection(clause) * (clause.number ?? DEFAULT_STEP_PERCENT);
    return (resource) => {
        const percent = getValue(resource, 'onOff') === false ? 0 : getValue(resource, 'level');
        const value = isRelative ? clampNumber(percent + difference, Math.min(percent, 1), 100) : clause.number;
        return { capability: 'level', attribute: 'percent', value: Math.round(value) };
    };
}

function isAboutTemperature(clause, targets) {
    if (clause.hasTerm('percent', 'brightness', 'brighter', 'dimmer')) {
        return false;
    }
    if (clause.hasTerm('degrees', 'celsius', 'fahrenheit', 'temperature', 'warmer', 'cooler', 'cool')) {
        return true;
    }
    const isTooHigh = convertToCelsius(clause.number, clause.temperatureUnit) > MAX_ROOM_TEMPERATURE_C;
    return hasTargetWith(targets, 'thermostat') && !(isTooHigh && hasTargetWith(targets, 'level'));
}

/** Returns the setting that a clause asks for, or undefined if it asks for none. */
export function findSetting(clause, targets) {
    const { hasTerm, number } = clause;
    const colourTerm = Object.keys(HEX_BY_COLOUR_TERM).find((term) => hasTerm(term));
    const fanMode = ['low', 'medium', 'high'].find((term) => hasTerm(term));
    if (hasTerm('off')) {
        return hasTerm('on') || number !== undefined ? undefined : createPowerSetting(false);
    }
    if (number !== undefined || getDirection(clause) !== 0) {
        return isAboutTemperature(clause, targets) ? createSetpointSetting(clause) : createLevelSetting(clause);
    }
    if (colourTerm) {
        return () => ({ capability: 'colour', attribute: 'hex', value: HEX_BY_COLOUR_TERM[colourTerm] });
    }
    if (fanMode) {
        return () => ({ capability: 'fan', attribute: 'mode', value: fanMode });
    }
    return hasTerm('on') ? createPowerSetting(true) : undefined;
}
