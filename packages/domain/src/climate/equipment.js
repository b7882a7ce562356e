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
 * A recovery takes `preheat.delayMs`, in which the emitter warms up and the room settles, plus its distance at the
 * learned rate, which is `initialCPerHour` at first.
 */
export const EQUIPMENT = {
    radiator: {
        limits: createHeaterLimits(4),
        tuning: { dutyPerC: 0.65, emitterGain: 2, emitterLagMinutes: 30, integralMinutes: 17 },
        preheat: { delayMs: 45 * MINUTE_MS, initialCPerHour: 2.5, maxLeadMs: 3 * HOUR_MS },
    },
    forcedAir: {
        limits: createHeaterLimits(5),
        tuning: { dutyPerC: 0.25, emitterGain: 1, emitterLagMinutes: 15, integralMinutes: 12 },
        preheat: { delayMs: 25 * MINUTE_MS, initialCPerHour: 4, maxLeadMs: 3 * HOUR_MS },
    },
    electric: {
        limits: createHeaterLimits(6),
        tuning: { dutyPerC: 0.25, emitterGain: 1, emitterLagMinutes: 12, integralMinutes: 14 },
        preheat: { delayMs: 25 * MINUTE_MS, initialCPerHour: 4, maxLeadMs: 3 * HOUR_MS },
    },
    underfloor: {
        limits: createHeaterLimits(3),
        tuning: { dutyPerC: 3, emitterGain: 3.2, emitterLagMinutes: 35, integralMinutes: 30 },
        preheat: { delayMs: 135 * MINUTE_MS, initialCPerHour: 1, maxLeadMs: 6 * HOUR_MS },
    },
    heatPump: {
        limits: COMPRESSOR_LIMITS,
        preheat: { delayMs: 10 * MINUTE_MS, initialCPerHour: 1.5, maxLeadMs: 3 * HOUR_MS },
    },
};

export const EQUIPMENT_TYPES = Object.keys(EQUIPMENT);
