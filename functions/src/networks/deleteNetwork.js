import { idSchema } from '@ingle/domain/fields';
import * as z from 'zod';
import { requireOwner } from '../authorization.js';
import { eraseNetwork } from './eraseNetwork.js';

export const deleteNetwork = {
    schema: z.object({ networkId: idSchema }),
    authorize: requireOwner,
    async handleRequest(params, { networkReference, userId }) {
        await eraseNetwork(networkReference, userId);
    },
};
