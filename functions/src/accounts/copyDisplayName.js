import { nameSchema } from '@ingle/domain/fields';
import { onDocumentUpdated } from 'firebase-functions/firestore';
import { getUserReference, queryUserDocuments } from '../documents.js';

/** Owners and hubs cannot read a profile, so this trigger copies a new name to the user's memberships. */
export function createCopyDisplayNameTrigger({ firestore }) {
    return onDocumentUpdated('users/{userId}', async ({ data: change, params: { userId } }) => {
        if (change.before.get('displayName') === change.after.get('displayName')) {
            return;
        }
        await firestore.runTransaction(async (transaction) => {
            // Events can arrive out of order, so the name comes from the current profile.
            const profile = await transaction.get(getUserReference(firestore, userId));
            const { success: isValid, data: displayName } = nameSchema.safeParse(profile.get('displayName'));
            if (isValid) {
                const memberships = await transaction.get(queryUserDocuments(firestore, 'memberships', userId));
                memberships.forEach((membership) => transaction.update(membership.ref, { displayName }));
            }
        });
    });
}
