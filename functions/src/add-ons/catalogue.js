import { randomBytes } from 'node:crypto';
import { BUILT_IN_ADD_ONS } from '@ingle/domain/add-ons/catalogue';
import { addOnSchema } from '@ingle/domain/add-ons/documents';
import { getAddOnReference, getEndpointReference } from './references.js';

const SIGNING_SECRET_BYTES = 32;

/** Returns the built-in add-ons, each cloud add-on with its `endpointUrl` under `functionsUrl`. */
export function listBuiltInAddOns(functionsUrl) {
    const baseUrl = functionsUrl.replace(/\/+$/, '');
    return BUILT_IN_ADD_ONS.map(({ functionName, ...addOn }) =>
        functionName ? { ...addOn, endpointUrl: `${baseUrl}/${functionName}` } : addOn,
    );
}

/** Creates or replaces a catalogue entry. Returns a cloud add-on's signing secret, which a replacement keeps. */
export function publishAddOn(firestore, { endpointUrl, ...fields }) {
    const { id, ...addOn } = addOnSchema.parse(fields);
    return firestore.runTransaction(async (transaction) => {
        const endpoint = await transaction.get(getEndpointReference(firestore, id));
        transaction.set(getAddOnReference(firestore, id), addOn);
        if (addOn.runtime !== 'cloud') {
            return undefined;
        }
        const signingSecret = endpoint.get('signingSecret') ?? randomBytes(SIGNING_SECRET_BYTES).toString('hex');
        transaction.set(endpoint.ref, { url: endpointUrl, signingSecret });
        return signingSecret;
    });
}
