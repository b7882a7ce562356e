import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { COMFORT_SETPOINT_C } from './house.js';

const MAX_SCALE = 1.5;
const MAX_PEAK_DUTY = 0.8;
const SENSOR_PERIODS_MINUTES = [1, 2, 3, 5, 10];
const SCALED_FIELDS = [
    'heaterPowerW',
    'emitterLagMinutes',
    'airJPerK',
    'massJPerK',
    'airToMassWPerK',
    'lossWPerK',
    'sensorLagMinutes',
];

/** Returns a house whose physical values are each between 2/3 and 3/2 of `house`'s, with a heater that can cope. */
function varyHouse(house, generator) {
    const getRandomNumber = (min, max) => min + ((max - min) * uniformInt(generator, 0, 1000)) / 1000;
    const variant = {
        ...house,
        ...Object.fromEntries(
            SCALED_FIELDS.map((field) => [field, house[field] * MAX_SCALE ** getRandomNumber(-1, 1)]),
        ),
        sensorPeriodMinutes: SENSOR_PERIODS_MINUTES[uniformInt(generator, 0, SENSOR_PERIODS_MINUTES.length - 1)],
        outdoorMeanC: house.outdoorMeanC + getRandomNumber(-5, 5),
        outdoorAmplitudeC: getRandomNumber(2, 7),
    };
    const peakLossW = variant.lossWPerK * (COMFORT_SETPOINT_C - variant.outdoorMeanC + variant.outdoorAmplitudeC);
    return peakLossW <= MAX_PEAK_DUTY * variant.heaterPowerW ? variant : varyHouse(house, generator);
}

/** Returns `variantCount` seeded variants of each house. */
export function generateHouses(houses, { seed, variantCount }) {
    const generator = xoroshiro128plus(seed);
    return houses.flatMap((house) =>
        Array.from({ length: variantCount }, (_, index) => ({
            ...varyHouse(house, generator),
            name: `${house.name}-${index + 1}`,
        })),
    );
}
