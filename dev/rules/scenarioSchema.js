import { scalarValueSchema } from '@ingle/domain/actions';
import { CAPABILITY_NAMES } from '@ingle/domain/capabilities';
import { coordinatesSchema } from '@ingle/domain/fields';
import { timeZoneSchema } from '@ingle/domain/localTime';
import * as z from 'zod';

// An offset is required, so that no result depends on the time zone of the process.
const instantSchema = z
    .union([z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })])
    .transform((text) => Date.parse(text));
const idSchema = z.string();
const capabilitySchema = z.enum(CAPABILITY_NAMES);
const valueSchema = scalarValueSchema.nullable();
// The hub validates the rest, and skips an invalid rule as it does in a home.
const ruleDocumentSchema = z.looseObject({ id: idSchema });

const eventSchema = z.discriminatedUnion('type', [
    z.object({
        at: instantSchema,
        type: z.literal('report'),
        resourceId: idSchema,
        capability: capabilitySchema,
        attribute: z.string().nullish(),
        value: valueSchema,
    }),
    z.object({ at: instantSchema, type: z.literal('offline'), resourceId: idSchema }),
    z.object({ at: instantSchema, type: z.literal('saveRule'), rule: ruleDocumentSchema }),
    z.object({ at: instantSchema, type: z.enum(['hubStop', 'hubStart']) }),
]);

export const scenarioSchema = z
    .object({
        timeZone: timeZoneSchema.default('UTC'),
        coordinates: coordinatesSchema.nullable().default(null),
        start: instantSchema,
        end: instantSchema,
        resources: z
            .record(
                idSchema,
                z.partialRecord(capabilitySchema, z.union([valueSchema, z.record(z.string(), valueSchema)])),
            )
            .default({}),
        rules: z.array(ruleDocumentSchema).default([]),
        events: z.array(eventSchema).default([]),
    })
    .superRefine(({ resources, events }, context) => {
        events.forEach(({ resourceId }, index) => {
            if (resourceId !== undefined && !Object.hasOwn(resources, resourceId)) {
                const message = `resourceId=${resourceId} is not in resources`;
                context.addIssue({ code: 'custom', path: ['events', index], message });
            }
        });
    });
