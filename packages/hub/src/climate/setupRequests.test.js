import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@ingle/domain/durations';
import { getTestTime, startClimateHome, startVirtualThermostat } from './testing/climateHome.js';

async function startWithParts(hubOptions) {
    const home = await startClimateHome(hubOptions);
    const [sensor, relay] = [await home.addSensor(), await home.addRelay()];
    return { home, sensor, relay, settings: { temperatureSensorIds: [sensor.id], heaterId: relay.id } };
}

test('a virtual thermostat reserves no device slot', async () => {
    const calls = [];
    const { home, settings } = await startWithParts({ cloud: { callFunction: async (name) => calls.push(name) } });
    calls.length = 0;

    await home.addVirtualThermostat(settings);

    assert.deepEqual(calls, []);
});

test('an embedded hub refuses a virtual thermostat', async () => {
    const { home, settings } = await startWithParts({ kind: 'embedded' });

    await assert.rejects(home.addVirtualThermostat(settings), { code: 'GATEWAY_REQUIRED' });
});

const INVALID_CHANGES = {
    'no sensor': () => ({ temperatureSensorIds: [] }),
    'no output': () => ({ heaterId: null }),
    'a sensor as an output': ({ sensor }) => ({ heaterId: sensor.id }),
    'a relay as a sensor': ({ relay }) => ({ temperatureSensorIds: [relay.id] }),
    'one relay as heater and cooler': ({ relay }) => ({ coolerId: relay.id }),
};

for (const [description, getChanges] of Object.entries(INVALID_CHANGES)) {
    test(`rejects ${description}`, async () => {
        const parts = await startWithParts();

        await assert.rejects(parts.home.addVirtualThermostat({ ...parts.settings, ...getChanges(parts) }), {
            code: 'INVALID_THERMOSTAT_SETTINGS',
        });
    });
}

test('gives an output to only one of two simultaneous requests', async () => {
    const { home, settings } = await startWithParts();

    const [first, second] = await Promise.allSettled([
        home.addVirtualThermostat(settings),
        home.addVirtualThermostat(settings),
    ]);

    assert.deepEqual([first.status, second.reason.code], ['fulfilled', 'OUTPUT_IN_USE']);
});

test('offers the modes that its outputs allow', async () => {
    const { home, thermostat } = await startVirtualThermostat({ extraRoles: ['cooler', 'fan'] });

    const { values } = home.owner.getItem('resources', thermostat.id).constraints.thermostat.mode;

    assert.deepEqual(values, ['off', 'heat', 'cool', 'heatCool', 'fanOnly']);
});

test('turns off a heater that is replaced, and runs the new one', async () => {
    const { home, heater, thermostat } = await startVirtualThermostat();
    const newHeater = await home.addRelay();

    await thermostat.updateSettings({ heaterId: newHeater.id });

    assert.deepEqual([heater.getValue(), newHeater.getValue()], [false, true]);
});

test('turns off a heater that was replaced while offline when it reconnects, also after a restart', async () => {
    const { home, heater, thermostat } = await startVirtualThermostat();
    await heater.setOnline(false);
    await thermostat.updateSettings({ heaterId: (await home.addRelay()).id });
    await home.restart();

    await heater.setOnline(true);

    assert.equal(heater.getValue(), false);
});

test('repeats the off command that a replaced heater missed', async () => {
    const { home, heater, thermostat } = await startVirtualThermostat();
    heater.response = 'ignore';
    await thermostat.updateSettings({ heaterId: (await home.addRelay()).id });

    heater.response = 'confirm';
    await home.runFor(MINUTE_MS);

    assert.equal(heater.getValue(), false);
});

test('accepts a direct command to a replaced heater once it has confirmed off', async () => {
    const { home, heater, thermostat } = await startVirtualThermostat();
    await thermostat.updateSettings({ heaterId: (await home.addRelay()).id });

    await home.owner.executeCommand({ resourceId: heater.id, capability: 'onOff', value: true });
    await home.runFor(10 * MINUTE_MS);

    assert.equal(heater.getValue(), true);
});

for (const [mode, removedRole, expectedMode] of [
    ['heatCool', 'cooler', 'heat'],
    ['heatCool', 'heater', 'cool'],
    ['emergencyHeat', 'auxiliaryHeater', 'heat'],
    ['cool', 'cooler', 'off'],
]) {
    test(`changes from mode ${mode} to ${expectedMode} when its ${removedRole} is removed`, async () => {
        const extraRoles = ['cooler', 'auxiliaryHeater'];
        const { home, relays, thermostat } = await startVirtualThermostat({ mode, extraRoles });

        await home.owner.sendRequest('removeDevice', { deviceId: relays[removedRole].deviceId });

        assert.equal(thermostat.getState().mode, expectedMode);
    });
}

test('heats after an off timer when its cooler was removed in the meantime', async () => {
    const options = { mode: 'heatCool', extraRoles: ['cooler'] };
    const { home, heater, cooler, thermostat } = await startVirtualThermostat(options);
    await thermostat.startProgram();
    await thermostat.sendRequest('setThermostatOffTimer', { minutes: 1 });
    await home.runFor(MINUTE_MS);

    await home.owner.sendRequest('removeDevice', { deviceId: cooler.deviceId });
    await home.runUntil(getTestTime('22:30'));

    assert.deepEqual([thermostat.getState().mode, heater.getValue()], ['heat', true]);
});

test('says why it has stopped after its only output is removed, also after a restart', async () => {
    const { home, heater, thermostat } = await startVirtualThermostat();

    await home.owner.sendRequest('removeDevice', { deviceId: heater.deviceId });
    await home.restart();

    assert.equal(thermostat.getStatus().reason.code, 'outputMissing');
});

for (const removedName of ['thermostat', 'heater']) {
    test(`refuses to remove the ${removedName} while the heater has not confirmed off, unless forced`, async () => {
        const fixture = await startVirtualThermostat();
        const { owner } = fixture.home;
        const { id, deviceId } = fixture[removedName];
        await fixture.heater.setOnline(false);

        await assert.rejects(owner.sendRequest('removeDevice', { deviceId }), { code: 'OUTPUT_STILL_ON' });
        await owner.sendRequest('removeDevice', { deviceId, isForced: true });

        assert.equal(owner.getItem('resources', id), undefined);
    });
}
