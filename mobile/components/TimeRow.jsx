import { useState } from 'react';
import { View } from 'react-native';
import { formatWallTime } from '../utils/formatTime';
import { CalendarPicker } from './CalendarPicker';
import { ListRow } from './ListRow';

/** A list row that edits an `HH:mm` time. */
export function TimeRow({ value, onChange, ...rowProps }) {
    const [isPicking, setIsPicking] = useState(false);
    return (
        <View>
            <ListRow
                value={formatWallTime(value)}

                onPress={() => setIsPicking(true)}
                {...rowProps}
            />
            {isPicking && (
                <CalendarPicker mode="time" value={value} onChange={onChange} onClose={() => setIsPicking(false)} />
            )}
        </View>
    );
}
