import { getSum, roundToStep } from '@ingle/domain/numbers';
import { getQuantile, listHighest, listKnownValues } from './statistics.js';

const DAY_HOURS = 24;
const WEEK_HOURS = 7 * DAY_HOURS;
const CHART_DAY_COUNT = 14;
const LISTED_RESOURCE_COUNT = 5;
const MIN_COMPARABLE_HOURS = 0.95 * WEEK_HOURS;
const STANDBY_QUANTILE = 0.1;
const MIN_STANDBY_W = 0.5;

const getLastWeek = (values = []) => values.slice(-WEEK_HOURS);
const getPreviousWeek = (values) => values.slice(-2 * WEEK_HOURS, -WEEK_HOURS);
const getTotal = (values) => roundToStep(getSum(listKnownValues(values)), 0.001);

/** Combines the series `name` of `resources` into one. An hour that none of them knows is null. */
function combineSeries(hours, resources, name, combineValues) {
    return hours.map((hour, index) => {
        const values = listKnownValues(resources.map(({ hourly }) => hourly[name]?.[index]));
        return values.length > 0 ? combineValues(values) : null;
    });
}

const getMax = (values) => Math.max(...values);

function listDays(hours, hourlyKwh) {
    const dates = [...new Set(hours.map((hour) => hour.slice(0, 10)))].slice(-CHART_DAY_COUNT);
    return dates.map((date) => ({
        date,
        kwh: getTotal(hourlyKwh.filter((kwh, index) => hours[index].startsWith(date))),
    }));
}

/** A resource's standby load is the power that it reaches or exceeds in nine hours out of ten. */
function listStandbyLoads(meters) {
    return meters.flatMap(({ id, hourly }) => {
        const values = listKnownValues(getLastWeek(hourly.powerW));
        const powerW = values.length >= DAY_HOURS ? roundToStep(getQuantile(values, STANDBY_QUANTILE), 0.1) : 0;
        return powerW >= MIN_STANDBY_W ? [{ resourceId: id, powerW }] : [];
    });
}

/** Each hour counts the thermostat that heated longest in it. */
function getHeatingHours({ hours, resources }) {
    const fractions = listKnownValues(getLastWeek(combineSeries(hours, resources, 'heatingFraction', getMax)));
    return fractions.length > 0 ? getTotal(fractions) : null;
}

/** Returns the energy used in hours without motion, in the zones that have a motion sensor; null if none has. */
function getUnoccupiedKwh({ hours, resources }, meters) {
    const totals = meters.flatMap(({ zoneId, hourly }) => {
        const sensors = resources.filter((sensor) => sensor.zoneId === zoneId && sensor.hourly.occupiedFraction);
        if (zoneId === null || sensors.length === 0) {
            return [];
        }
        const occupancy = getLastWeek(combineSeries(hours, sensors, 'occupiedFraction', getMax));
        return [getTotal(getLastWeek(hourly.consumedKwh).filter((kwh, index) => occupancy[index] === 0))];
    });
    return totals.length > 0 ? getTotal(totals) : null;
}

/** Energy report. A week is the last 168 hours, and is compared only with a week that was measured throughout. */
export function createEnergyReport(payload) {
    const meters = payload.resources.filter(({ hourly }) => hourly.consumedKwh);
    if (meters.length === 0) {
        return { kind: 'noDevices' };
    }
    const hourlyKwh = combineSeries(payload.hours, meters, 'consumedKwh', getSum);
    if (listKnownValues(hourlyKwh).length < DAY_HOURS) {
        return { kind: 'tooLittleHistory', requiredDayCount: 1 };
    }
    const previousWeek = listKnownValues(getPreviousWeek(hourlyKwh));
    const standbyLoads = listStandbyLoads(meters);
    const consumers = meters
        .map(({ id, hourly }) => ({ resourceId: id, kwh: getTotal(getLastWeek(hourly.consumedKwh)) }))
        .filter(({ kwh }) => kwh > 0);
    return {
        kind: 'energyReport',
        weekKwh: getTotal(getLastWeek(hourlyKwh)),
        previousWeekKwh: previousWeek.length >= MIN_COMPARABLE_HOURS ? getTotal(previousWeek) : null,
        days: listDays(payload.hours, hourlyKwh),
        consumers: listHighest(consumers, LISTED_RESOURCE_COUNT, ({ kwh }) => kwh),
        standbyW: getTotal(standbyLoads.map(({ powerW }) => powerW)),
        standbyLoads: listHighest(standbyLoads, LISTED_RESOURCE_COUNT, ({ powerW }) => powerW),
        heatingHours: getHeatingHours(payload),
        unoccupiedKwh: getUnoccupiedKwh(payload, meters),
    };
}
