import { HOUR_MS } from '../durations.js';
import { DIRECTIONS } from './setpoints.js';

export const THERMOSTAT_ALERT_REASONS = [
    'sensorLost',
    'outputNotResponding',
    'frost',
    'tooCold',
    'tooHot',
    'notWarming',
    'notCooling',
];

const COLD_LIMIT_C = 10;
const HOT_LIMIT_C = 32;
// An alert ends only this far inside its limit, so that a reading that wavers raises it once.
const LIMIT_HYSTERESIS_C = 1;
const MIN_WRONG_WAY_C = 0.25;

/** Returns the best temperature of the current run of heating or cooling, and when the room was last at it. */
function trackProgress(progress, operatingState, temperatureC, nowMs) {
    if (!DIRECTIONS[operatingState] || temperatureC === null) {
        return null;
    }
    const isBehind =
        progress?.direction === operatingState &&
        DIRECTIONS[operatingState].sign * (temperatureC - progress.temperatureC) < 0;
    return isBehind ? progress : { direction: operatingState, temperatureC, at: nowMs };
}

/** Returns `reasons`, the alert conditions that follow from the room's temperature, and what to remember. */
export function decideTemperatureAlerts({
    previous,
    equipmentType,
    operatingState,
    temperatureC,
    isFrostActive,
    nowMs,
}) {
    const progress = trackProgress(previous.progress, operatingState, temperatureC, nowMs);
    const hourCount = equipmentType === 'underfloor' ? 6 : 2;
    const wrongWayAt = (progress?.at ?? Infinity) + hourCount * HOUR_MS;
    const isWrongWay = wrongWayAt <= nowMs && Math.abs(temperatureC - progress.temperatureC) >= MIN_WRONG_WAY_C;
    const getMarginC = (reason) => (previous.reasons.includes(reason) ? LIMIT_HYSTERESIS_C : 0);
    const reasons = [
        isFrostActive && 'frost',
        temperatureC < COLD_LIMIT_C + getMarginC('tooCold') && 'tooCold',
        temperatureC > HOT_LIMIT_C - getMarginC('tooHot') && 'tooHot',
        isWrongWay && (operatingState === 'heating' ? 'notWarming' : 'notCooling'),
    ];
    // Losing the reading does not show that a condition has ended.
    return {
        reasons: temperatureC === null ? previous.reasons : reasons.filter(Boolean),
        progress,
        hourCount,
        wrongWayAt,
    };
}
