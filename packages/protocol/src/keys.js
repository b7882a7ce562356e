import { x25519 } from '@noble/curves/ed25519.js';
import { base64urlnopad } from '@scure/base';

export const KEY_BYTES = 32;

export function encodeKey(keyBytes) {
    return base64urlnopad.encode(keyBytes);
}

export function decodeKey(key) {
    return base64urlnopad.decode(key);
}

/** Returns an X25519 key pair, with both keys in unpadded base64url. */
export function createKeyPair(getRandomBytes) {
    const privateKey = getRandomBytes(KEY_BYTES);
    // getPublicKey gives the same result, but its first call builds a table that costs more than a whole handshake.
    const publicKey = x25519.scalarMult(privateKey, x25519.GuBytes);
    return { publicKey: encodeKey(publicKey), privateKey: encodeKey(privateKey) };
}

function computeSharedSecret(keyPair, publicKey) {
    return x25519.getSharedSecret(decodeKey(keyPair.privateKey), decodeKey(publicKey));
}

/** The default `keyExchange` of a handshake. It also runs on Hermes. */
export const PORTABLE_KEY_EXCHANGE = { createKeyPair, computeSharedSecret };
