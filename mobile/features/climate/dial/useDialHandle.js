import { useEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { durations } from '../../../constants/theme';
import { playHaptic } from '../../../utils/haptics';
import { getDialPoint, getFractionValue, getPointFraction, getValueFraction } from './dialGeometry';

// A larger jump means that the finger has crossed the gap between the dial's two ends.
const MAX_FRACTION_JUMP = 0.5;

/**
 * Returns a handle's gesture and its position. The position follows the finger on the UI thread during a drag, and
 * otherwise follows `degrees`. `scale` is the whole dial's range and `limits` this handle's.
 */
export function useDialHandle({ degrees, scale, limits, radius, isDisabled, onPreview, onCommit, onCancel }) {
    const restingFraction = getValueFraction(degrees, scale);
    const fraction = useSharedValue(restingFraction);
    const dragOrigin = useSharedValue({ x: 0, y: 0 });
    const draggedDegrees = useSharedValue(degrees);
    const hasStepped = useSharedValue(false);
    const [isDragging, setIsDragging] = useState(false);

    useEffect(() => {
        if (!isDragging) {
            fraction.set(withTiming(restingFraction, { duration: durations.stateChangeMs }));
        }
    }, [fraction, isDragging, restingFraction]);

    const previewStep = (value) => {
        playHaptic('selection');
        onPreview(value);
    };
    const finishDrag = (value, shouldCommit) => {
        if (shouldCommit) {
            onCommit(value);
        } else {
            onCancel();
        }
        setIsDragging(false);
    };

    const gesture = Gesture.Pan()
        .enabled(!isDisabled)
        .minDistance(0)
        .onStart(() => {
            dragOrigin.set(getDialPoint(fraction.get(), radius));
            draggedDegrees.set(degrees);
            hasStepped.set(false);
            scheduleOnRN(setIsDragging, true);
        })
        .onUpdate(({ translationX, translationY }) => {
            const touchFraction = getPointFraction(
                dragOrigin.get().x + translationX,
                dragOrigin.get().y + translationY,
            );
            if (Math.abs(touchFraction - fraction.get()) > MAX_FRACTION_JUMP) {
                return;
            }
            fraction.set(
                clamp(touchFraction, getValueFraction(limits.min, scale), getValueFraction(limits.max, scale)),
            );
            const value = getFractionValue(touchFraction, scale, limits);
            if (value !== draggedDegrees.get()) {
                draggedDegrees.set(value);
                hasStepped.set(true);
                scheduleOnRN(previewStep, value);
            }
        })
        .onEnd((event, isCompleted) => scheduleOnRN(finishDrag, draggedDegrees.get(), isCompleted && hasStepped.get()));

    return { gesture, fraction, restingFraction, degrees, limits, isDragging };
}
