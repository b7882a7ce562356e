import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ChevronsRight } from '../../../components/icons';
import { Text } from '../../../components/Text';
import { colors, durations, opacities, radii, sizes, spacing, withAlpha } from '../../../constants/theme';
import { useElementWidth } from '../../../hooks/useElementWidth';

const THUMB_SIZE = 54;
const TRACK_INSET = 5;
const CONFIRM_FRACTION = 0.9;
const RETURN_TIMING = { duration: durations.stateChangeMs };

/** Calls `onConfirm` when its thumb is released at the end of the track. A screen reader activates it directly. */
export function SlideToConfirm({ label, actionLabel, isBusy, isDisabled, onConfirm }) {
    const [width, handleLayout] = useElementWidth();
    const offset = useSharedValue(0);
    const maxOffset = Math.max(width - THUMB_SIZE - 2 * TRACK_INSET, THUMB_SIZE);
    const isEnabled = !isDisabled && !isBusy;
    const activateControl = () => isEnabled && onConfirm();

    const pan = Gesture.Pan()
        .enabled(isEnabled)
        .activeOffsetX(spacing.tiny)
        .onUpdate(({ translationX }) => offset.set(Math.min(Math.max(translationX, 0), maxOffset)))
        .onEnd((_event, isReleased) => {
            if (isReleased && offset.get() >= maxOffset * CONFIRM_FRACTION) {
                scheduleOnRN(onConfirm);
            }
            offset.set(withTiming(0, RETURN_TIMING));
        });
    const trailStyle = useAnimatedStyle(() => ({ width: THUMB_SIZE + offset.get() }));
    const labelStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / maxOffset }));

    return (
        <View
            accessible
            role="button"
            aria-label={label}
            aria-disabled={!isEnabled}
            aria-busy={isBusy}
            accessibilityActions={[{ name: 'activate', label: actionLabel }]}
            onAccessibilityAction={activateControl}
            // A double tap in VoiceOver does not send the 'activate' action.
            onAccessibilityTap={activateControl}
            onLayout={handleLayout}
            style={[styles.track, isDisabled && styles.disabled]}
        >
            <Animated.View style={[styles.label, labelStyle]}>
                <Text
                    variant="subtitle"
                    weight="medium"
                    color={colors.secondaryText}
                    selectable={false}
                    maxFontSizeMultiplier={1.4}
                >
                    {label}
                </Text>
            </Animated.View>
            <GestureDetector gesture={pan}>
                <Animated.View style={[styles.trail, trailStyle]}>
                    <View style={[styles.thumb, isDisabled && styles.disabledThumb]}>
                        {isBusy ? (
                            <ActivityIndicator aria-hidden color={colors.primaryText} />
                        ) : (
                            <ChevronsRight size={sizes.icon} color={colors.primaryText} />
                        )}
                    </View>
                </Animated.View>
            </GestureDetector>
        </View>
    );
}

const styles = StyleSheet.create({
    track: {
        padding: TRACK_INSET - 1,
        borderRadius: radii.round,
        borderWidth: 1,
        borderColor: colors.cardBorder,
        backgroundColor: colors.cardBackground,
    },
    label: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
    trail: { alignItems: 'flex-end', borderRadius: radii.round, backgroundColor: withAlpha(colors.accentFill, 0.3) },
    thumb: {
        width: THUMB_SIZE,
        height: THUMB_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.round,
        backgroundColor: colors.accentFill,
    },
    disabledThumb: { backgroundColor: colors.toggleTrack },
    disabled: { opacity: opacities.disabled },
});
