import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { SECOND_MS } from '@ingle/domain/durations';
import { convertToCelsius } from '@ingle/domain/temperature';
import { getTestTime, SETPOINT_RANGE, startDeviceThermostat } from './testing/climateHome.js';

const VALVE_WITHOUT_OFF = { heatSetpointC: SETPOINT_RANGE };
const SHARED_RANGE = { ...SETPOINT_RANGE, isShared: true };
const SINGLE_SETPOINT = {
    heatSetpointC: SHARED_RANGE,
    coolSetpointC: SHARED_RANGE,
    mode: { values: ['off', 'heat', 'cool'] },
};

describe('modes', () => {
    test('takes over a new device as it is, without writing to it', async () => {
        const { device, thermostat } = await startDeviceThermostat(undefined, { 'thermostat.heatSetpointC': 19.5 });

        assert.deepEqual(thermostat.getState(), {
            mode: 'heat',
            heatSetpointC: 19.5,
            coolSetpointC: 24,
            preset: 'manual',
        });
        assert.deepEqual(device.commands, []);
    });

    test('rejects a mode that the device does not have', async () => {
        const { thermostat } = await startDeviceThermostat();

        assert.equal((await thermostat.sendCommand('mode', 'dry')).errorCode, 'INVALID_VALUE');
    });

    test('turns off a device without mode off by its minimum setpoint, and restores the setpoint', async () => {
        const { device, thermostat } = await startDeviceThermostat(VALVE_WITHOUT_OFF);

        await thermostat.sendCommand('mode', 'off');
        assert.equal(thermostat.getState().heatSetpointC, 21);
        await thermostat.sendCommand('mode', 'heat');

        assert.deepEqual(device.listWrites(), [
            ['heatSetpointC', 5],
            ['heatSetpointC', 21],
        ]);
    });

    test('turns a device without mode off back on when its dial is turned up', async () => {
        const { device, thermostat } = await startDeviceThermostat(VALVE_WITHOUT_OFF);
        await thermostat.sendCommand('mode', 'off');

        await device.setValue(19, 'thermostat.heatSetpointC');

        assert.deepEqual(thermostat.getState(), { mode: 'heat', heatSetpointC: 19, preset: 'manual' });
    });

    test('leaves the setpoint to the device in mode deviceProgram', async () => {
        const { home, device, thermostat } = await startDeviceThermostat({
            heatSetpointC: SETPOINT_RANGE,
            mode: { values: ['heat', 'deviceProgram'] },
        });
        await thermostat.startProgram();
        await thermostat.sendCommand('mode', 'deviceProgram');

        await device.setValue(23, 'thermostat.heatSetpointC');
        await home.runUntil(getTestTime('23:00'));

        assert.deepEqual(device.listWrites(), [['mode', 'deviceProgram']]);
    });
});

describe('setpoints', () => {
    test('keeps a setpoint set in mode off, without changing the mode, until the mode changes', async () => {
        const { device, thermostat } = await startDeviceThermostat(undefined, { 'thermostat.mode': 'off' });

        await thermostat.sendCommand('heatSetpointC', 19);
        assert.equal(thermostat.getState().mode, 'off');
        await thermostat.sendCommand('mode', 'heat');

        assert.deepEqual(device.listWrites(), [
            ['mode', 'heat'],
            ['heatSetpointC', 19],
        ]);
    });

    test('gives a device with one setpoint the one for its mode', async () => {
        const { device, thermostat } = await startDeviceThermostat(SINGLE_SETPOINT);

        await thermostat.sendCommand('coolSetpointC', 26);
        await thermostat.sendCommand('mode', 'cool');
        await thermostat.sendCommand('mode', 'heat');

        assert.deepEqual(device.listWrites(), [
            ['mode', 'cool'],
            ['coolSetpointC', 26],
            ['mode', 'heat'],
            ['heatSetpointC', 21],
        ]);
    });

    test('rejects a value out of range with the range', async () => {
        const { thermostat } = await startDeviceThermostat();

        const result = await thermostat.sendCommand('heatSetpointC', 36);

        assert.deepEqual(result, { status: 'failed', errorCode: 'VALUE_OUT_OF_RANGE', details: { min: 5, max: 35 } });
    });

    test('raising the heat setpoint first pushes the cool setpoint 2 °C above it', async () => {
        const { device, thermostat } = await startDeviceThermostat();

        await thermostat.sendCommand('heatSetpointC', 25);

        assert.deepEqual(device.listWrites(), [
            ['coolSetpointC', 27],
            ['heatSetpointC', 25],
        ]);
    });

    test('lowering the cool setpoint first pushes the heat setpoint 2 °C below it', async () => {
        const { device, thermostat } = await startDeviceThermostat();

        await thermostat.sendCommand('coolSetpointC', 20);

        assert.deepEqual(device.listWrites(), [
            ['heatSetpointC', 18],
            ['coolSetpointC', 20],
        ]);
    });

    test('reads back every whole °F from 45 to 95 unchanged on a device with 0.5 °C steps', async () => {
        const { device, thermostat } = await startDeviceThermostat();

        for (let degrees = 45; degrees <= 95; degrees += 1) {
            await thermostat.sendCommand('heatSetpointC', convertToCelsius(degrees, 'F'));
            await device.reportState();

            assert.equal(thermostat.getState().heatSetpointC, convertToCelsius(degrees, 'F'));
            assert.equal(device.getValue('thermostat.heatSetpointC') % 0.5, 0);
        }
    });
});

describe('presets', () => {
    for (const [preset, heatSetpointC, coolSetpointC] of [
        ['home', 21, 24],
        ['sleep', 18, 25],
        ['away', 16, 28],
    ]) {
        test(`a scene sets ${preset} to ${heatSetpointC}/${coolSetpointC} °C`, async () => {
            const { thermostat } = await startDeviceThermostat();

            await thermostat.sendCommand('preset', preset, { type: 'scene', id: 'scene1' });

            assert.deepEqual(thermostat.getState(), { mode: 'heat', preset, heatSetpointC, coolSetpointC });
        });
    }

    test('applies an edit of the preset in force at once', async () => {
        const { home, device, thermostat } = await startDeviceThermostat();
        await thermostat.sendCommand('preset', 'away');

        await thermostat.sendRequest('updateThermostatPreset', {
            preset: 'away',
            setpoints: { heatSetpointC: 14, coolSetpointC: 30 },
        });
        await home.runFor(SECOND_MS);

        assert.equal(device.getValue('thermostat.heatSetpointC'), 14);
    });

    test('rejects a preset whose setpoints are less than 2 °C apart', async () => {
        const { thermostat } = await startDeviceThermostat();
        const params = { preset: 'home', setpoints: { heatSetpointC: 22, coolSetpointC: 23 } };

        await assert.rejects(thermostat.sendRequest('updateThermostatPreset', params), { code: 'INVALID_REQUEST' });
    });
});
