import { TOLERANCE_C } from '@ingle/domain/climate/setpoints';
import { getOutdoorTemperatureC } from '@ingle/hub/simulated/climate/thermalModel';
import { getScheduledSetpointC } from './house.js';
import { runHouse } from './runHouse.js';

const GENERIC_TOLERANCE_C = 0.3;
const VERSATILE_CYCLE_SECONDS = 300;

/** Home Assistant's generic thermostat at its defaults. */
export function simulateGenericThermostat(house) {
    let roomC;
    let isOn = false;
    return runHouse(house, (elapsedSeconds, readingC) => {
        roomC = readingC ?? roomC;
        const errorC = getScheduledSetpointC(house, elapsedSeconds) - roomC;
        if (Math.abs(errorC) >= GENERIC_TOLERANCE_C - TOLERANCE_C) {
            isOn = errorC > 0;
        }
        return isOn;
    });
}

/** Versatile Thermostat's default formula, which is also told the outdoor temperature. */
export function simulateVersatileThermostat(house) {
    let roomC;
    let duty;
    return runHouse(house, (elapsedSeconds, readingC) => {
        roomC = readingC ?? roomC;
        const cycleSeconds = elapsedSeconds % VERSATILE_CYCLE_SECONDS;
        if (cycleSeconds === 0) {
            const setpointC = getScheduledSetpointC(house, elapsedSeconds);
            duty =
                0.6 * (setpointC - roomC) + 0.01 * (setpointC - getOutdoorTemperatureC(house, elapsedSeconds / 3600));
        }
        return cycleSeconds < duty * VERSATILE_CYCLE_SECONDS;
    });
}
