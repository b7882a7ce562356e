import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { Divider } from '../../components/Divider';
import { GradientIcon } from '../../components/GradientIcon';
import { ChevronRight } from '../../components/icons';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { colors, gradients, sizes, spacing } from '../../constants/theme';
import { useHubSelector } from '../../hooks/useHubSelector';
import { useLink } from '../../hooks/useLink';
import { useNetwork } from '../../hooks/useNetwork';
import { useNow } from '../../hooks/useNow';
import { usePreferences } from '../../hooks/usePreferences';
import { formatCount, joinDetails } from '../../utils/formatText';
import { formatDayAndTime } from '../../utils/formatTime';
import { describeHome } from '../zones/describeHome';
import { LinkChip } from './LinkChip';
import { getNetworkIcon } from './networkIcons';

// In the title size, a longer word would break in the middle on a 320-point screen.
const MAX_TITLE_NAME_LENGTH = 12;

function useSummaryLine() {
    const { isOwner } = useNetwork();
    const { temperatureUnit } = usePreferences();
    const { state, lastSeenAt, hasSnapshot } = useLink();
    const nowMs = useNow();
    const homeSummary = useHubSelector('resources', (resources) =>
        resources.length > 0 ? describeHome(resources, temperatureUnit) : null,
    );

    if (state === 'offline') {
        return lastSeenAt ? `Last seen ${formatDayAndTime(lastSeenAt, nowMs)}` : 'Can’t be reached from this phone';
    }
    if (!hasSnapshot) {
        return 'Looking for your devices…';
    }
    return homeSummary ?? (isOwner ? 'Add your first device' : 'Nothing is shared with you right now');
}

export function NetworkCard() {
    const { network, isOwner, getPath } = useNetwork();
    const summaryLine = useSummaryLine();
    const siteCount = network.sites?.length ?? 0;

    return (
        <Card onPress={() => router.push(getPath())}>
            <Row>
                <GradientIcon icon={getNetworkIcon(network)} gradient={gradients.accent} />
                <Row gap={spacing.small} justify="space-between" isWrapping style={styles.heading}>
                    <Column gap={spacing.hairline} style={styles.names}>
                        <Text variant={network.name.length > MAX_TITLE_NAME_LENGTH ? 'subtitle' : 'title'}>
                            {network.name}
                        </Text>
                        <Text variant="caption">
                            {joinDetails(isOwner ? 'Owner' : 'Member', siteCount > 1 && formatCount(siteCount, 'site'))}
                        </Text>
                    </Column>
                    <LinkChip />
                </Row>
            </Row>
            <Divider />
            <Row>
                <Column isFlexible>
                    <Text variant="link" weight="regular" color={colors.mutedText}>
                        {summaryLine}
                    </Text>
                </Column>
                <ChevronRight size={sizes.icon} color={colors.mutedText} />
            </Row>
        </Card>
    );
}

const styles = StyleSheet.create({
    heading: { flex: 1 },
    names: { flexShrink: 1 },
});
