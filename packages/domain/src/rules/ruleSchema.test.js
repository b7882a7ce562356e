import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ruleSchema } from './ruleSchema.js';
import { EVERY_DAY } from './schedule.js';
import {
    createRule,
    createSchedule,
    createSwitchAction,
    HAS_MOTION,
    IS_COLD,
    IS_PRESSED,
} from './testing/ruleBuilders.js';

const schedule = createSchedule('06:30');
const activeWindow = { startTime: '22:00', endTime: '06:00', days: EVERY_DAY };
const isValid = (fields) => ruleSchema.safeParse(createRule({ conditions: [IS_COLD], ...fields })).success;

const ALWAYS_INVALID = {
    'delay together with hysteresis': { delayMin: 5, hysteresisMin: 5 },
    'a delay above 1440 min': { delayMin: 1441 },
    'a negative hysteresis': { hysteresisMin: -1 },
    'a schedule with no days': { schedule: { ...schedule, days: [] } },
    'a schedule with neither time nor sun event': { schedule: createSchedule(null) },
    'a schedule that ends before it starts': { schedule: { ...schedule, endDate: '2026-12-31' } },
    'a window with equal times': { activeWindow: { ...activeWindow, endTime: '22:00' } },
    'a window together with a schedule': { activeWindow, schedule },
    'lt on a boolean': { conditions: [{ ...HAS_MOTION, op: 'lt' }] },
    'absentFor on a number': { conditions: [{ ...IS_COLD, op: 'absentFor' }] },
    'a value of the wrong type': { conditions: [{ ...IS_COLD, value: '18' }] },
    'an unknown attribute': { conditions: [{ ...IS_COLD, attribute: 'kelvin' }] },
    'an action on a read-only attribute': { actions: [{ resourceId: 'room', capability: 'temperature', value: 20 }] },
    'a button with hysteresis': { conditions: [IS_PRESSED], hysteresisMin: 5 },
    'a button with a schedule': { conditions: [IS_PRESSED], schedule },
    '21 conditions': { conditions: Array(21).fill(IS_COLD) },
    '51 actions': { actions: Array(51).fill(createSwitchAction('heater', true)) },
    'a condition that is not an object': { conditions: [null] },
};

const INVALID_WHILE_ENABLED = {
    'no action': { actions: [] },
    'no condition and no schedule': { conditions: [] },
    'hysteresis without a condition': { conditions: [], schedule, hysteresisMin: 5 },
};

for (const [description, fields] of Object.entries(ALWAYS_INVALID)) {
    test(`rejects ${description}, even in a disabled rule`, () => {
        assert.equal(isValid({ ...fields, enabled: false }), false);
    });
}

for (const [description, fields] of Object.entries(INVALID_WHILE_ENABLED)) {
    test(`rejects ${description} only in an enabled rule`, () => {
        assert.deepEqual([isValid(fields), isValid({ ...fields, enabled: false })], [false, true]);
    });
}

test('accepts a rule at every limit', () => {
    const actions = Array(50).fill(createSwitchAction('heater', true));

    assert.equal(isValid({ conditions: Array(20).fill(IS_COLD), actions, delayMin: 1440 }), true);
});

test('notifying the owner counts as an action', () => {
    assert.equal(isValid({ actions: [], shouldNotifyOwner: true }), true);
});

test('parsing a parsed rule changes nothing', () => {
    const rule = ruleSchema.parse(createRule({ conditions: [IS_COLD], schedule: { ...schedule, sunEvent: 'sunset' } }));

    assert.equal(JSON.stringify(ruleSchema.parse(rule)), JSON.stringify(rule));
});
