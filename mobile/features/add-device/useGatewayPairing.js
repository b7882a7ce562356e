import { parseInput } from '@ingle/domain/errors';
import { idSchema, publicKeySchema } from '@ingle/domain/fields';
import { pairWithCode } from '@ingle/protocol/pairing/pairingClient';
import { openWebSocketTransport } from '@ingle/protocol/transports/webSocketTransport';
import { useRef } from 'react';
import { z } from 'zod';
import { useNetworkSession } from '../../hooks/useNetworkSession';
import { getPhoneTimeZone } from '../../services/phoneTimeZone';
import { useServices } from '../../services/ServicesContext';

const gatewayIdentitySchema = z.object({ hubId: idSchema, publicKey: publicKeySchema, secretHash: z.hash('sha256') });

/** Returns `pairGateway({ address, pairingCode, siteName })`, which resolves to the registered gateway's hubId. */
export function useGatewayPairing() {
    const { getRandomBytes } = useServices();
    const { networkId, registerHub } = useNetworkSession();
    const lastExchangeRef = useRef(null);

    async function exchangeKeys({ host, port }, pairingCode) {
        const transport = await openWebSocketTransport({ WebSocket, host, port });
        const payload = { networkId, timeZone: getPhoneTimeZone() };
        const answer = await pairWithCode({ transport, pairingCode, payload, getRandomBytes });
        return { ...parseInput(gatewayIdentitySchema, answer, 'NOT_A_GATEWAY'), address: { host, port } };
    }

    return async function pairGateway({ address, pairingCode, siteName }) {
        // Each exchange gives the gateway a new identity, which would orphan a registration whose response was lost.
        if (lastExchangeRef.current?.pairingCode !== pairingCode) {
            lastExchangeRef.current = { pairingCode, identity: await exchangeKeys(address, pairingCode) };
        }
        const { identity } = lastExchangeRef.current;
        await registerHub({ ...identity, kind: 'gateway', siteName });
        return identity.hubId;
    };
}
