import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import { FRAME_TYPES } from './frames.js';
import { MAX_FRAME_BYTES, MAX_MESSAGE_BYTES } from './limits.js';
import {
    MAX_SESSIONS_PER_KEY,
    MAX_UNAUTHENTICATED_CONNECTIONS,
    MAX_UNAUTHENTICATED_CONNECTIONS_PER_PEER,
} from './server.js';
import { createTestServer, openRawChannel } from './testing/testServer.js';

function openConnections(server, connectionCount, getPeerId = () => 'peer') {
    return Array.from({ length: connectionCount }, (_, index) => server.openConnection({ peerId: getPeerId(index) }));
}

test('opens no session for a replay of a whole connection', async (t) => {
    const server = createTestServer(t);
    const client = await server.connectClient();
    await client.sendRequest('unlock');

    client.clientFrames.forEach(server.openConnection().transport.sendFrame);
    await flushMicrotasks();

    assert.equal(server.sessions.size, 1);
    assert.equal(server.requests.length, 1);
});

test('closes a session that sends a frame above 64 KiB', async (t) => {
    const client = await createTestServer(t).connectClient();

    client.transport.sendFrame(new Uint8Array(MAX_FRAME_BYTES + 1).fill(FRAME_TYPES.data));

    assert.equal((await client.closed).code, 'FRAME_TOO_LARGE');
});

test('closes a session that sends a message of 2 MiB', async (t) => {
    const { channel, closeErrorCode } = await openRawChannel(createTestServer(t).openConnection());

    channel.sendLine('x'.repeat(2 * MAX_MESSAGE_BYTES));

    assert.equal(await closeErrorCode, 'MESSAGE_TOO_LARGE');
});

test('closes a session that sends a request without a deadline', async (t) => {
    const { channel, bootId, closeErrorCode } = await openRawChannel(createTestServer(t).openConnection());

    channel.sendMessage({ type: 'request', msgId: '1', bootId, method: 'unlock' });

    assert.equal(await closeErrorCode, 'INVALID_MESSAGE');
});

test('limits the unauthenticated connections of one peer and still accepts another peer', async (t) => {
    const server = createTestServer(t);
    openConnections(server, MAX_UNAUTHENTICATED_CONNECTIONS_PER_PEER);

    await assert.rejects(server.connectClient(), { code: 'TOO_MANY_CONNECTIONS' });
    await assert.doesNotReject(server.connectClient(server.openConnection({ peerId: 'other' })));
});

test('limits the unauthenticated connections of all peers and still serves an open session', async (t) => {
    const server = createTestServer(t);
    const client = await server.connectClient();
    await flushMicrotasks();

    openConnections(server, MAX_UNAUTHENTICATED_CONNECTIONS, String);

    await assert.rejects(server.connectClient(), { code: 'TOO_MANY_CONNECTIONS' });
    assert.equal(await client.sendRequest('echo', 1), 1);
});

test('closes connections that do not authenticate within 10 s', async (t) => {
    t.mock.timers.enable({ apis: ['setTimeout'] });
    const server = createTestServer(t);
    openConnections(server, MAX_UNAUTHENTICATED_CONNECTIONS_PER_PEER);

    t.mock.timers.tick(10_000);

    await assert.doesNotReject(server.connectClient());
});

test('limits the handshake rate of a peer', async (t) => {
    const server = createTestServer(t);

    for (let attemptCount = 0; attemptCount < 40; attemptCount += 1) {
        server.openConnection().transport.sendFrame(Uint8Array.of(FRAME_TYPES.sessionHandshake));
        await flushMicrotasks();
    }

    await assert.rejects(server.connectClient(), { code: 'TOO_MANY_CONNECTIONS' });
});

test('closes the oldest session of a key that opens too many', async (t) => {
    const server = createTestServer(t);
    const oldestClient = await server.connectClient();

    await Promise.all(openConnections(server, MAX_SESSIONS_PER_KEY).map(server.connectClient));

    assert.equal((await oldestClient.closed).code, 'TOO_MANY_CONNECTIONS');
    assert.equal(server.sessions.size, MAX_SESSIONS_PER_KEY);
});

test('closes a session that is silent for 60 s without sending it a frame', async (t) => {
    t.mock.timers.enable({ apis: ['setInterval'] });
    const server = createTestServer(t);
    const connection = server.openConnection();
    const { channel, closeErrorCode } = await openRawChannel(connection);
    channel.sendMessage({ type: 'hello' });
    await flushMicrotasks();
    const frameCount = connection.serverFrames.length;

    t.mock.timers.tick(60_000);

    assert.equal(await closeErrorCode, 'CONNECTION_LOST');
    assert.equal(connection.serverFrames.length, frameCount);
});
