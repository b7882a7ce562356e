import { useCloudDocuments } from '../../hooks/useCloudDocuments';
import { useNetwork } from '../../hooks/useNetwork';
import { findZone } from './zoneMembership';

export const SHARED_SECTION_TITLE = 'Shared with you';

/** Returns `getZoneName(zoneId)`. A member who was granted single resources cannot read the zones. */
export function useZoneNames() {
    const zones = useCloudDocuments('zones');
    const { membership } = useNetwork();
    return (zoneId) => (membership.accessMode === 'resources' ? SHARED_SECTION_TITLE : findZone(zones, zoneId).name);
}
