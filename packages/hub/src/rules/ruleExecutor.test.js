import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
    createSchedule,
    createSwitchAction,
    HAS_MOTION,
    IS_COLD,
    IS_EMPTY_FOR_10_MIN,
} from '@ingle/domain/rules/testing/ruleBuilders';
import { parseTestTime, startRulesHome } from './testing/rulesHome.js';

describe('crashes', () => {
    /** Loses everything that is uncommitted when the first command is dispatched. */
    function crashAtNextCommand(home) {
        home.testHub.context.commands.addInterceptor(() => home.crashHub());
    }

    test('a condition firing that a crash interrupts runs again', async () => {
        const home = await startRulesHome({ conditions: [IS_COLD] });
        await home.advanceTo('09:01');
        crashAtNextCommand(home);

        home.sendReport('room', 'temperature', 17);
        await home.startHubAt('09:02');

        assert.deepEqual(home.listFiringTimes(), ['09:01', '09:02']);
    });

    test('a scheduled run that a crash interrupts does not run again, even if the clock is set back', async () => {
        const home = await startRulesHome({ schedule: createSchedule('10:00') });
        crashAtNextCommand(home);
        await home.advanceTo('10:00');

        home.stepClockTo('09:58');
        await home.startHubAt('09:59');
        await home.advanceTo('11:00');

        assert.deepEqual(home.listFiringTimes(), ['10:00']);
    });

    test('a committed firing leaves the rule disarmed after a crash', async () => {
        const home = await startRulesHome({ conditions: [HAS_MOTION] });
        await home.advanceTo('09:00');

        home.crashHub();
        await home.startHubAt('09:01');

        assert.deepEqual(home.listFiringTimes(), ['09:00']);
    });

    test('a deadline survives a crash', async () => {
        const home = await startRulesHome({ conditions: [HAS_MOTION], delayMin: 30 });
        await home.advanceTo('09:00');

        home.crashHub();
        await home.startHubAt('09:20');
        await home.advanceTo('10:00');

        assert.deepEqual(home.listFiringTimes(), ['09:30']);
    });
});

describe('order', () => {
    test('the rules of one report run in id order', async () => {
        const home = await startRulesHome(...['b', 'c', 'a'].map((id) => ({ id, conditions: [IS_COLD] })));

        home.sendReport('room', 'temperature', 17);

        assert.deepEqual(home.listFiredRuleIds(), ['a', 'b', 'c']);
    });

    test('at one instant reports come first, then deadlines, then occurrences', async () => {
        const home = await startRulesHome(
            { id: 'a-occurrence', schedule: createSchedule('09:10') },
            { id: 'b-deadline', conditions: [HAS_MOTION], delayMin: 10 },
            { id: 'c-report', conditions: [IS_COLD] },
        );
        await home.advanceBeforeTimers('09:10');

        home.sendReport('room', 'temperature', 17);
        await home.advanceTo('09:10');

        assert.deepEqual(home.listFiredRuleIds(), ['c-report', 'b-deadline', 'a-occurrence']);
    });

    test('every report of an instant precedes the end of a duration', async () => {
        const home = await startRulesHome({ conditions: [IS_COLD], hysteresisMin: 10 });
        home.sendReport('room', 'temperature', 17);
        await home.advanceBeforeTimers('09:10');

        home.sendReport('room', 'temperature', 17.5);
        home.sendReport('room', 'temperature', 19);
        await home.advanceTo('10:00');

        assert.deepEqual(home.listFiringTimes(), []);
    });

    test('an occurrence at the instant of activation does not run', async () => {
        const home = await startRulesHome({ schedule: createSchedule('09:00') });

        await home.advanceTo('2027-01-12T09:00');

        assert.deepEqual(home.listFiringTimes(), ['2027-01-12T09:00']);
    });
});

describe('log and notifications', () => {
    test('a firing logs its deciding values and the outcome of each action', async () => {
        const actions = [createSwitchAction('heater', true), createSwitchAction('light', true)];
        const home = await startRulesHome({ conditions: [IS_COLD], actions });
        home.setOffline('heater');

        home.sendReport('room', 'temperature', 17);

        const [entry] = await home.getLog();
        assert.deepEqual(entry.conditions, [
            { resourceId: 'room', capability: 'temperature', attribute: 'celsius', value: 17, result: 'true' },
        ]);
        assert.deepEqual(entry.actions, [
            { ...actions[0], status: 'failed', errorCode: 'DEVICE_OFFLINE' },
            { ...actions[1], status: 'confirmed' },
        ]);
    });

    test('an interrupted duration logs how long it had counted', async () => {
        const home = await startRulesHome({ conditions: [IS_EMPTY_FOR_10_MIN] });
        home.sendReport('motion', 'occupancy', false);
        await home.advanceTo('09:07');

        home.sendReport('motion', 'occupancy', true);

        const [{ type, reason, elapsedMs }] = await home.getLog();
        assert.deepEqual(
            { type, reason, elapsedMs },
            { type: 'durationReset', reason: 'interrupted', elapsedMs: 420_000 },
        );
    });

    test('lastFiredAt survives disabling and a restart', async () => {
        const home = await startRulesHome({ conditions: [HAS_MOTION] }, { conditions: [HAS_MOTION], enabled: false });

        await home.stopHub();
        await home.startHubAt('10:00');

        assert.equal((await home.getStatus()).lastFiredAt, parseTestTime('09:00'));
    });

    test('shouldNotifyOwner raises an alert for each firing', async () => {
        const home = await startRulesHome({ conditions: [HAS_MOTION], actions: [], shouldNotifyOwner: true });

        home.sendReport('motion', 'occupancy', false);
        home.sendReport('motion', 'occupancy', true);

        assert.deepEqual(
            home.listRuleAlerts().map(({ reason }) => reason),
            ['fired', 'fired'],
        );
    });
});

describe('Run now', () => {
    test('runs the actions and leaves a pending delay alone', async () => {
        const home = await startRulesHome({ conditions: [HAS_MOTION], delayMin: 10 });

        const [{ status }] = await home.testHub.owner.sendRequest('runRule', { ruleId: 'rule1' });
        await home.advanceTo('10:00');

        assert.equal(status, 'confirmed');
        assert.deepEqual(await home.summarizeLog(), ['09:00 fired manual', '09:10 fired delay']);
    });

    test('is refused to a member', async () => {
        const home = await startRulesHome({ conditions: [IS_COLD] });
        const member = await home.testHub.connectMember({ accessMode: 'all', canControl: true });

        await assert.rejects(member.sendRequest('runRule', { ruleId: 'rule1' }), { code: 'PERMISSION_DENIED' });
    });
});
