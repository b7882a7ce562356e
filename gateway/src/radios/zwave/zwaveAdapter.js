import { once } from 'node:events';
import { IngleError } from '@ingle/domain/errors';
import { ExclusionStrategy, InclusionState, InclusionStrategy, ZWaveErrorCodes } from 'zwave-js';
import { startZwaveDriver } from './zwaveDriver.js';
import { watchZwaveNode } from './zwaveNode.js';

/** Starts zwave-js on the configured controller, and resolves to the connection that the hub uses. */
export async function connectAdapter({ listener, clock, logger, ...options }) {
    const driver = await startZwaveDriver(options);
    const { controller } = driver;
    const entriesByAddress = new Map();
    // Node ids repeat on another controller, so an address includes the home id.
    const getAddress = (node) => `${controller.homeId.toString(16)}-${node.id}`;

    function addNode(node, inclusionResult) {
        const address = getAddress(node);
        const watcher = watchZwaveNode({ node, address, inclusionResult, listener, clock, logger });
        entriesByAddress.set(address, { nodeId: node.id, ...watcher });
    }

    function removeNode(node) {
        const address = getAddress(node);
        entriesByAddress.get(address)?.stop();
        entriesByAddress.delete(address);
        listener.onNodeRemoved(address, { isAddressReusable: true });
    }

    function requireEntry(address) {
        if (!entriesByAddress.has(address)) {
            throw new IngleError('DEVICE_OFFLINE', `address=${address} is not in the Z-Wave network`);
        }
        return entriesByAddress.get(address);
    }

    function handleDriverError(error) {
        if (error.code === ZWaveErrorCodes.Driver_Failed) {
            listener.onDisconnect(error);
        } else {
            logger.warn({ reason: error.message }, 'Z-Wave driver error');
        }
    }

    function assertStarted(hasStarted) {
        if (!hasStarted) {
            throw new IngleError('RADIO_BUSY', `inclusionState=${InclusionState[controller.inclusionState]}`);
        }
    }

    async function startInclusion() {
        const userCallbacks = {
            grantSecurityClasses: async ({ securityClasses }) => ({ securityClasses, clientSideAuth: false }),
            validateDSKAndEnterPIN: async (dsk) => (await listener.onPinRequest(dsk)) ?? false,
            abort: listener.onPinRequestCancelled,
        };
        if (controller.inclusionState !== InclusionState.Including) {
            assertStarted(await controller.beginInclusion({ strategy: InclusionStrategy.Default, userCallbacks }));
        }
    }

    /** The controller cannot choose which node leaves: it is the one whose button is pressed. */
    async function excludeNode(address, signal) {
        assertStarted(await controller.beginExclusion({ strategy: ExclusionStrategy.ExcludeOnly }));
        try {
            await once(controller, 'node removed', { signal });
        } catch {
            await controller.stopExclusion();
        }
        if (entriesByAddress.has(address)) {
            throw new IngleError('REMOVAL_UNCONFIRMED', `address=${address} was not excluded`);
        }
    }

    async function forgetNode(address) {
        try {
            await controller.removeFailedNode(requireEntry(address).nodeId);
        } catch (error) {
            throw new IngleError('NODE_STILL_RESPONDS', `address=${address} is not a failed node: ${error.message}`);
        }
    }

    driver.on('error', handleDriverError);
    // The driver emits this again, with new controller and node objects, after it has recovered the adapter.
    driver.on('driver ready', () => listener.onDisconnect(new Error('The Z-Wave driver restarted')));
    controller.on('inclusion failed', listener.onInclusionEnded);
    controller.on('node found', (node) =>
        listener.onNodeUpdated({ address: getAddress(node), status: 'interviewing' }),
    );
    // One inclusion admits one node.
    controller.on('node found', listener.onInclusionEnded);
    controller.on('node added', addNode);
    controller.on('node added', listener.onPinRequestCancelled);
    controller.on('node removed', removeNode);

    return {
        announceNodes: () => controller.nodes.forEach((node) => !node.isControllerNode && addNode(node)),
        startInclusion,
        stopInclusion: () => controller.stopInclusion(),
        excludeNode,
        forgetNode,
        getNodeState: (address) => requireEntry(address).getState(),
        writeValue: (address, write) => requireEntry(address).writeValue(write),
        async close() {
            entriesByAddress.forEach((entry) => entry.stop());
            await driver.destroy();
        },
    };
}
