import { ThermostatSettingsScreen } from '../../../../../features/climate/settings/ThermostatSettingsScreen';
import { ThermostatRoute } from '../../../../../features/climate/ThermostatRoute';

export default function SettingsRoute() {
    return <ThermostatRoute screen={ThermostatSettingsScreen} />;
}
