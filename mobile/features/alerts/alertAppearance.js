import {
    BatteryLow,
    CloudOff,
    Router,
    Siren,
    Smartphone,
    Thermometer,
    WifiOff,
    Workflow,
} from '../../components/icons';
import { colors } from '../../constants/theme';

export const ALERT_TYPE_APPEARANCE = {
    alarm: { icon: Siren, color: colors.statusAlert },
    lowBattery: { icon: BatteryLow, color: colors.statusWarning },
    offline: { icon: WifiOff, color: colors.statusAlert },
    thermostat: { icon: Thermometer, color: colors.heatAccent },
    rule: { icon: Workflow, color: colors.accentText },
    newPhone: { icon: Smartphone, color: colors.statusInfo },
    gateway: { icon: Router, color: colors.statusWarning },
    gatewayUnreachable: { icon: CloudOff, color: colors.statusWarning },
};
