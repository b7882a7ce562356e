import { IngleError } from '@ingle/domain/errors';

// Migration N is at index N - 1, and `user_version` is the last one applied. A released migration never changes.
const MIGRATIONS = [
    `CREATE TABLE documents (
        collection TEXT NOT NULL,
        id TEXT NOT NULL,
        json TEXT NOT NULL,
        UNIQUE (collection, id)
    ) STRICT;

    CREATE TABLE series (
        id INTEGER PRIMARY KEY,
        subject_id TEXT NOT NULL,
        name TEXT NOT NULL,
        UNIQUE (subject_id, name)
    ) STRICT;

    -- value holds a number as it is and anything else as JSON. A NULL cause_json is the device itself.
    CREATE TABLE readings (
        series_id INTEGER NOT NULL,
        at REAL NOT NULL,
        sequence INTEGER NOT NULL,
        value ANY NOT NULL,
        cause_json TEXT,
        PRIMARY KEY (series_id, at, sequence)
    ) STRICT, WITHOUT ROWID;

    CREATE TABLE aggregates (
        series_id INTEGER NOT NULL,
        at REAL NOT NULL,
        mean REAL NOT NULL,
        min REAL NOT NULL,
        max REAL NOT NULL,
        sum REAL NOT NULL,
        last REAL NOT NULL,
        PRIMARY KEY (series_id, at)
    ) STRICT, WITHOUT ROWID;

    CREATE TABLE log_entries (
        series_id INTEGER NOT NULL,
        at REAL NOT NULL,
        sequence INTEGER NOT NULL,
        json TEXT NOT NULL,
        PRIMARY KEY (series_id, at, sequence)
    ) STRICT, WITHOUT ROWID;`,
];

/** Applies the migrations that `database` lacks, each in its own transaction. */
export function migrateDatabase(database) {
    const appliedCount = database.pragma('user_version', { simple: true });
    if (appliedCount > MIGRATIONS.length) {
        throw new IngleError(
            'DATABASE_TOO_NEW',
            `${database.name} has user_version=${appliedCount}; this release supports up to ${MIGRATIONS.length}`,
        );
    }
    MIGRATIONS.slice(appliedCount).forEach((sql, index) => {
        database.transaction(() => {
            database.exec(sql);
            database.pragma(`user_version = ${appliedCount + index + 1}`);
        })();
    });
}
