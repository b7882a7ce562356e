import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { getRuleFingerprint } from '@ingle/domain/rules/ruleIdentity';
import { ruleSchema } from '@ingle/domain/rules/ruleSchema';
import { EVERY_DAY } from '@ingle/domain/rules/schedule';
import { createRule, createSchedule, createSwitchAction, HAS_MOTION } from '@ingle/domain/rules/testing/ruleBuilders';
import { startRulesHome } from './testing/rulesHome.js';

describe('activation', () => {
    const delayedRule = { conditions: [HAS_MOTION], delayMin: 10 };

    /** Saves each of `changes` at 09:05 over a rule whose deadline is 09:10. */
    async function listFiringTimesAfter(...changes) {
        const home = await startRulesHome(delayedRule);
        await home.advanceTo('09:05');
        changes.forEach((change) => home.saveRule({ ...delayedRule, ...change }));
        await home.advanceTo('10:00');
        return home.listFiringTimes();
    }

    const ACTIVATING_CHANGES = {
        conditions: [HAS_MOTION, HAS_MOTION],
        conditionJoin: 'any',
        activeWindow: { startTime: '08:00', endTime: '11:00', days: EVERY_DAY },
    };
    for (const [field, value] of Object.entries(ACTIVATING_CHANGES)) {
        test(`a change to ${field} restarts the delay`, async () => {
            assert.deepEqual(await listFiringTimesAfter({ [field]: value }), ['09:15']);
        });
    }

    test('renaming and changing actions reset nothing', async () => {
        assert.deepEqual(await listFiringTimesAfter({ name: 'Other', actions: [createSwitchAction('light', true)] }), [
            '09:10',
        ]);
    });

    test('the same rule with its defaults spelled out resets nothing', async () => {
        const conditions = [{ attribute: 'occupied', deadband: 0, ...HAS_MOTION }];

        assert.deepEqual(await listFiringTimesAfter({ conditions, activeWindow: null }), ['09:10']);
    });

    test('disabling cancels the deadline, and enabling starts anew', async () => {
        assert.deepEqual(await listFiringTimesAfter({ enabled: false }, { enabled: true }), ['09:15']);
    });

    test('a pending delay runs the actions saved meanwhile', async () => {
        const home = await startRulesHome(delayedRule, {
            ...delayedRule,
            actions: [createSwitchAction('light', true)],
        });

        await home.advanceTo('10:00');

        assert.deepEqual([home.getState('light').onOff.on, home.getState('heater').onOff.on], [true, false]);
    });

    test('deleting cancels the deadline', async () => {
        const home = await startRulesHome(delayedRule);

        home.testHub.hub.replica.replaceCollection('rules', []);
        await home.advanceTo('10:00');

        assert.deepEqual(home.listFiringTimes(), []);
    });

    test('deleting erases the log and the stored state', async () => {
        const home = await startRulesHome({ conditions: [HAS_MOTION] });
        await home.advanceTo('09:01');

        home.testHub.hub.replica.replaceCollection('rules', []);

        assert.deepEqual(await home.getLog(), []);
        assert.deepEqual(home.testHub.store.listDocuments('ruleRecords'), []);
    });
});

describe('invalid rules', () => {
    const invalidRule = { conditions: [HAS_MOTION], delayMin: 5, hysteresisMin: 5 };

    test('the hub skips an invalid rule and runs the others', async () => {
        const home = await startRulesHome(invalidRule, { id: 'rule2', conditions: [HAS_MOTION] });

        await home.advanceTo('10:00');

        assert.deepEqual(home.listFiredRuleIds(), ['rule2']);
        assert.equal((await home.getStatus()).errorCode, 'INVALID_RULE');
    });

    test('an invalid rule raises one alert across restarts, which its repair resolves', async () => {
        const home = await startRulesHome(invalidRule);
        await home.stopHub();
        await home.startHubAt('09:05');

        home.saveRule({ conditions: [HAS_MOTION] });

        assert.deepEqual(
            home.listRuleAlerts().map(({ reason, resolvedAt }) => [reason, resolvedAt !== null]),
            [['invalid', true]],
        );
    });
});

describe('sites', () => {
    const ruleWithLamp = { conditions: [HAS_MOTION], actions: [createSwitchAction('lamp', true)] };

    test('a rule with resources at two sites is invalid', async () => {
        const home = await startRulesHome();
        home.registerHub('hub2');

        home.saveRule(ruleWithLamp);

        assert.equal((await home.getStatus()).errorCode, 'RULE_SPANS_SITES');
        assert.deepEqual(home.listFiringTimes(), []);
    });

    test('a rule of another gateway has no status here', async () => {
        const home = await startRulesHome();
        home.registerHub('hub2');

        home.saveRule({ schedule: createSchedule('10:00'), actions: [], shouldNotifyOwner: true, hubId: 'hub2' });

        assert.equal(await home.getStatus(), undefined);
    });

    test('a rule of the embedded hub starts on the gateway once all its devices have moved there', async () => {
        const home = await startRulesHome();
        home.registerHub('phone', 'embedded');
        home.saveRule({ ...ruleWithLamp, hubId: 'phone' });
        await home.advanceTo('09:05');

        const resources = [{ id: 'lamp', category: 'lamp', constraints: { onOff: {} } }];
        await home.testHub.context.devices.addDevice({ kind: 'simulated', name: 'Lamp', resources });

        assert.deepEqual(home.listFiringTimes(), ['09:05']);
    });
});

describe('status', () => {
    test('the fingerprint identifies the version that the hub runs', async () => {
        const fields = { conditions: [HAS_MOTION] };
        const home = await startRulesHome(fields);

        assert.equal((await home.getStatus()).fingerprint, getRuleFingerprint(ruleSchema.parse(createRule(fields))));
    });

    test('a member with a partial grant gets neither statuses nor the log', async () => {
        const home = await startRulesHome({ conditions: [HAS_MOTION] });

        const member = await home.testHub.connectMember({ resourceIds: ['motion', 'heater'], canControl: true });

        assert.deepEqual(member.listItems('ruleStatuses'), []);
        await assert.rejects(member.sendRequest('getRuleLog', { ruleId: 'rule1' }), { code: 'PERMISSION_DENIED' });
    });
});
