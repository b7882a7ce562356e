import { useCallback, useSyncExternalStore } from 'react';
import { useNetworkSession } from './useNetworkSession';

/**
 * Returns a collection's items from all hubs, each with its `hubId`. Any change to one of them causes a render.
 * `select` must return the same value for the same array; `useHubSelector` lifts that requirement.
 */
export function useHubItems(collection, select = (allItems) => allItems) {
    const { items } = useNetworkSession();
    const subscribe = useCallback((listener) => items.subscribeToCollection(collection, listener), [items, collection]);

    return useSyncExternalStore(subscribe, () => select(items.listItems(collection)));
}
