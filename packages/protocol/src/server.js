import { encodeRefusal } from './frames.js';
import { createRandomId } from './randomId.js';
import { createRequestDispatcher } from './requestDispatcher.js';
import { createServerConnection } from './serverConnection.js';
import { createHandshakeResponder } from './serverHandshake.js';

export const MAX_UNAUTHENTICATED_CONNECTIONS = 64;
export const MAX_UNAUTHENTICATED_CONNECTIONS_PER_PEER = 16;
export const MAX_SESSIONS_PER_KEY = 8;

const DEFAULT_REQUEST_RATE = { burst: 500, perSecond: 100 };

function findConnections(idsByConnection, id) {
    return [...idsByConnection.keys()].filter((connection) => idsByConnection.get(connection) === id);
}

/**
 * Returns the server side of the protocol, for a gateway or a kit device.
 *
 * - `isKeyAdmitted(publicKey)` decides who may connect.
 * - `openSession({ publicKey, isRemote, sendEvent(event), close(errorCode) })` returns
 *   `{ handleRequest(method, params), close() }`.
 * - `pairing.getPairingCode()` returns the code, or null when pairing is closed. `pairing.handlePairing(payload)`
 *   validates the client's payload and returns the server's.
 * - `requestRate`, `{ burst, perSecond }`, applies to each client key. `logger` is optional and has pino's interface.
 * - `keyExchange`, optional, replaces PORTABLE_KEY_EXCHANGE.
 */
export function createServer({
    requestRate = DEFAULT_REQUEST_RATE,
    getMonotonicMs = () => performance.now(),
    logger,
    ...handshakeOptions
}) {
    const bootId = createRandomId(handshakeOptions.getRandomBytes);
    const { answerHandshake } = createHandshakeResponder({ ...handshakeOptions, bootId, getMonotonicMs });
    const { dispatchRequest } = createRequestDispatcher({ bootId, requestRate, getMonotonicMs, logger });
    const unauthenticatedPeerIds = new Map();
    const sessionClientIds = new Map();
    let isClosed = false;

    function hasCapacity(peerId) {
        return (
            unauthenticatedPeerIds.size < MAX_UNAUTHENTICATED_CONNECTIONS &&
            findConnections(unauthenticatedPeerIds, peerId).length < MAX_UNAUTHENTICATED_CONNECTIONS_PER_PEER
        );
    }

    function registerSession(connection, clientId) {
        unauthenticatedPeerIds.delete(connection);
        sessionClientIds.set(connection, clientId);
        const clientConnections = findConnections(sessionClientIds, clientId);
        if (clientConnections.length > MAX_SESSIONS_PER_KEY) {
            // The oldest session is the most likely to be on a dead path.
            clientConnections[0].close('TOO_MANY_CONNECTIONS');
        }
    }

    function acceptTransport(transport) {
        if (isClosed) {
            transport.close();
            return;
        }
        if (!hasCapacity(transport.peerId)) {
            transport.sendFrame(encodeRefusal('TOO_MANY_CONNECTIONS'));
            transport.close();
            return;
        }
        const connection = createServerConnection({
            transport,
            answerHandshake,
            dispatchRequest,
            getMonotonicMs,
            logger,
            onOpen: (clientId) => registerSession(connection, clientId),
            onClose() {
                unauthenticatedPeerIds.delete(connection);
                sessionClientIds.delete(connection);
            },
        });
        unauthenticatedPeerIds.set(connection, transport.peerId);
    }

    /** Closes every connection, telling its client `errorCode`, and accepts no more. */
    function closeServer(errorCode) {
        isClosed = true;
        for (const connection of [...unauthenticatedPeerIds.keys(), ...sessionClientIds.keys()]) {
            connection.close(errorCode);
        }
    }

    return { acceptTransport, close: closeServer };
}
