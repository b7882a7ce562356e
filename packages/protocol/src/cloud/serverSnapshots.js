import { Timestamp, onSnapshot } from 'firebase/firestore';
import { getBackoffDelayMs } from '../backoff.js';
import { convertFirebaseError } from './firebaseErrors.js';

/** Returns a document's fields and `id`, with top-level Timestamps as epoch milliseconds. */
export function readDocument(documentSnapshot) {
    const fields = Object.entries(documentSnapshot.data()).map(([name, value]) => [
        name,
        value instanceof Timestamp ? Math.floor(value.toMillis()) : value,
    ]);
    return Object.fromEntries([...fields, ['id', documentSnapshot.id]]);
}

/** Like `onSnapshot` with metadata changes, but subscribes again with backoff after an error, which ends a listener. */
export function subscribeWithRetry(queryOrReference, { onNext, onError }) {
    let failureCount = 0;
    let retryTimer;
    let unsubscribe;

    function handleSnapshot(snapshot) {
        if (!snapshot.metadata.fromCache) {
            failureCount = 0;
        }
        onNext(snapshot);
    }

    function handleError(error) {
        failureCount += 1;
        retryTimer = setTimeout(startListener, getBackoffDelayMs(failureCount));
        onError?.(convertFirebaseError(error));
    }

    function startListener() {
        unsubscribe = onSnapshot(queryOrReference, { includeMetadataChanges: true }, handleSnapshot, handleError);
    }

    startListener();
    return () => {
        clearTimeout(retryTimer);
        unsubscribe();
    };
}

/**
 * Calls `onDocuments(documents)` with each snapshot that the server confirmed; a document reference gives an array
 * of one or none. Offline, Firestore emits a possibly empty snapshot from its cache, which only calls `onStale()`.
 * `onError(error)` receives an IngleError before each retry. Returns a function that unsubscribes.
 */
export function subscribeToServerSnapshots(queryOrReference, { onDocuments, onStale, onError }) {
    function handleSnapshot(snapshot) {
        if (snapshot.metadata.fromCache) {
            onStale?.();
        } else if (!snapshot.metadata.hasPendingWrites) {
            const documentSnapshots = queryOrReference.type === 'document' ? [snapshot] : snapshot.docs;
            onDocuments(documentSnapshots.filter((document) => document.exists()).map(readDocument));
        }
    }
    return subscribeWithRetry(queryOrReference, { onNext: handleSnapshot, onError });
}
