import { IngleError } from '@ingle/domain/errors';
import { getRadioId } from '@ingle/domain/radios/inclusion';
import { createInclusionWindow } from './inclusionWindow.js';
import { createRadioConnection } from './radioConnection.js';
import { createRadioNodes } from './radioNodes.js';
import { createWriteQueue } from './writeQueue.js';

/** One radio: its connection, nodes, inclusion window and queued writes. docs/radios.md describes `connectAdapter`. */
export function createRadio(context, kind, connectAdapter) {
    const { hubId, sessions, events, clock, logger } = context;
    const id = getRadioId(hubId, kind);
    const onChange = () => sessions.markChanged('radios', id);
    const writeQueuesByAddress = new Map();

    const nodes = createRadioNodes(context, { kind, onChange });
    const { connect, stop, getState, getConnection, requireConnection } = createRadioConnection({
        kind,
        clock,
        logger,
        openConnection: connectAdapter && openConnection,
        onStatusChange: handleStatusChange,
    });
    const inclusion = createInclusionWindow(context, { getConnection, requireConnection, onChange });

    function openConnection(onDisconnect) {
        const listener = {
            onDisconnect,
            onNodeUpdated: nodes.updateNode,
            onNodeRemoved: nodes.deleteNode,
            onValues: nodes.reportValues,
            onAvailability: nodes.setNodeOnline,
            onArmRequest: nodes.requestArmMode,
            onAwake: (address) => writeQueuesByAddress.get(address)?.flushWrites(),
            onInclusionEnded: inclusion.endInclusion,
            onPinRequest: inclusion.requestPin,
            onPinRequestCancelled: inclusion.cancelPinRequest,
        };
        return connectAdapter({ listener, clock, logger, hasDevices: nodes.listDevices().length > 0 });
    }

    function handleStatusChange(status) {
        if (status === 'unavailable') {
            inclusion.endInclusion();
            inclusion.stopExclusions();
            inclusion.cancelPinRequest();
            nodes.clearNodes();
        }
        onChange();
    }

    /** A device that was offline must not act on old commands when it returns. */
    function discardWritesIfOffline({ kind: resourceKind, deviceId, online }) {
        if (resourceKind === kind && !online) {
            writeQueuesByAddress.get(context.registry.getDevice(deviceId).address)?.clearWrites();
        }
    }

    function sendCommand({ device: { address, isSleepy }, resource: { key }, ...command }) {
        const sendWrite = (write) => requireConnection().writeValue(address, write);
        if (!isSleepy) {
            return sendWrite({ key, ...command });
        }
        if (!writeQueuesByAddress.has(address)) {
            writeQueuesByAddress.set(address, createWriteQueue({ sendWrite, clock }));
        }
        return writeQueuesByAddress.get(address).enqueueWrite({ key, ...command });
    }

    async function removeNode(address, isForced) {
        await inclusion.stopInclusion();
        const connection = requireConnection();
        if (nodes.hasNode(address)) {
            await (isForced ? connection.forgetNode(address) : inclusion.excludeNode(address));
        }
    }

    /** A forced removal always succeeds. A node that the radio keeps is listed as pending again. */
    async function removeDevice({ address }, { isForced }) {
        try {
            await removeNode(address, isForced);
        } catch (error) {
            if (!isForced) {
                throw error;
            }
            logger.info({ kind, address, reason: error.message }, 'Removed a device whose node stays in the network');
        }
        writeQueuesByAddress.get(address)?.clearWrites();
        writeQueuesByAddress.delete(address);
    }

    async function removePendingNode({ address, isForced }) {
        if (!nodes.listPendingNodes().some((node) => node.address === address)) {
            throw new IngleError('NOT_FOUND', `address=${address} is not a pending node`);
        }
        await removeNode(address, isForced);
    }

    events.on('stateChanged', ({ availability }) => availability.forEach(discardWritesIfOffline));
    for (const eventName of ['deviceSaved', 'deviceRemoved']) {
        events.on(eventName, (device) => device.kind === kind && onChange());
    }

    return {
        id,
        kind,
        connect,
        stop,
        inclusion,
        removePendingNode,
        driver: { sendCommand, removeDevice },
        setUpNode: (params) => nodes.setUpNode(params, requireConnection().getNodeState),
        getItem: () => ({
            id,
            kind,
            ...getState(),
            ...inclusion.getState(),
            deviceCount: nodes.listDevices().length,
            nodes: nodes.listPendingNodes(),
        }),
    };
}
