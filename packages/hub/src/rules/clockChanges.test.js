import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { EVERY_DAY } from '@ingle/domain/rules/schedule';
import { createSchedule, HAS_MOTION, IS_COLD, IS_EMPTY_FOR_10_MIN } from '@ingle/domain/rules/testing/ruleBuilders';
import { startRulesHome } from './testing/rulesHome.js';

const schedule = createSchedule('10:00');

describe('clock steps', () => {
    test('an occurrence that is jumped over by 60 s still fires', async () => {
        const home = await startRulesHome({ schedule });

        home.stepClockTo('10:01');
        await home.advanceTo('11:00');

        assert.equal(home.listFiringTimes().length, 1);
    });

    test('an occurrence that is jumped over by more than 60 s is missed', async () => {
        const home = await startRulesHome({ schedule });

        home.stepClockTo('10:01:01');
        await home.advanceTo('11:00');

        assert.deepEqual(await home.summarizeLog(), ['10:00 missed clockStep']);
    });

    test('a backward step does not repeat an occurrence, nor does a restart after it', async () => {
        const home = await startRulesHome({ schedule });
        await home.advanceTo('10:05');

        home.stepClockTo('09:50');
        await home.advanceTo('09:55');
        await home.stopHub();
        await home.startHubAt('09:56');
        await home.advanceTo('2027-01-12T11:00');

        assert.deepEqual(home.listFiringTimes(), ['10:00', '2027-01-12T10:00']);
    });

    test('a rule keeps running after a clock that was years ahead is corrected', async () => {
        const home = await startRulesHome({ schedule });
        home.stepClockTo('2037-01-11T09:59');
        await home.advanceTo('2037-01-11T10:01');

        home.stepClockTo('09:02');
        await home.advanceTo('11:00');

        assert.equal(home.listFiringTimes().at(-1), '10:00');
    });

    test('a forward step does not shorten a duration', async () => {
        const home = await startRulesHome({ conditions: [IS_EMPTY_FOR_10_MIN] });
        home.sendReport('motion', 'occupancy', false);
        await home.advanceTo('09:04');

        home.stepClockTo('12:00');
        await home.advanceTo('13:00');

        assert.deepEqual(home.listFiringTimes(), ['12:06']);
    });

    test('a backward step does not lengthen a delay', async () => {
        const home = await startRulesHome({ conditions: [HAS_MOTION], delayMin: 10 });
        await home.advanceTo('09:04');

        home.stepClockTo('06:00');
        await home.advanceTo('10:00');

        assert.deepEqual(home.listFiringTimes(), ['06:06']);
    });

    test('a delay that starts just after a step is not moved by it', async () => {
        const home = await startRulesHome({ conditions: [IS_COLD], delayMin: 10 });

        home.stepClockTo('12:00');
        home.sendReport('room', 'temperature', 17);
        await home.advanceTo('13:00');

        assert.deepEqual(home.listFiringTimes(), ['12:10']);
    });

    test('a delay keeps its remainder when the hub starts with its clock behind', async () => {
        const home = await startRulesHome({ conditions: [HAS_MOTION], delayMin: 10 });
        await home.advanceTo('09:04');
        await home.stopHub();

        home.stepClockTo('2020-01-01T00:00');
        await home.startHubAt('2020-01-01T00:00');
        await home.advanceTo('2020-01-01T01:00');

        assert.deepEqual(home.listFiringTimes(), ['2020-01-01T00:06']);
    });

    test('a backward step out of the window closes it', async () => {
        const activeWindow = { startTime: '08:00', endTime: '11:00', days: EVERY_DAY };
        const home = await startRulesHome({ conditions: [IS_COLD], activeWindow });

        home.stepClockTo('07:00');
        home.sendReport('room', 'temperature', 17);
        await home.advanceTo('09:00');

        assert.deepEqual(home.listFiringTimes(), ['08:00']);
    });
});

describe('time zone changes', () => {
    test('the next occurrence follows the new time zone', async () => {
        const home = await startRulesHome({ schedule });

        home.testHub.hub.settings.update({ timeZone: 'America/New_York' });
        await home.advanceTo('16:00');

        assert.deepEqual(home.listFiringTimes(), ['15:00']);
    });

    test('a date that has run does not run again in the new time zone', async () => {
        const home = await startRulesHome({ schedule });
        await home.advanceTo('11:00');

        home.testHub.hub.settings.update({ timeZone: 'America/New_York' });
        await home.advanceTo('2027-01-12T16:00');

        assert.deepEqual(home.listFiringTimes(), ['10:00', '2027-01-12T15:00']);
    });
});
