import { MINUTE_MS, SECOND_MS } from '../durations.js';
import { clampNumber } from '../numbers.js';
import { START_WINDOW_MS } from './equipment.js';

// Time-proportioning PI. The controller's state holds:
//   duty          the fraction of time that the heater should be on
//   emitterLevel  the duty behind the emitter's lag: the heat that the radiator or floor gives off now
//   integral      the emitter level behind the integral time: the duty that would hold the present temperature
//   balanceMs     on time that the duty has called for and the heater has not yet delivered
// Because the integral follows the duty that was applied, it cannot wind up while the duty is at 0 or 1.

const UPDATE_INTERVAL_MS = 2 * MINUTE_MS;
const MIN_DUTY = 0.02;

export const INITIAL_CONTROLLER = { duty: 0, emitterLevel: 0, integral: 0, balanceMs: 0, isOn: false, updatedAt: null };

function applyLag(level, input, elapsedMs, lagMinutes) {
    return input + (level - input) * Math.exp(-elapsedMs / (lagMinutes * MINUTE_MS));
}

/** Accounts for the time since the last update. `isOn` is the heater's state from now on. */
export function advanceController(controller, tuning, isOn, nowMs) {
    const elapsedMs = Math.max(nowMs - (controller.updatedAt ?? nowMs), 0);
    // A duty above 0 is updated regularly, so after a long gap the hub was down and the heater off.
    const duty = elapsedMs > 2 * UPDATE_INTERVAL_MS ? 0 : controller.duty;
    const balanceMs = controller.balanceMs + (duty - Number(controller.isOn)) * elapsedMs;
    if (!tuning) {
        return { ...controller, balanceMs, isOn, updatedAt: nowMs };
    }
    const emitterLevel = applyLag(controller.emitterLevel, duty, elapsedMs, tuning.emitterLagMinutes);
    const meanEmitterLevel = (controller.emitterLevel + emitterLevel) / 2;
    const integral = applyLag(controller.integral, meanEmitterLevel, elapsedMs, tuning.integralMinutes);
    return { duty, emitterLevel, integral, balanceMs, isOn, updatedAt: nowMs };
}

/** Heat that the emitter has stored but not yet given to the room is subtracted, which prevents overshoot. */
export function getDuty({ emitterLevel, integral }, { dutyPerC, emitterGain }, errorC) {
    return clampNumber(integral + dutyPerC * errorC - emitterGain * (emitterLevel - integral), 0, 1);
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
