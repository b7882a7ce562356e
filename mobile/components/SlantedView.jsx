import { StyleSheet, View } from 'react-native';

const SHEAR = Math.tan((8 * Math.PI) / 180);

// The singular value decomposition of the shear: a rotation, a stretch and another rotation.
const STRETCH = (SHEAR + Math.hypot(SHEAR, 2)) / 2;
const INNER_RADIANS = Math.atan(STRETCH);
const OUTER_RADIANS = INNER_RADIANS - Math.PI / 2;

/** Draws `children` as `skewX: '-8deg'` would. Android cannot skew a view, but two nested views can rotate and scale. */
export function SlantedView({ children }) {
    return (
        <View style={styles.outer}>
            <View style={styles.inner}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    outer: {
        flexShrink: 1,
        transform: [{ rotate: `${OUTER_RADIANS}rad` }, { scaleX: STRETCH }, { scaleY: 1 / STRETCH }],
    },
    inner: { transform: [{ rotate: `${INNER_RADIANS}rad` }] },
});
