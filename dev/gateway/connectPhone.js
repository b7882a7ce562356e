import { randomBytes } from 'node:crypto';
import { connectClient } from '@ingle/protocol/client';
import { openRelayTransport } from '@ingle/protocol/transports/relayTransport';
import { openWebSocketTransport } from '@ingle/protocol/transports/webSocketTransport';
import { WebSocket } from 'ws';
import { registerPhone } from '../emulators/networks.js';
import { waitUntil } from './waitUntil.js';

// A new key takes a moment to reach the gateway's replica.
const TRANSIENT_ERROR_CODES = ['UNKNOWN_KEY', 'TOO_MANY_CONNECTIONS'];

export function openLocalTransport({ host, port }) {
    return openWebSocketTransport({ WebSocket, host, port });
}

/**
 * Connects a phone of `account`, locally or through the relay, and subscribes. Without `keyPair` it registers a new
 * phone. Returns the protocol client, with the items and events received and `closed`, a promise of the close error.
 */
export async function connectPhone({ gateway, account, networkId, isRemote = false, keyPair: knownKeyPair }) {
    const keyPair = knownKeyPair ?? (await registerPhone(account, networkId));
    const events = [];
    const collections = new Map();
    let transport;
    let onClose;
    const closed = new Promise((resolve) => (onClose = resolve));

    function onEvent(event) {
        events.push(event);
        if (event.snapshotPage?.isFirst) {
            collections.clear();
        }
        for (const { collection, id, item } of event.changes) {
            collections.set(collection, (collections.get(collection) ?? new Map()).set(id, item ?? undefined));
        }
    }

    async function attemptConnection() {
        const options = { networkId, hubId: gateway.hubId, getRandomBytes: randomBytes };
        transport = await (isRemote ? openRelayTransport({ ...account, ...options }) : openLocalTransport(gateway));
        const keys = { keyPair, serverPublicKey: gateway.publicKey };
        return connectClient({ transport, ...keys, getRandomBytes: randomBytes, onEvent, onClose }).catch((error) =>
            TRANSIENT_ERROR_CODES.includes(error.code) ? null : Promise.reject(error),
        );
    }

    const client = await waitUntil(attemptConnection);
    await client.sendRequest('subscribe', {});
    return {
        ...client,
        keyPair,
        transport,
        events,
        closed,
        getItem: (collection, id) => collections.get(collection)?.get(id),
        getItems: (collection) => [...(collections.get(collection)?.values() ?? [])].filter(Boolean),
    };
}
