import { MAX_RESULT_ITEM_COUNT } from '@ingle/domain/add-ons/reply';
import { roundToStep } from '@ingle/domain/numbers';
import { getMedian, listHighest, listKnownValues } from './statistics.js';

const CHECKED_HOUR_COUNT = 24;
const MIN_BASELINE_DAY_COUNT = 7;
// The modified z-score: 0.6745 * deviation / median absolute deviation.
const Z_SCORE_FACTOR = 0.6745;
const MIN_Z_SCORE = 3.5;
/** A steady reading has almost no spread, so a deviation must also be large enough to matter. */
const MIN_DEVIATIONS_BY_SERIES = { powerW: 30, temperatureC: 2, humidityPercent: 10 };

/** Returns, for each earlier day, its values in the hour of `hourIndex` and the two adjacent hours. */
function listBaselineDays(hours, values, hourIndex) {
    const timeOfDay = hours[hourIndex].slice(11);
    const baselineValues = values.slice(0, -CHECKED_HOUR_COUNT);
    return hours
        .slice(0, -CHECKED_HOUR_COUNT)
        .map((hour, index) => (hour.endsWith(timeOfDay) ? baselineValues.slice(Math.max(0, index - 1), index + 2) : []))
        .map(listKnownValues)
        .filter((dayValues) => dayValues.length > 0);
}

/** `severity` is 0 for a usual value. One that two earlier days came near is a habit, such as a weekend's. */
function assessValue(value, baselineDays, minDeviation) {
    const baseline = baselineDays.flat();
    const usualValue = getMedian(baseline);
    const medianDeviation = getMedian(baseline.map((sample) => Math.abs(sample - usualValue)));
    const deviation = Math.abs(value - usualValue);
    const isNear = (sample) => Math.sign(value - usualValue) * (value - sample) < minDeviation;
    const isAnomalous =
        deviation >= minDeviation &&
        Z_SCORE_FACTOR * deviation > MIN_Z_SCORE * medianDeviation &&
        baselineDays.filter((dayValues) => dayValues.some(isNear)).length < 2;
    return { usualValue: roundToStep(usualValue, 0.01), severity: isAnomalous ? deviation / minDeviation : 0 };
}

/** Returns `{ at, value, usualValue, severity }` for each recent hour that has a value and a baseline. */
function assessSeries(hours, values, minDeviation) {
    return [...hours.entries()].slice(-CHECKED_HOUR_COUNT).flatMap(([index, at]) => {
        const value = values[index];
        const baselineDays = listBaselineDays(hours, values, index);
        const isAssessable = Number.isFinite(value) && baselineDays.length >= MIN_BASELINE_DAY_COUNT;
        return isAssessable ? [{ at, value, ...assessValue(value, baselineDays, minDeviation) }] : [];
    });
}

/** Describes the run of anomalous hours around the most severe one. */
function describeAnomaly({ resourceId, series, points, peak }) {
    const peakIndex = points.indexOf(peak);
    const startIndex = points.findLastIndex(({ severity }, index) => index < peakIndex && severity === 0) + 1;
    const endIndex = points.findIndex(({ severity }, index) => index > peakIndex && severity === 0);
    return {
        resourceId,
        series,
        startsAt: points[startIndex].at,
        hourCount: (endIndex === -1 ? points.length : endIndex) - startIndex,
        value: peak.value,
        usualValue: peak.usualValue,
        points: points.map(({ severity, ...point }) => point),
    };
}

/** Anomaly watch. It compares each of the last 24 hours with the same time on earlier days. */
export function findAnomalies({ hours, resources }) {
    const allSeries = resources.flatMap(({ id, hourly }) =>
        Object.entries(MIN_DEVIATIONS_BY_SERIES)
            .filter(([series]) => hourly[series])
            .map(([series, minDeviation]) => {
                const points = assessSeries(hours, hourly[series], minDeviation);
                const [peak] = listHighest(points, 1, ({ severity }) => severity);
                return { resourceId: id, series, points, peak };
            }),
    );
    if (allSeries.length === 0) {
        return { kind: 'noDevices' };
    }
    const checkedSeries = allSeries.filter(({ peak }) => peak);
    if (checkedSeries.length === 0) {
        return { kind: 'tooLittleHistory', requiredDayCount: MIN_BASELINE_DAY_COUNT + 1 };
    }
    const anomalousSeries = checkedSeries.filter(({ peak }) => peak.severity > 0);
    return {
        kind: 'anomalies',
        checkedResourceCount: new Set(checkedSeries.map(({ resourceId }) => resourceId)).size,
        anomalies: listHighest(anomalousSeries, MAX_RESULT_ITEM_COUNT, ({ peak }) => peak.severity).map(
            describeAnomaly,
        ),
    };
}
