import { IngleError } from '@ingle/domain/errors';
import { idSchema, nameSchema, publicKeySchema } from '@ingle/domain/fields';
import { FieldValue } from 'firebase-admin/firestore';
import * as z from 'zod';
import { assertSignInNotRevoked, requireMember } from '../authorization.js';
import { deleteMatchingDocuments, getUserReference, requireDocument } from '../documents.js';

export const MAX_KEYS_PER_MEMBER = 50;

/** Admits a phone to the network's hubs. A member's keys beyond MAX_KEYS_PER_MEMBER are evicted, oldest first. */
export const registerClientKey = {
    schema: z.object({ networkId: idSchema, publicKey: publicKeySchema, phoneName: nameSchema }),
    authorize: requireMember,
    async handleRequest({ networkId, publicKey, phoneName }, { firestore, networkReference, userId, token }) {
        const clientKeys = networkReference.collection('clientKeys');
        await firestore.runTransaction(async (transaction) => {
            // Checked again inside the transaction, so that a lost phone cannot race with its removal.
            assertSignInNotRevoked(token, await requireDocument(transaction, getUserReference(firestore, userId)));
            const clientKey = await transaction.get(clientKeys.doc(publicKey));
            if (clientKey.exists && clientKey.get('userId') !== userId) {
                throw new IngleError('PERMISSION_DENIED', 'publicKey is registered to another user');
            }
            const createdAt = clientKey.get('createdAt') ?? FieldValue.serverTimestamp();
            transaction.set(clientKey.ref, { networkId, userId, publicKey, phoneName, createdAt });
        });
        await deleteMatchingDocuments(
            clientKeys.where('userId', '==', userId).orderBy('createdAt', 'desc').offset(MAX_KEYS_PER_MEMBER),
        );
    },
};
