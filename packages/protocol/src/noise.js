// The IK and NNpsk0 handshakes of the Noise Protocol Framework, revision 34, with 25519, ChaChaPoly and SHA256.
// Function names follow section 5 of its specification.
import { IngleError } from '@ingle/domain/errors';
import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { KEY_BYTES, PORTABLE_KEY_EXCHANGE, decodeKey, encodeKey } from './keys.js';

export const TAG_BYTES = 16;

const HASH_BYTES = 32;
const EMPTY_BYTES = new Uint8Array(0);
const PATTERNS = {
    IK: { initiatorTokens: ['e', 'es', 's', 'ss'], responderTokens: ['e', 'ee', 'se'] },
    NNpsk0: { initiatorTokens: ['psk', 'e'], responderTokens: ['e', 'ee'] },
};

function createCipherState(key) {
    const nonce = new Uint8Array(12);
    const nonceView = new DataView(nonce.buffer);
    let messageCount = 0;

    function createNextCipher(associatedData) {
        nonceView.setUint32(4, messageCount % 2 ** 32, true);
        nonceView.setUint32(8, Math.floor(messageCount / 2 ** 32), true);
        messageCount += 1;
        return chacha20poly1305(key, nonce, associatedData);
    }

    return {
        encrypt: (plaintext, associatedData) => createNextCipher(associatedData).encrypt(plaintext),
        decrypt(ciphertext, associatedData) {
            try {
                return createNextCipher(associatedData).decrypt(ciphertext);
            } catch {
                throw new IngleError('INVALID_FRAME', `ciphertext with nonce=${messageCount - 1} is not authentic`);
            }
        },
    };
}

function createSymmetricState(protocolName) {
    // Both protocol names have at least HASH_BYTES bytes, so neither needs padding.
    const nameBytes = utf8ToBytes(protocolName);
    let hash = nameBytes.length > HASH_BYTES ? sha256(nameBytes) : nameBytes;
    let chainingKey = hash;
    let cipherState;

    function deriveKeys(keyMaterial) {
        const output = hkdf(sha256, keyMaterial, chainingKey, EMPTY_BYTES, 3 * HASH_BYTES);
        return [0, 1, 2].map((index) => output.slice(index * HASH_BYTES, (index + 1) * HASH_BYTES));
    }

    function mixHash(data) {
        hash = sha256(concatBytes(hash, data));
    }

    return {
        mixHash,
        mixKey(keyMaterial) {
            const [nextChainingKey, cipherKey] = deriveKeys(keyMaterial);
            chainingKey = nextChainingKey;
            cipherState = createCipherState(cipherKey);
        },
        mixKeyAndHash(keyMaterial) {
            const [nextChainingKey, hashInput, cipherKey] = deriveKeys(keyMaterial);
            chainingKey = nextChainingKey;
            mixHash(hashInput);
            cipherState = createCipherState(cipherKey);
        },
        encryptAndHash(plaintext) {
            const ciphertext = cipherState.encrypt(plaintext, hash);
            mixHash(ciphertext);
            return ciphertext;
        },
        decryptAndHash(ciphertext) {
            const plaintext = cipherState.decrypt(ciphertext, hash);
            mixHash(ciphertext);
            return plaintext;
        },
        split: () => deriveKeys(EMPTY_BYTES).slice(0, 2).map(createCipherState),
    };
}

/**
 * Returns one side of a two-message handshake. The initiator writes and then reads; the responder does the reverse.
 * IK takes `keyPair` and, for the initiator, `remotePublicKey`. NNpsk0 takes `presharedKey`.
 */
export function createHandshake(options) {
    const { pattern, isInitiator, prologue, keyPair, remotePublicKey, presharedKey, getRandomBytes } = options;
    const { createKeyPair, computeSharedSecret } = options.keyExchange ?? PORTABLE_KEY_EXCHANGE;
    const { initiatorTokens, responderTokens } = PATTERNS[pattern];
    const state = createSymmetricState(`Noise_${pattern}_25519_ChaChaPoly_SHA256`);
    const localKeyPairs = { s: keyPair };
    const remotePublicKeys = { s: remotePublicKey };

    state.mixHash(prologue);
    if (pattern === 'IK') {
        state.mixHash(decodeKey(isInitiator ? remotePublicKey : keyPair.publicKey));
    }

    function mixEphemeralKey(keyBytes) {
        state.mixHash(keyBytes);
        if (presharedKey) {
            state.mixKey(keyBytes);
        }
    }

    /** `token` is 'psk', or two letters that name the initiator's key and then the responder's. */
    function mixSecret(token) {
        if (token === 'psk') {
            state.mixKeyAndHash(presharedKey);
            return;
        }
        const [localName, remoteName] = isInitiator ? [token[0], token[1]] : [token[1], token[0]];
        state.mixKey(computeSharedSecret(localKeyPairs[localName], remotePublicKeys[remoteName]));
    }

    function writeMessage(payload = EMPTY_BYTES) {
        const parts = [];
        for (const token of isInitiator ? initiatorTokens : responderTokens) {
            if (token === 'e') {
                localKeyPairs.e = createKeyPair(getRandomBytes);
                const keyBytes = decodeKey(localKeyPairs.e.publicKey);
                mixEphemeralKey(keyBytes);
                parts.push(keyBytes);
            } else if (token === 's') {
                parts.push(state.encryptAndHash(decodeKey(keyPair.publicKey)));
            } else {
                mixSecret(token);
            }
        }
        return concatBytes(...parts, state.encryptAndHash(payload));
    }

    /** Returns the payload. Throws if `message` is truncated or not authentic. */
    function readMessage(message) {
        let offset = 0;
        function readBytes(byteCount) {
            offset += byteCount;
            return message.subarray(offset - byteCount, offset);
        }
        for (const token of isInitiator ? responderTokens : initiatorTokens) {
            if (token === 'e') {
                const keyBytes = readBytes(KEY_BYTES);
                mixEphemeralKey(keyBytes);
                remotePublicKeys.e = encodeKey(keyBytes);
            } else if (token === 's') {
                remotePublicKeys.s = encodeKey(state.decryptAndHash(readBytes(KEY_BYTES + TAG_BYTES)));
            } else {
                mixSecret(token);
            }
        }
        return state.decryptAndHash(message.subarray(offset));
    }

    function createCiphers() {
        const [initiatorCipher, responderCipher] = state.split();
        return isInitiator
            ? { encrypt: initiatorCipher.encrypt, decrypt: responderCipher.decrypt }
            : { encrypt: responderCipher.encrypt, decrypt: initiatorCipher.decrypt };
    }

    return { writeMessage, readMessage, createCiphers, getRemotePublicKey: () => remotePublicKeys.s };
}
