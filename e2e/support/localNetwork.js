import { startDiscoveryServer } from '../../dev/discoveryServer.js';
import { startFaultProxy } from '../../dev/emulators/faultProxy.js';

/** The local network between one test's pages and its gateways and kit devices. */
export async function startLocalNetwork(cleanupStack) {
    const discoveryServer = await startDiscoveryServer();
    cleanupStack.add(discoveryServer.stop);
    const proxies = [];
    let currentFault = null;

    return {
        discoveryPort: discoveryServer.port,
        addService: discoveryServer.addService,
        setPermissionDenied: discoveryServer.setPermissionDenied,

        /** Makes `gateway` discoverable at the address of a fault proxy. */
        async addGateway(gateway) {
            const proxy = await startFaultProxy(gateway.port);
            cleanupStack.add(proxy.stop);
            proxy.setFault(currentFault);
            proxies.push(proxy);
            discoveryServer.addService(() => {
                const service = gateway.getService();
                return service && !currentFault ? { ...service, port: proxy.port } : null;
            });
        },

        /** 'refuse' or 'stall' cuts the pages' local path to every gateway; null restores it. */
        setFault(fault) {
            currentFault = fault;
            proxies.forEach((proxy) => proxy.setFault(fault));
        },
    };
}
