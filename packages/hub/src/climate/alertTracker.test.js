import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@ingle/domain/durations';
import { startDeviceThermostat, startVirtualThermostat } from './testing/climateHome.js';

test('raises sensorLost when the last sensor goes offline, and resolves it on a fresh reading', async () => {
    const { sensor, thermostat } = await startVirtualThermostat();

    await sensor.setOnline(false);
    assert.deepEqual(thermostat.listAlertReasons(), ['sensorLost']);
    await sensor.setOnline(true);

    assert.deepEqual(thermostat.listAlertReasons(), []);
});

test('gives drivers 2 min after a start before it raises sensorLost', async () => {
    const { home, sensor, thermostat } = await startVirtualThermostat();
    sensor.isSilent = true;

    await home.restart();
    assert.deepEqual(thermostat.listAlertReasons(), []);
    await home.runFor(2 * MINUTE_MS);

    assert.deepEqual(thermostat.listAlertReasons(), ['sensorLost']);
});

test('raises outputNotResponding once for a relay that ignores commands for 3 h', async () => {
    const { home, heater, thermostat } = await startVirtualThermostat({ mode: 'off' });
    heater.response = 'ignore';

    await thermostat.sendCommand('mode', 'heat');
    await home.runFor(3 * HOUR_MS);

    assert.deepEqual(
        home.owner.listItems('alerts').map(({ reason, details }) => [reason, details]),
        [['outputNotResponding', { outputName: 'Relay' }]],
    );
});

test('resolves outputNotResponding when the relay answers again', async () => {
    const { home, heater, thermostat } = await startVirtualThermostat({ mode: 'off' });
    heater.response = 'ignore';
    await thermostat.sendCommand('mode', 'heat');
    await home.runFor(MINUTE_MS);

    heater.response = 'confirm';
    await home.runFor(5 * MINUTE_MS);

    assert.deepEqual(thermostat.listAlertReasons(), []);
});

test('raises outputNotResponding for a device thermostat that keeps ignoring a write', async () => {
    const { home, device, thermostat } = await startDeviceThermostat();
    device.response = 'ignore';

    thermostat.startCommand('heatSetpointC', 19);
    await home.runFor(11 * MINUTE_MS);

    assert.deepEqual(thermostat.listAlertReasons(), ['outputNotResponding']);
});

for (const [reason, readingsC] of [
    ['tooCold', [9.9, 10.1, 9.9]],
    ['tooHot', [32.1, 31.9, 32.1]],
]) {
    test(`raises ${reason} once for a reading that wavers around the limit`, async () => {
        const { home, sensor } = await startVirtualThermostat({ mode: 'off' });

        for (const readingC of readingsC) {
            await sensor.setValue(readingC);
        }

        assert.deepEqual(
            home.owner.listItems('alerts').map((alert) => alert.reason),
            [reason],
        );
    });
}

const WRONG_WAY_CASES = [
    { reason: 'notWarming', hourCount: 2, laterC: 14.5, options: { equipmentType: 'radiator' } },
    { reason: 'notWarming', hourCount: 6, laterC: 14.5, options: { equipmentType: 'underfloor' } },
    { reason: 'notCooling', hourCount: 2, laterC: 28.5, options: { mode: 'cool', roomC: 28, extraRoles: ['cooler'] } },
];

for (const { reason, hourCount, laterC, options } of WRONG_WAY_CASES) {
    test(`raises ${reason} after ${hourCount} h of the temperature moving the wrong way`, async () => {
        const { home, sensor, thermostat } = await startVirtualThermostat(options);
        await sensor.setValue(laterC);

        await home.runFor(hourCount * HOUR_MS - MINUTE_MS);
        assert.deepEqual(thermostat.listAlertReasons(), []);
        await home.runFor(MINUTE_MS);

        assert.deepEqual(thermostat.listAlertReasons(), [reason]);
    });
}
