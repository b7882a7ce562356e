import assert from 'node:assert/strict';
import { test } from 'node:test';
import { removeResourcesFromAutomations } from './resourceRemoval.js';
import { createRule, createSwitchAction, HAS_MOTION, IS_COLD } from './testing/ruleBuilders.js';

const ACTIONS = [createSwitchAction('heater', true), createSwitchAction('light', true)];

function removeFromRule(resourceIds, fields) {
    const rule = createRule({ conditions: [IS_COLD, HAS_MOTION], actions: ACTIONS, ...fields });
    return removeResourcesFromAutomations({ scenes: [], rules: [rule] }, resourceIds).rules[0];
}

test('a rule that keeps an action stays enabled', () => {
    const { enabled, actions } = removeFromRule(['heater']);

    assert.deepEqual({ enabled, actions }, { enabled: true, actions: [ACTIONS[1]] });
});

test('a rule left with no actions is disabled', () => {
    const { enabled, disabledReason } = removeFromRule(['heater', 'light']);

    assert.deepEqual({ enabled, disabledReason }, { enabled: false, disabledReason: 'noActions' });
});

test('a rule that still notifies stays enabled', () => {
    assert.equal(removeFromRule(['heater', 'light'], { shouldNotifyOwner: true }).enabled, true);
});

test('a rule that lost a condition is disabled', () => {
    const { enabled, disabledReason } = removeFromRule(['room']);

    assert.deepEqual({ enabled, disabledReason }, { enabled: false, disabledReason: 'conditionRemoved' });
});

test('only the scenes that use the resource are returned, without it', () => {
    const scenes = [
        { id: 'both', actions: ACTIONS },
        { id: 'lightOnly', actions: [ACTIONS[1]] },
    ];

    assert.deepEqual(removeResourcesFromAutomations({ scenes, rules: [] }, ['heater']).scenes, [
        { id: 'both', actions: [ACTIONS[1]] },
    ]);
});
