import assert from 'node:assert/strict';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { waitUntil } from '../../../../dev/gateway/waitUntil.js';

export const CONFIRMED = { status: 'confirmed' };

const WRITABLE_VALUES = {
    light: [
        ['onOff', true],
        ['level', 40],
        ['level', 100],
        ['colour.hex', '#ff8040'],
        ['colour.temperatureK', 4000],
        ['onOff', false],
    ],
    lock: [
        ['lock', true],
        ['lock', false],
    ],
    siren: [
        ['siren', true],
        ['siren', false],
    ],
    keypad: [['keypad', 'armedNight']],
};

/** Defines the tests of behaviour that is the same on both radios. `devices` holds the radio's device factories. */
export function defineSharedRadioTests({ kind, devices, getHub, getSimulator }) {
    const getKeysPath = () => path.join(getHub().dataDirectory, kind, 'keys.json');

    async function waitUntilOnline(resource) {
        await getHub().waitForRadioStatus('ready');
        await waitUntil(() => getHub().getResource(resource).online);
    }

    test('keeps its keys, its devices and a node that was never set up across a restart', async () => {
        const hub = getHub();
        const [lock] = await hub.addDevice(await devices.lock());
        const { address } = await hub.includeNode(await devices.socket());
        const keysText = await readFile(getKeysPath(), 'utf8');

        await hub.restart();

        assert.equal(hub.getResource(lock).online, false);
        await waitUntilOnline(lock);
        assert.deepEqual(await hub.sendCommand(lock, 'lock', true), CONFIRMED);
        assert.equal(await readFile(getKeysPath(), 'utf8'), keysText);
        await waitUntil(() => hub.getRadio().nodes.find((node) => node.address === address).status === 'ready');
    });

    test('shows an unplugged adapter, serves other devices meanwhile, and resumes when it is back', async () => {
        const hub = getHub();
        const [socket] = await hub.addDevice(await devices.socket());
        const simulatedSwitch = await hub.addSimulatedDevice('switch');

        getSimulator().unplug();
        await hub.waitForRadioStatus('unavailable');

        assert.deepEqual(await hub.sendCommand(socket, 'onOff', true), {
            status: 'failed',
            errorCode: 'DEVICE_OFFLINE',
        });
        assert.deepEqual(await hub.sendCommand(simulatedSwitch, 'onOff', true), CONFIRMED);
        await getSimulator().plugIn();
        await hub.retryUntilReady();
        await waitUntilOnline(socket);
        assert.deepEqual(await hub.sendCommand(socket, 'onOff', true), CONFIRMED);
    });

    test('stores generated keys in a private file and never logs them', async () => {
        const keys = (await readFile(getKeysPath(), 'utf8')).match(/[0-9a-f]{32}/g);

        assert.equal(new Set(keys).size, { zigbee: 1, zwave: 6 }[kind]);
        assert.equal((await stat(getKeysPath())).mode & 0o777, 0o600);
        assert.doesNotMatch(getHub().getLogText(), new RegExp(keys.join('|')));
    });

    for (const [deviceName, writes] of Object.entries(WRITABLE_VALUES)) {
        test(`confirms each command to a ${deviceName} and shows its value`, async () => {
            const hub = getHub();
            const [resource] = await hub.addDevice(await devices[deviceName]());

            for (const [attributePath, value] of writes) {
                assert.deepEqual(await hub.sendCommand(resource, attributePath, value), CONFIRMED);
                await hub.waitForValues(resource, { [attributePath]: value });
            }
        });
    }

    test('fails an unlock that the lock refuses, and leaves it locked', async () => {
        const hub = getHub();
        const device = await devices.lock();
        const [lock] = await hub.addDevice(device);
        await hub.sendCommand(lock, 'lock', true);
        device.isRefusing = true;

        const result = await hub.sendCommand(lock, 'lock', false);

        assert.deepEqual(result, { status: 'failed', errorCode: 'DEVICE_REFUSED' });
        assert.equal(hub.getResource(lock).state.lock.locked, true);
    });

    test('removes a device by excluding its node', async () => {
        const hub = getHub();
        const [socket] = await hub.addDevice(await devices.socket());
        const { nodes } = hub.getRadio();

        await hub.owner.sendRequest('removeDevice', { deviceId: socket.deviceId });

        assert.equal(hub.getResource(socket), undefined);
        assert.deepEqual(hub.getRadio().nodes, nodes);
    });

    test('marks a dead device offline after a command, and removes it when forced', async () => {
        const hub = getHub();
        const device = await devices.socket();
        const [socket] = await hub.addDevice(device);
        const { nodes } = hub.getRadio();
        device.setReachable(false);

        const result = await hub.sendCommand(socket, 'onOff', true);
        await waitUntil(() => !hub.getResource(socket).online);
        await hub.owner.sendRequest('removeDevice', { deviceId: socket.deviceId, isForced: true });

        assert.equal(result.status, 'unconfirmed');
        assert.equal(hub.getResource(socket), undefined);
        assert.deepEqual(hub.getRadio().nodes, nodes);
    });
}
