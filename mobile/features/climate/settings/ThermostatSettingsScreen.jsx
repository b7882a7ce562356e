import { Pencil, Ruler } from '../../../components/icons';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { PageHeader } from '../../../components/PageHeader';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useNetwork } from '../../../hooks/useNetwork';
import { usePreferences } from '../../../hooks/usePreferences';
import { useSheet } from '../../../hooks/useSheet';
import { showErrorToast } from '../../../utils/toast';
import { ResourceOptionsSheet } from '../../devices/ResourceOptionsSheet';
import { ConnectionBanner } from '../../networks/ConnectionBanner';
import { EquipmentSettings } from './EquipmentSettings';

const UNIT_OPTIONS = ['C', 'F'].map((value) => ({ value, label: `°${value}` }));

export function ThermostatSettingsScreen({ thermostat }) {
    const { resource, configuration, unit } = thermostat;
    const { isOwner } = useNetwork();
    const { updatePreferences } = usePreferences();
    const optionsSheet = useSheet();

    const unitControl = (
        <SegmentedControl
            label="Temperature unit"
            options={UNIT_OPTIONS}
            value={unit}
            onChange={(temperatureUnit) => updatePreferences({ temperatureUnit }).catch(showErrorToast)}
        />
    );

    return (
        <Screen header={<PageHeader title="Settings" subtitle={resource.name} />}>
            <ConnectionBanner hubId={resource.hubId} />
            {configuration && <EquipmentSettings thermostat={thermostat} />}
            <SectionHeader title="General" />
            <ListGroup>
                <ListRow icon={Ruler} title="Units" subtitle="Everywhere in Ingle" trailing={unitControl} />
                {isOwner && (
                    <ListRow
                        icon={Pencil}
                        title="Device options"
                        subtitle="Rename, move or remove"
                        onPress={optionsSheet.open}
                    />
                )}
            </ListGroup>
            {isOwner && <ResourceOptionsSheet {...optionsSheet.sheetProps} resourceId={resource.id} />}
        </Screen>
    );
}
