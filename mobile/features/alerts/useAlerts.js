import { ALERT_TYPES } from '@ingle/domain/alerts';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../../hooks/useAccount';
import { useCloudDocuments } from '../../hooks/useCloudDocuments';
import { useHubItems } from '../../hooks/useHubItems';
import { useNetworkSession } from '../../hooks/useNetworkSession';
import { useServices } from '../../services/ServicesContext';
import { getAlertMonitor } from './alertMonitor';

export function useAlertMonitor() {
    return getAlertMonitor({ account: useAccount(), session: useNetworkSession(), push: useServices().push });
}

/** Returns the alerts of the open network's hubs and those that the app raised about them, the newest first. */
export function useAlerts() {
    const hubAlerts = useHubItems('alerts');
    const hubs = useCloudDocuments('hubs');
    const recordsByHubId = useStore(useAlertMonitor().store, (state) => state.recordsByHubId);

    return useMemo(() => {
        const outageAlerts = hubs.flatMap(({ id }) => recordsByHubId[id]?.outageAlert ?? []);
        return [...hubAlerts, ...outageAlerts]
            .filter(({ type }) => ALERT_TYPES.includes(type))
            .sort((first, second) => second.at - first.at);
    }, [hubAlerts, hubs, recordsByHubId]);
}
