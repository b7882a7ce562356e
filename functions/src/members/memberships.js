import { IngleError } from '@ingle/domain/errors';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { deleteMatchingDocuments, requireDocument } from '../documents.js';

/** Returns the Firestore fields of a grant parsed by `grantSchema`. */
export function serializeGrant(grant) {
    const { accessExpiresAt } = grant;
    return { ...grant, accessExpiresAt: accessExpiresAt === null ? null : Timestamp.fromMillis(accessExpiresAt) };
}

/** Creates a membership, or reactivates a revoked one with a new grant. */
export function activateMembership(transaction, networkReference, { userId, profile, role, grant }) {
    transaction.set(
        networkReference.collection('memberships').doc(userId),
        {
            ...serializeGrant(grant),
            networkId: networkReference.id,
            userId,
            role,
            status: 'active',
            displayName: profile.displayName,
            isDeveloper: profile.isDeveloper,
            accessVersion: FieldValue.increment(1),
            joinedAt: FieldValue.serverTimestamp(),
        },
        { merge: true },
    );
}

/** Applies `changes` to an active membership other than the owner's. */
export function updateMembership(networkReference, userId, changes) {
    const reference = networkReference.collection('memberships').doc(userId);
    return reference.firestore.runTransaction(async (transaction) => {
        const { role, status } = await requireDocument(transaction, reference);
        if (role === 'owner') {
            throw new IngleError('OWNER_MEMBERSHIP_FIXED', `userId=${userId} owns ${networkReference.path}`);
        }
        if (status !== 'active') {
            throw new IngleError('NOT_FOUND', `${reference.path} has status=${status}`);
        }
        transaction.update(reference, { ...changes, accessVersion: FieldValue.increment(1) });
    });
}

/** The membership stays as a tombstone, from which the member's phone learns to erase its cache. */
export async function revokeMembership(networkReference, userId) {
    await updateMembership(networkReference, userId, { status: 'revoked' });
    await deleteMatchingDocuments(networkReference.collection('clientKeys').where('userId', '==', userId));
}
