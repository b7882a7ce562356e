import { useState } from 'react';
import { useHubs } from '../../hooks/useHubs';
import { useNetwork } from '../../hooks/useNetwork';
import { useNetworkSession } from '../../hooks/useNetworkSession';
import { getErrorMessage } from '../../utils/errorMessages';
import { usePlanUsage } from '../plans/usePlanUsage';

/**
 * Chooses the hub that a new device joins: the selected site, else the first gateway that is not offline, else the
 * embedded hub. `hubId` is undefined until that exists; `ensureHub()` creates it if needed and resolves to the id.
 */
export function useNewDeviceHub(initialHubId) {
    const { ensureEmbeddedHub } = useNetworkSession();
    const { editDisabledReason } = useNetwork();
    const { gateways, embeddedHub } = useHubs();
    const { isReached: isLimitReached } = usePlanUsage().devices;
    const [selectedHubId, selectHub] = useState(initialHubId);

    const hub =
        gateways.find(({ id }) => id === selectedHubId) ??
        gateways.find(({ link }) => link.state !== 'offline') ??
        gateways[0] ??
        embeddedHub;

    function getDisabledReason() {
        if (isLimitReached) {
            return getErrorMessage({ code: 'DEVICE_LIMIT_REACHED' });
        }
        if (hub?.link.state === 'offline') {
            return getErrorMessage({ code: hub.link.errorCode ?? 'HUB_UNREACHABLE' });
        }
        return undefined;
    }

    return {
        hubId: hub?.id,
        gateways,
        selectHub,
        ensureHub: async () => hub?.id ?? ensureEmbeddedHub(),
        disabledReason: editDisabledReason ?? getDisabledReason(),
    };
}
