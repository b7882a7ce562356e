import { inviteCodeSchema } from '@ingle/domain/codes';
import { grantSchema } from '@ingle/domain/documents';
import { MINUTE_MS } from '@ingle/domain/durations';
import { IngleError } from '@ingle/domain/errors';
import * as z from 'zod';
import { requireProfile } from '../authorization.js';
import { getInviteReference, getNetworkReference, getUserReference, requireDocument } from '../documents.js';
import { activateMembership } from '../members/memberships.js';
import { recordAttempt } from '../rateLimit.js';
import { assertInviteOpen, requireInvite } from './invites.js';

export const REDEMPTION_RATE_LIMIT = {
    maxAttemptCount: 10,
    windowMs: 15 * MINUTE_MS,
    errorCode: 'INVITE_RATE_LIMITED',
};

/** An open invite already counts against `memberLimit`, so redeeming it needs no limit check. */
export const redeemInvite = {
    schema: z.object({ code: inviteCodeSchema }),
    authorize: requireProfile,
    async handleRequest({ code }, { firestore, userId, profile }) {
        const rateLimits = getUserReference(firestore, userId).collection('rateLimits');
        await recordAttempt(rateLimits.doc('redeemInvite'), REDEMPTION_RATE_LIMIT);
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
