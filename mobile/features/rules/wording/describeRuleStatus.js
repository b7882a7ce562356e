import { MINUTE_MS } from '@ingle/domain/durations';
import { isButtonCondition } from '@ingle/domain/rules/conditions';
import { getRuleFingerprint } from '@ingle/domain/rules/ruleIdentity';
import { getErrorMessage } from '../../../utils/errorMessages';
import { formatList, joinDetails } from '../../../utils/formatText';
import {
    formatDayAndTime,
    formatDuration,
    formatRelativeDay,
    formatTime,
    formatTimestamp,
} from '../../../utils/formatTime';
import { describeOngoingState, getConditionClause } from './describeCondition';
import { describeActiveWindow } from './describeSchedule';
import { formatSentence } from './sentenceParts';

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

function describeLastRun(status, { nowMs, timeZone }) {
    if (!status?.lastFiredAt) {
        return undefined;
    }
    const day = formatRelativeDay(status.lastFiredAt, nowMs, timeZone);
    return `last ran ${day === 'today' ? formatTime(status.lastFiredAt, timeZone) : day}`;
}

function describeUnknownCondition({ resourceId }, { getResource }) {
    const resource = getResource(resourceId);
    return {
        kind: 'problem',
        title: `${resource.name} ${resource.online ? 'has no reading yet' : 'is offline'}`,
        detail: 'That condition can’t be checked until the device reports.',
    };
}

function describeCountdown({ startMs, endMs, proviso, detail }, { nowMs }) {
    const remainingMs = endMs - Math.max(nowMs, startMs);
    const title = `Runs in ${formatDuration(Math.max(1, Math.ceil(remainingMs / MINUTE_MS)) * MINUTE_MS)}`;
    const summary = proviso ? `${title} ${proviso}` : title;
    return { kind: 'countdown', title, summary, detail, progress: 1 - remainingMs / (endMs - startMs) };
}

function describeDelay({ delayMin, conditions }, { deadlineAt }, home) {
    const startMs = deadlineAt - delayMin * MINUTE_MS;
    const proviso = !conditions.every(isButtonCondition) && 'if still true';
    const detail = `The delay started at ${formatTime(startMs, home.timeZone)}`;
    return describeCountdown({ startMs, endMs: deadlineAt, proviso, detail }, home);
}

/** Describes the count that decides the rule: the last to end for `all`, and the first for `any`. */
function describeDuration(rule, activity, home) {
    const counts = rule.conditions
        .map((condition, index) => ({ condition, ...activity.conditions[index] }))
        .filter(({ result }) => result === 'counting')
        .sort((first, second) => first.dueAt - second.dueAt);
    const { condition, trueSinceMs, dueAt } = counts.at(rule.conditionJoin === 'all' ? -1 : 0);
    const isEmptyRoom = condition.capability === 'occupancy' && condition.value !== true;
    const detail = `${describeOngoingState(condition, home)} since ${formatTimestamp(trueSinceMs, home.nowMs, home.timeZone)}`;
    const proviso = isEmptyRoom ? 'if still empty' : 'if nothing changes';
    return describeCountdown({ startMs: trueSinceMs, endMs: dueAt, proviso, detail }, home);
}

function describeNextOccurrence({ conditions }, { nextOccurrenceAt: at }, { nowMs, timeZone }) {
    if (at === null) {
        return { kind: 'inactive', title: 'No more runs', detail: 'Its schedule has ended.' };
    }
    return {
        kind: 'scheduled',
        title: `Next: ${formatRelativeDay(at, nowMs, timeZone)} ${formatTime(at, timeZone)}`,
        detail: conditions.length > 0 ? 'Its conditions are checked then.' : 'It runs with or without the internet.',
    };
}

function describeReadyRule(rule, status, home) {
    const pendingClauses = rule.conditions
        .filter((_, index) => status.activity.conditions[index].result !== 'true')
        .map((condition) => formatSentence(getConditionClause(condition, rule.hysteresisMin, home)));
    return {
        kind: 'ready',
        title: joinDetails('Ready', describeLastRun(status, home)),
        detail: `Waiting until ${formatList(pendingClauses, rule.conditionJoin === 'all' ? 'and' : 'or')}`,
    };
}

function describeActivity(rule, status, home) {
    const { activity } = status;
    const results = activity.conditions.map(({ result }) => result);
    const isWindowClosed = activity.windowState?.isOpen === false;
    const canFire = !rule.schedule && (activity.isArmed || activity.deadlineAt !== null);
    const isCounting = canFire && activity.result === 'undetermined' && results.includes('counting');
    if (results.includes('unknown') && !(isCounting && rule.conditionJoin === 'any')) {
        return describeUnknownCondition(rule.conditions[results.indexOf('unknown')], home);
    }
    // A count can defer the decision past the deadline.
    if (activity.deadlineAt !== null && !(isCounting && activity.deadlineAt <= home.nowMs)) {
        return describeDelay(rule, activity, home);
    }
    if (rule.schedule) {
        return describeNextOccurrence(rule, activity, home);
    }
    if (isWindowClosed) {
        const title = `Active from ${formatDayAndTime(activity.windowState.nextChangeAt, home.nowMs, home.timeZone)}`;
        return { kind: 'outsideWindow', title, detail: `It runs only ${describeActiveWindow(rule.activeWindow)}.` };
    }
    if (isCounting) {
        return describeDuration(rule, activity, home);
    }
    if (!activity.isArmed) {
        const detail = 'It can run again once its conditions have stopped being true.';
        return { kind: 'ready', title: joinDetails('Done', describeLastRun(status, home)), detail };
    }
    return describeReadyRule(rule, status, home);
}

/**
 * Says what a rule is doing and why, as `{ kind, title, summary?, detail, progress? }`. `status` is the hub's, if
 * it has sent one, and `home` also has `nowMs`, `timeZone` and `isOffline`.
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
    if (home.isOffline) {
        const detail = 'Rules keep running at home while this phone can’t reach your gateway.';
        return { kind: 'inactive', title: joinDetails('No live status', lastRun), detail };
    }
    if ([...rule.conditions, ...rule.actions].some(({ resourceId }) => !home.getResource(resourceId))) {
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
