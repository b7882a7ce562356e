import { getAttributeDefinition } from '@ingle/domain/capabilities';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@ingle/domain/durations';
import { getLocalTime } from '@ingle/domain/localTime';
import { getValue, hasCapability } from '@ingle/domain/resources';
import { fillBuckets, summarizeReadings } from './summaries.js';

// Series that the hub derives, stored beside those of real attributes.
export const AVAILABILITY_SERIES = { capability: 'availability', attribute: 'online' };
export const CONSUMPTION_SERIES = { capability: 'meter', attribute: 'consumedKwh' };

const MAX_DETAILED_RANGE_MS = 2 * DAY_MS;
const DETAILED_BUCKET_MS = 5 * MINUTE_MS;

/** Returns `{ resourceId, capability, attribute }` for each attribute of a resource. */
export function listSeries(resource) {
    return Object.entries(resource.constraints).flatMap(([capability, attributes]) =>
        Object.keys(attributes).map((attribute) => ({ resourceId: resource.id, capability, attribute })),
    );
}

/** Returns the numeric series of a resource that can have a reading since `fromMs`. */
function listNumericSeries(resource, fromMs) {
    const series = listSeries(resource).filter(
        ({ capability, attribute }) =>
            resource.changedAt[capability] >= fromMs && getAttributeDefinition(capability, attribute).type === 'number',
    );
    return hasCapability(resource, 'meter') ? [...series, { resourceId: resource.id, ...CONSUMPTION_SERIES }] : series;
}

/**
 * Queries over readings. A series is `{ resourceId, capability, attribute }` and holds each change of the value.
 * Ranges include `fromMs` and exclude `toMs`, and results are oldest first.
 */
export function createHistory({ storage, registry, settings, clock }) {
    const [progress = { id: 'aggregation', untilMs: null }] = storage.listDocuments('aggregationProgress');

    /** Hours follow the hub's time zone, which may be offset from UTC by 30 or 45 minutes. */
    function getStartOfHour(timeMs) {
        const { minuteOfDay } = getLocalTime(timeMs, settings.getTimeZone());
        return timeMs - (timeMs % MINUTE_MS) - (minuteOfDay % 60) * MINUTE_MS;
    }

    /** Returns `[{ at, sequence, value, cause }]`. */
    function getReadings(series, fromMs, toMs) {
        return storage.queryReadings({ ...series, fromMs, cursor: { at: toMs, sequence: 0 } }).reverse();
    }

    /** Returns the value in force just before `timeMs`, or undefined. */
    function getValueAt(series, timeMs) {
        const [reading] = storage.queryReadings({ ...series, cursor: { at: timeMs, sequence: 0 }, limit: 1 });
        const resource = registry.getResource(series.resourceId);
        // A value that last changed before the retention period has no reading left.
        if (!reading && resource?.changedAt[series.capability] < timeMs) {
            return getValue(resource, series.capability, series.attribute);
        }
        return reading?.value;
    }

    function summarizeSeries(series, range) {
        const readings = getReadings(series, range.fromMs, range.toMs);
        const initialValue = readings.length > 0 ? getValueAt(series, range.fromMs) : undefined;
        return summarizeReadings(readings, { ...range, initialValue });
    }

    /** Returns `[{ at, mean, min, max, sum, last }]` for the hours in which the value changed. */
    function getHourlyAggregates(series, fromMs, toMs) {
        const startMs = getStartOfHour(fromMs);
        const splitMs = Math.min(Math.max(progress.untilMs ?? startMs, startMs), toMs);
        return [
            ...storage.queryAggregates({ ...series, fromMs: startMs, toMs: splitMs }).reverse(),
            ...summarizeSeries(series, { fromMs: splitMs, toMs, bucketMs: HOUR_MS }),
        ];
    }

    /** Returns `[{ at, value }]` for a chart: means of five minutes for up to two days, else of hours. */
    function getChartPoints(series, fromMs, toMs) {
        const isDetailed = toMs - fromMs <= MAX_DETAILED_RANGE_MS;
        const range = isDetailed
            ? { fromMs, toMs, bucketMs: DETAILED_BUCKET_MS }
            : { fromMs: getStartOfHour(fromMs), toMs, bucketMs: HOUR_MS };
        const buckets = isDetailed ? summarizeSeries(series, range) : getHourlyAggregates(series, fromMs, toMs);
        return fillBuckets(buckets, { ...range, initialValue: getValueAt(series, range.fromMs) });
    }

    /** Stores the aggregates of every hour that has ended since the last call, and returns the current hour's end. */
    function aggregateCompletedHours() {
        const toMs = getStartOfHour(clock.getWallTimeMs());
        const fromMs = Math.min(progress.untilMs ?? toMs % HOUR_MS, toMs);
        if (fromMs < toMs) {
            const aggregates = registry
                .listResources()
                .flatMap((resource) => listNumericSeries(resource, fromMs))
                .flatMap((series) =>
                    summarizeSeries(series, { fromMs, toMs, bucketMs: HOUR_MS }).map((hour) => ({
                        ...series,
                        ...hour,
                    })),
                );
            aggregates.forEach(storage.putAggregate);
        }
        storage.putDeferredDocument('aggregationProgress', Object.assign(progress, { untilMs: toMs }));
        return toMs + HOUR_MS;
    }

    return { getStartOfHour, getReadings, getValueAt, getHourlyAggregates, getChartPoints, aggregateCompletedHours };
}
