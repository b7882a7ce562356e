import { describeRecurrence } from './describeSchedule';

test.each([
    [{ intervalWeeks: 1 }, 'No end date'],
    [{ intervalWeeks: 1, endDate: '2027-02-26' }, 'Until Fri 26 Feb'],
    [{ intervalWeeks: 2, startDate: '2027-01-11' }, 'Every 2 weeks · from Mon 11 Jan'],
])('describes the recurrence of %j', (schedule, expectedText) => {
    expect(describeRecurrence(schedule, '2027-01-08')).toBe(expectedText);
});
