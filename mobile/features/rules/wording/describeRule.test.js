import { CAPABILITIES } from '@ingle/domain/capabilities';
import { conditionSchema } from '@ingle/domain/rules/conditions';
import {
    createSchedule,
    createSwitchAction,
    createSwitchCondition,
    IS_COLD,
    IS_EMPTY_FOR_10_MIN,
    IS_PRESSED,
} from '@ingle/domain/rules/testing/ruleBuilders';
import { createAction, listActionReferences } from '../../scenes/actions/attributeChoices';
import { createCondition, listConditionReferences } from '../editor/conditionDefaults';
import { createRuleDraft } from '../editor/ruleDraft';
import { describeRule, suggestRuleName } from './describeRule';

const NAMES = { motion: 'Office motion', room: 'Freezer', heater: 'Heater', light: 'Lamp', remote: 'Remote' };

/** Every resource has every attribute of the capability table. */
function getResource(id) {
    return {
        id,
        name: NAMES[id],
        zoneId: 'office',
        category: 'sensor',
        capabilities: Object.keys(CAPABILITIES),
        constraints: CAPABILITIES,
        state: {},
    };
}

const home = { getResource, getZoneName: () => 'Office', temperatureUnit: 'C' };
const createDraft = (fields) => createRuleDraft({ actions: [createSwitchAction('heater', false)], ...fields });

test.each([
    [
        'When Office has no motion for 15 min, turn off Heater.',
        { conditions: [IS_EMPTY_FOR_10_MIN], hysteresisMin: 15 },
    ],
    ['5 min after Heater is on, turn it off.', { conditions: [createSwitchCondition('heater', true)], delayMin: 5 }],
    [
        'When button 1 is pressed on Remote or Freezer is below 18°, turn off Heater.',
        { conditions: [IS_PRESSED, IS_COLD], conditionJoin: 'any' },
    ],
    [
        'On Mondays at 06:30, every 2 weeks, turn off Heater.',
        { schedule: createSchedule('06:30', { days: [1], intervalWeeks: 2 }) },
    ],
    [
        'Every day 15 min before sunset, turn on Heater and Lamp.',
        {
            schedule: createSchedule(null, { sunEvent: 'sunset', offsetMinutes: -15 }),
            actions: ['heater', 'light'].map((id) => createSwitchAction(id, true)),
        },
    ],
    [
        'When Freezer is below 18°, between 22:00 and 06:00 on weekends, send a notification.',
        {
            conditions: [IS_COLD],
            activeWindow: { startTime: '22:00', endTime: '06:00', days: [0, 6] },
            actions: [],
            shouldNotifyOwner: true,
        },
    ],
])('%s', (expected, fields) => {
    expect(describeRule(createDraft(fields), home)).toBe(expected);
});

test('shows a threshold in the user’s temperature unit', () => {
    expect(describeRule(createDraft({ conditions: [IS_COLD] }), { ...home, temperatureUnit: 'F' })).toContain(
        'below 64°',
    );
});

test('the editor’s first condition and action for every attribute are valid and have a wording', () => {
    const resource = getResource('light');
    const conditions = listConditionReferences(resource).map((reference) =>
        conditionSchema.parse(createCondition(resource, reference)),
    );
    const actions = listActionReferences(resource).map((reference) => createAction(resource, reference));

    const drafts = [
        ...conditions.map((condition) => ({ conditions: [condition] })),
        ...actions.map((action) => ({ actions: [action] })),
    ];

    expect(drafts.map((fields) => describeRule(createDraft(fields), home)).join('\n')).not.toMatch(
        /undefined|NaN|[a-z][A-Z](?!h)/,
    );
});

test('suggests a name from the first action and the time', () => {
    expect(suggestRuleName(createDraft({ schedule: createSchedule('06:30') }), home)).toBe('Turn off Heater at 06:30');
});
