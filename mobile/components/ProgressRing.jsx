import { clampNumber } from '@ingle/domain/numbers';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';
import { colors, gradients, withAlpha } from '../constants/theme';

const STROKE_WIDTH = 10;

/** A ring filled clockwise from the top, around `children`. */
export function ProgressRing({ label, fraction, size = 210, children }) {
    const gradientId = useId();
    const filledFraction = clampNumber(fraction, 0, 1);
    const radius = (size - STROKE_WIDTH) / 2;
    const circumference = 2 * Math.PI * radius;
    const ring = { cx: size / 2, cy: size / 2, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };

    return (
        <View
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(filledFraction * 100)}
            style={[styles.ring, { width: size, height: size }]}
        >
            <View style={styles.drawing}>
                <Svg width={size} height={size}>
                    <Defs>
                        <LinearGradient id={gradientId} x1="0" y1="1" x2="0" y2="0">
                            {gradients.brand.map((color, index) => (
                                <Stop key={color} offset={index / (gradients.brand.length - 1)} stopColor={color} />
                            ))}
                        </LinearGradient>
                    </Defs>
                    <Circle {...ring} r={radius * 0.76} fill={withAlpha(colors.accentFill, 0.1)} />
                    <Circle {...ring} stroke={colors.trackBackground} />
                    <Circle
                        {...ring}
                        stroke={`url(#${gradientId})`}
                        strokeLinecap="round"
                        strokeDasharray={[filledFraction * circumference, circumference]}
                    />
                </Svg>
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
    drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
