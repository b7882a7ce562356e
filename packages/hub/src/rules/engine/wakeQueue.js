import { PRESS_VALIDITY_MS } from './conditionFiring.js';
import { getDurationEndMs } from './conditionTracking.js';

/** Returns the next time after `dueMs` at which a rule can change without a report, or Infinity. */
function getWakeTimeMs(activeRule, dueMs) {
    const { rule, state, results, windowState, nextOccurrence } = activeRule;
    let wakeTimeMs = Math.min(windowState?.nextChangeAt ?? Infinity, nextOccurrence?.at ?? Infinity);
    results.forEach((result, index) => {
        if (result === 'counting') {
            wakeTimeMs = Math.min(wakeTimeMs, getDurationEndMs(activeRule, index));
        }
    });
    const [deadlineMs = Infinity] = state.deadlines;
    if (rule.schedule || deadlineMs > dueMs) {
        return Math.min(wakeTimeMs, deadlineMs);
    }
    // The decision is deferred. Without a report, only the expiry of a button press can settle it.
    const pressExpiryMs = deadlineMs + PRESS_VALIDITY_MS + 1;
    return pressExpiryMs > dueMs ? Math.min(wakeTimeMs, pressExpiryMs) : wakeTimeMs;
}

/** Keeps one timer for all rules, and calls `onWake(activeRules)` once with all that are due at the same time. */
export function createWakeQueue(clock, onWake) {
    const wakeTimesByRule = new Map();
    let timer = null;

    function armTimer(atMs) {
        if (atMs < (timer?.atMs ?? Infinity)) {
            timer?.cancel();
            timer = { atMs, cancel: clock.startWallTimer(atMs, handleTimer) };
        }
    }

    function handleTimer() {
        const nowMs = clock.getWallTimeMs();
        const dueRules = [];
        let nextWakeTimeMs = Infinity;
        wakeTimesByRule.forEach((wakeTimeMs, activeRule) => {
            if (wakeTimeMs <= nowMs) {
                dueRules.push(activeRule);
            } else {
                nextWakeTimeMs = Math.min(nextWakeTimeMs, wakeTimeMs);
            }
        });
        timer = null;
        armTimer(nextWakeTimeMs);
        onWake(dueRules);
    }

    return {
        /** Schedules a rule that was just evaluated with every timer up to `dueMs` applied. */
        scheduleRule(activeRule, dueMs) {
            const wakeTimeMs = getWakeTimeMs(activeRule, dueMs);
            if (wakeTimeMs === Infinity) {
                wakeTimesByRule.delete(activeRule);
            } else {
                wakeTimesByRule.set(activeRule, wakeTimeMs);
                armTimer(wakeTimeMs);
            }
        },
        removeRule: (activeRule) => wakeTimesByRule.delete(activeRule),
    };
}
