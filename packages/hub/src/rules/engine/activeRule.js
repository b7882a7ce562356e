import { getRequiredDurationMs } from '@ingle/domain/rules/conditions';

/** Returns the state of a rule at its activation. It is plain JSON, is never mutated, and survives restarts. */
export function createRuleState(rule, nowMs) {
    return {
        // `trueSinceMs` also holds the deadband state. `outageSinceMs` is set only while it can affect a duration.
        conditions: rule.conditions.map(() => ({ trueSinceMs: null, outageSinceMs: null })),
        // A schedule can have two, when its delay is longer than a day that DST shortens.
        deadlines: [],
        ...(rule.schedule
            ? { checkedUntilMs: nowMs, handledDates: [] }
            : { isArmed: true, pressedIndexes: [], windowEndsAt: null }),
    };
}

/** Returns the engine's record of an enabled rule: its stored `state`, and what is derived again after a restart. */
export function createActiveRule(rule, state) {
    return {
        rule,
        state,
        durationsMs: rule.conditions.map((condition) => getRequiredDurationMs(condition, rule)),
        readings: rule.conditions.map(() => undefined),
        results: rule.conditions.map(() => 'unknown'),
        windowState: null,
        nextOccurrence: null,
        isStateChanged: false,
        isStatusChanged: true,
    };
}

export function updateState(activeRule, changes) {
    if (Object.keys(changes).some((field) => changes[field] !== activeRule.state[field])) {
        activeRule.state = { ...activeRule.state, ...changes };
        activeRule.isStateChanged = true;
    }
}

/** Moves durations and deadlines along with a step of the wall clock, so that they keep to monotonic time. */
export function shiftState(state, stepMs) {
    const shiftTime = (timeMs) => (timeMs === null ? null : timeMs + stepMs);
    return {
        ...state,
        deadlines: state.deadlines.map(shiftTime),
        conditions: state.conditions.map(({ trueSinceMs, outageSinceMs }) => ({
            trueSinceMs: shiftTime(trueSinceMs),
            outageSinceMs: shiftTime(outageSinceMs),
        })),
    };
}

/** Adds a log entry, with the readings that decided it, to the outcomes of `pass`. */
export function addOutcome({ rule, readings, results }, pass, fields) {
    const conditions = rule.conditions.map(({ resourceId, capability, attribute }, index) => ({
        resourceId,
        capability,
        attribute,
        value: readings[index] ?? null,
        result: results[index],
    }));
    pass.outcomes.push({ rule, entry: { at: pass.nowMs, conditions, ...fields } });
}
