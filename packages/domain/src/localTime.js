import { tzOffset } from '@date-fns/tz';
import * as z from 'zod';
import { DAY_MS, MINUTE_MS } from './durations.js';

function isSupportedTimeZone(timeZone) {
    try {
        new Intl.DateTimeFormat('en', { timeZone });
        return true;
    } catch {
        return false;
    }
}

export const timeZoneSchema = z.string().max(64).refine(isSupportedTimeZone, 'timeZone must be an IANA name');
export const timeOfDaySchema = z.iso.time({ precision: -1 });
export const localDateSchema = z.iso.date();

/** Days of the week, 0 for Sunday. Parsing sorts them and removes duplicates. */
export const weekdaysSchema = z
    .array(z.int().min(0).max(6))
    .min(1, 'Choose at least one day.')
    .max(7)
    .overwrite((days) => [...new Set(days)].sort());

/** Converts `HH:mm` to minutes after midnight. */
export function parseTimeOfDay(time) {
    return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Converts minutes after midnight to `HH:mm`. */
export function formatTimeOfDay(minuteOfDay) {
    return new Date(minuteOfDay * MINUTE_MS).toISOString().slice(11, 16);
}

export function addLocalDays(localDate, dayCount) {
    return new Date(Date.parse(localDate) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function getWeekday(localDate) {
    return new Date(localDate).getUTCDay();
}

function getOffsetMs(timeMs, timeZone) {
    return tzOffset(timeZone, new Date(timeMs)) * MINUTE_MS;
}

/** Returns what a wall clock and calendar in `timeZone` show at `timeMs`. `localDate` is `YYYY-MM-DD`. */
export function getLocalTime(timeMs, timeZone) {
    const shiftedDate = new Date(timeMs + getOffsetMs(timeMs, timeZone));
    return {
        localDate: shiftedDate.toISOString().slice(0, 10),
        weekday: shiftedDate.getUTCDay(),
        minuteOfDay: shiftedDate.getUTCHours() * 60 + shiftedDate.getUTCMinutes(),
    };
}

/** Returns the instant at which the UTC offset changes, given whole minutes before and after it. */
function findOffsetChange(beforeMs, afterMs, timeZone) {
    if (afterMs - beforeMs <= MINUTE_MS) {
        return afterMs;
    }
    const middleMs = beforeMs + Math.floor((afterMs - beforeMs) / MINUTE_MS / 2) * MINUTE_MS;
    return getOffsetMs(middleMs, timeZone) === getOffsetMs(beforeMs, timeZone)
        ? findOffsetChange(middleMs, afterMs, timeZone)
        : findOffsetChange(beforeMs, middleMs, timeZone);
}

/**
 * Returns the instant of a local date and `HH:mm` time. A time inside a DST gap resolves to the end of the gap,
 * and a time inside a DST overlap to its first occurrence.
 */
export function resolveLocalTime(localDate, time, timeZone) {
    const localMs = Date.parse(localDate) + parseTimeOfDay(time) * MINUTE_MS;
    const [withEarlierOffsetMs, withLaterOffsetMs] = [localMs - DAY_MS, localMs + DAY_MS].map(
        (sampleMs) => localMs - getOffsetMs(sampleMs, timeZone),
    );
    const exactMs = [withEarlierOffsetMs, withLaterOffsetMs].find(
        (candidateMs) => candidateMs + getOffsetMs(candidateMs, timeZone) === localMs,
    );
    return exactMs ?? findOffsetChange(withLaterOffsetMs, withEarlierOffsetMs, timeZone);
}

export function getStartOfLocalDay(localDate, timeZone) {
    return resolveLocalTime(localDate, '00:00', timeZone);
}
