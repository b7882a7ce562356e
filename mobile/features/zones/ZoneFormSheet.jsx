import { zoneNameSchema } from '@ingle/domain/fields';
import { useState } from 'react';
import { IconPicker } from '../../components/IconPicker';
import { RenameSheet } from '../../components/RenameSheet';
import { useZoneActions } from './useZoneActions';
import { getZoneAppearance, ZONE_ICONS } from './zoneIcons';

/** Edits `zone`, or adds one without it. Until the user picks an icon, a new zone's name selects it. */
export function ZoneFormSheet({ isOpen, onClose, zone }) {
    const { saveZone } = useZoneActions();
    const [pickedIcon, setPickedIcon] = useState(null);
    const icon = pickedIcon ?? zone?.icon;

    function closeSheet() {
        setPickedIcon(null);
        onClose();
    }

    return (
        <RenameSheet
            isOpen={isOpen}
            onClose={closeSheet}
            isDirty={icon !== zone?.icon}
            title={zone ? 'Edit zone' : 'New zone'}
            label="Zone name"
            placeholder="Living room"
            initialName={zone?.name}
            schema={zoneNameSchema}
            autoFocus={!zone}
            submitLabel={zone ? 'Save' : 'Add zone'}
            onSubmit={(name) => saveZone({ ...zone, name, icon })}
            renderDetails={(name) => (
                <IconPicker
                    label="Icon"
                    options={ZONE_ICONS}
                    value={getZoneAppearance({ name, icon }).value}
                    onChange={setPickedIcon}
                />
            )}
        />
    );
}
