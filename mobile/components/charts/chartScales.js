import { DAY_MS } from '@ingle/domain/durations';
import { addLocalDays, getLocalTime, getWeekday, resolveLocalTime } from '@ingle/domain/localTime';
import { roundToStep } from '@ingle/domain/numbers';
import { formatDayOfMonth, formatHour, formatWeekday } from '../../utils/formatTime';

const TICK_STEP_FACTORS = [1, 2, 5, 10];
const TARGET_INTERVAL_COUNT = 3.5;
const QUARTER_DAY_TIMES = ['00:00', '06:00', '12:00', '18:00'];
const MONDAY = 1;

/** Returns evenly spaced round values, at least two and `minStep` apart, that span `min` to `max`. */
export function getValueTicks(min, max, minStep) {
    const roughStep = Math.max((max - min) / TARGET_INTERVAL_COUNT, minStep);
    const magnitude = 10 ** Math.floor(Math.log10(roughStep));
    const step = TICK_STEP_FACTORS.find((factor) => factor * magnitude >= roughStep) * magnitude;
    const firstIndex = Math.floor(min / step);
    const tickCount = Math.max(2, Math.ceil(max / step) - firstIndex + 1);
    return Array.from({ length: tickCount }, (_, index) => roundToStep((firstIndex + index) * step, step));
}

/** Returns `[{ timeMs, label }]`: every six hours for a day, each day for a week, and otherwise each Monday. */
export function getTimeTicks(startMs, endMs, timeZone) {
    const dayCount = Math.ceil((endMs - startMs) / DAY_MS);
    const firstDate = getLocalTime(startMs, timeZone).localDate;

    function getDayTicks(localDate) {
        const getInstant = (time) => resolveLocalTime(localDate, time, timeZone);
        if (dayCount <= 2) {
            return QUARTER_DAY_TIMES.map(getInstant).map((timeMs) => ({ timeMs, label: formatHour(timeMs, timeZone) }));
        }
        const timeMs = getInstant('12:00');
        if (dayCount <= 8) {
            return [{ timeMs, label: formatWeekday(getWeekday(localDate), 'short') }];
        }
        return getWeekday(localDate) === MONDAY ? [{ timeMs, label: formatDayOfMonth(timeMs, timeZone) }] : [];
    }

    return Array.from({ length: dayCount + 1 }, (_, index) => addLocalDays(firstDate, index))
        .flatMap(getDayTicks)
        .filter(({ timeMs }) => timeMs >= startMs && timeMs < endMs);
}
