import { isButtonCondition } from '@ingle/domain/rules/conditions';
import { createActiveRule, createRuleState, shiftState, updateState } from './activeRule.js';
import { startOutage } from './conditionTracking.js';
import { evaluateAddedRule, evaluateConditions, evaluateDeadlines, evaluateRelocatedRule } from './evaluations.js';
import { createRuleIndex, sortByRuleId } from './ruleIndex.js';
import { decideOccurrence, planOccurrence } from './scheduleFiring.js';
import { createWakeQueue } from './wakeQueue.js';

function activateRule({ rule }, nowMs) {
    const activeRule = createActiveRule(rule, createRuleState(rule, nowMs));
    activeRule.isStateChanged = true;
    return activeRule;
}

function resumeRule({ rule, state, stoppedAtMs }, nowMs) {
    const activeRule = createActiveRule(rule, state);
    // A clock that went back while the hub was down says nothing about the downtime, which then counts as zero.
    if (nowMs < stoppedAtMs) {
        updateState(activeRule, shiftState(state, nowMs - stoppedAtMs));
    }
    rule.conditions.forEach((_, index) => startOutage(activeRule, index, Math.min(stoppedAtMs, nowMs)));
    return activeRule;
}

/**
 * Decides when rules fire. It has no side effects of its own, so the hub and the backtest both run it.
 * Each pass evaluates its rules against one state, then calls `onOutcomes([{ rule, entry }], update)` in rule id
 * order, and then `onStateChanged(ruleId)` and `onStatusChanged(ruleId)`.
 */
export function createRuleEngine({ clock, getResource, getLocation, onOutcomes, onStateChanged, onStatusChanged }) {
    const index = createRuleIndex();
    const wakeQueue = createWakeQueue(clock, handleWake);

    function publishChanges(activeRule) {
        const { rule, isStateChanged, isStatusChanged } = activeRule;
        activeRule.isStateChanged = false;
        activeRule.isStatusChanged = false;
        if (isStateChanged) {
            onStateChanged?.(rule.id);
        }
        if (isStateChanged || isStatusChanged) {
            onStatusChanged?.(rule.id);
        }
    }

    function runPass(activeRules, evaluateRule, { update, isTimer = false } = {}) {
        const nowMs = clock.getWallTimeMs();
        // A duration or deadline that ends at this very instant waits for the timer, and so for the instant's reports.
        const dueMs = isTimer ? nowMs : nowMs - 1;
        const presses = update?.values.filter(isButtonCondition) ?? [];
        const pass = { nowMs, dueMs, presses, getResource, getLocation, outcomes: [] };
        for (const activeRule of sortByRuleId(activeRules)) {
            evaluateRule(activeRule, pass);
            wakeQueue.scheduleRule(activeRule, dueMs);
        }
        if (pass.outcomes.length > 0) {
            onOutcomes(pass.outcomes, update);
        }
        activeRules.forEach(publishChanges);
    }

    function handleWake(dueRules) {
        runPass(dueRules, evaluateDeadlines, { isTimer: true });
        const occurringRules = dueRules.filter(({ nextOccurrence }) => nextOccurrence?.at <= clock.getWallTimeMs());
        // A DST gap or a clock step can make several scheduled times due together. They keep their order.
        for (const scheduledTime of new Set(
            occurringRules.map(({ nextOccurrence }) => nextOccurrence.scheduledTime).sort(),
        )) {
            const activeRules = occurringRules.filter(
                ({ nextOccurrence }) => nextOccurrence?.scheduledTime === scheduledTime,
            );
            runPass(activeRules, decideOccurrence, { isTimer: true });
        }
    }

    return {
        getActiveRule: index.getRule,
        listActiveRules: index.listRules,

        /** Activates each `{ rule }`, or resumes each `{ rule, state, stoppedAtMs }` after a restart. */
        addRules(additions) {
            const nowMs = clock.getWallTimeMs();
            const activeRules = additions.map((addition) =>
                addition.state ? resumeRule(addition, nowMs) : activateRule(addition, nowMs),
            );
            activeRules.forEach(index.addRule);
            runPass(activeRules, evaluateAddedRule);
        },

        /** Replaces an active rule by a version with the same trigger, and resets nothing. */
        replaceRule(rule) {
            index.getRule(rule.id).rule = rule;
        },

        removeRule(ruleId) {
            const activeRule = index.getRule(ruleId);
            index.removeRule(activeRule);
            wakeQueue.removeRule(activeRule);
        },

        /** Takes the payload of the registry's `stateChanged` event. */
        handleUpdate(update) {
            const affectedRules = index.findAffectedRules(update);
            if (affectedRules.size > 0) {
                runPass(affectedRules, evaluateConditions, { update });
            }
        },

        /** Only moves times. The evaluation is left to the timer, since a report may be about to be handled. */
        handleClockStep(stepMs) {
            const nowMs = clock.getWallTimeMs();
            for (const activeRule of index.listRules()) {
                updateState(activeRule, shiftState(activeRule.state, Math.round(stepMs)));
                if (activeRule.windowState) {
                    activeRule.windowState = { ...activeRule.windowState, nextChangeAt: nowMs };
                }
                if (activeRule.rule.schedule && stepMs < 0) {
                    planOccurrence(activeRule, nowMs, getLocation());
                }
                wakeQueue.scheduleRule(activeRule, -Infinity);
                publishChanges(activeRule);
            }
        },

        /** Call after the time zone or the coordinates changed. */
        handleLocationChange() {
            runPass(index.listRules(), evaluateRelocatedRule);
        },
    };
}
