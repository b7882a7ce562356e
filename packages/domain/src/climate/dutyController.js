import { MINUTE_MS, SECOND_MS } from '../durations.js';
import { clampNumber } from '../numbers.js';
import { START_WINDOW_MS } from './equipment.js';

// Time-proportioning PI. The controller's state holds:
//   duty          the fraction of time that the heater should be on
//   emitterLevel  the duty behind the emitter's lag: the heat that the radiator or floor gives off now
//   integral      the emitter level behind the integral time: the duty that would hold the present temperature
//   smoothedC     the room temperature behind a short lag; its distance from the reading is the room's trend
//   swingC        the mean size of that trend over hours: large where the heater is strong for the room
//   balanceMs     on time that the duty has called for and the heater has not yet delivered
// Because the integral follows the clamped duty, it cannot wind up beyond 0 or 1.

const UPDATE_INTERVAL_MS = 2 * MINUTE_MS;
const TREND_LAG_MINUTES = 12;
const SWING_LAG_MINUTES = 6 * 60;
const MIN_DUTY = 0.02;

export const INITIAL_CONTROLLER = {
    duty: 0,
    emitterLevel: 0,
    integral: 0,
    smoothedC: null,
    swingC: 0,
    balanceMs: 0,
    isOn: false,
    updatedAt: null,
};

function applyLag(level, input, elapsedMs, lagMinutes) {
    return input + (level - input) * Math.exp(-elapsedMs / (lagMinutes * MINUTE_MS));
}

/** Only cycling counts toward the swing, so that a recovery or an open window does not. */
function trackTemperature({ duty, smoothedC: previousC, swingC }, temperatureC, elapsedMs) {
    if (temperatureC === null || previousC === null) {
        return { smoothedC: temperatureC, swingC };
    }
    const smoothedC = applyLag(previousC, temperatureC, elapsedMs, TREND_LAG_MINUTES);
    const cyclingMs = duty > 0 && duty < 1 ? elapsedMs : 0;
    return { smoothedC, swingC: applyLag(swingC, Math.abs(temperatureC - smoothedC), cyclingMs, SWING_LAG_MINUTES) };
}

/** Accounts for the time since the last update. `isOn` is the heater's state from now on. */
export function advanceController(controller, tuning, { isOn, temperatureC, nowMs }) {
    const elapsedMs = Math.max(nowMs - (controller.updatedAt ?? nowMs), 0);
    const { duty } = controller;
    const balanceMs = controller.balanceMs + (duty - Number(controller.isOn)) * elapsedMs;
    const { smoothedC, swingC } = trackTemperature(controller, temperatureC, elapsedMs);
    if (!tuning) {
        return { ...controller, smoothedC, balanceMs, isOn, updatedAt: nowMs };
    }
    const emitterLevel = applyLag(controller.emitterLevel, duty, elapsedMs, tuning.emitterLagMinutes);
    const meanEmitterLevel = (controller.emitterLevel + emitterLevel) / 2;
    const integral = applyLag(controller.integral, meanEmitterLevel, elapsedMs, tuning.integralMinutes);
    return { duty, emitterLevel, integral, smoothedC, swingC, balanceMs, isOn, updatedAt: nowMs };
}

/**
 * The error is taken from where the room is heading, and heat that the emitter has stored is subtracted; both prevent
 * overshoot. The proportional band widens with the room's swing, so that an oversized heater does not oscillate.
 */
export function getDuty({ emitterLevel, integral, smoothedC, swingC }, tuning, { setpointC, temperatureC }) {
    const predictedC = temperatureC + tuning.trendGain * (temperatureC - smoothedC);
    const bandC = tuning.minBandC + tuning.swingGain * swingC;
    return clampNumber(
        integral + (setpointC - predictedC) / bandC - tuning.emitterGain * (emitterLevel - integral),
        0,
        1,
    );
}

/**
 * Turns `duty` into on and off periods: on when the balance reaches a threshold, off when it reaches its negative.
 * Cycles are as short as `limits` allow, and longer when the minimum on or off time would not fit.
 */
export function modulateDuty(controller, duty, limits, nowMs) {
    const nextUpdateAt = nowMs + UPDATE_INTERVAL_MS;
    if (duty < MIN_DUTY || duty > 1 - MIN_DUTY) {
        const isDemanded = duty > MIN_DUTY;
        return {
            controller: { ...controller, duty: Number(isDemanded), balanceMs: 0 },
            isDemanded,
            nextChangeAt: isDemanded || controller.emitterLevel > MIN_DUTY ? nextUpdateAt : Infinity,
        };
    }
    const cycleMs = Math.max(
        START_WINDOW_MS / limits.maxStartsPerHour,
        limits.minOnMs / duty,
        limits.minOffMs / (1 - duty),
    );
    const thresholdMs = (duty * (1 - duty) * cycleMs) / 2;
    const balanceMs = clampNumber(controller.balanceMs, -2 * thresholdMs, 2 * thresholdMs);
    const remainingMs = controller.isOn ? (balanceMs + thresholdMs) / (1 - duty) : (thresholdMs - balanceMs) / duty;
    const isSwitchDue = remainingMs < SECOND_MS;
    return {
        controller: { ...controller, duty, balanceMs },
        isDemanded: controller.isOn !== isSwitchDue,
        nextChangeAt: isSwitchDue ? nextUpdateAt : Math.min(nowMs + Math.round(remainingMs), nextUpdateAt),
    };
}
