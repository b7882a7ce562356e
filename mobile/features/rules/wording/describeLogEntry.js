import { capitalizeFirst, formatCount } from '../../../utils/formatText';
import { formatDuration } from '../../../utils/formatTime';
import { describeChange } from '../../devices/describeValue';
import { getOutcome, isFailure, summarizeResults } from '../../scenes/actions/actionResults';
import { getResourceName } from '../../scenes/actions/getResourceName';
import { describeReadingValue } from './describeCondition';
import { lowercaseFirst } from './sentenceParts';

const TITLES = {
    skipped: 'Skipped',
    cancelled: 'Cancelled after the delay',
    missed: 'Missed',
    durationReset: 'Count restarted',
};

const REASON_TEXTS = {
    hubDown: 'Rules weren’t running at that time',
    clockStep: 'The clock jumped past this time',
    outsideWindow: 'Its active hours had ended',
    pressExpired: 'The button press was too long ago',
    chainStopped: 'Rules kept triggering each other',
};

const getName = ({ resourceId }, home) => getResourceName(home.getResource(resourceId));

/** Names the condition that kept a rule from running. */
function describeUnmetCondition(conditions, home) {
    const findCondition = (result) =>
        conditions.find((condition) => condition.result === result && condition.capability !== 'button');
    const [falseCondition, unknownCondition] = ['false', 'unknown'].map(findCondition);
    if (falseCondition) {
        return `${getName(falseCondition, home)}: ${describeReadingValue(falseCondition, home)}`;
    }
    return unknownCondition
        ? `${getName(unknownCondition, home)} wasn’t reporting`
        : 'It hadn’t been true for long enough';
}

function describeReset({ reason, conditions, conditionIndex, elapsedMs }, home) {
    const condition = conditions[conditionIndex];
    return reason === 'outage'
        ? `No reading from ${getName(condition, home)} for ${formatDuration(elapsedMs)}`
        : `${capitalizeFirst(describeReadingValue(condition, home))} after ${formatDuration(elapsedMs)}`;
}

function describeFailure(result, home) {
    const problem = result.errorCode === 'DEVICE_OFFLINE' ? 'was offline' : 'couldn’t do it';
    return `${getName(result, home)} ${result.status === 'unconfirmed' ? 'didn’t answer' : problem}`;
}

function describeSuccess(actions, home) {
    if (actions.length === 0) {
        return 'Sent a notification';
    }
    const [action] = actions;
    if (actions.length > 1 || action.status !== 'confirmed') {
        return summarizeResults(actions);
    }
    const options = { resource: home.getResource(action.resourceId), temperatureUnit: home.temperatureUnit };
    return `${getName(action, home)} ${lowercaseFirst(describeChange(action, options))}`;
}

function describeFiring({ reason, actions }, home) {
    const title = reason === 'manual' ? 'Ran by hand' : 'Ran';
    const failures = actions.filter(isFailure);
    if (failures.length > 0) {
        return {
            kind: 'failed',
            title: `${title}, ${formatCount(failures.length, 'action')} failed`,
            detail: describeFailure(failures[0], home),
        };
    }
    if (actions.length > 0 && actions.every((action) => getOutcome(action) === 'skipped')) {
        return { kind: 'skipped', title: TITLES.skipped, detail: `${getName(actions[0], home)} was on vacation` };
    }
    return { kind: 'fired', title, detail: describeSuccess(actions, home) };
}

/** Returns `{ kind, title, detail }`, where `kind` is the entry's type or 'failed'. */
export function describeLogEntry(entry, home) {
    if (entry.type === 'fired') {
        return describeFiring(entry, home);
    }
    const detail =
        entry.type === 'durationReset'
            ? describeReset(entry, home)
            : (REASON_TEXTS[entry.reason] ?? describeUnmetCondition(entry.conditions, home));
    return { kind: entry.type, title: TITLES[entry.type], detail };
}
