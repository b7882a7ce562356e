import { roundToStep } from '@ingle/domain/numbers';
import { getValue, hasAttribute } from '@ingle/domain/resources';
import { DEVICE_CAUSE } from '../devices/registry.js';
import { getFieldReference } from './fields.js';

const TEMPERATURE_STEP_C = 0.01;

function publishChangedValues(registry, resource, values, cause) {
    const changedValues = values.filter(
        ({ capability, attribute, value }) =>
            value !== null &&
            value !== getValue(resource, capability, attribute) &&
            hasAttribute(resource, capability, attribute),
    );
    if (changedValues.length > 0) {
        registry.publishValues(
            changedValues.map((entry) => ({ resourceId: resource.id, ...entry })),
            cause,
        );
    }
}

/** A thermostat's resource shows what the user asked for, never an offset, a pause or a rounded value. */
export function publishDecision({ registry }, { record, resource }, decision, cause) {
    const { mode, fanMode } = record.requestedState;
    const { heatSetpointC, coolSetpointC, source } = decision.target;
    const preset = decision.target.preset ?? (source === 'program' ? 'program' : 'manual');
    const requestedValues = Object.entries({ mode, heatSetpointC, coolSetpointC, preset, fanMode }).map(
        ([field, value]) => {
            const { capability, attribute } = getFieldReference(field);
            return { capability, attribute, value };
        },
    );
    publishChangedValues(registry, resource, requestedValues, cause);
    if (record.type !== 'device') {
        const { operatingState, roomTemperatureC } = decision;
        const temperatureC = roomTemperatureC === null ? null : roundToStep(roomTemperatureC, TEMPERATURE_STEP_C);
        const measuredValues = [
            { capability: 'thermostat', attribute: 'operatingState', value: operatingState },
            { capability: 'temperature', attribute: 'celsius', value: temperatureC },
        ];
        publishChangedValues(registry, resource, measuredValues, DEVICE_CAUSE);
    }
}
