import { createThrottle } from '../scheduling';

// A collection's listeners each scan all its items, so a burst of reports must not call them once per report.
export const COLLECTION_NOTIFY_INTERVAL_MS = 100;

// While a device moves from the embedded hub to a gateway, both report it.
const MOVABLE_COLLECTIONS = ['devices', 'resources', 'thermostats'];

function getOrCreate(map, key, createValue) {
    if (!map.has(key)) {
        map.set(key, createValue());
    }
    return map.get(key);
}

const createMap = () => new Map();
const callListener = (listener) => listener();

function createCollection() {
    const listeners = new Set();
    return {
        itemsByHubId: new Map(),
        visibleItems: null,
        listeners,
        listenersByItemId: new Map(),
        notifier: createThrottle(() => listeners.forEach(callListener), COLLECTION_NOTIFY_INTERVAL_MS),
    };
}

/**
 * Holds the collections that a network's hubs send. Applying a change is O(1) and calls only that item's listeners.
 * Reads pass through `filterItem(collectionName, item)`, which returns the item to show, or null to hide it.
 */
export function createItemStore(filterItem) {
    const collections = new Map();
    let filteredItems = new WeakMap();

    const getCollection = (name) => getOrCreate(collections, name, createCollection);
    const getFilteredItem = (name, item) => getOrCreate(filteredItems, item, () => filterItem(name, item));

    function findItem(name, id) {
        return [...getCollection(name).itemsByHubId.values()].find((items) => items.has(id))?.get(id);
    }

    function writeChange(hubId, { collection: name, id, item }) {
        const collection = getCollection(name);
        const items = getOrCreate(collection.itemsByHubId, hubId, createMap);
        if (item === null) {
            items.delete(id);
        } else {
            items.set(id, { ...item, id, hubId });
        }
        collection.visibleItems = null;
    }

    /** Applies `filterItem` afresh and notifies every listener. */
    function invalidateItems() {
        filteredItems = new WeakMap();
        collections.forEach((collection) => Object.assign(collection, { visibleItems: null }));
        for (const { listeners, listenersByItemId } of collections.values()) {
            [listeners, ...listenersByItemId.values()].forEach((group) => group.forEach(callListener));
        }
    }

    return {
        invalidate: invalidateItems,

        /** Returns the item from the first hub that has it, or undefined. */
        getItem(name, id) {
            const item = findItem(name, id);
            return (item && getFilteredItem(name, item)) ?? undefined;
        },

        /** Returns the items of all hubs, as the same array until one changes. */
        listItems(name) {
            const collection = getCollection(name);
            collection.visibleItems ??= [...collection.itemsByHubId.values()]
                .flatMap((items) => [...items.values()])
                .filter((item) => !MOVABLE_COLLECTIONS.includes(name) || findItem(name, item.id) === item)
                .map((item) => getFilteredItem(name, item))
                .filter(Boolean);
            return collection.visibleItems;
        },

        subscribeToItem(name, id, listener) {
            const listeners = getOrCreate(getCollection(name).listenersByItemId, id, () => new Set()).add(listener);
            return () => listeners.delete(listener);
        },

        subscribeToCollection(name, listener) {
            const listeners = getCollection(name).listeners.add(listener);
            return () => listeners.delete(listener);
        },

        applyChanges(hubId, changes) {
            changes.forEach((change) => writeChange(hubId, change));
            for (const { collection: name, id } of changes) {
                getCollection(name).listenersByItemId.get(id)?.forEach(callListener);
                getCollection(name).notifier.schedule();
            }
        },

        /** Replaces everything from `hubId` with `changes`. */
        replaceSnapshot(hubId, changes) {
            collections.forEach(({ itemsByHubId }) => itemsByHubId.get(hubId)?.clear());
            changes.forEach((change) => writeChange(hubId, change));
            invalidateItems();
        },

        /** Returns the unfiltered items of `hubId` in the form that `replaceSnapshot` takes. */
        exportSnapshot(hubId) {
            return [...collections].flatMap(([name, { itemsByHubId }]) =>
                [...(itemsByHubId.get(hubId) ?? [])].map(([id, item]) => ({ collection: name, id, item })),
            );
        },
    };
}
