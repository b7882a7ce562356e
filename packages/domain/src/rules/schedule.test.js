import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listOccurrences, scheduleSchema } from './schedule.js';
import { createSchedule } from './testing/ruleBuilders.js';

const UTC = { timeZone: 'UTC', coordinates: null };

function listTimes(schedule, after, limit, location = UTC) {
    const occurrences = listOccurrences(
        scheduleSchema.parse(schedule),
        { afterMs: Date.parse(after), limit },
        location,
    );
    return occurrences.map(({ at }) => new Date(at).toISOString().slice(0, 16));
}

test('startDate and endDate are both inclusive', () => {
    const schedule = createSchedule('23:59', { startDate: '2030-01-01', endDate: '2030-01-02' });

    assert.deepEqual(listTimes(schedule, '2027-01-11', 5), ['2030-01-01T23:59', '2030-01-02T23:59']);
});

test('intervalWeeks counts from the Monday-based week of a Sunday startDate', () => {
    const schedule = createSchedule('06:30', { days: [0, 1], intervalWeeks: 2, startDate: '2027-01-10' });

    assert.deepEqual(listTimes(schedule, '2027-01-01', 3), [
        '2027-01-10T06:30',
        '2027-01-18T06:30',
        '2027-01-24T06:30',
    ]);
});

test('days are those of the hub’s time zone', () => {
    const location = { timeZone: 'Pacific/Auckland', coordinates: null };

    assert.deepEqual(listTimes(createSchedule('06:30', { days: [1] }), '2027-01-09', 1, location), [
        '2027-01-10T17:30',
    ]);
});

test('a polar night has no sunrise', () => {
    const tromso = { timeZone: 'Europe/Oslo', coordinates: { latitude: 69.65, longitude: 18.96 } };

    const [time] = listTimes(createSchedule(null, { sunEvent: 'sunrise' }), '2027-12-01', 1, tromso);

    assert.match(time, /^2028-01-1/);
});

test('a sunset after midnight belongs to the day before', () => {
    const reykjavik = { timeZone: 'Atlantic/Reykjavik', coordinates: { latitude: 64.15, longitude: -21.94 } };
    const mondaySunset = createSchedule(null, { sunEvent: 'sunset', days: [1] });

    const [time] = listTimes(mondaySunset, '2027-06-22T00:00Z', 1, reykjavik);

    assert.match(time, /^2027-06-22T00:0/);
});
