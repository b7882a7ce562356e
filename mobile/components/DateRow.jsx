import { useState } from 'react';
import { View } from 'react-native';
import { formatLocalDate } from '../utils/formatTime';
import { CalendarPicker } from './CalendarPicker';
import { ClearRowButton } from './ClearRowButton';
import { ListRow } from './ListRow';

/** A list row that edits a date. `value` (or null) and `minimumDate` are `YYYY-MM-DD`. */
export function DateRow({ title, value, placeholder, minimumDate, onChange, onClear, ...rowProps }) {
    const [isPicking, setIsPicking] = useState(false);
    const clearButton = <ClearRowButton title={title} onPress={onClear} />;

    return (
        <View>
            <ListRow
                title={title}
                value={value ? formatLocalDate(value) : placeholder}
                trailing={Boolean(value && onClear) && clearButton}
                onPress={() => setIsPicking(true)}
                {...rowProps}
            />
            {isPicking && (
                <CalendarPicker
                    mode="date"
                    value={value}
                    minimumDate={minimumDate}
                    onChange={onChange}
                    onClose={() => setIsPicking(false)}
                />
            )}
        </View>
    );
}
