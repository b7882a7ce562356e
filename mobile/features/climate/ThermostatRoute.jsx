import { useLocalSearchParams } from 'expo-router';
import { EmptyState } from '../../components/EmptyState';
import { EyeOff } from '../../components/icons';
import { Screen } from '../../components/Screen';
import { goBack } from '../../utils/navigation';
import { MissingResourceScreen } from '../devices/MissingResourceScreen';
import { ThermostatPageHeader } from './ThermostatPageHeader';
import { useThermostat } from './useThermostat';

/** Renders `screen` with the route's thermostat. `householdTitle` names a screen that needs full access. */
export function ThermostatRoute({ screen: ScreenComponent, householdTitle }) {
    const { resourceId } = useLocalSearchParams();
    const thermostat = useThermostat(resourceId);

    if (!thermostat) {
        return <MissingResourceScreen />;
    }
    if (householdTitle && !thermostat.configuration) {
        return (
            <Screen header={<ThermostatPageHeader title={householdTitle} resource={thermostat.resource} />}>
                <EmptyState
                    icon={EyeOff}
                    isInactive
                    title="This isn’t shared with you"
                    message="It shows when people are home, so only members with access to the whole network can see it."
                    actionLabel="Go back"
                    onAction={goBack}
                />
            </Screen>
        );
    }
    return <ScreenComponent thermostat={thermostat} />;
}
