import { router } from 'expo-router';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { getDeviceUsage } from '../plans/getPlanUsage';
import { getPlanName } from '../plans/planLabels';
import { UsageMeter } from '../plans/UsageMeter';

export function NetworkPlanCard({ network }) {
    return (
        <Card onPress={() => router.push(`/networks/${network.id}/plan`)} style={{ gap: spacing.tiny }}>
            <Text variant="subtitle">{network.name}</Text>
            <UsageMeter limitName="devices" usage={getDeviceUsage(network)}>
                <Text variant="link">{getPlanName(network.planTier)}</Text>
            </UsageMeter>
        </Card>
    );
}
