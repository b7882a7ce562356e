import { Ruler } from '../../../components/icons';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { usePreferences } from '../../../hooks/usePreferences';
import { showErrorToast } from '../../../utils/toast';
import { ConnectionBanner } from '../../networks/ConnectionBanner';
import { ThermostatPageHeader } from '../ThermostatPageHeader';
import { EquipmentSettings } from './EquipmentSettings';

const UNIT_OPTIONS = ['C', 'F'].map((value) => ({ value, label: `°${value}` }));

export function ThermostatSettingsScreen({ thermostat }) {
    const { resource, configuration, unit } = thermostat;
    const { updatePreferences } = usePreferences();

    const unitControl = (
        <SegmentedControl
            label="Temperature unit"
            isInline
            options={UNIT_OPTIONS}
            value={unit}
            onChange={(temperatureUnit) => updatePreferences({ temperatureUnit }).catch(showErrorToast)}
        />
    );

    return (
        <Screen header={<ThermostatPageHeader title="Settings" resource={resource} />}>
            <ConnectionBanner hubId={resource.hubId} />
            {configuration && <EquipmentSettings thermostat={thermostat} />}
            <SectionHeader title="Display" />
            <ListGroup>
                <ListRow icon={Ruler} title="Units" subtitle="Everywhere in Ingle" trailing={unitControl} />
            </ListGroup>
        </Screen>
    );
}
