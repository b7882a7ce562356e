import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS, SECOND_MS } from '@ingle/domain/durations';
import { getTestTime, startDeviceThermostat } from './testing/climateHome.js';

const SETPOINT_PATH = 'thermostat.heatSetpointC';

test('writes the setpoint only after the device has answered the mode', async () => {
    const { home, device, thermostat } = await startDeviceThermostat(undefined, { 'thermostat.mode': 'off' });
    await thermostat.sendCommand('heatSetpointC', 19);
    device.response = 'ignore';

    thermostat.startCommand('mode', 'heat');
    await home.clock.advanceBy(5 * SECOND_MS);
    assert.deepEqual(device.listWrites(), [['mode', 'heat']]);
    await device.setValue('heat', 'thermostat.mode');

    assert.deepEqual(device.listWrites().at(-1), ['heatSetpointC', 19]);
});

test('sends the first step at once and collapses those within 1 s to the last', async () => {
    const { home, device, thermostat } = await startDeviceThermostat();

    const results = Promise.all([20.5, 20, 19.5, 19].map((value) => thermostat.startCommand('heatSetpointC', value)));
    await home.runFor(SECOND_MS);

    assert.deepEqual(
        device.commands.map(({ value }) => value),
        [20.5, 19],
    );
    assert.ok((await results).every(({ status }) => status === 'confirmed'));
});

test('shows a value as pending until the device confirms it', async () => {
    const { home, device, thermostat } = await startDeviceThermostat();
    device.response = 'ignore';

    const result = thermostat.startCommand('heatSetpointC', 19);
    await home.runFor(SECOND_MS);
    assert.equal(thermostat.getStatus().writeStatus, 'pending');
    await device.setValue(19, SETPOINT_PATH);

    assert.equal((await result).status, 'confirmed');
    assert.equal(thermostat.getStatus().writeStatus, 'confirmed');
});

test('reverts a value that the device refuses, with an error', async () => {
    const { device, thermostat } = await startDeviceThermostat();
    await thermostat.startProgram();
    device.response = 'refuse';

    const result = await thermostat.sendCommand('heatSetpointC', 19);

    assert.equal(result.errorCode, 'DEVICE_REFUSED');
    assert.equal(thermostat.getState().heatSetpointC, 21);
    assert.equal(thermostat.getConfiguration().hold, null);
});

test('reverts a refused mode although a scene changed the preset at the same time', async () => {
    const { device, thermostat } = await startDeviceThermostat();
    device.response = 'refuse';

    await Promise.all([thermostat.startCommand('mode', 'cool'), thermostat.startCommand('preset', 'home')]);

    assert.deepEqual([thermostat.getState().mode, thermostat.getState().preset], ['heat', 'home']);
});

test('replaces a queued write when the user returns to the reported value', async () => {
    const { device, thermostat } = await startDeviceThermostat();
    device.response = 'queue';

    await thermostat.sendCommand('heatSetpointC', 19);
    await thermostat.sendCommand('heatSetpointC', 21);

    assert.deepEqual(device.listWrites().at(-1), ['heatSetpointC', 21]);
});

test('does not take a repeated report of the old value for a manual change', async () => {
    const { device, thermostat } = await startDeviceThermostat();
    device.response = 'queue';
    await thermostat.sendCommand('heatSetpointC', 19);

    await device.reportState();

    assert.equal(thermostat.getState().heatSetpointC, 19);
});

test('does not take a late confirmation of an earlier write for a manual change', async () => {
    const { home, device, thermostat } = await startDeviceThermostat();
    device.response = 'queue';
    await thermostat.sendCommand('heatSetpointC', 19);
    await thermostat.sendCommand('heatSetpointC', 17);
    await home.restart();

    await device.setValue(19, SETPOINT_PATH);

    assert.equal(thermostat.getState().heatSetpointC, 17);
});

test('takes a turn of the dial to a value that was written earlier for a manual change', async () => {
    const { device, thermostat } = await startDeviceThermostat();
    await thermostat.sendCommand('heatSetpointC', 19);
    await thermostat.sendCommand('heatSetpointC', 17);

    await device.setValue(19, SETPOINT_PATH);

    assert.equal(thermostat.getState().heatSetpointC, 19);
});

for (const [description, reportedC] of [
    ['minimum', 5],
    ['own frost setpoint', 7],
]) {
    test(`keeps the setpoint when a device reports its ${description} while off`, async () => {
        const { device, thermostat } = await startDeviceThermostat();
        await device.setValue('off', 'thermostat.mode');

        await device.setValue(reportedC, SETPOINT_PATH);

        assert.equal(thermostat.getState().heatSetpointC, 21);
    });
}

test('overwrites the setpoint that a device restores just after the hub has changed its mode', async () => {
    const { home, device, thermostat } = await startDeviceThermostat(undefined, { 'thermostat.mode': 'off' });
    await thermostat.sendCommand('heatSetpointC', 19);
    await thermostat.sendCommand('mode', 'heat');

    await device.setValue(16, SETPOINT_PATH);
    await home.runFor(SECOND_MS);

    assert.equal(device.getValue(SETPOINT_PATH), 19);
});

test('takes the mode and the setpoint from a dial that turns the device on', async () => {
    const { device, thermostat } = await startDeviceThermostat(undefined, { 'thermostat.mode': 'off' });

    await device.setValue('heat', 'thermostat.mode');
    await device.setValue(16, SETPOINT_PATH);

    assert.deepEqual([thermostat.getState().mode, thermostat.getState().heatSetpointC], ['heat', 16]);
});

test('rejects a command to an offline device and changes nothing', async () => {
    const { device, thermostat } = await startDeviceThermostat();
    await device.setOnline(false);

    assert.equal((await thermostat.sendCommand('heatSetpointC', 19)).errorCode, 'DEVICE_OFFLINE');
    await device.setOnline(true);

    assert.deepEqual(device.commands, []);
});

test('repeats an unconfirmed write when the device reconnects', async () => {
    const { home, device, thermostat } = await startDeviceThermostat();
    device.response = 'ignore';
    const result = thermostat.startCommand('heatSetpointC', 19);
    await home.runFor(MINUTE_MS);
    assert.equal((await result).status, 'unconfirmed');

    await device.setOnline(false);
    device.response = 'confirm';
    await device.setOnline(true);

    assert.equal(device.getValue(SETPOINT_PATH), 19);
});

test('gives a reconnecting device the transition that it missed', async () => {
    const { home, device, thermostat } = await startDeviceThermostat();
    await thermostat.startProgram();
    await device.setOnline(false);
    await device.setValue(20, SETPOINT_PATH);
    await home.runUntil(getTestTime('23:00'));

    await device.setOnline(true);

    assert.deepEqual(device.listWrites(), [
        ['coolSetpointC', 25],
        ['heatSetpointC', 18],
    ]);
});

test('keeps what was set at the device while it was offline and missed nothing', async () => {
    const { device, thermostat } = await startDeviceThermostat();
    await device.setOnline(false);
    await device.setValue(17, SETPOINT_PATH);

    await device.setOnline(true);

    assert.equal(thermostat.getState().heatSetpointC, 17);
    assert.deepEqual(device.commands, []);
});
