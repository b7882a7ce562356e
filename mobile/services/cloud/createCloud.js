import { SECOND_MS } from '@ingle/domain/durations';
import { callFunction } from '@ingle/protocol/cloud/callFunction';
import { convertFirebaseError } from '@ingle/protocol/cloud/firebaseErrors';
import { subscribeToServerSnapshots } from '@ingle/protocol/cloud/serverSnapshots';
import { openRelayTransport } from '@ingle/protocol/transports/relayTransport';
import {
    collection,
    collectionGroup,
    disableNetwork,
    doc,
    enableNetwork,
    query,
    runTransaction,
    where,
} from 'firebase/firestore';
import { applyTimeout } from '../scheduling';
import { createCloudAuth } from './cloudAuth';

const TRANSACTION_READ_TIMEOUT_MS = 10 * SECOND_MS;
const TRANSACTION_OPTIONS = { maxAttempts: 2 };

/** Returns the data layer's interface to Firebase. Every failure is an IngleError. */
export function createCloud({ firebase: { auth, firestore, functions }, getRandomBytes }) {
    function createQuery({ documentPath, collectionPath, collectionGroupId, filters = {} }) {
        if (documentPath) {
            return doc(firestore, documentPath);
        }
        return query(
            collectionPath ? collection(firestore, collectionPath) : collectionGroup(firestore, collectionGroupId),
            ...Object.entries(filters).map(([field, value]) => where(field, '==', value)),
        );
    }

    async function applyWrites(transaction, writes) {
        // On a stalled connection this read times out, so no commit is left in flight to take effect later.
        const firstRead = transaction.get(doc(firestore, writes[0].path));
        await applyTimeout(firstRead, TRANSACTION_READ_TIMEOUT_MS, 'CLOUD_UNREACHABLE');
        for (const { path, data, isMerge = false } of writes) {
            if (data === null) {
                transaction.delete(doc(firestore, path));
            } else {
                transaction.set(doc(firestore, path), data, { merge: isMerge });
            }
        }
    }

    /** Reopens Firestore's streams with the current token, without waiting for the SDK's backoff. */
    async function reconnectFirestore() {
        await disableNetwork(firestore);
        await enableNetwork(firestore);
    }

    return {
        ...createCloudAuth(auth),
        reconnect: reconnectFirestore,
        callFunction: (name, data) => callFunction(functions, name, data),
        openRelayTransport: (options) => openRelayTransport({ ...options, firestore, getRandomBytes }),

        /** `source` has `documentPath`, or `collectionPath` or `collectionGroupId` with equality `filters`. */
        subscribeToDocuments: (source, handlers) => subscribeToServerSnapshots(createQuery(source), handlers),

        /** Commits `[{ path, data, isMerge }]` in a transaction, which fails offline where a plain write would queue. */
        async commitWrites(writes) {
            try {
                await runTransaction(firestore, (transaction) => applyWrites(transaction, writes), TRANSACTION_OPTIONS);
            } catch (error) {
                const convertedError = convertFirebaseError(error);
                if (convertedError.code === 'CLOUD_UNREACHABLE') {
                    // An open stream takes much longer than a new one to report that it is offline.
                    reconnectFirestore();
                }
                throw convertedError;
            }
        },
    };
}
