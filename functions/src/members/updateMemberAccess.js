import { grantSchema } from '@ingle/domain/documents';
import { idSchema } from '@ingle/domain/fields';
import { z } from 'zod';
import { requireOwner } from '../authorization.js';
import { serializeGrant, updateMembership } from './memberships.js';

export const updateMemberAccess = {
    schema: z.object({ networkId: idSchema, userId: idSchema, grant: grantSchema }),
    authorize: requireOwner,
    async handleRequest({ userId, grant }, { networkReference }) {
        await updateMembership(networkReference, userId, serializeGrant(grant));
    },
};
