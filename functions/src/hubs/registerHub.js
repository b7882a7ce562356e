import { hubSchema } from '@ingle/domain/documents';
import { IngleError } from '@ingle/domain/errors';
import { idSchema, nameSchema } from '@ingle/domain/fields';
import { FieldValue } from 'firebase-admin/firestore';
import * as z from 'zod';
import { requireOwner } from '../authorization.js';
import { requireDocument } from '../documents.js';
import { assertBelowLimit } from '../plans/planLimits.js';
import { getActiveHubs, getSiteNames } from './hubs.js';

const schema = hubSchema
    .pick({ kind: true, publicKey: true, siteName: true })
    .extend({
        networkId: idSchema,
        hubId: idSchema,
        secretHash: z.hash('sha256').optional(),
        phoneName: nameSchema.nullable().default(null),
    })
    .refine(({ kind, secretHash }) => (kind === 'gateway') === (secretHash !== undefined), {
        path: ['secretHash'],
        message: 'must be present exactly when kind=gateway',
    });

/** Registering a known `hubId` replaces its registration, so the app can retry. */
export const registerHub = {
    schema,
    authorize: requireOwner,
    async handleRequest({ hubId, kind, publicKey, secretHash, siteName, phoneName }, { firestore, networkReference }) {
        await firestore.runTransaction(async (transaction) => {
            const { siteLimit } = await requireDocument(transaction, networkReference);
            const otherHubs = (await getActiveHubs(transaction, networkReference)).filter(({ id }) => id !== hubId);
            if (kind === 'gateway') {
                assertBelowLimit('SITE_LIMIT_REACHED', getSiteNames(otherHubs).length, siteLimit);
                transaction.set(networkReference.collection('hubSecrets').doc(hubId), { secretHash });
            } else if (otherHubs.some((hub) => hub.kind === 'embedded')) {
                throw new IngleError('EMBEDDED_HUB_EXISTS', `${networkReference.path} already has an embedded hub`);
            }

            const hub = { kind, publicKey, siteName, phoneName, status: 'active' };
            transaction.set(networkReference.collection('hubs').doc(hubId), {
                ...hub,
                createdAt: FieldValue.serverTimestamp(),
            });
            transaction.update(networkReference, { sites: getSiteNames([...otherHubs, hub]) });
        });
    },
};
