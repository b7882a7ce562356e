import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { after, test } from 'node:test';
import { createAccount } from '../../../../dev/emulators/accounts.js';
import { getEmulatorAdmin } from '../../../../dev/emulators/emulatorClients.js';
import { createNetwork } from '../../../../dev/emulators/networks.js';
import { waitUntil } from '../../../../dev/gateway/waitUntil.js';
import { createRandomId } from '../randomId.js';
import { listenToRelay } from './relayListener.js';

const SERVER_TIME_MS = Date.parse('2027-01-11T09:00:00Z');

// The rules let a member read what is addressed to them, so the owner can stand in for the hub.
const { firestore, userId: hubId, ...owner } = await createAccount();
const networkId = await createNetwork(owner);
const eventsBySenderId = new Map();

function recordTransport(transport) {
    const events = [];
    eventsBySenderId.set(transport.peerId, events);
    transport.setListener({ onFrame: ([byte]) => events.push(byte), onClose: (error) => events.push(error.code) });
}

await new Promise((onReady) => {
    const getServerTimeMs = () => SERVER_TIME_MS;
    after(listenToRelay({ firestore, networkId, hubId, getServerTimeMs, onTransport: recordTransport, onReady }));
});
after(owner.close);

/** Writes one session's documents at once. Each frame is one byte, its sequence number. */
function writeSession(senderId, sequenceNumbers, ageMs = 0) {
    const admin = getEmulatorAdmin().firestore;
    const batch = admin.batch();
    const fields = { senderId, recipientId: hubId, sessionId: createRandomId(randomBytes), receivedCount: 0 };
    for (const sequenceNumber of sequenceNumbers) {
        const frameFields = { sequenceNumber, ts: new Date(SERVER_TIME_MS - ageMs), value: Buffer.of(sequenceNumber) };
        batch.set(admin.collection(`networks/${networkId}/relay`).doc(), { ...fields, ...frameFields });
    }
    return batch.commit();
}

function waitForEvents(senderId) {
    return waitUntil(() => eventsBySenderId.get(senderId));
}

test('delivers each frame once, in order', async () => {
    await writeSession('shuffled', [3, 1, 0, 1, 2]);

    assert.deepEqual(await waitForEvents('shuffled'), [0, 1, 2, 3]);
});

test('ends a session at a missing frame', async () => {
    await writeSession('incomplete', [0, 2]);

    assert.deepEqual(await waitForEvents('incomplete'), [0, 'CONNECTION_LOST']);
});

test('ignores a document older than 60 s', async () => {
    await writeSession('expired', [0], 60_001);
    await writeSession('current', [0], 60_000);

    await waitForEvents('current');

    assert.equal(eventsBySenderId.has('expired'), false);
});
