import * as z from 'zod';
import {
    addLocalDays,
    getLocalTime,
    getWeekday,
    resolveLocalTime,
    timeOfDaySchema,
    weekdaysSchema,
} from './localTime.js';

/** A weekly window in wall time: start inclusive, end exclusive. An overnight window belongs to its start day. */
export const timeWindowSchema = z
    .object({ startTime: timeOfDaySchema, endTime: timeOfDaySchema, days: weekdaysSchema })
    .refine(({ startTime, endTime }) => startTime !== endTime, {
        path: ['endTime'],
        message: 'Choose different start and end times.',
    });

/** Returns `{ startMs, endMs }` of the window's interval that contains `timeMs`, or else of its next one. */
function getWindowInterval({ startTime, endTime, days }, timeMs, timeZone) {
    const isOvernight = endTime < startTime;
    const yesterday = addLocalDays(getLocalTime(timeMs, timeZone).localDate, -1);
    for (let startDate = yesterday; ; startDate = addLocalDays(startDate, 1)) {
        if (days.includes(getWeekday(startDate))) {
            const startMs = resolveLocalTime(startDate, startTime, timeZone);
            const endMs = resolveLocalTime(addLocalDays(startDate, isOvernight ? 1 : 0), endTime, timeZone);
            // An interval that lies inside a DST gap is empty.
            if (endMs > timeMs && endMs > startMs) {
                return { startMs, endMs };
            }
        }
    }
}

/** Returns whether the window is open at `timeMs`, and when that next changes. */
export function getWindowState(timeWindow, timeMs, timeZone) {
    const { startMs, endMs } = getWindowInterval(timeWindow, timeMs, timeZone);
    const isOpen = startMs <= timeMs;
    return { isOpen, nextChangeAt: isOpen ? endMs : startMs };
}
