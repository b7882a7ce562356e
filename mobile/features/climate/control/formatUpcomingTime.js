import { HOUR_MS } from '@ingle/domain/durations';
import { formatDayAndTime, formatTime } from '../../../utils/formatTime';

// Within this time, the hour alone cannot be mistaken for one of another day.
const UNAMBIGUOUS_MS = 18 * HOUR_MS;

/** Returns "22:30" for a time that is near, otherwise "Monday at 22:30". */
export function formatUpcomingTime(timeMs, nowMs, timeZone) {
    return timeMs - nowMs < UNAMBIGUOUS_MS ? formatTime(timeMs, timeZone) : formatDayAndTime(timeMs, nowMs, timeZone);
}
