import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSystemClock } from '@ingle/hub/clock/systemClock';
import { startTestHub, STRICT_LOGGER } from '@ingle/hub/testing/testHub';
import { createCleanupStack } from '../../../dev/cleanupStack.js';
import { waitUntil } from '../../../dev/gateway/waitUntil.js';
import { addKitDevice } from '../../../dev/kit/localDevices.js';
import { createPeerNamespace, PEER_INTERFACE_NAME, setInterfaceAddress } from '../../../dev/kit/peerNamespace.js';
import { spawnExampleDevice } from '../../../dev/kit/spawnExampleDevice.js';
import { NAMESPACE_INTERFACE, testInNetworkNamespace } from '../../../dev/networkNamespace.js';
import { createKitFeatures } from './kitFeatures.js';
import { createMdnsBrowser } from './mdnsBrowser.js';

async function discoverAddress(id) {
    const browser = createMdnsBrowser({ logger: STRICT_LOGGER });
    let stopWatching;
    return new Promise((resolve) => (stopWatching = browser.watchService(id, resolve))).finally(stopWatching);
}

testInNetworkNamespace(import.meta.filename, () => {
    test('over real mDNS between two network namespaces', async (t) => {
        const cleanupStack = createCleanupStack();
        t.after(cleanupStack.runAll);
        const runCommand = await createPeerNamespace(cleanupStack);
        const setDeviceAddress = (address) => setInterfaceAddress(PEER_INTERFACE_NAME, address, runCommand);
        await setDeviceAddress('192.0.2.10');
        const options = { host: '0.0.0.0', extraArguments: ['--mdns-interface', PEER_INTERFACE_NAME], runCommand };
        const dimmer = await spawnExampleDevice(cleanupStack, 'dimmer', options);
        const features = createKitFeatures({ mdnsInterface: NAMESPACE_INTERFACE.name });
        const { owner, context, stop } = await startTestHub({ features, clock: createSystemClock() });
        cleanupStack.add(stop);
        const address = await discoverAddress(dimmer.getService().id);
        const { deviceId, resourceId } = await addKitDevice(owner, { ...dimmer, address });

        async function assertControllableAt(host) {
            const { getDevice, getResource } = context.registry;
            await waitUntil(() => getDevice(deviceId).address.host === host && getResource(resourceId).online);
            const result = await owner.executeCommand({ resourceId, capability: 'level', value: 40 });
            assert.deepEqual(result, { status: 'confirmed' });
        }

        await t.test('the hub finds a device that restarts at another address and port', async () => {
            await dimmer.stop();
            await setDeviceAddress('192.0.2.20');
            await spawnExampleDevice(cleanupStack, 'dimmer', { ...options, dataDirectory: dimmer.dataDirectory });

            await assertControllableAt('192.0.2.20');
        });

        await t.test('the hub finds a device after both change address while running', async () => {
            await setDeviceAddress('192.0.2.30');
            await setInterfaceAddress(NAMESPACE_INTERFACE.name, '192.0.2.2');

            await assertControllableAt('192.0.2.30');
        });
    });
});
