import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { DAY_MS } from '@ingle/domain/durations';
import {
    Bytes,
    collection,
    deleteDoc,
    doc,
    getDoc,
    getDocs,
    query,
    serverTimestamp,
    setDoc,
    Timestamp,
    updateDoc,
    where,
} from 'firebase/firestore';
import { createRulesFixture, isAllowed } from '../testing/rulesFixture.js';

const RELAY_PATH = 'networks/home/relay';
const MAX_FRAME_BYTES = 65_536;

const { clients, listAllowedCallers, close } = await createRulesFixture();
after(close);

function createFrame(byteCount) {
    return Bytes.fromUint8Array(new Uint8Array(byteCount));
}

/** Writes a command from resourceMember to the hub, with `fields` overridden, and returns its path. */
async function sendMessage(firestore, fields) {
    const msgId = randomUUID();
    const reference = doc(firestore, RELAY_PATH, msgId);
    await setDoc(reference, {
        msgId,
        networkId: 'home',
        type: 'command',
        ts: serverTimestamp(),
        senderId: 'resourceMember',
        recipientId: 'hub',
        sessionId: 'session1',
        sequenceNumber: 0,
        receivedCount: 0,
        expiresAt: Timestamp.fromMillis(Date.now() + DAY_MS),
        value: createFrame(32),
        ...fields,
    });
    return reference.path;
}

test('every active member sends a command under their own id', async () => {
    const senders = await listAllowedCallers((firestore, senderId) => sendMessage(firestore, { senderId }));

    assert.deepEqual(senders, ['owner', 'fullMember', 'zoneMember', 'resourceMember', 'expiredMember']);
});

test("only the owner's current sign-in sends a command as the owner", async () => {
    assert.deepEqual(await listAllowedCallers((firestore) => sendMessage(firestore, { senderId: 'owner' })), ['owner']);
});

test('only the hub sends state as the hub', async () => {
    const state = { type: 'state', senderId: 'hub', recipientId: 'owner' };

    assert.deepEqual(await listAllowedCallers((firestore) => sendMessage(firestore, state)), ['hub']);
});

test('a removed hub cannot send state', async () => {
    const state = { type: 'state', senderId: 'removedHub', recipientId: 'owner' };

    assert.equal(await isAllowed(sendMessage(clients.removedHub, state)), false);
});

test('the hub cannot send state to a revoked member', async () => {
    const state = { type: 'state', senderId: 'hub', recipientId: 'revokedMember' };

    assert.equal(await isAllowed(sendMessage(clients.hub, state)), false);
});

test('accepts a frame of 64 KiB', async () => {
    assert.equal(await isAllowed(sendMessage(clients.resourceMember, { value: createFrame(MAX_FRAME_BYTES) })), true);
});

const INVALID_COMMANDS = {
    'a frame over 64 KiB': { value: createFrame(MAX_FRAME_BYTES + 1) },
    'a plaintext value': { value: 'unlock' },
    'a plaintext resourceId': { resourceId: 'frontDoor' },
    'a client timestamp': { ts: Timestamp.fromMillis(0) },
    'an expiry in the past': { expiresAt: Timestamp.fromMillis(0) },
    'an expiry in 3 days': { expiresAt: Timestamp.fromMillis(Date.now() + 3 * DAY_MS) },
    'a negative sequenceNumber': { sequenceNumber: -1 },
    "another network's id": { networkId: 'shop' },
    'type=state': { type: 'state' },
    'a member as recipient': { recipientId: 'owner' },
    'a removed hub as recipient': { recipientId: 'removedHub' },
};

for (const [description, fields] of Object.entries(INVALID_COMMANDS)) {
    test(`rejects a member's message with ${description}`, async () => {
        assert.equal(await isAllowed(sendMessage(clients.resourceMember, fields)), false);
    });
}

test('only the sender and the recipient read a message', async () => {
    const path = await sendMessage(clients.resourceMember);

    assert.deepEqual(await listAllowedCallers((firestore) => getDoc(doc(firestore, path))), ['resourceMember', 'hub']);
});

for (const [recipientId, expectedCallers] of Object.entries({ hub: ['hub'], owner: ['owner'], revokedMember: [] })) {
    test(`the query for recipientId=${recipientId} is allowed for ${expectedCallers[0] ?? 'nobody'}`, async () => {
        const allowedCallers = await listAllowedCallers((firestore) =>
            getDocs(query(collection(firestore, RELAY_PATH), where('recipientId', '==', recipientId))),
        );

        assert.deepEqual(allowedCallers, expectedCallers);
    });
}

test('nobody updates a message', async () => {
    const path = await sendMessage(clients.resourceMember);

    const allowedCallers = await listAllowedCallers((firestore) =>
        updateDoc(doc(firestore, path), { ts: serverTimestamp() }),
    );

    assert.deepEqual(allowedCallers, []);
});

test('the sender deletes a message, and neither the recipient nor the owner can', async () => {
    const path = await sendMessage(clients.resourceMember);

    assert.equal(await isAllowed(deleteDoc(doc(clients.hub, path))), false);
    assert.equal(await isAllowed(deleteDoc(doc(clients.owner, path))), false);
    assert.equal(await isAllowed(deleteDoc(doc(clients.resourceMember, path))), true);
});
