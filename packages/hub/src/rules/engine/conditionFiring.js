import { MINUTE_MS } from '@ingle/domain/durations';
import { isButtonCondition, joinResults } from '@ingle/domain/rules/conditions';
import { getWindowState } from '@ingle/domain/timeWindow';
import { addOutcome, updateState } from './activeRule.js';

// How long after its deadline a delayed button press still counts as true.
export const PRESS_VALIDITY_MS = 5 * MINUTE_MS;

/** Time zone arithmetic runs only when the window opens or closes, not for each report. */
function trackWindow(activeRule, { nowMs, getLocation }) {
    const { rule, state, windowState } = activeRule;
    if (!rule.activeWindow || nowMs < windowState?.nextChangeAt) {
        return;
    }
    const { isOpen, nextChangeAt } = getWindowState(rule.activeWindow, nowMs, getLocation().timeZone);
    // The window may have closed and opened again while the hub was down.
    const hasClosed = state.windowEndsAt !== null && state.windowEndsAt <= nowMs;
    updateState(activeRule, { isArmed: state.isArmed || hasClosed, windowEndsAt: isOpen ? nextChangeAt : null });
    activeRule.windowState = { isOpen, nextChangeAt };
    activeRule.isStatusChanged = true;
}

/** Returns 'true', 'false' or 'undetermined'. */
export function getRuleResult(activeRule, results = activeRule.results) {
    return activeRule.windowState?.isOpen === false ? 'false' : joinResults(activeRule.rule.conditionJoin, results);
}

function listPressedIndexes({ rule, results }) {
    return [...results.keys()].filter(
        (index) => results[index] === 'true' && isButtonCondition(rule.conditions[index]),
    );
}

function decideDeadline(activeRule, pass) {
    const { deadlines, pressedIndexes } = activeRule.state;
    const validPressIndexes = pass.nowMs <= deadlines[0] + PRESS_VALIDITY_MS ? pressedIndexes : [];
    const results = activeRule.results.map((result, index) => (validPressIndexes.includes(index) ? 'true' : result));
    const result = getRuleResult(activeRule, results);
    if (result === 'undetermined') {
        return;
    }
    updateState(activeRule, { deadlines: [], pressedIndexes: [], isArmed: getRuleResult(activeRule) === 'false' });
    if (result === 'true') {
        addOutcome(activeRule, pass, { type: 'fired', reason: 'delay' });
    } else if (activeRule.windowState?.isOpen === false) {
        addOutcome(activeRule, pass, { type: 'cancelled', reason: 'outsideWindow' });
    } else {
        const hasPressExpired = validPressIndexes.length < pressedIndexes.length;
        addOutcome(activeRule, pass, { type: 'cancelled', reason: hasPressExpired ? 'pressExpired' : 'conditions' });
    }
}

function decideArmedRule(activeRule, pass, isPressed) {
    const { rule, state } = activeRule;
    const result = getRuleResult(activeRule);
    const isArmed = state.isArmed || isPressed || result === 'false';
    if (!isArmed || result !== 'true') {
        updateState(activeRule, { isArmed });
    } else if (rule.delayMin > 0) {
        updateState(activeRule, { isArmed: false, deadlines: [pass.nowMs + rule.delayMin * MINUTE_MS] });
    } else {
        updateState(activeRule, { isArmed: false });
        addOutcome(activeRule, pass, { type: 'fired', reason: 'conditions' });
    }
}

/** A new press must not complete the deadline of one that expired while its button was offline. */
function cancelExpiredPress(activeRule, pass) {
    const { deadlines, pressedIndexes } = activeRule.state;
    if (pressedIndexes.length > 0 && pass.nowMs > deadlines[0] + PRESS_VALIDITY_MS) {
        updateState(activeRule, { deadlines: [], pressedIndexes: [] });
        addOutcome(activeRule, pass, { type: 'cancelled', reason: 'pressExpired' });
    }
}

/** Arms, fires, delays or cancels a rule without a schedule, from the current results of its conditions. */
export function decideConditionRule(activeRule, pass) {
    trackWindow(activeRule, pass);
    const pressedIndexes = pass.presses.length > 0 ? listPressedIndexes(activeRule) : [];
    const isPressed = pressedIndexes.length > 0;
    if (isPressed) {
        cancelExpiredPress(activeRule, pass);
    }
    if (activeRule.state.deadlines.length === 0) {
        decideArmedRule(activeRule, pass, isPressed);
    } else if (activeRule.state.deadlines[0] <= pass.dueMs) {
        decideDeadline(activeRule, pass);
    }
    if (isPressed && activeRule.state.deadlines.length > 0) {
        updateState(activeRule, {
            pressedIndexes: [...new Set([...activeRule.state.pressedIndexes, ...pressedIndexes])],
        });
    }
}
