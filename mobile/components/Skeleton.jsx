import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { colors, durations, radii } from '../constants/theme';

export function Skeleton({ height = 16, width = '100%', radius = radii.card, style }) {
    const opacity = useSharedValue(1);
    const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

    useEffect(() => {
        opacity.set(withRepeat(withTiming(0.5, { duration: durations.pulseMs }), -1, true));
    }, [opacity]);

    const shape = { height, width, borderRadius: radius, backgroundColor: colors.controlBackground };
    return <Animated.View aria-hidden style={[shape, pulseStyle, style]} />;
}
