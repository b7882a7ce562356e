import { replaceEqualDeep } from '@tanstack/react-query';
import * as z from 'zod';
import { cloneJson } from '../cloneJson';
import {
    COLLECTION_NAMES,
    getDocumentSources,
    isCoveredBySource,
    parseDocuments,
    SCHEMAS_BY_COLLECTION,
} from './documentSources';

/**
 * Keeps `documents` in a network's store equal to Firestore's server snapshots, and caches them.
 * A collection is undefined until the cache or the server has supplied it. `onSnapshot(name)` follows each snapshot.
 */
export function createNetworkDocuments({ networkId, networkStore, cloud, cache }, onSnapshot) {
    const unsubscribersByKey = new Map();
    const firstSnapshotsBySource = new Map();

    const getDocuments = (name) => networkStore.getState().documents[name];
    const getSources = (name) => getDocumentSources(networkStore.getState().membership)[name];

    /** Stores those of `documents` that the current grant covers, and returns whether the collection changed. */
    function publishDocuments(name, documents) {
        const sources = getSources(name);
        const permitted = documents.filter((document) => sources.some((source) => isCoveredBySource(source, document)));
        const previous = getDocuments(name);
        const current = replaceEqualDeep(previous, parseDocuments(name, permitted));
        if (current !== previous) {
            networkStore.setState((state) => ({ documents: { ...state.documents, [name]: current } }));
        }
        return current !== previous;
    }

    function saveDocuments(name, documents) {
        if (publishDocuments(name, documents)) {
            cache.writeEntry(name, getDocuments(name));
        }
    }

    /** Defines a collection once each of its sources has sent a snapshot. One with no source is empty. */
    function saveFirstSnapshots(name) {
        const snapshots = getSources(name).map((source) => firstSnapshotsBySource.get(JSON.stringify(source)));
        if (snapshots.every(Boolean)) {
            saveDocuments(name, snapshots.flat());
        }
    }

    function subscribeToSource({ name, source }) {
        return cloud.subscribeToDocuments(source, {
            onDocuments(documents) {
                if (getDocuments(name)) {
                    const others = getDocuments(name).filter((document) => !isCoveredBySource(source, document));
                    saveDocuments(name, [...others, ...documents]);
                } else {
                    firstSnapshotsBySource.set(JSON.stringify(source), documents);
                    saveFirstSnapshots(name);
                }
                onSnapshot(name);
            },
        });
    }

    async function loadCollection(name) {
        const documents = await cache.readEntry(name, z.array(SCHEMAS_BY_COLLECTION[name]));
        if (documents) {
            publishDocuments(name, documents);
        } else {
            saveFirstSnapshots(name);
        }
    }

    return {
        loadCache: () => Promise.all(COLLECTION_NAMES.map(loadCollection)),

        /** Listens to exactly the collections in `names`, as far as the current grant allows. */
        setSubscriptions(names) {
            const subscriptions = names.flatMap((name) => getSources(name).map((source) => ({ name, source })));
            const subscriptionsByKey = new Map(subscriptions.map((entry) => [JSON.stringify(entry), entry]));
            for (const [key, unsubscribe] of unsubscribersByKey) {
                if (!subscriptionsByKey.delete(key)) {
                    unsubscribe();
                    unsubscribersByKey.delete(key);
                }
            }
            subscriptionsByKey.forEach((entry, key) => unsubscribersByKey.set(key, subscribeToSource(entry)));
        },

        /** Drops the documents that the current grant no longer covers, and stops waiting for their sources. */
        applyGrant() {
            COLLECTION_NAMES.filter(getDocuments).forEach((name) => saveDocuments(name, getDocuments(name)));
            COLLECTION_NAMES.filter((name) => !getDocuments(name)).forEach(saveFirstSnapshots);
        },

        /** A listener reports a transaction only later, so committed writes are applied here for the next screen. */
        async writeDocuments(documentWrites) {
            const writes = cloneJson(documentWrites);
            const getPath = ({ collection, id }) => `networks/${networkId}/${collection}/${id}`;
            if (writes.length > 0) {
                await cloud.commitWrites(writes.map((write) => ({ path: getPath(write), data: write.data })));
            }
            for (const name of new Set(writes.map(({ collection }) => collection).filter(getDocuments))) {
                const documentsById = new Map(getDocuments(name).map((document) => [document.id, document]));
                for (const { id, data } of writes.filter(({ collection }) => collection === name)) {
                    documentsById.set(id, data && { ...data, id });
                }
                saveDocuments(name, [...documentsById.values()].filter(Boolean));
            }
        },

        async renameNetwork(name) {
            await cloud.commitWrites([{ path: `networks/${networkId}`, data: { name }, isMerge: true }]);
            saveDocuments('network', [{ ...getDocuments('network')[0], name }]);
        },
    };
}
