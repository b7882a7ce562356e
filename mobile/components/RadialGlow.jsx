import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

/** An elliptical glow that fills the box which `style` positions. */
export function RadialGlow({ color, opacity = 1, style }) {
    const gradientId = useId();
    return (
        <View aria-hidden style={[styles.glow, style]}>
            <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
                <Defs>
                    <RadialGradient id={gradientId}>
                        <Stop offset={0} stopColor={color} stopOpacity={opacity} />
                        <Stop offset={0.6} stopColor={color} stopOpacity={opacity * 0.33} />
                        <Stop offset={1} stopColor={color} stopOpacity={0} />
                    </RadialGradient>
                </Defs>
                <Rect width={100} height={100} fill={`url(#${gradientId})`} />
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    glow: { position: 'absolute', pointerEvents: 'none' },
});
