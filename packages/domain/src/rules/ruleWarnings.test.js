import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { ruleSchema } from './ruleSchema.js';
import { findScheduleConflicts, findTriggerLoop, isTriggeredOnSave, listTriggeredRules } from './ruleWarnings.js';
import {
    createRule,
    createSchedule,
    createSwitchAction,
    createSwitchCondition,
    IS_COLD,
    IS_PRESSED,
} from './testing/ruleBuilders.js';

const NOW_MS = Date.parse('2027-01-11T09:00Z');
const parseRule = (fields) => ruleSchema.parse(createRule(fields));

describe('isTriggeredOnSave', () => {
    const coldRoom = { online: true, state: { temperature: { celsius: 15 } } };
    const home = { getResource: () => coldRoom, nowMs: NOW_MS, timeZone: 'UTC' };
    const rule = parseRule({ conditions: [IS_COLD] });

    test('is true for a new rule that is already true', () => {
        assert.equal(isTriggeredOnSave(rule, undefined, home), true);
    });

    test('is false when only the name changed', () => {
        assert.equal(isTriggeredOnSave({ ...rule, name: 'Other' }, rule, home), false);
    });

    test('is false while a duration must pass first', () => {
        assert.equal(isTriggeredOnSave({ ...rule, hysteresisMin: 5 }, undefined, home), false);
    });

    test('is false outside the active window', () => {
        const activeWindow = { startTime: '22:00', endTime: '23:00', days: [1] };

        assert.equal(isTriggeredOnSave({ ...rule, activeWindow }, undefined, home), false);
    });
});

describe('findScheduleConflicts', () => {
    const schedule = createSchedule('06:30', { days: [1], intervalWeeks: 2, startDate: '2027-01-04' });

    function countConflicts(scheduleChanges, isOn, delayMin = 0) {
        const other = parseRule({
            delayMin,
            schedule: { ...schedule, ...scheduleChanges },
            actions: [createSwitchAction('heater', isOn)],
        });
        return findScheduleConflicts(parseRule({ schedule }), [other], NOW_MS, { timeZone: 'UTC' }).length;
    }

    test('finds a different value at a shared occurrence', () => {
        assert.equal(countConflicts({ days: [1, 2], intervalWeeks: 3 }, false), 1);
    });

    test('ignores the same value', () => {
        assert.equal(countConflicts({}, true), 0);
    });

    test('ignores a rule whose delay moves it to a later time', () => {
        assert.equal(countConflicts({}, false, 30), 0);
    });

    test('finds a rule whose delay ends at the same time', () => {
        assert.equal(countConflicts({ time: '06:00' }, false, 30), 1);
    });

    test('ignores alternating weeks', () => {
        assert.equal(countConflicts({ startDate: '2027-01-11' }, false), 0);
    });
});

describe('rules that trigger each other', () => {
    function createToggleRule(isOn, ...moreConditions) {
        return parseRule({
            conditions: [createSwitchCondition('light', isOn), ...moreConditions],
            actions: [createSwitchAction('light', !isOn)],
        });
    }

    test('two rules that undo each other are a loop', () => {
        const other = createToggleRule(false);

        assert.deepEqual(findTriggerLoop(createToggleRule(true), [other]), [other]);
    });

    test('a pair that toggles on a button press is not a loop', () => {
        assert.equal(findTriggerLoop(createToggleRule(true, IS_PRESSED), [createToggleRule(false, IS_PRESSED)]), null);
    });

    test('a disabled rule is not triggered', () => {
        assert.deepEqual(
            listTriggeredRules(createToggleRule(true), [{ ...createToggleRule(false), enabled: false }]),
            [],
        );
    });
});
