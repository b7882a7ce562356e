import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, opacities, radii, sizes, spacing, withAlpha } from '../constants/theme';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const CHIP_HEIGHT = 26;

export const Chip = memo(function Chip({
    icon: Icon,
    label,
    color = colors.accentText,
    onPress,
    style,
    ...containerProps
}) {
    const chip = (
        <View style={[styles.chip, { backgroundColor: withAlpha(color, opacities.tint) }, style]}>
            {Icon && <Icon size={sizes.chipIcon} color={color} />}
            <Text variant="chip" color={color} numberOfLines={1} maxFontSizeMultiplier={1.5}>
                {label}
            </Text>
        </View>
    );

    if (!onPress) {
        return chip;
    }
    return (
        <PressableScale onPress={onPress} style={styles.touchTarget} {...containerProps}>
            {chip}
        </PressableScale>
    );
});

const styles = StyleSheet.create({
    chip: {
        minHeight: CHIP_HEIGHT,
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.tiny + 1,
        paddingHorizontal: 10,
        borderRadius: radii.round,
    },
    touchTarget: {
        minHeight: sizes.touchTarget,
        justifyContent: 'center',
        marginVertical: (CHIP_HEIGHT - sizes.touchTarget) / 2,
    },
});
