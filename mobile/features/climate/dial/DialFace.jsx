import { useId } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { colors } from '../../../constants/theme';
import { getArcPath, getDialPoint, TRACK_WIDTH } from './dialGeometry';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const TICK_COUNT = 55;
const TICK_INSET = 17;
const TICK_LENGTH = 7;
const ROOM_MARKER_RADIUS = 4;
const TICK_FRACTIONS = Array.from({ length: TICK_COUNT }, (_, index) => index / (TICK_COUNT - 1));

function getTicksPath(fractions, radius, length) {
    const getTickPath = (fraction) => {
        const outer = getDialPoint(fraction, radius - TICK_INSET);
        const inner = getDialPoint(fraction, radius - TICK_INSET - length);
        return `M ${outer.x} ${outer.y} L ${inner.x} ${inner.y}`;
    };
    return fractions.map(getTickPath).join(' ');
}

/**
 * The track, the arc from `fromFraction` to `toFraction` (shared values; the dial's end where absent), the room's
 * marker and the ticks. Ticks within `activeSpan` show the distance that the room still has to go.
 */
export function DialFace({
    center,
    radius,
    fromFraction,
    toFraction,
    gradient,
    gradientSpan,
    roomFraction,
    activeSpan,
    activeColor,
}) {
    const gradientId = useId();
    const arcProps = useAnimatedProps(() => ({
        d: getArcPath(fromFraction?.get() ?? 0, toFraction?.get() ?? 1, radius),
    }));
    const activeTicks = activeSpan
        ? TICK_FRACTIONS.filter((tick) => tick >= activeSpan[0] && tick <= activeSpan[1])
        : [];
    const [gradientStart, gradientEnd] = gradientSpan.map((fraction) => getDialPoint(fraction, radius));
    const roomPoint = roomFraction === null ? null : getDialPoint(roomFraction, radius);

    return (
        <Svg width={2 * center} height={2 * center} viewBox={`${-center} ${-center} ${2 * center} ${2 * center}`}>
            <Defs>
                <LinearGradient
                    id={gradientId}
                    gradientUnits="userSpaceOnUse"
                    x1={gradientStart.x}
                    y1={gradientStart.y}
                    x2={gradientEnd.x}
                    y2={gradientEnd.y}
                >
                    {gradient.map((color, index) => (
                        <Stop key={color} offset={index / (gradient.length - 1)} stopColor={color} />
                    ))}
                </LinearGradient>
            </Defs>
            <G fill="none" strokeLinecap="round">
                <Path d={getArcPath(0, 1, radius)} stroke={colors.trackBackground} strokeWidth={TRACK_WIDTH} />
                <AnimatedPath animatedProps={arcProps} stroke={`url(#${gradientId})`} strokeWidth={TRACK_WIDTH} />
                <Path d={getTicksPath(TICK_FRACTIONS, radius, TICK_LENGTH)} stroke={colors.dialTick} strokeWidth={2} />
                {activeTicks.length > 0 && (
                    <Path d={getTicksPath(activeTicks, radius, 2 * TICK_LENGTH)} stroke={activeColor} strokeWidth={2} />
                )}
            </G>
            {roomPoint && (
                <Circle
                    cx={roomPoint.x}
                    cy={roomPoint.y}
                    r={ROOM_MARKER_RADIUS}
                    fill={colors.screenBackground}
                    stroke={colors.secondaryText}
                    strokeWidth={1.5}
                />
            )}
        </Svg>
    );
}
