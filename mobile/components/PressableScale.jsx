import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { durations } from '../constants/theme';
import { playHaptic } from '../utils/haptics';

const PRESSED_SCALE = 0.97;
const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of everything that can be tapped. `onPress` is called with no arguments. */
export function PressableScale({ role = 'button', haptic, isDisabled, onPress, onPressOut, style, ...pressableProps }) {
    const scale = useSharedValue(1);
    const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

    function animateScale(targetScale) {
        scale.set(withTiming(targetScale, { duration: durations.pressMs }));
    }

    function handlePress() {
        if (haptic) {
            playHaptic(haptic);
        }
        onPress?.();
    }

    function handlePressOut() {
        animateScale(1);
        onPressOut?.();
    }

    return (
        <AnimatedPressable
            role={role}
            disabled={Boolean(isDisabled)}
            onPress={handlePress}
            onPressIn={() => animateScale(PRESSED_SCALE)}
            onPressOut={handlePressOut}
            style={[style, scaleStyle]}
            {...pressableProps}
        />
    );
}
