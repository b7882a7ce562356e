import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@ingle/domain/durations';
import { roundToStep } from '@ingle/domain/numbers';
import { getTestTime, SETPOINT_RANGE, startClimateHome, startVirtualThermostat } from './testing/climateHome.js';

async function listRelayStates({ home, sensor }, relay, readingsC) {
    const states = [];
    for (const readingC of readingsC) {
        await sensor.setValue(readingC);
        await home.runFor(10 * MINUTE_MS);
        states.push(relay.getValue());
    }
    return states;
}

describe('control', () => {
    test('a heat pump switches at 0.4 °C either side of the setpoint', async () => {
        const fixture = await startVirtualThermostat({ equipmentType: 'heatPump', roomC: 21 });

        assert.deepEqual(await listRelayStates(fixture, fixture.heater, [20.7, 20.6, 21.3, 21.4]), [
            false,
            true,
            true,
            false,
        ]);
    });

    test('cooling switches at 0.4 °C either side of the setpoint', async () => {
        const fixture = await startVirtualThermostat({ mode: 'cool', extraRoles: ['cooler'] });

        assert.deepEqual(await listRelayStates(fixture, fixture.cooler, [24.3, 24.4, 23.7, 23.6]), [
            false,
            true,
            true,
            false,
        ]);
    });

    test('a furnace stays off and shows as idle once the setpoint is 1 °C below the room', async () => {
        const { home, heater, thermostat } = await startVirtualThermostat({ equipmentType: 'forcedAir', roomC: 20 });
        await home.runFor(2 * HOUR_MS);

        await thermostat.sendCommand('heatSetpointC', 19);
        await home.runFor(10 * MINUTE_MS);

        assert.deepEqual([heater.getValue(), thermostat.getStatus().reason.code], [false, 'idle']);
    });

    test('a deferred start says when, and happens without a report', async () => {
        const { home, heater, thermostat } = await startVirtualThermostat({ equipmentType: 'heatPump' });
        await thermostat.startCommand('mode', 'off');

        await thermostat.startCommand('mode', 'heat');
        const { code, at, isCompressor } = thermostat.getStatus().reason;
        await home.clock.advanceTo(at);

        assert.deepEqual([code, at, isCompressor], ['startDeferred', getTestTime('09:05'), true]);
        assert.equal(heater.getValue(), true);
    });

    test('a relay whose off report was lost still gets its minimum off time', async () => {
        const { home, heater, thermostat } = await startVirtualThermostat();
        heater.response = 'loseReport';

        await thermostat.startCommand('mode', 'off');
        await thermostat.startCommand('mode', 'heat');
        await home.clock.advanceBy(2 * MINUTE_MS);

        assert.equal(heater.getValue(), false);
    });

    test('a clock step does not make a reporting sensor look silent', async () => {
        const { home, thermostat } = await startVirtualThermostat({ mode: 'off' });
        await home.runFor(MINUTE_MS);

        home.clock.stepWallTime(3 * HOUR_MS);
        await home.clock.advanceBy(MINUTE_MS);

        assert.deepEqual(thermostat.listAlertReasons(), []);
    });

    test('a relay that was switched off just before it became an output gets its minimum off time', async () => {
        const { home, thermostat } = await startVirtualThermostat();
        const relay = await home.addRelay();
        await relay.setValue(true);
        await home.runFor(MINUTE_MS);
        await relay.setValue(false);

        await thermostat.updateSettings({ heaterId: relay.id });

        assert.equal(thermostat.getStatus().reason.at, getTestTime('09:04'));
    });

    test('the heater waits for a cooler that went offline while on, except for frost protection', async () => {
        const fixture = await startVirtualThermostat({ mode: 'heatCool', roomC: 28, extraRoles: ['cooler'] });
        await fixture.cooler.setOnline(false);

        assert.deepEqual(await listRelayStates(fixture, fixture.heater, [15, 15, 4]), [false, false, true]);
    });
});

describe('without a sensor', () => {
    async function measureFallbackDuty({ heatingHours, ...options }) {
        const { home, sensor, heater } = await startVirtualThermostat(options);
        await home.runFor(heatingHours * HOUR_MS);
        await sensor.setOnline(false);
        await home.runFor(DAY_MS);
        await home.restart();
        let onMinuteCount = 0;
        for (let minute = 0; minute < 600; minute += 1) {
            await home.clock.advanceBy(MINUTE_MS);
            onMinuteCount += Number(heater.getValue());
        }
        return roundToStep(onMinuteCount / 600, 0.025);
    }

    test('a radiator continues at its mean duty of the previous 24 h', async () => {
        assert.equal(await measureFallbackDuty({ equipmentType: 'radiator', heatingHours: 3 }), 0.125);
    });

    test('the duty is at most 30%', async () => {
        assert.equal(await measureFallbackDuty({ equipmentType: 'heatPump', heatingHours: 20 }), 0.3);
    });

    test('a radiator continues when the sensor does not return after a power cut of 2 days', async () => {
        const { home, sensor, thermostat } = await startVirtualThermostat();
        await home.runFor(6 * HOUR_MS);
        await home.stop();
        sensor.isOnline = false;

        await home.clock.advanceBy(2 * DAY_MS);
        await home.start();

        assert.equal(thermostat.getStatus().reason.code, 'sensorLostHeating');
    });

    test('an electric heater stays off', async () => {
        assert.equal(await measureFallbackDuty({ equipmentType: 'electric', heatingHours: 20 }), 0);
    });
});

describe('auxiliary heat', () => {
    const startHeatPump = (options) =>
        startVirtualThermostat({ equipmentType: 'heatPump', extraRoles: ['auxiliaryHeater'], ...options });

    test('starts 2 °C below the setpoint and stops near it', async () => {
        const fixture = await startHeatPump({ roomC: 20 });

        assert.deepEqual(await listRelayStates(fixture, fixture.auxiliaryHeater, [19.1, 19, 20, 20.7]), [
            false,
            true,
            true,
            false,
        ]);
    });

    test('starts after 30 min of one cycle without a rise', async () => {
        const fixture = await startHeatPump({ roomC: 20 });

        assert.deepEqual(await listRelayStates(fixture, fixture.auxiliaryHeater, [20, 20.1, 20.1, 20.1]), [
            false,
            false,
            false,
            true,
        ]);
    });

    test('does not take a clock step for 30 min without a rise', async () => {
        const { home, auxiliaryHeater } = await startHeatPump({ roomC: 20 });

        home.clock.stepWallTime(HOUR_MS);
        await home.runFor(MINUTE_MS);

        assert.equal(auxiliaryHeater.getValue(), false);
    });

    test('never starts for preheat', async () => {
        const { home, sensor, thermostat, heater, auxiliaryHeater } = await startHeatPump({ roomC: 21 });
        await thermostat.startProgram({ isPreheatEnabled: true });
        await home.runUntil(getTestTime('23:00'));

        await sensor.setValue(18);
        await home.runUntil(getTestTime('06:59', 1));

        assert.equal(heater.getValue(), true);
        assert.deepEqual(auxiliaryHeater.changes, []);
    });

    test('runs alone in mode emergencyHeat', async () => {
        const { heater, auxiliaryHeater } = await startHeatPump({ mode: 'emergencyHeat', roomC: 20 });

        assert.deepEqual([heater.getValue(), auxiliaryHeater.getValue()], [false, true]);
    });
});

describe('boiler with radiator valves', () => {
    async function startBoiler() {
        const home = await startClimateHome();
        const addValve = () =>
            home.addDeviceThermostat({ heatSetpointC: SETPOINT_RANGE }, { 'temperature.celsius': 22 });
        const valves = [await addValve(), await addValve()];
        const relay = await home.addRelay();
        const boiler = await home.addVirtualThermostat(
            { demandThermostatIds: valves.map(({ device }) => device.id), heaterId: relay.id },
            'boiler',
        );
        const setRoomC = (index, roomC) => valves[index].device.setValue(roomC, 'temperature.celsius');
        return { home, valves, relay, boiler, setRoomC };
    }

    test('runs while any valve needs heat, for at least its minimum on time', async () => {
        const { home, relay, setRoomC } = await startBoiler();

        await setRoomC(0, 19);
        await setRoomC(1, 19);
        await setRoomC(0, 22);
        await home.runFor(MINUTE_MS);
        await setRoomC(1, 22);
        await home.runFor(HOUR_MS);

        assert.deepEqual(
            relay.changes.map(({ at, value }) => [at / MINUTE_MS, value]),
            [
                [0, true],
                [3, false],
            ],
        );
    });

    test('does not run for a paused valve', async () => {
        const { home, valves, relay, setRoomC } = await startBoiler();
        const contact = await home.addContact();
        await valves[0].thermostat.updateSettings({ windowContactIds: [contact.id] });
        await contact.setValue(true);
        await home.runFor(MINUTE_MS);

        await setRoomC(0, 15);

        assert.equal(relay.getValue(), false);
    });

    test("runs for a valve's frost protection, also in mode off", async () => {
        const { valves, relay, boiler, setRoomC } = await startBoiler();
        await valves[0].thermostat.sendCommand('mode', 'off');
        await boiler.sendCommand('mode', 'off');

        await setRoomC(0, 4);

        assert.equal(relay.getValue(), true);
    });

    test('stops for a valve that falls silent while it needs heat', async () => {
        const { home, valves, relay, setRoomC } = await startBoiler();
        await setRoomC(0, 19);

        valves[0].device.isSilent = true;
        await home.runFor(2 * HOUR_MS);

        assert.equal(relay.getValue(), false);
    });
});
