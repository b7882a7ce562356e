import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { getDevPorts, LOOPBACK_HOST } from '../ports.js';

export const FAULTS = ['refuse', 'stall', 'unavailable'];

const FIREBASE_SERVER_NAMES = ['auth', 'firestore', 'firestoreGrpc', 'functions'];

/** A CORS preflight succeeds, so that a browser sees the 503 of the request that follows. */
function createUnavailableResponse(requestText) {
    const getHeader = (name) => requestText.match(new RegExp(`^${name}: (.*)\r$`, 'im'))?.[1] ?? '*';
    const headerLines = [
        requestText.startsWith('OPTIONS') ? 'HTTP/1.1 200 OK' : 'HTTP/1.1 503 Service Unavailable',
        `Access-Control-Allow-Origin: ${getHeader('Origin')}`,
        `Access-Control-Allow-Headers: ${getHeader('Access-Control-Request-Headers')}`,
        'Access-Control-Allow-Credentials: true',
        'Content-Length: 0',
        'Connection: close',
    ];
    return `${headerLines.join('\r\n')}\r\n\r\n`;
}

const FAULT_HANDLERS = {
    refuse: (socket) => socket.resetAndDestroy(),
    stall: (socket) => socket.resume(),
    unavailable: (socket) => socket.once('data', (data) => socket.end(createUnavailableResponse(data.toString()))),
};

/**
 * Starts a loopback TCP proxy to `targetPort`. `setFault(fault)` drops the open connections and applies one of FAULTS
 * to new ones; `setFault(null)` forwards them again.
 */
export async function startFaultProxy(targetPort) {
    const sockets = new Set();
    let currentFault = null;

    function trackSocket(socket) {
        sockets.add(socket);
        socket.on('error', () => socket.destroy()).on('close', () => sockets.delete(socket));
    }

    function forwardConnection(socket) {
        const upstream = connect({ host: LOOPBACK_HOST, port: targetPort, noDelay: true });
        trackSocket(upstream);
        upstream.on('close', () => socket.destroySoon());
        socket.on('close', () => upstream.destroySoon());
        socket.pipe(upstream).pipe(socket);
    }

    function setFault(fault) {
        currentFault = fault;
        sockets.forEach((socket) => socket.destroy());
    }

    const server = createServer({ noDelay: true }, (socket) => {
        trackSocket(socket);
        const handleConnection = currentFault ? FAULT_HANDLERS[currentFault] : forwardConnection;
        handleConnection(socket);
    });
    await once(server.listen(0, LOOPBACK_HOST), 'listening');

    function stopProxy() {
        server.close();
        sockets.forEach((socket) => socket.destroy());
    }

    return { port: server.address().port, setFault, stop: stopProxy };
}

/** Starts a fault proxy in front of each emulator. Give `ports` to the client whose connection should fail. */
export async function startFirebaseProxy() {
    const ports = getDevPorts();
    const proxies = await Promise.all(FIREBASE_SERVER_NAMES.map((name) => startFaultProxy(ports[name])));
    return {
        ports: Object.fromEntries(FIREBASE_SERVER_NAMES.map((name, index) => [name, proxies[index].port])),
        setFault: (fault) => proxies.forEach((proxy) => proxy.setFault(fault)),
        stop: () => proxies.forEach((proxy) => proxy.stop()),
    };
}
