import { useState } from 'react';
import { useHubItem } from '../../hooks/useHubItem';
import { useHubs } from '../../hooks/useHubs';

/**
 * Each hub runs an add-on for its own devices. Returns the selected hub's `hubId` (undefined while the network has no
 * hub) and its `record` of the add-on. The result is also a `SitePicker` target.
 */
export function useAddOnSite(addOnId) {
    const { gateways, embeddedHub } = useHubs();
    const [selectedHubId, selectHub] = useState();
    const hub = gateways.find(({ id }) => id === selectedHubId) ?? gateways[0] ?? embeddedHub;
    const record = useHubItem('addOnRecords', `${hub?.id}_${addOnId}`);

    return { gateways, hubId: hub?.id, selectHub, record, isOffline: hub?.link.state === 'offline' };
}
