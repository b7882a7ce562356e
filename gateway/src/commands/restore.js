import { mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { IngleError } from '@ingle/domain/errors';
import Database from 'better-sqlite3';
import { extract as extractArchive } from 'tar';
import { LOCK_FILE_NAME, getDatabasePath, lockDataDirectory } from '../storage/dataDirectory.js';
import { readIdentity } from '../storage/identityFile.js';

async function listDataFiles(directory) {
    return (await readdir(directory)).filter((fileName) => fileName !== LOCK_FILE_NAME);
}

function checkDatabase(databasePath) {
    const database = new Database(databasePath, { fileMustExist: true });
    try {
        return database.pragma('quick_check', { simple: true }) === 'ok';
    } finally {
        database.close();
    }
}

function extractBackup(archivePath, directory) {
    try {
        extractArchive({ file: archivePath, cwd: directory, strict: true, sync: true, preserveOwner: false });
        if (!readIdentity(directory) || !checkDatabase(getDatabasePath(directory))) {
            throw new Error('it lacks an identity file or an intact database');
        }
    } catch (error) {
        throw new IngleError('INVALID_BACKUP', `Cannot restore ${archivePath}: ${error.message}`);
    }
}

/** Restores a backup into an empty or missing `dataDirectory`. A damaged archive leaves the directory empty. */
export async function restoreBackup(dataDirectory, archivePath) {
    const unlockDataDirectory = lockDataDirectory(dataDirectory);
    let stagingDirectory;
    try {
        if ((await listDataFiles(dataDirectory)).length > 0) {
            throw new IngleError('DATA_DIRECTORY_NOT_EMPTY', `${dataDirectory} is not empty. Move it away first.`);
        }
        stagingDirectory = await mkdtemp(path.join(dataDirectory, 'restore-'));
        extractBackup(archivePath, stagingDirectory);
        for (const fileName of await listDataFiles(stagingDirectory)) {
            await rename(path.join(stagingDirectory, fileName), path.join(dataDirectory, fileName));
        }
    } finally {
        if (stagingDirectory) {
            await rm(stagingDirectory, { recursive: true });
        }
        unlockDataDirectory();
    }
}
