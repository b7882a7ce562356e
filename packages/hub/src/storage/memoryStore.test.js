import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createBatch, createReadings, defineStoreTests, queryValues } from '../testing/storeContract.js';
import { createMemoryStore } from './memoryStore.js';

defineStoreTests(() => createMemoryStore());

test('opens from its saved snapshot', () => {
    const snapshots = [];
    const store = createMemoryStore({ saveSnapshot: async (json) => snapshots.push(json) });

    store.commit(createBatch({ readings: createReadings([1, 2]) }));

    assert.deepEqual(queryValues(createMemoryStore({ snapshotJson: snapshots.at(-1) })), [1, 0]);
});

test('keeps only the newest maxRowCount readings', () => {
    const store = createMemoryStore({ maxRowCount: 2 });

    store.commit(createBatch({ readings: createReadings([1, 2, 3]) }));

    assert.deepEqual(queryValues(store), [2, 1]);
});

test('refuses a snapshot from a later release', () => {
    assert.throws(() => createMemoryStore({ snapshotJson: '{"formatVersion":2}' }), /formatVersion=2/);
});
