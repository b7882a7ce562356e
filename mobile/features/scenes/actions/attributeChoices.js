import { clampNumber, roundToStep } from '@ingle/domain/numbers';
import { getResourceAttribute, getValue } from '@ingle/domain/resources';
import { swatches } from '../../../constants/theme';

const DEFAULT_BUTTON_EVENTS = ['1:press', '1:double', '1:hold'];
const DEFAULT_NUMBERS = {
    percent: 50,
    temperatureK: 2700,
    heatSetpointC: 21,
    coolSetpointC: 24,
    celsius: 18,
    lux: 50,
    powerW: 5,
    energyKwh: 1,
};

// What a device is mainly for comes first, whatever order its driver declares.
const CAPABILITY_ORDER = [
    'thermostat',
    'lock',
    'onOff',
    'level',
    'colour',
    'fan',
    'keypad',
    'alarm',
    'siren',
    'occupancy',
    'button',
    'zone',
    'temperature',
    'humidity',
    'illuminance',
    'meter',
    'battery',
];

/** Returns `{ resourceId, capability, attribute }` for each attribute of a resource. */
export function listReferences(resource) {
    return CAPABILITY_ORDER.flatMap((capability) =>
        Object.keys(resource.constraints[capability] ?? {}).map((attribute) => ({
            resourceId: resource.id,
            capability,
            attribute,
        })),
    );
}

export function getDefinition(resource, { capability, attribute }) {
    return getResourceAttribute(resource, capability, attribute);
}

/** A button that declares no events is offered the usual ones, and the last one that it sent. */
export function listValueChoices(resource, reference) {
    const { values } = getDefinition(resource, reference);
    return values ?? [...new Set([getValue(resource, 'button'), ...DEFAULT_BUTTON_EVENTS])].filter(Boolean);
}

/** Returns a valid first value for an attribute: for a number, the nearest step to its current value. */
export function getInitialValue(resource, reference) {
    const { type, min, max, step } = getDefinition(resource, reference);
    const currentValue = getValue(resource, reference.capability, reference.attribute);
    if (type === 'number') {
        return clampNumber(roundToStep(currentValue || DEFAULT_NUMBERS[reference.attribute], step), min, max);
    }
    if (reference.attribute === 'hex') {
        return swatches.warmWhite;
    }
    return type === 'boolean' ? true : listValueChoices(resource, reference)[0];
}

/** One control sets both colour attributes, so only the first is listed. */
export function listActionReferences(resource) {
    const references = listReferences(resource).filter((reference) => getDefinition(resource, reference).isWritable);
    const colourReference = references.find(({ capability }) => capability === 'colour');
    return references.filter((reference) => reference.capability !== 'colour' || reference === colourReference);
}

export function createAction(resource, reference = listActionReferences(resource)[0]) {
    return { ...reference, value: getInitialValue(resource, reference) };
}
