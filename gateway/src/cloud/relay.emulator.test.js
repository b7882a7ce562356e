import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@ingle/domain/durations';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { getEmulatorAdmin } from '../../../dev/emulators/emulatorClients.js';
import { waitUntil } from '../../../dev/gateway/waitUntil.js';
import { startTestHome } from '../testing/testHome.js';

const home = await startTestHome();
const networkReference = getEmulatorAdmin().firestore.doc(`networks/${home.networkId}`);
const relayCollection = networkReference.collection('relay');
const createdDocuments = await recordCreatedDocuments();
const unlockAction = { resourceId: home.lock.id, capability: 'lock', value: false };

/** Resolves to an array that gains each relay document as it is created, and keeps it after its deletion. */
function recordCreatedDocuments() {
    const documents = [];
    return new Promise((resolve) => {
        const unsubscribe = relayCollection.onSnapshot((snapshot) => {
            const additions = snapshot.docChanges().filter((change) => change.type === 'added');
            documents.push(...additions.map((change) => change.doc.data()));
            resolve(documents);
        });
        home.cleanupStack.add(unsubscribe);
    });
}

/** Returns the number of relay documents created so far, once the recording has caught up. */
async function countCreatedDocuments() {
    const { docs } = await relayCollection.get();
    await waitUntil(() => docs.every(({ id }) => createdDocuments.some(({ msgId }) => msgId === id)));
    return createdDocuments.length;
}

async function readNetworkDocuments() {
    const snapshots = await Promise.all((await networkReference.listCollections()).map((query) => query.get()));
    return [await networkReference.get(), ...snapshots.flatMap(({ docs }) => docs)].map((document) => document.data());
}

function convertToText(value) {
    return Buffer.isBuffer(value) ? value.toString('latin1') : JSON.stringify(value);
}

test('writes no relay document while nobody is remote', async (t) => {
    await home.setValue(home.dimmer.id, 'level', 10);

    // The gateway's writes are ordered, so any earlier one arrives before its reply to this session.
    await home.connectOwner(t, { isRemote: true });
    await countCreatedDocuments();

    assert.equal(createdDocuments[0].senderId, home.owner.userId);
    assert.equal(new Set(createdDocuments.map(({ sessionId }) => sessionId)).size, 1);
});

test('stops writing to a remote session that the phone has closed', async (t) => {
    (await home.connectOwner(t, { isRemote: true })).close();
    const client = await home.connectOwner(t, { isRemote: true });
    const startIndex = await countCreatedDocuments();

    // Unsolicited state is sent once a second, so by the second change the first was due to the closed session too.
    for (const percent of [11, 12]) {
        await home.setValue(home.dimmer.id, 'level', percent);
        await waitUntil(() => client.getItem('resources', home.dimmer.id).state.level.percent === percent);
    }

    const documents = createdDocuments.slice(startIndex, await countCreatedDocuments());
    assert.equal(new Set(documents.map(({ sessionId }) => sessionId)).size, 1);
});

test('a remote command costs at most 3 document creations', async (t) => {
    const client = await home.connectOwner(t, { isRemote: true });
    const startCount = await countCreatedDocuments();

    const result = await client.executeCommand(home.createLevelAction(20));

    assert.equal(result.status, 'confirmed');
    assert.equal(client.getItem('resources', home.dimmer.id).state.level.percent, 20);
    assert.ok((await countCreatedDocuments()) - startCount <= 3);
});

test('no document holds a readable device name, state or reading after a remote session', async (t) => {
    const client = await home.connectOwner(t, { isRemote: true });
    await client.executeCommand(home.createLevelAction(30));
    const history = await client.sendRequest('getHistory', { resourceId: home.dimmer.id });
    await countCreatedDocuments();

    const documents = [...createdDocuments, ...(await readNetworkDocuments())];
    const cloudText = documents.flatMap(Object.entries).flat().map(convertToText).join();
    const phoneText = JSON.stringify([client.events, history]);
    for (const text of [home.dimmer.name, home.lock.name, 'percent', 'locked', 'entries']) {
        assert.deepEqual([phoneText.includes(text), cloudText.includes(text)], [true, false], text);
    }
});

test('senders delete the documents that the other side has acknowledged', async (t) => {
    const client = await home.connectOwner(t, { isRemote: true });
    await client.executeCommand(home.createLevelAction(35));
    const { sessionId } = createdDocuments[(await countCreatedDocuments()) - 1];

    const [remainingDocument] = await waitUntil(async () => {
        const { docs } = await relayCollection.where('sessionId', '==', sessionId).get();
        return docs.length === 1 && docs;
    });

    assert.equal(remainingDocument.get('type'), 'state');
});

test('a command whose local path is cut runs once when it is retried through the relay', async (t) => {
    const localClient = await home.connectOwner(t);
    const remoteClient = await home.connectOwner(t, { isRemote: true });
    const request = localClient.createRequest('executeCommand', home.createLevelAction(40));
    localClient.transport.setListener({ onFrame() {}, onClose() {} });
    const interruption = assert.rejects(localClient.sendPreparedRequest(request), { code: 'CONNECTION_LOST' });
    await waitUntil(() => home.getResource(home.dimmer.id).state.level.percent === 40);
    localClient.close();
    await interruption;
    await home.client.executeCommand(home.createLevelAction(70));

    const result = await remoteClient.sendPreparedRequest(request);

    const observer = await home.connectOwner(t);
    assert.equal(result.status, 'confirmed');
    assert.equal(observer.getItem('resources', home.dimmer.id).state.level.percent, 70);
});

for (const offsetMinutes of [-10, 10]) {
    test(`remote control works with the phone's clock off by ${offsetMinutes} min`, async (t) => {
        const getActualTimeMs = Date.now;
        t.mock.method(Date, 'now', () => getActualTimeMs() + offsetMinutes * MINUTE_MS);

        const client = await home.connectOwner(t, { isRemote: true });

        assert.equal((await client.executeCommand(home.createLevelAction(50 + offsetMinutes))).status, 'confirmed');
    });
}

test('removing a member ends their local and remote sessions', async () => {
    const member = await home.createTestAccount();
    await home.addMember(member, { accessMode: 'all', canControl: true });
    const localClient = await home.connectAccount(member);
    const remoteClient = await home.connectAccount(member, { isRemote: true, keyPair: localClient.keyPair });

    await home.owner.callFunction('removeMember', { networkId: home.networkId, userId: member.userId });

    assert.equal((await localClient.closed).code, 'ACCESS_REVOKED');
    await remoteClient.executeCommand(unlockAction);
    assert.equal((await remoteClient.closed).code, 'PERMISSION_DENIED');
});

test('an unlock queued while the phone was cut off is not dispatched after its deadline', async (t) => {
    const client = await home.connectOwner(t, { isRemote: true });
    await disableNetwork(home.owner.firestore);
    const pendingResult = client.executeCommand(unlockAction);

    await home.gateway.callControlHandler('advanceDeadlineClock', 10_001);
    await enableNetwork(home.owner.firestore);

    assert.deepEqual(await pendingResult, { status: 'failed', errorCode: 'DEADLINE_EXCEEDED' });
    assert.equal(home.getResource(home.lock.id).state.lock.locked, true);
});
