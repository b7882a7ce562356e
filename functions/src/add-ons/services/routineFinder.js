import { formatTimeOfDay, getWeekday, parseTimeOfDay } from '@ingle/domain/localTime';
import { getMean, roundToStep } from '@ingle/domain/numbers';
import { EVERY_DAY, MONDAY_TO_FRIDAY } from '@ingle/domain/rules/schedule';
import { getMedian, listHighest } from './statistics.js';

const WEEKEND = [0, 6];
const DAY_MINUTES = 24 * 60;
const TOLERANCE_MINUTES = 15;
const TIME_STEP_MINUTES = 5;
const MIN_OBSERVED_DAY_COUNT = 7;
const MIN_MATCHED_DAY_COUNT = 5;
const MIN_MATCHED_FRACTION = 0.7;
const MAX_ROUTINE_COUNT = 6;

const getDate = (dateTime) => dateTime.slice(0, 10);
const getMinuteOfDay = (dateTime) => parseTimeOfDay(dateTime.slice(11, 16));

/** Returns the signed distance between two times of day, by the shorter way around midnight. */
function getOffsetMinutes(minuteOfDay, centerMinute) {
    return ((minuteOfDay - centerMinute + 1.5 * DAY_MINUTES) % DAY_MINUTES) - DAY_MINUTES / 2;
}

/** Returns `[{ action, times }]`: each distinct action on a resource, with the times at which it occurred. */
function groupChanges({ id, changes }) {
    const groups = new Map();
    for (const { at, capability, attribute, value } of changes) {
        const key = `${capability}.${attribute}=${value}`;
        if (!groups.has(key)) {
            groups.set(key, { action: { resourceId: id, capability, attribute, value }, times: [] });
        }
        groups.get(key).times.push({ date: getDate(at), minuteOfDay: getMinuteOfDay(at) });
    }
    return [...groups.values()];
}

/** Returns the routine that `times` form around `centerMinute` on `dates`, or undefined. */
function matchRoutine(times, centerMinute, dates) {
    const matches = times
        .map(({ date, minuteOfDay }) => ({ date, offsetMinutes: getOffsetMinutes(minuteOfDay, centerMinute) }))
        .filter(({ offsetMinutes }) => Math.abs(offsetMinutes) <= TOLERANCE_MINUTES);
    const matchedDates = new Set(matches.map(({ date }) => date));
    const [everyDay, weekdays, weekend] = [EVERY_DAY, MONDAY_TO_FRIDAY, WEEKEND].map((days) => {
        const observedDates = dates.filter((date) => days.includes(getWeekday(date)));
        const matchedDayCount = observedDates.filter((date) => matchedDates.has(date)).length;
        return { days, matchedDayCount, observedDayCount: observedDates.length };
    });
    const getFraction = ({ matchedDayCount, observedDayCount }) => matchedDayCount / observedDayCount;
    // Weekdays alone are 71% of a week, so a daily routine must also occur on weekends.
    const candidates = getFraction(weekend) >= 0.5 ? [everyDay, weekdays, weekend] : [weekdays];
    const recurrence = candidates.find(
        (days) => days.matchedDayCount >= MIN_MATCHED_DAY_COUNT && getFraction(days) >= MIN_MATCHED_FRACTION,
    );
    if (!recurrence) {
        return undefined;
    }
    const offsets = matches.map(({ offsetMinutes }) => offsetMinutes);
    const medianOffset = getMedian(offsets);
    const spreadMinutes = getMean(offsets.map((offset) => Math.abs(offset - medianOffset)));
    const minuteOfDay = roundToStep(centerMinute + medianOffset + DAY_MINUTES, TIME_STEP_MINUTES) % DAY_MINUTES;
    const score = getFraction(recurrence) - spreadMinutes / (2 * TOLERANCE_MINUTES);
    return { ...recurrence, time: formatTimeOfDay(minuteOfDay), score };
}

function findBestRoutine({ action, times }, dates) {
    const centerMinutes = new Set(times.map(({ minuteOfDay }) => roundToStep(minuteOfDay, TIME_STEP_MINUTES)));
    const routines = [...centerMinutes].map((centerMinute) => matchRoutine(times, centerMinute, dates)).filter(Boolean);
    return listHighest(routines, 1, ({ score }) => score).map((routine) => ({ action, ...routine }));
}

/** Returns the whole days since a resource's first change. Today is left out: its routine may be still to come. */
function listObservedDates({ changes }, allDates) {
    return changes.length > 0 ? allDates.slice(0, -1).filter((date) => date > getDate(changes[0].at)) : [];
}

/** Routine finder. A routine is a manual action that recurs within 15 minutes of one time on most days. */
export function findRoutines({ hours, resources }) {
    if (resources.length === 0) {
        return { kind: 'noDevices' };
    }
    const allDates = [...new Set(hours.map(getDate))];
    const observations = resources
        .map((resource) => ({ resource, dates: listObservedDates(resource, allDates) }))
        .filter(({ dates }) => dates.length >= MIN_OBSERVED_DAY_COUNT);
    if (observations.length === 0) {
        return { kind: 'tooLittleHistory', requiredDayCount: MIN_OBSERVED_DAY_COUNT };
    }
    const routines = observations.flatMap(({ resource, dates }) =>
        groupChanges(resource).flatMap((group) => findBestRoutine(group, dates)),
    );
    const bestRoutines = listHighest(routines, MAX_ROUTINE_COUNT, ({ score }) => score).sort((first, second) =>
        first.time.localeCompare(second.time),
    );
    return { kind: 'routines', routines: bestRoutines.map(({ score, ...routine }) => routine) };
}
