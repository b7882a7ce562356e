import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { spawnGateway } from '../../../dev/gateway/spawnGateway.js';
import { waitUntil } from '../../../dev/gateway/waitUntil.js';
import { addLocalDevice, createRelayDefinition } from '../../../dev/kit/localDevices.js';
import { startCoordinatorEmulator } from '../../../dev/radios/zigbee/coordinatorEmulator.js';
import { ZIGBEE_DEVICES } from '../../../dev/radios/zigbee/zigbeeDevices.js';
import { createTemporaryDirectory, runGatewayCommand } from '../testing/commandLine.js';
import { startTestHome } from '../testing/testHome.js';

const coordinator = await startCoordinatorEmulator();
const environment = { INGLE_ZIGBEE_PORT: coordinator.url, INGLE_ZIGBEE_ADAPTER: 'zstack' };
const home = await startTestHome({ environment });
home.cleanupStack.add(coordinator.stop);

async function addZigbeeSocket() {
    const getRadio = () => home.client.getItems('radios').find(({ kind }) => kind === 'zigbee');
    await waitUntil(() => getRadio().status === 'ready');
    coordinator.pairingDevices.push(ZIGBEE_DEVICES.socket());
    await home.sendRequest('startInclusion', { kind: 'zigbee' });
    const { address } = await waitUntil(() => getRadio().nodes.find(({ status }) => status === 'ready'));
    return home.sendRequest('setUpNode', { kind: 'zigbee', address, name: 'Socket' });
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

async function assertSwitchConfirms(client, { resourceId }) {
    await waitUntil(() => client.getItem('resources', resourceId).online);
    const result = await client.executeCommand({ resourceId, capability: 'onOff', value: true });
    assert.deepEqual(result, { status: 'confirmed' });
}

test('a restored backup of a running gateway serves the same phone with no pairing', async (t) => {
    const kitRelay = await addLocalDevice(home.cleanupStack, home.client, createRelayDefinition());
    const zigbeeSocket = await addZigbeeSocket();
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
    await t.test('with its kit device', () => assertSwitchConfirms(client, kitRelay));
    await t.test('with its Zigbee device', () => assertSwitchConfirms(client, zigbeeSocket));
    await t.test('with its cloud registration', () => assert.doesNotReject(gateway.waitUntilSynchronized()));
    await gateway.stop();
});
