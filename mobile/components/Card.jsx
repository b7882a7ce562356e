import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, withAlpha } from '../constants/theme';
import { PressableScale } from './PressableScale';
import { useSurfaceColor } from './SheetContext';

/** `tint` colours the fill and the border; `glow` adds a gradient that fades out from the left edge. */
export function Card({ tint, glow, style, children, ...containerProps }) {
    const backgroundColor = useSurfaceColor();
    const Container = containerProps.onPress ? PressableScale : View;
    const tintStyle = tint && { backgroundColor: withAlpha(tint, 0.1), borderColor: withAlpha(tint, 0.28) };

    return (
        <Container style={[styles.card, { backgroundColor }, tintStyle, style]} {...containerProps}>
            {Boolean(glow) && (
                <LinearGradient
                    colors={[withAlpha(glow, 0.2), withAlpha(glow, 0)]}
                    start={{ x: 0, y: 0.35 }}
                    end={{ x: 0.65, y: 0.65 }}
                    style={styles.glow}
                />
            )}
            {children}
        </Container>
    );
}

const styles = StyleSheet.create({
    card: {
        gap: spacing.gap,
        padding: spacing.card,
        borderRadius: radii.card,
        borderWidth: 1,
        borderColor: colors.cardBorder,
        overflow: 'hidden',
    },
    glow: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
