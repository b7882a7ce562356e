import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '@ingle/domain/durations';
import { getValue } from '@ingle/domain/resources';
import { startClimateHome } from '../../climate/testing/climateHome.js';
import { createSimulatedFeature } from '../simulatedFeature.js';
import { VALVE_WAKE_DELAY_MS } from './climateBehaviors.js';

const getRoomC = (home, { id }) => getValue(home.owner.getItem('resources', id), 'temperature');

test('a simulated thermostat warms its home to the setpoint', async () => {
    const home = await startClimateHome({ extraFeatures: [createSimulatedFeature] });
    const thermostat = await home.addSimulatedDevice('thermostat');

    await home.runFor(4 * HOUR_MS);

    assert.equal(Math.round(getRoomC(home, thermostat)), 21);
});

test('a sleeping valve applies only the last queued setpoint when it wakes', async () => {
    const home = await startClimateHome({ extraFeatures: [createSimulatedFeature] });
    const valve = home.getThermostat((await home.addSimulatedDevice('radiatorValve')).id);

    await valve.sendCommand('heatSetpointC', 22);
    assert.equal((await valve.sendCommand('heatSetpointC', 17)).status, 'queued');
    await home.runFor(VALVE_WAKE_DELAY_MS);

    assert.equal(valve.getStatus().writeStatus, 'confirmed');
    assert.deepEqual([valve.getState().heatSetpointC, valve.getState().operatingState], [17, 'idle']);
});

test('a valve warms its room only while the boiler relay is on', async () => {
    const home = await startClimateHome({ extraFeatures: [createSimulatedFeature] });
    const relay = await home.addSimulatedDevice('boilerRelay');
    const valve = await home.addSimulatedDevice('radiatorValve');

    await home.runFor(3 * HOUR_MS);
    assert.ok(getRoomC(home, valve) < 18);
    await home.setSimulatedValue(relay, 'onOff', true);
    await home.runFor(3 * HOUR_MS);

    assert.ok(getRoomC(home, valve) > 19);
});

test('a heater relay warms only the sensors in its zone', async () => {
    const home = await startClimateHome({ extraFeatures: [createSimulatedFeature] });
    const relay = await home.addSimulatedDevice('heaterRelay', { zoneId: 'study' });
    const studySensor = await home.addSimulatedDevice('heatedRoomSensor', { zoneId: 'study' });
    const hallSensor = await home.addSimulatedDevice('heatedRoomSensor', { zoneId: 'hall' });

    await home.setSimulatedValue(relay, 'onOff', true);
    await home.runFor(HOUR_MS);

    assert.ok(getRoomC(home, studySensor) > 21);
    assert.ok(getRoomC(home, hallSensor) < 19);
});
