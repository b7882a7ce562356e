import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createSchedule, HAS_MOTION } from '@ingle/domain/rules/testing/ruleBuilders';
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
