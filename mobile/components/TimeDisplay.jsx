import { useState } from 'react';
import { View } from 'react-native';
import { formatWallTime } from '../utils/formatTime';
import { PressableScale } from './PressableScale';
import { Text } from './Text';
import { TimePicker } from './TimePicker';

/** A large `HH:mm` time that opens the time picker. */
export function TimeDisplay({ label, value, caption, onChange }) {
    const [isPicking, setIsPicking] = useState(false);
    return (
        <View>
            <PressableScale
                aria-label={`${label}, ${formatWallTime(value)}`}
                aria-expanded={isPicking}
                onPress={() => setIsPicking(!isPicking)}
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
            {isPicking && <TimePicker value={value} onChange={onChange} onDismiss={() => setIsPicking(false)} />}
        </View>
    );
}
