import * as z from 'zod';
import { requireRecentSignIn } from '../authorization.js';
import { deleteMatchingDocuments, getNetworkReference, getUserReference, queryUserDocuments } from '../documents.js';
import { eraseNetwork } from '../networks/eraseNetwork.js';

/** Deletes the user's networks too. The sign-in goes last, so the user can repeat a call that failed midway. */
export const deleteAccount = {
    schema: z.object({}),
    authorize: requireRecentSignIn,
    async handleRequest(params, { auth, firestore, userId, profile }) {
        for (const networkId of profile?.ownedNetworkIds ?? []) {
            await eraseNetwork(getNetworkReference(firestore, networkId), userId);
        }
        await deleteMatchingDocuments(queryUserDocuments(firestore, 'memberships', userId));
        await deleteMatchingDocuments(queryUserDocuments(firestore, 'clientKeys', userId));
        await firestore.recursiveDelete(getUserReference(firestore, userId));
        await auth.deleteUser(userId);
    },
};
