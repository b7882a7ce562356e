import assert from 'node:assert/strict';
import { test } from 'node:test';
import { IngleError } from '@ingle/domain/errors';
import { createTestClock } from '../testing/testClock.js';
import { createWriteQueue, DELIVERY_TIMEOUT_MS, WRITE_RETRY_INTERVAL_MS } from './writeQueue.js';

function createNode(errorCode) {
    const node = { errorCode, clock: createTestClock(), receivedValues: [] };
    async function sendWrite({ value }) {
        if (node.errorCode) {
            throw new IngleError(node.errorCode, `value=${value} was not written`);
        }
        node.receivedValues.push(value);
    }
    return Object.assign(node, createWriteQueue({ sendWrite, clock: node.clock }));
}

test('sends only the last write of each attribute, in the order of those writes', async () => {
    const node = createNode('DEVICE_ASLEEP');
    await node.enqueueWrite({ attribute: 'heatSetpointC', value: 20 });
    await node.enqueueWrite({ attribute: 'mode', value: 'heat' });
    await node.enqueueWrite({ attribute: 'heatSetpointC', value: 22 });

    node.errorCode = null;
    await node.flushWrites();

    assert.deepEqual(node.receivedValues, ['heat', 22]);
});

test('sends a write that replaces the one in flight', async () => {
    const node = createNode(null);

    await Promise.all([20, 22].map((value) => node.enqueueWrite({ attribute: 'heatSetpointC', value })));

    assert.deepEqual(node.receivedValues, [20, 22]);
});

test('retries after 5 min for a node that wakes without saying so', async () => {
    const node = createNode('DEVICE_ASLEEP');
    await node.enqueueWrite({ attribute: 'mode', value: 'heat' });

    node.errorCode = null;
    await node.clock.advanceBy(WRITE_RETRY_INTERVAL_MS);

    assert.deepEqual(node.receivedValues, ['heat']);
});

test('rejects a refused write and never repeats it', async () => {
    const node = createNode('DEVICE_REFUSED');
    await assert.rejects(node.enqueueWrite({ attribute: 'mode', value: 'heat' }), { code: 'DEVICE_REFUSED' });

    node.errorCode = null;
    await node.flushWrites();

    assert.deepEqual(node.receivedValues, []);
});

test('answers queued when delivery takes longer than 3 s', async () => {
    const clock = createTestClock();
    const queue = createWriteQueue({ sendWrite: () => new Promise(() => {}), clock });

    const outcome = queue.enqueueWrite({ attribute: 'mode', value: 'heat' });
    await clock.advanceBy(DELIVERY_TIMEOUT_MS);

    assert.equal(await outcome, 'queued');
});
