import { getAccessExpiry, getLastAccessDate } from './accessDates';

test("access ends at midnight after its last day, in the home's time zone", () => {
    expect(getAccessExpiry('2027-01-15', 'America/New_York')).toBe(Date.parse('2027-01-16T05:00:00Z'));
});

test('a last day with a DST change reads back unchanged', () => {
    const accessExpiresAt = getAccessExpiry('2027-03-28', 'Europe/London');

    expect(getLastAccessDate(accessExpiresAt, 'Europe/London')).toBe('2027-03-28');
});
