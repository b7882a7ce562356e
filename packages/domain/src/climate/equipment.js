import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../durations.js';

/** Starts are counted over slightly more than an hour, so that command latency cannot fit one more into an hour. */
export const START_WINDOW_MS = HOUR_MS + 10 * SECOND_MS;

export const COMPRESSOR_LIMITS = { maxStartsPerHour: 3, minOnMs: 5 * MINUTE_MS, minOffMs: 5 * MINUTE_MS };

const createHeaterLimits = (maxStartsPerHour) => ({
    maxStartsPerHour,
    minOnMs: 3 * MINUTE_MS,
    minOffMs: 3 * MINUTE_MS,
});

/**
 * `tuning` is for the PI controller; equipment without it uses a deadband.
 * `preheat.delayMs` is the time before the room starts to move, and `initialCPerHour` the rate until one is learned.
 */
export const EQUIPMENT = {
    radiator: {
        limits: createHeaterLimits(4),
        tuning: { dutyPerC: 0.5, emitterGain: 1, emitterLagMinutes: 40, integralMinutes: 18 },
        preheat: { delayMs: 15 * MINUTE_MS, initialCPerHour: 2.5, maxLeadMs: 3 * HOUR_MS },
    },
    forcedAir: {
        limits: createHeaterLimits(5),
        tuning: { dutyPerC: 0.15, emitterGain: 0.25, emitterLagMinutes: 3, integralMinutes: 15 },
        preheat: { delayMs: 10 * MINUTE_MS, initialCPerHour: 4, maxLeadMs: 3 * HOUR_MS },
    },
    electric: {
        limits: createHeaterLimits(6),
        tuning: { dutyPerC: 0.18, emitterGain: 0.25, emitterLagMinutes: 10, integralMinutes: 15 },
        preheat: { delayMs: 10 * MINUTE_MS, initialCPerHour: 4, maxLeadMs: 3 * HOUR_MS },
    },
    underfloor: {
        limits: createHeaterLimits(3),
        tuning: { dutyPerC: 2, emitterGain: 3, emitterLagMinutes: 45, integralMinutes: 20 },
        preheat: { delayMs: 90 * MINUTE_MS, initialCPerHour: 1, maxLeadMs: 6 * HOUR_MS },
    },
    heatPump: {
        limits: COMPRESSOR_LIMITS,
        preheat: { delayMs: 10 * MINUTE_MS, initialCPerHour: 1.5, maxLeadMs: 3 * HOUR_MS },
    },
};

export const EQUIPMENT_TYPES = Object.keys(EQUIPMENT);
