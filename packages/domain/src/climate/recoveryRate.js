import { DAY_MS, HOUR_MS } from '../durations.js';
import { getSum } from '../numbers.js';
import { DIRECTIONS, listDirections, TOLERANCE_C } from './setpoints.js';

// A recovery is one stretch of heating or cooling from a distance to the setpoint until the room reaches it.

const MIN_START_DISTANCE_C = 0.6;
const ARRIVAL_DISTANCE_C = 0.2;
const MIN_SAMPLE_CHANGE_C = 0.3;
const MAX_SAMPLE_DURATION_MS = 12 * HOUR_MS;
const SIMILAR_TIME_OF_DAY_MS = 4 * HOUR_MS;
const STORED_SAMPLE_COUNT = 16;
const AVERAGED_SAMPLE_COUNT = 3;

function findRecovery(goal, temperatureC, nowMs) {
    for (const direction of listDirections(goal.mode)) {
        const { sign, attribute } = DIRECTIONS[direction];
        if (goal[attribute] !== null && sign * (goal[attribute] - temperatureC) >= MIN_START_DISTANCE_C) {
            return { direction, goalC: goal[attribute], startC: temperatureC, startedAt: nowMs };
        }
    }
    return null;
}

/**
 * Times each recovery toward `goal` (`{ mode, heatSetpointC, coolSetpointC }`).
 * `learning` is `{ recovery, samples: [{ direction, changeC, durationMs, endedAt }] }`.
 */
export function learnRecoveryRate(learning, goal, temperatureC, nowMs) {
    const { recovery, samples } = learning;
    if (temperatureC === null) {
        return { recovery: null, samples };
    }
    if (!recovery) {
        return { recovery: findRecovery(goal, temperatureC, nowMs), samples };
    }
    const { direction, goalC, startC, startedAt } = recovery;
    const { sign, attribute, modes } = DIRECTIONS[direction];
    const hasArrived = sign * (goalC - temperatureC) <= ARRIVAL_DISTANCE_C + TOLERANCE_C;
    if (!hasArrived && modes.includes(goal.mode) && goal[attribute] === goalC) {
        return learning;
    }
    const sample = {
        direction,
        changeC: sign * (temperatureC - startC),
        durationMs: nowMs - startedAt,
        endedAt: nowMs,
    };
    const isUsable =
        sample.changeC >= MIN_SAMPLE_CHANGE_C && sample.durationMs > 0 && sample.durationMs <= MAX_SAMPLE_DURATION_MS;
    return {
        recovery: findRecovery(goal, temperatureC, nowMs),
        samples: isUsable ? [...samples, sample].slice(-STORED_SAMPLE_COUNT) : samples,
    };
}

function isSimilarTimeOfDay(firstMs, secondMs) {
    const differenceMs = Math.abs(firstMs - secondMs) % DAY_MS;
    return Math.min(differenceMs, DAY_MS - differenceMs) <= SIMILAR_TIME_OF_DAY_MS;
}

/**
 * Estimates how long the room needs to move `distanceC` by `arrivalAt`. A house recovers more slowly on a cold
 * morning than in the evening, so samples from the same time of day are preferred.
 */
export function estimateRecoveryMs(
    { samples, direction, distanceC, arrivalAt },
    { delayMs, initialCPerHour, maxLeadMs },
) {
    if (distanceC <= 0) {
        return 0;
    }
    const directionSamples = samples.filter((sample) => sample.direction === direction);
    const similarSamples = directionSamples.filter(({ endedAt }) => isSimilarTimeOfDay(endedAt, arrivalAt));
    const recentSamples = (similarSamples.length > 0 ? similarSamples : directionSamples).slice(-AVERAGED_SAMPLE_COUNT);
    const movingMs = getSum(recentSamples.map(({ durationMs }) => Math.max(durationMs - delayMs, durationMs / 4)));
    const changeC = getSum(recentSamples.map((sample) => sample.changeC));
    const msPerC = recentSamples.length > 0 ? movingMs / changeC : HOUR_MS / initialCPerHour;
    return Math.min(Math.round(delayMs + Math.max(distanceC - ARRIVAL_DISTANCE_C, 0) * msPerC), maxLeadMs);
}
