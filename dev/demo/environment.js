import { HOUR_MS, MINUTE_MS } from '@ingle/domain/durations';
import { getLocalTime } from '@ingle/domain/localTime';
import { roundToStep } from '@ingle/domain/numbers';

const REPORT_INTERVAL_MS = 30 * MINUTE_MS;
const PEAK_LUX_BY_SENSOR_ID = { daylight: 9000, livingRoomMotion: 420, officeMotion: 520, hallMotion: 90 };

const ROOM_CLIMATES = [
    { sensorId: 'kitchenSensor', meanC: 20, swingC: 1.2, meanHumidityPercent: 47 },
    { sensorId: 'cellarSensor', meanC: 11, swingC: 0.5, meanHumidityPercent: 66 },
];

// The anomaly: with its door ajar, the fridge's compressor runs without a pause.
const FRIDGE_ANOMALY = { startAgeMs: 9 * HOUR_MS, endAgeMs: 5 * HOUR_MS, powerW: 165 };
const FRIDGE_MEAN_POWER_W = 42;

/** Returns a value in -1..1 that follows the time of day and is highest at `peakHour`. */
function getDailyCycle(minuteOfDay, peakHour) {
    return Math.cos(((minuteOfDay / 60 - peakHour) / 24) * 2 * Math.PI);
}

async function reportLight(demo, minuteOfDay) {
    const sunFraction = Math.max(0, getDailyCycle(minuteOfDay, 12.5)) * (demo.getRandomInteger(80, 100) / 100);
    for (const [sensorId, peakLux] of Object.entries(PEAK_LUX_BY_SENSOR_ID)) {
        await demo.setValue(sensorId, 'illuminance', Math.round(2 + peakLux * sunFraction));
    }
}

async function reportClimate(demo, minuteOfDay) {
    const cycle = getDailyCycle(minuteOfDay, 18);
    for (const { sensorId, meanC, swingC, meanHumidityPercent } of ROOM_CLIMATES) {
        const celsius = meanC + swingC * cycle + demo.getRandomInteger(-1, 1) / 10;
        const humidityPercent = meanHumidityPercent + 3 * cycle + demo.getRandomInteger(-1, 1);
        await demo.setValue(sensorId, 'temperature', roundToStep(celsius, 0.1));
        await demo.setValue(sensorId, 'humidity', Math.round(humidityPercent));
    }
}

function reportFridgePower(demo, atMs) {
    const ageMs = demo.endMs - atMs;
    const isAnomalous = ageMs <= FRIDGE_ANOMALY.startAgeMs && ageMs > FRIDGE_ANOMALY.endAgeMs;
    const powerW = isAnomalous ? FRIDGE_ANOMALY.powerW : FRIDGE_MEAN_POWER_W;
    return demo.setValue('fridge', 'meter', powerW + demo.getRandomInteger(-6, 6));
}

/** Schedules the readings that nobody causes: daylight, room climate and the fridge's load. */
export function setUp(demo) {
    demo.scheduleEvery(REPORT_INTERVAL_MS, async (atMs) => {
        const { minuteOfDay } = getLocalTime(atMs, demo.timeZone);
        await reportLight(demo, minuteOfDay);
        await reportClimate(demo, minuteOfDay);
        await reportFridgePower(demo, atMs);
    });
}
