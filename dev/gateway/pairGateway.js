import { randomBytes } from 'node:crypto';
import { pairWithCode } from '@ingle/protocol/pairing/pairingClient';
import { openLocalTransport } from './connectPhone.js';

/** Runs the local half of pairing, and returns the gateway's `{ hubId, publicKey, secretHash }`. */
export async function submitPairingCode({ gateway, networkId, pairingCode = gateway.pairingCode, timeZone = 'UTC' }) {
    const transport = await openLocalTransport(gateway);
    return pairWithCode({ transport, pairingCode, payload: { networkId, timeZone }, getRandomBytes: randomBytes });
}

/** Pairs and registers `gateway` as the owner's app does, and waits until it is synchronized. */
export async function pairGateway({ gateway, owner, networkId, timeZone, siteName = 'Home' }) {
    const { hubId, publicKey, secretHash } = await submitPairingCode({ gateway, networkId, timeZone });
    await owner.callFunction('registerHub', { networkId, hubId, kind: 'gateway', publicKey, secretHash, siteName });
    await gateway.waitUntilSynchronized();
    return { hubId, publicKey };
}
