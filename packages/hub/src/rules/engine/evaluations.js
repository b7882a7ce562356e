import { MINUTE_MS } from '@ingle/domain/durations';
import { updateState } from './activeRule.js';
import { decideConditionRule } from './conditionFiring.js';
import { trackConditions } from './conditionTracking.js';
import { decideScheduledDeadline, planOccurrence, skipMissedRuns } from './scheduleFiring.js';

// What one pass of the engine does to each of its rules.

const MAX_LATENESS_MS = MINUTE_MS;

export function evaluateConditions(activeRule, pass) {
    trackConditions(activeRule, pass);
    if (!activeRule.rule.schedule) {
        decideConditionRule(activeRule, pass);
    }
    // A press lasts for an instant, so its release follows at once.
    if (pass.presses.length > 0) {
        evaluateConditions(activeRule, { ...pass, presses: [] });
    }
}

export function evaluateDeadlines(activeRule, pass) {
    evaluateConditions(activeRule, pass);
    if (activeRule.rule.schedule) {
        skipMissedRuns(activeRule, pass, { beforeMs: pass.nowMs - MAX_LATENESS_MS, reason: 'clockStep' });
        decideScheduledDeadline(activeRule, pass);
    }
}

export function evaluateAddedRule(activeRule, pass) {
    evaluateConditions(activeRule, pass);
    if (activeRule.rule.schedule) {
        planOccurrence(activeRule, Math.min(activeRule.state.checkedUntilMs, pass.nowMs), pass.getLocation());
        skipMissedRuns(activeRule, pass, { beforeMs: pass.nowMs, reason: 'hubDown' });
    }
}

export function evaluateRelocatedRule(activeRule, pass) {
    activeRule.windowState = null;
    evaluateConditions(activeRule, pass);
    if (activeRule.rule.schedule) {
        updateState(activeRule, { checkedUntilMs: pass.nowMs });
        planOccurrence(activeRule, pass.nowMs, pass.getLocation());
    }
}
