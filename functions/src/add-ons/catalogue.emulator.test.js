import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { execaNode } from 'execa';
import { getEmulatorEnvironment } from '../../../dev/emulators/emulatorClients.js';

const SCRIPT_PATH = path.join(import.meta.dirname, '../../scripts/loadCatalogue.js');
const MANIFEST = {
    id: 'tariff-advisor',
    name: 'Tariff advisor',
    publisher: 'Example Energy',
    tagline: 'Finds cheaper hours',
    description: 'Compares when you use power with the prices of the day.',
    category: 'analytics',
    scopes: ['energy'],
    endpointUrl: 'https://add-on.invalid/ingle',
};

// A project of its own keeps the script from replacing the endpoints that other tests use.
const env = { ...getEmulatorEnvironment(), GCLOUD_PROJECT: `demo-${randomUUID().slice(0, 8)}` };

async function runScript(context, manifest) {
    const directory = await mkdtemp(path.join(tmpdir(), 'ingle-catalogue-'));
    context.after(() => rm(directory, { recursive: true }));
    const manifestPath = path.join(directory, 'manifest.json');
    await writeFile(manifestPath, JSON.stringify(manifest));
    return execaNode(SCRIPT_PATH, ['https://functions.invalid', manifestPath], { env, reject: false, nodeOptions: [] });
}

test('publishes the built-in add-ons and a manifest, and keeps its signing secret when run again', async (context) => {
    const firstRun = await runScript(context, MANIFEST);
    const secondRun = await runScript(context, { ...MANIFEST, name: 'Renamed' });

    assert.match(firstRun.stdout, /^(Published .*\n){6}Published addOnId=tariff-advisor with signingSecret=\w{64}$/);
    assert.equal(secondRun.stdout, firstRun.stdout);
});

test('publishes nothing when a manifest has an endpoint without TLS', async (context) => {
    const { exitCode, stdout, stderr } = await runScript(context, {
        ...MANIFEST,
        endpointUrl: 'http://add-on.invalid',
    });

    assert.deepEqual([exitCode, stdout], [1, '']);
    assert.match(stderr, /endpointUrl: must be an https URL/);
});
