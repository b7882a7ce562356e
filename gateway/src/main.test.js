import assert from 'node:assert/strict';
import { readFile, stat, writeFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import { formatCode } from '@ingle/domain/codes';
import getPort from 'get-port';
import which from 'which';
import { spawnGateway } from '../../dev/gateway/spawnGateway.js';
import { getDatabasePath, getIdentityPath } from './storage/dataDirectory.js';
import { readIdentity } from './storage/identityFile.js';
import { createSqliteStore } from './storage/sqliteStore.js';
import { SOURCE_LAUNCH_COMMAND, createTemporaryDirectory, runGatewayCommand } from './testing/commandLine.js';

const SQLITE_PAGE_BYTES = 4096;

const lacksPrlimit = !(await which('prlimit', { nothrow: true }));
const runningGateway = await spawnGateway();
after(runningGateway.dispose);

/** Every data directory in this file is unpaired, so the gateway never contacts Firebase. */
function runStartCommand(dataDirectory, port = runningGateway.port, launchCommand) {
    const firebaseSettings = { FIREBASE_PROJECT_ID: 'demo-ingle', FIREBASE_API_KEY: 'demo-api-key' };
    const environment = { ...firebaseSettings, INGLE_DATA_DIRECTORY: dataDirectory, INGLE_PORT: port };
    return runGatewayCommand([], environment, launchCommand);
}

function assertFailure({ exitCode, stderr }, expectedPattern) {
    assert.equal(exitCode, 1);
    assert.match(stderr, expectedPattern);
    assert.doesNotMatch(stderr, /^\s+at /m);
}

test('prints the pairing code but no key or secret, and exits with 0 on SIGINT', async (t) => {
    const dataDirectory = await createTemporaryDirectory(t);
    const command = runStartCommand(dataDirectory, await getPort({ host: '127.0.0.1' }));
    command.child.stdout.on('data', (text) => text.includes('Pairing code') && command.child.kill('SIGINT'));

    const { exitCode, stdout } = await command;

    const { pairingCode, secret, keyPair } = readIdentity(dataDirectory);
    assert.equal(exitCode, 0);
    assert.ok(stdout.includes(`Pairing code: ${formatCode(pairingCode)}`));
    assert.ok(!stdout.includes(secret) && !stdout.includes(keyPair.privateKey));
});

test('keeps the identity file and the database private to their owner', async () => {
    for (const getPath of [getIdentityPath, getDatabasePath]) {
        assert.equal((await stat(getPath(runningGateway.dataDirectory))).mode & 0o777, 0o600);
    }
});

test('prints the usage for a command that lacks its argument', async (t) => {
    const environment = { INGLE_DATA_DIRECTORY: await createTemporaryDirectory(t) };

    assertFailure(await runGatewayCommand(['backup'], environment), /^Usage:/);
});

test('refuses a second process on one data directory', async () => {
    assertFailure(await runStartCommand(runningGateway.dataDirectory), /^Another gateway is using/);
});

test('refuses to reset a running gateway', async () => {
    const environment = { INGLE_DATA_DIRECTORY: runningGateway.dataDirectory };

    assertFailure(await runGatewayCommand(['--reset'], environment), /^Another gateway is using/);
});

test('names a port that is in use', async (t) => {
    assertFailure(await runStartCommand(await createTemporaryDirectory(t)), /^Cannot listen on port \d+/);
});

test('starts after SIGKILL with the same identity', async () => {
    const { publicKey, pairingCode } = runningGateway;

    await runningGateway.kill();
    await runningGateway.start();

    assert.deepEqual([runningGateway.publicKey, runningGateway.pairingCode], [publicKey, pairingCode]);
});

for (const [part, startOffset] of [
    ['header', 0],
    ['table', SQLITE_PAGE_BYTES],
]) {
    test(`reports a database with a corrupt ${part} and keeps the file`, async (t) => {
        const dataDirectory = await createTemporaryDirectory(t);
        const databasePath = getDatabasePath(dataDirectory);
        createSqliteStore(databasePath).close();
        const corruptBytes = (await readFile(databasePath)).fill(0xab, startOffset);
        await writeFile(databasePath, corruptBytes);

        assertFailure(await runStartCommand(dataDirectory), /hub\.sqlite is corrupt and was left unchanged/);
        assert.deepEqual(await readFile(databasePath), corruptBytes);
    });
}

test('reports a disk that is full at the start', { skip: lacksPrlimit }, async (t) => {
    const gateway = await spawnGateway();
    t.after(gateway.dispose);
    await gateway.stop();
    const launchCommand = [await which('prlimit'), '--fsize=0', ...SOURCE_LAUNCH_COMMAND];

    const result = await runStartCommand(gateway.dataDirectory, gateway.port, launchCommand);

    assertFailure(result, /^Cannot open .*hub\.sqlite.* free space/);
});

test('reports a corrupt identity file and keeps it', async (t) => {
    const dataDirectory = await createTemporaryDirectory(t);
    await writeFile(getIdentityPath(dataDirectory), '{"secret":');

    assertFailure(await runStartCommand(dataDirectory), /identity\.json is corrupt/);
    assert.equal(await readFile(getIdentityPath(dataDirectory), 'utf8'), '{"secret":');
});
