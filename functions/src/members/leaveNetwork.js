import { idSchema } from '@ingle/domain/fields';
import * as z from 'zod';
import { requireMember } from '../authorization.js';
import { revokeMembership } from './memberships.js';

export const leaveNetwork = {
    schema: z.object({ networkId: idSchema }),
    authorize: requireMember,
    async handleRequest(params, { networkReference, userId }) {
        await revokeMembership(networkReference, userId);
    },
};
