import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getWindowState, timeWindowSchema } from './timeWindow.js';

const FRIDAY_NIGHT = { startTime: '22:00', endTime: '06:00', days: [5] };

const CASES = [
    ['is closed on the morning of its start day', '2027-01-15T05:00Z', false, '2027-01-15T22:00Z'],
    ['is open at its start', '2027-01-15T22:00Z', true, '2027-01-16T06:00Z'],
    ['stays open past midnight', '2027-01-16T05:59Z', true, '2027-01-16T06:00Z'],
    ['is closed at its end', '2027-01-16T06:00Z', false, '2027-01-22T22:00Z'],
];

for (const [title, time, isOpen, nextChange] of CASES) {
    test(`an overnight window ${title}`, () => {
        const state = getWindowState(FRIDAY_NIGHT, Date.parse(time), 'UTC');

        assert.deepEqual(state, { isOpen, nextChangeAt: Date.parse(nextChange) });
    });
}

test('rejects a window whose start equals its end', () => {
    assert.equal(timeWindowSchema.safeParse({ ...FRIDAY_NIGHT, endTime: '22:00' }).success, false);
});
