import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { KEY_BYTES, PORTABLE_KEY_EXCHANGE, encodeKey } from '@ingle/protocol/keys';
import { NATIVE_KEY_EXCHANGE } from './nativeKeyExchange.js';

test('computes the same shared secret as the portable key exchange, from the key pairs of both', () => {
    const nativeKeyPair = NATIVE_KEY_EXCHANGE.createKeyPair();
    const portableKeyPair = PORTABLE_KEY_EXCHANGE.createKeyPair(randomBytes);

    const secrets = [NATIVE_KEY_EXCHANGE, PORTABLE_KEY_EXCHANGE].flatMap(({ computeSharedSecret }) => [
        encodeKey(computeSharedSecret(nativeKeyPair, portableKeyPair.publicKey)),
        encodeKey(computeSharedSecret(portableKeyPair, nativeKeyPair.publicKey)),
    ]);

    assert.equal(new Set(secrets).size, 1);
});

test('rejects a public key of low order', () => {
    const zeroKey = encodeKey(new Uint8Array(KEY_BYTES));

    assert.throws(() => NATIVE_KEY_EXCHANGE.computeSharedSecret(NATIVE_KEY_EXCHANGE.createKeyPair(), zeroKey));
});
