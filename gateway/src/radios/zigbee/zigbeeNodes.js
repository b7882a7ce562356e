import { IngleError } from '@ingle/domain/errors';
import { findByDevice, onEvent } from 'zigbee-herdsman-converters';
import { createZigbeeNode } from './zigbeeNode.js';

/** Keeps one node for each interviewed device of a started controller, and routes the controller's events to it. */
export function watchZigbeeNodes({ controller, listener, clock, logger }) {
    const nodesByAddress = new Map();
    const coordinatorEndpoint = controller.getDevicesByType('Coordinator')[0].getEndpoint(1);
    const getNode = (device) => nodesByAddress.get(device.ieeeAddr);
    let lastRefresh = Promise.resolve();
    let isStopped = false;

    /** Refreshes run one at a time, so that after a start they leave the adapter free for commands. */
    function enqueueRefresh(refreshValues) {
        lastRefresh = lastRefresh.then(refreshValues);
    }

    function publishStatus({ ieeeAddr, manufacturerName, modelID }, status) {
        listener.onNodeUpdated({ address: ieeeAddr, status, manufacturer: manufacturerName, model: modelID });
    }

    async function startNode(device, hasJustJoined) {
        try {
            // With `true`, an unlisted device gets a definition generated from its clusters.
            const definition = await findByDevice(device, true);
            await getNode(device)?.stop();
            if (!isStopped && !device.isDeleted) {
                const node = createZigbeeNode({
                    device,
                    definition,
                    coordinatorEndpoint,
                    listener,
                    clock,
                    logger,
                    enqueueRefresh,
                });
                nodesByAddress.set(device.ieeeAddr, node);
                await node.start({ hasJustJoined });
            }
        } catch (error) {
            logger.warn({ address: device.ieeeAddr, err: error }, 'Zigbee device failed to start');
            publishStatus(device, 'interviewFailed');
        }
    }

    function handleInterview({ device, status }) {
        if (status === 'successful') {
            startNode(device, true);
        } else {
            publishStatus(device, status === 'started' ? 'interviewing' : 'interviewFailed');
        }
    }

    function handleActivity({ device }) {
        // This installs the read responses that some vendors' devices need before they have a definition.
        onEvent({ type: 'start', data: { device } });
        getNode(device)?.handleActivity();
    }

    /** A device announces itself after a power cut, which may have changed its state. */
    function handleAnnouncement({ device }) {
        getNode(device)?.emitEvent('deviceAnnounce');
        getNode(device)?.refreshValues();
    }

    async function removeNode(address) {
        const stopping = nodesByAddress.get(address)?.stop();
        nodesByAddress.delete(address);
        listener.onNodeRemoved(address);
        await stopping;
    }

    controller.on('deviceInterview', handleInterview);
    controller.on('lastSeenChanged', handleActivity);
    controller.on('deviceAnnounce', handleAnnouncement);
    controller.on('deviceNetworkAddressChanged', ({ device }) =>
        getNode(device)?.emitEvent('deviceNetworkAddressChanged'),
    );
    controller.on('deviceLeave', ({ ieeeAddr }) => removeNode(ieeeAddr));
    controller.on('message', (message) => getNode(message.device)?.handleMessage(message));

    function announceNodes() {
        for (const device of controller.getDevicesIterator(({ type }) => type !== 'Coordinator')) {
            const isInterviewed = device.interviewState === 'SUCCESSFUL';
            publishStatus(device, isInterviewed ? 'interviewing' : 'interviewFailed');
            if (isInterviewed) {
                startNode(device, false);
            }
        }
    }

    return {
        announceNodes,
        removeNode,

        requireNode(address) {
            if (!nodesByAddress.has(address)) {
                throw new IngleError('DEVICE_OFFLINE', `address=${address} is not in the Zigbee network`);
            }
            return nodesByAddress.get(address);
        },

        async stop() {
            isStopped = true;
            await Promise.all([...nodesByAddress.values()].map((node) => node.stop()));
        },
    };
}
