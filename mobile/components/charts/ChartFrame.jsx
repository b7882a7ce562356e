import { clampNumber } from '@ingle/domain/numbers';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line } from 'react-native-svg';
import { colors, radii, spacing, typography } from '../../constants/theme';
import { useElementWidth } from '../../hooks/useElementWidth';
import { Text } from '../Text';

const LABEL_HEIGHT = typography.labelSmall.lineHeight;
const LABEL_CHARACTER_WIDTH = 7.5;
const X_LABEL_WIDTH = 56;
const READOUT_WIDTH = 132;

function AxisLabel({ style, ...textProps }) {
    return (
        <Text
            variant="labelSmall"
            weight="regular"
            allowFontScaling={false}
            style={[styles.label, style]}
            {...textProps}
        />
    );
}

/** Stays on the side of the plot that the finger is not on. */
function Readout({ title, lines, fraction, plot }) {
    const left = fraction > 0.5 ? plot.left : plot.right - READOUT_WIDTH;
    return (
        <View style={[styles.readout, { left }]}>
            <Text variant="labelSmall" maxFontSizeMultiplier={1.2}>
                {title}
            </Text>
            {lines.map(({ text, color }) => (
                <Text key={text} variant="chip" color={color} maxFontSizeMultiplier={1.2}>
                    {text}
                </Text>
            ))}
        </View>
    );
}

/**
 * The axes, touch handling and read-out of a chart. Horizontal positions are fractions of the plot's width.
 * `renderPlot` receives the plot's edges and its `getX(fraction)` and `getY(value)`, and returns SVG elements.
 */
export function ChartFrame({
    label,
    summary,
    height,
    valueTicks,
    formatAxisValue,
    xTicks,
    readout,
    onSelect,
    renderPlot,
}) {
    const [width, handleLayout] = useElementWidth();
    const valueLabels = valueTicks.map((tick) => formatAxisValue(tick));
    const left = Math.max(...valueLabels.map((text) => text.length)) * LABEL_CHARACTER_WIDTH + spacing.gap;
    const [right, top, bottom] = [width - spacing.tiny, LABEL_HEIGHT / 2, height - LABEL_HEIGHT - spacing.small];
    const getX = (fraction) => left + fraction * (right - left);
    const getY = (value) => bottom - ((value - valueTicks[0]) / (valueTicks.at(-1) - valueTicks[0])) * (bottom - top);
    const plot = { left, right, top, bottom, getX, getY };

    const getTouchFraction = ({ x }) => clampNumber((x - left) / (right - left), 0, 1);
    const isOnSelection = ({ x }) => readout && Math.abs(x - getX(readout.fraction)) < spacing.tiny;
    const pan = Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-spacing.small, spacing.small])
        .failOffsetY([-spacing.card, spacing.card])
        .onUpdate((event) => onSelect(getTouchFraction(event)))
        .onEnd(() => onSelect(null));
    const tap = Gesture.Tap()
        .runOnJS(true)
        .maxDistance(spacing.small)
        .onStart((event) => onSelect(isOnSelection(event) ? null : getTouchFraction(event)));

    return (
        <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
            <View
                accessible
                role="img"
                aria-label={label}
                accessibilityHint={summary}
                onLayout={handleLayout}
                style={{ height }}
            >
                {right > left && (
                    <Svg width={width} height={height}>
                        {valueTicks.map((tick) => (
                            <Line
                                key={tick}
                                x1={left}
                                x2={right}
                                y1={getY(tick)}
                                y2={getY(tick)}
                                stroke={colors.cardBorder}
                            />
                        ))}
                        {renderPlot(plot)}
                    </Svg>
                )}
                {valueTicks.map((tick, index) => (
                    <AxisLabel key={tick} style={{ top: getY(tick) - LABEL_HEIGHT / 2 }}>
                        {valueLabels[index]}
                    </AxisLabel>
                ))}
                {right > left &&
                    xTicks.map((tick) => (
                        <AxisLabel
                            key={tick.fraction}
                            isCentered
                            style={[styles.xLabel, { left: getX(tick.fraction) }]}
                        >
                            {tick.label}
                        </AxisLabel>
                    ))}
                {readout && <Readout {...readout} plot={plot} />}
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    label: { position: 'absolute' },
    xLabel: { bottom: 0, width: X_LABEL_WIDTH, marginLeft: -X_LABEL_WIDTH / 2 },
    readout: {
        position: 'absolute',
        width: READOUT_WIDTH,
        gap: spacing.hairline,
        padding: spacing.small,
        borderRadius: radii.small,
        borderWidth: 1,
        borderColor: colors.strongBorder,
        backgroundColor: colors.elevatedBackground,
        pointerEvents: 'none',
    },
});
