import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { afterEach, test } from 'node:test';
import { startWebSocketServer } from '@ingle/device-kit/host/webSocketServer';
import { connectClient } from '@ingle/protocol/client';
import { createKeyPair } from '@ingle/protocol/keys';
import { MAX_FRAME_BYTES } from '@ingle/protocol/limits';
import { openRawChannel } from '@ingle/protocol/testing/testServer';
import { createWebSocketTransport } from '@ingle/protocol/transports/webSocketTransport';
import { WebSocket } from 'ws';
import { openLocalTransport } from '../../../dev/gateway/connectPhone.js';
import { waitUntil } from '../../../dev/gateway/waitUntil.js';
import { startTestHome } from '../testing/testHome.js';

const home = await startTestHome({ logLevel: 'debug' });
const { gateway } = home;

async function connectTo(address, keyPair = home.keys.keyPair) {
    const transport = await openLocalTransport(address);
    return connectClient({ transport, ...home.keys, keyPair, getRandomBytes: randomBytes });
}

async function openSocket() {
    const socket = new WebSocket(`ws://${gateway.host}:${gateway.port}`);
    await once(socket, 'open');
    return socket;
}

/** Replaces each frame that `client` sends with the frames that `getFrames(frame)` returns. */
function interceptFrames({ transport }, getFrames) {
    const { sendFrame } = transport;
    transport.sendFrame = (frame) => getFrames(frame).forEach(sendFrame);
}

afterEach(async function assertGatewayKeepsServing() {
    assert.equal((await home.client.executeCommand(home.createLevelAction(40))).status, 'confirmed');
});

test('refuses an unknown key', async () => {
    await assert.rejects(connectTo(gateway, createKeyPair(randomBytes)), { code: 'UNKNOWN_KEY' });
});

test('refuses a replayed frame', async (t) => {
    const client = await home.connectOwner(t);
    interceptFrames(client, (frame) => [frame, frame]);

    await client.executeCommand(home.createLevelAction(10));

    assert.equal((await client.closed).code, 'INVALID_FRAME');
});

test('refuses an altered frame', async (t) => {
    const client = await home.connectOwner(t);
    interceptFrames(client, (frame) => [frame.with(5, frame[5] ^ 1)]);

    await client.executeCommand(home.createLevelAction(20));

    assert.equal((await client.closed).code, 'INVALID_FRAME');
    assert.notEqual(home.getResource(home.dimmer.id).state.level.percent, 20);
});

test('refuses an oversized frame', async (t) => {
    const client = await home.connectOwner(t);

    client.transport.sendFrame(new Uint8Array(MAX_FRAME_BYTES + 1));

    assert.equal((await client.closed).code, 'FRAME_TOO_LARGE');
});

test('a phone refuses an impostor that replays a handshake reply of the gateway', async (t) => {
    const socket = await openSocket();
    const [[recordedReply], { channel }] = await Promise.all([
        once(socket, 'message'),
        openRawChannel({ transport: createWebSocketTransport(socket), ...home.keys }),
    ]);
    channel.close();
    const impostor = await startWebSocketServer({
        host: gateway.host,
        port: 0,
        onTransport: (transport) =>
            transport.setListener({ onFrame: () => transport.sendFrame(recordedReply), onClose() {} }),
    });
    t.after(impostor.stop);

    await assert.rejects(connectTo({ host: gateway.host, port: impostor.port }), { code: 'HANDSHAKE_FAILED' });
});

test('drops a client that stops reading', async (t) => {
    const socket = await openSocket();
    t.after(() => socket.terminate());
    const { channel } = await openRawChannel({ transport: createWebSocketTransport(socket), ...home.keys });
    const pingLines = Array(20_000).fill('{"type":"ping"}').join('\n');

    socket.pause();
    await waitUntil(() => {
        channel.sendLine(pingLines);
        return socket.readyState === WebSocket.CLOSED;
    });

    assert.match(gateway.getOutput(), /SEND_BUFFER_FULL/);
});
