import { listDayTransitions } from '@ingle/domain/climate/program';
import { getEntrySetpoints } from '@ingle/domain/climate/target';
import { parseTimeOfDay } from '@ingle/domain/localTime';
import { formatCount } from '../../../utils/formatText';
import { PRESET_APPEARANCES } from '../climateAppearance';
import { formatSetpoints } from '../setpointDisplay';

export const DAY_MINUTES = 24 * 60;

/** Returns `{ transition, minuteCount }` for each stretch of a day. The first continues the latest earlier change. */
export function listDaySegments(transitions, day) {
    const carriedTransition = transitions.findLast((transition) => transition.day < day) ?? transitions.at(-1);
    const starts = [{ ...carriedTransition, time: '00:00' }, ...listDayTransitions(transitions, day)];
    const startMinutes = starts.map(({ time }) => parseTimeOfDay(time));
    return starts
        .map((transition, index) => ({
            transition,
            minuteCount: (startMinutes[index + 1] ?? DAY_MINUTES) - startMinutes[index],
        }))
        .filter(({ minuteCount }) => minuteCount > 0);
}

export function describeProgram({ isEnabled, transitions }) {
    if (!isEnabled) {
        return transitions.length === 0 ? 'Not set up' : 'Off';
    }
    const getDayKey = (day) =>
        JSON.stringify(
            listDayTransitions(transitions, day).map(({ time, preset, setpoints }) => [time, preset, setpoints]),
        );
    const areAlike = (days) => new Set(days.map(getDayKey)).size === 1;
    if (areAlike([0, 1, 2, 3, 4, 5, 6])) {
        return 'The same every day';
    }
    return areAlike([1, 2, 3, 4, 5]) && areAlike([0, 6])
        ? 'Weekdays and weekend'
        : `${formatCount(transitions.length, 'change')} a week`;
}

/** Returns a transition's label, icon and colours, and its setpoints as `setpointText`. */
export function describeTransition(transition, thermostat) {
    const setpointText = formatSetpoints(getEntrySetpoints(transition, thermostat.status.presets), thermostat);
    return { ...PRESET_APPEARANCES[transition.preset ?? 'custom'], setpointText };
}
