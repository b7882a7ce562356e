import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';
import { Card } from './Card';
import { Text } from './Text';

export function StatCard({ label, value, caption, style }) {
    return (
        <Card accessible style={[styles.card, style]}>
            <Text variant="caption">{label}</Text>
            <Text variant="title">{value}</Text>
            {Boolean(caption) && <Text variant="caption">{caption}</Text>}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexGrow: 1, flexShrink: 1, gap: spacing.hairline },
});
