import { Globe } from '../../components/icons';
import { Note } from '../../components/Note';
import { formatTime, formatTimeZone } from '../../utils/formatTime';

/** Says whose time the screen shows, when the phone's time zone gives a different one. */
export function TimeZoneNote({ thermostat: { nowMs, timeZone } }) {
    const hubTime = formatTime(nowMs, timeZone);

    if (hubTime === formatTime(nowMs)) {
        return null;
    }
    return <Note icon={Globe}>{`Times are for ${formatTimeZone(timeZone)}, where it’s ${hubTime} now.`}</Note>;
}
