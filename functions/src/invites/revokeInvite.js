import { inviteCodeSchema } from '@ingle/domain/codes';
import { idSchema } from '@ingle/domain/fields';
import * as z from 'zod';
import { requireOwner } from '../authorization.js';
import { updateOpenInvite } from './invites.js';

export const revokeInvite = {
    schema: z.object({ networkId: idSchema, code: inviteCodeSchema }),
    authorize: requireOwner,
    async handleRequest({ code }, { networkReference }) {
        await updateOpenInvite(networkReference, code, { status: 'revoked' });
    },
};
