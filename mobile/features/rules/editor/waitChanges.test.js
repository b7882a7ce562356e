import { IS_COLD, IS_EMPTY_FOR_10_MIN } from '@ingle/domain/rules/testing/ruleBuilders';
import { createRuleDraft } from './ruleDraft';
import { getConditionChanges, getInitialWaitMinutes, getWaitChanges } from './waitChanges';

const createAbsence = (minutes) => ({ ...IS_EMPTY_FOR_10_MIN, value: minutes });

test('hysteresis starts at the minutes of an absentFor condition', () => {
    expect(getInitialWaitMinutes(createRuleDraft({ conditions: [createAbsence(20)] }), 'hysteresisMin')).toBe(20);
});

test.each([
    { absentMinutes: 10, nextMinutes: 3, expected: 3 },
    { absentMinutes: 10, nextMinutes: 15, expected: 15 },
    { absentMinutes: 30, nextMinutes: 3, expected: 30 },
])(
    'changing hysteresis from 10 to $nextMinutes turns absentFor $absentMinutes into $expected',
    ({ absentMinutes, nextMinutes, expected }) => {
        const draft = createRuleDraft({ conditions: [createAbsence(absentMinutes)], hysteresisMin: 10 });

        expect(getWaitChanges(draft, 'hysteresisMin', nextMinutes).conditions[0].value).toBe(expected);
    },
);

test('a delay replaces the hysteresis and changes no condition', () => {
    const draft = createRuleDraft({ conditions: [createAbsence(10)], hysteresisMin: 10 });

    expect(getWaitChanges(draft, 'delayMin', 3)).toEqual({ delayMin: 3, hysteresisMin: 0 });
});

test.each([
    ['shortening absentFor shortens the hysteresis', [createAbsence(3), IS_COLD], 3],
    ['lengthening the only condition lengthens the hysteresis', [createAbsence(30)], 30],
    ['lengthening absentFor keeps the hysteresis of other conditions', [createAbsence(30), IS_COLD], 10],
])('%s', (title, conditions, expected) => {
    expect(getConditionChanges({ hysteresisMin: 10 }, conditions).hysteresisMin).toBe(expected);
});
