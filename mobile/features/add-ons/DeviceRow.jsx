import { CircleHelp } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { colors } from '../../constants/theme';
import { useResource } from '../../hooks/useResource';
import { getResourceAppearance } from '../devices/resourceAppearance';
import { getResourceName } from '../scenes/actions/getResourceName';
import { useZoneNames } from '../zones/useZoneNames';

const MISSING_APPEARANCE = { icon: CircleHelp, color: colors.mutedText };

/** A `ListRow` with the icon, name and zone of a device that an add-on knows only by its id. */
export function DeviceRow({ resourceId, ...rowProps }) {
    const resource = useResource(resourceId);
    const getZoneName = useZoneNames();
    return (
        <ListRow
            {...(resource ? getResourceAppearance(resource) : MISSING_APPEARANCE)}
            title={getResourceName(resource)}
            subtitle={resource && getZoneName(resource.zoneId)}
            {...rowProps}
        />
    );
}
