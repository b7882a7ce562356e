import { useState } from 'react';
import { Rect } from 'react-native-svg';
import { colors, radii } from '../../constants/theme';
import { formatNumber } from '../../utils/formatNumber';
import { ChartFrame } from './ChartFrame';
import { getValueTicks } from './chartScales';

const BAR_WIDTH_RATIO = 0.66;
const MAX_BAR_WIDTH = 28;
const MIN_BAR_HEIGHT = 2;
const MIN_TICK_STEP = 0.05;

export function BarChart({ label, bars, formatValue, color = colors.accentFill, height = 124 }) {
    const [selectedFraction, setSelectedFraction] = useState(null);
    const selectedIndex =
        selectedFraction === null ? -1 : Math.min(Math.floor(selectedFraction * bars.length), bars.length - 1);
    const selectedBar = bars[selectedIndex];
    const getCenterFraction = (index) => (index + 0.5) / bars.length;

    function getBarColor(bar) {
        if (bar === selectedBar) {
            return colors.primaryText;
        }
        return bar.isHighlighted ? colors.coolAccent : color;
    }

    function renderBars({ left, right, bottom, getX, getY }) {
        const width = Math.min(((right - left) / bars.length) * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
        return bars.map((bar, index) => {
            const isVisible = bar.value > 0 || bar.isHighlighted || bar === selectedBar;
            const barHeight = Math.max(bottom - getY(bar.value), MIN_BAR_HEIGHT);
            const x = getX(getCenterFraction(index)) - width / 2;
            return (
                isVisible && (
                    <Rect
                        key={index}
                        x={x}
                        y={bottom - barHeight}
                        width={width}
                        height={barHeight}
                        rx={Math.min(radii.tiny, width / 3)}
                        fill={getBarColor(bar)}
                    />
                )
            );
        });
    }

    return (
        <ChartFrame
            label={label}
            summary={bars.map((bar) => `${bar.label}: ${formatValue(bar.value)}`).join(', ')}
            height={height}
            valueTicks={getValueTicks(0, Math.max(0, ...bars.map(({ value }) => value)), MIN_TICK_STEP)}
            formatAxisValue={(value) => formatNumber(value, 2)}
            xTicks={bars
                .map((bar, index) => ({ fraction: getCenterFraction(index), label: bar.axisLabel }))
                .filter((tick) => tick.label)}
            readout={
                selectedBar && {
                    fraction: selectedFraction,
                    title: selectedBar.label,
                    lines: [{ text: formatValue(selectedBar.value) }],
                }
            }
            onSelect={setSelectedFraction}
            renderPlot={renderBars}
        />
    );
}
