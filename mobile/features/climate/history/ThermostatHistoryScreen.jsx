import { MINUTE_MS } from '@ingle/domain/durations';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { PeriodControl } from '../../../components/charts/PeriodControl';
import { ErrorState } from '../../../components/ErrorState';
import { ListRow } from '../../../components/ListRow';
import { ListScreen } from '../../../components/ListScreen';
import { SectionHeader } from '../../../components/SectionHeader';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { radii } from '../../../constants/theme';
import { useHubPages } from '../../../hooks/useHubPages';
import { useHubQuery } from '../../../hooks/useHubQuery';
import { useLink } from '../../../hooks/useLink';
import { useSession } from '../../../hooks/useSession';
import { formatTime, formatTimestamp } from '../../../utils/formatTime';
import { HistoryFooter } from '../../devices/history/HistoryFooter';
import { HistoryPlaceholder } from '../../devices/history/HistoryPlaceholder';
import { ConnectionBanner } from '../../networks/ConnectionBanner';
import { ThermostatPageHeader } from '../ThermostatPageHeader';
import { TimeZoneNote } from '../TimeZoneNote';
import { describeLogEntry } from './describeLogEntry';
import { RuntimeSection } from './RuntimeSection';
import { TemperatureChart } from './TemperatureChart';

const CHART_SKELETON_HEIGHT = 240;

function ChartSection({ thermostat, period }) {
    const { id: resourceId, hubId } = thermostat.resource;
    const link = useLink(hubId);
    const {
        data: chart,
        error,
        refetch,
    } = useHubQuery(hubId, 'getThermostatChart', { resourceId, period }, { refetchInterval: MINUTE_MS });

    if (chart) {
        return (
            <>
                {chart.roomPoints.length > 0 && <TemperatureChart chart={chart} thermostat={thermostat} />}
                <RuntimeSection chart={chart} period={period} thermostat={thermostat} />
            </>
        );
    }
    if (link.state === 'offline') {
        return null;
    }
    return error ? (
        <ErrorState isCompact title="Couldn’t load the chart" error={error} onRetry={refetch} />
    ) : (
        <Skeleton height={CHART_SKELETON_HEIGHT} radius={radii.card} />
    );
}

export function ThermostatHistoryScreen({ thermostat }) {
    const { resource, timeZone, nowMs } = thermostat;
    const { userId } = useSession();
    const [period, setPeriod] = useState('day');
    const log = useHubPages(
        resource.hubId,
        'getThermostatLog',
        { resourceId: resource.id },
        { refetchInterval: MINUTE_MS, refetchOnMount: 'always' },
    );

    function renderEntry({ item: entry }) {
        const [time, day] = [formatTime(entry.at, timeZone), formatTimestamp(entry.at, nowMs, timeZone)];
        const timestamp = (
            <Text variant="caption" style={styles.timestamp}>
                {day === time ? time : `${day}\n${time}`}
            </Text>
        );
        return <ListRow {...describeLogEntry(entry, thermostat, userId)} detail={timestamp} />;
    }

    const listHeader = (
        <>
            <ConnectionBanner hubId={resource.hubId} />
            <PeriodControl value={period} onChange={setPeriod} />
            <TimeZoneNote thermostat={thermostat} />
            <ChartSection thermostat={thermostat} period={period} />
            <SectionHeader title="What changed" />
        </>
    );

    return (
        <ListScreen
            header={<ThermostatPageHeader title="History" resource={resource} />}
            isGrouped
            data={log.entries}
            keyExtractor={({ sequence }) => String(sequence)}
            renderItem={renderEntry}
            ListHeaderComponent={listHeader}
            ListEmptyComponent={<HistoryPlaceholder history={log} hubId={resource.hubId} />}
            ListFooterComponent={log.entries.length > 0 ? <HistoryFooter history={log} /> : null}
            onEndReached={log.isFetchNextPageError ? undefined : log.loadMore}
        />
    );
}

const styles = StyleSheet.create({
    timestamp: { textAlign: 'right' },
});
