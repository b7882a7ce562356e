import { IngleError } from '@ingle/domain/errors';
import { createTransport } from '../transports/transport.js';

/** Returns two connected transports that deliver frames in microtasks, with the frames that each side has sent. */
export function createMemoryTransports({ isRemote = false, peerId = 'peer' } = {}) {
    function createEndpoint(sentFrames, getPeer) {
        return createTransport({
            isRemote,
            peerId,
            writeFrame(frame) {
                sentFrames.push(frame);
                Promise.resolve().then(() => getPeer().reportFrame(frame));
            },
            releaseResources() {
                const error = new IngleError('CONNECTION_LOST', 'peer closed the transport');
                Promise.resolve().then(() => getPeer().reportFailure(error));
            },
        });
    }

    const clientFrames = [];
    const serverFrames = [];
    const client = createEndpoint(clientFrames, () => server);
    const server = createEndpoint(serverFrames, () => client);
    return { clientTransport: client.transport, serverTransport: server.transport, clientFrames, serverFrames };
}
