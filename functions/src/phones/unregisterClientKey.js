import { publicKeySchema } from '@ingle/domain/fields';
import * as z from 'zod';
import { requireProfile } from '../authorization.js';
import { deleteClientKey } from './clientKeys.js';

/** For a phone that signs out. Unlike `removePhone`, it leaves the account's other sign-ins valid. */
export const unregisterClientKey = {
    schema: z.object({ publicKey: publicKeySchema }),
    authorize: requireProfile,
    async handleRequest({ publicKey }, { firestore, userId }) {
        await deleteClientKey(firestore, userId, publicKey);
    },
};
