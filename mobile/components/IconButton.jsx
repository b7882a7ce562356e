import { Pressable, StyleSheet } from 'react-native';
import { colors, opacities, radii, sizes } from '../constants/theme';
import { useRepeatWhileHeld } from '../hooks/useRepeatWhileHeld';
import { showToast } from '../utils/toast';
import { PressableScale } from './PressableScale';

const BACKGROUND_COLORS = { default: colors.controlBackground, primary: colors.accentFill, plain: colors.transparent };

/** A round button. With a `disabledReason` it is disabled, and a tap shows the reason. */
export function IconButton({
    icon: Icon,
    label,
    variant = 'default',
    color,
    size = sizes.touchTarget,
    isDisabled,
    disabledReason,
    repeatsWhenHeld,
    onPress,
    style,
    ...pressableProps
}) {
    const isUnavailable = Boolean(isDisabled || disabledReason);
    const repeatProps = useRepeatWhileHeld(onPress, isUnavailable);
    const shape = { width: size, height: size, backgroundColor: BACKGROUND_COLORS[variant] };

    const button = (
        <PressableScale
            aria-label={label}
            accessibilityHint={disabledReason || undefined}
            isDisabled={isUnavailable}
            onPress={onPress}
            style={[styles.button, shape, isUnavailable && styles.disabled, style]}
            {...(repeatsWhenHeld && repeatProps)}
            {...pressableProps}
        >
            <Icon size={sizes.icon} color={color ?? (variant === 'plain' ? colors.mutedText : colors.primaryText)} />
        </PressableScale>
    );

    if (!disabledReason) {
        return button;
    }
    return (
        <Pressable
            accessible={false}
            tabIndex={-1}
            style={styles.reasonTarget}
            onPress={() => showToast(disabledReason)}
        >
            {button}
        </Pressable>
    );
}

const styles = StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
    disabled: { opacity: opacities.disabled },
    reasonTarget: { pointerEvents: 'box-only' },
});
