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
        tuning: {
            minBandC: 1.1,
            swingGain: 7,
            trendGain: 0.9,
            emitterGain: 2,
            emitterLagMinutes: 12,
            integralMinutes: 12,
        },
        preheat: { delayMs: 45 * MINUTE_MS, initialCPerHour: 2.5, maxLeadMs: 3 * HOUR_MS },
    },
    forcedAir: {
        limits: createHeaterLimits(5),
        tuning: {
            minBandC: 7,
            swingGain: 9,
            trendGain: 0.65,
            emitterGain: 0.35,
            emitterLagMinutes: 5.5,
            integralMinutes: 3,
        },
        preheat: { delayMs: 50 * MINUTE_MS, initialCPerHour: 4, maxLeadMs: 3 * HOUR_MS },
    },
    electric: {
        limits: createHeaterLimits(6),
        tuning: {
            minBandC: 4.5,
            swingGain: 8,
            trendGain: 0.7,
            emitterGain: 1.5,
            emitterLagMinutes: 6,
            integralMinutes: 5,
        },
        preheat: { delayMs: 40 * MINUTE_MS, initialCPerHour: 4, maxLeadMs: 3 * HOUR_MS },
    },
    underfloor: {
        limits: createHeaterLimits(3),
        tuning: {
            minBandC: 0.25,
            swingGain: 1,
            trendGain: 1.3,
            emitterGain: 2,
            emitterLagMinutes: 18,
            integralMinutes: 29,
        },
        preheat: { delayMs: 75 * MINUTE_MS, initialCPerHour: 1, maxLeadMs: 6 * HOUR_MS },
    },
    heatPump: {
        limits: COMPRESSOR_LIMITS,
        preheat: { delayMs: 10 * MINUTE_MS, initialCPerHour: 1.5, maxLeadMs: 3 * HOUR_MS },
    },
};

export const EQUIPMENT_TYPES = Object.keys(EQUIPMENT);
