import { grantSchema } from '@ingle/domain/documents';
import { nameSchema } from '@ingle/domain/fields';
import { MAX_FREE_NETWORKS_PER_OWNER } from '@ingle/domain/plans';
import { FieldValue } from 'firebase-admin/firestore';
import * as z from 'zod';
import { requireProfile } from '../authorization.js';
import { getNetworkReference, getUserReference, requireDocument } from '../documents.js';
import { activateMembership } from '../members/memberships.js';
import { assertBelowLimit, getPlanFields } from '../plans/planLimits.js';

const OWNER_GRANT = grantSchema.parse({ accessMode: 'all', canControl: true });

export const createNetwork = {
    schema: z.object({ name: nameSchema }),
    authorize: requireProfile,
    async handleRequest({ name }, { firestore, userId }) {
        const userReference = getUserReference(firestore, userId);
        const networkReference = firestore.collection('networks').doc();
        await firestore.runTransaction(async (transaction) => {
            const profile = await requireDocument(transaction, userReference);
            const ownedNetworks = await Promise.all(
                profile.ownedNetworkIds.map((networkId) => transaction.get(getNetworkReference(firestore, networkId))),
            );
            const freeNetworkCount = ownedNetworks.filter((network) => network.get('planTier') === 'free').length;
            assertBelowLimit('NETWORK_LIMIT_REACHED', freeNetworkCount, MAX_FREE_NETWORKS_PER_OWNER);

            transaction.create(networkReference, {
                ...getPlanFields('free'),
                name,
                ownerId: userId,
                sites: [],
                deviceCount: 0,
                createdAt: FieldValue.serverTimestamp(),
            });
            activateMembership(transaction, networkReference, { userId, profile, role: 'owner', grant: OWNER_GRANT });
            transaction.update(userReference, { ownedNetworkIds: FieldValue.arrayUnion(networkReference.id) });
        });
        return { networkId: networkReference.id };
    },
};
