import { openWebSocketTransport } from '@ingle/protocol/transports/webSocketTransport';
import { WebSocket } from 'ws';
import { createCleanupStack } from '../../../../../dev/cleanupStack.js';
import { waitUntil } from '../../../../../dev/gateway/waitUntil.js';
import { addLocalDevice, createRelayDefinition, startLocalDevice } from '../../../../../dev/kit/localDevices.js';
import { STANDARD_FEATURES } from '../../standardFeatures.js';
import { startTestHub } from '../../testing/testHub.js';
import { MAX_RETRY_DELAY_MS } from '../deviceLink.js';
import { createKitFeature } from '../kitFeature.js';

const openSocketTransport = (address) => openWebSocketTransport({ WebSocket, ...address });

/** Starts a hub with the kit driver, on a virtual clock and real loopback sockets, until the end of the test. */
export async function startKitTestHub(
    testContext,
    { openTransport = openSocketTransport, keyPair, ...hubOptions } = {},
) {
    const cleanupStack = createCleanupStack();
    const watchersById = new Map();
    const discovery = {
        watchService(id, onAddress) {
            watchersById.set(id, onAddress);
            return () => watchersById.delete(id);
        },
    };
    const features = [
        (context) => createKitFeature(context, { openTransport, keyPair, discovery }),
        ...STANDARD_FEATURES,
    ];
    const hub = await startTestHub({ features, ...hubOptions });
    testContext.after(() => hub.stop().finally(cleanupStack.runAll));

    const getResource = ({ resourceId }) => hub.context.registry.getResource(resourceId);

    /** Runs the clock, and with it the retry timers, until `getValue` returns a truthy value. */
    function retryUntil(getValue) {
        return waitUntil(async () => {
            await hub.clock.advanceBy(MAX_RETRY_DELAY_MS);
            return getValue();
        });
    }

    return Object.assign(hub, {
        cleanupStack,
        watchersById,
        getResource,
        retryUntil,
        waitUntilOnline: (device) => retryUntil(() => getResource(device).online && watchersById.size === 0),
        waitUntilOffline: (device) => waitUntil(() => !getResource(device).online),
        startDevice: (definition = createRelayDefinition(), options) =>
            startLocalDevice(cleanupStack, definition, options),
        addDevice: (definition = createRelayDefinition()) => addLocalDevice(cleanupStack, hub.owner, definition),
        switchOn: ({ resourceId }) => hub.owner.executeCommand({ resourceId, capability: 'onOff', value: true }),

        async stopDevice(device) {
            await device.stop();
            await hub.waitUntilOffline(device);
        },
    });
}
