import path from 'node:path';
import { createPrivateDirectory } from '@ingle/device-kit/host/privateFiles';
import { IngleError } from '@ingle/domain/errors';
import Database from 'better-sqlite3';

export const DATABASE_FILE_NAME = 'hub.sqlite';
export const LOCK_FILE_NAME = 'gateway.lock';

export function getDatabasePath(dataDirectory) {
    return path.join(dataDirectory, DATABASE_FILE_NAME);
}

export function getIdentityPath(dataDirectory) {
    return path.join(dataDirectory, 'identity.json');
}

/**
 * Creates `dataDirectory` if needed, locks it against other processes and returns a function that unlocks it.
 * Node has no file lock, so this holds SQLite's, which the kernel releases however the process ends.
 */
export function lockDataDirectory(dataDirectory) {
    createPrivateDirectory(dataDirectory);
    const lockDatabase = new Database(path.join(dataDirectory, LOCK_FILE_NAME), { timeout: 0 });
    try {
        lockDatabase.exec('PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE');
    } catch (error) {
        lockDatabase.close();
        if (error.code === 'SQLITE_BUSY') {
            throw new IngleError('DATA_DIRECTORY_LOCKED', `Another gateway is using ${dataDirectory}. Stop it first.`);
        }
        throw error;
    }
    return () => lockDatabase.close();
}
