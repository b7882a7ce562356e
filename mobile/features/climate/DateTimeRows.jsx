import { formatTimeOfDay, getLocalTime, resolveLocalTime } from '@ingle/domain/localTime';
import { DateRow } from '../../components/DateRow';
import { ListGroup } from '../../components/ListGroup';
import { TimeRow } from '../../components/TimeRow';

/** Edits the instant `valueMs` as a date and a time in the thermostat's time zone. */
export function DateTimeRows({ thermostat: { nowMs, timeZone }, dateTitle, timeTitle, valueMs, onChange }) {
    const { localDate, minuteOfDay } = getLocalTime(valueMs, timeZone);
    const today = getLocalTime(nowMs, timeZone).localDate;
    const time = formatTimeOfDay(minuteOfDay);

    return (
        <ListGroup>
            <DateRow
                title={dateTitle}
                value={localDate}
                minimumDate={today}
                onChange={(date) => onChange(resolveLocalTime(date, time, timeZone))}
            />
            <TimeRow
                title={timeTitle}
                value={time}
                onChange={(newTime) => onChange(resolveLocalTime(localDate, newTime, timeZone))}
            />
        </ListGroup>
    );
}
