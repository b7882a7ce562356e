import { closeSync, openSync } from 'node:fs';
import { DEVICE_CAUSE } from '@ingle/hub/devices/registry';
import { LATEST_CURSOR } from '@ingle/hub/storage/rowOrder';
import Database from 'better-sqlite3';
import { migrateDatabase } from './sqliteMigrations.js';
import { createSeriesIndex } from './sqliteSeries.js';

// Each commit rewrites the last page of every active series. A checkpoint copies only the last version of a page.
const CHECKPOINT_PAGE_COUNT = 8000;
// better-sqlite3 would let the cache grow to 16 MB, although the operating system caches the same pages.
const CACHE_PAGE_COUNT = 1000;
const NO_LIMIT = -1;
const ROW_RANGE = 'series_id = ? AND at >= ? AND (at, sequence) < (?, ?) ORDER BY at DESC, sequence DESC LIMIT ?';
// Naming the series lets SQLite search the primary key instead of scanning the table.
const EXPIRED_ROWS = 'series_id IN (SELECT id FROM series) AND at < ?';
const SUBJECT_ROWS = 'series_id IN (SELECT id FROM series WHERE subject_id = ?)';

const STATEMENTS = {
    listDocuments: 'SELECT json FROM documents WHERE collection = ? ORDER BY rowid',
    putDocument: 'INSERT INTO documents VALUES (?, ?, ?) ON CONFLICT DO UPDATE SET json = excluded.json',
    deleteDocument: 'DELETE FROM documents WHERE collection = ? AND id = ?',
    putReading: 'INSERT OR REPLACE INTO readings VALUES (?, ?, ?, ?, ?)',
    putAggregate: 'INSERT OR REPLACE INTO aggregates VALUES (?, ?, ?, ?, ?, ?, ?)',
    putLogEntry: 'INSERT OR REPLACE INTO log_entries VALUES (?, ?, ?, ?)',
    queryReadings: `SELECT at, sequence, value, cause_json FROM readings WHERE ${ROW_RANGE}`,
    queryLog: `SELECT json FROM log_entries WHERE ${ROW_RANGE}`,
    queryAggregates:
        'SELECT at, mean, min, max, sum, last FROM aggregates WHERE series_id = ? AND at >= ? AND at < ? ORDER BY at DESC',
    deleteExpiredReadings: `DELETE FROM readings WHERE ${EXPIRED_ROWS}`,
    deleteExpiredAggregates: `DELETE FROM aggregates WHERE ${EXPIRED_ROWS}`,
    deleteExpiredLogEntries: `DELETE FROM log_entries WHERE ${EXPIRED_ROWS}`,
    deleteSubjectReadings: `DELETE FROM readings WHERE ${SUBJECT_ROWS}`,
    deleteSubjectAggregates: `DELETE FROM aggregates WHERE ${SUBJECT_ROWS}`,
    deleteSubjectLogEntries: `DELETE FROM log_entries WHERE ${SUBJECT_ROWS}`,
    deleteSubjectSeries: 'DELETE FROM series WHERE subject_id = ?',
};

const getSeriesName = ({ capability, attribute }) => `${capability}.${attribute}`;

function openDatabase(path) {
    // SQLite gives its journal files the mode of the database file.
    closeSync(openSync(path, 'a', 0o600));
    const database = new Database(path);
    try {
        database.pragma('journal_mode = WAL');
        database.pragma('synchronous = FULL');
        database.pragma(`wal_autocheckpoint = ${CHECKPOINT_PAGE_COUNT}`);
        database.pragma(`cache_size = ${CACHE_PAGE_COUNT}`);
        migrateDatabase(database);
    } catch (error) {
        database.close();
        throw error;
    }
    return database;
}

function decodeReading([at, sequence, value, causeJson]) {
    return {
        at,
        sequence,
        value: typeof value === 'number' ? value : JSON.parse(value),
        cause: causeJson === null ? DEVICE_CAUSE : JSON.parse(causeJson),
    };
}

/** Opens or creates the hub's store in the SQLite file at `path`. It has the memory store's interface. */
export function createSqliteStore(path) {
    const database = openDatabase(path);
    const statements = Object.fromEntries(
        Object.entries(STATEMENTS).map(([name, sql]) => [name, database.prepare(sql)]),
    );
    statements.queryReadings.raw();
    const { findSeriesId, resolveSeriesId, clearSeriesCache } = createSeriesIndex(database);

    function writeBatch({ documents, readings, aggregates, logEntries }) {
        for (const { collection, id, document } of documents) {
            if (document === null) {
                statements.deleteDocument.run(collection, id);
            } else {
                statements.putDocument.run(collection, id, JSON.stringify(document));
            }
        }
        for (const reading of readings) {
            const { resourceId, at, sequence, value, cause } = reading;
            statements.putReading.run(
                resolveSeriesId(resourceId, getSeriesName(reading)),
                at,
                sequence,
                typeof value === 'number' ? value : JSON.stringify(value),
                cause.type === DEVICE_CAUSE.type ? null : JSON.stringify(cause),
            );
        }
        for (const aggregate of aggregates) {
            const { resourceId, at, mean, min, max, sum, last } = aggregate;
            statements.putAggregate.run(
                resolveSeriesId(resourceId, getSeriesName(aggregate)),
                at,
                mean,
                min,
                max,
                sum,
                last,
            );
        }
        for (const { subjectId, logName, entry } of logEntries) {
            statements.putLogEntry.run(
                resolveSeriesId(subjectId, logName),
                entry.at,
                entry.sequence,
                JSON.stringify(entry),
            );
        }
    }

    const writeBatchInTransaction = database.transaction(writeBatch);

    function commitBatch(batch) {
        try {
            writeBatchInTransaction(batch);
        } catch (error) {
            clearSeriesCache();
            throw error;
        }
    }

    function queryRows(statement, seriesId, { fromMs = 0, cursor = LATEST_CURSOR, limit = NO_LIMIT }) {
        return statement.all(seriesId, fromMs, cursor.at, cursor.sequence, limit);
    }

    const parseJsonRows = (rows) => rows.map(({ json }) => JSON.parse(json));

    return {
        commit: commitBatch,
        waitUntilDurable: async () => {},

        listDocuments: (collection) => parseJsonRows(statements.listDocuments.all(collection)),
        queryReadings: (query) =>
            queryRows(statements.queryReadings, findSeriesId(query.resourceId, getSeriesName(query)), query).map(
                decodeReading,
            ),
        queryLog: (query) =>
            parseJsonRows(queryRows(statements.queryLog, findSeriesId(query.subjectId, query.logName), query)),
        queryAggregates: (query) =>
            statements.queryAggregates.all(
                findSeriesId(query.resourceId, getSeriesName(query)),
                query.fromMs,
                query.toMs,
            ),

        deleteExpiredRows: database.transaction(({ readingsBeforeMs, aggregatesBeforeMs, logEntriesBeforeMs }) => {
            statements.deleteExpiredReadings.run(readingsBeforeMs);
            statements.deleteExpiredAggregates.run(aggregatesBeforeMs);
            statements.deleteExpiredLogEntries.run(logEntriesBeforeMs);
        }),
        deleteSubjectRows: database.transaction((subjectId) => {
            statements.deleteSubjectReadings.run(subjectId);
            statements.deleteSubjectAggregates.run(subjectId);
            statements.deleteSubjectLogEntries.run(subjectId);
            statements.deleteSubjectSeries.run(subjectId);
            clearSeriesCache();
        }),

        close: () => database.close(),
    };
}
