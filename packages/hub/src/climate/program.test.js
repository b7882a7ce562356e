import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@ingle/domain/durations';
import { createRule, createSchedule } from '@ingle/domain/rules/testing/ruleBuilders';
import { createRulesFeature } from '../rules/rulesFeature.js';
import { getTestTime, startDeviceThermostat } from './testing/climateHome.js';

const RULE_CAUSE = { type: 'rule', id: 'rule1' };
const VACATION = { startsAt: getTestTime('12:00'), endsAt: getTestTime('12:00', 2), preset: 'away' };

async function startProgrammedThermostat(programFields) {
    const fixture = await startDeviceThermostat(undefined, {}, { extraFeatures: [createRulesFeature] });
    const { home, device, thermostat } = fixture;
    await thermostat.startProgram(programFields);
    const getWrittenC = () => device.getValue('thermostat.heatSetpointC');

    return {
        ...fixture,
        getWrittenC,
        async getWrittenCAt(time, dayOffset) {
            await home.runUntil(getTestTime(time, dayOffset));
            return getWrittenC();
        },
        async stayDownUntil(time, dayOffset) {
            await home.stop();
            await home.clock.advanceTo(getTestTime(time, dayOffset));
            await home.start();
        },
    };
}

describe('program', () => {
    test('is off until it is set up', async () => {
        const { home, device, thermostat } = await startDeviceThermostat();

        await thermostat.sendRequest('updateThermostatProgram', { isEnabled: true });
        await home.runFor(DAY_MS);

        assert.equal(thermostat.getConfiguration().program.isEnabled, false);
        assert.deepEqual(device.commands, []);
    });

    test('applies each transition at its time', async () => {
        const { getWrittenCAt } = await startProgrammedThermostat();

        assert.equal(await getWrittenCAt('22:29'), 21);
        assert.equal(await getWrittenCAt('22:30'), 18);
        assert.equal(await getWrittenCAt('07:00', 1), 21);
    });

    test('applies the current transition at startup', async () => {
        const { stayDownUntil, getWrittenC } = await startProgrammedThermostat();

        await stayDownUntil('23:00');

        assert.equal(getWrittenC(), 18);
    });

    test('applies the current transition after a clock change', async () => {
        const { home, getWrittenC } = await startProgrammedThermostat();

        home.clock.stepWallTime(-5 * HOUR_MS);
        await home.runFor(MINUTE_MS);

        assert.equal(getWrittenC(), 18);
    });

    test('applies the current transition after a time zone change', async () => {
        const { home, getWrittenC } = await startProgrammedThermostat();

        home.hub.settings.update({ timeZone: 'America/New_York' });

        assert.equal(getWrittenC(), 18);
    });

    test('never changes the mode', async () => {
        const { home, device, thermostat } = await startProgrammedThermostat();

        await thermostat.sendCommand('mode', 'off');
        await home.runFor(2 * DAY_MS);

        assert.deepEqual(device.listWrites(), [['mode', 'off']]);
    });

    test('keeps the current setpoints when it is turned off', async () => {
        const { home, thermostat, getWrittenCAt } = await startProgrammedThermostat();
        await home.runUntil(getTestTime('23:00'));

        await thermostat.sendRequest('updateThermostatProgram', { isEnabled: false });

        assert.equal(await getWrittenCAt('08:00', 1), 18);
    });

    test('is copied to several thermostats by one request', async () => {
        const { home, device, thermostat } = await startDeviceThermostat();
        const other = await home.addDeviceThermostat();
        const transitions = [{ day: 3, time: '06:00', setpoints: { heatSetpointC: 17, coolSetpointC: 26 } }];

        await thermostat.startProgram({ resourceIds: [device.id, other.device.id], transitions });

        assert.deepEqual([thermostat.getState().heatSetpointC, other.thermostat.getState().heatSetpointC], [17, 17]);
    });
});

describe('hold', () => {
    const CHANGES = {
        'the app': ({ thermostat }) => thermostat.sendCommand('heatSetpointC', 16),
        'a scene': ({ thermostat }) => thermostat.sendCommand('preset', 'away', { type: 'scene', id: 'scene1' }),
        'a rule': ({ thermostat }) => thermostat.sendCommand('heatSetpointC', 16, RULE_CAUSE),
        "the device's dial": ({ device }) => device.setValue(16, 'thermostat.heatSetpointC'),
    };
    for (const [source, makeChange] of Object.entries(CHANGES)) {
        test(`a change from ${source} holds until the next transition`, async () => {
            const fixture = await startProgrammedThermostat();

            await makeChange(fixture);

            assert.equal(await fixture.getWrittenCAt('22:29'), 16);
            assert.equal(await fixture.getWrittenCAt('22:30'), 18);
        });
    }

    test('ends at a transition that repeats the same preset', async () => {
        const transitions = ['07:00', '12:00'].map((time) => ({ day: 1, time, preset: 'home' }));
        const { thermostat, getWrittenCAt } = await startProgrammedThermostat({ transitions });

        await thermostat.sendCommand('heatSetpointC', 19);

        assert.equal(await getWrittenCAt('12:00'), 21);
    });

    for (const end of [
        { type: 'duration', minutes: 23 * 60 },
        { type: 'date', endsAt: getTestTime('08:00', 1) },
    ]) {
        test(`of type ${end.type} outlasts transitions and then ends`, async () => {
            const { thermostat, getWrittenCAt } = await startProgrammedThermostat();
            await thermostat.startCommand('heatSetpointC', 19);

            await thermostat.sendRequest('setThermostatHold', { end });

            assert.equal(await getWrittenCAt('07:59', 1), 19);
            assert.equal(await getWrittenCAt('08:00', 1), 21);
        });
    }

    test('of type indefinite survives an adjustment and a restart, until preset program resumes', async () => {
        const { thermostat, stayDownUntil, getWrittenC } = await startProgrammedThermostat();
        await thermostat.sendRequest('setThermostatHold', { end: { type: 'indefinite' } });
        await thermostat.sendCommand('heatSetpointC', 19);

        await stayDownUntil('12:00', 30);
        assert.equal(getWrittenC(), 19);
        await thermostat.sendCommand('preset', 'program');

        assert.equal(getWrittenC(), 21);
    });

    test('that expired during downtime is never applied', async () => {
        const { device, thermostat, stayDownUntil } = await startProgrammedThermostat();
        device.response = 'queue';
        await thermostat.sendCommand('heatSetpointC', 19);
        device.commands = [];

        await stayDownUntil('08:00', 1);

        assert.deepEqual(device.commands, []);
    });

    test('ends at the next transition in the new time zone after a time zone change', async () => {
        const { home, thermostat, getWrittenCAt } = await startProgrammedThermostat();
        await thermostat.sendCommand('heatSetpointC', 19);

        home.hub.settings.update({ timeZone: 'Europe/Helsinki' });

        assert.equal(await getWrittenCAt('20:30'), 18);
    });

    test('until a date in the past is rejected', async () => {
        const { thermostat } = await startProgrammedThermostat();
        const end = { type: 'date', endsAt: getTestTime('08:00') };

        await assert.rejects(thermostat.sendRequest('setThermostatHold', { end }), { code: 'TIME_IN_PAST' });
    });
});

describe('vacation', () => {
    async function startVacation(programFields) {
        const fixture = await startProgrammedThermostat(programFields);
        await fixture.thermostat.sendRequest('setThermostatVacation', { vacation: VACATION });
        assert.equal(await fixture.getWrittenCAt('11:59'), 21);
        await fixture.home.runUntil(getTestTime('13:00'));
        return fixture;
    }

    function saveDailyRule({ home, thermostat }) {
        const actions = [{ resourceId: thermostat.id, capability: 'thermostat', value: 22 }];
        home.putReplicaDocument('rules', createRule({ schedule: createSchedule('14:00'), actions }));
    }

    test('replaces the program from its start, and gives way to it at its end', async () => {
        const { getWrittenCAt } = await startVacation();

        assert.equal(await getWrittenCAt('08:00', 1), 16);
        assert.equal(await getWrittenCAt('22:30', 2), 18);
    });

    test('preheats for the return to the earlier setpoints when there is no program', async () => {
        const { device, thermostat, getWrittenCAt } = await startVacation({ isEnabled: false });
        await device.setValue(16, 'temperature.celsius');

        assert.equal(await getWrittenCAt('11:00', 2), 21);
        assert.equal(thermostat.getStatus().reason.code, 'preheat');
        assert.equal(await getWrittenCAt('23:00', 2), 21);
    });

    test('ignores a rule until the return', async () => {
        const fixture = await startVacation();

        saveDailyRule(fixture);

        assert.equal(await fixture.getWrittenCAt('14:01'), 16);
        assert.equal(await fixture.getWrittenCAt('14:01', 2), 22);
    });

    test("appears in a skipped rule's log as VACATION_ACTIVE", async () => {
        const { home, thermostat } = await startVacation();
        saveDailyRule({ home, thermostat });

        await home.runUntil(getTestTime('14:01'));

        const { entries } = await home.owner.sendRequest('getRuleLog', { ruleId: 'rule1' });
        assert.equal(entries[0].actions[0].errorCode, 'VACATION_ACTIVE');
    });

    test('holds a manual change for 2 h', async () => {
        const { thermostat, getWrittenCAt } = await startVacation();

        await thermostat.startCommand('heatSetpointC', 20);

        assert.equal(await getWrittenCAt('14:59'), 20);
        assert.equal(await getWrittenCAt('15:00'), 16);
    });

    test('is listed among the upcoming changes', async () => {
        const { thermostat } = await startProgrammedThermostat();
        await thermostat.sendRequest('setThermostatVacation', { vacation: VACATION });

        const changes = await thermostat.sendRequest('getUpcomingThermostatChanges');

        assert.deepEqual(
            changes.slice(0, 3).map(({ reason }) => reason),
            ['vacationStart', 'vacationEnd', 'program'],
        );
    });
});

describe('off timer', () => {
    test('sets the mode to off, for good when no program is on', async () => {
        const { home, device, thermostat } = await startDeviceThermostat();
        await thermostat.sendRequest('setThermostatOffTimer', { minutes: 30 });

        await home.runFor(29 * MINUTE_MS);
        assert.equal(device.getValue('thermostat.mode'), 'heat');
        await home.runFor(2 * DAY_MS);

        assert.deepEqual(device.listWrites(), [['mode', 'off']]);
    });

    test('is cancelled by a mode change', async () => {
        const { home, device, thermostat } = await startDeviceThermostat();
        await thermostat.sendRequest('setThermostatOffTimer', { minutes: 30 });

        await device.setValue('cool', 'thermostat.mode');
        await home.runFor(HOUR_MS);

        assert.equal(thermostat.getState().mode, 'cool');
    });

    test('returns to the earlier mode at the next transition, also after downtime', async () => {
        const { home, thermostat, stayDownUntil } = await startProgrammedThermostat();
        await thermostat.sendRequest('setThermostatOffTimer', { minutes: 30 });

        await stayDownUntil('22:29');
        assert.equal(thermostat.getState().mode, 'off');
        await home.runFor(MINUTE_MS);

        assert.equal(thermostat.getState().mode, 'heat');
    });

    for (const minutes of [0, 24 * 60 + 1]) {
        test(`rejects ${minutes} min`, async () => {
            const { thermostat } = await startDeviceThermostat();

            await assert.rejects(thermostat.sendRequest('setThermostatOffTimer', { minutes }), {
                code: 'INVALID_REQUEST',
            });
        });
    }
});
