import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { selectLinkStatus } from '../services/links/linkStatus';
import { useNetworkSession } from './useNetworkSession';

/** Returns `{ state, errorCode, lastSeenAt, hasSnapshot, isLoading, hasHub, retry }` for one hub, or the best link. */
export function useLink(hubId) {
    const { store, retryLinks } = useNetworkSession();
    return useStore(
        store,
        useShallow((state) => ({ ...selectLinkStatus(state, hubId), retry: retryLinks })),
    );
}
