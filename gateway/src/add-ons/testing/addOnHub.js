import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { STANDARD_FEATURES } from '@ingle/hub/standardFeatures';
import { startTestHub } from '@ingle/hub/testing/testHub';
import { createAddOnFeatures } from '../addOnFeatures.js';

/** Starts a test hub with the gateway's add-ons, for the test of `context`. `dataDirectory` is deleted afterwards. */
export async function startAddOnHub(context, { host = '127.0.0.1', dataDirectory, ...hubOptions } = {}) {
    dataDirectory ??= await mkdtemp(path.join(tmpdir(), 'ingle-add-ons-'));
    const features = [...STANDARD_FEATURES, ...createAddOnFeatures({ dataDirectory, host })];
    const testHub = await startTestHub({ features, ...hubOptions });
    context.after(async () => {
        await testHub.stop();
        await rm(dataDirectory, { recursive: true, force: true });
    });
    const getAddOnPath = (...names) => path.join(dataDirectory, 'add-ons', ...names);
    return Object.assign(testHub, { dataDirectory, getAddOnPath });
}
