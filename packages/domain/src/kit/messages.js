// The payloads that a hub and a kit device exchange; see docs/device-kit.md.
import * as z from 'zod';
import { actionSchema } from '../actions.js';
import { CAPABILITIES, isValidValue } from '../capabilities.js';
import { DAY_MS, SECOND_MS } from '../durations.js';
import { idSchema, nameSchema, publicKeySchema } from '../fields.js';
import { resourceDescriptorsSchema } from '../resources.js';

export const DEFAULT_DEVICE_PORT = 7421;
/** Enough for every attribute of MAX_RESOURCES_PER_DEVICE resources. */
export const MAX_REPORTS_PER_EVENT = 2048;

/** Constraints may narrow an entry of the capability table, but not widen it. */
function isWithinDefinition(definition, { min = definition.min, max = definition.max, values }) {
    const declaredValues = [min, max, ...(values ?? [])].filter((value) => value !== undefined);
    const isEmpty = min > max || values?.length === 0;
    return !isEmpty && declaredValues.every((value) => isValidValue(definition, value));
}

function checkConstraints(resources, context) {
    for (const { key, constraints } of resources) {
        for (const [capability, attributes] of Object.entries(constraints)) {
            for (const [attribute, attributeConstraints] of Object.entries(attributes)) {
                const addIssue = (message) =>
                    context.addIssue({ code: 'custom', path: [key, capability, attribute], message });
                if (attribute === 'preset') {
                    addIssue('is provided by the hub and cannot be declared');
                } else if (!isWithinDefinition(CAPABILITIES[capability][attribute], attributeConstraints)) {
                    addIssue('min, max and values must be a non-empty subset of the capability table');
                }
            }
        }
    }
}

/** `id` is the one in the device's mDNS record. */
export const deviceDescriptionSchema = z.object({
    id: idSchema,
    manufacturer: nameSchema,
    model: nameSchema,
    resources: resourceDescriptorsSchema.superRefine(checkConstraints, { when: ({ issues }) => issues.length === 0 }),
});

export const pairingRequestSchema = z.object({ publicKey: publicKeySchema });
export const pairingResponseSchema = z.object({ publicKey: publicKeySchema, description: deviceDescriptionSchema });

/** `key` is the key of one of the device's resources. */
const reportSchema = actionSchema
    .omit({ resourceId: true })
    .required()
    .extend({ key: z.string().max(64) });

export const reportsEventSchema = z.object({
    type: z.literal('reports'),
    reports: z.array(reportSchema).max(MAX_REPORTS_PER_EVENT),
});

export const deviceCommandSchema = reportSchema.extend({
    timeoutSeconds: z
        .number()
        .positive()
        .max(DAY_MS / SECOND_MS)
        .optional(),
});
