import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { formatCode } from '@ingle/domain/codes';
import { IngleError } from '@ingle/domain/errors';
import { createKeyPair } from '@ingle/protocol/keys';
import { waitUntil } from '../../../../dev/gateway/waitUntil.js';
import { addKitDevice, createRelayDefinition, createSensorDefinition } from '../../../../dev/kit/localDevices.js';
import { startKitTestHub } from './testing/kitTestHub.js';

const SILENT_LOGGER = { debug() {}, error() {} };

function sendPairingCode(client, { address, pairingCode }) {
    return client.sendRequest('pairKitDevice', { address, pairingCode });
}

test('adds a device online and with its state, from a code in lower case with spaces', async (t) => {
    const hub = await startKitTestHub(t);
    const device = await hub.startDevice();
    const pairingCode = formatCode(device.pairingCode).toLowerCase();

    const { kind, online, state } = hub.getResource(await addKitDevice(hub.owner, { ...device, pairingCode }));

    assert.deepEqual({ kind, online, state }, { kind: 'native', online: true, state: { onOff: { on: false } } });
    assert.equal(device.getStatus().isPaired, true);
});

test('pairs without storing a key pair when the host provides one', async (t) => {
    const hub = await startKitTestHub(t, { keyPair: createKeyPair(randomBytes) });

    const device = await hub.addDevice();

    assert.equal(hub.getResource(device).online, true);
    assert.deepEqual(hub.store.listDocuments('kitKeys'), []);
});

test('confirms a command once the handler has run', async (t) => {
    const hub = await startKitTestHub(t);
    const receivedValues = [];
    const device = await hub.addDevice(createRelayDefinition((value) => receivedValues.push(value)));

    assert.deepEqual(await hub.switchOn(device), { status: 'confirmed' });
    assert.deepEqual(receivedValues, [true]);
});

test('fails a command whose handler throws, and keeps the state', async (t) => {
    const hub = await startKitTestHub(t);
    const definition = createRelayDefinition(() => Promise.reject(new Error('relay is stuck')));
    const device = await addKitDevice(hub.owner, await hub.startDevice(definition, { logger: SILENT_LOGGER }));

    assert.deepEqual(await hub.switchOn(device), { status: 'failed', errorCode: 'DEVICE_REFUSED' });
    assert.equal(hub.getResource(device).state.onOff.on, false);
});

test('applies a value that the device reports by itself', async (t) => {
    const hub = await startKitTestHub(t);
    const sensor = await hub.addDevice(createSensorDefinition());

    sensor.reportValues('main', { 'temperature.celsius': 21.5 });

    assert.deepEqual(await waitUntil(() => hub.getResource(sensor).state.temperature), { celsius: 21.5 });
});

test('a relay turns itself off after its timeout when the hub has stopped', async (t) => {
    const hub = await startKitTestHub(t);
    const receivedValues = [];
    const { resourceId } = await hub.addDevice(createRelayDefinition((value) => receivedValues.push(value)));
    const action = { resourceId, capability: 'onOff', value: true };

    await hub.context.commands.sendToDevice(action, { type: 'thermostat' }, { timeoutSeconds: 0.05 });
    await hub.stop();

    await waitUntil(() => receivedValues.length === 2);
    assert.deepEqual(receivedValues, [true, false]);
});

test('refuses a wrong code', async (t) => {
    const hub = await startKitTestHub(t);
    const device = { ...(await hub.startDevice()), pairingCode: '0'.repeat(16) };

    await assert.rejects(sendPairingCode(hub.owner, device), { code: 'WRONG_PAIRING_CODE' });
});

test('names the device, not the hub, when the device is unreachable', async (t) => {
    const hub = await startKitTestHub(t);
    const device = await hub.startDevice();
    await device.stop();

    await assert.rejects(sendPairingCode(hub.owner, device), { code: 'KIT_DEVICE_UNREACHABLE' });
});

test('refuses a host that is not a host name or an IP address', async (t) => {
    const hub = await startKitTestHub(t, { openTransport: () => assert.fail('a connection was opened') });
    const device = { address: { host: '127.0.0.1/path?', port: 7421 }, pairingCode: '0'.repeat(16) };

    await assert.rejects(sendPairingCode(hub.owner, device), { code: 'INVALID_REQUEST' });
});

test('lets only the owner pair', async (t) => {
    const hub = await startKitTestHub(t);
    const member = await hub.connectMember({ accessMode: 'all', canControl: true });

    await assert.rejects(sendPairingCode(member, await hub.startDevice()), { code: 'PERMISSION_DENIED' });
});

test('a paired device refuses a second hub', async (t) => {
    const [hub, otherHub] = [await startKitTestHub(t), await startKitTestHub(t)];

    await assert.rejects(sendPairingCode(otherHub.owner, await hub.addDevice()), { code: 'ALREADY_PAIRED' });
});

test('leaves a device pairable when the plan has no slot for it', async (t) => {
    const callFunction = () => Promise.reject(new IngleError('DEVICE_LIMIT_REACHED', 'limit=10 is reached'));
    const [fullHub, otherHub] = [await startKitTestHub(t, { cloud: { callFunction } }), await startKitTestHub(t)];
    const device = await fullHub.startDevice();

    await assert.rejects(addKitDevice(fullHub.owner, device), { code: 'DEVICE_LIMIT_REACHED' });

    assert.deepEqual(fullHub.context.registry.listDevices(), []);
    assert.equal(otherHub.getResource(await addKitDevice(otherHub.owner, device)).online, true);
});

test('leaves a device pairable when the hub cannot commit it', async (t) => {
    const hub = await startKitTestHub(t);
    const { address, ...device } = await hub.startDevice();
    const { publicKey } = await sendPairingCode(hub.owner, { address, ...device });
    t.mock.method(hub.store, 'commit', () => {
        throw new Error('disk is full');
    });

    const addition = hub.owner.sendRequest('addKitDevice', { address, publicKey, name: 'Relay' });

    await assert.rejects(addition, { code: 'STORAGE_FAILED' });
    assert.equal(device.getStatus().isPaired, false);
});

test('adds nothing when another hub paired the device between the two steps', async (t) => {
    const [hub, otherHub] = [await startKitTestHub(t), await startKitTestHub(t)];
    const device = await hub.startDevice();
    const { publicKey } = await sendPairingCode(hub.owner, device);
    await addKitDevice(otherHub.owner, device);

    const addition = hub.owner.sendRequest('addKitDevice', { address: device.address, publicKey, name: 'Relay' });

    await assert.rejects(addition, { code: 'KIT_PAIRING_LOST' });
    assert.deepEqual(hub.context.registry.listDevices(), []);
});

test('adds one device for two concurrent requests', async (t) => {
    const hub = await startKitTestHub(t);
    const device = await hub.startDevice();
    const { publicKey } = await sendPairingCode(hub.owner, device);
    const addDevice = () =>
        hub.owner.sendRequest('addKitDevice', { address: device.address, publicKey, name: 'Relay' });

    await Promise.all([addDevice(), addDevice()]);

    assert.equal(hub.context.registry.listDevices().length, 1);
});

test('a device that is reset and paired again keeps its ids', async (t) => {
    const hub = await startKitTestHub(t);
    const device = await hub.addDevice();
    device.resetPairing();
    await hub.waitUntilOffline(device);

    const ids = await addKitDevice(hub.owner, device);

    assert.deepEqual(ids, { deviceId: device.deviceId, resourceId: device.resourceId });
    assert.equal((await hub.switchOn(device)).status, 'confirmed');
});

test('a device removed from an embedded hub pairs with a gateway by the same code', async (t) => {
    const [embeddedHub, gatewayHub] = [await startKitTestHub(t, { kind: 'embedded' }), await startKitTestHub(t)];
    const device = await embeddedHub.addDevice();

    await embeddedHub.owner.sendRequest('removeDevice', { deviceId: device.deviceId });

    assert.equal((await gatewayHub.switchOn(await addKitDevice(gatewayHub.owner, device))).status, 'confirmed');
});

test('removes an unreachable device only when forced, and then stops looking for it', async (t) => {
    const hub = await startKitTestHub(t);
    const { deviceId, ...device } = await hub.addDevice();
    await hub.stopDevice(device);

    await assert.rejects(hub.owner.sendRequest('removeDevice', { deviceId }), { code: 'REMOVAL_UNCONFIRMED' });
    await hub.owner.sendRequest('removeDevice', { deviceId, isForced: true });

    assert.deepEqual([hub.context.registry.listDevices().length, hub.watchersById.size], [0, 0]);
});

test('removes a device that was reset without being forced', async (t) => {
    const hub = await startKitTestHub(t);
    const device = await hub.addDevice();
    device.resetPairing();
    await hub.waitUntilOffline(device);

    await hub.owner.sendRequest('removeDevice', { deviceId: device.deviceId });

    assert.deepEqual(hub.context.registry.listDevices(), []);
});
