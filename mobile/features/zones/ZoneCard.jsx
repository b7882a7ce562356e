import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Column } from '../../components/Column';
import { RadialGlow } from '../../components/RadialGlow';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { useNetwork } from '../../hooks/useNetwork';
import { getZoneAppearance } from './zoneIcons';
import { HEALTH_APPEARANCES } from './zoneProblems';

export const ZONE_CARD_HEIGHT = 136;

const CORNER_GLOW = { cx: '100%', cy: '100%', rx: '100%', ry: '105%' };

export const ZoneCard = memo(function ZoneCard({ zone, health, temperature, status }) {
    const { getPath } = useNetwork();
    const { icon: Icon, tint } = getZoneAppearance(zone);
    const label = [zone.name, HEALTH_APPEARANCES[health]?.label, status, temperature].filter(Boolean).join(', ');

    return (
        <Card aria-label={label} onPress={() => router.push(getPath(`zones/${zone.id}`))} style={styles.card}>
            <RadialGlow color={tint} opacity={0.3} ellipse={CORNER_GLOW} />
            <Row gap={spacing.tiny} justify="space-between" isWrapping>
                {health && <Chip {...HEALTH_APPEARANCES[health]} />}
                {temperature && <Text variant="value">{temperature}</Text>}
            </Row>
            <View style={styles.watermark}>
                <Icon size={54} strokeWidth={1.8} color={tint} />
            </View>
            <Column gap={1}>
                <Text variant="subtitle" numberOfLines={2}>
                    {zone.name}
                </Text>
                <Text variant="caption" numberOfLines={2}>
                    {status}
                </Text>
            </Column>
        </Card>
    );
});

const styles = StyleSheet.create({
    card: { flexGrow: 1, minHeight: ZONE_CARD_HEIGHT, gap: 0, padding: 14 },
    // The icon is in the layout flow, so text that wraps extends the card instead of overlapping the icon.
    watermark: {
        alignSelf: 'flex-end',
        marginTop: 'auto',
        marginRight: -10,
        marginBottom: -14,
        opacity: 0.22,
    },
});
