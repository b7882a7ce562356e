import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { EVERY_DAY } from '@ingle/domain/rules/schedule';
import { createSchedule, HAS_MOTION, IS_COLD, IS_EMPTY_FOR_10_MIN } from '@ingle/domain/rules/testing/ruleBuilders';
import { parseTestTime, startRulesHome } from './testing/rulesHome.js';

describe('comparisons', () => {
    test('lt is strict', async () => {
        const home = await startRulesHome({ conditions: [IS_COLD] });

        home.sendReport('room', 'temperature', 18);
        await home.advanceTo('09:01');
        home.sendReport('room', 'temperature', 17.9);

        assert.deepEqual(home.listFiringTimes(), ['09:01']);
    });

    test('a comparison is unknown while the device is offline', async () => {
        const home = await startRulesHome({ conditions: [IS_COLD] });

        home.setOffline('room');

        assert.equal((await home.getStatus()).activity.conditions[0].result, 'unknown');
    });

    test('a comparison is unknown while the attribute has no value', async () => {
        const home = await startRulesHome({ conditions: [{ ...IS_COLD, capability: 'humidity' }] });

        assert.equal((await home.getStatus()).activity.conditions[0].result, 'unknown');
    });
});

describe('required durations', () => {
    test('the longer of absentFor and hysteresis applies', async () => {
        const home = await startRulesHome({ conditions: [IS_EMPTY_FOR_10_MIN], hysteresisMin: 15 });

        home.sendReport('motion', 'occupancy', false);
        await home.advanceTo('10:00');

        assert.deepEqual(home.listFiringTimes(), ['09:15']);
    });

    test('a duration counts from no earlier than the activation', async () => {
        const home = await startRulesHome();
        home.sendReport('motion', 'occupancy', false);
        await home.advanceTo('09:30');

        home.saveRule({ conditions: [IS_EMPTY_FOR_10_MIN] });
        await home.advanceTo('10:00');

        assert.deepEqual(home.listFiringTimes(), ['09:40']);
    });

    test('a new reading that keeps the comparison true does not restart the duration', async () => {
        const home = await startRulesHome({ conditions: [IS_COLD], hysteresisMin: 10 });
        home.sendReport('room', 'temperature', 17);
        await home.advanceTo('09:06');

        home.sendReport('room', 'temperature', 16);
        await home.advanceTo('10:00');

        assert.deepEqual(home.listFiringTimes(), ['09:10']);
    });

    test('the status of a counting condition says when it is due', async () => {
        const home = await startRulesHome({ conditions: [IS_EMPTY_FOR_10_MIN] });

        home.sendReport('motion', 'occupancy', false);

        const { result, conditions } = (await home.getStatus()).activity;
        assert.equal(result, 'undetermined');
        assert.deepEqual(conditions, [
            { result: 'counting', trueSinceMs: parseTestTime('09:00'), dueAt: parseTestTime('09:10') },
        ]);
    });

    test('a scheduled rule counts durations between its occurrences', async () => {
        const home = await startRulesHome({ conditions: [IS_EMPTY_FOR_10_MIN], schedule: createSchedule('09:10') });

        home.sendReport('motion', 'occupancy', false);
        await home.advanceTo('10:00');

        assert.deepEqual(home.listFiringTimes(), ['09:10']);
    });
});

describe('joins and active windows', () => {
    const activeWindow = { startTime: '10:00', endTime: '11:00', days: EVERY_DAY };

    test('any fires although another condition is unknown', async () => {
        const home = await startRulesHome();
        home.setOffline('room');

        home.saveRule({ conditions: [IS_COLD, HAS_MOTION], conditionJoin: 'any' });

        assert.deepEqual(home.listFiringTimes(), ['09:00']);
    });

    test('any does not rearm while another condition is unknown', async () => {
        const home = await startRulesHome({ conditions: [IS_COLD, HAS_MOTION], conditionJoin: 'any' });
        home.setOffline('room');

        home.sendReport('motion', 'occupancy', false);
        home.sendReport('motion', 'occupancy', true);

        assert.equal(home.listFiringTimes().length, 1);
    });

    test('a true condition fires each time the window opens', async () => {
        const home = await startRulesHome({ conditions: [HAS_MOTION], activeWindow });

        await home.advanceTo('2027-01-12T12:00');

        assert.deepEqual(home.listFiringTimes(), ['10:00', '2027-01-12T10:00']);
    });

    test('the end of the window is exclusive', async () => {
        const home = await startRulesHome({ conditions: [IS_COLD], activeWindow });
        await home.advanceBeforeTimers('11:00');

        home.sendReport('room', 'temperature', 17);

        assert.deepEqual(home.listFiringTimes(), []);
    });

    test('durations keep counting outside the window', async () => {
        const home = await startRulesHome({ conditions: [IS_EMPTY_FOR_10_MIN], activeWindow });
        await home.advanceTo('09:55');

        home.sendReport('motion', 'occupancy', false);
        await home.advanceTo('11:00');

        assert.deepEqual(home.listFiringTimes(), ['10:05']);
    });
});

describe('outages', () => {
    /** The room is empty from 09:00, so the rule is due at 09:10. */
    async function startCountingUntil(time) {
        const home = await startRulesHome({ conditions: [IS_EMPTY_FOR_10_MIN] });
        home.sendReport('motion', 'occupancy', false);
        await home.advanceTo(time);
        return home;
    }

    test('a downtime of exactly 5 min keeps the duration', async () => {
        const home = await startCountingUntil('09:02');

        await home.stopHub();
        await home.startHubAt('09:07');
        await home.advanceTo('10:00');

        assert.deepEqual(home.listFiringTimes(), ['09:10']);
    });

    test('a downtime of 5 min 1 s restarts the duration', async () => {
        const home = await startCountingUntil('09:02');

        await home.stopHub();
        await home.startHubAt('09:07:01');
        await home.advanceTo('10:00');

        assert.deepEqual(await home.summarizeLog(), ['09:07:01 durationReset outage', '09:17:01 fired conditions']);
    });

    test('a duration that ends inside a short outage fires when the value returns', async () => {
        const home = await startCountingUntil('09:08');

        home.setOffline('motion');
        await home.advanceTo('09:12');
        home.sendReport('motion', 'occupancy', false);

        assert.deepEqual(home.listFiringTimes(), ['09:12']);
    });

    test('offline time and the downtime that follows it are one outage', async () => {
        const home = await startCountingUntil('09:01');
        home.setOffline('motion');
        await home.advanceTo('09:04');

        await home.stopHub();
        home.sendReport('motion', 'occupancy', false);
        await home.startHubAt('09:07');
        await home.advanceTo('10:00');

        assert.deepEqual(home.listFiringTimes(), ['09:17']);
    });

    test('the outage after a crash counts from the last heartbeat, not from the last report', async () => {
        const home = await startCountingUntil('09:07');
        await home.advanceTo('09:07:30');

        home.crashHub();
        await home.startHubAt('09:09');
        await home.advanceTo('10:00');

        assert.deepEqual(home.listFiringTimes(), ['09:10']);
    });

    test('deadband state survives a long downtime', async () => {
        const home = await startRulesHome({ conditions: [{ ...IS_COLD, deadband: 0.5 }] });
        home.sendReport('room', 'temperature', 17.9);
        await home.stopHub();
        home.sendReport('room', 'temperature', 18.2);

        await home.startHubAt('12:00');
        home.sendReport('room', 'temperature', 17.9);

        assert.deepEqual(home.listFiringTimes(), ['09:00']);
    });
});
