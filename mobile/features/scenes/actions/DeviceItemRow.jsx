import { TriangleAlert } from '../../../components/icons';
import { ListRow } from '../../../components/ListRow';
import { colors } from '../../../constants/theme';
import { usePreferences } from '../../../hooks/usePreferences';
import { useResource } from '../../../hooks/useResource';
import { getResourceAppearance } from '../../devices/resourceAppearance';
import { getResourceName } from './getResourceName';

export function DeviceItemRow({ itemType, item, onEdit, onRemove }) {
    const resource = useResource(item.resourceId);
    const { temperatureUnit } = usePreferences();
    const rowProps = resource
        ? { ...getResourceAppearance(resource), onPress: onEdit }
        : { icon: TriangleAlert, color: colors.statusWarning, actionLabel: onRemove && 'Remove', onAction: onRemove };

    return (
        <ListRow
            title={getResourceName(resource)}
            subtitle={itemType.describeItem(item, { resource, temperatureUnit })}
            {...rowProps}
        />
    );
}
