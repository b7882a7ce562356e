import * as z from 'zod';
import { attributeReferenceSchema, scalarValueSchema } from '../actions.js';
import { getAttributeDefinition, isValidValue, resolveAttribute } from '../capabilities.js';
import { MINUTE_MS } from '../durations.js';

const MAX_ABSENT_MINUTES = 30 * 24 * 60;

// Absorbs the binary residue of `value + deadband`, such as 0.1 + 0.2.
const DEADBAND_TOLERANCE = 1e-9;

export function isThresholdCondition({ op }) {
    return op === 'lt' || op === 'gt';
}

export function isButtonCondition({ capability }) {
    return capability === 'button';
}

/** Returns the operators that fit an entry of the capability table. */
function listOperators({ type }) {
    if (type === 'number') {
        return ['lt', 'gt', 'eq'];
    }
    return type === 'boolean' ? ['eq', 'absentFor'] : ['eq'];
}

function isSupportedCondition({ capability, attribute, op, value }) {
    const definition = getAttributeDefinition(capability, attribute);
    if (!definition || !listOperators(definition).includes(op)) {
        return false;
    }
    return isValidValue(op === 'absentFor' ? { type: 'number', min: 0, max: MAX_ABSENT_MINUTES } : definition, value);
}

/** Parsing fills in the defaults, so that equal conditions have equal JSON. */
export const conditionSchema = attributeReferenceSchema
    .extend({
        op: z.enum(['eq', 'lt', 'gt', 'absentFor']),
        value: scalarValueSchema,
        deadband: z.number().min(0).nullish(),
    })
    .overwrite(({ resourceId, capability, attribute, op, value, deadband }) => ({
        resourceId,
        capability,
        attribute: resolveAttribute({ capability, attribute }),
        op,
        value,
        deadband: isThresholdCondition({ op }) ? (deadband ?? 0) : 0,
    }))
    .refine(isSupportedCondition, 'A condition doesn’t fit its device.');

/** Returns a condition's comparison for a known `reading`. The deadband applies when it `wasTrue` before. */
export function compareReading({ attribute, op, value, deadband }, reading, wasTrue = false) {
    const margin = wasTrue && deadband > 0 ? deadband - DEADBAND_TOLERANCE : 0;
    switch (op) {
        case 'lt':
            return reading < value + margin;
        case 'gt':
            return reading > value - margin;
        case 'absentFor':
            return reading === false;
        default:
            return attribute === 'hex' ? reading.toLowerCase() === value.toLowerCase() : reading === value;
    }
}

/** Returns how long the comparison must be true. `absentFor` and hysteresis never add up. */
export function getRequiredDurationMs({ op, value }, { hysteresisMin }) {
    return Math.round(Math.max(op === 'absentFor' ? value : 0, hysteresisMin) * MINUTE_MS);
}

/**
 * Joins condition results ('true', 'false', 'counting' or 'unknown') into 'true', 'false' or 'undetermined'.
 * No conditions at all are 'true'.
 */
export function joinResults(conditionJoin, results) {
    const [decisiveResult, unanimousResult] = conditionJoin === 'all' ? ['false', 'true'] : ['true', 'false'];
    if (results.length === 0) {
        return 'true';
    }
    if (results.includes(decisiveResult)) {
        return decisiveResult;
    }
    return results.every((result) => result === unanimousResult) ? unanimousResult : 'undetermined';
}
