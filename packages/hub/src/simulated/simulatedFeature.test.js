import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CAPABILITY_NAMES } from '@ingle/domain/capabilities';
import { OWNER_ID, startTestHub } from '../testing/testHub.js';
import { SIMULATED_MODELS } from './catalogue.js';

test('the catalogue covers all 17 capabilities', async () => {
    const { addSimulatedDevice } = await startTestHub();

    const resources = await Promise.all(Object.keys(SIMULATED_MODELS).map((model) => addSimulatedDevice(model)));

    assert.deepEqual(new Set(resources.flatMap(({ capabilities }) => capabilities)), new Set(CAPABILITY_NAMES));
});

test('refuses a simulated device for an owner who is not a developer', async () => {
    const { putMembership, addSimulatedDevice } = await startTestHub();
    putMembership({ id: OWNER_ID, role: 'owner', isDeveloper: false });

    await assert.rejects(addSimulatedDevice('dimmer'), { code: 'DEVELOPER_ONLY' });
});

test('reports a value that changed while offline when the device returns', async () => {
    const { owner, addSimulatedDevice, setSimulatedOnline, setSimulatedValue } = await startTestHub();
    const sensor = await addSimulatedDevice('roomSensor');
    await setSimulatedOnline(sensor, false);
    await setSimulatedValue(sensor, 'temperature', 12);

    await setSimulatedOnline(sensor, true);

    assert.equal(owner.getItem('resources', sensor.id).state.temperature.celsius, 12);
});

test('moves a device to another hub with its ids and state', async () => {
    const [embeddedHub, gateway] = [await startTestHub({ kind: 'embedded' }), await startTestHub()];
    const { id: resourceId } = await embeddedHub.addSimulatedDevice('dimmer');
    await embeddedHub.owner.executeCommand({ resourceId, capability: 'level', value: 40 });

    const [exportedDevice] = await embeddedHub.owner.sendRequest('exportSimulatedDevices');
    await gateway.owner.sendRequest('importSimulatedDevice', exportedDevice);

    assert.deepEqual(gateway.owner.listItems('resources'), embeddedHub.owner.listItems('resources'));
});
