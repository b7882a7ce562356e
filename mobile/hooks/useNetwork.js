import { hasFullAccess, isOwner } from '@ingle/domain/access';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { hasCollections } from '../services/networks/documentSources';
import { useCloudStatus } from './useCloudStatus';
import { useNetworkSession } from './useNetworkSession';

// Edits are computed from these. The server itself checks whatever depends on the other collections.
const EDITED_COLLECTION_NAMES = ['hubs', 'zones', 'scenes', 'rules', 'memberships'];

/** `isIncomplete` means that the network has opened without a collection that edits depend on. */
export function useNetwork() {
    const { networkId, store } = useNetworkSession();
    const network = useStore(store, ({ documents }) => documents.network?.[0]);
    const membership = useStore(store, (state) => state.membership);
    const isIncomplete = useStore(store, (state) => !hasCollections(state, EDITED_COLLECTION_NAMES));
    const { isStale, staleReason } = useCloudStatus();

    return useMemo(() => {
        const incompleteReason = isIncomplete ? 'Changes can be made once this network has loaded.' : undefined;
        const editDisabledReason = isOwner(membership)
            ? (staleReason ?? incompleteReason)
            : 'Only the owner can change this.';
        return {
            networkId,
            network,
            membership,
            isOwner: isOwner(membership),
            hasFullAccess: hasFullAccess(membership),
            isStale,
            isIncomplete,
            canEdit: !editDisabledReason,
            editDisabledReason,
            getPath: (subpath) => (subpath ? `/networks/${networkId}/${subpath}` : `/networks/${networkId}`),
        };
    }, [networkId, network, membership, isStale, isIncomplete, staleReason]);
}
