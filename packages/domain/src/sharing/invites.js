import * as z from 'zod';
import { grantSchema } from '../documents.js';
import { nameSchema } from '../fields.js';

export const INVITE_LIFETIME_DAYS = 7;

/** What the owner chooses for an invite. `label` says whom it is for, and only the owner sees it. */
export const inviteDetailsSchema = z.object({
    label: nameSchema.nullable().default(null),
    grant: grantSchema.prefault({}),
});

/** Returns 'open', 'used', 'revoked' or 'expired'. */
export function getInviteState({ status, expiresAt }, timeMs) {
    return status === 'open' && timeMs >= expiresAt ? 'expired' : status;
}
