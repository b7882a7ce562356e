import { format, parse } from 'date-fns';
import { useServices } from '../services/ServicesContext';

const TIME_FORMAT = 'HH:mm';
// A date with no DST transition, so that every time of day exists on it.
const REFERENCE_DATE = new Date(2001, 0, 10);

/** The platform's time picker, for an `HH:mm` value. */
export function TimePicker({ value, onChange, onDismiss }) {
    const { DateTimePicker } = useServices();
    return (
        <DateTimePicker
            mode="time"
            value={parse(value, TIME_FORMAT, REFERENCE_DATE)}
            onChange={(date) => onChange(format(date, TIME_FORMAT))}
            onDismiss={onDismiss}
        />
    );
}
