import { useStore } from 'zustand';
import { useNetworkSession } from './useNetworkSession';

const NO_DOCUMENTS = [];

/**
 * Returns one of the network's cached Firestore collections. It is empty where the grant does not cover it, or where
 * `NetworkProvider` has stopped waiting for it.
 */
export function useCloudDocuments(name) {
    return useStore(useNetworkSession().store, (state) => state.documents[name] ?? NO_DOCUMENTS);
}
