import { clampNumber, roundToStep } from '@ingle/domain/numbers';
import { useEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { durations } from '../constants/theme';

const DRAG_THRESHOLD = 6;

/**
 * Returns a slider's gesture and its position from 0 to 1. The position follows the finger on the UI thread during
 * a drag, and otherwise follows `value`. `inset` is the part of `width` at each end that the position never enters.
 */
export function useSliderGesture({ value, min, max, step, width, inset, isDisabled, onChange, onPreview }) {
    const valueFraction = clampNumber((value - min) / (max - min || 1), 0, 1);
    const fraction = useSharedValue(valueFraction);
    const [isDragging, setIsDragging] = useState(false);

    useEffect(() => {
        if (!isDragging) {
            fraction.set(withTiming(valueFraction, { duration: durations.stateChangeMs }));
        }
    }, [fraction, isDragging, valueFraction]);

    const convertToValue = (position) => clampNumber(roundToStep(min + position * (max - min), step), min, max);
    const previewValue = (position) => onPreview?.(convertToValue(position));
    const commitValue = (position) => onChange(convertToValue(position));
    const finishDrag = (position, isReleased) => {
        if (isReleased) {
            commitValue(position);
        }
        onPreview?.(null);
        setIsDragging(false);
    };
    const getTouchFraction = ({ x }) => {
        'worklet';
        return Math.min(Math.max((x - inset) / (width - 2 * inset), 0), 1);
    };

    const pan = Gesture.Pan()
        .enabled(!isDisabled)
        .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .failOffsetY([-2 * DRAG_THRESHOLD, 2 * DRAG_THRESHOLD])
        .onStart(() => scheduleOnRN(setIsDragging, true))
        .onUpdate((event) => {
            fraction.set(getTouchFraction(event));
            scheduleOnRN(previewValue, fraction.get());
        })
        .onEnd((event, isReleased) => scheduleOnRN(finishDrag, getTouchFraction(event), isReleased));
    const tap = Gesture.Tap()
        .enabled(!isDisabled)
        .maxDistance(DRAG_THRESHOLD)
        .onStart((event) => scheduleOnRN(commitValue, getTouchFraction(event)));

    return { gesture: Gesture.Race(pan, tap), fraction };
}
