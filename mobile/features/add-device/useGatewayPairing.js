import { parseInput } from '@ingle/domain/errors';
import { idSchema, publicKeySchema } from '@ingle/domain/fields';
import { pairWithCode } from '@ingle/protocol/pairing/pairingClient';
import { openWebSocketTransport } from '@ingle/protocol/transports/webSocketTransport';
import * as z from 'zod';
import { useNetworkSession } from '../../hooks/useNetworkSession';
import { useServices } from '../../services/ServicesContext';
import { getPhoneTimeZone } from '../../utils/formatTime';

const gatewayIdentitySchema = z.object({ hubId: idSchema, publicKey: publicKeySchema, secretHash: z.hash('sha256') });

/**
 * Returns `pairGateway({ address, pairingCode, siteName })`, which resolves to the registered gateway's hubId.
 * It can be repeated after a failure until the gateway has synchronized.
 */
export function useGatewayPairing() {
    const { getRandomBytes } = useServices();
    const { networkId, registerHub } = useNetworkSession();

    return async function pairGateway({ address: { host, port }, pairingCode, siteName }) {
        const transport = await openWebSocketTransport({ WebSocket, host, port });
        const payload = { networkId, timeZone: getPhoneTimeZone() };
        const answer = await pairWithCode({ transport, pairingCode, payload, getRandomBytes });
        const identity = parseInput(gatewayIdentitySchema, answer, 'NOT_A_GATEWAY');
        await registerHub({ ...identity, kind: 'gateway', siteName, address: { host, port } });
        return identity.hubId;
    };
}
