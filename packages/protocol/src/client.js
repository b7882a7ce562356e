import { openClientSession } from './clientSession.js';
import { createSessionHandshake } from './handshakes.js';

/**
 * Opens a session with the server that holds `serverPublicKey`, and sends heartbeats until it closes.
 * `onEvent(event)` receives the server's events. `onClose(error)` is called once, unless `close()` ended the session.
 * The optional `keyExchange` replaces PORTABLE_KEY_EXCHANGE.
 *
 * The returned client has:
 * - `sendRequest(method, params)`: resolves to the result, or rejects with an IngleError. CONNECTION_LOST means that
 *   the request may have run; HUB_UNREACHABLE, that it was not sent.
 * - `createRequest(method, params)` and `sendPreparedRequest(request)`: the same in two steps. A request may be sent
 *   again on any client with the same keys; it keeps its msgId and deadline, and runs at most once.
 * - `executeCommand(action)`: resolves to a command result and never rejects.
 * - `close()` and `isRemote`.
 */
export async function connectClient({ keyPair, serverPublicKey, keyExchange, ...options }) {
    const handshake = createSessionHandshake({
        isInitiator: true,
        keyPair,
        remotePublicKey: serverPublicKey,
        keyExchange,
        getRandomBytes: options.getRandomBytes,
    });
    return openClientSession({ ...options, handshake });
}
