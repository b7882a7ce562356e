import { randomBytes } from 'node:crypto';
import { IngleError } from '@ingle/domain/errors';
import { createHub } from '@ingle/hub/createHub';
import { getDatabasePath } from './storage/dataDirectory.js';
import { createSqliteStore } from './storage/sqliteStore.js';

// Pairing replaces it with the phone's.
const INITIAL_TIME_ZONE = 'UTC';

/** Returns `{ hub, store }` for the database in `dataDirectory`. `hubOptions` are those of `createHub`. */
export function openHub(dataDirectory, hubOptions) {
    const databasePath = getDatabasePath(dataDirectory);
    let store;
    try {
        store = createSqliteStore(databasePath);
        const hostOptions = { kind: 'gateway', timeZone: INITIAL_TIME_ZONE, store, getRandomBytes: randomBytes };
        return { hub: createHub({ ...hubOptions, ...hostOptions }), store };
    } catch (error) {
        store?.close();
        if (/^SQLITE_(CORRUPT|NOTADB)/.test(error.code)) {
            const remedy = 'Move the data directory away, then restore a backup or pair again.';
            throw new IngleError('DATABASE_CORRUPT', `${databasePath} is corrupt and was left unchanged. ${remedy}`);
        }
        if (/^SQLITE_(FULL|IOERR)/.test(error.code)) {
            const remedy = 'Check that its disk works and has free space.';
            throw new IngleError('STORAGE_FAILED', `Cannot open ${databasePath}: ${error.message}. ${remedy}`);
        }
        throw error;
    }
}
