import { HOURLY_SERIES } from '@ingle/domain/add-ons/hourlySeries';
import { isCapabilityGranted } from '@ingle/domain/add-ons/scopes';
import { HOUR_MS } from '@ingle/domain/durations';
import { formatTimeOfDay, getLocalTime } from '@ingle/domain/localTime';
import { roundToStep } from '@ingle/domain/numbers';
import { getResourceAttribute, hasAttribute, hasCapability } from '@ingle/domain/resources';
import { CONSUMPTION_SERIES, listSeries } from '../history/history.js';
import { fillBuckets, summarizeReadings } from '../history/summaries.js';

const ENERGY_STEP_KWH = 0.0001;
// A writable attribute that changes with the cause `device` was changed at the device, such as by a wall switch.
const MANUAL_CAUSE_TYPES = ['member', 'device'];

/** Returns `YYYY-MM-DDTHH:mm:ss` as a wall clock in `timeZone` shows it. */
export function formatLocalDateTime(timeMs, timeZone) {
    const { localDate, minuteOfDay } = getLocalTime(timeMs, timeZone);
    return `${localDate}T${formatTimeOfDay(minuteOfDay)}:${new Date(timeMs).toISOString().slice(17, 19)}`;
}

/** Turns `[{ at, value }]` into one value per hour of the range, with null for the hours that have none. */
function alignToHours(points, { fromMs, toMs }) {
    const values = Array((toMs - fromMs) / HOUR_MS).fill(null);
    points.forEach(({ at, value }) => (values[Math.max(0, Math.floor((at - fromMs) / HOUR_MS))] = value));
    return values;
}

function getHourlyMeans(history, series, range) {
    const aggregates = history.getHourlyAggregates(series, range.fromMs, range.toMs);
    const initialValue = history.getValueAt(series, range.fromMs);
    return alignToHours(fillBuckets(aggregates, { ...range, bucketMs: HOUR_MS, initialValue }), range);
}

function getHourlyFractions(history, series, range, matchedValue) {
    const getIndicator = (value) => (value === undefined ? undefined : Number(value === matchedValue));
    const readings = history
        .getReadings(series, range.fromMs, range.toMs)
        .map(({ at, value }) => ({ at, value: getIndicator(value) }));
    const initialValue = getIndicator(history.getValueAt(series, range.fromMs));
    const options = { ...range, bucketMs: HOUR_MS, initialValue };
    return alignToHours(fillBuckets(summarizeReadings(readings, options), options), range);
}

/** An hour without consumption is 0 once the meter has reported, and null before. */
function getHourlyConsumption(history, resource, range) {
    const attribute = hasAttribute(resource, 'meter', 'energyKwh') ? 'energyKwh' : 'powerW';
    const reported = getHourlyMeans(history, { resourceId: resource.id, capability: 'meter', attribute }, range);
    const sums = history
        .getHourlyAggregates({ resourceId: resource.id, ...CONSUMPTION_SERIES }, range.fromMs, range.toMs)
        .map(({ at, sum }) => ({ at, value: roundToStep(sum, ENERGY_STEP_KWH) }));
    return alignToHours(sums, range).map((kwh, index) => (reported[index] === null ? null : (kwh ?? 0)));
}

function getHourlyValues(history, resource, { capability, attribute, matchedValue, isConsumption }, range) {
    if (isConsumption) {
        return getHourlyConsumption(history, resource, range);
    }
    const series = { resourceId: resource.id, capability, attribute };
    return matchedValue === undefined
        ? getHourlyMeans(history, series, range)
        : getHourlyFractions(history, series, range, matchedValue);
}

/** Returns the granted ones of `seriesNames` by name. `range` covers whole hours. */
export function getHourlySeries({ history }, resource, { seriesNames, scopes, range }) {
    const knownUntilMs = resource.online ? Infinity : (resource.lastSeen ?? 0);
    const hideAfterOutage = (value, index) => (range.fromMs + index * HOUR_MS <= knownUntilMs ? value : null);
    const isAvailable = ({ capability, attribute, isConsumption }) =>
        isCapabilityGranted(capability, scopes) &&
        (isConsumption ? hasCapability(resource, capability) : hasAttribute(resource, capability, attribute));
    return Object.fromEntries(
        seriesNames
            .filter((name) => isAvailable(HOURLY_SERIES[name]))
            .map((name) => [name, getHourlyValues(history, resource, HOURLY_SERIES[name], range).map(hideAfterOutage)]),
    );
}

/** Returns the changes of a resource's granted attributes in `range`, oldest first. */
export function listChanges({ history, settings }, resource, { isManualOnly, scopes, range }) {
    const isWritable = ({ capability, attribute }) => getResourceAttribute(resource, capability, attribute).isWritable;
    return listSeries(resource)
        .filter((series) => isCapabilityGranted(series.capability, scopes) && (!isManualOnly || isWritable(series)))
        .flatMap((series) =>
            history.getReadings(series, range.fromMs, range.toMs).map((row) => ({ ...series, ...row })),
        )
        .filter(({ cause }) => !isManualOnly || MANUAL_CAUSE_TYPES.includes(cause.type))
        .sort((first, second) => first.at - second.at)
        .map(({ at, capability, attribute, value, cause }) => ({
            at: formatLocalDateTime(at, settings.getTimeZone()),
            capability,
            attribute,
            value,
            cause: cause.type,
        }));
}
