import { MINUTE_MS } from '@ingle/domain/durations';
import { getMean } from '@ingle/domain/numbers';
import { convertFromCelsius } from '@ingle/domain/temperature';
import { useState } from 'react';
import { LineChart } from '../../../components/charts/LineChart';
import { colors } from '../../../constants/theme';
import { useHubQuery } from '../../../hooks/useHubQuery';
import { usePreferences } from '../../../hooks/usePreferences';
import { splitIntoChunks } from '../../../utils/arrays';
import { formatIlluminance, formatNumber, formatPercent, formatPower } from '../../../utils/formatNumber';
import { CHART_HEIGHT, ChartCard } from './ChartCard';

const CHART_STYLES = {
    temperature: { color: colors.heatAccent, formatValue: (degrees) => `${formatNumber(degrees, 1)}°` },
    humidity: { color: colors.statusInfo, formatValue: formatPercent },
    illuminance: { color: colors.lightingAccent, formatValue: formatIlluminance, formatAxisValue: formatNumber },
    meter: { color: colors.coolAccent, formatValue: formatPower, formatAxisValue: formatNumber },
    battery: { color: colors.accentText, formatValue: formatPercent, axisRange: [0, 100] },
};

const POINTS_PER_HALF_HOUR = 6;

/** A sensor reports less often than the hub samples a day, so the samples alone would be drawn as steps. */
function averageHalfHours(readings) {
    return splitIntoChunks(readings, POINTS_PER_HALF_HOUR).map((chunk) => ({
        at: getMean(chunk.map(({ at }) => at)),
        value: getMean(chunk.map(({ value }) => value)),
    }));
}

/** The current value and chart of a numeric reading of `resource`. */
export function SensorCard({ resource, measurement: { capability, label, text }, initialPeriod = 'day' }) {
    const { temperatureUnit } = usePreferences();
    const [period, setPeriod] = useState(initialPeriod);
    const query = useHubQuery(
        resource.hubId,
        'getSeries',
        { resourceId: resource.id, capability, period },
        { refetchInterval: MINUTE_MS },
    );
    const { color, ...chartProps } = CHART_STYLES[capability];
    const convertValue = (value) => (capability === 'temperature' ? convertFromCelsius(value, temperatureUnit) : value);
    const readings = query.data?.points ?? [];
    const isSmoothed = period === 'day' && capability !== 'meter';
    const points = (isSmoothed ? averageHalfHours(readings) : readings).map(({ at, value }) => ({
        timeMs: at,
        value: convertValue(value),
    }));

    const chart = points.length > 0 && (
        <LineChart
            key={period}
            label={`${label} over the last ${period}`}
            startMs={query.data.fromMs}
            endMs={query.data.toMs}
            series={[{ label, color, points, hasArea: true }]}
            height={CHART_HEIGHT}
            {...chartProps}
        />
    );

    return (
        <ChartCard
            hubId={resource.hubId}
            label={label}
            value={text}
            period={period}
            onPeriodChange={setPeriod}
            query={query}
            chart={chart}
        />
    );
}
