import { StyleSheet, View } from 'react-native';
import { colors, getContentColor, opacities, radii, sizes, spacing } from '../constants/theme';
import { useIsTextLarge } from '../hooks/useIsTextLarge';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

function Segment({ option, isSelected, isCompact, isInline, isDisabled, onPress }) {
    const { label, icon: Icon, color = colors.accentFill } = option;
    const isTextLarge = useIsTextLarge();
    const contentColor = isSelected ? getContentColor(color) : colors.secondaryText;

    return (
        <PressableScale
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            haptic="selection"
            isDisabled={isDisabled}
            onPress={onPress}
            style={[styles.touchTarget, !isInline && styles.stretched]}
        >
            <View style={[styles.segment, isSelected && { backgroundColor: color }]}>
                {Icon && !isTextLarge && <Icon size={sizes.smallIcon} color={contentColor} />}
                <Text
                    variant={isCompact ? 'chip' : 'link'}
                    weight={isSelected ? 'semiBold' : 'medium'}
                    color={contentColor}
                    numberOfLines={1}
                    adjustsFontSizeToFit
                    maxFontSizeMultiplier={1.3}
                >
                    {label}
                </Text>
            </View>
        </PressableScale>
    );
}

/** Pass `isInline` in a row: unlike a browser, Yoga gives the whole row to a view whose children grow. */
export function SegmentedControl({ label, options, value, onChange, isCompact, isInline, isDisabled, style }) {
    return (
        <View role="radiogroup" aria-label={label} style={[styles.track, isDisabled && styles.disabled, style]}>
            {options.map((option) => (
                <Segment
                    key={String(option.value)}
                    option={option}
                    isSelected={option.value === value}
                    isCompact={isCompact}
                    isInline={isInline}
                    isDisabled={isDisabled}
                    onPress={() => option.value !== value && onChange(option.value)}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    track: {
        flexDirection: 'row',
        paddingHorizontal: spacing.tiny,
        borderRadius: radii.round,
        backgroundColor: colors.controlBackground,
    },
    touchTarget: { flexShrink: 1, minWidth: sizes.touchTarget, paddingVertical: spacing.tiny },
    stretched: { flexGrow: 1 },
    segment: {
        minHeight: 38,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        paddingHorizontal: spacing.small,
        borderRadius: radii.round,
        overflow: 'hidden',
    },
    disabled: { opacity: opacities.disabled },
});
