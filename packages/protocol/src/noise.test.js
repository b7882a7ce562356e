import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';
import { createKeyPair } from './keys.js';
import { createHandshake } from './noise.js';

const PLAINTEXT = Uint8Array.of(1, 2, 3);

// Recorded from this module while it matched Cacophony's test vectors. A new digest means a new wire format.
const TRANSCRIPT_DIGESTS = {
    IK: 'eb8514511d2ec852585901ffb06f250ba27293767084fa4773d08583d2561680',
    NNpsk0: 'cdbcb92c2f39f3cfffbeee2461f51df7562a15cb8c7fa72da016093965ac06e3',
};

function createConstantSource(byte) {
    return (byteCount) => new Uint8Array(byteCount).fill(byte);
}

function createHandshakes(pattern, getEphemeralBytes) {
    const [initiatorKeyPair, responderKeyPair] = [1, 2].map(createConstantSource).map(createKeyPair);
    const presharedKey = pattern === 'NNpsk0' ? new Uint8Array(32).fill(3) : undefined;
    const options = { pattern, presharedKey, prologue: Uint8Array.of(4) };
    const initiator = createHandshake({
        ...options,
        isInitiator: true,
        keyPair: initiatorKeyPair,
        remotePublicKey: responderKeyPair.publicKey,
        getRandomBytes: createConstantSource(5),
    });
    const responder = createHandshake({
        ...options,
        isInitiator: false,
        keyPair: responderKeyPair,
        getRandomBytes: getEphemeralBytes ?? createConstantSource(6),
    });
    return { initiator, responder, initiatorKeyPair };
}

function runHandshake({ initiator, responder }) {
    const firstMessage = initiator.writeMessage();
    responder.readMessage(firstMessage);
    const secondMessage = responder.writeMessage(PLAINTEXT);
    initiator.readMessage(secondMessage);
    const ciphertexts = [initiator, responder].map((side) => side.createCiphers().encrypt(PLAINTEXT));
    return { messages: [firstMessage, secondMessage], ciphertexts };
}

for (const [pattern, expectedDigest] of Object.entries(TRANSCRIPT_DIGESTS)) {
    test(`${pattern} produces the recorded transcript from fixed keys`, () => {
        const { messages, ciphertexts } = runHandshake(createHandshakes(pattern));

        assert.equal(bytesToHex(sha256(concatBytes(...messages, ...ciphertexts))), expectedDigest);
    });

    test(`${pattern} rejects a first message with any one byte altered`, () => {
        const message = createHandshakes(pattern).initiator.writeMessage();

        for (const index of message.keys()) {
            const alteredMessage = message.with(index, message[index] ^ 0x80);
            assert.throws(() => createHandshakes(pattern).responder.readMessage(alteredMessage));
        }
    });

    test(`${pattern} derives new keys when the first message is replayed`, () => {
        const [first, second] = [1, 2].map(() => runHandshake(createHandshakes(pattern, randomBytes)));

        assert.deepEqual(first.messages[0], second.messages[0]);
        assert.notDeepEqual(first.ciphertexts[0], second.ciphertexts[0]);
    });
}

test('IK tells the responder the public key of the initiator', () => {
    const { initiator, responder, initiatorKeyPair } = createHandshakes('IK');

    responder.readMessage(initiator.writeMessage());

    assert.equal(responder.getRemotePublicKey(), initiatorKeyPair.publicKey);
});
