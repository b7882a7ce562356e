import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { colors, radii } from '../../../constants/theme';
import { formatNumber } from '../../../utils/formatNumber';
import { getDialPoint } from './dialGeometry';

const TOUCH_SIZE = 48;
const KNOB_SIZE = 32;
const DRAGGING_SCALE = 1.15;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** `handle` is the result of `useDialHandle`. `center` is the dial's centre within the parent, on both axes. */
export function DialHandle({ handle, label, color, center, radius, isDisabled, onStep }) {
    const { gesture, fraction, degrees, limits, isDragging } = handle;
    const positionStyle = useAnimatedStyle(() => {
        const { x, y } = getDialPoint(fraction.get(), radius);
        return { transform: [{ translateX: x }, { translateY: y }] };
    });
    const offset = center - TOUCH_SIZE / 2;

    return (
        <GestureDetector gesture={gesture}>
            <Animated.View
                accessible
                // Unlike role="slider", this gives the Adjustable trait on iOS.
                accessibilityRole="adjustable"
                aria-label={label}
                aria-valuemin={Math.floor(limits.min)}
                aria-valuemax={Math.ceil(limits.max)}
                aria-valuenow={Math.round(degrees)}
                aria-valuetext={`${formatNumber(degrees, 1)}°`}
                aria-disabled={isDisabled}
                accessibilityActions={isDisabled ? [] : ACCESSIBILITY_ACTIONS}
                onAccessibilityAction={({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1)}
                style={[styles.touchTarget, { top: offset, left: offset }, positionStyle]}
            >
                <View
                    style={[
                        styles.knob,
                        { borderColor: color },
                        isDragging && styles.dragging,
                        isDisabled && styles.disabled,
                    ]}
                />
            </Animated.View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    touchTarget: {
        position: 'absolute',
        width: TOUCH_SIZE,
        height: TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
    },
    knob: {
        width: KNOB_SIZE,
        height: KNOB_SIZE,
        borderRadius: radii.round,
        borderWidth: 4,
        backgroundColor: colors.primaryText,
    },
    dragging: { transform: [{ scale: DRAGGING_SCALE }] },
    disabled: { backgroundColor: colors.elevatedBackground, transform: [{ scale: 0.75 }] },
});
