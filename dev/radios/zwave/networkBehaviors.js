import { FunctionType, Message, MessageType } from '@zwave-js/serial';
import {
    AddNodeStatus,
    AddNodeToNetworkRequestStatusReport,
    AddNodeType,
    RemoveFailedNodeStartFlags,
    RemoveFailedNodeStatus,
    RemoveNodeFromNetworkRequestStatusReport,
    RemoveNodeStatus,
    RemoveNodeType,
} from '@zwave-js/serial/serialapi';

/** Returns what the default mock controller lacks: an inclusion that finds nothing, and the removal of nodes. */
export function createNetworkBehaviors({ pairingDevices, selectLeavingDevice }) {
    let joinedDevices = [];
    let lastNodeId = 1;

    function removeDevice(controller, device) {
        controller.removeNode(device.mockNode);
        joinedDevices = joinedDevices.filter((other) => other !== device);
    }

    /** Returns false to let the default behaviour add `nodePendingInclusion`. */
    async function handleAddNode(controller, { addNodeType, callbackId }) {
        const isStop = addNodeType === AddNodeType.Stop;
        if (!isStop && pairingDevices.length > 0) {
            const device = pairingDevices.shift();
            joinedDevices.push(device);
            lastNodeId += 1;
            controller.nodePendingInclusion = {
                id: lastNodeId,
                capabilities: device.capabilities,
                setup: device.attachMockNode,
            };
        }
        if (controller.nodePendingInclusion) {
            return false;
        }
        if (callbackId) {
            const status = isStop ? AddNodeStatus.Done : AddNodeStatus.Ready;
            await controller.sendMessageToHost(
                new AddNodeToNetworkRequestStatusReport({ callbackId, status, nodeId: 0 }),
            );
        }
        return true;
    }

    async function handleRemoveNode(controller, { removeNodeType, callbackId }) {
        const sendStatus = (status, nodeId) =>
            callbackId &&
            controller.sendMessageToHost(new RemoveNodeFromNetworkRequestStatusReport({ callbackId, status, nodeId }));
        if (removeNodeType === RemoveNodeType.Stop) {
            await sendStatus(RemoveNodeStatus.Done);
            return true;
        }
        await sendStatus(RemoveNodeStatus.Ready);
        const device = selectLeavingDevice(joinedDevices);
        if (device) {
            await sendStatus(RemoveNodeStatus.NodeFound);
            await sendStatus(RemoveNodeStatus.RemovingSlave, device.mockNode.id);
            removeDevice(controller, device);
            await sendStatus(RemoveNodeStatus.Done);
        }
        return true;
    }

    /** zwave-js cannot serialize these two messages, so they are built from their bytes. */
    async function handleRemoveFailedNode(controller, { functionType, failedNodeId, callbackId }) {
        const sendBytes = (type, bytes) =>
            controller.sendMessageToHost(new Message({ type, functionType, payload: Buffer.from(bytes) }));
        removeDevice(
            controller,
            joinedDevices.find(({ mockNode }) => mockNode.id === failedNodeId),
        );
        await sendBytes(MessageType.Response, [RemoveFailedNodeStartFlags.OK]);
        await sendBytes(MessageType.Request, [callbackId, RemoveFailedNodeStatus.NodeRemoved]);
        return true;
    }

    const handlersByFunctionType = {
        [FunctionType.AddNodeToNetwork]: handleAddNode,
        [FunctionType.RemoveNodeFromNetwork]: handleRemoveNode,
        [FunctionType.RemoveFailedNode]: handleRemoveFailedNode,
    };
    return [
        { onHostMessage: (controller, message) => handlersByFunctionType[message.functionType]?.(controller, message) },
    ];
}
