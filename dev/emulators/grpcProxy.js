// When a write races with the start of a listener, the Firestore emulator can corrupt that client's gRPC stream
// (firebase/firebase-tools#8654). The SDK starts a listener of its own after every deletion, so no order of calls
// avoids the race. The SDK takes the corruption for RESOURCE_EXHAUSTED and waits about a minute. This proxy ends such
// a stream with UNAVAILABLE, which the SDK retries at once.
import { once } from 'node:events';
import { connect, createServer } from 'node:http2';
import { LOOPBACK_HOST } from '../ports.js';

// A gRPC message starts with a compression flag, which the emulator never sets, and a 32-bit length.
const PREFIX_BYTES = 5;
const MAX_MESSAGE_BYTES = 2 * 1024 * 1024;
const UNAVAILABLE_STATUS = { 'grpc-status': '14', 'grpc-message': 'The emulator did not complete the stream' };

/** Returns whether `bytes` ends where a message ends. Throws at an invalid prefix. */
function endsAtMessageBoundary(bytes) {
    let index = 0;
    while (index + PREFIX_BYTES <= bytes.length) {
        const messageLength = bytes.readUInt32BE(index + 1);
        if (bytes[index] !== 0 || messageLength > MAX_MESSAGE_BYTES) {
            throw new Error(`invalid gRPC prefix=${bytes.toString('hex', index, index + PREFIX_BYTES)}`);
        }
        index += PREFIX_BYTES + messageLength;
    }
    return index === bytes.length;
}

/** Yields runs of whole messages. Only the prefix after a corrupt message reveals it, so a run is checked as a whole. */
async function* readMessageRuns(stream) {
    let bytes = Buffer.alloc(0);
    for await (const chunk of stream) {
        bytes = Buffer.concat([bytes, chunk]);
        if (endsAtMessageBoundary(bytes)) {
            yield bytes;
            bytes = Buffer.alloc(0);
        }
    }
}

async function forwardCall(upstreamSession, request, response) {
    let status = UNAVAILABLE_STATUS;

    /** A call that has no messages carries its status in the headers. */
    function recordStatus({ 'grpc-status': code, 'grpc-message': message = '' }) {
        if (code !== undefined) {
            status = { 'grpc-status': code, 'grpc-message': message };
        }
    }

    response.writeHead(200, { 'content-type': 'application/grpc' });
    try {
        const upstream = upstreamSession.request(request.headers);
        upstream.on('response', recordStatus).on('trailers', recordStatus);
        response.on('close', () => upstream.destroy());
        request.pipe(upstream);
        for await (const messages of readMessageRuns(upstream)) {
            response.write(messages);
        }
    } catch {
        status = UNAVAILABLE_STATUS;
    }
    response.addTrailers(status);
    response.end();
}

/** Starts a loopback proxy on `port` for the gRPC server on `targetPort`. Resolves to `{ port, stop }`. */
export async function startGrpcProxy({ port, targetPort }) {
    const sessions = new Map();
    const server = createServer((request, response) =>
        forwardCall(sessions.get(request.stream.session), request, response),
    );
    server.on('session', (session) => {
        const upstreamSession = connect(`http://${LOOPBACK_HOST}:${targetPort}`);
        sessions.set(session, upstreamSession);
        upstreamSession.on('error', () => session.destroy()).on('close', () => session.destroy());
        session.on('close', () => {
            sessions.delete(session);
            upstreamSession.destroy();
        });
    });
    await once(server.listen(port, LOOPBACK_HOST), 'listening');

    function stopProxy() {
        server.close();
        sessions.forEach((_upstreamSession, session) => session.destroy());
    }

    return { port: server.address().port, stop: stopProxy };
}
