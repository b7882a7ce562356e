import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { PressableScale } from '../../components/PressableScale';
import { Text } from '../../components/Text';
import { sizes, spacing } from '../../constants/theme';
import { useNetwork } from '../../hooks/useNetwork';
import { getDeviceUsage } from './getPlanUsage';
import { describeUsage, getPlanName } from './planLabels';
import { UsageMeter } from './UsageMeter';

/** The open network's devices against its plan. Opens the plan screen. */
export function PlanUsageBar() {
    const { network, getPath } = useNetwork();
    const usage = getDeviceUsage(network);
    const planName = getPlanName(network.planTier);

    return (
        <PressableScale
            aria-label={`${describeUsage('devices', usage)}, ${planName}`}
            onPress={() => router.push(getPath('plan'))}
            style={styles.bar}
        >
            <UsageMeter limitName="devices" usage={usage}>
                <Text variant="link">{planName}</Text>
            </UsageMeter>
        </PressableScale>
    );
}

const styles = StyleSheet.create({
    bar: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.tiny },
});
