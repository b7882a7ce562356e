import { MINUTE_MS } from '@ingle/domain/durations';
import { isButtonCondition } from '@ingle/domain/rules/conditions';
import { formatList, joinDetails } from '../../../utils/formatText';
import {
    formatDayAndTime,
    formatDuration,
    formatRelativeDay,
    formatTime,
    formatTimestamp,
} from '../../../utils/formatTime';
import { describeCurrentReading, describeOngoingState, getConditionClause } from './describeCondition';
import { describeActiveWindow } from './describeSchedule';
import { formatSentence } from './sentenceParts';

export function describeLastRun(status, { nowMs, timeZone }) {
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

function describeCountdown({ startMs, endMs, qualifier, detail }, { nowMs }) {
    const remainingMs = endMs - Math.max(nowMs, startMs);
    const title = `Runs in ${formatDuration(Math.max(1, Math.ceil(remainingMs / MINUTE_MS)) * MINUTE_MS)}`;
    const summary = qualifier ? `${title} ${qualifier}` : title;
    return { kind: 'countdown', title, summary, detail, progress: 1 - remainingMs / (endMs - startMs) };
}

function describeDelay({ delayMin, conditions }, { deadlineAt }, home) {
    const startMs = deadlineAt - delayMin * MINUTE_MS;
    const qualifier = !conditions.every(isButtonCondition) && 'if still true';
    const detail = `The delay started at ${formatTime(startMs, home.timeZone)}`;
    return describeCountdown({ startMs, endMs: deadlineAt, qualifier, detail }, home);
}

const describeWindowLimit = ({ activeWindow }) => `It runs only ${describeActiveWindow(activeWindow)}.`;

/** Describes the count that decides the rule: the last to end for `all`, and the first for `any`. */
function describeDuration(rule, activity, home) {
    const counts = rule.conditions
        .map((condition, index) => ({ condition, ...activity.conditions[index] }))
        .filter(({ result }) => result === 'counting')
        .sort((first, second) => first.dueAt - second.dueAt);
    const { condition, trueSinceMs, dueAt } = counts.at(rule.conditionJoin === 'all' ? -1 : 0);
    // A deadline that this count has deferred adds no second delay.
    const endMs = dueAt + (activity.deadlineAt === null ? rule.delayMin * MINUTE_MS : 0);
    if (endMs >= activity.windowState?.nextChangeAt) {
        return {
            kind: 'outsideWindow',
            title: 'Its active hours end before it can run',
            detail: describeWindowLimit(rule),
        };
    }
    const isEmptyRoom = condition.capability === 'occupancy' && condition.value !== true;
    const detail = `${describeOngoingState(condition, home)} since ${formatTimestamp(trueSinceMs, home.nowMs, home.timeZone)}`;
    const qualifier = isEmptyRoom ? 'if still empty' : 'if nothing changes';
    return describeCountdown({ startMs: trueSinceMs, endMs, qualifier, detail }, home);
}

function describeNextOccurrence({ conditions, delayMin }, { nextOccurrenceAt }, { nowMs, timeZone }) {
    if (nextOccurrenceAt === null) {
        return { kind: 'inactive', title: 'No more runs', detail: 'Its schedule has ended.' };
    }
    const at = nextOccurrenceAt + delayMin * MINUTE_MS;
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
    // Several conditions are listed with their readings on the rule's screen.
    const reading = rule.conditions.length === 1 && describeCurrentReading(rule.conditions[0], home);
    return {
        kind: 'ready',
        title: joinDetails('Ready', describeLastRun(status, home)),
        detail: joinDetails(
            `Waiting until ${formatList(pendingClauses, rule.conditionJoin === 'all' ? 'and' : 'or')}`,
            reading,
        ),
    };
}

/** Returns the `describeRuleStatus` result for an enabled rule that its hub is running. */
export function describeActivity(rule, status, home) {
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
        return { kind: 'outsideWindow', title, detail: describeWindowLimit(rule) };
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
