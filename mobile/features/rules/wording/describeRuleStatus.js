import { getRuleFingerprint } from '@ingle/domain/rules/ruleIdentity';
import { listRuleResourceIds } from '@ingle/domain/rules/ruleSchema';
import { getErrorMessage } from '../../../utils/errorMessages';
import { joinDetails } from '../../../utils/formatText';
import { describeActivity, describeLastRun } from './describeActivity';

const DISABLED_TEXTS = {
    conditionRemoved: {
        title: 'Off · a device it watched was removed',
        detail: 'Without that condition it could run more often than you meant. Check it, then save it.',
    },
    noActions: {
        title: 'Off · its only device was removed',
        detail: 'It has nothing left to do. Give it a new action.',
    },
};

const UNRECEIVED_STATUS = {
    kind: 'unreceived',
    title: 'Not yet received by your gateway',
    detail: 'Your gateway needs the internet to get this change. Until then it carries on as before.',
};

/**
 * Says what a rule is doing and why, as `{ kind, title, summary?, detail, progress? }`. `status` is the hub's, if
 * it has sent one, and `home` is the result of `useRuleHome`.
 */
export function describeRuleStatus(rule, status, home) {
    const lastRun = describeLastRun(status, home);
    // A rule that was switched off keeps running until the hub learns of it.
    if (!rule.enabled && status?.activity && !home.isOffline) {
        return UNRECEIVED_STATUS;
    }
    if (!rule.enabled) {
        return rule.disabledReason
            ? { kind: 'problem', ...(DISABLED_TEXTS[rule.disabledReason] ?? DISABLED_TEXTS.conditionRemoved) }
            : { kind: 'inactive', title: joinDetails('Off', lastRun), detail: 'It won’t run until it is switched on.' };
    }
    if (!home.hubId) {
        return { kind: 'problem', title: 'Nothing can run it yet', detail: 'Add a gateway or a device first.' };
    }
    if (home.isOffline) {
        const detail = home.isOnGateway
            ? 'Rules keep running at home while this phone can’t reach your gateway.'
            : 'It runs only while Ingle is open on the phone that has its devices.';
        return { kind: 'inactive', title: joinDetails('No live status', lastRun), detail };
    }
    if (listRuleResourceIds(rule).some((resourceId) => !home.getResource(resourceId))) {
        return {
            kind: 'problem',
            title: 'One of its devices is missing',
            detail: 'Edit the rule to replace or remove it.',
        };
    }
    if (status?.errorCode) {
        return { kind: 'problem', title: 'Can’t run as it is', detail: getErrorMessage({ code: status.errorCode }) };
    }
    if (status?.fingerprint !== getRuleFingerprint(rule)) {
        return UNRECEIVED_STATUS;
    }
    if (status.needsCoordinates) {
        const detail = `Set it in the schedule or in your gateway’s settings, to find the time of ${rule.schedule.sunEvent}.`;
        return { kind: 'problem', title: 'Needs your home’s location', detail };
    }
    return describeActivity(rule, status, home);
}
