import { useState } from 'react';
import { View } from 'react-native';
import { formatWallTime } from '../utils/formatTime';
import { CalendarPicker } from './CalendarPicker';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

/** A large `HH:mm` time that opens the time picker. */
export function TimeDisplay({ label, value, caption, onChange }) {
    const [isPicking, setIsPicking] = useState(false);
    return (
        <View>
            <PressableScale
                aria-label={`${label}, ${formatWallTime(value)}`}

                onPress={() => setIsPicking(true)}
            >
                <Text variant="displayLarge" isCentered numberOfLines={1} adjustsFontSizeToFit>
                    {formatWallTime(value)}
                </Text>
                {Boolean(caption) && (
                    <Text variant="caption" isCentered>
                        {caption}
                    </Text>
                )}
            </PressableScale>
            {isPicking && (
                <CalendarPicker mode="time" value={value} onChange={onChange} onClose={() => setIsPicking(false)} />
            )}
        </View>
    );
}
