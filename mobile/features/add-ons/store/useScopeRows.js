import { isResourceGranted } from '@ingle/domain/add-ons/scopes';
import { colors } from '../../../constants/theme';
import { useHubSelector } from '../../../hooks/useHubSelector';
import { formatCount, joinDetails } from '../../../utils/formatText';
import { SCOPE_APPEARANCES } from '../addOnAppearance';

/** Returns `{ scope, isGranted, rowProps }` for each scope that `addOn` requests, with the devices that it covers. */
export function useScopeRows({ scopes }, grantedScopes) {
    const deviceCounts = useHubSelector('resources', (resources) =>
        scopes.map((scope) => resources.filter((resource) => isResourceGranted(resource, [scope])).length),
    );
    return scopes.map((scope, index) => {
        const { label, icon, color, description } = SCOPE_APPEARANCES[scope];
        const isGranted = grantedScopes.includes(scope);
        const subtitle = joinDetails(
            description,
            deviceCounts[index] > 0 && formatCount(deviceCounts[index], 'device'),
        );
        const rowProps = {
            title: label,
            subtitle,
            icon,
            isIconPlain: true,
            color: isGranted ? color : colors.mutedText,
        };
        return { scope, isGranted, rowProps };
    });
}
