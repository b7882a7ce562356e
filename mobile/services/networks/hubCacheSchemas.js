import { CAPABILITY_NAMES } from '@ingle/domain/capabilities';
import { timestampSchema } from '@ingle/domain/fields';
import { timeZoneSchema } from '@ingle/domain/localTime';
import { RESOURCE_CATEGORIES } from '@ingle/domain/resources';
import * as z from 'zod';

const attributesSchema = z.record(z.string(), z.object({}));

// The collections that the first frame is drawn from.
const ITEM_SCHEMAS = {
    hubStatus: z.object({ timeZone: timeZoneSchema }),
    resources: z.object({
        name: z.string(),
        category: z.enum(RESOURCE_CATEGORIES),
        capabilities: z.array(z.enum(CAPABILITY_NAMES)),
        constraints: attributesSchema,
        state: attributesSchema,
    }),
};

const changeSchema = z
    .object({ collection: z.string(), id: z.string(), item: z.looseObject({}) })
    .refine(({ collection, item }) => ITEM_SCHEMAS[collection]?.safeParse(item).success ?? true);

export const snapshotSchema = z.object({ lastSeenAt: timestampSchema, changes: z.array(changeSchema) });

export const addressSchema = z.object({ host: z.string(), port: z.int() });
