import { inviteCodeSchema } from '@ingle/domain/codes';
import { idSchema } from '@ingle/domain/fields';
import { inviteDetailsSchema } from '@ingle/domain/sharing/invites';
import { requireOwner } from '../authorization.js';
import { serializeGrant } from '../members/memberships.js';
import { updateOpenInvite } from './invites.js';

export const updateInvite = {
    schema: inviteDetailsSchema.extend({ networkId: idSchema, code: inviteCodeSchema }),
    authorize: requireOwner,
    async handleRequest({ code, label, grant }, { networkReference }) {
        await updateOpenInvite(networkReference, code, { ...serializeGrant(grant), label });
    },
};
