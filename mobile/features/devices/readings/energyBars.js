import { HOUR_MS } from '@ingle/domain/durations';
import { getLocalTime } from '@ingle/domain/localTime';
import { formatDate, formatDayOfMonth, formatHour, formatTime, formatWeekday } from '../../../utils/formatTime';

const AXIS_INTERVAL_MINUTES = 360;
const MONDAY = 1;

/** Returns `{ label, axisLabel }` for the bar of an hour (period 'day') or of a day. */
export function getBarLabels(timeMs, period, timeZone) {
    const { weekday, minuteOfDay } = getLocalTime(timeMs, timeZone);
    if (period === 'day') {
        return {
            label: `${formatTime(timeMs, timeZone)} – ${formatTime(timeMs + HOUR_MS, timeZone)}`,
            axisLabel: minuteOfDay % AXIS_INTERVAL_MINUTES === 0 ? formatHour(timeMs, timeZone) : undefined,
        };
    }
    const label = formatDate(timeMs, timeZone);
    if (period === 'week') {
        return { label, axisLabel: formatWeekday(weekday, 'short') };
    }
    return { label, axisLabel: weekday === MONDAY ? formatDayOfMonth(timeMs, timeZone) : undefined };
}

/** Converts a `getEnergy` answer to the bars of a `BarChart`, labelled in the hub's time zone. */
export function createEnergyBars({ buckets, currentIndex, timeZone }, period) {
    return buckets.map(({ at, kwh }, index) => ({
        value: kwh,
        isHighlighted: index === currentIndex,
        ...getBarLabels(at, period, timeZone),
    }));
}
