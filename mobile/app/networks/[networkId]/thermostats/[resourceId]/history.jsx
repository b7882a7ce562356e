import { ThermostatHistoryScreen } from '../../../../../features/climate/history/ThermostatHistoryScreen';
import { ThermostatRoute } from '../../../../../features/climate/ThermostatRoute';

export default function HistoryRoute() {
    return <ThermostatRoute screen={ThermostatHistoryScreen} householdTitle="History" />;
}
