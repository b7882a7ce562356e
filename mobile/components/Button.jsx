import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, opacities, radii, sizes, spacing } from '../constants/theme';
import { useIsTextExtraLarge } from '../hooks/useIsTextExtraLarge';
import { Column } from './Column';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const VARIANTS = {
    primary: { backgroundColor: colors.accentFill, color: colors.primaryText },
    secondary: { backgroundColor: colors.controlBackground, color: colors.primaryText },
    destructive: { backgroundColor: colors.statusAlert, color: colors.onFillText },
    text: { color: colors.accentText },
    destructiveText: { color: colors.statusAlert },
};

export function Button({
    label,
    icon: Icon,
    variant = 'primary',
    isCompact,
    isLoading,
    isDisabled,
    disabledReason,
    style,
    ...pressableProps
}) {
    const { backgroundColor, color } = VARIANTS[variant];
    const isTextExtraLarge = useIsTextExtraLarge();
    const isSmall = isCompact || !backgroundColor;
    const isUnavailable = Boolean(isDisabled || disabledReason);

    return (
        <Column gap={spacing.small} style={style}>
            <PressableScale
                aria-label={label}
                aria-busy={isLoading}
                isDisabled={isUnavailable || isLoading}
                style={[styles.button, isSmall && styles.small, { backgroundColor }, isUnavailable && styles.disabled]}
                {...pressableProps}
            >
                {isLoading && <ActivityIndicator aria-hidden color={color} />}
                {Icon && !isLoading && !isTextExtraLarge && (
                    <Icon size={isSmall ? sizes.smallIcon : sizes.icon} color={color} />
                )}
                <Text variant={isSmall ? 'link' : 'subtitle'} color={color} isCentered>
                    {label}
                </Text>
            </PressableScale>
            {Boolean(disabledReason) && (
                <Text variant="caption" isCentered>
                    {disabledReason}
                </Text>
            )}
        </Column>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: sizes.control,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.small,
        paddingHorizontal: spacing.card,
        paddingVertical: spacing.small,
        borderRadius: radii.round,
    },
    small: { minHeight: sizes.touchTarget },
    disabled: { opacity: opacities.disabled },
});
