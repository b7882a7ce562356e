import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
    createSchedule,
    EVERY_DAY,
    HAS_MOTION,
    IS_COLD,
    IS_EMPTY_FOR_10_MIN,
} from '@ingle/domain/rules/testing/ruleBuilders';
import { formatTestTime, startRulesHome } from './testing/rulesHome.js';

const schedule = createSchedule('10:00');

describe('occurrences', () => {
    test('an unknown condition skips the occurrence, and its return does not replay it', async () => {
        const home = await startRulesHome({ schedule, conditions: [HAS_MOTION] });

        home.setOffline('motion');
        await home.advanceTo('10:01');
        home.sendReport('motion', 'occupancy', true);

        assert.deepEqual(await home.summarizeLog(), ['10:00 skipped conditions']);
    });

    test('a delayed occurrence fires at its deadline, also after a restart', async () => {
        const home = await startRulesHome({ schedule, delayMin: 30 });
        await home.advanceTo('10:05');

        await home.stopHub();
        await home.startHubAt('10:20');
        await home.advanceTo('11:00');

        assert.deepEqual(home.listFiringTimes(), ['10:30']);
    });

    test('a delayed occurrence is cancelled, not deferred, when undetermined at its deadline', async () => {
        const home = await startRulesHome({ schedule, conditions: [HAS_MOTION], delayMin: 30 });
        await home.advanceTo('10:05');

        home.setOffline('motion');
        await home.advanceTo('10:31');
        home.sendReport('motion', 'occupancy', true);

        assert.deepEqual(await home.summarizeLog(), ['10:30 cancelled conditions']);
    });

    test('a deadline that passes while the hub is down is missed', async () => {
        const home = await startRulesHome({ schedule, delayMin: 30 });
        await home.advanceTo('10:05');

        await home.stopHub();
        await home.startHubAt('10:30:01');

        assert.deepEqual(await home.summarizeLog(), ['10:30 missed hubDown']);
    });

    test('each occurrence during downtime is logged once as missed', async () => {
        const home = await startRulesHome({ schedule });

        await home.stopHub();
        await home.startHubAt('2027-01-12T10:00:01');
        await home.stopHub();
        await home.startHubAt('2027-01-12T10:05');

        assert.deepEqual(await home.summarizeLog(), ['10:00 missed hubDown', '2027-01-12T10:00 missed hubDown']);
    });

    test('times inside a DST gap occur at its end in scheduled order', async () => {
        const home = await startRulesHome();
        home.stepClockTo('2027-03-14T06:00');
        home.testHub.hub.settings.update({ timeZone: 'America/New_York' });
        Object.entries({ a: '03:00', b: '02:45', c: '02:15' }).forEach(([id, time]) =>
            home.saveRule({ id, schedule: createSchedule(time) }),
        );

        await home.advanceTo('2027-03-14T08:00');

        assert.deepEqual(home.listFiredRuleIds(), ['c', 'b', 'a']);
        assert.deepEqual(new Set(home.listFiringTimes()), new Set(['2027-03-14T07:00']));
    });

    test('a sunset rule waits for coordinates', async () => {
        const home = await startRulesHome({
            schedule: createSchedule(null, { sunEvent: 'sunset', offsetMinutes: -30 }),
        });
        assert.equal((await home.getStatus()).needsCoordinates, true);

        home.testHub.hub.settings.update({ coordinates: { latitude: 51.5, longitude: -0.12 } });
        await home.advanceTo('18:00');

        assert.deepEqual(home.listFiringTimes(), ['15:44']);
    });

    test('upcoming runs cover 7 days and include the delay', async () => {
        const home = await startRulesHome({ schedule: createSchedule('10:00', { days: [1, 3] }), delayMin: 5 });

        const runs = await home.testHub.owner.sendRequest('getUpcomingRuns');

        assert.deepEqual(
            runs.map(({ at }) => formatTestTime(at)),
            ['10:05', '2027-01-13T10:05'],
        );
    });
});

describe('clock steps', () => {
    test('an occurrence that is jumped over by 40 s still fires', async () => {
        const home = await startRulesHome({ schedule });

        home.stepClockTo('10:00:40');
        await home.advanceTo('11:00');

        assert.equal(home.listFiringTimes().length, 1);
    });

    test('an occurrence that is jumped over by more than 60 s is missed', async () => {
        const home = await startRulesHome({ schedule });

        home.stepClockTo('10:01:05');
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
