import { parseInput } from '@ingle/domain/errors';
import { deviceDescriptionSchema, pairingResponseSchema } from '@ingle/domain/kit/messages';
import { connectClient } from '@ingle/protocol/client';
import { createKeyPair } from '@ingle/protocol/keys';
import { pairWithCode } from '@ingle/protocol/pairing/pairingClient';

/** Opens connections to kit devices with the hub's kit key: the host's, or one that the first pairing creates. */
export function createDeviceConnector(
    { storage, getRandomBytes },
    { openTransport, keyExchange, keyPair: hostKeyPair },
) {
    let keyPair = hostKeyPair ?? storage.listDocuments('kitKeys')[0];

    function getKeyPair() {
        if (!keyPair) {
            keyPair = { id: 'hub', ...createKeyPair(getRandomBytes) };
            storage.putDocument('kitKeys', keyPair);
        }
        return keyPair;
    }

    /** Resolves to the device's `{ publicKey, description }`. Its code stays valid until the hub subscribes. */
    async function exchangeKeys(address, pairingCode) {
        const payload = { publicKey: getKeyPair().publicKey };
        const transport = await openTransport(address);
        const response = await pairWithCode({ transport, pairingCode, payload, getRandomBytes });
        return parseInput(pairingResponseSchema, response, 'INVALID_MESSAGE');
    }

    /** Resolves to `{ client, description }` once the device at `address` has proved that it holds `publicKey`. */
    async function openSession({ address, publicKey, onEvent, onClose }) {
        const keys = { keyPair: getKeyPair(), serverPublicKey: publicKey, keyExchange };
        const transport = await openTransport(address);
        const client = await connectClient({ transport, ...keys, getRandomBytes, onEvent, onClose });
        try {
            const description = await client.sendRequest('describe');
            return { client, description: parseInput(deviceDescriptionSchema, description, 'INVALID_MESSAGE') };
        } catch (error) {
            client.close();
            throw error;
        }
    }

    return { exchangeKeys, openSession };
}
