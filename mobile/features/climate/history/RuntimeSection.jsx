import { listDirections } from '@ingle/domain/climate/setpoints';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@ingle/domain/durations';
import { getSum, roundToStep } from '@ingle/domain/numbers';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { BarChart } from '../../../components/charts/BarChart';
import { Row } from '../../../components/Row';
import { StatCard } from '../../../components/StatCard';
import { Text } from '../../../components/Text';
import { formatNumber, formatPercent } from '../../../utils/formatNumber';
import { formatDuration } from '../../../utils/formatTime';
import { getBarLabels } from '../../devices/readings/energyBars';
import { DIRECTION_APPEARANCES } from '../climateAppearance';

const MIN_NOTABLE_DIFFERENCE_MS = 5 * MINUTE_MS;
const PERIOD_NAMES = { day: 'today', week: 'in 7 days', month: 'in 30 days' };

const getTotalMs = ({ dailyRuntimes }) => getSum(dailyRuntimes.map(({ runtimeMs }) => runtimeMs));

/** `formatDuration` would give days, which read as calendar days. */
function formatRuntime(runtimeMs) {
    return runtimeMs >= DAY_MS
        ? `${formatNumber(runtimeMs / HOUR_MS)} h`
        : formatDuration(roundToStep(runtimeMs, MINUTE_MS));
}

function compareWithUsual(runtimeMs, usualRuntimeMs) {
    if (usualRuntimeMs === null) {
        return 'since midnight';
    }
    const differenceMs = Math.abs(runtimeMs - usualRuntimeMs);
    const comparison = `${formatRuntime(differenceMs)} ${runtimeMs < usualRuntimeMs ? 'less' : 'more'} than usual`;
    return differenceMs < MIN_NOTABLE_DIFFERENCE_MS ? 'about as usual' : comparison;
}

function getRuntimeStatistic(runtime, period) {
    const { dailyRuntimes, usualRuntimeMs } = runtime;
    if (period === 'day') {
        const { runtimeMs } = dailyRuntimes.at(-1);
        return { value: formatRuntime(runtimeMs), caption: compareWithUsual(runtimeMs, usualRuntimeMs) };
    }
    // Days before the first run may predate the thermostat, so they stay out of the average.
    const dayCount = dailyRuntimes.length - dailyRuntimes.findIndex(({ runtimeMs }) => runtimeMs > 0);
    return {
        value: formatRuntime(getTotalMs(runtime)),
        caption: `${formatRuntime(getTotalMs(runtime) / dayCount)} a day`,
    };
}

/** How long the equipment ran and how well it kept the target. */
export function RuntimeSection({ chart, period, thermostat: { mode, timeZone } }) {
    const usedDirections = Object.keys(DIRECTION_APPEARANCES).filter(
        (direction) => getTotalMs(chart[direction]) >= MINUTE_MS,
    );
    const directions = usedDirections.length > 0 ? usedDirections : [listDirections(mode)[0] ?? 'heating'];
    const hasDailyCharts = period !== 'day' || chart.roomPoints.length === 0;

    function renderDailyChart(direction) {
        const { label, color } = DIRECTION_APPEARANCES[direction];
        const title = `${label} hours per day`;
        const bars = chart[direction].dailyRuntimes.map(({ at, runtimeMs }) => ({
            value: runtimeMs / HOUR_MS,
            ...getBarLabels(at, period === 'month' ? 'month' : 'week', timeZone),
        }));
        return (
            <Card key={direction}>
                <Text variant="caption">{title}</Text>
                <BarChart
                    label={title}
                    bars={bars}
                    color={color}
                    formatValue={(hours) => formatRuntime(hours * HOUR_MS)}
                />
            </Card>
        );
    }

    return (
        <>
            <Row align="stretch" isWrapping>
                {directions.map((direction) => (
                    <StatCard
                        key={direction}
                        label={`${DIRECTION_APPEARANCES[direction].label} ${PERIOD_NAMES[period]}`}
                        {...getRuntimeStatistic(chart[direction], period)}
                        style={styles.statistic}
                    />
                ))}
                {chart.onTargetFraction !== null && (
                    <StatCard
                        label="On target"
                        value={formatPercent(chart.onTargetFraction * 100)}
                        caption="of your time at home"
                        style={styles.statistic}
                    />
                )}
            </Row>
            {hasDailyCharts && usedDirections.map(renderDailyChart)}
        </>
    );
}

const styles = StyleSheet.create({
    statistic: { flexGrow: 1, flexBasis: '40%' },
});
