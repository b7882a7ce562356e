import assert from 'node:assert/strict';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import { getAlias } from '@ingle/domain/add-ons/idMapping';
import { putInstallation, removeInstallations } from '@ingle/hub/add-ons/testing/testInstallation';
import { createSystemClock } from '@ingle/hub/clock/systemClock';
import { setUpDemoHub } from '../../../../dev/add-ons/setUpDemoHub.js';
import { waitUntil } from '../../../../dev/gateway/waitUntil.js';
import { NAMESPACE_INTERFACE, testInNetworkNamespace } from '../../../../dev/networkNamespace.js';
import { LOOPBACK_HOST } from '../../../../dev/ports.js';
import { startAddOnHub } from '../testing/addOnHub.js';

const MDNS = { address: '224.0.0.251', port: 5353 };
const BRIDGE = { id: 'voice-bridge', name: 'Voice bridge', runtime: 'gateway' };

function getBridgeStatus(home) {
    return home.owner.getItem('voiceBridges', 'hub1');
}

async function waitUntilRunning(home) {
    await waitUntil(() => ['running', 'failed'].includes(getBridgeStatus(home)?.state));
    assert.equal(getBridgeStatus(home).state, 'running');
}

/** Returns a list that receives the source address of each mDNS packet in the namespace. */
async function recordMdnsSources(context) {
    const socket = createSocket({ type: 'udp4', reuseAddr: true });
    context.after(() => socket.close());
    await once(socket.bind(MDNS.port), 'listening');
    [LOOPBACK_HOST, NAMESPACE_INTERFACE.address].forEach((address) => socket.addMembership(MDNS.address, address));
    const sourceAddresses = [];
    socket.on('message', (message, { address }) => sourceAddresses.push(address));
    return sourceAddresses;
}

/** Commissions the bridge with a matter.js controller, and returns the controller's view of it. */
async function commissionBridge({ Environment, Logger, LogLevel, ServerNode }, pairingCode, storageDirectory) {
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
        let home = await startAddOnHub(context, { host: NAMESPACE_INTERFACE.address, clock: createSystemClock() });
        const { id: thermostatId } = await home.addSimulatedDevice('thermostat', { name: 'Alex’s thermostat' });
        const { id: lampId } = await home.addSimulatedDevice('dimmer', { name: 'Alex’s lamp' });
        for (const model of ['radiatorValve', 'socket', 'lock']) {
            await home.addSimulatedDevice(model);
        }
        const installation = putInstallation(home, { ...BRIDGE, grantedScopes: ['climate', 'lighting', 'control'] });
        const getStatus = () => getBridgeStatus(home);
        const getState = (resourceId) => home.owner.getItem('resources', resourceId).state;
        // This thread and the bridge's each take seconds to load matter.js, so they do so concurrently.
        await waitUntil(getStatus);
        const [matter] = await Promise.all([import('@matter/main'), waitUntilRunning(home)]);
        const controller = await commissionBridge(matter, getStatus().pairingCodes.manual, home.getAddOnPath('test'));
        context.after(controller.close);
        const initialDevices = getStatus().devices;
        const [thermostat, lamp] = [thermostatId, lampId].map((id) =>
            controller.getDevice(initialDevices.find(({ resourceId }) => resourceId === id).name),
        );

        await context.test('which then hides its pairing codes', async () => {
            await waitUntil(() => getStatus().pairingCodes === null);
        });

        await context.test('and sees generic names and no lock', () => {
            const labels = controller.listNames().map((name) => name.replace(/ \d+$/, ''));

            assert.deepEqual(labels.sort(), ['Light', 'Switch', 'Thermostat', 'Thermostat']);
        });

        await context.test('and changes a setpoint, with the add-on as the cause', async () => {
            await thermostat.set({ thermostat: { occupiedHeatingSetpoint: 1850 } });

            await waitUntil(() => getState(thermostatId).thermostat.heatSetpointC === 18.5);
            const { entries } = await home.owner.sendRequest('getHistory', { resourceId: thermostatId });
            assert.equal(entries.find(({ value }) => value === 18.5).cause.name, 'Voice bridge');
        });

        await context.test('and switches a light on', async () => {
            await lamp.commands.onOff.on();

            await waitUntil(() => getState(lampId).onOff.on);
        });

        await context.test('and dims it', async () => {
            await lamp.commands.levelControl.moveToLevel({
                level: 51,
                transitionTime: 0,
                optionsMask: {},
                optionsOverride: {},
            });

            await waitUntil(() => getState(lampId).level.percent === 20);
        });

        await context.test('and sees a change made at the device', async () => {
            await home.setSimulatedValue({ id: lampId }, 'level', 50);

            await waitUntil(() => lamp.state.levelControl.currentLevel === 127);
        });

        await context.test('which is in the log', async () => {
            const [{ id: deliveryId }] = home.owner.getItem('addOnRecords', `hub1_${BRIDGE.id}`).deliveries;

            const { updates } = await home.owner.sendRequest('getAddOnPayload', { deliveryId });

            const { resources } = updates.at(-1).payload;
            assert.equal(
                resources.find(({ id }) => id === getAlias(installation.idKey, lampId)).state.level.percent,
                50,
            );
        });

        await context.test('and loses the devices of a withdrawn scope', async () => {
            const expectedCount = controller.countEndpoints() - 2;

            putInstallation(home, { ...installation, grantedScopes: ['climate'] });

            await waitUntil(() => controller.countEndpoints() === expectedCount);
        });

        await context.test('and has its change undone without the control scope', async () => {
            await thermostat.set({ thermostat: { occupiedHeatingSetpoint: 1600 } });

            await waitUntil(() => thermostat.state.thermostat.occupiedHeatingSetpoint === 1850);
            assert.equal(getState(thermostatId).thermostat.heatSetpointC, 18.5);
        });

        await context.test('and regains the devices of a restored scope under the same names', async () => {
            putInstallation(home, installation);

            await waitUntil(() => getStatus().devices.length === initialDevices.length);
            assert.deepEqual(new Set(getStatus().devices), new Set(initialDevices));
        });

        await controller.close();
        const previousStatus = getStatus();
        await home.stop();
        for (const fileName of ['matter.lock', 'matter.pid']) {
            await writeFile(home.getAddOnPath(BRIDGE.id, installation.installationId, fileName), String(process.ppid));
        }
        const sourceAddresses = await recordMdnsSources(context);
        const { store, dataDirectory, clock } = home;
        home = await startAddOnHub(context, { host: LOOPBACK_HOST, store, dataDirectory, clock });

        await context.test('which keeps its pairing and names across a restart with a stale lock', async () => {
            await waitUntilRunning(home);

            assert.deepEqual(getStatus(), previousStatus);
        });

        await context.test('which multicasts on no other interface when the host is a loopback address', async () => {
            await waitUntil(() => sourceAddresses.length >= 2);

            assert.deepEqual(new Set(sourceAddresses), new Set([LOOPBACK_HOST]));
        });

        await context.test('which adds every switch, light and thermostat of the demo home', async () => {
            await setUpDemoHub(home);

            const expectedIds = home.owner
                .listItems('resources')
                .filter(({ constraints }) => constraints.onOff || constraints.thermostat?.heatSetpointC)
                .map(({ id }) => id);
            await waitUntil(() => getStatus().devices.length === expectedIds.length);
            assert.deepEqual(new Set(getStatus().devices.map(({ resourceId }) => resourceId)), new Set(expectedIds));
        });

        await context.test('whose keys are erased when it is uninstalled', async () => {
            removeInstallations(home);

            await waitUntil(() => !getStatus());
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
});
