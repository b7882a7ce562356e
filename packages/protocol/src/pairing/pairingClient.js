import { openClientSession } from '../clientSession.js';
import { createPairingHandshake } from '../handshakes.js';

/** Sends `payload` to the gateway or kit device that shows `pairingCode`, returns its payload and closes `transport`. */
export async function pairWithCode({ transport, pairingCode, payload, getRandomBytes }) {
    const handshake = createPairingHandshake({ isInitiator: true, pairingCode, getRandomBytes });
    const session = await openClientSession({ transport, handshake, getRandomBytes });
    try {
        return await session.sendRequest('pair', payload);
    } finally {
        session.close();
    }
}
