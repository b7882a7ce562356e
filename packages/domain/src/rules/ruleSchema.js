import * as z from 'zod';
import { idSchema, nameSchema } from '../fields.js';
import { actionListSchema } from '../scenes/sceneSchema.js';
import { timeWindowSchema } from '../timeWindow.js';
import { conditionSchema, isButtonCondition } from './conditions.js';
import { scheduleSchema } from './schedule.js';

export const MAX_CONDITION_COUNT = 20;
export const MAX_WAIT_MINUTES = 1440;

const waitMinutesSchema = z.int('Choose a wait of up to 24 hours.').min(0).max(MAX_WAIT_MINUTES).default(0);

const hasButton = (rule) => rule.conditions.some(isButtonCondition);

// The editor shows each message beside its `field`.
const INVALID_COMBINATIONS = [
    {
        field: 'hysteresisMin',
        message: 'Use a delay or hysteresis, not both.',
        isPresent: (rule) => rule.delayMin > 0 && rule.hysteresisMin > 0,
    },
    {
        field: 'activeWindow',
        message: 'Use a schedule or active hours, not both.',
        isPresent: (rule) => rule.schedule !== null && rule.activeWindow !== null,
    },
    {
        field: 'hysteresisMin',
        message: 'A button press lasts only a moment, so it can’t use hysteresis. Choose a delay.',
        isPresent: (rule) => rule.hysteresisMin > 0 && hasButton(rule),
    },
    {
        field: 'schedule',
        message: 'A button press can’t be combined with a schedule. Remove one of them.',
        isPresent: (rule) => rule.schedule !== null && hasButton(rule),
    },
    {
        field: 'conditions',
        message: 'Add a condition or a schedule.',
        isPresent: (rule) => rule.enabled && rule.conditions.length === 0 && rule.schedule === null,
    },
    {
        field: 'hysteresisMin',
        message: 'Hysteresis needs a condition. Add one, or choose No wait.',
        isPresent: (rule) => rule.enabled && rule.conditions.length === 0 && rule.hysteresisMin > 0,
    },
    {
        field: 'actions',
        message: 'Add an action, or turn on Notify me.',
        isPresent: (rule) => rule.enabled && !hasEffect(rule),
    },
];

/** Notifying the owner counts as an action. */
export function hasEffect(rule) {
    return rule.actions.length > 0 || rule.shouldNotifyOwner === true;
}

/** The stored fields of a rule, each checked alone. Parsing fills in every default. */
export const ruleFieldsSchema = z.object({
    name: nameSchema,
    enabled: z.boolean(),
    conditions: z.array(conditionSchema).max(MAX_CONDITION_COUNT, `Use ${MAX_CONDITION_COUNT} conditions or fewer.`),
    conditionJoin: z.enum(['all', 'any']).default('all'),
    schedule: scheduleSchema.nullable().default(null),
    activeWindow: timeWindowSchema.nullable().default(null),
    delayMin: waitMinutesSchema,
    hysteresisMin: waitMinutesSchema,
    actions: actionListSchema,
    shouldNotifyOwner: z.boolean().default(false),
    disabledReason: z.string().max(100).nullable().default(null),
    hubId: idSchema.nullable().default(null),
});

/** A rule that a hub can run. */
export const ruleSchema = ruleFieldsSchema.superRefine((rule, context) => {
    for (const { field, message, isPresent } of INVALID_COMBINATIONS) {
        if (isPresent(rule)) {
            context.addIssue({ code: 'custom', path: [field], message });
        }
    }
});

/** Returns the distinct ids of the resources that a rule reads or sets. */
export function listRuleResourceIds({ conditions, actions }) {
    return [...new Set([...conditions, ...actions].map(({ resourceId }) => resourceId))];
}
