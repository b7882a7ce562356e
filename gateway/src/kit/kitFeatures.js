import { NATIVE_KEY_EXCHANGE } from '@ingle/device-kit/host/nativeKeyExchange';
import { SOCKET_OPTIONS } from '@ingle/device-kit/host/webSocketServer';
import { createKitFeature } from '@ingle/hub/kit/kitFeature';
import { openWebSocketTransport } from '@ingle/protocol/transports/webSocketTransport';
import { WebSocket } from 'ws';
import { createMdnsBrowser } from './mdnsBrowser.js';

class DeviceWebSocket extends WebSocket {
    constructor(url) {
        super(url, SOCKET_OPTIONS);
    }
}

function openTransport(address) {
    return openWebSocketTransport({ WebSocket: DeviceWebSocket, binaryType: 'nodebuffer', ...address });
}

/** Returns the hub features for kit devices, on Node's sockets. */
export function createKitFeatures({ host, mdnsInterface }) {
    function createFeature(context) {
        const discovery = createMdnsBrowser({ host, interfaceName: mdnsInterface, logger: context.logger });
        return createKitFeature(context, { openTransport, discovery, keyExchange: NATIVE_KEY_EXCHANGE });
    }
    return [createFeature];
}
