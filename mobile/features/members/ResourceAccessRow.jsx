import { getResourceAttribute } from '@ingle/domain/resources';
import { colors } from '../../constants/theme';
import { useResource } from '../../hooks/useResource';
import { getResourceAppearance } from '../devices/resourceAppearance';
import { AccessLevelRow } from './AccessLevelRow';

function hasWritableAttribute(resource) {
    return Object.entries(resource.constraints).some(([capability, attributes]) =>
        Object.keys(attributes).some((attribute) => getResourceAttribute(resource, capability, attribute).isWritable),
    );
}

export function ResourceAccessRow({ resourceId, zoneName, canHide, level, ...rowProps }) {
    const resource = useResource(resourceId);
    if (!resource) {
        return null;
    }
    const offersControl = level === 'control' || !canHide || hasWritableAttribute(resource);

    return (
        <AccessLevelRow
            icon={getResourceAppearance(resource).icon}
            color={level === 'none' ? colors.mutedText : colors.accentText}
            title={resource.name}
            subtitle={zoneName}
            levels={[canHide && 'none', 'view', offersControl && 'control']}
            level={level}
            {...rowProps}
        />
    );
}
