import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatCode } from '@ingle/domain/codes';
import { saveSchedule } from '@ingle/gateway/radios/testing/thermostatAutomations';
import { startKitTestHub } from '@ingle/hub/kit/testing/kitTestHub';
import { waitUntil } from '../../../dev/gateway/waitUntil.js';
import { addKitDevice } from '../../../dev/kit/localDevices.js';
import { spawnExampleDevice } from '../../../dev/kit/spawnExampleDevice.js';

test('the dimmer prints its pairing code and exits with 0 on SIGTERM', async (t) => {
    const { cleanupStack } = await startKitTestHub(t);

    const dimmer = await spawnExampleDevice(cleanupStack, 'dimmer');

    assert.ok(dimmer.getOutput().includes(`Pairing code: ${formatCode(dimmer.pairingCode)}`));
    assert.equal(await dimmer.stop(), 0);
});

test('--reset lets a paired dimmer pair with another hub', async (t) => {
    const [hub, otherHub] = [await startKitTestHub(t), await startKitTestHub(t)];
    const dimmer = await spawnExampleDevice(hub.cleanupStack, 'dimmer');
    await addKitDevice(hub.owner, dimmer);
    await dimmer.stop();

    const options = { dataDirectory: dimmer.dataDirectory, extraArguments: ['--reset'] };
    const device = await addKitDevice(otherHub.owner, await spawnExampleDevice(hub.cleanupStack, 'dimmer', options));

    assert.deepEqual(await otherHub.switchOn(device), { status: 'confirmed' });
});

test('the thermostat, in a room at 19 °C, idles at a scheduled 18 °C and heats at the following 21 °C', async (t) => {
    const hub = await startKitTestHub(t);
    const thermostat = await addKitDevice(hub.owner, await spawnExampleDevice(hub.cleanupStack, 'thermostat'));
    const { state } = hub.getResource(thermostat);

    const changeMs = await saveSchedule(hub, { id: thermostat.resourceId });
    await hub.clock.advanceBy(2000);
    await waitUntil(() => state.thermostat.operatingState === 'idle');
    assert.equal(state.thermostat.heatSetpointC, 18);

    await hub.clock.advanceTo(changeMs + 2000);
    await waitUntil(() => state.thermostat.operatingState === 'heating');
    assert.equal(state.thermostat.heatSetpointC, 21);
});
