import { inviteCodeSchema } from '@ingle/domain/codes';
import { grantSchema } from '@ingle/domain/documents';
import { IngleError } from '@ingle/domain/errors';
import { z } from 'zod';
import { requireProfile } from '../authorization.js';
import { getInviteReference, getNetworkReference, requireDocument } from '../documents.js';
import { activateMembership } from '../members/memberships.js';
import { assertInviteOpen, requireInvite } from './invites.js';
import { recordRedemptionAttempt } from './recordRedemptionAttempt.js';

/** An open invite already counts against `memberLimit`, so redeeming it needs no limit check. */
export const redeemInvite = {
    schema: z.object({ code: inviteCodeSchema }),
    authorize: requireProfile,
    async handleRequest({ code }, { firestore, userId, profile }) {
        await recordRedemptionAttempt(firestore, userId);
        const inviteReference = getInviteReference(firestore, code);
        return firestore.runTransaction(async (transaction) => {
            const invite = await requireInvite(transaction, inviteReference);
            const networkReference = getNetworkReference(firestore, invite.networkId);
            const network = await requireDocument(transaction, networkReference);
            const membership = await transaction.get(networkReference.collection('memberships').doc(userId));
            if (membership.get('status') === 'active') {
                throw new IngleError('ALREADY_MEMBER', `${membership.ref.path} is already active`);
            }
            assertInviteOpen(invite);

            const grant = grantSchema.parse(invite);
            activateMembership(transaction, networkReference, { userId, profile, role: 'member', grant });
            transaction.update(inviteReference, { status: 'used', usedBy: userId });
            return { networkId: invite.networkId, networkName: network.name };
        });
    },
};
