import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';

/** A glow behind its parent's content. `ellipse` is `{ cx, cy, rx, ry }`, in points or percentages of the parent. */
export const RadialGlow = memo(function RadialGlow({ color, opacity = 1, ellipse }) {
    const gradientId = useId();
    return (
        <View aria-hidden style={styles.glow}>
            <Svg width="100%" height="100%">
                <Defs>
                    <RadialGradient id={gradientId}>
                        <Stop offset={0} stopColor={color} stopOpacity={opacity} />
                        <Stop offset={0.6} stopColor={color} stopOpacity={opacity * 0.33} />
                        <Stop offset={1} stopColor={color} stopOpacity={0} />
                    </RadialGradient>
                </Defs>
                <Ellipse {...ellipse} fill={`url(#${gradientId})`} />
            </Svg>
        </View>
    );
});

const styles = StyleSheet.create({
    glow: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
