import { isUnlockAction } from '../actions.js';
import { isValidValue } from '../capabilities.js';
import { getResourceAttribute, getValue } from '../resources.js';

const SETPOINTS_BY_MODE = {
    heat: ['heatSetpointC'],
    emergencyHeat: ['heatSetpointC'],
    cool: ['coolSetpointC'],
    heatCool: ['heatSetpointC', 'coolSetpointC'],
};

function listRestoredAttributes(resource, colourAttribute) {
    // Setting a level, colour or speed would turn the device on again.
    if (getValue(resource, 'onOff') === false) {
        return [['onOff', 'on']];
    }
    const setpoints = SETPOINTS_BY_MODE[getValue(resource, 'thermostat', 'mode') ?? 'heat'] ?? [];
    return [
        ['onOff', 'on'],
        ['level', 'percent'],
        ['colour', colourAttribute],
        ['fan', 'mode'],
        ['lock', 'locked'],
        ...['mode', ...setpoints].map((attribute) => ['thermostat', attribute]),
    ];
}

/**
 * Returns the actions that bring a resource back to its current state. Unlocking, sirens and keypads are left out,
 * so that a scene affects security only through an action that was added by hand.
 */
export function captureActions(resource, colourAttribute = 'hex') {
    return listRestoredAttributes(resource, colourAttribute)
        .map(([capability, attribute]) => ({
            resourceId: resource.id,
            capability,
            attribute,
            value: getValue(resource, capability, attribute),
        }))
        .filter((action) => {
            const definition = getResourceAttribute(resource, action.capability, action.attribute);
            return definition?.isWritable && isValidValue(definition, action.value) && !isUnlockAction(action);
        });
}
