import { nameSchema } from '@ingle/domain/fields';
import { FieldValue } from 'firebase-admin/firestore';
import * as z from 'zod';
import { requireSignIn } from '../authorization.js';
import { getUserReference } from '../documents.js';

/** A repeated call changes nothing, so the app can retry and `isDeveloper` stays as chosen at sign-up. */
export const createUserProfile = {
    schema: z.object({ displayName: nameSchema, isDeveloper: z.boolean().default(false) }),
    authorize: requireSignIn,
    async handleRequest({ displayName, isDeveloper }, { auth, firestore, userId }) {
        const { email } = await auth.getUser(userId);
        const userReference = getUserReference(firestore, userId);
        await firestore.runTransaction(async (transaction) => {
            if ((await transaction.get(userReference)).exists) {
                return;
            }
            transaction.create(userReference, {
                email,
                displayName,
                isDeveloper,
                preferences: {},
                ownedNetworkIds: [],
                minAuthTimeSeconds: 0,
                createdAt: FieldValue.serverTimestamp(),
            });
        });
    },
};
