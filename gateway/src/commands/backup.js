import { existsSync } from 'node:fs';
import { chmod, cp, mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { PRIVATE_FILE_MODE } from '@ingle/device-kit/host/privateFiles';
import { IngleError } from '@ingle/domain/errors';
import Database from 'better-sqlite3';
import { create as createArchive } from 'tar';
import { DATABASE_FILE_NAME, LOCK_FILE_NAME, getDatabasePath } from '../storage/dataDirectory.js';
import { requireIdentity } from '../storage/identityFile.js';

function isPlainFile(filePath) {
    const fileName = path.basename(filePath);
    return fileName !== LOCK_FILE_NAME && !fileName.startsWith(DATABASE_FILE_NAME);
}

/** Unlike a file copy, this reads one consistent state while the gateway writes. */
async function copyDatabase(sourcePath, targetPath) {
    const database = new Database(sourcePath, { fileMustExist: true });
    try {
        database.prepare('VACUUM INTO ?').run(targetPath);
    } finally {
        database.close();
    }
    await chmod(targetPath, PRIVATE_FILE_MODE);
}

/** Writes the whole of `dataDirectory` to a new gzipped tar file. The gateway may be running. */
export async function createBackup(dataDirectory, archivePath) {
    requireIdentity(dataDirectory);
    if (existsSync(archivePath)) {
        throw new IngleError('INVALID_ARGUMENT', `${archivePath} already exists. Choose a new file name.`);
    }
    if (!existsSync(path.dirname(archivePath))) {
        throw new IngleError('INVALID_ARGUMENT', `The directory ${path.dirname(archivePath)} does not exist.`);
    }
    if (archivePath.startsWith(dataDirectory + path.sep)) {
        throw new IngleError('INVALID_ARGUMENT', `${archivePath} is inside the data directory. Choose another path.`);
    }
    const stagingDirectory = await mkdtemp(`${archivePath}.partial-`);
    try {
        const contentDirectory = path.join(stagingDirectory, 'content');
        const file = path.join(stagingDirectory, 'archive');
        await cp(dataDirectory, contentDirectory, { recursive: true, dereference: true, filter: isPlainFile });
        await copyDatabase(getDatabasePath(dataDirectory), getDatabasePath(contentDirectory));
        const options = { file, cwd: contentDirectory, gzip: true, strict: true, mode: PRIVATE_FILE_MODE };
        await createArchive(options, await readdir(contentDirectory));
        await rename(file, archivePath);
    } finally {
        await rm(stagingDirectory, { recursive: true });
    }
}
