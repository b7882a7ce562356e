import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLogger } from './logger.js';
import { startGateway } from './startGateway.js';
import { readIdentity } from './storage/identityFile.js';
import { createTemporaryDirectory } from './testing/commandLine.js';

async function createOptions(t) {
    const dataDirectory = await createTemporaryDirectory(t);
    return { dataDirectory, host: '127.0.0.1', port: 0, logger: createLogger('silent'), features: [] };
}

test('stops its features and commits what they store before it closes the database', async (t) => {
    const storedDocuments = [];
    const createHeaterFeature = ({ storage }) => ({
        start: () => storedDocuments.push(...storage.listDocuments('heaters')),
        stop: () => storage.putDocument('heaters', { id: 'boiler', on: false }),
    });
    const options = { ...(await createOptions(t)), features: [createHeaterFeature] };

    await (await startGateway(options)).stop();
    await (await startGateway(options)).stop();

    assert.deepEqual(storedDocuments, [{ id: 'boiler', on: false }]);
});

test('advertises itself as an unpaired gateway', async (t) => {
    const descriptions = [];
    const advertiser = { advertiseService: (description) => descriptions.push(description), stop() {} };
    const options = await createOptions(t);

    await (await startGateway({ ...options, advertiser })).stop();

    const [{ role, id, isPaired }] = descriptions;
    assert.deepEqual([role, id, isPaired], ['gateway', readIdentity(options.dataDirectory).hubId, false]);
});
