import { getTimes } from 'suncalc';
import * as z from 'zod';
import { MINUTE_MS, WEEK_MS } from '../durations.js';
import {
    addLocalDays,
    formatTimeOfDay,
    getLocalTime,
    getWeekday,
    localDateSchema,
    resolveLocalTime,
    timeOfDaySchema,
    weekdaysSchema,
} from '../localTime.js';

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
export const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];
export const MAX_INTERVAL_WEEKS = 52;
export const MAX_SUN_OFFSET_MINUTES = 720;

// Longer than the longest interval plus a polar night.
const MAX_SEARCH_DAY_COUNT = 800;
// A late sunset with an offset can fall up to two dates after the day that it belongs to.
const MAX_OVERFLOW_DAY_COUNT = 2;

/** Parsing fills in the defaults and clears the fields that do not apply, so that equal schedules have equal JSON. */
export const scheduleSchema = z
    .object({
        time: timeOfDaySchema.nullable().default(null),
        sunEvent: z.enum(['sunrise', 'sunset']).nullable().default(null),
        offsetMinutes: z.int().min(-MAX_SUN_OFFSET_MINUTES).max(MAX_SUN_OFFSET_MINUTES).nullable().default(0),
        days: weekdaysSchema,
        intervalWeeks: z.int().min(1).max(MAX_INTERVAL_WEEKS).nullable().default(1),
        startDate: localDateSchema.nullable().default(null),
        endDate: localDateSchema.nullable().default(null),
    })
    .overwrite((schedule) => ({
        ...schedule,
        time: schedule.sunEvent ? null : schedule.time,
        offsetMinutes: schedule.sunEvent ? (schedule.offsetMinutes ?? 0) : 0,
        intervalWeeks: schedule.intervalWeeks ?? 1,
    }))
    .refine(({ time, sunEvent }) => time !== null || sunEvent !== null, { path: ['time'], message: 'Choose a time.' })
    .refine(({ intervalWeeks, startDate }) => intervalWeeks === 1 || startDate !== null, {
        path: ['startDate'],
        message: 'Choose a start date to count the weeks from.',
    })
    .refine(({ startDate, endDate }) => startDate === null || endDate === null || startDate <= endDate, {
        path: ['endDate'],
        message: 'Choose an end date that isn’t before the start.',
    });

function isScheduledDate({ days, intervalWeeks, startDate }, localDate) {
    if (!days.includes(getWeekday(localDate))) {
        return false;
    }
    if (intervalWeeks === 1) {
        return true;
    }
    const firstMonday = addLocalDays(startDate, -((getWeekday(startDate) + 6) % 7));
    return Math.floor((Date.parse(localDate) - Date.parse(firstMonday)) / WEEK_MS) % intervalWeeks === 0;
}

/** Returns the instant of the schedule on `localDate`, or null on a day without its sun event. */
function resolveOccurrenceTime({ time, sunEvent, offsetMinutes }, localDate, { timeZone, coordinates }) {
    if (!sunEvent) {
        return resolveLocalTime(localDate, time, timeZone);
    }
    const noon = new Date(resolveLocalTime(localDate, '12:00', timeZone));
    const eventDate = getTimes(noon, coordinates.latitude, coordinates.longitude)[sunEvent];
    return eventDate && (Math.round(eventDate.getTime() / MINUTE_MS) + offsetMinutes) * MINUTE_MS;
}

/** Returns `YYYY-MM-DDTHH:mm` before any DST adjustment, which orders the occurrences that end a DST gap. */
function getScheduledTime({ time }, { at, localDate }, timeZone) {
    if (time !== null) {
        return `${localDate}T${time}`;
    }
    const localTime = getLocalTime(at, timeZone);
    return `${localTime.localDate}T${formatTimeOfDay(localTime.minuteOfDay)}`;
}

/**
 * Returns `{ at, localDate, scheduledTime }` of the first occurrence strictly after `afterMs`, or null if there is none.
 * `location` is the hub's `{ timeZone, coordinates }`. A schedule occurs at most once per `localDate`.
 */
export function findNextOccurrence(schedule, afterMs, location) {
    const { sunEvent, startDate, endDate } = schedule;
    if (sunEvent && !location.coordinates) {
        return null;
    }
    const today = getLocalTime(afterMs, location.timeZone).localDate;
    const earliestDate = sunEvent ? addLocalDays(today, -MAX_OVERFLOW_DAY_COUNT) : today;
    const firstDate = startDate !== null && startDate > earliestDate ? startDate : earliestDate;
    for (let dayOffset = 0; dayOffset < MAX_SEARCH_DAY_COUNT; dayOffset += 1) {
        const localDate = addLocalDays(firstDate, dayOffset);
        if (endDate !== null && localDate > endDate) {
            break;
        }
        const at = isScheduledDate(schedule, localDate) ? resolveOccurrenceTime(schedule, localDate, location) : null;
        if (at !== null && at > afterMs) {
            return { at, localDate, scheduledTime: getScheduledTime(schedule, { at, localDate }, location.timeZone) };
        }
    }
    return null;
}

/** Returns up to `limit` occurrences after `afterMs` and no later than `untilMs`. */
export function listOccurrences(schedule, { afterMs, untilMs = Infinity, limit = Infinity }, location) {
    const occurrences = [];
    while (occurrences.length < limit) {
        const occurrence = findNextOccurrence(schedule, occurrences.at(-1)?.at ?? afterMs, location);
        if (!occurrence || occurrence.at > untilMs) {
            break;
        }
        occurrences.push(occurrence);
    }
    return occurrences;
}
