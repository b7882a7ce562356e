import { idSchema } from '@ingle/domain/fields';
import * as z from 'zod';
import { requireOwner } from '../authorization.js';
import { requireDocument } from '../documents.js';
import { createHubTombstone, getActiveHubs, getSiteNames } from './hubs.js';

/** Frees the hub's site and device slots, also when the hub itself never connects again. */
export const removeHub = {
    schema: z.object({ networkId: idSchema, hubId: idSchema }),
    authorize: requireOwner,
    async handleRequest({ hubId }, { firestore, networkReference }) {
        const hubReference = networkReference.collection('hubs').doc(hubId);
        await firestore.runTransaction(async (transaction) => {
            const { deviceCount } = await requireDocument(transaction, networkReference);
            const hub = await requireDocument(transaction, hubReference);
            const otherHubs = (await getActiveHubs(transaction, networkReference)).filter(({ id }) => id !== hubId);
            const slots = await transaction.get(networkReference.collection('deviceSlots').where('hubId', '==', hubId));

            slots.forEach((slot) => transaction.delete(slot.ref));
            transaction.delete(networkReference.collection('hubSecrets').doc(hubId));
            transaction.set(hubReference, createHubTombstone(hub));
            transaction.update(networkReference, {
                sites: getSiteNames(otherHubs),
                deviceCount: deviceCount - slots.size,
            });
        });
    },
};
