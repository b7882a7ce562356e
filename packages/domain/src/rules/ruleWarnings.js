import { DAY_MS, MINUTE_MS, WEEK_MS } from '../durations.js';
import { parseTimeOfDay } from '../localTime.js';
import { getValue } from '../resources.js';
import { getWindowState } from '../timeWindow.js';
import { compareReading, getRequiredDurationMs, isButtonCondition } from './conditions.js';
import { getTriggerKey } from './ruleIdentity.js';
import { findNextOccurrence, MAX_INTERVAL_WEEKS } from './schedule.js';
import { hasSameTarget } from './targets.js';

// What the editor checks before saving. Every rule here has its defaults filled in.

const CONFLICT_HORIZON_MS = MAX_INTERVAL_WEEKS * WEEK_MS;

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

/** Returns when a scheduled rule next runs its actions after `afterMs`, with its delay, or null. */
function findNextRunTime({ schedule, delayMin }, afterMs, location) {
    const delayMs = delayMin * MINUTE_MS;
    const occurrence = findNextOccurrence(schedule, afterMs - delayMs, location);
    return occurrence && occurrence.at + delayMs;
}

function hasSharedRunTime(firstRule, secondRule, nowMs, location) {
    let afterMs = nowMs;
    while (afterMs < nowMs + CONFLICT_HORIZON_MS) {
        const firstMs = findNextRunTime(firstRule, afterMs, location);
        const secondMs = findNextRunTime(secondRule, afterMs, location);
        if (firstMs === null || secondMs === null) {
            return false;
        }
        if (firstMs === secondMs) {
            return true;
        }
        afterMs = Math.max(firstMs, secondMs) - 1;
    }
    return false;
}

/** Returns a text that is equal for rules that run at the same time of day. It spares most pairs the search. */
function getTimeOfDayKey({ schedule: { time, sunEvent, offsetMinutes }, delayMin }) {
    const minutes = (sunEvent ? offsetMinutes : parseTimeOfDay(time)) + delayMin;
    return `${sunEvent}/${minutes % (DAY_MS / MINUTE_MS)}`;
}

/** Returns `[{ rule, action }]` for the other rules that set an attribute differently at the same scheduled time. */
export function findScheduleConflicts(rule, otherRules, nowMs, location) {
    if (!rule.schedule) {
        return [];
    }
    const isContradiction = (action) =>
        rule.actions.some((own) => hasSameTarget(own, action) && own.value !== action.value);
    return otherRules
        .filter((other) => other.enabled && other.schedule && getTimeOfDayKey(rule) === getTimeOfDayKey(other))
        .map((other) => ({ rule: other, action: other.actions.find(isContradiction) }))
        .filter((conflict) => conflict.action && hasSharedRunTime(rule, conflict.rule, nowMs, location));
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
