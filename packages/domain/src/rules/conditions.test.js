import assert from 'node:assert/strict';
import { test } from 'node:test';
import { compareReading, joinResults } from './conditions.js';

const JOINS = [
    ['all', ['true', 'true'], 'true'],
    ['all', ['true', 'counting'], 'undetermined'],
    ['all', ['unknown', 'false'], 'false'],
    ['any', ['false', 'false'], 'false'],
    ['any', ['false', 'unknown'], 'undetermined'],
    ['any', ['counting', 'true'], 'true'],
    ['any', [], 'true'],
];

for (const [conditionJoin, results, expected] of JOINS) {
    test(`${conditionJoin} of [${results}] is ${expected}`, () => {
        assert.equal(joinResults(conditionJoin, results), expected);
    });
}

test('gt stays true until the reading is at or below value - deadband', () => {
    const condition = { op: 'gt', value: 70, deadband: 5 };

    assert.deepEqual(
        [65.1, 65].map((reading) => compareReading(condition, reading, true)),
        [true, false],
    );
});

test('lt is released at exactly value + deadband, whatever the floating-point residue', () => {
    assert.equal(compareReading({ op: 'lt', value: 0.1, deadband: 0.2 }, 0.3, true), false);
});

test('colours compare without regard to case', () => {
    assert.equal(compareReading({ attribute: 'hex', op: 'eq', value: '#FF0000' }, '#ff0000'), true);
});
