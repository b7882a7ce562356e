import { formatTimeOfDay, getLocalTime, resolveLocalTime } from '@ingle/domain/localTime';
import { DateRow } from '../../components/DateRow';
import { ListGroup } from '../../components/ListGroup';
import { TimeRow } from '../../components/TimeRow';
import { useNow } from '../../hooks/useNow';

/** Edits the instant `valueMs` as a date and a time in `timeZone`. */
export function DateTimeRows({ dateTitle, timeTitle, valueMs, timeZone, onChange }) {
    const { localDate, minuteOfDay } = getLocalTime(valueMs, timeZone);
    const today = getLocalTime(useNow(), timeZone).localDate;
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
