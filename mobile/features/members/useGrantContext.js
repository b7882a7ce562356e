import { useCloudDocuments } from '../../hooks/useCloudDocuments';
import { useHubSelector } from '../../hooks/useHubSelector';
import { useNow } from '../../hooks/useNow';
import { getPhoneTimeZone } from '../../utils/formatTime';

function selectResourceNames(resources) {
    return resources.map(({ id, name, zoneId }) => ({ id, name, zoneId }));
}

function selectTimeZone(hubStatuses) {
    return hubStatuses[0]?.timeZone;
}

/** Returns what describing a grant needs. It holds no device state, so a report does not render the caller again. */
export function useGrantContext() {
    const zones = useCloudDocuments('zones');
    const resources = useHubSelector('resources', selectResourceNames);
    const hubTimeZone = useHubSelector('hubStatus', selectTimeZone);
    const nowMs = useNow();
    return { zones, resources, timeZone: hubTimeZone ?? getPhoneTimeZone(), nowMs };
}
