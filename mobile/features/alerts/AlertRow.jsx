import { router } from 'expo-router';
import { Chip } from '../../components/Chip';
import { Column } from '../../components/Column';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../constants/theme';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { useNetwork } from '../../hooks/useNetwork';
import { usePreferences } from '../../hooks/usePreferences';
import { useResource } from '../../hooks/useResource';
import { formatTimestamp } from '../../utils/formatTime';
import { getResourceAppearance } from '../devices/resourceAppearance';
import { ALERT_TYPE_APPEARANCE } from './alertAppearance';
import { describeAlert } from './describeAlert';
import { getAlertPath } from './getAlertPath';

export function AlertRow({ alert, isNew, nowMs }) {
    const { networkId } = useNetwork();
    const { temperatureUnit } = usePreferences();
    const isTextLarge = useIsTextLarge();
    const resource = useResource(alert.resourceId);
    const { title, body } = describeAlert(alert, { resource, temperatureUnit });
    const { icon, color } = ALERT_TYPE_APPEARANCE[alert.type];

    return (
        <ListRow
            icon={alert.type === 'alarm' && resource ? getResourceAppearance(resource).icon : icon}
            color={alert.resolvedAt === null ? color : colors.mutedText}
            title={title}
            subtitle={body}
            detail={
                <Column gap={spacing.tiny} align={isTextLarge ? 'flex-start' : 'flex-end'}>
                    <Text variant="caption">{formatTimestamp(alert.at, nowMs)}</Text>
                    {isNew && <Chip label="New" />}
                </Column>
            }
            onPress={() => router.navigate(getAlertPath(networkId, alert))}
        />
    );
}
