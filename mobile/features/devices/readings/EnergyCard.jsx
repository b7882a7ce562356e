import { MINUTE_MS } from '@ingle/domain/durations';
import { useState } from 'react';
import { BarChart } from '../../../components/charts/BarChart';
import { useHubQuery } from '../../../hooks/useHubQuery';
import { formatEnergy } from '../../../utils/formatNumber';
import { joinDetails } from '../../../utils/formatText';
import { CHART_HEIGHT, ChartCard } from './ChartCard';
import { createEnergyBars } from './energyBars';

const LABELS_BY_PERIOD = { day: 'Energy today', week: 'Last 7 days', month: 'Last 30 days' };

/** The combined consumption of metering resources on one hub. */
export function EnergyCard({ hubId, resourceIds, siteName }) {
    const [period, setPeriod] = useState('day');
    const query = useHubQuery(hubId, 'getEnergy', { resourceIds, period }, { refetchInterval: MINUTE_MS });
    const label = joinDetails(siteName, LABELS_BY_PERIOD[period]);

    const chart = query.data?.totalKwh > 0 && (
        <BarChart
            key={period}
            label={`Energy used each ${period === 'day' ? 'hour' : 'day'}`}
            bars={createEnergyBars(query.data, period)}
            formatValue={formatEnergy}
            height={CHART_HEIGHT}
        />
    );

    return (
        <ChartCard
            hubId={hubId}
            label={label}
            value={query.data ? formatEnergy(query.data.totalKwh) : '– kWh'}
            period={period}
            onPeriodChange={setPeriod}
            query={query}
            chart={chart}
        />
    );
}
