import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, opacities, radii, sizes, spacing, withAlpha } from '../constants/theme';
import { useIsTextLarge } from '../hooks/useIsTextLarge';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

/** A selectable pill, or with `isLarge` a shortcut such as a scene. */
export function Pill({
    icon: Icon,
    label,
    color = colors.accentText,
    isSelected,
    isLarge,
    isLoading,
    isDisabled,
    style,
    ...pressableProps
}) {
    const isTextLarge = useIsTextLarge();
    const isEmphasized = isSelected || isLarge;
    const selectedStyle = isSelected && { backgroundColor: withAlpha(color, 0.18), borderColor: color };

    return (
        <PressableScale
            aria-label={label}
            aria-busy={isLoading}
            isDisabled={isDisabled}
            style={[styles.pill, isLarge && styles.large, selectedStyle, isDisabled && styles.disabled, style]}
            {...pressableProps}
        >
            {isLoading && <ActivityIndicator aria-hidden color={color} />}
            {Icon && !isLoading && (
                <View>
                    <Icon
                        size={isLarge ? sizes.icon : sizes.smallIcon}
                        color={isEmphasized ? color : colors.secondaryText}
                    />
                </View>
            )}
            <Text
                variant={isLarge ? 'body' : 'link'}
                weight="medium"
                color={isEmphasized ? colors.primaryText : colors.secondaryText}
                numberOfLines={isLarge || isTextLarge ? 2 : 1}
            >
                {label}
            </Text>
        </PressableScale>
    );
}

const styles = StyleSheet.create({
    pill: {
        minHeight: sizes.touchTarget,
        minWidth: 64,
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.small,
        paddingHorizontal: spacing.card,
        borderRadius: radii.round,
        borderWidth: 1,
        borderColor: colors.transparent,
        backgroundColor: colors.controlBackground,
    },
    large: {
        minHeight: sizes.control,
        justifyContent: 'flex-start',
        gap: 10,
        borderColor: colors.cardBorder,
        backgroundColor: colors.cardBackground,
    },
    disabled: { opacity: opacities.disabled },
});
