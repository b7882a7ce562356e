import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../../hooks/useAccount';

/** Probes each network's links when the screen gains focus, and again when its hubs or the phone's network change. */
export function useNetworkProbes() {
    const { store, connectivity } = useAccount();
    const networkSessions = useStore(store, (state) => state.networkSessions);

    useFocusEffect(
        useCallback(() => {
            const unsubscribers = (networkSessions ?? []).flatMap(({ store: networkStore, probeLinks }) => {
                probeLinks();
                return [
                    networkStore.subscribe(
                        (state, previous) => state.documents.hubs !== previous.documents.hubs && probeLinks(),
                    ),
                    connectivity.store.subscribe(
                        (state, previous) => state.hintCount !== previous.hintCount && probeLinks(),
                    ),
                ];
            });
            return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
        }, [networkSessions, connectivity]),
    );
}
