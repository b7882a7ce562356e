import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestHub } from '../testing/testHub.js';
import { OFFLINE_ALERT_DELAY_MS } from './deviceAlertsFeature.js';

const listReasons = (client) => client.listItems('alerts').map(({ reason }) => reason);

test('battery levels 16, 14, 17, 13, a restart, 22, 14, 100, 14 raise exactly two alerts', async () => {
    const testHub = await startTestHub();
    const lock = await testHub.addSimulatedDevice('lock');

    for (const step of [16, 14, 17, 13, 'restart', 22, 14, 100, 14]) {
        await (step === 'restart' ? testHub.restart() : testHub.setSimulatedValue(lock, 'battery', step));
    }

    assert.deepEqual(listReasons(testHub.owner), ['lowBattery', 'lowBattery']);
});

test('a device that is offline for 5 min raises an alert', async () => {
    const { owner, clock, addSimulatedDevice, setSimulatedOnline } = await startTestHub();

    await setSimulatedOnline(await addSimulatedDevice('fan'), false);
    await clock.advanceBy(OFFLINE_ALERT_DELAY_MS);

    assert.deepEqual(listReasons(owner), ['offline']);
});

test('a shorter outage raises no alert', async () => {
    const { owner, clock, addSimulatedDevice, setSimulatedOnline } = await startTestHub();
    const fan = await addSimulatedDevice('fan');

    await setSimulatedOnline(fan, false);
    await clock.advanceBy(OFFLINE_ALERT_DELAY_MS - 1);
    await setSimulatedOnline(fan, true);
    await clock.advanceBy(OFFLINE_ALERT_DELAY_MS);

    assert.deepEqual(listReasons(owner), []);
});

test('each sounding of a smoke alarm raises an alert', async () => {
    const { owner, addSimulatedDevice, setSimulatedValue } = await startTestHub();
    const alarm = await addSimulatedDevice('smokeAlarm');

    for (const isActive of [true, true, false, true]) {
        await setSimulatedValue(alarm, 'alarm', isActive);
    }

    assert.deepEqual(listReasons(owner), ['smoke', 'smoke']);
});

test('an intrusion raises an alert while the sensor is already tampered with', async () => {
    const { owner, addSimulatedDevice, setSimulatedValue } = await startTestHub();
    const sensor = await addSimulatedDevice('intrusionSensor');

    await setSimulatedValue(sensor, 'zone.tampered', true);
    await setSimulatedValue(sensor, 'zone.triggered', true);

    assert.deepEqual(listReasons(owner), ['tampered', 'intrusion']);
});
