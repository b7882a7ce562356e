import { idSchema, nameSchema } from '@ingle/domain/fields';
import * as z from 'zod';
import { requireOwner } from '../authorization.js';
import { assertHubActive, getActiveHubs, getSiteNames } from './hubs.js';

export const renameSite = {
    schema: z.object({ networkId: idSchema, hubId: idSchema, siteName: nameSchema }),
    authorize: requireOwner,
    async handleRequest({ hubId, siteName }, { firestore, networkReference }) {
        const hubReference = networkReference.collection('hubs').doc(hubId);
        await firestore.runTransaction(async (transaction) => {
            assertHubActive(await transaction.get(hubReference));
            const hubs = await getActiveHubs(transaction, networkReference);

            transaction.update(hubReference, { siteName });
            transaction.update(networkReference, {
                sites: getSiteNames(hubs.map((hub) => (hub.id === hubId ? { ...hub, siteName } : hub))),
            });
        });
    },
};
