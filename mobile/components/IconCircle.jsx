import { memo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, createGlowShadow, getContentColor, opacities, radii, sizes, withAlpha } from '../constants/theme';

const ICON_SIZE_RATIO = sizes.icon / sizes.touchTarget;

/** An icon on a tint of `color`, or on `color` itself with a glow when `isFilled`. */
export const IconCircle = memo(function IconCircle({
    icon: Icon,
    color = colors.accentText,
    size = sizes.touchTarget,
    isFilled,
    isLoading,
    style,
    children,
}) {
    const contentColor = isFilled ? getContentColor(color) : color;
    const fill = isFilled
        ? { backgroundColor: color, boxShadow: createGlowShadow(color) }
        : { backgroundColor: withAlpha(color, opacities.tint) };

    return (
        <View aria-hidden style={[styles.circle, { width: size, height: size }, fill, style]}>
            {isLoading && <ActivityIndicator color={contentColor} />}
            {Icon && !isLoading && <Icon size={size * ICON_SIZE_RATIO} color={contentColor} />}
            {children}
        </View>
    );
});

const styles = StyleSheet.create({
    circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
