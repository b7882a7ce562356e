import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { getProgramPeriod, transitionsSchema } from './program.js';
import { copyDay, PROGRAM_TEMPLATES } from './programEditing.js';

const TIME_ZONE = 'Europe/London';
const createTransition = (day, time, preset = 'home') => ({ day, time, preset });

function getNextTransitionTime(transitions, isoTime) {
    return new Date(getProgramPeriod(transitions, Date.parse(isoTime), TIME_ZONE).endsAt).toISOString();
}

test('a single transition recurs a week later', () => {
    assert.equal(
        getNextTransitionTime([createTransition(1, '07:00')], '2027-01-11T07:00Z'),
        '2027-01-18T07:00:00.000Z',
    );
});

test('a transition inside a DST gap applies at the end of the gap', () => {
    assert.equal(
        getNextTransitionTime([createTransition(0, '01:30')], '2027-03-28T00:00Z'),
        '2027-03-28T01:00:00.000Z',
    );
});

test('a transition inside a DST overlap applies once', () => {
    assert.equal(
        getNextTransitionTime([createTransition(0, '01:30')], '2027-10-31T00:30Z'),
        '2027-11-07T01:30:00.000Z',
    );
});

test('the cache never changes a result', () => {
    const transitions = PROGRAM_TEMPLATES.outOnWeekdays;
    const times = fc.integer({ min: Date.parse('2027-03-01'), max: Date.parse('2027-04-15') });

    fc.assert(
        fc.property(times, fc.constantFrom(TIME_ZONE, 'Asia/Kathmandu'), (timeMs, timeZone) =>
            assert.deepEqual(
                getProgramPeriod(transitions, timeMs, timeZone),
                getProgramPeriod([...transitions], timeMs, timeZone),
            ),
        ),
        { seed: 1, numRuns: 50 },
    );
});

test('parsing sorts transitions by day and time', () => {
    const sorted = [createTransition(0, '23:00'), createTransition(1, '06:00'), createTransition(1, '09:00')];

    assert.deepEqual(transitionsSchema.parse([...sorted].reverse()), sorted);
});

const INVALID_TRANSITIONS = {
    'two transitions at one time': [createTransition(1, '06:00'), createTransition(1, '06:00', 'away')],
    'a transition with neither preset nor setpoints': [{ day: 1, time: '06:00' }],
    'a transition without a time': [
        { day: 1, preset: 'home' },
        { day: 1, preset: 'away' },
    ],
    '13 transitions on one day': Array.from({ length: 13 }, (_, index) => createTransition(1, `${10 + index}:00`)),
};

for (const [description, transitions] of Object.entries(INVALID_TRANSITIONS)) {
    test(`rejects ${description}`, () => {
        assert.equal(transitionsSchema.safeParse(transitions).success, false);
    });
}

test('copying a day replaces the target days and keeps the others', () => {
    const transitions = [createTransition(1, '06:00'), createTransition(2, '08:00'), createTransition(3, '09:00')];

    assert.deepEqual(
        copyDay(transitions, 1, [1, 2]).map(({ time }) => time),
        ['06:00', '06:00', '09:00'],
    );
});
