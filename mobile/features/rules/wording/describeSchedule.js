import { MINUTE_MS } from '@ingle/domain/durations';
import { capitalizeFirst, joinDetails } from '../../../utils/formatText';
import { formatDuration, formatLocalDate, formatWallTime, formatWeekdays } from '../../../utils/formatTime';

export const isEveryDay = ({ days }) => days.length === 7;

/** Returns "at 06:30", "at sunset" or "30 min before sunset". */
export function describeScheduleTime({ time, sunEvent, offsetMinutes }) {
    if (!sunEvent) {
        return `at ${formatWallTime(time)}`;
    }
    if (offsetMinutes === 0) {
        return `at ${sunEvent}`;
    }
    return `${formatDuration(Math.abs(offsetMinutes) * MINUTE_MS)} ${offsetMinutes < 0 ? 'before' : 'after'} ${sunEvent}`;
}

export function describeInterval(intervalWeeks) {
    return intervalWeeks === 1 ? 'Every week' : `Every ${intervalWeeks} weeks`;
}

/** Returns "weekdays at 06:30". */
export function describeSchedule(schedule) {
    return `${formatWeekdays(schedule.days)} ${describeScheduleTime(schedule)}`;
}

/** Returns "Every 2 weeks · from Mon 11 Jan · until Fri 26 Feb". A start date that has passed is left out. */
export function describeRecurrence({ intervalWeeks, startDate, endDate }, today) {
    const details = joinDetails(
        intervalWeeks > 1 && describeInterval(intervalWeeks),
        startDate > today && `from ${formatLocalDate(startDate)}`,
        endDate && `until ${formatLocalDate(endDate)}`,
    );
    return capitalizeFirst(details || 'no end date');
}

/** Returns "between 22:00 and 06:00 on weekdays". */
export function describeActiveWindow(activeWindow) {
    const hours = `between ${formatWallTime(activeWindow.startTime)} and ${formatWallTime(activeWindow.endTime)}`;
    return isEveryDay(activeWindow) ? hours : `${hours} on ${formatWeekdays(activeWindow.days)}`;
}
