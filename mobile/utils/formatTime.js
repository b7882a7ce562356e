import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@ingle/domain/durations';
import { formatTimeOfDay, getLocalTime } from '@ingle/domain/localTime';
import { getCalendars } from 'expo-localization';
import { formatCount, formatList } from './formatText';
import { getFormatter } from './getFormatter';

// Every `timeZone` parameter defaults to the phone's.

const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const WEEKDAY_NAME_LENGTHS = { long: Infinity, short: 3, narrow: 1 };
const WEEKDAY_SET_NAMES = { '0123456': 'every day', 12345: 'weekdays', '06': 'weekends' };
const ADJACENT_DAY_NAMES = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

export function getPhoneTimeZone() {
    return getCalendars()[0].timeZone ?? 'UTC';
}

function getWallClock(timeMs, timeZone) {
    return getLocalTime(timeMs, timeZone ?? getPhoneTimeZone());
}

function getDayOffset(timeMs, nowMs, timeZone) {
    const [date, today] = [timeMs, nowMs].map((instantMs) => Date.parse(getWallClock(instantMs, timeZone).localDate));
    return (date - today) / DAY_MS;
}

function formatCalendarDate(localDate, options) {
    return getFormatter('DateTimeFormat', { ...options, timeZone: 'UTC' })
        .format(new Date(localDate))
        .replace(',', '');
}

/** Formats an `HH:mm` time for the phone's 12-hour or 24-hour clock. */
export function formatWallTime(time) {
    if (getCalendars()[0].uses24hourClock !== false) {
        return time;
    }
    const hour = Number(time.slice(0, 2));
    return `${hour % 12 || 12}:${time.slice(3)} ${hour < 12 ? 'AM' : 'PM'}`;
}

export function formatTime(timeMs, timeZone) {
    return formatWallTime(formatTimeOfDay(getWallClock(timeMs, timeZone).minuteOfDay));
}

/** Returns "06" or "6 AM" for a whole hour on a chart's axis. */
export function formatHour(timeMs, timeZone) {
    return formatTime(timeMs, timeZone).replace(':00', '');
}

/** Returns "Mon 11 Jan" for `YYYY-MM-DD`. */
export function formatLocalDate(localDate) {
    return formatCalendarDate(localDate, { weekday: 'short', day: 'numeric', month: 'short' });
}

export function formatDate(timeMs, timeZone) {
    return formatLocalDate(getWallClock(timeMs, timeZone).localDate);
}

/** Returns "11 Jan". */
export function formatDayOfMonth(timeMs, timeZone) {
    return formatCalendarDate(getWallClock(timeMs, timeZone).localDate, { day: 'numeric', month: 'short' });
}

/** `weekday` is 0 for Sunday; `width` is 'long', 'short' or 'narrow'. */
export function formatWeekday(weekday, width = 'long') {
    return WEEKDAY_NAMES[weekday].slice(0, WEEKDAY_NAME_LENGTHS[width]);
}

/** Returns the seven weekdays, starting on the phone's first day of the week. */
export function getOrderedWeekdays() {
    // expo-localization counts from 1 for Sunday.
    const firstWeekday = (getCalendars()[0].firstWeekday ?? 2) - 1;
    return WEEKDAY_NAMES.map((_, index) => (firstWeekday + index) % 7);
}

/** Returns "every day", "weekdays", "weekends", "Mondays" or "Mon, Wed and Fri". */
export function formatWeekdays(days) {
    if (days.length === 1) {
        return `${formatWeekday(days[0])}s`;
    }
    const orderedDays = getOrderedWeekdays().filter((day) => days.includes(day));
    const setName = WEEKDAY_SET_NAMES[[...days].sort().join('')];
    return setName ?? formatList(orderedDays.map((day) => formatWeekday(day, 'short')));
}

/** Returns "today", "tomorrow", "yesterday", a weekday within six days, or the date. */
export function formatRelativeDay(timeMs, nowMs, timeZone) {
    const dayOffset = getDayOffset(timeMs, nowMs, timeZone);
    if (Math.abs(dayOffset) >= 7) {
        return formatDate(timeMs, timeZone);
    }
    return ADJACENT_DAY_NAMES[dayOffset] ?? formatWeekday(getWallClock(timeMs, timeZone).weekday);
}

/** Returns "today at 14:10". */
export function formatDayAndTime(timeMs, nowMs, timeZone) {
    return `${formatRelativeDay(timeMs, nowMs, timeZone)} at ${formatTime(timeMs, timeZone)}`;
}

/** Returns the shortest form for a list row: "14:10" today, "Thu" within six days, otherwise "11 Jan". */
export function formatTimestamp(timeMs, nowMs, timeZone) {
    const dayDistance = Math.abs(getDayOffset(timeMs, nowMs, timeZone));
    if (dayDistance === 0) {
        return formatTime(timeMs, timeZone);
    }
    return dayDistance < 7
        ? formatWeekday(getWallClock(timeMs, timeZone).weekday, 'short')
        : formatDayOfMonth(timeMs, timeZone);
}

/** Returns "45 s", "10 min", "3 h 25 min" or, from 48 hours, "3 days". */
export function formatDuration(durationMs) {
    const totalSeconds = Math.max(0, Math.round(durationMs / SECOND_MS));
    if (totalSeconds > 0 && totalSeconds < 60) {
        return `${totalSeconds} s`;
    }
    if (durationMs >= 2 * DAY_MS) {
        return formatCount(Math.round(durationMs / DAY_MS), 'day');
    }
    const totalMinutes = Math.round(totalSeconds / 60);
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) {
        return `${minutes} min`;
    }
    return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Returns the time since `timeMs` in its largest whole unit ("6 min", "3 h"), or null during the first minute. */
export function formatElapsedTime(timeMs, nowMs) {
    const elapsedMs = nowMs - timeMs;
    const unitMs = [HOUR_MS, MINUTE_MS].find((candidateMs) => elapsedMs >= candidateMs);
    return unitMs ? formatDuration(elapsedMs - (elapsedMs % unitMs)) : null;
}

/** Returns "just now" or "6 min ago". */
export function formatAge(timeMs, nowMs) {
    const elapsedTime = formatElapsedTime(timeMs, nowMs);
    return elapsedTime ? `${elapsedTime} ago` : 'just now';
}

/** Returns "New York" for "America/New_York". */
export function formatTimeZone(timeZone) {
    return timeZone.split('/').at(-1).replace(/_/g, ' ');
}
