import { format, parse } from 'date-fns';
import { useServices } from '../services/ServicesContext';

const FORMATS = { time: 'HH:mm', date: 'yyyy-MM-dd' };
// A date with no DST transition, so that every time of day exists on it.
const REFERENCE_DATE = new Date(2001, 0, 10);

/** The platform's picker for an `HH:mm` time or a `YYYY-MM-DD` date. It starts at the present without a `value`. */
export function CalendarPicker({ mode, value, minimumDate, onChange, onClose }) {
    const { DateTimePicker } = useServices();
    const parseValue = (text) => (text ? parse(text, FORMATS[mode], REFERENCE_DATE) : undefined);

    function handleChange(date) {
        onClose();
        onChange(format(date, FORMATS[mode]));
    }

    return (
        <DateTimePicker
            mode={mode}
            value={parseValue(value ?? minimumDate) ?? new Date()}
            minimumDate={parseValue(minimumDate)}
            onChange={handleChange}
            onDismiss={onClose}
        />
    );
}
