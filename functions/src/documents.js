import { IngleError } from '@ingle/domain/errors';

export function getUserReference(firestore, userId) {
    return firestore.collection('users').doc(userId);
}

export function getNetworkReference(firestore, networkId) {
    return firestore.collection('networks').doc(networkId);
}

export function getInviteReference(firestore, code) {
    return firestore.collection('invites').doc(code);
}

/** Returns the query for a user's documents in the subcollection `collectionId` of every network. */
export function queryUserDocuments(firestore, collectionId, userId) {
    return firestore.collectionGroup(collectionId).where('userId', '==', userId);
}

/** Returns the data of a document read in `transaction`, or throws NOT_FOUND. */
export async function requireDocument(transaction, reference) {
    const snapshot = await transaction.get(reference);
    if (!snapshot.exists) {
        throw new IngleError('NOT_FOUND', `${reference.path} does not exist`);
    }
    return snapshot.data();
}

export async function deleteMatchingDocuments(query) {
    const batch = query.firestore.batch();
    (await query.get()).forEach((snapshot) => batch.delete(snapshot.ref));
    await batch.commit();
}
