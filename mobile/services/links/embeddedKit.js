import { createKitFeature } from '@ingle/hub/kit/kitFeature';
import { openWebSocketTransport } from '@ingle/protocol/transports/webSocketTransport';

const openTransport = (address) => openWebSocketTransport({ WebSocket, ...address });

/** Returns the kit driver of an embedded hub, on the phone's WebSocket and the app's one mDNS browser. */
export function createEmbeddedKitFeature(connectivity, keyPair) {
    function watchService(id, onAddress) {
        function reportAddress({ discoveredServices }) {
            const service = discoveredServices.find((candidate) => candidate.id === id);
            if (service) {
                onAddress({ host: service.host, port: service.port });
            }
        }
        const cleanups = [connectivity.retainDiscovery(), connectivity.store.subscribe(reportAddress)];
        reportAddress(connectivity.store.getState());
        return () => cleanups.forEach((cleanUp) => cleanUp());
    }

    return (context) => createKitFeature(context, { openTransport, keyPair, discovery: { watchService } });
}
