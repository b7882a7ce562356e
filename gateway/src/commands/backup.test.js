import assert from 'node:assert/strict';
import { mkdir, readFile, readdir, stat, truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { getDatabasePath } from '../storage/dataDirectory.js';
import { createIdentity, writeIdentity } from '../storage/identityFile.js';
import { createSqliteStore } from '../storage/sqliteStore.js';
import { createTemporaryDirectory } from '../testing/commandLine.js';
import { createBackup } from './backup.js';
import { restoreBackup } from './restore.js';

const RADIO_KEYS_PATH = 'zwave/keys.json';

async function createTestBackup(t) {
    const directory = await createTemporaryDirectory(t);
    const [sourceDirectory, targetDirectory, archivePath] = ['source', 'target', 'backup.tar.gz'].map((name) =>
        path.join(directory, name),
    );
    await mkdir(path.join(sourceDirectory, 'zwave'), { recursive: true });
    await writeFile(path.join(sourceDirectory, RADIO_KEYS_PATH), 'radio keys');
    writeIdentity(sourceDirectory, createIdentity());
    createSqliteStore(getDatabasePath(sourceDirectory)).close();
    await createBackup(sourceDirectory, archivePath);
    return { sourceDirectory, targetDirectory, archivePath };
}

test('restores the files of the radios', async (t) => {
    const { targetDirectory, archivePath } = await createTestBackup(t);

    await restoreBackup(targetDirectory, archivePath);

    assert.equal(await readFile(path.join(targetDirectory, RADIO_KEYS_PATH), 'utf8'), 'radio keys');
});

test('keeps the archive and the restored data private to their owner', async (t) => {
    const { targetDirectory, archivePath } = await createTestBackup(t);

    await restoreBackup(targetDirectory, archivePath);

    for (const filePath of [archivePath, targetDirectory, getDatabasePath(targetDirectory)]) {
        assert.equal((await stat(filePath)).mode & 0o077, 0, filePath);
    }
});

test('does not overwrite an existing archive', async (t) => {
    const { sourceDirectory, archivePath } = await createTestBackup(t);

    await assert.rejects(createBackup(sourceDirectory, archivePath), /already exists/);
});

test('does not restore over existing data', async (t) => {
    const { sourceDirectory, archivePath } = await createTestBackup(t);

    await assert.rejects(restoreBackup(sourceDirectory, archivePath), { code: 'DATA_DIRECTORY_NOT_EMPTY' });
});

test('restores nothing from a truncated archive', async (t) => {
    const { targetDirectory, archivePath } = await createTestBackup(t);
    const { size } = await stat(archivePath);

    for (const byteCount of [size - 20, Math.floor(size / 2), 0]) {
        await truncate(archivePath, byteCount);
        await assert.rejects(restoreBackup(targetDirectory, archivePath), { code: 'INVALID_BACKUP' });
    }

    assert.deepEqual(await readdir(targetDirectory), ['gateway.lock']);
});
