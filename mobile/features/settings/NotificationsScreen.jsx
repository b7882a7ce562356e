import { ALERT_TYPES } from '@ingle/domain/alerts';
import { Banner } from '../../components/Banner';
import {
    BatteryLow,
    Clock,
    CloudOff,
    Router,
    Siren,
    Smartphone,
    Thermometer,
    WifiOff,
    Workflow,
} from '../../components/icons';
import { ListGroup } from '../../components/ListGroup';
import { PageHeader } from '../../components/PageHeader';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { ToggleRow } from '../../components/ToggleRow';
import { colors } from '../../constants/theme';
import { useCloudStatus } from '../../hooks/useCloudStatus';
import { StaleSettingsBanner } from './StaleSettingsBanner';
import { useOptimisticPreferences } from './useOptimisticPreferences';

const ROWS_BY_ALERT_TYPE = {
    alarm: { icon: Siren, color: colors.statusAlert, title: 'Alarms', subtitle: 'Smoke, leaks and break-ins' },
    lowBattery: { icon: BatteryLow, color: colors.statusWarning, title: 'Low battery', subtitle: 'Below 15%' },
    offline: {
        icon: WifiOff,
        color: colors.statusAlert,
        title: 'Device offline',
        subtitle: 'A device stops answering',
    },
    thermostat: {
        icon: Thermometer,
        color: colors.heatAccent,
        title: 'Thermostats',
        subtitle: 'Heating or cooling problems',
    },
    rule: { icon: Workflow, title: 'Rules', subtitle: 'A rule notifies you or goes wrong' },
    newPhone: {
        icon: Smartphone,
        color: colors.statusInfo,
        title: 'New phones',
        subtitle: 'A phone connects for the first time',
    },
    gateway: { icon: Router, color: colors.statusWarning, title: 'Gateway problems', subtitle: 'Such as full storage' },
    gatewayUnreachable: {
        icon: CloudOff,
        color: colors.statusWarning,
        title: 'Gateway unreachable',
        subtitle: 'No answer for an hour',
    },
};

export function NotificationsScreen() {
    const [{ notifications }, changePreferences] = useOptimisticPreferences();
    const { isStale } = useCloudStatus();

    return (
        <Screen header={<PageHeader title="Notifications" />}>
            <StaleSettingsBanner />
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
                        {...ROWS_BY_ALERT_TYPE[alertType]}
                        value={notifications[alertType]}
                        isDisabled={isStale}
                        onChange={(isEnabled) => changePreferences({ notifications: { [alertType]: isEnabled } })}
                    />
                ))}
            </ListGroup>
        </Screen>
    );
}
