import { getWeekday } from '@ingle/domain/localTime';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { BarChart } from '../../../components/charts/BarChart';
import { Chip } from '../../../components/Chip';
import { Column } from '../../../components/Column';
import { Equal, Flame, Radar, TrendingDown, TrendingUp } from '../../../components/icons';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { ProgressBar } from '../../../components/ProgressBar';
import { Row } from '../../../components/Row';
import { SectionHeader } from '../../../components/SectionHeader';
import { StatCard } from '../../../components/StatCard';
import { Text } from '../../../components/Text';
import { colors, spacing } from '../../../constants/theme';
import { formatEnergy, formatPercent, formatPower } from '../../../utils/formatNumber';
import { formatCount } from '../../../utils/formatText';
import { formatLocalDate, formatWeekday } from '../../../utils/formatTime';
import { DeviceRow } from '../DeviceRow';

const YEARLY_KWH_PER_WATT = (365 * 24) / 1000;

function WeekChangeChip({ weekKwh, previousWeekKwh }) {
    const changePercent = Math.round((weekKwh / previousWeekKwh - 1) * 100);
    if (changePercent === 0) {
        return <Chip icon={Equal} label="No change" color={colors.statusInfo} />;
    }
    return changePercent > 0 ? (
        <Chip icon={TrendingUp} label={`${formatPercent(changePercent)} more`} color={colors.statusWarning} />
    ) : (
        <Chip icon={TrendingDown} label={`${formatPercent(-changePercent)} less`} color={colors.statusGood} />
    );
}

function WeekCard({ result: { weekKwh, previousWeekKwh, days } }) {
    const bars = days.map(({ date, kwh }, index) => ({
        value: kwh,
        label: formatLocalDate(date),
        axisLabel: formatWeekday(getWeekday(date), 'narrow'),
        isHighlighted: index >= days.length - 7,
    }));
    return (
        <Card>
            <Column gap={spacing.hairline}>
                <Text variant="caption">Last 7 days</Text>
                <Row justify="space-between" gap={spacing.small} isWrapping>
                    <Text variant="valueLarge">{formatEnergy(weekKwh)}</Text>
                    {previousWeekKwh > 0 && <WeekChangeChip weekKwh={weekKwh} previousWeekKwh={previousWeekKwh} />}
                </Row>
                <Text variant="caption">
                    {previousWeekKwh === null
                        ? 'The comparison starts after two full weeks.'
                        : `${formatEnergy(previousWeekKwh)} the week before`}
                </Text>
            </Column>
            <BarChart label="Energy by day" bars={bars} formatValue={formatEnergy} />
        </Card>
    );
}

const renderValue = (text) => <Text variant="value">{text}</Text>;

export function EnergyReportResult({ result }) {
    const { weekKwh, consumers, standbyW, standbyLoads, heatingHours, unoccupiedKwh } = result;
    return (
        <>
            <WeekCard result={result} />
            <Row align="stretch" isWrapping>
                <StatCard label="Standby load" value={formatPower(standbyW)} caption="Drawn day and night" />
                <StatCard
                    label="Standby in a year"
                    value={formatEnergy(Math.round(standbyW * YEARLY_KWH_PER_WATT))}
                    caption="If nothing changes"
                />
            </Row>
            {consumers.length > 0 && <SectionHeader title="Top consumers" />}
            <ListGroup>
                {consumers.map(({ resourceId, kwh }, index) => (
                    <View key={index}>
                        <DeviceRow resourceId={resourceId} detail={renderValue(formatEnergy(kwh))} />
                        <ProgressBar label="Share of the week" fraction={kwh / weekKwh} style={styles.share} />
                    </View>
                ))}
            </ListGroup>
            {standbyLoads.length > 0 && <SectionHeader title="Never switches off" />}
            <ListGroup>
                {standbyLoads.map(({ resourceId, powerW }, index) => (
                    <DeviceRow key={index} resourceId={resourceId} detail={renderValue(formatPower(powerW))} />
                ))}
            </ListGroup>
            {(heatingHours ?? unoccupiedKwh) !== null && <SectionHeader title="Also in these 7 days" />}
            <ListGroup>
                {heatingHours !== null && (
                    <ListRow
                        icon={Flame}
                        color={colors.heatAccent}
                        title="Heating time"
                        subtitle={`About ${formatCount(Math.round(heatingHours), 'hour')}`}
                    />
                )}
                {unoccupiedKwh !== null && (
                    <ListRow
                        icon={Radar}
                        title="Used in empty rooms"
                        subtitle={`${formatEnergy(unoccupiedKwh)} in hours with no motion`}
                    />
                )}
            </ListGroup>
        </>
    );
}

const styles = StyleSheet.create({
    share: { marginBottom: spacing.card },
});
