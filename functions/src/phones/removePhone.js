import { publicKeySchema } from '@ingle/domain/fields';
import { Timestamp } from 'firebase-admin/firestore';
import * as z from 'zod';
import { requireRecentSignIn } from '../authorization.js';
import { getUserReference } from '../documents.js';
import { deleteClientKey } from './clientKeys.js';

/** For a lost phone. Firebase cannot revoke a single sign-in, so this ends all of them, the caller's too. */
export const removePhone = {
    schema: z.object({ publicKey: publicKeySchema }),
    authorize: requireRecentSignIn,
    async handleRequest({ publicKey }, { auth, firestore, userId }) {
        // Sign-ins end first; otherwise the phone could register its key again in between.
        await getUserReference(firestore, userId).update({ minAuthTimeSeconds: Timestamp.now().seconds });
        await auth.revokeRefreshTokens(userId);
        await deleteClientKey(firestore, userId, publicKey);
    },
};
