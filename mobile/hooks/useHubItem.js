import { useCallback, useSyncExternalStore } from 'react';
import { useNetworkSession } from './useNetworkSession';

/** Returns one item of a hub collection, or undefined. Changes to other items cause no render. */
export function useHubItem(collection, id) {
    const { items } = useNetworkSession();
    const subscribe = useCallback(
        (listener) => items.subscribeToItem(collection, id, listener),
        [items, collection, id],
    );

    return useSyncExternalStore(subscribe, () => items.getItem(collection, id));
}
