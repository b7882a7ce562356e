import { SECOND_MS } from '@ingle/domain/durations';

const DEFERRED_COMMIT_DELAY_MS = SECOND_MS;
const RETRY_DELAY_MS = 10 * SECOND_MS;
const MAX_UNCOMMITTED_ROW_COUNT = 20_000;

/**
 * Buffers writes to a store and commits them in one transaction, off the command path: configuration and log
 * entries after the current event-loop turn, readings and deferred documents within a second.
 * A document is serialized at the commit, so it may be mutated after it is put.
 */
export function createStorage({ store, clock, events, logger }) {
    const documentsByCollection = new Map();
    let rows = createEmptyRows();
    const [counter = { id: 'rows', sequence: 0 }] = store.listDocuments('counters');
    let scheduledCommit = null;
    let isFailing = false;
    let writeCount = 0;

    function createEmptyRows() {
        return { readings: [], aggregates: [], logEntries: [] };
    }

    function scheduleCommit(requestedDelayMs) {
        const delayMs = isFailing ? RETRY_DELAY_MS : requestedDelayMs;
        if (!scheduledCommit || delayMs < scheduledCommit.delayMs) {
            scheduledCommit?.cancel();
            scheduledCommit = { delayMs, cancel: clock.startTimer(delayMs, commitWrites) };
        }
    }

    function bufferDocument(collection, id, document, delayMs) {
        if (!documentsByCollection.has(collection)) {
            documentsByCollection.set(collection, new Map());
        }
        documentsByCollection.get(collection).set(id, document);
        scheduleCommit(delayMs);
    }

    function listBufferedDocuments() {
        return [...documentsByCollection].flatMap(([collection, documents]) =>
            [...documents].map(([id, document]) => ({ collection, id, document })),
        );
    }

    function handleCommitFailure(error) {
        rows.readings = rows.readings.slice(-MAX_UNCOMMITTED_ROW_COUNT);
        rows.logEntries = rows.logEntries.slice(-MAX_UNCOMMITTED_ROW_COUNT);
        const wasFailing = isFailing;
        isFailing = true;
        scheduleCommit(RETRY_DELAY_MS);
        if (!wasFailing) {
            logger.warn({ err: error }, 'Commit failed; writes stay in memory and are retried');
            events.emit('storageFailed');
        }
    }

    /** Commits everything buffered, now. Returns false if the store refused; the writes are then retried. */
    function commitWrites() {
        if (!scheduledCommit) {
            return true;
        }
        scheduledCommit.cancel();
        scheduledCommit = null;
        try {
            const counterWrite = { collection: 'counters', id: counter.id, document: counter };
            store.commit({ documents: [...listBufferedDocuments(), counterWrite], ...rows });
        } catch (error) {
            handleCommitFailure(error);
            return false;
        }
        documentsByCollection.clear();
        rows = createEmptyRows();
        if (isFailing) {
            isFailing = false;
            events.emit('storageRecovered');
        }
        return true;
    }

    /** Wraps a store query so that it sees what is still buffered. */
    function createQuery(runQuery) {
        return (query) => {
            if (!isFailing) {
                commitWrites();
            }
            return runQuery(query);
        };
    }

    return {
        commit: commitWrites,
        /** Counts the writes that an answer must wait for. */
        getWriteCount: () => writeCount,
        waitUntilDurable: store.waitUntilDurable,

        listDocuments(collection) {
            const buffered = documentsByCollection.get(collection) ?? new Map();
            const unchanged = store.listDocuments(collection).filter(({ id }) => !buffered.has(id));
            return [...unchanged, ...buffered.values()].filter((document) => document !== null);
        },
        putDocument(collection, document) {
            writeCount += 1;
            bufferDocument(collection, document.id, document, 0);
        },
        /** For state that changes often and of which a crash may lose a second. */
        putDeferredDocument(collection, document) {
            bufferDocument(collection, document.id, document, DEFERRED_COMMIT_DELAY_MS);
        },
        deleteDocument(collection, id) {
            writeCount += 1;
            bufferDocument(collection, id, null, 0);
        },

        appendReading({ resourceId, capability, attribute, value, at, cause }) {
            counter.sequence += 1;
            rows.readings.push({ resourceId, capability, attribute, value, at, cause, sequence: counter.sequence });
            scheduleCommit(DEFERRED_COMMIT_DELAY_MS);
        },
        putAggregate(aggregate) {
            rows.aggregates.push(aggregate);
            scheduleCommit(DEFERRED_COMMIT_DELAY_MS);
        },
        /** Appends `entry`, which has `at`, and returns it with its `sequence`. Putting that again replaces it. */
        putLogEntry(logName, subjectId, entry) {
            counter.sequence += 1;
            const sequencedEntry = { sequence: counter.sequence, ...entry };
            rows.logEntries.push({ logName, subjectId, entry: sequencedEntry });
            scheduleCommit(0);
            return sequencedEntry;
        },

        queryReadings: createQuery(store.queryReadings),
        queryAggregates: createQuery(store.queryAggregates),
        queryLog: createQuery(store.queryLog),
        deleteExpiredRows: createQuery(store.deleteExpiredRows),
        deleteSubjectRows: createQuery(store.deleteSubjectRows),
    };
}
