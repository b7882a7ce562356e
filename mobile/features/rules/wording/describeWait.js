import { MINUTE_MS } from '@ingle/domain/durations';
import { getRequiredDurationMs, isButtonCondition } from '@ingle/domain/rules/conditions';
import { formatDuration } from '../../../utils/formatTime';

function describeHysteresis(conditionDuration) {
    return conditionDuration
        ? `Must stay true the whole time. The ${conditionDuration} above include it.`
        : 'Must stay true the whole time. A break restarts the count.';
}

function describeDelay({ conditions, schedule }, conditionDuration) {
    const outcome =
        conditions.length > 0 && !conditions.every(isButtonCondition) ? 'runs only if it is still true' : 'runs';
    if (schedule) {
        return `Waits after the scheduled time, then ${outcome}.`;
    }
    return conditionDuration
        ? `Waits after the ${conditionDuration} above, then ${outcome}.`
        : `Waits, then ${outcome}.`;
}

/** Explains in one line what a draft's delay, hysteresis or lack of both means for its trigger. */
export function describeWait(rule) {
    const { conditions, schedule, delayMin, hysteresisMin } = rule;
    const longestDurationMs = Math.max(...conditions.map((condition) => getRequiredDurationMs(condition, rule)));
    const conditionDuration = longestDurationMs > hysteresisMin * MINUTE_MS ? formatDuration(longestDurationMs) : null;
    if (hysteresisMin > 0) {
        return describeHysteresis(conditionDuration);
    }
    if (delayMin > 0) {
        return describeDelay(rule, conditionDuration);
    }
    if (schedule) {
        return 'Runs at the scheduled time.';
    }
    return conditionDuration ? `Runs right after the ${conditionDuration} above.` : 'Runs the moment it is true.';
}
