import { MINUTE_MS } from '@ingle/domain/durations';
import { compareReading, isButtonCondition } from '@ingle/domain/rules/conditions';
import { addOutcome, updateState } from './activeRule.js';

const MAX_TOLERATED_OUTAGE_MS = 5 * MINUTE_MS;

/** Returns undefined while the value is unknown. A button reads as its matching press during it, and else as null. */
function readValue(condition, { getResource, presses }) {
    const resource = getResource(condition.resourceId);
    if (!resource?.online) {
        return undefined;
    }
    if (isButtonCondition(condition)) {
        const isPressed = presses.some((press) => press.resource === resource && press.value === condition.value);
        return isPressed ? condition.value : null;
    }
    return resource.state[condition.capability]?.[condition.attribute];
}

function setConditionState(activeRule, index, trueSinceMs, outageSinceMs) {
    const previous = activeRule.state.conditions[index];
    if (previous.trueSinceMs !== trueSinceMs || previous.outageSinceMs !== outageSinceMs) {
        const conditions = [...activeRule.state.conditions];
        conditions[index] = { trueSinceMs, outageSinceMs };
        updateState(activeRule, { conditions });
    }
}

/** Records that a condition's value has been unknown since `sinceMs`, unless an outage began earlier. */
export function startOutage(activeRule, index, sinceMs) {
    const { trueSinceMs, outageSinceMs } = activeRule.state.conditions[index];
    if (trueSinceMs !== null && activeRule.durationsMs[index] > 0) {
        setConditionState(activeRule, index, trueSinceMs, outageSinceMs ?? sinceMs);
    }
}

/** Applies a known reading. Returns `{ reason, elapsedMs }` if it resets a duration, and else null. */
function trackComparison(activeRule, index, nowMs) {
    const { trueSinceMs, outageSinceMs } = activeRule.state.conditions[index];
    const wasTrue = trueSinceMs !== null;
    if (!compareReading(activeRule.rule.conditions[index], activeRule.readings[index], wasTrue)) {
        const wasCounting =
            wasTrue && activeRule.results[index] !== 'true' && nowMs - trueSinceMs <= activeRule.durationsMs[index];
        setConditionState(activeRule, index, null, null);
        return wasCounting ? { reason: 'interrupted', elapsedMs: nowMs - trueSinceMs } : null;
    }
    if (outageSinceMs !== null && nowMs - outageSinceMs > MAX_TOLERATED_OUTAGE_MS) {
        setConditionState(activeRule, index, nowMs, null);
        return { reason: 'outage', elapsedMs: nowMs - outageSinceMs };
    }
    setConditionState(activeRule, index, trueSinceMs ?? nowMs, null);
    return null;
}

/** Returns when a condition whose comparison is true reaches its required duration. */
export function getDurationEndMs({ state, durationsMs }, index) {
    return state.conditions[index].trueSinceMs + durationsMs[index];
}

function getConditionResult(activeRule, index, { nowMs, dueMs, presses }) {
    if (activeRule.readings[index] === undefined) {
        return 'unknown';
    }
    if (activeRule.state.conditions[index].trueSinceMs === null) {
        return 'false';
    }
    // A duration that ends at this instant waits for the timer, unless that has run or a press would be lost.
    const limitMs = activeRule.results[index] === 'true' || presses.length > 0 ? nowMs : dueMs;
    return activeRule.durationsMs[index] === 0 || getDurationEndMs(activeRule, index) <= limitMs ? 'true' : 'counting';
}

/** Brings the reading, duration and result of each of a rule's conditions up to date. */
export function trackConditions(activeRule, pass) {
    const resets = [];
    activeRule.rule.conditions.forEach((condition, index) => {
        activeRule.readings[index] = readValue(condition, pass);
        if (activeRule.readings[index] === undefined) {
            startOutage(activeRule, index, pass.nowMs);
        } else {
            const reset = trackComparison(activeRule, index, pass.nowMs);
            if (reset) {
                resets.push({ type: 'durationReset', conditionIndex: index, ...reset });
            }
        }
        const result = getConditionResult(activeRule, index, pass);
        activeRule.isStatusChanged ||= result !== activeRule.results[index];
        activeRule.results[index] = result;
    });
    resets.forEach((reset) => addOutcome(activeRule, pass, reset));
}
