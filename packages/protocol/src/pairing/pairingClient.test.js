import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openClientSession } from '../clientSession.js';
import { createPairingHandshake } from '../handshakes.js';
import { createTestServer } from '../testing/testServer.js';
import { pairWithCode } from './pairingClient.js';

const PAIRING_CODE = '0123ABCD4567EFGH';
const WRONG_CODE = 'ZZZZABCD4567EFGH';

function createUnpairedServer(t) {
    let isPaired = false;
    const server = createTestServer(t, {
        pairing: {
            getPairingCode: () => (isPaired ? null : PAIRING_CODE),
            handlePairing(payload) {
                isPaired = true;
                return `paired with ${payload}`;
            },
        },
    });

    function submitCode(pairingCode, transportOptions) {
        return pairWithCode({ ...server.openConnection(transportOptions), pairingCode, payload: 'home' });
    }

    function openPairingSession() {
        const { transport, getRandomBytes } = server.openConnection();
        const handshake = createPairingHandshake({ isInitiator: true, pairingCode: PAIRING_CODE, getRandomBytes });
        return openClientSession({ transport, handshake, getRandomBytes });
    }

    return { ...server, submitCode, openPairingSession };
}

test('exchanges payloads for a code typed in lower case, with separators and look-alike letters', async (t) => {
    assert.equal(await createUnpairedServer(t).submitCode('ol23-abcd 4567 efgh'), 'paired with home');
});

test('refuses even the right code after five wrong ones, until 13 s have passed', async (t) => {
    const server = createUnpairedServer(t);
    for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
        await assert.rejects(server.submitCode(WRONG_CODE), { code: 'WRONG_PAIRING_CODE' });
    }

    await assert.rejects(server.submitCode(PAIRING_CODE), { code: 'TOO_MANY_PAIRING_ATTEMPTS' });
    server.advanceClock(13_000);

    await assert.doesNotReject(server.submitCode(PAIRING_CODE));
});

test('refuses pairing over the relay', async (t) => {
    const pairing = createUnpairedServer(t).submitCode(PAIRING_CODE, { isRemote: true });

    await assert.rejects(pairing, { code: 'INVALID_FRAME' });
});

test('refuses a pairing session that another client has overtaken', async (t) => {
    const server = createUnpairedServer(t);
    const session = await server.openPairingSession();

    await server.submitCode(PAIRING_CODE);

    await assert.rejects(session.sendRequest('pair', 'office'), { code: 'ALREADY_PAIRED' });
});

test('accepts no other request on a pairing session', async (t) => {
    const session = await createUnpairedServer(t).openPairingSession();

    await assert.rejects(session.sendRequest('executeCommand'), { code: 'UNKNOWN_METHOD' });
});
