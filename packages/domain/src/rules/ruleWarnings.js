import { WEEK_MS } from '../durations.js';
import { getValue } from '../resources.js';
import { getWindowState } from '../timeWindow.js';
import { compareReading, getRequiredDurationMs, isButtonCondition } from './conditions.js';
import { getTriggerKey } from './ruleIdentity.js';
import { findNextOccurrence, MAX_INTERVAL_WEEKS } from './schedule.js';

// What the editor checks before saving. Every rule here has its defaults filled in.

const CONFLICT_HORIZON_MS = MAX_INTERVAL_WEEKS * WEEK_MS;

/** Returns whether two actions or conditions refer to the same attribute of the same resource. */
export function hasSameTarget(first, second) {
    return ['resourceId', 'capability', 'attribute'].every((field) => first[field] === second[field]);
}

function satisfiesJoin({ conditions, conditionJoin }, isTrue) {
    return conditions.length > 0 && (conditionJoin === 'all' ? conditions.every(isTrue) : conditions.some(isTrue));
}

/** Returns whether saving `rule` over `savedRule` (undefined for a new one) fires it, or starts its delay, at once. */
export function isTriggeredOnSave(rule, savedRule, { getResource, nowMs, timeZone }) {
    const isActivation = rule.enabled && (!savedRule?.enabled || getTriggerKey(savedRule) !== getTriggerKey(rule));
    const isWindowOpen = !rule.activeWindow || getWindowState(rule.activeWindow, nowMs, timeZone).isOpen;

    function isTrueNow(condition) {
        const resource = getResource(condition.resourceId);
        const reading = resource?.online ? getValue(resource, condition.capability, condition.attribute) : undefined;
        const isImmediate = !isButtonCondition(condition) && getRequiredDurationMs(condition, rule) === 0;
        return isImmediate && reading !== undefined && compareReading(condition, reading);
    }

    return isActivation && !rule.schedule && isWindowOpen && satisfiesJoin(rule, isTrueNow);
}

function hasSharedOccurrence(firstSchedule, secondSchedule, nowMs, location) {
    let afterMs = nowMs;
    while (afterMs < nowMs + CONFLICT_HORIZON_MS) {
        const first = findNextOccurrence(firstSchedule, afterMs, location);
        const second = findNextOccurrence(secondSchedule, afterMs, location);
        if (!first || !second) {
            return false;
        }
        if (first.at === second.at) {
            return true;
        }
        afterMs = Math.max(first.at, second.at) - 1;
    }
    return false;
}

function hasSameTimeOfDay(first, second) {
    return ['time', 'sunEvent', 'offsetMinutes'].every((field) => first[field] === second[field]);
}

/** Returns `[{ rule, action }]` for the other rules that set an attribute differently at the same scheduled time. */
export function findScheduleConflicts(rule, otherRules, nowMs, location) {
    if (!rule.schedule) {
        return [];
    }
    const isContradiction = (action) =>
        rule.actions.some((own) => hasSameTarget(own, action) && own.value !== action.value);
    return otherRules
        .filter((other) => other.enabled && other.schedule && hasSameTimeOfDay(rule.schedule, other.schedule))
        .map((other) => ({ rule: other, action: other.actions.find(isContradiction) }))
        .filter(
            (conflict) =>
                conflict.action && hasSharedOccurrence(rule.schedule, conflict.rule.schedule, nowMs, location),
        );
}

/** Returns whether the actions of `source` can make `target` fire without a person or a schedule. */
function canTriggerRule(source, target) {
    const getComparison = (condition) => {
        const action = source.actions.findLast((candidate) => hasSameTarget(candidate, condition));
        return action && compareReading(condition, action.value);
    };
    const isPossible = (condition) => !isButtonCondition(condition) && getComparison(condition) !== false;
    return (
        target.enabled && !target.schedule && target.conditions.some(getComparison) && satisfiesJoin(target, isPossible)
    );
}

/** Returns the other rules on a shortest path by which `rule` triggers itself again, or null if there is none. */
export function findTriggerLoop(rule, otherRules) {
    const pathsByRule = new Map([[rule, []]]);
    for (const [source, path] of pathsByRule) {
        // Only a false result rearms a rule, so its own actions cannot fire it again.
        if (source !== rule && canTriggerRule(source, rule)) {
            return path;
        }
        otherRules
            .filter((target) => !pathsByRule.has(target) && canTriggerRule(source, target))
            .forEach((target) => pathsByRule.set(target, [...path, target]));
    }
    return null;
}

/** Returns the other rules that the actions of `rule` can trigger directly. */
export function listTriggeredRules(rule, otherRules) {
    return otherRules.filter((target) => canTriggerRule(rule, target));
}
