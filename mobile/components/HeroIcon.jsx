import { StyleSheet, View } from 'react-native';
import { colors, createGlowShadow, gradients, radii, withAlpha } from '../constants/theme';
import { GradientIcon } from './GradientIcon';

/** A large icon inside two rings. `size` is the outer ring's diameter. */
export function HeroIcon({ icon, gradient = gradients.brand, isInactive, size = 176, style }) {
    const fill = isInactive ? gradients.inactive : gradient;
    const innerRingSize = size * 0.73;

    return (
        <View aria-hidden style={[styles.ring, styles.outerRing, { width: size, height: size }, style]}>
            <View style={[styles.ring, styles.innerRing, { width: innerRingSize, height: innerRingSize }]}>
                <View style={[styles.glow, { boxShadow: createGlowShadow(fill[0], 36) }]}>
                    <GradientIcon icon={icon} gradient={fill} size={size * 0.47} />
                </View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    ring: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round, borderWidth: 1 },
    outerRing: { alignSelf: 'center', borderColor: withAlpha(colors.accentText, 0.1) },
    innerRing: { borderColor: withAlpha(colors.accentText, 0.22), backgroundColor: withAlpha(colors.accentText, 0.04) },
    glow: { borderRadius: radii.round },
});
