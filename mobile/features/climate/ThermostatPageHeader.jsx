import { PageHeader } from '../../components/PageHeader';
import { joinDetails } from '../../utils/formatText';
import { useZoneNames } from '../zones/useZoneNames';

export function ThermostatPageHeader({ resource, ...headerProps }) {
    const getZoneName = useZoneNames();
    return (
        <PageHeader
            subtitle={joinDetails(resource.name, resource.zoneId && getZoneName(resource.zoneId))}
            {...headerProps}
        />
    );
}
