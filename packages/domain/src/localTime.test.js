import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getLocalTime, getStartOfLocalDay, resolveLocalTime, timeOfDaySchema, timeZoneSchema } from './localTime.js';

const RESOLUTION_CASES = [
    ['a winter time', '2027-01-11', '06:30', 'Europe/Berlin', '2027-01-11T05:30:00Z'],
    ['a time in a DST gap to the end of the gap', '2027-03-28', '02:30', 'Europe/Berlin', '2027-03-28T01:00:00Z'],
    ['a time in a DST overlap to the first one', '2027-10-31', '02:30', 'Europe/Berlin', '2027-10-31T00:30:00Z'],
    ['a time in a DST overlap west of UTC', '2027-11-07', '01:30', 'America/New_York', '2027-11-07T05:30:00Z'],
    ['a time in a 30-minute DST gap', '2027-10-03', '02:15', 'Australia/Lord_Howe', '2027-10-02T15:30:00Z'],
    ['a time at a negative half-hour offset', '2027-01-11', '06:30', 'America/St_Johns', '2027-01-11T10:00:00Z'],
];

for (const [title, localDate, time, timeZone, expected] of RESOLUTION_CASES) {
    test(`resolves ${title}`, () => {
        assert.equal(resolveLocalTime(localDate, time, timeZone), Date.parse(expected));
    });
}

test('starts a day whose midnight is skipped at 01:00', () => {
    const startMs = getStartOfLocalDay('2027-09-05', 'America/Santiago');

    assert.deepEqual(getLocalTime(startMs, 'America/Santiago'), {
        localDate: '2027-09-05',
        weekday: 0,
        minuteOfDay: 60,
    });
});

test('rejects an unknown time zone', () => {
    assert.equal(timeZoneSchema.safeParse('Europe/Atlantis').success, false);
});

test('rejects 24:00 as a time of day', () => {
    assert.equal(timeOfDaySchema.safeParse('24:00').success, false);
});
