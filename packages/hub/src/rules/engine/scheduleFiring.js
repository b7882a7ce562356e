import { DAY_MS, MINUTE_MS } from '@ingle/domain/durations';
import { joinResults } from '@ingle/domain/rules/conditions';
import { findNextOccurrence } from '@ingle/domain/rules/schedule';
import { addOutcome, updateState } from './activeRule.js';

// A list of dates, unlike one latest time, does not block the rule after a clock that was far ahead is corrected.
const MAX_HANDLED_DATE_COUNT = 32;
const MAX_MISSED_AGE_MS = 30 * DAY_MS;

const areConditionsTrue = ({ rule, results }) => joinResults(rule.conditionJoin, results) === 'true';

/** Sets the rule's next occurrence to the first one after `afterMs` on a date that was not handled before. */
export function planOccurrence(activeRule, afterMs, location) {
    const { rule, state } = activeRule;
    let occurrence = findNextOccurrence(rule.schedule, afterMs, location);
    while (occurrence && state.handledDates.includes(occurrence.localDate)) {
        occurrence = findNextOccurrence(rule.schedule, occurrence.at, location);
    }
    activeRule.nextOccurrence = occurrence;
    activeRule.isStatusChanged = true;
}

/** Logs the deadlines and occurrences before `beforeMs` as missed. */
export function skipMissedRuns(activeRule, pass, { beforeMs, reason }) {
    const logMissedRun = (at) => addOutcome(activeRule, pass, { type: 'missed', reason, at, conditions: [] });
    while (activeRule.state.deadlines[0] < beforeMs) {
        logMissedRun(activeRule.state.deadlines[0]);
        updateState(activeRule, { deadlines: activeRule.state.deadlines.slice(1) });
    }
    while (activeRule.nextOccurrence?.at < beforeMs) {
        const { at } = activeRule.nextOccurrence;
        if (at > activeRule.state.checkedUntilMs) {
            logMissedRun(at);
            updateState(activeRule, { checkedUntilMs: at });
        }
        planOccurrence(activeRule, Math.max(at, beforeMs - MAX_MISSED_AGE_MS), pass.getLocation());
    }
}

/** Unlike a rule without a schedule, a scheduled one never defers the decision at its deadline. */
export function decideScheduledDeadline(activeRule, pass) {
    if (activeRule.state.deadlines[0] <= pass.dueMs) {
        updateState(activeRule, { deadlines: activeRule.state.deadlines.slice(1) });
        const isTrue = areConditionsTrue(activeRule);
        addOutcome(
            activeRule,
            pass,
            isTrue ? { type: 'fired', reason: 'schedule' } : { type: 'cancelled', reason: 'conditions' },
        );
    }
}

/** Fires, delays or skips the occurrence that is due, and plans the next one. */
export function decideOccurrence(activeRule, pass) {
    const { rule, state, nextOccurrence } = activeRule;
    updateState(activeRule, {
        checkedUntilMs: nextOccurrence.at,
        handledDates: [...state.handledDates, nextOccurrence.localDate].slice(-MAX_HANDLED_DATE_COUNT),
    });
    if (!areConditionsTrue(activeRule)) {
        addOutcome(activeRule, pass, { type: 'skipped', reason: 'conditions' });
    } else if (rule.delayMin > 0) {
        updateState(activeRule, { deadlines: [...state.deadlines, pass.nowMs + rule.delayMin * MINUTE_MS] });
    } else {
        addOutcome(activeRule, pass, { type: 'fired', reason: 'schedule' });
    }
    planOccurrence(activeRule, nextOccurrence.at, pass.getLocation());
}
