import { ThermostatScreen } from '../../../../../features/climate/control/ThermostatScreen';
import { ThermostatRoute } from '../../../../../features/climate/ThermostatRoute';

export default function ControlRoute() {
    return <ThermostatRoute screen={ThermostatScreen} />;
}
