import { IngleError } from '@ingle/domain/errors';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { requireDocument } from '../documents.js';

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
export async function updateMembership(transaction, networkReference, userId, changes) {
    const reference = networkReference.collection('memberships').doc(userId);
    const { role, status } = await requireDocument(transaction, reference);
    if (role === 'owner') {
        throw new IngleError('OWNER_MEMBERSHIP_FIXED', `userId=${userId} owns ${networkReference.path}`);
    }
    if (status !== 'active') {
        throw new IngleError('NOT_FOUND', `${reference.path} has status=${status}`);
    }
    transaction.update(reference, { ...changes, accessVersion: FieldValue.increment(1) });
}

/**
 * The membership stays as a tombstone, from which the member's phone learns to erase its cache.
 * The keys go in the same transaction, because a second call is refused and could not delete them.
 */
export function revokeMembership(networkReference, userId) {
    return networkReference.firestore.runTransaction(async (transaction) => {
        const clientKeys = await transaction.get(
            networkReference.collection('clientKeys').where('userId', '==', userId),
        );
        await updateMembership(transaction, networkReference, userId, { status: 'revoked' });
        clientKeys.forEach((clientKey) => transaction.delete(clientKey.ref));
    });
}
