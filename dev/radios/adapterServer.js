import { once } from 'node:events';
import { createServer } from 'node:net';
import { LOOPBACK_HOST } from '../ports.js';

/** A loopback TCP port that stands in for an adapter's serial port. `handleSocket` receives each connection. */
export async function startAdapterServer(handleSocket) {
    let currentSocket = null;
    const server = createServer({ noDelay: true }, (socket) => {
        currentSocket?.destroy();
        currentSocket = socket;
        socket.on('error', () => socket.destroy());
        handleSocket(socket);
    });
    const listenOnPort = (port) => once(server.listen(port, LOOPBACK_HOST), 'listening');
    await listenOnPort(0);
    const { port } = server.address();

    return {
        url: `tcp://${LOOPBACK_HOST}:${port}`,
        writeBytes: (bytes) => currentSocket?.writable && currentSocket.write(bytes),
        isConnected: () => currentSocket?.destroyed === false,
        plugIn: () => listenOnPort(port),
        unplug() {
            currentSocket?.destroy();
            server.close();
        },
    };
}
