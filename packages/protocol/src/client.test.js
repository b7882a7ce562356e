import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import { IngleError } from '@ingle/domain/errors';
import fc from 'fast-check';
import { encodeRefusal } from './frames.js';
import { MAX_FRAME_BYTES, MAX_MESSAGE_BYTES } from './limits.js';
import { createTestServer } from './testing/testServer.js';

function dropIncomingFrames(transport) {
    transport.setListener({ onFrame() {}, onClose() {} });
}

test('receives the code and details of an IngleError', async (t) => {
    const error = new IngleError('DEVICE_LIMIT_REACHED', 'limit=10', { limit: 10 });
    const client = await createTestServer(t, { handleRequest: () => Promise.reject(error) }).connectClient();

    await assert.rejects(client.sendRequest('addDevice'), { code: error.code, details: { limit: 10 } });
});

test('sends the events of one turn in one frame, in order', async (t) => {
    const server = createTestServer(t);
    const client = await server.connectClient();
    await flushMicrotasks();
    const [session] = server.sessions;
    const frameCount = client.serverFrames.length;

    [1, 2, 3].forEach(session.sendEvent);
    await flushMicrotasks();

    assert.deepEqual(client.events, [1, 2, 3]);
    assert.equal(client.serverFrames.length, frameCount + 1);
});

test('sends a request on a local transport before it returns', async (t) => {
    const client = await createTestServer(t).connectClient();
    const initialFrameCount = client.clientFrames.length;

    const response = client.sendRequest('echo');

    assert.equal(client.clientFrames.length, initialFrameCount + 1);
    await response;
});

test('sends the requests of one turn in one relay frame', async (t) => {
    const server = createTestServer(t);
    const client = await server.connectClient(server.openConnection({ isRemote: true }));
    const initialFrameCount = client.clientFrames.length;

    await Promise.all([client.sendRequest('echo'), client.sendRequest('echo')]);

    assert.equal(client.clientFrames.length, initialFrameCount + 1);
});

test('carries any text across frames of at most 64 KiB', async (t) => {
    const client = await createTestServer(t).connectClient();
    const textArbitrary = fc
        .tuple(fc.string({ unit: 'binary', maxLength: 4 }), fc.nat(30_000))
        .map(([text, count]) => `${text}\n`.repeat(count));

    await fc.assert(
        fc.asyncProperty(fc.array(textArbitrary, { maxLength: 3 }), async (texts) => {
            assert.deepEqual(await Promise.all(texts.map((text) => client.sendRequest('echo', text))), texts);
        }),
        { seed: 1, numRuns: 20 },
    );

    assert.equal(Math.max(...client.clientFrames.map((frame) => frame.length)), MAX_FRAME_BYTES);
});

test('refuses to send a request above 1 MiB and stays connected', async (t) => {
    const client = await createTestServer(t).connectClient();

    await assert.rejects(client.sendRequest('echo', 'é'.repeat(MAX_MESSAGE_BYTES / 2)), { code: 'MESSAGE_TOO_LARGE' });

    assert.equal(await client.sendRequest('echo', 1), 1);
});

test('reports a command as unconfirmed when the path is cut before the response', async (t) => {
    const server = createTestServer(t, { handleRequest: (_method, _params, session) => session.close() });
    const client = await server.connectClient();

    assert.deepEqual(await client.executeCommand({}), { status: 'unconfirmed', errorCode: 'CONNECTION_LOST' });
});

test('reports a command as failed when the session was already closed', async (t) => {
    const client = await createTestServer(t).connectClient();

    client.close();

    assert.deepEqual(await client.executeCommand({}), { status: 'failed', errorCode: 'HUB_UNREACHABLE' });
});

test('passes the error code of a closing server to onClose', async (t) => {
    const server = createTestServer(t);
    const client = await server.connectClient();
    await flushMicrotasks();

    server.sessions.forEach((session) => session.close('ACCESS_REVOKED'));

    assert.equal((await client.closed).code, 'ACCESS_REVOKED');
});

test('does not accept ACCESS_REVOKED from an unauthenticated server', async (t) => {
    const server = createTestServer(t);
    const connection = server.openConnection();
    const { serverTransport } = connection;
    serverTransport.setListener({
        onFrame: () => serverTransport.sendFrame(encodeRefusal('ACCESS_REVOKED')),
        onClose() {},
    });

    await assert.rejects(server.connectClient(connection), { code: 'HANDSHAKE_FAILED' });
});

test('stops waiting for a handshake reply after 10 s', async (t) => {
    t.mock.timers.enable({ apis: ['setTimeout'] });
    const server = createTestServer(t);
    const connection = server.openConnection();
    dropIncomingFrames(connection.serverTransport);

    const connecting = server.connectClient(connection);
    t.mock.timers.tick(10_000);

    await assert.rejects(connecting, { code: 'HUB_UNREACHABLE' });
});

for (const [pathName, isRemote, timeoutSeconds] of [
    ['local', false, 10],
    ['remote', true, 30],
]) {
    test(`notices a dead ${pathName} path within ${timeoutSeconds} s`, async (t) => {
        t.mock.timers.enable({ apis: ['setInterval'] });
        const server = createTestServer(t);
        const client = await server.connectClient(server.openConnection({ isRemote }));
        dropIncomingFrames(client.serverTransport);

        t.mock.timers.tick(timeoutSeconds * 1000);

        assert.equal((await client.closed).code, 'CONNECTION_LOST');
    });
}

test('keeps a session without requests open for 2 min through heartbeats', async (t) => {
    t.mock.timers.enable({ apis: ['setInterval'] });
    const client = await createTestServer(t).connectClient();

    for (let elapsedSeconds = 0; elapsedSeconds < 120; elapsedSeconds += 1) {
        t.mock.timers.tick(1000);
        await flushMicrotasks();
    }

    assert.equal(await client.sendRequest('echo', 1), 1);
});

test('corrects its estimate of the server clock at the next heartbeat', async (t) => {
    t.mock.timers.enable({ apis: ['setInterval'] });
    const server = createTestServer(t);
    const client = await server.connectClient();
    server.advanceClock(20_000);

    t.mock.timers.tick(5000);
    await flushMicrotasks();

    assert.equal(await client.sendRequest('echo', 1), 1);
});
