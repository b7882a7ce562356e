import { randomBytes } from 'node:crypto';
import { connectClient } from '../client.js';
import { initiateHandshake } from '../clientHandshake.js';
import { createSessionHandshake } from '../handshakes.js';
import { createKeyPair } from '../keys.js';
import { createServer } from '../server.js';
import { createMemoryTransports } from './memoryTransports.js';

const SERVER_KEY_PAIR = createKeyPair(randomBytes);
const CLIENT_KEY_PAIR = createKeyPair(randomBytes);

/** Completes a handshake and returns the bare channel, on which a test can send what a client never would. */
export async function openRawChannel({ transport, keyPair, serverPublicKey, keyExchange }) {
    const options = {
        isInitiator: true,
        keyPair,
        keyExchange,
        remotePublicKey: serverPublicKey,
        getRandomBytes: randomBytes,
    };
    const { channel, bootId, monotonicMs } = await initiateHandshake(transport, createSessionHandshake(options));
    const messages = [];
    const closeErrorCode = new Promise((resolve) => {
        transport.setListener({
            onFrame: (frame) => messages.push(...channel.readLines(frame).map((line) => JSON.parse(line))),
            onClose: (error) => resolve(messages.at(-1)?.errorCode ?? error.code),
        });
    });
    return { channel, bootId, monotonicMs, closeErrorCode };
}

/**
 * Returns an in-memory server that admits one key, echoes `params` unless `handleRequest` is given, and records its
 * requests and open sessions. `advanceClock` moves its monotonic clock, which otherwise stands still.
 */
export function createTestServer(testContext, { handleRequest = (_method, params) => params, ...serverOptions } = {}) {
    const requests = [];
    const sessions = new Set();
    let monotonicMs = 0;

    function openSession(session) {
        sessions.add(session);
        return {
            handleRequest(method, params) {
                requests.push({ method, params });
                return handleRequest(method, params, session);
            },
            close: () => sessions.delete(session),
        };
    }

    const server = createServer({
        keyPair: SERVER_KEY_PAIR,
        getRandomBytes: randomBytes,
        getMonotonicMs: () => monotonicMs,
        isKeyAdmitted: (publicKey) => publicKey === CLIENT_KEY_PAIR.publicKey,
        openSession,
        pairing: { getPairingCode: () => null },
        ...serverOptions,
    });
    testContext.after(() => server.close('HUB_STOPPED'));

    /** Returns the options with which `connectClient`, `pairWithCode` or `openRawChannel` reaches this server. */
    function openConnection(transportOptions) {
        const { clientTransport, serverTransport, ...frames } = createMemoryTransports(transportOptions);
        server.acceptTransport(serverTransport);
        return {
            ...frames,
            transport: clientTransport,
            serverTransport,
            keyPair: CLIENT_KEY_PAIR,
            serverPublicKey: SERVER_KEY_PAIR.publicKey,
            getRandomBytes: randomBytes,
        };
    }

    async function connectTestClient(connection = openConnection()) {
        const events = [];
        let onClose;
        const closed = new Promise((resolve) => (onClose = resolve));
        const client = await connectClient({ ...connection, onEvent: (event) => events.push(event), onClose });
        testContext.after(client.close);
        return { ...connection, ...client, events, closed };
    }

    return {
        requests,
        sessions,
        openConnection,
        connectClient: connectTestClient,
        advanceClock: (durationMs) => (monotonicMs += durationMs),
    };
}
