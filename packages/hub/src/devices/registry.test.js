import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getValue } from '@ingle/domain/resources';
import { startTestHub } from '../testing/testHub.js';

for (const [title, report] of [
    ['a value that is not a number', { capability: 'temperature', value: NaN }],
    ['a value outside the capability table', { capability: 'temperature', value: -327.68 }],
    ['a capability that the resource lacks', { capability: 'lock', value: true }],
]) {
    test(`ignores a report of ${title}`, async () => {
        const { context, addSimulatedDevice } = await startTestHub();
        const sensor = await addSimulatedDevice('roomSensor');

        context.registry.applyReports([{ resourceId: sensor.id, ...report }]);

        assert.deepEqual(context.registry.getResource(sensor.id).state, sensor.state);
    });
}

test("a listener's own report waits until the other listeners have read the state", async () => {
    const { context, addSimulatedDevice } = await startTestHub();
    const { id: resourceId } = await addSimulatedDevice('dimmer');
    const reportLevel = (value) => context.registry.applyReports([{ resourceId, capability: 'level', value }]);
    const observedLevels = [];
    context.events.once('stateChanged', () => reportLevel(20));
    context.events.on('stateChanged', ({ values }) => observedLevels.push(getValue(values[0].resource, 'level')));

    reportLevel(10);

    assert.deepEqual(observedLevels, [10, 20]);
});

test('an offline device keeps its last values across a restart', async () => {
    const testHub = await startTestHub();
    const sensor = await testHub.addSimulatedDevice('roomSensor');
    await testHub.setSimulatedValue(sensor, 'temperature', 17);
    await testHub.setSimulatedOnline(sensor, false);

    await testHub.restart();

    const resource = testHub.owner.getItem('resources', sensor.id);
    assert.deepEqual([resource.online, getValue(resource, 'temperature')], [false, 17]);
});
