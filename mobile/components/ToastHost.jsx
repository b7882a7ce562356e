import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { colors, createGlowShadow, durations, radii, sizes, spacing } from '../constants/theme';
import { useScreenInsets } from '../hooks/useScreenInsets';
import { hideToast, useToastStore } from '../utils/toast';
import { CircleAlert, CircleCheck, Info } from './icons';
import { Text } from './Text';

const TONES = {
    info: { icon: Info, color: colors.accentText, durationMs: 4000 },
    success: { icon: CircleCheck, color: colors.statusGood, durationMs: 2500 },
    error: { icon: CircleAlert, color: colors.statusAlert, durationMs: 6000 },
};

/** Draws the current toast at the top of the screen, where neither a sheet nor the keyboard covers it. */
export function ToastHost() {
    const toast = useToastStore((state) => state.toast);
    const { top } = useScreenInsets();

    useEffect(() => {
        if (!toast) {
            return undefined;
        }
        const timeout = setTimeout(hideToast, TONES[toast.tone].durationMs);
        return () => clearTimeout(timeout);
    }, [toast]);

    if (!toast) {
        return null;
    }
    const { icon: Icon, color } = TONES[toast.tone];
    return (
        <View style={[styles.host, { top }]}>
            <Animated.View
                key={toast.message}
                role="status"
                entering={FadeInUp.duration(durations.stateChangeMs)}
                style={styles.toast}
            >
                <View>
                    <Icon size={sizes.icon} color={color} />
                </View>
                <Text color={colors.primaryText}>{toast.message}</Text>
            </Animated.View>
        </View>
    );
}

const styles = StyleSheet.create({
    host: {
        position: 'absolute',
        left: spacing.gap,
        right: spacing.gap,
        alignItems: 'center',
        pointerEvents: 'none',
    },
    toast: {
        width: '100%',
        maxWidth: 480,
        minHeight: sizes.control,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.gap,
        paddingHorizontal: spacing.card,
        paddingVertical: spacing.gap,
        borderRadius: radii.card,
        borderWidth: 1,
        borderColor: colors.strongBorder,
        backgroundColor: colors.elevatedBackground,
        boxShadow: createGlowShadow(colors.screenBackground),
    },
});
