import { roundToStep } from '@ingle/domain/numbers';
import { getValue } from '@ingle/domain/resources';
import { getDefinition, getInitialValue, listReferences } from '../../scenes/actions/attributeChoices';

// Wide enough to cover the noise of common sensors.
const PROPOSED_DEADBANDS = {
    'temperature.celsius': 0.5,
    'humidity.percent': 5,
    'illuminance.lux': 20,
    'meter.powerW': 5,
};

/** No reading can fall below 0 lux or 0%, so a wider deadband would keep `gt` true for ever. */
export function getMaxDeadband({ capability, op, value }) {
    return op === 'gt' && capability !== 'temperature' && value >= 0 ? value : Infinity;
}

/** Applies `changes` to a numeric condition, and narrows a deadband that no longer fits. */
export function updateThreshold(condition, changes) {
    const updated = { ...condition, ...changes };
    return updated.deadband < getMaxDeadband(updated)
        ? updated
        : { ...updated, deadband: roundToStep(updated.value / 2, 0.5) };
}

/** Leaves out what cannot change, and colours, which rarely equal an exact value. */
function isUsefulCondition(resource, reference) {
    const { capability, attribute } = reference;
    if (attribute === 'powerSource') {
        return getValue(resource, capability, attribute) === 'mains';
    }
    return (
        capability === 'button' || (capability !== 'colour' && getDefinition(resource, reference).values?.length !== 1)
    );
}

export function listConditionReferences(resource) {
    return listReferences(resource).filter((reference) => isUsefulCondition(resource, reference));
}

function getProposedDeadband({ capability, attribute }) {
    return PROPOSED_DEADBANDS[`${capability}.${attribute}`] ?? 0;
}

export function createCondition(resource, reference = listConditionReferences(resource)[0]) {
    const condition = { ...reference, op: 'eq', value: getInitialValue(resource, reference), deadband: 0 };
    if (getDefinition(resource, reference).type !== 'number') {
        return condition;
    }
    return updateThreshold(condition, {
        op: reference.capability === 'humidity' ? 'gt' : 'lt',
        deadband: getProposedDeadband(reference),
    });
}
