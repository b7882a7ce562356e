import { listOutputIds } from '@ingle/domain/climate/settings';
import { useHubSelector } from '../../../hooks/useHubSelector';

const selectOutputIds = (configurations) => configurations.flatMap(({ settings }) => listOutputIds(settings));

/** Returns the ids of the relays that thermostats drive. They refuse the commands of scenes and rules. */
export function useThermostatOutputIds() {
    return useHubSelector('thermostatConfigurations', selectOutputIds);
}
