import { IngleError } from '@ingle/domain/errors';
import { openWebSocketTransport } from '@ingle/protocol/transports/webSocketTransport';
import { createEmbeddedLink } from './embeddedLink';
import { createGatewayLink } from './gatewayLink';

/** Returns the link that fits the `hub` document. */
export function createLink(context, { hub, address, onEvent }) {
    if (hub.kind === 'embedded') {
        return createEmbeddedLink(context, { hubId: hub.id, onEvent });
    }
    const { networkId, userId, keyPair, cloud, connectivity, getRandomBytes } = context;

    async function openRelay() {
        if (cloud.getUser()?.userId !== userId) {
            throw new IngleError('UNAUTHENTICATED', `the relay requires a sign-in of userId=${userId}`);
        }
        return cloud.openRelayTransport({ networkId, userId, hubId: hub.id });
    }

    return createGatewayLink({
        hubId: hub.id,
        address,
        credentials: { keyPair, serverPublicKey: hub.publicKey, getRandomBytes },
        connectivity,
        transports: { openLocal: (localAddress) => openWebSocketTransport({ WebSocket, ...localAddress }), openRelay },
        onEvent,
    });
}
