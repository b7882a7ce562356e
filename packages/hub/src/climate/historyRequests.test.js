import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@ingle/domain/durations';
import { getSum } from '@ingle/domain/numbers';
import { getTestTime, startDeviceThermostat, startVirtualThermostat } from './testing/climateHome.js';

/** Heats from 23:00 to 01:00, and returns the thermostat at 09:00. */
async function runOvernight() {
    const { home, sensor, thermostat } = await startVirtualThermostat({ mode: 'off' });
    await home.runUntil(getTestTime('23:00'));
    await thermostat.startCommand('mode', 'heat');
    await home.runUntil(getTestTime('01:00', 1));
    await thermostat.startCommand('mode', 'off');
    await sensor.setValue(17);
    await home.runUntil(getTestTime('09:00', 1));
    return thermostat;
}

test('charts the temperature, the setpoint while it applies, and each run of a day', async () => {
    const thermostat = await runOvernight();
    const [startMs, endMs] = [getTestTime('23:00'), getTestTime('01:00', 1)];

    const { roomPoints, heating } = await thermostat.sendRequest('getThermostatChart', { period: 'day' });

    assert.deepEqual([roomPoints[0].value, roomPoints.at(-1).value], [15, 17]);
    assert.deepEqual(heating.setpointPoints, [
        { at: startMs, value: 21 },
        { at: endMs, value: null },
    ]);
    assert.deepEqual(heating.intervals, [{ startMs, endMs }]);
});

test('splits the runtime at local midnight', async () => {
    const thermostat = await runOvernight();

    const { heating } = await thermostat.sendRequest('getThermostatChart', { period: 'week' });

    assert.deepEqual(
        heating.dailyRuntimes.map(({ runtimeMs }) => runtimeMs / HOUR_MS),
        [0, 0, 0, 0, 0, 1, 1],
    );
});

test('charts a month by daily means', async () => {
    const thermostat = await runOvernight();

    const { roomPoints } = await thermostat.sendRequest('getThermostatChart', { period: 'month' });

    assert.deepEqual(roomPoints, [
        { at: getTestTime('00:00'), value: 15 },
        { at: getTestTime('00:00', 1), value: 16.8 },
    ]);
});

test("keeps the runtime in a week's bands", async () => {
    const thermostat = await runOvernight();

    const { heating } = await thermostat.sendRequest('getThermostatChart', { period: 'week' });

    assert.equal(
        getSum(heating.intervals.map(({ startMs, endMs, intensity }) => (endMs - startMs) * intensity)),
        2 * HOUR_MS,
    );
});

test('does not count a power cut as runtime', async () => {
    const { home, thermostat } = await startVirtualThermostat();
    await home.runFor(HOUR_MS);
    home.crash();
    await home.clock.advanceBy(5 * HOUR_MS);
    await home.start();

    const { heating } = await thermostat.sendRequest('getThermostatChart', { period: 'day' });

    assert.equal(Math.round(heating.dailyRuntimes.at(-1).runtimeMs / HOUR_MS), 1);
});

test('logs every change with its cause, newest first', async () => {
    const { home, device, thermostat } = await startDeviceThermostat();
    await thermostat.startProgram();
    await device.setValue(19, 'thermostat.heatSetpointC');
    await home.runUntil(getTestTime('23:00'));
    await thermostat.sendCommand('mode', 'off', { type: 'rule', id: 'rule1' });

    const log = await thermostat.getLog();

    assert.deepEqual(
        log.map(({ type, cause }) => `${type} by ${cause.type}`),
        ['mode by rule', 'setpoints by program', 'setpoints by device', 'program by member'],
    );
});

test('logs the steps of one adjustment as one change', async () => {
    const { thermostat } = await startDeviceThermostat();

    await thermostat.sendCommand('heatSetpointC', 20.5);
    await thermostat.sendCommand('heatSetpointC', 20);

    assert.deepEqual(
        (await thermostat.getLog()).map(({ heatSetpointC }) => heatSetpointC),
        [20],
    );
});

test('logs a window pause with its contact and its length', async () => {
    const { home, thermostat } = await startDeviceThermostat();
    const contact = await home.addContact();
    await thermostat.updateSettings({ windowContactIds: [contact.id] });
    await contact.setValue(true);
    await home.runFor(10 * MINUTE_MS);
    await contact.setValue(false);
    await home.runFor(MINUTE_MS);

    const [{ contactName, durationMs }] = await thermostat.getLog();

    assert.deepEqual([contactName, durationMs], ['Bay window', 9.5 * MINUTE_MS]);
});
