import { createPrivateKey, createPublicKey, diffieHellman, generateKeyPairSync } from 'node:crypto';

// A JWK holds its keys in unpadded base64url, as the protocol does.
const JWK_ENCODING = { format: 'jwk' };
const privateKeyObjectsByKeyPair = new WeakMap();

function createJwkInput(keyFields) {
    return { ...JWK_ENCODING, key: { kty: 'OKP', crv: 'X25519', ...keyFields } };
}

/** Importing a private key costs as much as using it, and a handshake uses each one twice. */
function getPrivateKeyObject(keyPair) {
    if (!privateKeyObjectsByKeyPair.has(keyPair)) {
        const jwkInput = createJwkInput({ d: keyPair.privateKey, x: keyPair.publicKey });
        privateKeyObjectsByKeyPair.set(keyPair, createPrivateKey(jwkInput));
    }
    return privateKeyObjectsByKeyPair.get(keyPair);
}

/** The protocol's `keyExchange` on Node's X25519, which is many times faster than the portable one. */
export const NATIVE_KEY_EXCHANGE = {
    createKeyPair() {
        const encodings = { publicKeyEncoding: JWK_ENCODING, privateKeyEncoding: JWK_ENCODING };
        const { x, d } = generateKeyPairSync('x25519', encodings).privateKey;
        return { publicKey: x, privateKey: d };
    },
    computeSharedSecret: (keyPair, publicKey) =>
        diffieHellman({
            privateKey: getPrivateKeyObject(keyPair),
            publicKey: createPublicKey(createJwkInput({ x: publicKey })),
        }),
};
