import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { publishAddOn } from '@ingle/functions/add-ons/catalogue';
import { getAddOnReference, getEndpointReference } from '@ingle/functions/add-ons/references';
import { LOOPBACK_HOST } from '../ports.js';

/**
 * Starts a third party's endpoint on a loopback port. `requests` holds each `{ headers, body, payload }` received.
 * Replace `createReply(payload, response)` to change the answer; a string is sent as it is, anything else as JSON.
 */
export async function startTestEndpoint() {
    const server = createServer(async (request, response) => {
        const body = await readText(request);
        const payload = JSON.parse(body);
        endpoint.requests.push({ headers: request.headers, body, payload });
        const reply = await endpoint.createReply(payload, response);
        response.end(typeof reply === 'string' ? reply : JSON.stringify(reply));
    });
    await once(server.listen(0, LOOPBACK_HOST), 'listening');
    const endpoint = {
        url: `http://${LOOPBACK_HOST}:${server.address().port}/`,
        requests: [],
        createReply: () => ({ result: { kind: 'notes', notes: [] } }),
        stop: () => server.close().closeAllConnections(),
    };
    return endpoint;
}

/** Starts a test endpoint and lists it in the catalogue under a new id. Call `dispose()` when done. */
export async function startTestAddOn(firestore, fields) {
    const endpoint = await startTestEndpoint();
    const id = `test-${randomBytes(6).toString('hex')}`;
    const signingSecret = await publishAddOn(firestore, {
        id,
        name: 'Tariff advisor',
        publisher: 'Example Energy',
        tagline: 'Finds cheaper hours for your appliances',
        description: 'Compares when you use power with the prices of the day.',
        category: 'analytics',
        scopes: ['energy', 'climate', 'presence'],
        history: { dayCount: 1, hourly: ['consumedKwh', 'temperatureC'], changes: 'all' },
        endpointUrl: endpoint.url,
        ...fields,
    });

    async function disposeAddOn() {
        endpoint.stop();
        await Promise.all([getAddOnReference(firestore, id).delete(), getEndpointReference(firestore, id).delete()]);
    }

    return Object.assign(endpoint, { id, signingSecret, dispose: disposeAddOn });
}
