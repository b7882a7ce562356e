import { DAY_MS } from '@ingle/domain/durations';
import { addLocalDays, getLocalTime, getStartOfLocalDay } from '@ingle/domain/localTime';
import { hasSameTarget } from '@ingle/domain/rules/targets';
import { createVirtualClock } from '../clock/virtualClock.js';
import { AVAILABILITY_SERIES } from '../history/history.js';
import { compareRows } from '../storage/rowOrder.js';
import { createRuleEngine } from './engine/ruleEngine.js';
import { canAffectRule } from './engine/ruleIndex.js';

const DAY_COUNT = 7;
// Replayed before the first day, so that the activation itself does not count as a firing.
const WARM_UP_MS = DAY_MS;
const MAX_LISTED_FIRING_COUNT = 2000;

/** Returns the distinct series that a rule's conditions read, with the availability of each resource. */
function listInputSeries({ conditions }) {
    return conditions
        .flatMap(({ resourceId, capability, attribute }) => [
            { resourceId, capability, attribute },
            { resourceId, ...AVAILABILITY_SERIES },
        ])
        .filter((series, index, allSeries) => allSeries.findIndex((other) => hasSameTarget(series, other)) === index);
}

const isAvailability = ({ capability }) => capability === AVAILABILITY_SERIES.capability;

function applyReading({ resource, capability, attribute, value }) {
    if (isAvailability({ capability })) {
        resource.online = value !== false;
    } else {
        resource.state[capability] ??= {};
        resource.state[capability][attribute] = value;
    }
}

/** Returns copies of the rule's resources as they were at `fromMs`, and the later readings that matter, in order. */
function loadHistory(history, rule, fromMs, toMs) {
    const resourcesById = new Map(rule.conditions.map(({ resourceId: id }) => [id, { id, online: true, state: {} }]));
    const readings = listInputSeries(rule).flatMap((series) => {
        const { capability, attribute } = series;
        const resource = resourcesById.get(series.resourceId);
        const initialValue = history.getValueAt(series, fromMs);
        applyReading({ resource, capability, attribute, value: initialValue });
        return history
            .getReadings(series, fromMs, toMs + 1)
            .map(({ at, sequence, value }, index, rows) => {
                const previousValue = index === 0 ? initialValue : rows[index - 1].value;
                return { at, sequence, resource, capability, attribute, value, previousValue };
            })
            .filter((reading) => isAvailability(reading) || canAffectRule(reading, rule));
    });
    return { resourcesById, readings: readings.sort(compareRows) };
}

function replayRule({ history, location }, rule, fromMs, toMs) {
    const { resourcesById, readings } = loadHistory(history, rule, fromMs, toMs);
    const clock = createVirtualClock(fromMs);
    const firingTimes = [];
    const engine = createRuleEngine({
        clock: {
            ...clock,
            startWallTimer: (atMs, callback) => clock.startTimer(atMs - clock.getWallTimeMs(), callback),
        },
        getResource: (resourceId) => resourcesById.get(resourceId),
        getLocation: () => location,
        onOutcomes: (outcomes) => outcomes.forEach(({ entry }) => entry.type === 'fired' && firingTimes.push(entry.at)),
    });
    engine.addRules([{ rule }]);
    let values = [];
    readings.forEach((reading, index) => {
        values.push(reading);
        // The readings of one millisecond were one report.
        if (readings[index + 1]?.at !== reading.at) {
            clock.runTimersUntil(reading.at - 1);
            clock.skipTo(reading.at);
            values.forEach(applyReading);
            engine.handleUpdate({
                values,
                availability: values.filter(isAvailability).map(({ resource }) => resource),
            });
            values = [];
        }
    });
    clock.runTimersUntil(toMs);
    return firingTimes;
}

/**
 * Replays the readings of the last 7 local days through the engine, and returns when `rule` would have fired.
 * Its actions are not applied, so the rule sees the home as it was recorded.
 */
export function backtestRule({ history, location, nowMs }, rule) {
    const { timeZone } = location;
    const today = getLocalTime(nowMs, timeZone).localDate;
    const getDayStartMs = (dayIndex) => getStartOfLocalDay(addLocalDays(today, dayIndex + 1 - DAY_COUNT), timeZone);
    const days = Array.from({ length: DAY_COUNT }, (_, index) => ({
        startMs: getDayStartMs(index),
        endMs: getDayStartMs(index + 1),
    }));
    const fromMs = days[0].startMs;
    const firingTimes = replayRule({ history, location }, rule, fromMs - WARM_UP_MS, nowMs).filter(
        (at) => at >= fromMs,
    );
    return {
        timeZone,
        days,
        firingCount: firingTimes.length,
        firingTimes: firingTimes.slice(-MAX_LISTED_FIRING_COUNT),
    };
}
