import { grantSchema } from '@ingle/domain/documents';
import { idSchema } from '@ingle/domain/fields';
import * as z from 'zod';
import { requireOwner } from '../authorization.js';
import { serializeGrant, updateMembership } from './memberships.js';

export const updateMemberAccess = {
    schema: z.object({ networkId: idSchema, userId: idSchema, grant: grantSchema }),
    authorize: requireOwner,
    async handleRequest({ userId, grant }, { firestore, networkReference }) {
        await firestore.runTransaction((transaction) =>
            updateMembership(transaction, networkReference, userId, serializeGrant(grant)),
        );
    },
};
