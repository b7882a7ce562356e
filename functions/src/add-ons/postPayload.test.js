import assert from 'node:assert/strict';
import { createHmac } from 'node:crypto';
import { test } from 'node:test';
import { MAX_REPLY_BYTES } from '@ingle/domain/add-ons/reply';
import { MINUTE_MS } from '@ingle/domain/durations';
import { startTestEndpoint } from '../../../dev/add-ons/testAddOn.js';
import { postPayload } from './postPayload.js';
import { createSignatureHeaders, hasValidSignature } from './signature.js';

const BODY = '{"version":1}';

async function startEndpoint(context, fields) {
    const endpoint = await startTestEndpoint();
    context.after(endpoint.stop);
    return Object.assign(endpoint, { signingSecret: 'secret' }, fields);
}

test('signs the timestamp and the body as the contract describes', async (context) => {
    const endpoint = await startEndpoint(context);

    await postPayload(endpoint, BODY);

    const [{ headers, body }] = endpoint.requests;
    assert.equal(
        headers['ingle-signature'],
        createHmac('sha256', 'secret').update(`${headers['ingle-timestamp']}.${body}`).digest('hex'),
    );
});

test('accepts only a recent signature of the same body and secret', () => {
    const headerSets = [
        createSignatureHeaders('secret', BODY),
        createSignatureHeaders('secret', BODY, Date.now() - 6 * MINUTE_MS),
        createSignatureHeaders('other', BODY),
        createSignatureHeaders('secret', '{}'),
        {},
    ];

    assert.deepEqual(
        headerSets.map((headers) => hasValidSignature('secret', BODY, headers)),
        [true, false, false, false, false],
    );
});

test('does not follow a redirect', async (context) => {
    const target = await startEndpoint(context);
    const endpoint = await startEndpoint(context, {
        createReply(payload, response) {
            response.writeHead(307, { location: target.url });
        },
    });

    await assert.rejects(postPayload(endpoint, BODY), { code: 'ADD_ON_FAILED' });
    assert.deepEqual(target.requests, []);
});

test('times out when the reply never ends', async (context) => {
    const endpoint = await startEndpoint(context, {
        createReply: (payload, response) => new Promise(() => response.write('{')),
    });

    await assert.rejects(postPayload(endpoint, BODY, 200), { code: 'ADD_ON_TIMEOUT' });
});

for (const [title, reply] of [
    ['is not JSON', '<html>'],
    ['exceeds the size limit', { padding: 'x'.repeat(MAX_REPLY_BYTES) }],
]) {
    test(`refuses a reply that ${title}`, async (context) => {
        const endpoint = await startEndpoint(context, { createReply: () => reply });

        await assert.rejects(postPayload(endpoint, BODY), { code: 'ADD_ON_INVALID_REPLY' });
    });
}
