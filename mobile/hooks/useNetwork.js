import { hasFullAccess, isOwner } from '@ingle/domain/access';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useCloudStatus } from './useCloudStatus';
import { useNetworkSession } from './useNetworkSession';

export function useNetwork() {
    const { networkId, store } = useNetworkSession();
    const network = useStore(store, ({ documents }) => documents.network?.[0]);
    const membership = useStore(store, (state) => state.membership);
    const { isStale, staleReason } = useCloudStatus();

    return useMemo(() => {
        const editDisabledReason = isOwner(membership) ? staleReason : 'Only the owner can change this.';
        return {
            networkId,
            network,
            membership,
            isOwner: isOwner(membership),
            hasFullAccess: hasFullAccess(membership),
            isStale,
            canEdit: !editDisabledReason,
            editDisabledReason,
            getPath: (subpath) => (subpath ? `/networks/${networkId}/${subpath}` : `/networks/${networkId}`),
        };
    }, [networkId, network, membership, isStale, staleReason]);
}
