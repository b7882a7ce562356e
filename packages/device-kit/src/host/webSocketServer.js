import { once } from 'node:events';
import { createServer } from 'node:http';
import { SECOND_MS } from '@ingle/domain/durations';
import { IngleError } from '@ingle/domain/errors';
import { MAX_FRAME_BYTES } from '@ingle/protocol/limits';
import { createWebSocketTransport } from '@ingle/protocol/transports/webSocketTransport';
import { WebSocketServer } from 'ws';

const MAX_TCP_CONNECTIONS = 512;
const UPGRADE_TIMEOUT_MS = 5 * SECOND_MS;
const UPGRADE_REQUIRED_STATUS = 426;

/** The options of `ws` for either end of a connection. Ciphertext does not compress. */
export const SOCKET_OPTIONS = { maxPayload: MAX_FRAME_BYTES, closeTimeout: SECOND_MS, perMessageDeflate: false };

/** Listens on `host` (default: every interface) and calls `onTransport(transport)` for each WebSocket connection. */
export async function startWebSocketServer({ host, port, logger, onTransport }) {
    const httpServer = createServer(
        { requestTimeout: UPGRADE_TIMEOUT_MS, connectionsCheckingInterval: UPGRADE_TIMEOUT_MS },
        (_request, response) => response.writeHead(UPGRADE_REQUIRED_STATUS, { Connection: 'close' }).end(),
    );
    httpServer.maxConnections = MAX_TCP_CONNECTIONS;
    try {
        await once(httpServer.listen(port, host), 'listening');
    } catch (error) {
        throw new IngleError('LISTEN_FAILED', `Cannot listen on port ${port}: ${error.message}`);
    }

    const webSocketServer = new WebSocketServer({ server: httpServer, ...SOCKET_OPTIONS });
    webSocketServer.on('error', (error) => logger.error({ err: error }, 'WebSocket server failed'));
    webSocketServer.on('connection', (socket, request) => {
        onTransport(
            createWebSocketTransport(socket, { peerId: request.socket.remoteAddress, binaryType: 'nodebuffer' }),
        );
    });

    /** Stops accepting connections at once, and resolves when the open transports have been closed. */
    async function stopServer() {
        webSocketServer.close();
        httpServer.close();
        httpServer.closeAllConnections();
        await once(httpServer, 'close');
    }

    return { port: httpServer.address().port, stop: stopServer };
}
