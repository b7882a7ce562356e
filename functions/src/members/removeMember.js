import { idSchema } from '@ingle/domain/fields';
import * as z from 'zod';
import { requireOwner } from '../authorization.js';
import { revokeMembership } from './memberships.js';

export const removeMember = {
    schema: z.object({ networkId: idSchema, userId: idSchema }),
    authorize: requireOwner,
    async handleRequest({ userId }, { networkReference }) {
        await revokeMembership(networkReference, userId);
    },
};
