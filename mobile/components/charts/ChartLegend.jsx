import { StyleSheet, View } from 'react-native';
import { radii, spacing, withAlpha } from '../../constants/theme';
import { Row } from '../Row';
import { Text } from '../Text';

export function ChartLegend({ series, bands }) {
    return (
        <Row gap={spacing.card} isWrapping style={styles.legend}>
            {series.map(({ label, color, isDashed }) => (
                <Row key={`series-${label}`} gap={spacing.small}>
                    <Row gap={isDashed ? spacing.hairline : 0}>
                        <View style={[styles.dash, { backgroundColor: color }]} />
                        <View style={[styles.dash, { backgroundColor: color }]} />
                    </Row>
                    <Text variant="caption">{label}</Text>
                </Row>
            ))}
            {bands.map(({ label, color }) => (
                <Row key={`band-${label}`} gap={spacing.small}>
                    <View style={[styles.swatch, { backgroundColor: withAlpha(color, 0.4) }]} />
                    <Text variant="caption">{label}</Text>
                </Row>
            ))}
        </Row>
    );
}

const styles = StyleSheet.create({
    legend: { rowGap: spacing.tiny },
    dash: { width: 7, height: 2 },
    swatch: { width: 12, height: 12, borderRadius: radii.tiny },
});
