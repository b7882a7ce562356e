import { DIRECTIONS } from '@ingle/domain/climate/setpoints';
import { DAY_MS, HOUR_MS } from '@ingle/domain/durations';
import { addLocalDays, getLocalTime, getStartOfLocalDay } from '@ingle/domain/localTime';
import { getMean, roundToStep } from '@ingle/domain/numbers';
import { DAY_COUNTS_BY_PERIOD } from '../history/historyFeature.js';
import { getOverlapMs, listRuns } from './runHistory.js';

const BAND_BUCKETS_MS = { week: HOUR_MS, month: DAY_MS };
const USUAL_DAY_COUNT = 7;
const ON_TARGET_TOLERANCE_C = 0.5;

/** A device thermostat that follows room sensors is charted by their mean. */
function getRoomPoints({ history }, { id, type, settings }, { startMs, endMs }) {
    const sourceIds =
        type === 'device' && settings.temperatureSensorIds.length > 0 ? settings.temperatureSensorIds : [id];
    const valuesByTime = new Map();
    for (const resourceId of sourceIds) {
        const series = { resourceId, capability: 'temperature', attribute: 'celsius' };
        for (const { at, value } of history.getChartPoints(series, startMs, endMs)) {
            valuesByTime.set(at, [...(valuesByTime.get(at) ?? []), value]);
        }
    }
    return [...valuesByTime]
        .map(([at, values]) => ({ at: Math.max(at, startMs), value: roundToStep(getMean(values), 0.01) }))
        .sort((first, second) => first.at - second.at);
}

/** Returns the thermostat's `{ at, mode, preset, heatSetpointC, coolSetpointC }` at the start and after each change. */
function listStates({ history }, resourceId, { startMs, endMs }) {
    const changes = ['mode', 'preset', 'heatSetpointC', 'coolSetpointC'].flatMap((attribute) => {
        const series = { resourceId, capability: 'thermostat', attribute };
        const readings = [
            { at: startMs, value: history.getValueAt(series, startMs) },
            ...history.getReadings(series, startMs, endMs),
        ];
        return readings.map(({ at, value }) => ({ at, [attribute]: value }));
    });
    const statesByTime = new Map();
    let state = {};
    for (const change of changes.sort((first, second) => first.at - second.at)) {
        state = { ...state, ...change };
        statesByTime.set(change.at, state);
    }
    return [...statesByTime.values()];
}

function getActiveSetpointC(state, direction) {
    const { attribute, modes } = DIRECTIONS[direction];
    return modes.includes(state.mode) ? (state[attribute] ?? null) : null;
}

function getSetpointPoints(states, direction) {
    return states
        .map((state) => ({ at: state.at, value: getActiveSetpointC(state, direction) }))
        .filter(({ value }, index, points) => value !== (points[index - 1]?.value ?? null));
}

const getStateAt = (states, timeMs) => states.findLast(({ at }) => at <= timeMs);

/** A month of daily swings is unreadable on a phone, so each day becomes its mean. */
function getDailyMeans(points, days) {
    return days.flatMap(({ startMs, endMs }) => {
        const dayPoints = points.filter(({ at }) => at >= startMs && at < endMs);
        const values = dayPoints.flatMap(({ value }) => value ?? []);
        const value = values.length > 0 ? roundToStep(getMean(values), 0.01) : null;
        return dayPoints.length > 0 ? { at: startMs, value } : [];
    });
}

/** Returns the share of the time, while on and not Away, in which the room did not fall short of its setpoints. */
function getOnTargetFraction(roomPoints, states) {
    const scores = roomPoints.flatMap(({ at, value }) => {
        const state = getStateAt(states, at);
        const shortfallsC = Object.keys(DIRECTIONS)
            .filter((direction) => getActiveSetpointC(state, direction) !== null)
            .map((direction) => DIRECTIONS[direction].sign * (getActiveSetpointC(state, direction) - value));
        return shortfallsC.length === 0 || state.preset === 'away'
            ? []
            : Number(Math.max(...shortfallsC) <= ON_TARGET_TOLERANCE_C);
    });
    return scores.length > 0 ? getMean(scores) : null;
}

/** Over a week or a month single runs are thinner than a pixel, so each bucket gets the share of time that it ran. */
function summarizeRuns(runs, range, bucketMs) {
    const runtimesByIndex = new Map();
    const getBucket = (index) => ({
        startMs: range.startMs + index * bucketMs,
        endMs: range.startMs + (index + 1) * bucketMs,
    });
    for (const run of runs) {
        for (
            let index = Math.floor((run.startMs - range.startMs) / bucketMs);
            getBucket(index).startMs < run.endMs;
            index += 1
        ) {
            runtimesByIndex.set(index, (runtimesByIndex.get(index) ?? 0) + getOverlapMs([run], getBucket(index)));
        }
    }
    return [...runtimesByIndex].map(([index, runtimeMs]) => ({
        ...getBucket(index),
        intensity: roundToStep(runtimeMs / bucketMs, 0.01),
    }));
}

/** Returns `{ startMs, endMs }` for each of the last `dayCount` local days, today last. */
function listDays(dayCount, { nowMs, timeZone }) {
    const today = getLocalTime(nowMs, timeZone).localDate;
    const starts = Array.from({ length: dayCount + 1 }, (_, index) =>
        getStartOfLocalDay(addLocalDays(today, index + 1 - dayCount), timeZone),
    );
    return starts.slice(0, -1).map((startMs, index) => ({ startMs, endMs: starts[index + 1] }));
}

/** Returns the mean runtime by this time of day, over the previous days on which the equipment ran at all. */
function getUsualRuntimeMs(runs, days, nowMs) {
    const elapsedMs = nowMs - days.at(-1).startMs;
    const activeDays = days.slice(-USUAL_DAY_COUNT - 1, -1).filter((day) => getOverlapMs(runs, day) > 0);
    const runtimesMs = activeDays.map(({ startMs }) => getOverlapMs(runs, { startMs, endMs: startMs + elapsedMs }));
    return runtimesMs.length > 0 ? Math.round(getMean(runtimesMs)) : null;
}

/** Returns everything that the history screen draws for a `period` of 'day', 'week' or 'month' that ends now. */
export function getThermostatChart(context, { record, getTime }, period) {
    const time = getTime();
    const dayCount = DAY_COUNTS_BY_PERIOD[period];
    const range = { startMs: time.nowMs + 1 - dayCount * DAY_MS, endMs: time.nowMs + 1 };
    const days = listDays(Math.max(dayCount, USUAL_DAY_COUNT + 1), time);
    const runs = listRuns(context, record.id, { startMs: Math.min(days[0].startMs, range.startMs), endMs: time.nowMs });
    const roomPoints = getRoomPoints(context, record, range);
    const states = listStates(context, record.id, range);
    const isAveraged = period === 'month';

    function describeDirection(direction) {
        const visibleRuns = runs[direction]
            .filter(({ endMs }) => endMs > range.startMs)
            .map(({ startMs, endMs }) => ({ startMs: Math.max(startMs, range.startMs), endMs }));
        const sampleSetpoint = ({ at }) => ({ at, value: getActiveSetpointC(getStateAt(states, at), direction) });
        return {
            setpointPoints: isAveraged
                ? getDailyMeans(roomPoints.map(sampleSetpoint), days)
                : getSetpointPoints(states, direction),
            intervals: period === 'day' ? visibleRuns : summarizeRuns(visibleRuns, range, BAND_BUCKETS_MS[period]),
            dailyRuntimes: days
                .slice(-Math.max(dayCount, USUAL_DAY_COUNT))
                .map((day) => ({ at: day.startMs, runtimeMs: getOverlapMs(runs[direction], day) })),
            usualRuntimeMs: getUsualRuntimeMs(runs[direction], days, time.nowMs),
        };
    }

    return {
        ...range,
        isAveraged,
        roomPoints: isAveraged ? getDailyMeans(roomPoints, days) : roomPoints,
        onTargetFraction: getOnTargetFraction(roomPoints, states),
        heating: describeDirection('heating'),
        cooling: describeDirection('cooling'),
    };
}
