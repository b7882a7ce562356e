import { useStore } from 'zustand';
import { useCloudStatus } from './useCloudStatus';
import { useNetworkSession } from './useNetworkSession';

const NO_DOCUMENTS = [];

/** Returns one of the network's cached Firestore collections. It is empty where the grant does not cover it. */
export function useCloudDocuments(name) {
    const documents = useStore(useNetworkSession().store, (state) => state.documents[name]);
    const { isStale } = useCloudStatus();

    return { documents: documents ?? NO_DOCUMENTS, isLoading: !documents && !isStale };
}
