import { once } from 'node:events';
import { createServer } from 'node:http';
import { LOOPBACK_HOST } from './ports.js';

/**
 * Serves the list that the browser preview polls in place of mDNS. Each `addService(getService)` adds a function that
 * returns the current `{ port, role, id, isPaired }`, or null while there is nothing to advertise.
 */
export async function startDiscoveryServer({ port = 0 } = {}) {
    const serviceGetters = [];
    let isPermissionDenied = false;

    const server = createServer((_request, response) => {
        const services = serviceGetters
            .map((getService) => getService())
            .filter(Boolean)
            .map((service) => ({ ...service, host: LOOPBACK_HOST }));
        response.writeHead(200, { 'Content-Type': 'application/json', 'Access-Control-Allow-Origin': '*' });
        response.end(JSON.stringify({ services, isPermissionDenied }));
    });
    await once(server.listen(port, LOOPBACK_HOST), 'listening');

    return {
        port: server.address().port,
        addService(getService) {
            serviceGetters.push(getService);
        },
        setPermissionDenied(isDenied) {
            isPermissionDenied = isDenied;
        },
        stop() {
            server.close();
            server.closeAllConnections();
        },
    };
}
