import assert from 'node:assert/strict';
import { readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { createCleanupStack } from '../../../dev/cleanupStack.js';
import { createDeviceDirectory } from '../../../dev/kit/localDevices.js';
import { loadDeviceIdentity } from './deviceIdentity.js';

const cleanupStack = createCleanupStack();
after(cleanupStack.runAll);

test('creates an identity file that only its owner can read', async () => {
    const dataDirectory = path.join(await createDeviceDirectory(cleanupStack), 'new');

    loadDeviceIdentity(dataDirectory);

    assert.equal((await stat(path.join(dataDirectory, 'device.json'))).mode & 0o777, 0o600);
});

test('reports a corrupt identity file and keeps it', async () => {
    const dataDirectory = await createDeviceDirectory(cleanupStack);
    const identityPath = path.join(dataDirectory, 'device.json');
    await writeFile(identityPath, '{"id":');

    assert.throws(() => loadDeviceIdentity(dataDirectory), { code: 'IDENTITY_CORRUPT' });
    assert.equal(await readFile(identityPath, 'utf8'), '{"id":');
});
