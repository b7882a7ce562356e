import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { NATIVE_KEY_EXCHANGE } from '@ingle/device-kit/host/nativeKeyExchange';
import { MINUTE_MS } from '@ingle/domain/durations';
import { FRAME_TYPES } from '@ingle/protocol/frames';
import { openRawChannel } from '@ingle/protocol/testing/testServer';
import fc from 'fast-check';
import { getEmulatorAdmin } from '../../dev/emulators/emulatorClients.js';
import { openLocalTransport } from '../../dev/gateway/connectPhone.js';
import { startTestHome } from './testing/testHome.js';

// For each of the four kinds of input.
const SAMPLE_COUNT = 2500;
const MAX_HEAP_GROWTH_BYTES = 32 * 1024 * 1024;

const METHODS = ['executeCommand', 'updateResource', 'removeDevice', 'getHistory', '__proto__', 'constructor'];
const COLLECTIONS = ['relay', 'memberships', 'clientKeys', 'zones', 'scenes', 'rules', 'installations'];

const home = await startTestHome();
const { gateway } = home;
const initialHeapBytes = await measureHeapBytes();

async function measureHeapBytes() {
    const { heapUsed, external } = await gateway.callControlHandler('measureMemory');
    return heapUsed + external;
}

/** Returns objects with some of `fieldNames`, whose values Firestore can store. */
function createRecordArbitrary(fieldNames) {
    const scalar = fc.oneof(fc.string(), fc.integer(), fc.double(), fc.boolean(), fc.constant(null));
    const value = fc.oneof(scalar, fc.array(scalar, { maxLength: 3 }));
    const fields = Object.fromEntries(fieldNames.map((name) => [name, value]));
    return fc.record(fields, { requiredKeys: [], noNullPrototype: true });
}

/** Calls `sendBatch` with seeded samples. The rate limits refill between batches, so that every sample is parsed. */
async function sendSamples(arbitrary, batchSize, sendBatch) {
    const samples = fc.sample(arbitrary, { seed: 1, numRuns: SAMPLE_COUNT });
    for (let startIndex = 0; startIndex < SAMPLE_COUNT; startIndex += batchSize) {
        await sendBatch(samples.slice(startIndex, startIndex + batchSize));
        await gateway.callControlHandler('advanceDeadlineClock', MINUTE_MS);
    }
}

afterEach(async function assertGatewayKeepsServing() {
    const client = await home.connectAccount(home.owner, home.keys);

    assert.equal((await client.executeCommand(home.createLevelAction(40))).status, 'confirmed');
    assert.ok((await measureHeapBytes()) - initialHeapBytes < MAX_HEAP_GROWTH_BYTES);
    assert.doesNotMatch(gateway.getOutput(), /"level":[56]0/);
});

test(`refuses ${SAMPLE_COUNT} malformed frames`, async () => {
    const frameArbitrary = fc
        .tuple(fc.nat(5), fc.uint8Array({ maxLength: 120, size: 'max' }))
        .map(([type, bytes]) => bytes.fill(type, 0, 1));

    async function assertRefused(frame) {
        const transport = await openLocalTransport(gateway);
        transport.sendFrame(frame);
        const reply = await new Promise((onFrame, onClose) => transport.setListener({ onFrame, onClose }));
        assert.equal(reply[0], FRAME_TYPES.refusal);
    }

    await sendSamples(frameArbitrary, 15, (frames) => Promise.all(frames.map(assertRefused)));
});

test(`refuses ${SAMPLE_COUNT} malformed messages, each of which ends its session`, async () => {
    const requestArbitrary = createRecordArbitrary(['msgId', 'bootId', 'deadlineMs', 'params']);
    const lineArbitrary = fc.oneof(
        fc.string({ unit: 'binary' }),
        fc.json(),
        requestArbitrary.map((fields) => JSON.stringify({ type: 'request', ...fields })),
    );

    async function assertRefused(line) {
        const transport = await openLocalTransport(gateway);
        const { channel, closeErrorCode } = await openRawChannel({
            transport,
            keyExchange: NATIVE_KEY_EXCHANGE,
            ...home.keys,
        });
        channel.sendLine(line);
        assert.equal(await closeErrorCode, 'INVALID_MESSAGE');
    }

    await sendSamples(lineArbitrary, 15, (lines) => Promise.all(lines.map(assertRefused)));
});

test(`refuses ${SAMPLE_COUNT} requests with a malformed method or parameters`, async () => {
    const paramsArbitrary = fc.oneof(fc.jsonValue(), createRecordArbitrary(['resourceId', 'deviceId', 'value']));
    const requestArbitrary = fc.tuple(fc.constantFrom(...METHODS), paramsArbitrary);
    const expectedError = { code: /^(INVALID_REQUEST|NOT_FOUND|UNKNOWN_METHOD)$/ };

    await sendSamples(requestArbitrary, 450, async (requests) => {
        const client = await home.connectAccount(home.owner, home.keys);
        await Promise.all(requests.map((request) => assert.rejects(client.sendRequest(...request), expectedError)));
        client.close();
    });
});

test(`ignores ${SAMPLE_COUNT} malformed Firestore documents`, async () => {
    const { firestore } = getEmulatorAdmin();
    const networkReference = firestore.doc(`networks/${home.networkId}`);
    const fieldNames = ['name', 'status', 'actions', 'conditions', 'enabled', 'ts', 'senderId', 'sessionId', 'value'];
    const documentArbitrary = fc.tuple(fc.constantFrom(...COLLECTIONS), createRecordArbitrary(fieldNames));

    await sendSamples(documentArbitrary, 500, (documents) => {
        const batch = firestore.batch();
        for (const [name, fields] of documents) {
            batch.set(networkReference.collection(name).doc(), { ts: new Date(), ...fields, recipientId: home.hubId });
        }
        return batch.commit();
    });

    // A new phone connects through the relay only after the listeners have passed the malformed documents.
    const client = await home.connectAccount(home.owner, { isRemote: true });
    assert.deepEqual(
        client.getItems('memberStatuses').map(({ id }) => id),
        [home.owner.userId],
    );
});
