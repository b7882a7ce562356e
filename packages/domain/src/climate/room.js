import { HOUR_MS } from '../durations.js';
import { getMean } from '../numbers.js';

const SENSOR_TIMEOUT_MS = 2 * HOUR_MS;

/** Leaves out each `{ isOnline, lastSeenAt }` that is offline or has been silent for two hours. */
export function listUsableSources(sources, nowMs) {
    return sources.filter(({ isOnline, lastSeenAt }) => isOnline && nowMs < lastSeenAt + SENSOR_TIMEOUT_MS);
}

/** Returns when the first of `usableSources` will have been silent for too long. */
export function getFirstTimeoutAt(usableSources) {
    return Math.min(...usableSources.map(({ lastSeenAt }) => lastSeenAt + SENSOR_TIMEOUT_MS));
}

/** The room temperature is the mean of the usable sensors, else the device's own reading, else null. */
export function measureRoom({ sensors, deviceTemperatureC }, nowMs) {
    const usableSensors = listUsableSources(sensors, nowMs);
    const temperaturesC = usableSensors.map(({ temperatureC }) => temperatureC);
    const hasSensors = usableSensors.length > 0;
    return {
        hasSensors,
        temperatureC: hasSensors ? getMean(temperaturesC) : deviceTemperatureC,
        maxTemperatureC: Math.max(...temperaturesC),
        nextChangeAt: getFirstTimeoutAt(usableSensors),
    };
}
