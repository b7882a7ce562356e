import { indexByAlias } from '@ingle/domain/add-ons/idMapping';
import { createPayload, homeDataSchema, MAX_PAYLOAD_BYTES } from '@ingle/domain/add-ons/payload';
import { parseReply } from '@ingle/domain/add-ons/reply';
import { isCommandGranted, listDataScopes } from '@ingle/domain/add-ons/scopes';
import { HOUR_MS } from '@ingle/domain/durations';
import { IngleError } from '@ingle/domain/errors';
import { idSchema } from '@ingle/domain/fields';
import * as z from 'zod';
import { requireHub } from '../authorization.js';
import { assertHubActive } from '../hubs/hubs.js';
import { recordAttempt } from '../rateLimit.js';
import { assertInstalled, assertListed } from './installations.js';
import { postPayload } from './postPayload.js';
import {
    getAddOnReference,
    getDeliveryRateLimitReference,
    getEndpointReference,
    getIdMappingReference,
    getInstallationReference,
} from './references.js';

export const DELIVERY_RATE_LIMIT = { maxAttemptCount: 12, windowMs: HOUR_MS, errorCode: 'ADD_ON_RATE_LIMITED' };

/** Reads the grant on every call, because the hub's replica may not have received a withdrawal yet. */
async function readGrant({ hubId, addOnId }, { firestore, networkReference }) {
    const [hub, installation, idMapping, addOn, endpoint] = await firestore.getAll(
        networkReference.collection('hubs').doc(hubId),
        getInstallationReference(networkReference, addOnId),
        getIdMappingReference(networkReference, addOnId),
        getAddOnReference(firestore, addOnId),
        getEndpointReference(firestore, addOnId),
    );
    assertHubActive(hub);
    assertInstalled(installation);
    assertListed(addOn);
    const runtime = installation.get('runtime');
    if (runtime !== 'cloud') {
        throw new IngleError('INVALID_REQUEST', `addOnId=${addOnId} has runtime=${runtime}, expected cloud`);
    }
    assertListed(endpoint);
    // The app lists only the scopes that the catalogue requests now, so the owner could not withdraw any other.
    const grantedScopes = installation.get('grantedScopes').filter((scope) => addOn.get('scopes').includes(scope));
    if (listDataScopes(grantedScopes).length === 0) {
        throw new IngleError('ADD_ON_SCOPE_DENIED', `addOnId=${addOnId} has no data scope`);
    }
    return { installation, grantedScopes, idKey: idMapping.get('idKey'), endpoint: endpoint.data() };
}

async function assertGrantUnchanged(installation) {
    const { updateTime } = await installation.ref.get();
    if (!updateTime?.isEqual(installation.updateTime)) {
        throw new IngleError('ADD_ON_GRANT_CHANGED', `${installation.ref.path} changed during the delivery`);
    }
}

/** Returns the reply under real ids, without the commands that the grant does not cover. */
function resolveReply(reply, payload, homeData, { idKey, grantedScopes }) {
    const offeredResources = indexByAlias(idKey, homeData.resources);
    const sentResources = payload.resources.map((sent) => ({ ...sent, id: offeredResources.get(sent.id).id }));
    const { result, commands } = parseReply(reply, indexByAlias(idKey, sentResources));
    const isGranted = ({ resourceId, capability }) =>
        sentResources.some((sent) => sent.id === resourceId && isCommandGranted(sent, capability, grantedScopes));
    return { result, commands: commands.filter(isGranted) };
}

/**
 * Sends a hub's data to a cloud add-on, and stores none of it. An IngleError means that nothing was sent.
 * It returns `payload`, for the hub's log, with either `{ result, commands }` or the add-on's `errorCode`.
 */
export const deliverAddOnPayload = {
    schema: z.object({ networkId: idSchema, hubId: idSchema, addOnId: idSchema, homeData: homeDataSchema }),
    authorize: requireHub,
    async handleRequest(params, context) {
        const grant = await readGrant(params, context);
        const payload = createPayload(params.homeData, grant);
        const body = JSON.stringify(payload);
        if (body.length > MAX_PAYLOAD_BYTES) {
            throw new IngleError('MESSAGE_TOO_LARGE', `byteCount=${body.length} exceeds ${MAX_PAYLOAD_BYTES}`);
        }
        await recordAttempt(getDeliveryRateLimitReference(context.networkReference, params), DELIVERY_RATE_LIMIT);
        try {
            const reply = await postPayload(grant.endpoint, body);
            await assertGrantUnchanged(grant.installation);
            return { payload, ...resolveReply(reply, payload, params.homeData, grant) };
        } catch (error) {
            if (!(error instanceof IngleError)) {
                throw error;
            }
            return { payload, errorCode: error.code };
        }
    },
};
