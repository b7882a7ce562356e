import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { PeriodControl } from '../../../components/charts/PeriodControl';
import { Column } from '../../../components/Column';
import { Row } from '../../../components/Row';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { radii, spacing } from '../../../constants/theme';
import { useLink } from '../../../hooks/useLink';
import { getErrorMessage } from '../../../utils/errorMessages';

export const CHART_HEIGHT = 124;

function ChartMessage({ title, message, onRetry }) {
    return (
        <Column gap={spacing.hairline} style={styles.message}>
            {Boolean(title) && (
                <Text variant="subtitle" isCentered>
                    {title}
                </Text>
            )}
            <Text variant="caption" isCentered>
                {message}
            </Text>
            {onRetry && <Button label="Retry" variant="text" onPress={onRetry} />}
        </Column>
    );
}

/** A value above the chart of a hub `query`. `chart` is falsy when the query has nothing to draw. */
export function ChartCard({ hubId, label, value, period, onPeriodChange, query, chart }) {
    const link = useLink(hubId);

    function renderBody() {
        if (query.data) {
            return chart || <ChartMessage message="Nothing recorded in this period yet." />;
        }
        if (link.state === 'offline') {
            return <ChartMessage message="The chart comes back when your home can be reached." />;
        }
        return query.error ? (
            <ChartMessage
                title="Couldn’t load the chart"
                message={getErrorMessage(query.error)}
                onRetry={query.refetch}
            />
        ) : (
            <Skeleton height={CHART_HEIGHT} radius={radii.medium} />
        );
    }

    return (
        <Card>
            <Row gap={spacing.small} justify="space-between" isWrapping>
                <Column accessible gap={0} style={styles.value}>
                    <Text variant="caption">{label}</Text>
                    <Text variant="title">{value}</Text>
                </Column>
                <PeriodControl
                    label={`Period of ${label}`}
                    value={period}
                    onChange={onPeriodChange}
                    isCompact
                    style={styles.period}
                />
            </Row>
            {renderBody()}
        </Card>
    );
}

const styles = StyleSheet.create({
    // The control keeps its width beside the value, and fills the row when it wraps below it.
    value: { flexGrow: 100 },
    period: { flexGrow: 1, flexBasis: 180 },
    message: { minHeight: CHART_HEIGHT, justifyContent: 'center' },
});
