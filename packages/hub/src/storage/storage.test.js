import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS, SECOND_MS } from '@ingle/domain/durations';
import { startTestHub } from '../testing/testHub.js';

async function startWithFullDisk(testContext) {
    const testHub = await startTestHub();
    const lamp = await testHub.addSimulatedDevice('switch');
    const commitMock = testContext.mock.method(testHub.store, 'commit', () => {
        throw new Error('database or disk is full');
    });
    return { testHub, lamp, freeDisk: () => commitMock.mock.restore() };
}

test('an acknowledged rename survives a crash', async () => {
    const testHub = await startTestHub();
    const lamp = await testHub.addSimulatedDevice('switch');

    await testHub.owner.sendRequest('updateResource', { resourceId: lamp.id, name: 'Porch' });
    testHub.crash();
    await testHub.start();

    assert.equal(testHub.owner.getItem('resources', lamp.id).name, 'Porch');
});

test('a reading is committed within 1 s', async () => {
    const { clock, store, addSimulatedDevice, setSimulatedValue } = await startTestHub();
    const sensor = await addSimulatedDevice('roomSensor');

    await setSimulatedValue(sensor, 'temperature', 17);
    await clock.advanceBy(SECOND_MS);

    const [reading] = store.queryReadings({ resourceId: sensor.id, capability: 'temperature', attribute: 'celsius' });
    assert.equal(reading.value, 17);
});

test('a change that cannot be committed is not acknowledged', async (testContext) => {
    const { testHub, lamp } = await startWithFullDisk(testContext);

    const request = testHub.owner.sendRequest('updateResource', { resourceId: lamp.id, name: 'Porch' });

    await assert.rejects(request, { code: 'STORAGE_FAILED' });
});

test('commands are confirmed while the disk is full', async (testContext) => {
    const { testHub, lamp } = await startWithFullDisk(testContext);
    await testHub.clock.advanceBy(5 * MINUTE_MS);

    const result = await testHub.owner.executeCommand({ resourceId: lamp.id, capability: 'onOff', value: true });

    assert.equal(result.status, 'confirmed');
});

test('a full disk raises one alert', async (testContext) => {
    const { testHub, lamp } = await startWithFullDisk(testContext);

    await testHub.setSimulatedValue(lamp, 'onOff', true);
    await testHub.clock.advanceBy(5 * MINUTE_MS);

    assert.deepEqual(
        testHub.owner.listItems('alerts').map(({ reason }) => reason),
        ['storageFailed'],
    );
});

test('readings taken while the disk was full are committed once there is room', async (testContext) => {
    const { testHub, lamp, freeDisk } = await startWithFullDisk(testContext);
    await testHub.setSimulatedValue(lamp, 'onOff', true);
    await testHub.clock.advanceBy(MINUTE_MS);

    freeDisk();
    await testHub.clock.advanceBy(MINUTE_MS);

    const readings = testHub.store.queryReadings({ resourceId: lamp.id, capability: 'onOff', attribute: 'on' });
    assert.deepEqual(
        readings.map(({ value }) => value),
        [true, false],
    );
});
