import { HOUR_MS } from '@ingle/domain/durations';

// A total that rises faster than a house can draw is a glitch.
const MAX_POWER_KW = 50;
const MAX_INSTANT_RISE_KWH = 25;

/**
 * Returns the energy that a new meter total adds, and the meter state to pass next time (undefined at first).
 * A total that falls or leaps is only suspected: the next one shows whether it was a glitch or a reset.
 */
export function trackMeterTotal(meter, totalKwh, atMs) {
    const acceptedMeter = { totalKwh, atMs, suspectKwh: null };
    if (!meter) {
        return { consumedKwh: 0, meter: acceptedMeter };
    }
    const maxRiseKwh = MAX_INSTANT_RISE_KWH + (MAX_POWER_KW * Math.max(0, atMs - meter.atMs)) / HOUR_MS;
    const isPlausibleAfter = (previousKwh) => totalKwh >= previousKwh && totalKwh - previousKwh <= maxRiseKwh;
    if (isPlausibleAfter(meter.totalKwh)) {
        return { consumedKwh: totalKwh - meter.totalKwh, meter: acceptedMeter };
    }
    if (meter.suspectKwh !== null && totalKwh > meter.suspectKwh && isPlausibleAfter(meter.suspectKwh)) {
        return { consumedKwh: totalKwh - meter.suspectKwh, meter: acceptedMeter };
    }
    return { consumedKwh: 0, meter: { ...meter, suspectKwh: totalKwh } };
}

/** The same for a meter that reports only power: the previous power is taken to have held for up to a day. */
export function trackMeterPower(meter, powerW, atMs) {
    const heldHours = meter ? Math.min(Math.max(0, atMs - meter.atMs) / HOUR_MS, 24) : 0;
    return { consumedKwh: ((meter?.powerW ?? 0) * heldHours) / 1000, meter: { powerW, atMs } };
}
