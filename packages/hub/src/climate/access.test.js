import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@ingle/domain/durations';
import { getTestTime, startVirtualThermostat } from './testing/climateHome.js';

const REQUESTS = {
    setThermostatHold: { end: { type: 'indefinite' } },
    setThermostatOffTimer: { minutes: 30 },
    updateThermostatProgram: { isPreheatEnabled: true },
    updateThermostatPreset: { preset: 'home', setpoints: { heatSetpointC: 20, coolSetpointC: 25 } },
    setThermostatVacation: { vacation: null },
    getThermostatChart: { period: 'day' },
    getThermostatLog: {},
    getUpcomingThermostatChanges: {},
    updateThermostatSettings: { settings: { isFrostProtectionEnabled: false } },
};

async function connectMember(grant) {
    const fixture = await startVirtualThermostat();
    const { home, thermostat } = fixture;
    await thermostat.startProgram({ isPreheatEnabled: true });
    const member = await home.connectMember({
        accessMode: 'resources',
        resourceIds: [thermostat.id],
        canControl: true,
        ...grant,
    });
    return { ...fixture, member };
}

async function listAllowedRequests({ member, thermostat: { id } }) {
    const methods = Object.keys(REQUESTS);
    const results = await Promise.allSettled(
        methods.map((method) => member.sendRequest(method, { resourceId: id, resourceIds: [id], ...REQUESTS[method] })),
    );
    return methods.filter((_, index) => results[index].status === 'fulfilled');
}

test('a member who controls the whole network may change everything but the settings', async () => {
    const allowedMethods = await listAllowedRequests(await connectMember({ accessMode: 'all' }));

    assert.deepEqual(
        allowedMethods,
        Object.keys(REQUESTS).filter((method) => method !== 'updateThermostatSettings'),
    );
});

test('a view-only member may only read', async () => {
    const allowedMethods = await listAllowedRequests(await connectMember({ accessMode: 'all', canControl: false }));

    assert.deepEqual(allowedMethods, ['getThermostatChart', 'getThermostatLog', 'getUpcomingThermostatChanges']);
});

test('a partial grant allows only a hold and the off timer', async () => {
    assert.deepEqual(await listAllowedRequests(await connectMember()), ['setThermostatHold', 'setThermostatOffTimer']);
});

test('a grant without the thermostat allows no request and shows nothing of it', async () => {
    const fixture = await connectMember({ resourceIds: [] });

    assert.deepEqual(await listAllowedRequests(fixture), []);
    assert.deepEqual(fixture.member.listItems('thermostats'), []);
});

test('a partial grant receives no program, vacation, preheat time or other device', async () => {
    const { home, member, thermostat, sensor, heater } = await connectMember();
    const contact = await home.addContact();
    await thermostat.updateSettings({ windowContactIds: [contact.id] });
    await home.runUntil(getTestTime('06:30', 1));
    await contact.setValue(true);
    await home.runFor(2 * MINUTE_MS);
    await heater.setOnline(false);

    const receivedText = JSON.stringify(member.events);

    assert.match(receivedText, /windowOpen/);
    for (const hiddenText of [
        'transitions',
        'vacation',
        'preheat',
        'Bay window',
        'Relay',
        contact.id,
        sensor.id,
        heater.id,
    ]) {
        assert.ok(!receivedText.includes(hiddenText), `The member received ${hiddenText}`);
    }
});

test("a member who is granted only an output does not learn its thermostat's name", async () => {
    const { home, heater } = await startVirtualThermostat();
    const member = await home.connectMember({ accessMode: 'resources', resourceIds: [heater.id], canControl: true });

    const result = await member.executeCommand({ resourceId: heater.id, capability: 'onOff', value: false });

    assert.deepEqual(result, { status: 'failed', errorCode: 'OUTPUT_IN_USE', details: {} });
});
