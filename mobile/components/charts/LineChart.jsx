import { clampNumber } from '@ingle/domain/numbers';
import { useState } from 'react';
import { Line, Rect } from 'react-native-svg';
import { colors } from '../../constants/theme';
import { formatDayOfMonth, formatTime, getPhoneTimeZone } from '../../utils/formatTime';
import { Column } from '../Column';
import { ChartFrame } from './ChartFrame';
import { ChartLegend } from './ChartLegend';
import { getTimeTicks, getValueTicks } from './chartScales';
import { findPointAt } from './linePaths';
import { LineSeries } from './LineSeries';

const BAND_OPACITY = 0.2;
const MIN_TICK_STEP = 1;

/**
 * Series of `{ timeMs, value }`, oldest first, over shaded `bands`. A null value is a gap in the line.
 * The value axis spans `axisRange`, which is `[min, max]` and defaults to the range of the values.
 */
export function LineChart({
    label,
    startMs,
    endMs,
    timeZone = getPhoneTimeZone(),
    series,
    bands = [],
    axisRange,
    formatValue,
    formatAxisValue = formatValue,
    height = 176,
}) {
    const [selectedFraction, setSelectedFraction] = useState(null);
    const values = series.flatMap(({ points }) => points.map(({ value }) => value)).filter(Number.isFinite);
    const [minValue, maxValue] = values.length > 0 ? [Math.min(...values), Math.max(...values)] : [0, 0];
    const [axisMin, axisMax] = axisRange ?? [minValue, maxValue];
    const lastTimeMs = Math.max(startMs, ...series.map(({ points }) => points.at(-1)?.timeMs ?? startMs));
    const selectedMs =
        selectedFraction === null ? null : Math.min(startMs + selectedFraction * (endMs - startMs), lastTimeMs);
    const hasLegend = series.length + bands.length > 1;
    const getFraction = (timeMs) => clampNumber((timeMs - startMs) / (endMs - startMs), 0, 1);

    function getReadout() {
        const seriesLines = series.flatMap(({ label: name, points, color }) => {
            const value = findPointAt(points, selectedMs)?.value;
            return Number.isFinite(value)
                ? { color, text: hasLegend ? `${name} ${formatValue(value)}` : formatValue(value) }
                : [];
        });
        const bandLines = bands
            .filter(({ intervals }) =>
                intervals.some((interval) => interval.startMs <= selectedMs && selectedMs < interval.endMs),
            )
            .map(({ label: text, color }) => ({ text, color }));
        const lines = [...seriesLines, ...bandLines];
        return {
            fraction: getFraction(selectedMs),
            title: `${formatDayOfMonth(selectedMs, timeZone)}, ${formatTime(selectedMs, timeZone)}`,
            lines: lines.length > 0 ? lines : [{ text: 'No reading' }],
        };
    }

    function getMarkedPoint({ points, isStep }) {
        return isStep ? undefined : findPointAt(points, selectedMs ?? lastTimeMs);
    }

    function renderPlot({ top, bottom, getX: getFractionX, getY }) {
        const getX = (timeMs) => getFractionX(getFraction(timeMs));
        const renderBand = ({ label: name, color, intervals }) =>
            intervals.map((interval) => (
                <Rect
                    key={`${name}-${interval.startMs}`}
                    x={getX(interval.startMs)}
                    y={top}
                    width={getX(interval.endMs) - getX(interval.startMs)}
                    height={bottom - top}
                    fill={color}
                    opacity={BAND_OPACITY * (interval.intensity ?? 1)}
                />
            ));
        return (
            <>
                {bands.flatMap(renderBand)}
                {selectedMs !== null && (
                    <Line x1={getX(selectedMs)} x2={getX(selectedMs)} y1={top} y2={bottom} stroke={colors.mutedText} />
                )}
                {series.map((oneSeries) => (
                    <LineSeries
                        key={oneSeries.label}
                        series={oneSeries}
                        lastTimeMs={lastTimeMs}
                        markedPoint={getMarkedPoint(oneSeries)}
                        getX={getX}
                        getY={getY}
                        baselineY={bottom}
                    />
                ))}
            </>
        );
    }

    return (
        <Column>
            <ChartFrame
                label={label}
                summary={`Between ${formatValue(minValue)} and ${formatValue(maxValue)}`}
                height={height}
                valueTicks={getValueTicks(axisMin, axisMax, MIN_TICK_STEP)}
                formatAxisValue={formatAxisValue}
                xTicks={getTimeTicks(startMs, endMs, timeZone).map((tick) => ({
                    ...tick,
                    fraction: getFraction(tick.timeMs),
                }))}
                readout={selectedMs === null ? undefined : getReadout()}
                onSelect={setSelectedFraction}
                renderPlot={renderPlot}
            />
            {hasLegend && <ChartLegend series={series} bands={bands} />}
        </Column>
    );
}
