import { ALERT_TYPES } from '@ingle/domain/alerts';
import { Banner } from '../../components/Banner';
import { Clock } from '../../components/icons';
import { ListGroup } from '../../components/ListGroup';
import { PageHeader } from '../../components/PageHeader';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { ToggleRow } from '../../components/ToggleRow';
import { colors } from '../../constants/theme';
import { useCloudStatus } from '../../hooks/useCloudStatus';
import { ALERT_TYPE_APPEARANCE } from '../alerts/alertAppearance';
import { NotificationPermissionBanner } from '../alerts/NotificationPermissionBanner';
import { StaleBanner } from '../networks/StaleBanner';
import { useOptimisticPreferences } from './useOptimisticPreferences';

const LABELS_BY_ALERT_TYPE = {
    alarm: { title: 'Alarms', subtitle: 'Smoke, leaks and break-ins' },
    lowBattery: { title: 'Low battery', subtitle: 'Below 15%' },
    offline: { title: 'Device offline', subtitle: 'A device stops answering' },
    thermostat: { title: 'Thermostats', subtitle: 'Heating or cooling problems' },
    rule: { title: 'Rules', subtitle: '“Notify me” and rule problems' },
    newPhone: { title: 'New phones', subtitle: 'When one first connects' },
    gateway: { title: 'Gateway problems', subtitle: 'Such as full storage' },
    gatewayUnreachable: { title: 'Gateway unreachable', subtitle: 'No answer for an hour' },
};

export function NotificationsScreen() {
    const [{ notifications }, changePreferences] = useOptimisticPreferences();
    const { isStale } = useCloudStatus();

    return (
        <Screen header={<PageHeader title="Notifications" />}>
            <StaleBanner />
            <NotificationPermissionBanner />
            <Banner
                icon={Clock}
                color={colors.statusInfo}
                title="Not immediate while Ingle is closed"
                message="Alerts then wait until your phone next checks, or you open the app. Don’t rely on them in an emergency."
            />
            <SectionHeader title="Tell me about" />
            <ListGroup>
                {ALERT_TYPES.map((alertType) => (
                    <ToggleRow
                        key={alertType}
                        {...ALERT_TYPE_APPEARANCE[alertType]}
                        {...LABELS_BY_ALERT_TYPE[alertType]}
                        value={notifications[alertType]}
                        isDisabled={isStale}
                        onChange={(isEnabled) => changePreferences({ notifications: { [alertType]: isEnabled } })}
                    />
                ))}
            </ListGroup>
        </Screen>
    );
}
