import { SECOND_MS } from '@ingle/domain/durations';
import { IngleError } from '@ingle/domain/errors';
import { query, where } from 'firebase/firestore';
import { subscribeWithRetry } from '../cloud/serverSnapshots.js';
import { createRandomId } from '../randomId.js';
import { createRelaySession, getRelayCollection, readAddedDocuments } from './relaySession.js';

const CONNECT_TIMEOUT_MS = 10 * SECOND_MS;

/**
 * Returns a phone's transport to `hubId` through Firestore. It resolves once the server has confirmed the listener,
 * so that no write is queued offline, and otherwise throws CLOUD_UNREACHABLE or PERMISSION_DENIED.
 */
export function openRelayTransport({ firestore, networkId, userId, hubId, getRandomBytes }) {
    return new Promise((resolve, reject) => {
        const sessionId = createRandomId(getRandomBytes);
        const { transport, receiveDocument, reportFailure } = createRelaySession({
            firestore,
            networkId,
            sessionId,
            type: 'command',
            senderId: userId,
            recipientId: hubId,
            onRelease() {
                clearTimeout(timer);
                unsubscribe();
            },
        });
        const inboundQuery = query(
            getRelayCollection(firestore, networkId),
            where('recipientId', '==', userId),
            where('sessionId', '==', sessionId),
        );
        const unsubscribe = subscribeWithRetry(inboundQuery, {
            onNext(snapshot) {
                readAddedDocuments(snapshot).forEach(receiveDocument);
                if (!snapshot.metadata.fromCache) {
                    clearTimeout(timer);
                    resolve(transport);
                }
            },
            onError: reportFailure,
        });
        const timer = setTimeout(() => {
            reportFailure(new IngleError('CLOUD_UNREACHABLE', `no server snapshot within ${CONNECT_TIMEOUT_MS} ms`));
        }, CONNECT_TIMEOUT_MS);
        transport.setListener({ onClose: reject });
    });
}
