import { getErrorMessage } from '../../../utils/errorMessages';
import { formatCount, joinDetails } from '../../../utils/formatText';
import { formatTimestamp } from '../../../utils/formatTime';
import { describeChange } from '../../devices/describeValue';

// A result is an action with the `status` and `errorCode` of its command.

const OUTCOMES_BY_SEVERITY = ['failed', 'unconfirmed', 'skipped', 'queued', 'confirmed'];

/** A thermostat ignores rules during a vacation by design, which is not a failure. */
export function getOutcome({ status, errorCode }) {
    return errorCode === 'VACATION_ACTIVE' ? 'skipped' : status;
}

export function isFailure(result) {
    return ['failed', 'unconfirmed'].includes(getOutcome(result));
}

/** Returns "2 of 3 actions done". */
export function summarizeResults(results) {
    const confirmedCount = results.filter(({ status }) => status === 'confirmed').length;
    const total = formatCount(results.length, 'action');
    return confirmedCount === results.length ? `${total} done` : `${confirmedCount} of ${total} done`;
}

/** Returns `[{ resourceId, outcome, results }]` with each resource's worst outcome and its results, failures first. */
export function groupResultsByResource(results) {
    const groupsByResourceId = new Map();
    for (const outcome of OUTCOMES_BY_SEVERITY) {
        for (const result of results.filter((candidate) => getOutcome(candidate) === outcome)) {
            const group = groupsByResourceId.get(result.resourceId) ?? {
                resourceId: result.resourceId,
                outcome,
                results: [],
            };
            group.results.push(result);
            groupsByResourceId.set(result.resourceId, group);
        }
    }
    return [...groupsByResourceId.values()];
}

/** Describes one of `groupResultsByResource`, for actions that ran at `ranAtMs`. */
export function describeResultGroup({ outcome, results }, { resource, temperatureUnit, ranAtMs }) {
    const [worstResult] = results;
    if (outcome === 'confirmed') {
        return joinDetails(...results.map((result) => describeChange(result, { resource, temperatureUnit })));
    }
    if (worstResult.errorCode === 'DEVICE_OFFLINE') {
        const isSameOutage = resource?.lastSeen && !resource.online && resource.lastSeen <= ranAtMs;
        return isSameOutage ? `Offline since ${formatTimestamp(resource.lastSeen, ranAtMs)}` : 'Offline';
    }
    const texts = { queued: 'Asleep. It changes when it next wakes.', skipped: 'Skipped during the vacation' };
    return texts[outcome] ?? getErrorMessage(worstResult);
}
