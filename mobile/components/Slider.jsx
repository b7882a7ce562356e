import { clampNumber, roundToStep } from '@ingle/domain/numbers';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { colors, createGlowShadow, gradients, opacities, radii, sizes, spacing, withAlpha } from '../constants/theme';
import { useElementWidth } from '../hooks/useElementWidth';
import { useSliderGesture } from '../hooks/useSliderGesture';

const THUMB_SIZE = 28;
const ICON_END_X = 36;
const ACCESSIBILITY_STEP_COUNT = 10;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const HORIZONTAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 0 } };

function FillTrack({ fraction, width, gradient, icon: Icon }) {
    const fillStyle = useAnimatedStyle(() => ({ width: fraction.get() * width }));
    const gripStyle = useAnimatedStyle(() => ({ opacity: fraction.get() * width > ICON_END_X + THUMB_SIZE ? 1 : 0 }));

    // The icon is drawn twice, so that it has contrast both on the track and on the fill.
    const renderIcon = (color) =>
        Icon && (
            <View style={styles.icon}>
                <Icon size={sizes.icon} color={color} />
            </View>
        );

    return (
        <View style={styles.fillTrack}>
            {renderIcon(colors.mutedText)}
            <Animated.View style={[styles.fill, fillStyle]}>
                <LinearGradient colors={gradient} {...HORIZONTAL} style={StyleSheet.absoluteFill} />
                {renderIcon(colors.onFillText)}
                <Animated.View style={[styles.grip, gripStyle]} />
            </Animated.View>
        </View>
    );
}

function SpectrumTrack({ fraction, width, gradient, hasValue }) {
    const thumbStyle = useAnimatedStyle(() => ({
        opacity: hasValue || fraction.get() > 0 ? 1 : 0,
        transform: [{ translateX: fraction.get() * (width - THUMB_SIZE) }],
    }));
    return (
        <View>
            <LinearGradient colors={gradient} {...HORIZONTAL} style={styles.spectrum} />
            <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
    );
}

/** Calls `onChange` on release, and `onPreview` during the drag and with null after it. `value` may be undefined. */
export function Slider({
    label,
    value,
    min = 0,
    max = 100,
    step = 1,
    icon,
    gradient = gradients.lighting,
    variant = 'fill',
    formatValue = String,
    onChange,
    onPreview,
    isDisabled,
}) {
    const [width, handleLayout] = useElementWidth();
    const currentValue = value ?? min;
    const [Track, inset] = variant === 'fill' ? [FillTrack, 0] : [SpectrumTrack, THUMB_SIZE / 2];
    const { gesture, fraction } = useSliderGesture({
        value: currentValue,
        min,
        max,
        step,
        width,
        inset,
        isDisabled,
        onChange,
        onPreview,
    });

    function handleAccessibilityAction({ nativeEvent }) {
        const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
        const delta = direction * Math.max(step, (max - min) / ACCESSIBILITY_STEP_COUNT);
        onChange(clampNumber(roundToStep(currentValue + delta, step), min, max));
    }

    return (
        <GestureDetector gesture={gesture} touchAction="pan-y">
            <View
                accessible
                accessibilityRole="adjustable"
                aria-label={label}
                aria-disabled={Boolean(isDisabled)}
                aria-valuemin={Math.floor(min)}
                aria-valuemax={Math.ceil(max)}
                aria-valuenow={Math.round(currentValue)}
                aria-valuetext={formatValue(currentValue)}
                accessibilityActions={ACCESSIBILITY_ACTIONS}
                onAccessibilityAction={isDisabled ? undefined : handleAccessibilityAction}
                onLayout={handleLayout}
                style={[styles.slider, isDisabled && styles.disabled]}
            >
                <Track
                    fraction={fraction}
                    width={width}
                    gradient={gradient}
                    icon={icon}
                    hasValue={value !== undefined}
                />
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    slider: { minHeight: sizes.touchTarget, justifyContent: 'center' },
    disabled: { opacity: opacities.disabled },
    fillTrack: {
        height: sizes.control,
        borderRadius: radii.round,
        backgroundColor: colors.controlBackground,
        overflow: 'hidden',
    },
    fill: { height: sizes.control, justifyContent: 'center', overflow: 'hidden' },
    icon: { position: 'absolute', top: (sizes.control - sizes.icon) / 2, left: ICON_END_X - sizes.icon + 2 },
    grip: {
        position: 'absolute',
        right: spacing.gap,
        width: 4,
        height: 22,
        borderRadius: radii.round,
        backgroundColor: withAlpha(colors.onFillText, 0.45),
    },
    spectrum: { height: THUMB_SIZE, borderRadius: THUMB_SIZE / 2 },
    thumb: {
        position: 'absolute',
        width: THUMB_SIZE,
        height: THUMB_SIZE,
        borderRadius: radii.round,
        borderWidth: 4,
        borderColor: colors.primaryText,
        boxShadow: createGlowShadow(colors.screenBackground, 6),
    },
});
