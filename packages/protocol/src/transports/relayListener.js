import { MINUTE_MS } from '@ingle/domain/durations';
import { limit, orderBy, query, where } from 'firebase/firestore';
import { subscribeWithRetry } from '../cloud/serverSnapshots.js';
import { createRelaySession, getRelayCollection, readAddedDocuments } from './relaySession.js';

const MAX_DOCUMENT_AGE_MS = MINUTE_MS;
// The SDK holds every matching document in memory, and only its sender can delete one.
const MAX_LISTENED_DOCUMENTS = 256;

/**
 * Listens for the relay documents addressed to `hubId`, and calls `onTransport(transport)` for each session that a
 * phone opens. `getServerTimeMs()` estimates Firestore's clock. `onReady()` follows each server snapshot.
 * Returns a function that unsubscribes.
 */
export function listenToRelay({ firestore, networkId, hubId, getServerTimeMs, onTransport, onReady, onError }) {
    const sessions = new Map();

    function openSession(sessionKey, { sessionId, senderId }) {
        const session = createRelaySession({
            firestore,
            networkId,
            sessionId,
            type: 'state',
            senderId: hubId,
            recipientId: senderId,
            onRelease: () => sessions.delete(sessionKey),
        });
        sessions.set(sessionKey, session);
        onTransport(session.transport);
    }

    function routeDocument(document) {
        if (getServerTimeMs() - document.ts > MAX_DOCUMENT_AGE_MS) {
            return;
        }
        const sessionKey = `${document.senderId}/${document.sessionId}`;
        if (document.sequenceNumber === 0 && !sessions.has(sessionKey)) {
            openSession(sessionKey, document);
        }
        sessions.get(sessionKey)?.receiveDocument(document);
    }

    const inboundQuery = query(
        getRelayCollection(firestore, networkId),
        where('recipientId', '==', hubId),
        orderBy('ts', 'desc'),
        limit(MAX_LISTENED_DOCUMENTS),
    );
    return subscribeWithRetry(inboundQuery, {
        onNext(snapshot) {
            readAddedDocuments(snapshot).forEach(routeDocument);
            if (!snapshot.metadata.fromCache) {
                onReady();
            }
        },
        onError,
    });
}
