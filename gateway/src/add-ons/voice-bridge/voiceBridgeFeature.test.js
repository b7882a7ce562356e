import assert from 'node:assert/strict';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import { putInstallation, removeInstallations } from '@ingle/hub/add-ons/testing/testInstallation';
import { createSystemClock } from '@ingle/hub/clock/systemClock';
import { waitUntil } from '../../../../dev/gateway/waitUntil.js';
import { NAMESPACE_INTERFACE, testInNetworkNamespace } from '../../../../dev/networkNamespace.js';
import { startAddOnHub } from '../testing/addOnHub.js';

const MDNS = { address: '224.0.0.251', port: 5353 };
const BRIDGE = { id: 'voice-bridge', name: 'Voice bridge', runtime: 'gateway' };

async function startHome(context, host) {
    const home = await startAddOnHub(context, { host, clock: createSystemClock() });
    const thermostat = await home.addSimulatedDevice('thermostat', { name: 'Alex’s thermostat' });
    const lamp = await home.addSimulatedDevice('dimmer', { name: 'Alex’s lamp' });
    await home.addSimulatedDevice('radiatorValve');
    await home.addSimulatedDevice('socket');
    await home.addSimulatedDevice('lock');
    const installation = putInstallation(home, { ...BRIDGE, grantedScopes: ['climate', 'lighting', 'control'] });
    const getStatus = () => home.owner.getItem('voiceBridges', 'hub1');
    const getState = ({ id }) => home.owner.getItem('resources', id).state;
    await waitUntil(() => ['running', 'failed'].includes(getStatus()?.state));
    assert.equal(getStatus().state, 'running');
    return Object.assign(home, { thermostat, lamp, installation, getStatus, getState });
}

/** Commissions the bridge with a matter.js controller, and returns the controller's view of it. */
async function commissionBridge(pairingCode, storageDirectory) {
    const { Environment, Logger, LogLevel, ServerNode } = await import('@matter/main');
    Environment.default.vars.set('storage.path', storageDirectory);
    Logger.level = LogLevel.ERROR;
    const controller = await ServerNode.create({
        id: 'controller',
        network: { port: 0 },
        commissioning: { enabled: false },
    });
    await controller.start();
    const peer = await controller.peers.commission({ pairingCode });
    const listDevices = () => [...peer.endpoints].filter(({ state }) => state.bridgedDeviceBasicInformation);
    const getName = ({ state }) => state.bridgedDeviceBasicInformation.nodeLabel;
    return {
        close: () => controller.close(),
        countEndpoints: () => peer.endpoints.size,
        listNames: () => listDevices().map(getName),
        getDevice: (name) => listDevices().find((device) => getName(device) === name),
    };
}

testInNetworkNamespace(import.meta.filename, () => {
    test('a matter.js controller commissions the bridge', async (context) => {
        const home = await startHome(context, NAMESPACE_INTERFACE.address);
        const controller = await commissionBridge(home.getStatus().pairingCodes.manual, home.getAddOnPath('test'));
        context.after(controller.close);
        const initialDevices = home.getStatus().devices;
        const [thermostat, lamp] = [home.thermostat, home.lamp].map(({ id }) =>
            controller.getDevice(initialDevices.find(({ resourceId }) => resourceId === id).name),
        );

        await context.test('which then hides its pairing codes', async () => {
            await waitUntil(() => home.getStatus().pairingCodes === null);
        });

        await context.test('and sees generic names and no lock', () => {
            const labels = controller.listNames().map((name) => name.replace(/ [1-4]$/, ''));

            assert.deepEqual(labels.sort(), ['Light', 'Switch', 'Thermostat', 'Thermostat']);
        });

        await context.test('and changes a setpoint, with the add-on as the cause', async () => {
            await thermostat.set({ thermostat: { occupiedHeatingSetpoint: 1850 } });

            await waitUntil(() => home.getState(home.thermostat).thermostat.heatSetpointC === 18.5);
            const { entries } = await home.owner.sendRequest('getHistory', { resourceId: home.thermostat.id });
            assert.equal(entries.find(({ value }) => value === 18.5).cause.name, 'Voice bridge');
        });

        await context.test('and switches a light on', async () => {
            await lamp.commands.onOff.on();

            await waitUntil(() => home.getState(home.lamp).onOff.on);
        });

        await context.test('and dims it', async () => {
            await lamp.commands.levelControl.moveToLevel({
                level: 51,
                transitionTime: 0,
                optionsMask: {},
                optionsOverride: {},
            });

            await waitUntil(() => home.getState(home.lamp).level.percent === 20);
        });

        await context.test('and sees a change made at the device', async () => {
            await home.setSimulatedValue(home.lamp, 'level', 50);

            await waitUntil(() => lamp.state.levelControl.currentLevel === 127);
        });

        await context.test('and loses the devices of a withdrawn scope', async () => {
            const expectedCount = controller.countEndpoints() - 2;

            putInstallation(home, { ...home.installation, grantedScopes: ['climate'] });

            await waitUntil(() => controller.countEndpoints() === expectedCount);
        });

        await context.test('and has its change undone without the control scope', async () => {
            await thermostat.set({ thermostat: { occupiedHeatingSetpoint: 1600 } });

            await waitUntil(() => thermostat.state.thermostat.occupiedHeatingSetpoint === 1850);
            assert.equal(home.getState(home.thermostat).thermostat.heatSetpointC, 18.5);
        });

        await context.test('and regains the devices of a restored scope under the same names', async () => {
            putInstallation(home, home.installation);

            await waitUntil(() => home.getStatus().devices.length === initialDevices.length);
            assert.deepEqual(new Set(home.getStatus().devices), new Set(initialDevices));
        });

        await controller.close();

        await context.test('which keeps its pairing and its names across a restart', async () => {
            const expectedStatus = home.getStatus();

            await home.restart();

            await waitUntil(() => home.getStatus()?.state === 'running');
            assert.deepEqual(home.getStatus(), expectedStatus);
        });

        await context.test('whose keys are erased when it is uninstalled', async () => {
            removeInstallations(home);

            await waitUntil(() => !home.getStatus());
            assert.deepEqual(await readdir(home.getAddOnPath(BRIDGE.id)), []);
        });
    });

    test('a bridge that cannot start reports it, and commands still work', async (context) => {
        const home = await startAddOnHub(context, { clock: createSystemClock() });
        const lamp = await home.addSimulatedDevice('dimmer');
        await mkdir(home.getAddOnPath(BRIDGE.id), { recursive: true });
        await writeFile(home.getAddOnPath(BRIDGE.id, 'blocked'), 'a file where the storage directory belongs');

        putInstallation(home, { ...BRIDGE, installationId: 'blocked', grantedScopes: ['lighting'] });

        await waitUntil(() => home.owner.getItem('voiceBridges', 'hub1')?.state === 'failed');
        const { status } = await home.owner.executeCommand({ resourceId: lamp.id, capability: 'onOff', value: true });
        assert.equal(status, 'confirmed');
    });

    test('the bridge of a loopback gateway multicasts on no other interface', async (context) => {
        const socket = createSocket({ type: 'udp4', reuseAddr: true });
        context.after(() => socket.close());
        await once(socket.bind(MDNS.port), 'listening');
        ['127.0.0.1', NAMESPACE_INTERFACE.address].forEach((address) => socket.addMembership(MDNS.address, address));
        const sourceAddresses = [];
        socket.on('message', (message, { address }) => sourceAddresses.push(address));

        await startHome(context, '127.0.0.1');

        await waitUntil(() => sourceAddresses.length >= 2);
        assert.deepEqual(new Set(sourceAddresses), new Set(['127.0.0.1']));
    });
});
