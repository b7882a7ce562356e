import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SECOND_MS } from '@ingle/domain/durations';
import { waitUntil } from '../../../dev/gateway/waitUntil.js';
import { addLocalDevice, createRelayDefinition, createSensorDefinition } from '../../../dev/kit/localDevices.js';
import { startTestHome } from '../testing/testHome.js';

const home = await startTestHome({ hasFaultyDriver: true, startTimeMs: Date.now() });
const heater = await addLocalDevice(home.cleanupStack, home.client, createRelayDefinition());
const sensor = await addLocalDevice(home.cleanupStack, home.client, createSensorDefinition(12));
const settings = { heaterId: heater.resourceId, temperatureSensorIds: [sensor.resourceId] };
const thermostat = await home.sendRequest('createVirtualThermostat', { name: 'Workshop', settings });
await home.sendCommand(thermostat.resourceId, 'thermostat.mode', 'heat');

const isHeaterOn = () => heater.getValue('main', 'onOff.on');

/** Starts the gateway if it is stopped, and runs its clock through the heater's minimum off time. */
async function startHeating() {
    if (!home.gateway.getStatus().isRunning) {
        await home.startGateway();
    }
    await waitUntil(async () => {
        await home.gateway.advanceClock(5 * SECOND_MS);
        return isHeaterOn() && home.getResource(heater.resourceId).state.onOff.on;
    });
}

test("SIGTERM turns a virtual thermostat's heater off", async () => {
    await startHeating();

    const exitCode = await home.gateway.stop();

    assert.deepEqual({ exitCode, isOn: isHeaterOn() }, { exitCode: 0, isOn: false });
});

test('an uncaught exception turns the heater off and exits with 1', async () => {
    await startHeating();
    const { resourceId } = await home.sendRequest('addFaultyDevice', { fault: 'uncaughtException' });

    await home.client.executeCommand({ resourceId, capability: 'onOff', value: true });
    await waitUntil(() => !home.gateway.getStatus().isRunning);

    assert.deepEqual({ exitCode: await home.gateway.stop(), isOn: isHeaterOn() }, { exitCode: 1, isOn: false });
});
