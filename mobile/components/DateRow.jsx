import { format, parseISO } from 'date-fns';
import { useState } from 'react';
import { View } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { formatLocalDate } from '../utils/formatTime';
import { IconButton } from './IconButton';
import { X } from './icons';
import { ListRow } from './ListRow';

const DATE_FORMAT = 'yyyy-MM-dd';

/** A list row that edits a date. `value` (or null) and `minimumDate` are `YYYY-MM-DD`. */
export function DateRow({ title, value, placeholder, minimumDate, onChange, onClear, ...rowProps }) {
    const { DateTimePicker } = useServices();
    const [isPicking, setIsPicking] = useState(false);

    function clearDate() {
        setIsPicking(false);
        onClear();
    }

    return (
        <View>
            <ListRow
                title={title}
                value={value ? formatLocalDate(value) : placeholder}
                aria-expanded={isPicking}
                trailing={
                    Boolean(value && onClear) && (
                        <IconButton variant="plain" icon={X} label={`Clear ${title}`} onPress={clearDate} />
                    )
                }
                onPress={() => setIsPicking(!isPicking)}
                {...rowProps}
            />
            {isPicking && (
                <DateTimePicker
                    mode="date"
                    value={parseISO(value ?? minimumDate ?? format(new Date(), DATE_FORMAT))}
                    minimumDate={minimumDate ? parseISO(minimumDate) : undefined}
                    onChange={(date) => onChange(format(date, DATE_FORMAT))}
                    onDismiss={() => setIsPicking(false)}
                />
            )}
        </View>
    );
}
