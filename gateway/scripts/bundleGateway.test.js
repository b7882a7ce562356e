import assert from 'node:assert/strict';
import { on } from 'node:events';
import path from 'node:path';
import { before, test } from 'node:test';
import { Worker } from 'node:worker_threads';
import { createCleanupStack } from '../../dev/cleanupStack.js';
import { waitUntil } from '../../dev/gateway/waitUntil.js';
import { testInNetworkNamespace } from '../../dev/networkNamespace.js';
import { getDataDirectory } from '../../dev/paths.js';
import { startRadioSimulators } from '../../dev/radios/startDevRadios.js';
import { createTemporaryDirectory, runGatewayCommand } from '../src/testing/commandLine.js';
import { bundleGateway } from './bundleGateway.js';

const OUTPUT_DIRECTORY = getDataDirectory('gateway-bundle');

async function waitForWorkerEvent(worker, expectedEventName) {
    for await (const [{ eventName, value }] of on(worker, 'message')) {
        if (eventName === expectedEventName) {
            return value;
        }
    }
}

testInNetworkNamespace(import.meta.filename, () => {
    before(() => bundleGateway(OUTPUT_DIRECTORY));

    test('the bundled gateway prints its pairing code and connects both radios', async (t) => {
        const cleanupStack = createCleanupStack();
        t.after(cleanupStack.runAll);
        const environment = {
            ...(await startRadioSimulators(cleanupStack)).environment,
            FIREBASE_PROJECT_ID: 'demo-ingle',
            FIREBASE_API_KEY: 'demo-api-key',
            INGLE_DATA_DIRECTORY: await createTemporaryDirectory(t),
        };
        const command = runGatewayCommand([], environment, [process.execPath, path.join(OUTPUT_DIRECTORY, 'main.js')]);
        cleanupStack.add(() => command.child.kill('SIGKILL'));
        let output = '';
        command.child.stdout.on('data', (text) => (output += text));

        await waitUntil(() => output.match(/Radio is ready/g)?.length === 2 || command.child.exitCode !== null);
        command.child.kill('SIGTERM');

        const { exitCode, stderr } = await command;
        assert.equal(exitCode, 0, stderr);
        assert.match(output, /Pairing code/);
    });

    test('the bundled thread of the Voice bridge goes online', async (t) => {
        t.after(() => worker.terminate());
        const workerData = { directory: await createTemporaryDirectory(t), nodeId: 'bridge', isOnLan: false };
        const worker = new Worker(path.join(OUTPUT_DIRECTORY, 'bridgeWorker.js'), { workerData });

        worker.postMessage({ method: 'applyPayload', argument: { payload: { resources: [] }, isComplete: true } });

        const { pairingCodes } = await waitForWorkerEvent(worker, 'applyPayloadResult');
        assert.match(pairingCodes.manual, /^\d{11}$/);
    });
});
