import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors, durations, radii } from '../constants/theme';

const TRACK_WIDTH = 48;
const TRACK_PADDING = 3;
const THUMB_SIZE = 22;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;
const TIMING = { duration: durations.stateChangeMs };

/** Draws a switch. `Toggle` and `ToggleRow` provide the touch target. */
export function ToggleTrack({ isOn }) {
    const trackStyle = useAnimatedStyle(() => ({
        backgroundColor: withTiming(isOn ? colors.accentFill : colors.toggleTrack, TIMING),
    }));
    const thumbStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, TIMING) }],
    }));

    return (
        <Animated.View style={[styles.track, trackStyle]}>
            <Animated.View style={[styles.thumb, thumbStyle]} />
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: radii.round },
    thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.round, backgroundColor: colors.primaryText },
});
