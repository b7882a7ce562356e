import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { createCleanupStack } from '../../../dev/cleanupStack.js';
import { spawnGateway } from '../../../dev/gateway/spawnGateway.js';
import { waitUntil } from '../../../dev/gateway/waitUntil.js';
import { addLocalDevice, createRelayDefinition } from '../../../dev/kit/localDevices.js';
import { startRadioSimulators } from '../../../dev/radios/startDevRadios.js';
import { ZIGBEE_DEVICES } from '../../../dev/radios/zigbee/zigbeeDevices.js';
import { ZWAVE_DEVICES } from '../../../dev/radios/zwave/zwaveDevices.js';
import { createTemporaryDirectory, runGatewayCommand } from '../testing/commandLine.js';
import { startTestHome } from '../testing/testHome.js';

const simulatorCleanupStack = createCleanupStack();
const { environment, ...simulators } = await startRadioSimulators(simulatorCleanupStack);
const home = await startTestHome({ environment });
home.cleanupStack.add(simulatorCleanupStack.runAll);

async function addRadioDevice(kind, device) {
    const getRadio = () => home.client.getItems('radios').find((radio) => radio.kind === kind);
    await waitUntil(() => getRadio().status === 'ready');
    simulators[kind].pairingDevices.push(device);
    await home.sendRequest('startInclusion', { kind });
    if (device.pin) {
        await waitUntil(() => getRadio().pinRequest);
        await home.sendRequest('submitSecurityPin', { kind, pin: device.pin });
    }
    const { address } = await waitUntil(() => getRadio().nodes.find(({ status }) => status === 'ready'));
    return home.sendRequest('setUpNode', { kind, address, name: kind });
}

/** Backs up the running gateway, kills it, and starts another from that backup in an empty directory. */
async function replaceGateway(directory) {
    const [archivePath, dataDirectory] = ['backup.tar.gz', 'restored'].map((name) => path.join(directory, name));
    await runGatewayCommand(['backup', archivePath], { INGLE_DATA_DIRECTORY: home.gateway.dataDirectory });
    await home.gateway.kill();
    await runGatewayCommand(['restore', archivePath], { INGLE_DATA_DIRECTORY: dataDirectory });
    const gateway = await spawnGateway({ dataDirectory, environment });
    home.cleanupStack.add(gateway.dispose);
    return gateway;
}

async function assertCommandConfirms(client, { resourceId }, capability = 'onOff') {
    await waitUntil(() => client.getItem('resources', resourceId).online);
    const result = await client.executeCommand({ resourceId, capability, value: true });
    assert.deepEqual(result, { status: 'confirmed' });
}

test('a restored backup of a running gateway serves the same phone with no pairing', async (t) => {
    const kitRelay = await addLocalDevice(home.cleanupStack, home.client, createRelayDefinition());
    const zigbeeSocket = await addRadioDevice('zigbee', ZIGBEE_DEVICES.socket());
    const zwaveLock = await addRadioDevice('zwave', await ZWAVE_DEVICES.lock());
    await home.client.executeCommand(home.createLevelAction(40));
    const historyQuery = { resourceId: home.dimmer.id };
    const { entries } = await home.sendRequest('getHistory', historyQuery);

    const gateway = await replaceGateway(await createTemporaryDirectory(t));
    const client = await home.connectOwner(t, { gateway: { ...home.gateway, port: gateway.port } });

    await t.test('with its history', async () => {
        const restoredHistory = await client.sendRequest('getHistory', historyQuery);
        assert.ok(entries.some((entry) => entry.value === 40));
        assert.deepEqual(restoredHistory.entries.slice(-entries.length), entries);
    });
    await t.test('with its kit device', () => assertCommandConfirms(client, kitRelay));
    await t.test('with its Zigbee device', () => assertCommandConfirms(client, zigbeeSocket));
    await t.test('with its Z-Wave S2 device', () => assertCommandConfirms(client, zwaveLock, 'lock'));
    await t.test('with its cloud registration', () => assert.doesNotReject(gateway.waitUntilSynchronized()));
    await gateway.stop();
});
