import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors, durations, sizes, spacing, withAlpha } from '../constants/theme';
import { useDelayedFlag } from '../hooks/useDelayedFlag';
import { Card } from './Card';
import { IconCircle } from './IconCircle';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const TILE_PADDING = 14;
const ICON_SIZE = 40;
const ICON_OFFSET = TILE_PADDING + 1 - (sizes.touchTarget - ICON_SIZE) / 2;

function LevelFill({ fraction, color }) {
    const scaleStyle = useAnimatedStyle(() => ({
        transform: [{ scaleX: withTiming(fraction, { duration: durations.stateChangeMs }) }],
    }));
    return <Animated.View style={[styles.fill, { backgroundColor: withAlpha(color, 0.12) }, scaleStyle]} />;
}

/** A grid tile. The icon and `corner` overlay the card as siblings, so that each can be a separate control. */
export function Tile({
    icon,
    color = colors.accentText,
    isActive,
    title,
    status,
    statusColor,
    corner,
    fillFraction,
    isOffline,
    isPending,
    onIconPress,
    iconLabel,
    iconProps,
    style,
    ...cardProps
}) {
    const isSlow = useDelayedFlag(isPending);
    const iconCircle = (
        <IconCircle
            icon={icon}
            color={isOffline ? colors.mutedText : color}
            size={ICON_SIZE}
            isFilled={isActive && !isOffline}
            isLoading={isSlow}
        />
    );

    return (
        <View style={[styles.tile, style]}>
            <Card
                aria-label={`${title}, ${status}`}
                aria-busy={Boolean(isPending)}
                style={[styles.card, isOffline && styles.offline]}
                {...cardProps}
            >
                {fillFraction !== undefined && <LevelFill fraction={fillFraction} color={color} />}
                <Text variant="subtitle" numberOfLines={2}>
                    {title}
                </Text>
                <Text variant="caption" color={statusColor} numberOfLines={2}>
                    {status}
                </Text>
            </Card>
            {onIconPress ? (
                <PressableScale
                    aria-label={iconLabel}
                    onPress={onIconPress}
                    style={[styles.icon, iconProps?.isDisabled && styles.passive]}
                    {...iconProps}
                >
                    {iconCircle}
                </PressableScale>
            ) : (
                <View style={[styles.icon, styles.passive]}>{iconCircle}</View>
            )}
            {Boolean(corner) && (
                <View style={[styles.corner, corner.props.onPress ? styles.cornerButton : styles.passive]}>
                    {corner}
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    tile: { flexGrow: 1 },
    card: { flexGrow: 1, gap: 1, padding: TILE_PADDING, paddingTop: TILE_PADDING + ICON_SIZE + spacing.small },
    offline: { backgroundColor: colors.transparent, borderStyle: 'dashed', borderColor: colors.strongBorder },
    fill: { position: 'absolute', inset: 0, transformOrigin: 'left' },
    icon: {
        position: 'absolute',
        top: ICON_OFFSET,
        left: ICON_OFFSET,
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
    },
    corner: { position: 'absolute', top: TILE_PADDING + 1, right: TILE_PADDING },
    cornerButton: { top: spacing.tiny, right: spacing.tiny },
    passive: { pointerEvents: 'none' },
});
