import * as z from 'zod';
import { idSchema, nameSchema } from '../fields.js';
import { seriesNameSchema } from './hourlySeries.js';
import { idKeySchema } from './idMapping.js';
import { listDataScopes, scopesSchema } from './scopes.js';

export const ADD_ON_CATEGORIES = ['analytics', 'bridge', 'storage', 'ai', 'learnedRules', 'chat'];
export const MAX_HISTORY_DAY_COUNT = 28;

/** The history that an add-on receives beside the current state. By default it receives none. */
export const historyRequestSchema = z.strictObject({
    dayCount: z.int().min(0).max(MAX_HISTORY_DAY_COUNT).default(0),
    hourly: z.array(seriesNameSchema).max(seriesNameSchema.options.length).default([]),
    changes: z.enum(['none', 'manual', 'all']).default('none'),
});

/** A catalogue entry, `addOns/{id}`. `intervalHours` applies to the runtime `cloud`. */
export const addOnSchema = z.object({
    id: idSchema,
    name: nameSchema,
    publisher: nameSchema,
    tagline: z.string().min(1).max(60),
    description: z.string().min(1).max(600),
    category: z.enum(ADD_ON_CATEGORIES),
    runtime: z.enum(['cloud', 'gateway', 'phone']).default('cloud'),
    scopes: scopesSchema.refine((scopes) => listDataScopes(scopes).length > 0, 'scopes must include a data scope'),
    history: historyRequestSchema.prefault({}),
    intervalHours: z.int().min(1).max(168).default(24),
});

/**
 * `networks/{id}/installations/{addOnId}`, with the fields that a hub reads. `installationId` is new for each
 * installation. Only an add-on that runs in the home has its `idKey` here; that of a cloud add-on is server-only.
 */
export const installationSchema = addOnSchema
    .pick({ id: true, name: true, runtime: true, history: true, intervalHours: true })
    .extend({ installationId: idSchema, grantedScopes: scopesSchema, idKey: idKeySchema.optional() })
    .refine(({ runtime, idKey }) => runtime === 'cloud' || idKey !== undefined, 'idKey is required');
