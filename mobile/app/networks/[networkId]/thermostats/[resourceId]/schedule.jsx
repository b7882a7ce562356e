import { ScheduleScreen } from '../../../../../features/climate/schedule/ScheduleScreen';
import { ThermostatRoute } from '../../../../../features/climate/ThermostatRoute';

export default function ScheduleRoute() {
    return <ThermostatRoute screen={ScheduleScreen} householdTitle="Schedule" />;
}
