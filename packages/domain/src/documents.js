import * as z from 'zod';
import { idSchema, nameSchema, publicKeySchema, timestampSchema, zoneNameSchema } from './fields.js';
import { PLAN_TIERS } from './plans.js';
import { timeWindowSchema } from './timeWindow.js';

// The Firestore documents that a hub replicates, with the fields that it reads. Timestamps are epoch milliseconds.

const grantIdsSchema = z.array(idSchema).max(500).default([]);

/** What a member may see and control. The default grants nothing. */
export const grantSchema = z.object({
    accessMode: z.enum(['all', 'zones', 'resources']).default('resources'),
    zoneIds: grantIdsSchema,
    resourceIds: grantIdsSchema,
    canControl: z.boolean().default(false),
    // Zones or resources excepted from `canControl`.
    viewOnlyIds: grantIdsSchema,
    accessExpiresAt: timestampSchema.nullable().default(null),
    accessWindow: timeWindowSchema.nullable().default(null),
});

/** `id` is the user's id. The server increments `accessVersion` on every change to the grant or the status. */
export const membershipSchema = grantSchema.extend({
    id: idSchema,
    displayName: nameSchema,
    role: z.enum(['owner', 'member']),
    status: z.enum(['invited', 'active', 'revoked']),
    isDeveloper: z.boolean().default(false),
    accessVersion: z.int().default(0),
});

export const networkSchema = z.object({
    id: idSchema,
    name: nameSchema,
    ownerId: idSchema,
    planTier: z.enum(PLAN_TIERS),
    deviceLimit: z.int(),
    deviceCount: z.int(),
});

/** One account on one phone. `id` is its public key. */
export const clientKeySchema = z.object({ id: publicKeySchema, userId: idSchema, phoneName: nameSchema });

/** A removed hub stays as a tombstone, so that its gateway learns of the removal. */
export const hubSchema = z.object({
    id: idSchema,
    kind: z.enum(['gateway', 'embedded']),
    publicKey: publicKeySchema,
    siteName: nameSchema,
    status: z.enum(['active', 'removed']),
});

export const zoneSchema = z.object({
    id: idSchema,
    name: zoneNameSchema,
    order: z.int(),
    icon: z.string().max(30).optional(),
});
