import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import { createKeyPair } from './keys.js';
import { MAX_MESSAGE_BYTES } from './limits.js';
import { createTestServer } from './testing/testServer.js';

async function connectTwice(t, serverOptions) {
    const server = createTestServer(t, serverOptions);
    const [firstClient, secondClient] = [await server.connectClient(), await server.connectClient()];
    return { server, firstClient, secondClient, request: firstClient.createRequest('unlock', 'door') };
}

test('answers a request repeated on another session without running it again', async (t) => {
    const { server, firstClient, secondClient, request } = await connectTwice(t);
    await firstClient.sendPreparedRequest(request);

    assert.equal(await secondClient.sendPreparedRequest(request), 'door');
    assert.equal(server.requests.length, 1);
});

test('runs a request once when its copy arrives while it is still running', async (t) => {
    const { server, firstClient, secondClient, request } = await connectTwice(t, {
        handleRequest: () => flushMicrotasks('done'),
    });

    const results = await Promise.all([firstClient, secondClient].map((client) => client.sendPreparedRequest(request)));

    assert.deepEqual(results, ['done', 'done']);
    assert.equal(server.requests.length, 1);
});

test('returns the stored response to a retry 30 s later', async (t) => {
    const { server, firstClient, secondClient, request } = await connectTwice(t);
    await firstClient.sendPreparedRequest(request);

    server.advanceClock(30_000);

    assert.equal(await secondClient.sendPreparedRequest(request), 'door');
});

test('does not return a stored response to another key', async (t) => {
    const { server, firstClient, request } = await connectTwice(t, { isKeyAdmitted: () => true });
    const otherClient = await server.connectClient({ ...server.openConnection(), keyPair: createKeyPair(randomBytes) });
    await firstClient.sendPreparedRequest(request);

    assert.equal(await otherClient.sendPreparedRequest({ ...request, params: 'window' }), 'window');
});

test('dispatches a request for 10 s after its creation and no longer', async (t) => {
    t.mock.method(performance, 'now', () => 0);
    const { server, firstClient, request } = await connectTwice(t);
    const lateRequest = firstClient.createRequest('unlock');

    server.advanceClock(10_000);
    await firstClient.sendPreparedRequest(request);
    server.advanceClock(1);

    await assert.rejects(firstClient.sendPreparedRequest(lateRequest), { code: 'DEADLINE_EXCEEDED' });
    assert.equal(server.requests.length, 1);
});

test('does not dispatch a request created before a server restart', async (t) => {
    const { request } = await connectTwice(t);
    const restartedServer = createTestServer(t);
    const client = await restartedServer.connectClient();

    await assert.rejects(client.sendPreparedRequest(request), { code: 'OUTCOME_UNKNOWN' });
    assert.deepEqual(restartedServer.requests, []);
});

test('does not claim that a request never ran once its response may have been evicted', async (t) => {
    const { server, firstClient, request } = await connectTwice(t);

    server.advanceClock(120_000);

    await assert.rejects(firstClient.sendPreparedRequest(request), { code: 'OUTCOME_UNKNOWN' });
});

test('does not repeat a request whose response was too large to retain', async (t) => {
    const { server, firstClient, secondClient, request } = await connectTwice(t, {
        handleRequest: () => 'x'.repeat(10_000),
    });
    await firstClient.sendPreparedRequest(request);

    await assert.rejects(secondClient.sendPreparedRequest(request), { code: 'OUTCOME_UNKNOWN' });
    assert.equal(server.requests.length, 1);
});

test('limits the request rate of a key across its sessions', async (t) => {
    const { server, firstClient, secondClient } = await connectTwice(t, { requestRate: { burst: 1, perSecond: 1 } });
    await firstClient.sendRequest('echo');

    await assert.rejects(secondClient.sendRequest('echo'), { code: 'TOO_MANY_REQUESTS' });
    server.advanceClock(1000);

    assert.equal(await secondClient.sendRequest('echo', 1), 1);
});

test('answers MESSAGE_TOO_LARGE when a result exceeds 1 MiB', async (t) => {
    const client = await createTestServer(t, { handleRequest: () => 'x'.repeat(MAX_MESSAGE_BYTES) }).connectClient();

    await assert.rejects(client.sendRequest('getHistory'), { code: 'MESSAGE_TOO_LARGE' });
});

test('hides the message of an unexpected error from the client', async (t) => {
    const handleRequest = () => Promise.reject(new TypeError('networkKey=1234'));
    const client = await createTestServer(t, { handleRequest }).connectClient();

    await assert.rejects(client.sendRequest('echo'), { code: 'INTERNAL_ERROR', message: 'method=echo failed' });
});
