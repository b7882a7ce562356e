import { getAttributeDefinition, resolveAttribute } from '@ingle/domain/capabilities';
import { getAttributeWording } from './attributeWordings';

// `reference` is `{ capability, attribute?, value }`, and `options` is `{ resource?, temperatureUnit }`.

function getWording(reference, resource) {
    return getAttributeWording(reference.capability, resolveAttribute(reference), resource);
}

function describeSetting(valueText) {
    return `Set to ${valueText.toLowerCase()}`;
}

function applyText(text, reference, options) {
    return typeof text === 'function' ? text(describeValue(reference, options)) : text[reference.value];
}

/** Returns the attribute's name: "Brightness". */
export function describeAttribute(reference, resource) {
    return getWording(reference, resource).label;
}

/** Returns a state: "On", "40%", "Open". */
export function describeValue(reference, { resource, temperatureUnit } = {}) {
    if (reference.value === undefined) {
        return 'No reading yet';
    }
    const text = getWording(reference, resource).value;
    return typeof text === 'function' ? text(reference.value, temperatureUnit) : text[reference.value];
}

/** Returns a command in the imperative: "Turn off", "Set to 40%". */
export function describeAction(reference, options = {}) {
    return applyText(getWording(reference, options.resource).action ?? describeSetting, reference, options);
}

/** Returns a history entry: "Turned off", "Set to 40%", "Humidity 44%". */
export function describeChange(reference, options = {}) {
    const { change, label } = getWording(reference, options.resource);
    if (change) {
        return applyText(change, reference, options);
    }
    const { type, isWritable } = getAttributeDefinition(reference.capability, resolveAttribute(reference));
    const valueText = describeValue(reference, options);
    if (isWritable) {
        return describeSetting(valueText);
    }
    return type === 'number' ? `${label} ${valueText}` : valueText;
}
