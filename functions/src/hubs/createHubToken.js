import { IngleError } from '@ingle/domain/errors';
import { idSchema } from '@ingle/domain/fields';
import * as z from 'zod';
import { hashText } from '../hashText.js';
import { assertHubActive } from './hubs.js';

async function requireHubSecret({ firestore, networkReference }, { hubId, secret }) {
    const [hub, hubSecret] = await firestore.getAll(
        networkReference.collection('hubs').doc(hubId),
        networkReference.collection('hubSecrets').doc(hubId),
    );
    assertHubActive(hub);
    // The timing of a comparison of digests says nothing about the secret.
    if (hubSecret.get('secretHash') !== hashText(secret)) {
        throw new IngleError('HUB_NOT_REGISTERED', `hubId=${hubId} is not registered with this secret`);
    }
    return { publicKey: hub.get('publicKey') };
}

/** Exchanges a gateway's secret for a custom token. `serverTimeMs` lets the gateway confirm its clock. */
export const createHubToken = {
    schema: z.object({ networkId: idSchema, hubId: idSchema, secret: z.string().min(1).max(256) }),
    authorize: requireHubSecret,
    async handleRequest({ networkId, hubId }, { auth, publicKey }) {
        // The owner chooses `hubId`, so using it as the uid would let an owner sign in as any user.
        const uid = `hub:${hashText(`${networkId}/${hubId}`)}`;
        const token = await auth.createCustomToken(uid, { networkId, hubId, publicKey });
        return { token, serverTimeMs: Date.now() };
    },
};
