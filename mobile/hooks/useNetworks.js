import { replaceEqualDeep } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useAccount } from './useAccount';

function createListSource(sessions) {
    let networks = [];

    function readEntry({ store }) {
        const { documents, membership } = store.getState();
        return { network: documents.network?.[0], membership };
    }

    return {
        subscribe(listener) {
            const unsubscribers = sessions.map(({ store }) => store.subscribe(listener));
            return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
        },
        getSnapshot() {
            const loadedEntries = sessions.map(readEntry).filter(({ network }) => network);
            networks = replaceEqualDeep(networks, loadedEntries);
            return networks;
        },
    };
}

/** Returns the user's networks as `[{ network, membership }]`, in the order in which they joined them. */
export function useNetworks() {
    const sessions = useStore(useAccount().store, (state) => state.networkSessions);
    const { subscribe, getSnapshot } = useMemo(() => createListSource(sessions ?? []), [sessions]);
    const networks = useSyncExternalStore(subscribe, getSnapshot);

    return { networks, isLoading: networks.length !== sessions?.length };
}
