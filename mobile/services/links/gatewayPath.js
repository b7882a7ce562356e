import { connectClient } from '@ingle/protocol/client';
import { createRetryingTask } from '../scheduling';

/**
 * Returns a retrying task that connects to a gateway over one path. An attempt succeeds once the gateway has sent its
 * snapshot: `onConnected(client)` is called, and then `onEvent` with the buffered events and all later ones.
 * `onClose(error)` reports the loss of a connected client, and `onFailure(error)` a failed attempt.
 */
export function createGatewayPath({
    openTransport,
    credentials,
    maxDelayMs,
    onConnected,
    onEvent,
    onClose,
    onFailure,
}) {
    async function openSession(signal) {
        const transport = await openTransport();
        if (signal.aborted) {
            transport.close();
            return;
        }
        const bufferedCalls = [];
        let isAdopted = false;
        const deferUntilAdopted = (listener) => (value) =>
            isAdopted ? listener(value) : bufferedCalls.push(() => listener(value));
        const client = await connectClient({
            ...credentials,
            transport,
            onEvent: deferUntilAdopted(onEvent),
            onClose: deferUntilAdopted(onClose),
        });
        try {
            if (!signal.aborted) {
                await client.sendRequest('subscribe');
            }
            isAdopted = !signal.aborted;
        } finally {
            if (!isAdopted) {
                client.close();
            }
        }
        if (isAdopted) {
            onConnected(client);
            bufferedCalls.forEach((runCall) => runCall());
        }
    }

    return createRetryingTask(openSession, { maxDelayMs, onFailure });
}
