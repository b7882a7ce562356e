import * as z from 'zod';
import { actionSchema } from '../actions.js';
import { getAttributeDefinition, isValidValue, resolveAttribute } from '../capabilities.js';
import { parseInput } from '../errors.js';
import { localDateSchema, timeOfDaySchema, weekdaysSchema } from '../localTime.js';
import { MAX_HISTORY_DAY_COUNT } from './documents.js';
import { seriesNameSchema } from './hourlySeries.js';
import { localDateTimeSchema } from './payload.js';
import { isCapabilityGranted } from './scopes.js';

export const MAX_REPLY_BYTES = 64 * 1024;
export const MAX_RESULT_ITEM_COUNT = 10;

const MAX_COMMAND_COUNT = 20;
const MAX_POINT_COUNT = 48;

const amountSchema = z.number().min(0).max(1e9);
const readingSchema = z.number().min(-1e9).max(1e9);
const countSchema = z.int().min(1).max(1e6);
const createListSchema = (shape) => z.array(z.object(shape)).max(MAX_RESULT_ITEM_COUNT);

function isSuggestibleAction(action) {
    const definition = getAttributeDefinition(action.capability, resolveAttribute(action));
    const isValid = definition?.isWritable === true && isValidValue(definition, action.value);
    return isValid && !isCapabilityGranted(action.capability, ['security']);
}

/** The app has a view for each kind of result. `resourceId` is the schema of a reference to a resource. */
function createResultShapes(resourceId) {
    const pointSchema = z.object({ at: localDateTimeSchema, value: readingSchema, usualValue: readingSchema });
    return {
        noDevices: {},
        tooLittleHistory: { requiredDayCount: countSchema },
        notes: {
            notes: createListSchema({
                title: z.string().min(1).max(80),
                text: z.string().max(400),
                resourceId: resourceId.optional(),
            }),
        },
        energyReport: {
            weekKwh: amountSchema,
            previousWeekKwh: amountSchema.nullable(),
            days: z.array(z.object({ date: localDateSchema, kwh: amountSchema })).max(MAX_HISTORY_DAY_COUNT),
            consumers: createListSchema({ resourceId, kwh: amountSchema }),
            standbyW: amountSchema,
            standbyLoads: createListSchema({ resourceId, powerW: amountSchema }),
            heatingHours: amountSchema.nullable(),
            unoccupiedKwh: amountSchema.nullable(),
        },
        anomalies: {
            checkedResourceCount: countSchema,
            anomalies: createListSchema({
                resourceId,
                series: seriesNameSchema.exclude(['heatingFraction', 'occupiedFraction']),
                startsAt: localDateTimeSchema,
                hourCount: countSchema.max(MAX_POINT_COUNT),
                value: readingSchema,
                usualValue: readingSchema,
                points: z.array(pointSchema).min(1).max(MAX_POINT_COUNT),
            }),
        },
        routines: {
            routines: createListSchema({
                action: actionSchema.extend({ resourceId }).refine(isSuggestibleAction, 'action cannot be suggested'),
                time: timeOfDaySchema,
                days: weekdaysSchema,
                matchedDayCount: countSchema,
                observedDayCount: countSchema,
            }),
        },
    };
}

/**
 * Validates an add-on's reply and replaces each alias with the id of its resource in `resourcesByAlias`.
 * Returns `{ result, commands }`, or throws ADD_ON_INVALID_REPLY.
 */
export function parseReply(reply, resourcesByAlias) {
    const resourceId = z
        .string()
        .refine((alias) => resourcesByAlias.has(alias), 'resourceId was not in the payload')
        .transform((alias) => resourcesByAlias.get(alias).id);
    const resultSchemas = Object.entries(createResultShapes(resourceId)).map(([kind, shape]) =>
        z.object({ kind: z.literal(kind), ...shape }),
    );
    const replySchema = z.object({
        result: z.discriminatedUnion('kind', resultSchemas),
        commands: z.array(actionSchema.extend({ resourceId })).max(MAX_COMMAND_COUNT).default([]),
    });
    return parseInput(replySchema, reply, 'ADD_ON_INVALID_REPLY');
}
