import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@ingle/domain/durations';
import { getTestTime, startDeviceThermostat, startVirtualThermostat } from './testing/climateHome.js';

const SETPOINT_PATH = 'thermostat.heatSetpointC';
const TEMPERATURE_PATH = 'temperature.celsius';

describe('preheat', () => {
    /** Returns a thermostat at midnight, at Sleep 18 °C until Home 21 °C at 07:00. */
    async function startNight({ roomC = 18, ...settings } = {}) {
        const fixture = await startDeviceThermostat(undefined, { [TEMPERATURE_PATH]: 21 });
        await fixture.thermostat.updateSettings(settings);
        await fixture.thermostat.startProgram({ isPreheatEnabled: true });
        await fixture.home.runUntil(getTestTime('00:00', 1));
        await fixture.device.setValue(roomC, TEMPERATURE_PATH);
        return fixture;
    }

    async function measureLeadMinutes({ home, thermostat }, dayOffset = 1) {
        await home.runUntil(getTestTime('07:00', dayOffset));
        const { at, arrivalAt } = (await thermostat.getLog()).find(({ type }) => type === 'preheat');
        return Math.round((arrivalAt - at) / MINUTE_MS);
    }

    test('writes the next setpoint early and leaves the requested one', async () => {
        const { home, device, thermostat } = await startNight();

        await home.runUntil(getTestTime('06:30', 1));

        assert.equal(device.getValue(SETPOINT_PATH), 21);
        assert.equal(thermostat.getState().heatSetpointC, 18);
    });

    test('starts 30 min earlier after a morning on which the room was 30 min late, also after a restart', async () => {
        const fixture = await startNight();
        const { home, device } = fixture;
        const firstLeadMinutes = await measureLeadMinutes(fixture);
        await home.runFor(30 * MINUTE_MS);
        await device.setValue(20.8, TEMPERATURE_PATH);

        await home.runUntil(getTestTime('00:00', 2));
        await device.setValue(18, TEMPERATURE_PATH);
        await home.restart();

        assert.equal(await measureLeadMinutes(fixture, 2), firstLeadMinutes + 30);
    });

    for (const [equipmentType, hourCount] of [
        ['radiator', 3],
        ['underfloor', 6],
    ]) {
        test(`starts at most ${hourCount} h early for ${equipmentType}`, async () => {
            assert.equal(await measureLeadMinutes(await startNight({ equipmentType, roomC: 8 })), hourCount * 60);
        });
    }

    test('cools early in mode cool', async () => {
        const { home, device, thermostat } = await startNight({ roomC: 25 });
        await thermostat.sendCommand('mode', 'cool');

        await home.runUntil(getTestTime('06:45', 1));

        assert.equal(device.getValue('thermostat.coolSetpointC'), 24);
    });

    test("ramps a heat pump's setpoint within 1 °C of the room", async () => {
        const { home, device } = await startNight({ equipmentType: 'heatPump', roomC: 18.3 });

        await home.runUntil(getTestTime('06:00', 1));
        assert.equal(device.getValue(SETPOINT_PATH), 19);
        await device.setValue(19.5, TEMPERATURE_PATH);

        assert.equal(device.getValue(SETPOINT_PATH), 20.5);
    });
});

describe('room sensor', () => {
    async function startFollowingSensor(sensorC) {
        const fixture = await startDeviceThermostat();
        const sensor = await fixture.home.addSensor(sensorC);
        await fixture.thermostat.updateSettings({ temperatureSensorIds: [sensor.id] });
        return { ...fixture, sensor };
    }

    test("offsets the written setpoint by the device's error, and shows the requested one", async () => {
        const { device, thermostat } = await startFollowingSensor(18);

        assert.equal(device.getValue(SETPOINT_PATH), 23);
        assert.equal(thermostat.getState().heatSetpointC, 21);
    });

    test('offsets by at most 4 °C', async () => {
        const { device } = await startFollowingSensor(12);

        assert.equal(device.getValue(SETPOINT_PATH), 25);
    });

    test('changes the offset at most every 15 min', async () => {
        const { home, device, sensor } = await startFollowingSensor(18);

        await sensor.setValue(19);
        await home.runFor(14 * MINUTE_MS);
        assert.equal(device.getValue(SETPOINT_PATH), 23);
        await home.runFor(MINUTE_MS);

        assert.equal(device.getValue(SETPOINT_PATH), 22);
    });

    test('leaves out a sensor that has been silent for 2 h, until it repeats its value', async () => {
        const { home, sensor, thermostat } = await startFollowingSensor(18);
        sensor.isSilent = true;

        await home.runFor(2 * HOUR_MS);
        assert.equal(thermostat.getStatus().roomTemperatureC, 20);
        await sensor.reportState();

        assert.equal(thermostat.getStatus().roomTemperatureC, 18);
    });

    test("averages a virtual thermostat's sensors, without one that is offline", async () => {
        const { home, sensor, thermostat } = await startVirtualThermostat({ roomC: 18 });
        const secondSensor = await home.addSensor(20);

        await thermostat.updateSettings({ temperatureSensorIds: [sensor.id, secondSensor.id] });
        assert.equal(thermostat.getStatus().roomTemperatureC, 19);
        await sensor.setOnline(false);

        assert.equal(thermostat.getStatus().roomTemperatureC, 20);
    });
});

async function startWithOpenWindow(openSeconds) {
    const fixture = await startDeviceThermostat();
    const contact = await fixture.home.addContact();
    await fixture.thermostat.updateSettings({ windowContactIds: [contact.id] });
    await contact.setValue(true);
    await fixture.home.runFor(openSeconds * SECOND_MS);
    return { ...fixture, contact };
}

describe('window', () => {
    test('pauses after 60 s and keeps the requested mode', async () => {
        const { home, device, thermostat } = await startWithOpenWindow(59);
        assert.equal(device.getValue('thermostat.mode'), 'heat');

        await home.runFor(SECOND_MS);

        assert.equal(device.getValue('thermostat.mode'), 'off');
        assert.equal(thermostat.getState().mode, 'heat');
        assert.deepEqual(thermostat.getStatus().reason, { code: 'windowOpen', resourceNames: ['Bay window'] });
    });

    const CLOSINGS = {
        closes: (contact) => contact.setValue(false),
        'goes offline': (contact) => contact.setOnline(false),
    };
    for (const [event, closeContact] of Object.entries(CLOSINGS)) {
        test(`resumes 30 s after the contact ${event}`, async () => {
            const { home, device, contact } = await startWithOpenWindow(90);

            await closeContact(contact);
            await home.runFor(29 * SECOND_MS);
            assert.equal(device.getValue('thermostat.mode'), 'off');
            await home.runFor(SECOND_MS);

            assert.equal(device.getValue('thermostat.mode'), 'heat');
        });
    }

    test('resumes 30 s after the open contact is removed', async () => {
        const { home, device, contact } = await startWithOpenWindow(90);

        await home.owner.sendRequest('removeDevice', { deviceId: contact.deviceId });
        await home.runFor(30 * SECOND_MS);

        assert.equal(device.getValue('thermostat.mode'), 'heat');
    });

    test('stays off when mode off is chosen during the pause', async () => {
        const { home, device, thermostat, contact } = await startWithOpenWindow(90);

        await thermostat.sendCommand('mode', 'off');
        await contact.setValue(false);
        await home.runFor(MINUTE_MS);

        assert.equal(device.getValue('thermostat.mode'), 'off');
    });
});

describe('frost protection', () => {
    test('heats a paused device to 7 °C and raises an alert', async () => {
        const { device, thermostat } = await startWithOpenWindow(90);

        await device.setValue(4.9, TEMPERATURE_PATH);

        assert.deepEqual(device.listWrites().slice(1), [
            ['mode', 'heat'],
            ['heatSetpointC', 7],
        ]);
        assert.ok(thermostat.listAlertReasons().includes('frost'));
    });

    test('runs the heater of a virtual thermostat in mode off from below 5 °C until 7 °C', async () => {
        const { home, sensor, heater } = await startVirtualThermostat({ mode: 'off' });
        const heaterStates = [];

        for (const roomC of [5, 4.9, 6.9, 7]) {
            await sensor.setValue(roomC);
            await home.runFor(10 * MINUTE_MS);
            heaterStates.push(heater.getValue());
        }

        assert.deepEqual(heaterStates, [false, true, true, false]);
    });

    test('continues at the fallback duty when the sensor is lost during the frost', async () => {
        const { home, sensor, thermostat } = await startVirtualThermostat({ mode: 'off', roomC: 2 });
        await home.runFor(6 * HOUR_MS);

        await sensor.setOnline(false);

        assert.equal(thermostat.getStatus().reason.code, 'sensorLostHeating');
    });

    for (const [equipmentType, isHeaterOn] of [
        ['radiator', true],
        ['electric', false],
    ]) {
        test(`${isHeaterOn ? 'runs' : 'does not run'} equipment type ${equipmentType} while its fan is offline`, async () => {
            const options = { equipmentType, mode: 'off', extraRoles: ['fan'] };
            const { sensor, heater, fan } = await startVirtualThermostat(options);
            await fan.setOnline(false);

            await sensor.setValue(2);

            assert.equal(heater.getValue(), isHeaterOn);
        });
    }

    test('does not lower a higher setpoint', async () => {
        const { device } = await startDeviceThermostat(undefined, { [TEMPERATURE_PATH]: 3 });

        assert.deepEqual(device.commands, []);
    });

    test('can be turned off', async () => {
        const { heater } = await startVirtualThermostat({ mode: 'off', roomC: 2, isFrostProtectionEnabled: false });

        assert.equal(heater.getValue(), false);
    });
});
