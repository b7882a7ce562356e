import { deleteMatchingDocuments, queryUserDocuments } from '../documents.js';

/** Deletes one of the user's keys from every network. */
export function deleteClientKey(firestore, userId, publicKey) {
    return deleteMatchingDocuments(
        queryUserDocuments(firestore, 'clientKeys', userId).where('publicKey', '==', publicKey),
    );
}
