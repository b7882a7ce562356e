import { randomBytes } from 'node:crypto';
import { generateCode, INVITE_CODE_LENGTH } from '@ingle/domain/codes';
import { DAY_MS } from '@ingle/domain/durations';
import { idSchema } from '@ingle/domain/fields';
import { INVITE_LIFETIME_DAYS, inviteDetailsSchema } from '@ingle/domain/sharing/invites';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { requireOwner } from '../authorization.js';
import { getInviteReference, requireDocument } from '../documents.js';
import { serializeGrant } from '../members/memberships.js';
import { assertBelowLimit } from '../plans/planLimits.js';

async function countMembersAndOpenInvites(transaction, networkReference) {
    const members = await transaction.get(networkReference.collection('memberships').where('status', '==', 'active'));
    const openInvites = await transaction.get(
        networkReference.firestore
            .collection('invites')
            .where('networkId', '==', networkReference.id)
            .where('status', '==', 'open')
            .where('expiresAt', '>', Timestamp.now()),
    );
    return members.size + openInvites.size;
}

export const createInvite = {
    schema: inviteDetailsSchema.extend({ networkId: idSchema }),
    authorize: requireOwner,
    async handleRequest({ networkId, label, grant }, { firestore, networkReference }) {
        const code = generateCode(INVITE_CODE_LENGTH, randomBytes);
        const expiresAt = Date.now() + INVITE_LIFETIME_DAYS * DAY_MS;
        await firestore.runTransaction(async (transaction) => {
            const { memberLimit } = await requireDocument(transaction, networkReference);
            const usedCount = await countMembersAndOpenInvites(transaction, networkReference);
            assertBelowLimit('MEMBER_LIMIT_REACHED', usedCount, memberLimit);

            transaction.create(getInviteReference(firestore, code), {
                ...serializeGrant(grant),
                code,
                networkId,
                label,
                status: 'open',
                usedBy: null,
                expiresAt: Timestamp.fromMillis(expiresAt),
                createdAt: FieldValue.serverTimestamp(),
            });
        });
        return { code, expiresAt };
    },
};
