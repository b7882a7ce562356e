import { useState } from 'react';
import { View } from 'react-native';
import { formatWallTime } from '../utils/formatTime';
import { ListRow } from './ListRow';
import { TimePicker } from './TimePicker';

/** A list row that edits an `HH:mm` time. */
export function TimeRow({ value, onChange, ...rowProps }) {
    const [isPicking, setIsPicking] = useState(false);
    return (
        <View>
            <ListRow
                value={formatWallTime(value)}
                aria-expanded={isPicking}
                onPress={() => setIsPicking(!isPicking)}
                {...rowProps}
            />
            {isPicking && <TimePicker value={value} onChange={onChange} onDismiss={() => setIsPicking(false)} />}
        </View>
    );
}
