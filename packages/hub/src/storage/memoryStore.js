import { compareRows, LATEST_CURSOR } from './rowOrder.js';

const FORMAT_VERSION = 1;

const getSeriesKey = ({ resourceId, capability, attribute }) => `${resourceId}/${capability}/${attribute}`;
const getLogKey = ({ subjectId, logName }) => `${subjectId}/${logName}`;
const cloneJson = (value) => JSON.parse(JSON.stringify(value));

/** Returns the index of the first of the sorted `rows` at or after `cursor`. */
function findRowIndex(rows, cursor) {
    return rows.findLastIndex((row) => compareRows(row, cursor) < 0) + 1;
}

function putRow(table, key, row) {
    table[key] ??= [];
    const rows = table[key];
    const index = findRowIndex(rows, row);
    const isReplacement = index < rows.length && compareRows(rows[index], row) === 0;
    rows.splice(index, isReplacement ? 1 : 0, row);
}

function queryRows(rows = [], { fromMs = 0, cursor = LATEST_CURSOR, limit = Infinity }) {
    const endIndex = findRowIndex(rows, cursor);
    const result = [];
    for (let index = endIndex - 1; index >= 0 && rows[index].at >= fromMs && result.length < limit; index -= 1) {
        result.push(rows[index]);
    }
    return result;
}

function deleteRows(table, shouldDelete) {
    for (const [key, rows] of Object.entries(table)) {
        table[key] = rows.filter((row) => !shouldDelete(row, key));
        if (table[key].length === 0) {
            delete table[key];
        }
    }
}

function deleteOldestRows(table, maxRowCount) {
    const rowLists = Object.values(table);
    if (rowLists.reduce((rowCount, rows) => rowCount + rows.length, 0) > maxRowCount) {
        const excessRows = new Set(rowLists.flat().sort(compareRows).slice(0, -maxRowCount));
        deleteRows(table, (row) => excessRows.has(row));
    }
}

/**
 * A store in memory, with the SQLite store's interface. Queries return rows newest first.
 * To persist it, pass `saveSnapshot(json)`, which runs after each commit, and later that text as `snapshotJson`.
 * `maxRowCount` bounds the readings, the aggregates and the log entries, each.
 */
export function createMemoryStore({ snapshotJson, saveSnapshot, maxRowCount = Infinity } = {}) {
    const data = snapshotJson
        ? JSON.parse(snapshotJson)
        : { formatVersion: FORMAT_VERSION, documents: {}, readings: {}, aggregates: {}, logs: {} };
    if (data.formatVersion !== FORMAT_VERSION) {
        throw new Error(`snapshotJson has formatVersion=${data.formatVersion}, expected ${FORMAT_VERSION}`);
    }
    const tables = [data.readings, data.aggregates, data.logs];
    let lastSave;

    function writeDocument({ collection, id, document }) {
        data.documents[collection] ??= {};
        if (document === null) {
            delete data.documents[collection][id];
        } else {
            data.documents[collection][id] = JSON.stringify(document);
        }
    }

    return {
        commit({ documents, readings, aggregates, logEntries }) {
            documents.forEach(writeDocument);
            for (const reading of readings) {
                const { at, sequence, value, cause } = reading;
                putRow(data.readings, getSeriesKey(reading), { at, sequence, value, cause });
            }
            for (const aggregate of aggregates) {
                const { at, mean, min, max, sum, last } = aggregate;
                putRow(data.aggregates, getSeriesKey(aggregate), { at, sequence: 0, mean, min, max, sum, last });
            }
            logEntries.forEach((logEntry) => putRow(data.logs, getLogKey(logEntry), cloneJson(logEntry.entry)));
            tables.forEach((table) => deleteOldestRows(table, maxRowCount));
            lastSave = saveSnapshot?.(JSON.stringify(data));
            // A failure reaches whoever awaits waitUntilDurable; the next commit saves everything again.
            lastSave?.catch(() => {});
        },
        waitUntilDurable: async () => lastSave,

        listDocuments: (collection) => Object.values(data.documents[collection] ?? {}).map((json) => JSON.parse(json)),
        queryReadings: (query) => queryRows(data.readings[getSeriesKey(query)], query),
        queryLog: (query) => queryRows(data.logs[getLogKey(query)], query),
        queryAggregates({ fromMs, toMs, ...series }) {
            const rows = queryRows(data.aggregates[getSeriesKey(series)], {
                fromMs,
                cursor: { at: toMs, sequence: 0 },
            });
            return rows.map(({ sequence, ...aggregate }) => aggregate);
        },

        deleteExpiredRows({ readingsBeforeMs, aggregatesBeforeMs, logEntriesBeforeMs }) {
            deleteRows(data.readings, ({ at }) => at < readingsBeforeMs);
            deleteRows(data.aggregates, ({ at }) => at < aggregatesBeforeMs);
            deleteRows(data.logs, ({ at }) => at < logEntriesBeforeMs);
        },
        /** Deletes the readings, aggregates and log entries of one resource, rule or other subject. */
        deleteSubjectRows(subjectId) {
            tables.forEach((table) => deleteRows(table, (row, key) => key.startsWith(`${subjectId}/`)));
        },
    };
}
