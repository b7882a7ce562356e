import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDefinition, createRelayDefinition } from '../../../../dev/kit/localDevices.js';
import { startKitTestHub } from './testing/kitTestHub.js';

function restartAtSameAddress(hub, { dataDirectory, address }, definition = createRelayDefinition()) {
    return hub.startDevice(definition, { dataDirectory, port: address.port });
}

function announceAddress(hub, device, address) {
    hub.watchersById.get(device.getStatus().id)(address);
}

function getStoredAddress(hub, { deviceId }) {
    return hub.context.registry.getDevice(deviceId).address;
}

test('fails a command to a stopped device as offline', async (t) => {
    const hub = await startKitTestHub(t);
    const device = await hub.addDevice();

    await hub.stopDevice(device);

    assert.deepEqual(await hub.switchOn(device), { status: 'failed', errorCode: 'DEVICE_OFFLINE' });
});

test('reconnects to a device that restarts at the same address', async (t) => {
    const hub = await startKitTestHub(t);
    const device = await hub.addDevice();
    await hub.stopDevice(device);

    await restartAtSameAddress(hub, device);

    await hub.waitUntilOnline(device);
    assert.equal((await hub.switchOn(device)).status, 'confirmed');
});

test('learns what changed while the hub was stopped', async (t) => {
    const hub = await startKitTestHub(t);
    const device = await hub.addDevice();
    await hub.stop();
    device.reportValues('main', { 'onOff.on': true });

    await hub.start();

    await hub.waitUntilOnline(device);
    assert.equal(hub.getResource(device).state.onOff.on, true);
});

test('uses discovery only while a device is disconnected', async (t) => {
    const hub = await startKitTestHub(t);
    const device = await hub.addDevice();
    assert.equal(hub.watchersById.size, 0);

    await hub.stopDevice(device);

    assert.deepEqual([...hub.watchersById.keys()], [device.getStatus().id]);
});

test('stores the address at which discovery finds a moved device', async (t) => {
    const hub = await startKitTestHub(t);
    const device = await hub.addDevice();
    await hub.stopDevice(device);
    const { address } = await hub.startDevice(createRelayDefinition(), { dataDirectory: device.dataDirectory });

    announceAddress(hub, device, address);

    await hub.waitUntilOnline(device);
    assert.deepEqual(getStoredAddress(hub, device), address);
});

test('keeps the stored address when another device advertises the id', async (t) => {
    const hub = await startKitTestHub(t);
    const [device, otherDevice] = [await hub.addDevice(), await hub.startDevice()];
    await hub.stopDevice(device);

    announceAddress(hub, device, otherDevice.address);
    await restartAtSameAddress(hub, device);

    await hub.waitUntilOnline(device);
    assert.deepEqual(getStoredAddress(hub, device), device.address);
});

test('adopts the attributes of new firmware and keeps the resource id', async (t) => {
    const hub = await startKitTestHub(t);
    const device = await hub.addDevice();
    await hub.stopDevice(device);

    await restartAtSameAddress(
        hub,
        device,
        createDefinition('switch', { 'onOff.on': {}, 'meter.powerW': { value: 60 } }),
    );

    await hub.waitUntilOnline(device);
    assert.deepEqual(hub.getResource(device).state.meter, { powerW: 60 });
});
