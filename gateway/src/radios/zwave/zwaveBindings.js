import { CommandClasses } from '@zwave-js/core';
import { assignResources, createKeypadBindings, hasUsableAttributes } from '../bindings.js';
import { ACTUATOR_BINDERS } from './actuatorBindings.js';
import { KEYPAD_BUTTON_EVENTS } from './notificationEvents.js';
import { SENSOR_BINDERS } from './sensorBindings.js';
import { THERMOSTAT_BINDERS } from './thermostatBindings.js';

// By `command class:property`, or by command class. Each returns a binding, several, or nothing. A binding reads
// `valueId`, writes `targetValueId` and refreshes itself with `pollValueIds`; both default to `valueId`.
const BINDERS = { ...THERMOSTAT_BINDERS, ...ACTUATOR_BINDERS, ...SENSOR_BINDERS };

export function isSameValueId(first, second) {
    return ['commandClass', 'endpoint', 'property', 'propertyKey'].every((field) => first[field] === second[field]);
}

function bindValue(node, { commandClass, endpoint, property, propertyKey }, valueIds) {
    const valueId = { commandClass, endpoint, property, propertyKey };
    const className = CommandClasses[commandClass];
    const createBindings = BINDERS[`${className}:${property}`] ?? BINDERS[className];
    const { generic, specific } = node.getEndpoint(endpoint)?.deviceClass ?? {};
    const bindings = createBindings?.({
        valueId,
        metadata: node.getValueMetadata(valueId),
        deviceClassLabel: `${generic?.label} ${specific?.label}`,
        hasNotifications: node.supportsCC(CommandClasses.Notification),
        /** Whether this endpoint has another value. With no `propertyKey`, any key matches. */
        hasValue: (otherClass, otherProperty, otherKey) =>
            valueIds.some((other) =>
                isSameValueId(other, {
                    commandClass: otherClass,
                    endpoint,
                    property: otherProperty,
                    propertyKey: otherKey ?? other.propertyKey,
                }),
            ),
    });
    const defaults = {
        endpoint: endpoint ? String(endpoint) : undefined,
        valueId,
        targetValueId: valueId,
        pollValueIds: [valueId],
    };
    return [bindings || []].flat().map((binding) => ({ ...defaults, ...binding }));
}

/** Returns the bindings for the values and command classes that an interviewed node declares. */
export function createZwaveBindings(node) {
    const valueIds = node.getDefinedValueIDs();
    const isKeypad = node.supportsCC(CommandClasses['Entry Control']);
    return assignResources([
        ...valueIds.flatMap((valueId) => bindValue(node, valueId, valueIds)).filter(hasUsableAttributes),
        ...(isKeypad ? createKeypadBindings({ encodeValue: String }, Object.values(KEYPAD_BUTTON_EVENTS)) : []),
    ]);
}
