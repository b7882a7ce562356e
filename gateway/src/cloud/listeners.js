import { MINUTE_MS } from '@ingle/domain/durations';
import { subscribeToServerSnapshots } from '@ingle/protocol/cloud/serverSnapshots';
import { listenToRelay } from '@ingle/protocol/transports/relayListener';
import { collection, doc, getDocsFromServer, limit, query } from 'firebase/firestore';

const REPLICATED_COLLECTIONS = ['memberships', 'clientKeys', 'hubs', 'zones', 'scenes', 'rules', 'installations'];
const KEEPALIVE_INTERVAL_MS = 4 * MINUTE_MS;

/**
 * Starts the gateway's Firestore listeners: the replica and the relay. The gateway is synchronized while
 * each listener's latest snapshot came from the server. Returns a function that stops them.
 */
export function startListeners(options) {
    const { firestore, networkId, hubId, replica, getServerTimeMs, logger } = options;
    const { onTransport, onSynchronizationChange, onPermissionDenied } = options;
    const networkReference = doc(firestore, 'networks', networkId);
    const staleNames = new Set(['network', 'relay', ...REPLICATED_COLLECTIONS]);

    function markCurrent(name) {
        if (staleNames.delete(name) && staleNames.size === 0) {
            onSynchronizationChange(true);
        }
    }

    function markStale(name) {
        if (staleNames.size === 0) {
            onSynchronizationChange(false);
        }
        staleNames.add(name);
    }

    function handleError(name, error) {
        logger.warn({ listener: name, errorCode: error.code }, 'Firestore listener failed and will be retried');
        markStale(name);
        if (error.code === 'PERMISSION_DENIED') {
            onPermissionDenied();
        }
    }

    function replicateDocuments(name, reference) {
        return subscribeToServerSnapshots(reference, {
            onDocuments(documents) {
                replica.replaceCollection(name, documents);
                markCurrent(name);
            },
            onStale: () => markStale(name),
            onError: (error) => handleError(name, error),
        });
    }

    // The SDK sends no gRPC keepalive, so without a periodic request it never notices a connection that a router dropped.
    const keepaliveTimer = setInterval(() => {
        getDocsFromServer(query(collection(networkReference, 'hubs'), limit(1))).catch((error) =>
            logger.debug({ errorCode: error.code }, 'Firestore keepalive failed'),
        );
    }, KEEPALIVE_INTERVAL_MS);

    const unsubscribeFunctions = [
        replicateDocuments('network', networkReference),
        ...REPLICATED_COLLECTIONS.map((name) => replicateDocuments(name, collection(networkReference, name))),
        listenToRelay({
            firestore,
            networkId,
            hubId,
            getServerTimeMs,
            onTransport,
            onReady: () => markCurrent('relay'),
            onError: (error) => handleError('relay', error),
        }),
    ];

    return () => {
        clearInterval(keepaliveTimer);
        unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    };
}
