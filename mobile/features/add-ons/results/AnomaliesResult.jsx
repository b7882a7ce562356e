import { HOURLY_SERIES } from '@ingle/domain/add-ons/hourlySeries';
import { HOUR_MS } from '@ingle/domain/durations';
import { convertFromCelsius, convertToCelsius } from '@ingle/domain/temperature';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { LineChart } from '../../../components/charts/LineChart';
import { EmptyState } from '../../../components/EmptyState';
import { CircleCheck, Info } from '../../../components/icons';
import { Note } from '../../../components/Note';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { colors, spacing } from '../../../constants/theme';
import { useNetwork } from '../../../hooks/useNetwork';
import { usePreferences } from '../../../hooks/usePreferences';
import { formatCount } from '../../../utils/formatText';
import { formatDate, formatDuration, formatTime } from '../../../utils/formatTime';
import { describeAttribute, describeValue } from '../../devices/describeValue';
import { DeviceRow } from '../DeviceRow';

// An add-on's times are the home's wall-clock times. Read and shown as UTC, they appear unchanged.
const DISPLAY_TIME_ZONE = 'UTC';
const parseWallClockTime = (localDateTime) => Date.parse(`${localDateTime}Z`);

function AnomalyCard({ anomaly: { resourceId, series, startsAt, hourCount, value, usualValue, points } }) {
    const { getPath } = useNetwork();
    const { temperatureUnit } = usePreferences();
    const reference = HOURLY_SERIES[series];
    // With 'C' the conversions change nothing.
    const chartUnit = series === 'temperatureC' ? temperatureUnit : 'C';
    const startMs = parseWallClockTime(startsAt);
    const durationMs = hourCount * HOUR_MS;

    const formatReading = (reading) => describeValue({ ...reference, value: reading }, { temperatureUnit });
    const listChartPoints = (field) =>
        points.map((point) => ({
            timeMs: parseWallClockTime(point.at) + HOUR_MS / 2,
            value: convertFromCelsius(point[field], chartUnit),
        }));

    return (
        <Card style={styles.card}>
            <DeviceRow
                resourceId={resourceId}
                style={styles.device}
                onPress={() => router.push(getPath(`resources/${resourceId}`))}
            />
            <Text variant="bodyLarge">
                {describeAttribute(reference)} {value > usualValue ? 'rose' : 'fell'} to{' '}
                <Text variant="bodyLarge" weight="bold" color={colors.statusWarning}>
                    {formatReading(value)}
                </Text>
                .{'\n'}It’s usually {formatReading(usualValue)} at that hour.
            </Text>
            <Text variant="caption">
                {formatDate(startMs, DISPLAY_TIME_ZONE)}, from {formatTime(startMs, DISPLAY_TIME_ZONE)} for about{' '}
                {formatDuration(durationMs)}
            </Text>
            <LineChart
                label={`${describeAttribute(reference)} compared with the usual`}
                startMs={parseWallClockTime(points[0].at)}
                endMs={parseWallClockTime(points.at(-1).at) + HOUR_MS}
                timeZone={DISPLAY_TIME_ZONE}
                height={148}
                series={[
                    { label: 'Usual', color: colors.mutedText, points: listChartPoints('usualValue'), isDashed: true },
                    { label: 'Measured', color: colors.statusWarning, points: listChartPoints('value'), hasArea: true },
                ]}
                bands={[
                    {
                        label: 'Unusual',
                        color: colors.statusAlert,
                        intervals: [{ startMs, endMs: startMs + durationMs }],
                    },
                ]}
                formatValue={(chartValue) => formatReading(convertToCelsius(chartValue, chartUnit))}
            />
        </Card>
    );
}

export function AnomaliesResult({ result: { anomalies, checkedResourceCount } }) {
    const method = `It compared the last 24 hours of ${formatCount(checkedResourceCount, 'device')} with the same hours on earlier days.`;
    if (anomalies.length === 0) {
        return <EmptyState icon={CircleCheck} title="Nothing unusual" message={method} />;
    }
    return (
        <>
            <SectionHeader title={formatCount(anomalies.length, 'unusual reading')} />
            {anomalies.map((anomaly, index) => (
                <AnomalyCard key={index} anomaly={anomaly} />
            ))}
            <Note icon={Info}>{method}</Note>
        </>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.small },
    device: { marginTop: -spacing.gap, marginBottom: -spacing.small },
});
