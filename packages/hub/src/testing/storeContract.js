import assert from 'node:assert/strict';
import { test } from 'node:test';

const SERIES = { resourceId: 'lamp', capability: 'level', attribute: 'percent' };
const CAUSE = { type: 'member', id: 'ada' };
const AGGREGATE = { at: 0, mean: 2, min: 1, max: 3, sum: 4, last: 3 };

export function createBatch(fields) {
    return { documents: [], readings: [], aggregates: [], logEntries: [], ...fields };
}

export function createReadings(timesMs) {
    return timesMs.map((at, index) => ({ ...SERIES, at, sequence: index + 1, value: index, cause: CAUSE }));
}

export function queryValues(store, query) {
    return store.queryReadings({ ...SERIES, ...query }).map(({ value }) => value);
}

/** Defines the tests that every store must pass. `createStore` receives the test context. */
export function defineStoreTests(createStore) {
    function defineTest(title, batches, checkStore) {
        test(title, (testContext) => {
            const store = createStore(testContext);
            batches.forEach((fields) => store.commit(createBatch(fields)));
            checkStore(store);
        });
    }

    const createDocumentBatch = (document) => ({ documents: [{ collection: 'devices', id: 'a', document }] });
    const createLogBatch = (entry) => ({ logEntries: [{ logName: 'rules', subjectId: 'rule1', entry }] });

    defineTest(
        'replaces a document',
        [createDocumentBatch({ id: 'a', name: 'Old' }), createDocumentBatch({ id: 'a' })],
        (store) => assert.deepEqual(store.listDocuments('devices'), [{ id: 'a' }]),
    );

    defineTest('deletes a document', [createDocumentBatch({ id: 'a' }), createDocumentBatch(null)], (store) =>
        assert.deepEqual(store.listDocuments('devices'), []),
    );

    const values = [true, 21.5, '40', "'; DROP TABLE readings; --"];
    const typedReadings = createReadings([4, 3, 2, 1]).map((reading, index) => ({ ...reading, value: values[index] }));
    defineTest('keeps the type of each reading', [{ readings: typedReadings }], (store) =>
        assert.deepEqual(queryValues(store), values),
    );

    defineTest('keeps the cause of a reading', [{ readings: createReadings([5]) }], (store) =>
        assert.deepEqual(store.queryReadings(SERIES), [{ at: 5, sequence: 1, value: 0, cause: CAUSE }]),
    );

    defineTest(
        'pages through readings of the same millisecond',
        [{ readings: createReadings([5, 5, 5, 5]) }],
        (store) => assert.deepEqual(queryValues(store, { cursor: { at: 5, sequence: 4 }, limit: 2 }), [2, 1]),
    );

    defineTest(
        'replaces a log entry that is put again',
        [createLogBatch({ at: 1, sequence: 1 }), createLogBatch({ at: 1, sequence: 1, outcome: 'confirmed' })],
        (store) =>
            assert.deepEqual(store.queryLog({ logName: 'rules', subjectId: 'rule1' }), [
                { at: 1, sequence: 1, outcome: 'confirmed' },
            ]),
    );

    defineTest(
        'expires readings and aggregates separately',
        [{ readings: createReadings([1, 9]), aggregates: [{ ...SERIES, ...AGGREGATE }] }],
        (store) => {
            store.deleteExpiredRows({ readingsBeforeMs: 9, aggregatesBeforeMs: 0, logEntriesBeforeMs: 9 });

            assert.deepEqual(queryValues(store), [1]);
            assert.deepEqual(store.queryAggregates({ ...SERIES, fromMs: 0, toMs: 1 }), [AGGREGATE]);
        },
    );

    defineTest(
        "deletes only the named subject's rows",
        [{ readings: createReadings([1]) }, createLogBatch({ at: 1, sequence: 2 })],
        (store) => {
            store.deleteSubjectRows('lamp');

            assert.deepEqual(queryValues(store), []);
            assert.equal(store.queryLog({ logName: 'rules', subjectId: 'rule1' }).length, 1);
        },
    );

    defineTest('stores new rows of a subject whose rows were deleted', [{ readings: createReadings([1]) }], (store) => {
        store.deleteSubjectRows('lamp');

        store.commit(createBatch({ readings: createReadings([2]) }));

        assert.deepEqual(queryValues(store), [0]);
    });
}
