import { onRequest } from 'firebase-functions/https';
import { hasValidSignature } from '../signature.js';

/** Returns an HTTPS function on the third-party contract. `computeResult(payload)` sees nothing but the request. */
export function createService({ getSigningSecret, computeResult }) {
    return onRequest({ invoker: 'public' }, async (request, response) => {
        if (request.method !== 'POST') {
            response.set('allow', 'POST').sendStatus(405);
            return;
        }
        const signingSecret = await getSigningSecret();
        if (!signingSecret || !hasValidSignature(signingSecret, request.rawBody ?? '', request.headers)) {
            response.sendStatus(401);
            return;
        }
        response.json({ result: computeResult(request.body) });
    });
}
