import { getRuleFingerprint } from '@ingle/domain/rules/ruleIdentity';
import { getRuleResult } from './engine/conditionFiring.js';
import { getDurationEndMs } from './engine/conditionTracking.js';

function getActivity(activeRule) {
    const { state, results, windowState, nextOccurrence } = activeRule;
    return {
        result: getRuleResult(activeRule),
        isArmed: state.isArmed ?? true,
        deadlineAt: state.deadlines[0] ?? null,
        nextOccurrenceAt: nextOccurrence?.at ?? null,
        windowState,
        conditions: results.map((result, index) => ({
            result,
            trueSinceMs: state.conditions[index].trueSinceMs,
            dueAt: result === 'counting' ? getDurationEndMs(activeRule, index) : null,
        })),
    };
}

/** Returns what the app shows about a rule. `activity` is null while the rule is disabled or invalid. */
export function getRuleStatus({ definition: { rule, errorCode = null }, activeRule, coordinates }) {
    return {
        errorCode,
        fingerprint: rule ? getRuleFingerprint(rule) : null,
        needsCoordinates: Boolean(rule?.schedule?.sunEvent) && coordinates === null,
        activity: activeRule ? getActivity(activeRule) : null,
    };
}
