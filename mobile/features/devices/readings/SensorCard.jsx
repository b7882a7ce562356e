import { MINUTE_MS } from '@ingle/domain/durations';
import { convertFromCelsius } from '@ingle/domain/temperature';
import { useState } from 'react';
import { LineChart } from '../../../components/charts/LineChart';
import { colors } from '../../../constants/theme';
import { useHubQuery } from '../../../hooks/useHubQuery';
import { usePreferences } from '../../../hooks/usePreferences';
import { formatIlluminance, formatNumber, formatPercent, formatPower } from '../../../utils/formatNumber';
import { CHART_HEIGHT, ChartCard } from './ChartCard';

const CHART_STYLES = {
    temperature: { color: colors.heatAccent, formatValue: (degrees) => `${formatNumber(degrees, 1)}°` },
    humidity: { color: colors.statusInfo, formatValue: formatPercent },
    illuminance: { color: colors.lightingAccent, formatValue: formatIlluminance, formatAxisValue: formatNumber },
    meter: { color: colors.coolAccent, formatValue: formatPower, formatAxisValue: formatNumber },
};

/** The current value and chart of one of `listMeasurements(resource)`. */
export function SensorCard({ resource, measurement: { capability, label, text } }) {
    const { temperatureUnit } = usePreferences();
    const [period, setPeriod] = useState('day');
    const query = useHubQuery(
        resource.hubId,
        'getSeries',
        { resourceId: resource.id, capability, period },
        { refetchInterval: MINUTE_MS },
    );
    const { color, ...formatProps } = CHART_STYLES[capability];
    const convertValue = (value) => (capability === 'temperature' ? convertFromCelsius(value, temperatureUnit) : value);
    const points = query.data?.points.map(({ at, value }) => ({ timeMs: at, value: convertValue(value) })) ?? [];

    const chart = points.length > 0 && (
        <LineChart
            key={period}
            label={`${label} over the last ${period}`}
            startMs={query.data.fromMs}
            endMs={query.data.toMs}
            series={[{ label, color, points, hasArea: true }]}
            height={CHART_HEIGHT}
            {...formatProps}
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
