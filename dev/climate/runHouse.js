import {
    createThermalState,
    readSensorC,
    STEP_SECONDS,
    stepThermalModel,
} from '@ingle/hub/simulated/climate/thermalModel';
import { COMFORT_SETPOINT_C, getScheduledSetpointC } from './house.js';

const HOUR_SECONDS = 3600;
const DURATION_SECONDS = 14 * 24 * HOUR_SECONDS;
const MEASURED_FROM_SECONDS = DURATION_SECONDS / 2;
export const INITIAL_TEMPERATURE_C = 19;

function getMaxStartsPerHour(switchEvents) {
    const startTimes = switchEvents.filter(({ on }) => on).map(({ elapsedSeconds }) => elapsedSeconds);
    let maxStartCount = 0;
    let firstIndex = 0;
    startTimes.forEach((startSeconds, index) => {
        while (startSeconds - startTimes[firstIndex] >= HOUR_SECONDS) {
            firstIndex += 1;
        }
        maxStartCount = Math.max(maxStartCount, index - firstIndex + 1);
    });
    return maxStartCount;
}

/**
 * Runs a house for 14 days and measures days 8 to 14. Before each step, `decideHeater(elapsedSeconds, readingC)`
 * returns whether the heater is on; `readingC` is undefined between the sensor's reports.
 */
export function runHouse(house, decideHeater) {
    const state = createThermalState(INITIAL_TEMPERATURE_C);
    const switchEvents = [];
    const totals = { squaredErrorSum: 0, errorCount: 0, onSeconds: 0 };
    let nextReportSeconds = 0;
    for (let elapsedSeconds = 0; elapsedSeconds < DURATION_SECONDS; elapsedSeconds += STEP_SECONDS) {
        const isReportDue = elapsedSeconds >= nextReportSeconds;
        nextReportSeconds += isReportDue ? house.sensorPeriodMinutes * 60 : 0;
        const on = decideHeater(elapsedSeconds, isReportDue ? readSensorC(state) : undefined);
        if (on !== (switchEvents.at(-1)?.on ?? false)) {
            switchEvents.push({ elapsedSeconds, on });
        }
        stepThermalModel(state, house, Number(on), elapsedSeconds / HOUR_SECONDS);
        if (elapsedSeconds >= MEASURED_FROM_SECONDS) {
            totals.onSeconds += on ? STEP_SECONDS : 0;
            if (getScheduledSetpointC(house, elapsedSeconds) === COMFORT_SETPOINT_C) {
                totals.squaredErrorSum += (state.airTemperatureC - COMFORT_SETPOINT_C) ** 2;
                totals.errorCount += 1;
            }
        }
    }
    return {
        rmsErrorC: Math.sqrt(totals.squaredErrorSum / totals.errorCount),
        energyKwh: (totals.onSeconds * house.heaterPowerW) / HOUR_SECONDS / 1000,
        maxStartsPerHour: getMaxStartsPerHour(switchEvents),
        switchEvents,
    };
}
