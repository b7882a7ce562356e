import { Grid } from '../../../components/Grid';
import { StatCard } from '../../../components/StatCard';
import { useNetwork } from '../../../hooks/useNetwork';
import { usePreferences } from '../../../hooks/usePreferences';
import { listMeasurements } from '../describeStatus';
import { SensorCard } from './SensorCard';

/** Each numeric reading of a resource. A partial grant does not include history, so it gets no charts. */
export function MeasurementSection({ resource }) {
    const { hasFullAccess } = useNetwork();
    const { temperatureUnit } = usePreferences();
    const measurements = listMeasurements(resource, temperatureUnit);

    if (hasFullAccess || measurements.length === 0) {
        return measurements.map((measurement) => (
            <SensorCard key={measurement.capability} resource={resource} measurement={measurement} />
        ));
    }
    return (
        <Grid>
            {measurements.map(({ capability, label, text }) => (
                <StatCard key={capability} label={label} value={text} />
            ))}
        </Grid>
    );
}
