import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@ingle/domain/durations';
import { startClimateHome, startVirtualThermostat } from './testing/climateHome.js';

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

test('keeps heating when its cooler is removed in mode heatCool', async () => {
    const { home, heater, cooler, thermostat } = await startVirtualThermostat({
        mode: 'heatCool',
        extraRoles: ['cooler'],
    });

    await home.owner.sendRequest('removeDevice', { deviceId: cooler.deviceId });
    await home.runFor(5 * MINUTE_MS);

    assert.deepEqual([thermostat.getState().mode, heater.getValue()], ['heat', true]);
});

test('says why it has stopped after its only output is removed, also after a restart', async () => {
    const { home, heater, thermostat } = await startVirtualThermostat();

    await home.owner.sendRequest('removeDevice', { deviceId: heater.deviceId });
    await home.restart();

    assert.equal(thermostat.getStatus().reason.code, 'outputMissing');
});

test('refuses its removal while an output has not confirmed off, unless forced', async () => {
    const { home, heater, thermostat } = await startVirtualThermostat();
    const { deviceId } = thermostat;
    await heater.setOnline(false);

    await assert.rejects(home.owner.sendRequest('removeDevice', { deviceId }), { code: 'OUTPUT_STILL_ON' });
    await home.owner.sendRequest('removeDevice', { deviceId, isForced: true });

    assert.equal(thermostat.getStatus(), undefined);
});
