import { clampNumber } from '@ingle/domain/numbers';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { colors, gradients } from '../constants/theme';

const BAR_HEIGHT = 6;

export function ProgressBar({ label, fraction, color, style }) {
    const percent = clampNumber(fraction, 0, 1) * 100;
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(percent)}
            style={[styles.bar, styles.track, style]}
        >
            <LinearGradient
                colors={color ? [color, color] : gradients.brand}
                start={{ x: 0, y: 0 }}
                end={{ x: 1, y: 0 }}
                style={[styles.bar, { width: `${percent}%` }]}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
    track: { backgroundColor: colors.trackBackground, overflow: 'hidden' },
});
