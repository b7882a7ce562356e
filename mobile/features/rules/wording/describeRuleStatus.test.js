import { MINUTE_MS } from '@ingle/domain/durations';
import { getRuleFingerprint } from '@ingle/domain/rules/ruleIdentity';
import { ruleSchema } from '@ingle/domain/rules/ruleSchema';
import { createRule, createSchedule, IS_COLD, IS_EMPTY_FOR_10_MIN } from '@ingle/domain/rules/testing/ruleBuilders';
import { describeRuleStatus } from './describeRuleStatus';

const NOW_MS = Date.parse('2027-01-11T09:00Z');
const addMinutes = (minutes) => NOW_MS + minutes * MINUTE_MS;

const HOME = {
    getResource: (id) => ({
        id,
        name: 'Cellar',
        online: true,
        constraints: {},
        state: { temperature: { celsius: 20.5 } },
    }),
    temperatureUnit: 'C',
    hubId: 'hub1',
    isOnGateway: true,
    nowMs: NOW_MS,
    timeZone: 'UTC',
};

const COUNTING_ACTIVITY = {
    result: 'undetermined',
    isArmed: true,
    deadlineAt: null,
    windowState: null,
    conditions: [{ result: 'counting', trueSinceMs: addMinutes(-6), dueAt: addMinutes(4) }],
};

function describeStatus(ruleFields, activityFields, homeFields) {
    const rule = ruleSchema.parse(createRule({ conditions: [IS_EMPTY_FOR_10_MIN], ...ruleFields }));
    const status = { fingerprint: getRuleFingerprint(rule), activity: { ...COUNTING_ACTIVITY, ...activityFields } };
    return describeRuleStatus(rule, status, { ...HOME, ...homeFields });
}

test('a countdown includes the delay that follows the duration', () => {
    expect(describeStatus({ delayMin: 5 }).title).toBe('Runs in 9 min');
});

test('a deferred deadline adds no second delay', () => {
    expect(describeStatus({ delayMin: 5 }, { isArmed: false, deadlineAt: addMinutes(-1) }).title).toBe('Runs in 4 min');
});

test('there is no countdown when the window closes first', () => {
    const activeWindow = { startTime: '08:00', endTime: '09:02', days: [1] };

    const { title } = describeStatus({ activeWindow }, { windowState: { isOpen: true, nextChangeAt: addMinutes(2) } });

    expect(title).toBe('Its active hours end before it can run');
});

test('the next run of a schedule includes its delay', () => {
    const ruleFields = { conditions: [], schedule: createSchedule('10:00'), delayMin: 5 };

    expect(describeStatus(ruleFields, { conditions: [], nextOccurrenceAt: addMinutes(60) }).title).toBe(
        'Next: today 10:05',
    );
});

test('a rule that waits for one condition shows its reading', () => {
    const { detail } = describeStatus(
        { conditions: [IS_COLD] },
        { result: 'false', conditions: [{ result: 'false' }] },
    );

    expect(detail).toBe('Waiting until Cellar is below 18° · 20.5° now');
});

test('a rule on the embedded hub of another phone is not said to keep running', () => {
    expect(describeStatus({}, {}, { isOffline: true, isOnGateway: false }).detail).toMatch(/only while Ingle is open/);
});

test('a rule in a network without a hub does not wait for a gateway', () => {
    expect(describeStatus({}, {}, { hubId: undefined }).title).toBe('Nothing can run it yet');
});
