import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createBatch, createReadings, defineStoreTests, queryValues } from '@ingle/hub/testing/storeContract';
import Database from 'better-sqlite3';
import { createSqliteStore } from './sqliteStore.js';

function createDatabasePath(testContext) {
    const directory = mkdtempSync(join(tmpdir(), 'ingle-store-'));
    testContext.after(() => rmSync(directory, { recursive: true }));
    return join(directory, 'hub.sqlite');
}

defineStoreTests((testContext) => createSqliteStore(createDatabasePath(testContext)));

test('keeps its rows when opened again', (testContext) => {
    const path = createDatabasePath(testContext);
    const store = createSqliteStore(path);
    store.commit(createBatch({ readings: createReadings([1, 2]) }));

    store.close();

    assert.deepEqual(queryValues(createSqliteStore(path)), [1, 0]);
});

test('stores the readings of a new series when their commit is retried after a rollback', (testContext) => {
    const store = createSqliteStore(createDatabasePath(testContext));
    const readings = createReadings([1, 2]);
    const invalidReading = { ...readings[0], at: null };
    assert.throws(() => store.commit(createBatch({ readings: [...readings, invalidReading] })));

    store.commit(createBatch({ readings }));

    assert.deepEqual(queryValues(store), [1, 0]);
});

test('only its owner can read the database and its journal', (testContext) => {
    const path = createDatabasePath(testContext);

    createSqliteStore(path);

    assert.deepEqual(
        [path, `${path}-wal`].map((filePath) => statSync(filePath).mode & 0o777),
        [0o600, 0o600],
    );
});

test('refuses a database from a later release', (testContext) => {
    const path = createDatabasePath(testContext);
    new Database(path).exec('PRAGMA user_version = 999').close();

    assert.throws(() => createSqliteStore(path), { code: 'DATABASE_TOO_NEW' });
});
