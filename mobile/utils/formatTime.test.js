import { DAY_MS, HOUR_MS, MINUTE_MS } from '@ingle/domain/durations';
import {
    formatAge,
    formatDayAndTime,
    formatDuration,
    formatTimestamp,
    formatWallTime,
    formatWeekdays,
} from './formatTime';

const NOW_MS = Date.parse('2027-01-08T18:42:00Z');

afterEach(() => jest.restoreAllMocks());

test.each([
    [0, '0 min'],
    [45_000, '45 s'],
    [59_600, '1 min'],
    [HOUR_MS - 10_000, '1 h'],
    [205 * MINUTE_MS, '3 h 25 min'],
    [3 * DAY_MS, '3 days'],
])('formats a duration of %d ms as %s', (durationMs, expected) => {
    expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
    ['2027-01-08T00:05:00Z', '00:05'],
    ['2027-01-07T23:55:00Z', 'Thu'],
    ['2027-01-01T12:00:00Z', '1 Jan'],
])('formats the timestamp %s as %s', (instant, expected) => {
    expect(formatTimestamp(Date.parse(instant), NOW_MS)).toBe(expected);
});

test('counts days in the given time zone', () => {
    expect(formatDayAndTime(NOW_MS + 2 * HOUR_MS, NOW_MS, 'Asia/Dubai')).toBe('tomorrow at 00:42');
});

test('treats a time ahead of the phone clock as just now', () => {
    expect(formatAge(NOW_MS + 10 * MINUTE_MS, NOW_MS)).toBe('just now');
});

test('follows a phone with a 12-hour clock', () => {
    jest.spyOn(jest.requireMock('expo-localization'), 'getCalendars').mockReturnValue([{ uses24hourClock: false }]);

    expect(['00:05', '12:00', '18:30'].map(formatWallTime)).toEqual(['12:05 AM', '12:00 PM', '6:30 PM']);
});

test.each([
    [[5, 4, 3, 2, 1], 'weekdays'],
    [[6, 0], 'weekends'],
    [[0, 1, 3], 'Mon, Wed and Sun'],
    [[2], 'Tuesdays'],
])('formats the weekdays %j as %s', (days, expected) => {
    expect(formatWeekdays(days)).toBe(expected);
});
