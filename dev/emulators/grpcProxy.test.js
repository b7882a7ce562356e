import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect, createServer } from 'node:http2';
import { buffer as readBuffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { LOOPBACK_HOST } from '../ports.js';
import { startGrpcProxy } from './grpcProxy.js';

const MESSAGE = Buffer.from([0, 0, 0, 0, 2, 8, 1]);
const [OK, PERMISSION_DENIED, UNAVAILABLE] = ['0', '7', '14'];

/** Makes one call through a proxy to a server that answers with `handleCall`. */
async function callThroughProxy(testContext, handleCall) {
    const server = createServer(handleCall);
    await once(server.listen(0, LOOPBACK_HOST), 'listening');
    const proxy = await startGrpcProxy({ port: 0, targetPort: server.address().port });
    const session = connect(`http://${LOOPBACK_HOST}:${proxy.port}`);
    testContext.after(() => {
        session.destroy();
        proxy.stop();
        server.close();
    });
    const stream = session.request({ ':method': 'POST' }).end();
    const [[trailers], body] = await Promise.all([once(stream, 'trailers'), readBuffer(stream)]);
    return { status: trailers['grpc-status'], body };
}

function createCallHandler(body) {
    return (_request, response) => {
        response.addTrailers({ 'grpc-status': OK });
        response.end(body);
    };
}

test('forwards messages and their status', async (testContext) => {
    const result = await callThroughProxy(testContext, createCallHandler(MESSAGE));

    assert.deepEqual(result, { status: OK, body: MESSAGE });
});

test('forwards the status of a call that has no messages', async (testContext) => {
    const { status } = await callThroughProxy(testContext, ({ stream }) =>
        stream.respond({ 'grpc-status': PERMISSION_DENIED }, { endStream: true }),
    );

    assert.equal(status, PERMISSION_DENIED);
});

test('replaces a corrupt stream with the status UNAVAILABLE', async (testContext) => {
    const corruptBody = Buffer.concat([MESSAGE, Buffer.from('not a prefix')]);

    const result = await callThroughProxy(testContext, createCallHandler(corruptBody));

    assert.deepEqual(result, { status: UNAVAILABLE, body: Buffer.alloc(0) });
});
