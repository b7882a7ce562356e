import { useMutation } from '@tanstack/react-query';
import { useHubs } from '../../hooks/useHubs';
import { useNetworkSession } from '../../hooks/useNetworkSession';
import { isConnected } from '../../services/links/linkStatus';
import { moveEmbeddedDevices } from './moveEmbeddedDevices';

export const MOVE_CONSEQUENCES =
    'Simulated devices keep their scenes and rules, but not their history or thermostat settings. Kit devices need pairing again.';

/** Moves this phone's devices to the first gateway. `canMove` is true while there are such hubs and both are up. */
export function useDeviceMove() {
    const session = useNetworkSession();
    const {
        embeddedHub,
        gateways: [gateway],
    } = useHubs();
    const { mutate, status, data, error } = useMutation({
        mutationFn: () => moveEmbeddedDevices(session, { embeddedHubId: embeddedHub.id, gatewayId: gateway.id }),
    });
    const canMove = [embeddedHub, gateway].every((hub) => hub && isConnected(hub.link));

    return { canMove, moveDevices: mutate, status, result: data, error };
}
