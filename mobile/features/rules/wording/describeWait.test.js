import { createSchedule, IS_COLD, IS_EMPTY_FOR_10_MIN } from '@ingle/domain/rules/testing/ruleBuilders';
import { createRuleDraft } from '../editor/ruleDraft';
import { describeWait } from './describeWait';

const conditions = [IS_EMPTY_FOR_10_MIN];
const schedule = createSchedule('06:30');

test.each([
    ['Runs the moment it is true.', { conditions: [IS_COLD] }],
    ['Runs right after the 10 min above.', { conditions }],
    ['Runs at the scheduled time.', { schedule }],
    ['Waits after the 10 min above, then runs only if it is still true.', { conditions, delayMin: 5 }],
    ['Waits after the scheduled time, then runs.', { schedule, delayMin: 5 }],
    ['Must stay true the whole time. A break restarts the count.', { conditions, hysteresisMin: 10 }],
    ['Must stay true the whole time. The 10 min above include it.', { conditions, hysteresisMin: 5 }],
])('%s', (expected, fields) => {
    expect(describeWait(createRuleDraft(fields))).toBe(expected);
});
