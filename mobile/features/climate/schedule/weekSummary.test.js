import { PROGRAM_TEMPLATES } from '@ingle/domain/climate/programEditing';
import { describeProgram, listDaySegments } from './weekSummary';

test('a Sunday without changes continues the last change of the week before', () => {
    expect(listDaySegments(PROGRAM_TEMPLATES.workplace, 0)).toMatchObject([
        { transition: { preset: 'away' }, minuteCount: 1440 },
    ]);
});

test('a change at midnight leaves no stretch from the day before', () => {
    const transitions = [
        { day: 1, time: '00:00', preset: 'sleep' },
        { day: 1, time: '06:00', preset: 'home' },
    ];

    expect(listDaySegments(transitions, 1).map(({ minuteCount }) => minuteCount)).toEqual([360, 1080]);
});

test.each([
    ['The same every day', PROGRAM_TEMPLATES.homeAllDay],
    ['Weekdays and weekend', PROGRAM_TEMPLATES.outOnWeekdays],
    ['13 changes a week', PROGRAM_TEMPLATES.homeAllDay.slice(1)],
])('describes a program as "%s"', (expectedText, transitions) => {
    expect(describeProgram({ isEnabled: true, transitions })).toBe(expectedText);
});
