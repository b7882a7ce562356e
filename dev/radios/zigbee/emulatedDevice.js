import { Zcl } from 'zigbee-herdsman';

const POWER_SOURCES = { mains: 1, battery: 3 };
let deviceCount = 0;

/**
 * A Zigbee device that answers reads and writes from `endpoints[endpointId][cluster][attribute]`.
 * `commandHandlers[name]({ device, clusters, payload })` runs a cluster command; it may return a response's payload.
 */
export function createEmulatedDevice({
    manufacturerName,
    modelId,
    isOnBattery = false,
    endpoints,
    commandHandlers = {},
}) {
    deviceCount += 1;
    const powerSource = isOnBattery ? POWER_SOURCES.battery : POWER_SOURCES.mains;
    endpoints[1].genBasic = { manufacturerName, modelId, powerSource, zclVersion: 3 };
    let sequenceNumber = 0;

    function sendFrame({
        endpointId = 1,
        frameType,
        direction = Zcl.Direction.SERVER_TO_CLIENT,
        cluster,
        command,
        payload,
        transaction,
    }) {
        sequenceNumber = (sequenceNumber + 1) % 256;
        const frame = Zcl.Frame.create(
            frameType,
            direction,
            true,
            undefined,
            transaction ?? sequenceNumber,
            command,
            cluster,
            payload,
            {},
        );
        device.transmitFrame(endpointId, frame);
    }

    /** Returns the records of the response to a `read`, `write` or `configReport` request. */
    function accessAttributes({ cluster, command, payload }, values) {
        return payload.map(({ attrId, attrData }) => {
            const attribute = Object.values(cluster.attributes).find(({ ID }) => ID === attrId);
            if (command.name === 'configReport') {
                return { attrId, status: Zcl.Status.SUCCESS, direction: 0 };
            }
            if (!(attribute?.name in values)) {
                return { attrId, status: Zcl.Status.UNSUPPORTED_ATTRIBUTE };
            }
            if (command.name === 'write' && device.isRefusing) {
                return { attrId, status: Zcl.Status.INVALID_VALUE };
            }
            if (command.name === 'write') {
                values[attribute.name] = attrData;
                device.receivedWrites.push({ [attribute.name]: attrData });
            }
            return { attrId, status: Zcl.Status.SUCCESS, dataType: attribute.type, attrData: values[attribute.name] };
        });
    }

    function runCommand({ command, payload }, clusters) {
        device.receivedCommands.push({ name: command.name, payload });
        const responsePayload = commandHandlers[command.name]?.({ device, clusters, payload });
        return responsePayload
            ? { frameType: Zcl.FrameType.SPECIFIC, command: command.response, payload: responsePayload }
            : { command: 'defaultRsp', payload: { cmdId: command.ID, statusCode: Zcl.Status.SUCCESS } };
    }

    const device = {
        networkAddress: 0x1000 + deviceCount,
        ieeeAddress: `0x000d6f${deviceCount.toString(16).padStart(10, '0')}`,
        isOnBattery,
        endpoints,
        isReachable: true,
        isRefusing: false,
        receivedCommands: [],
        receivedWrites: [],
        // The coordinator sets this when the device joins.
        transmitFrame: null,

        setReachable(isReachable) {
            device.isReachable = isReachable;
        },

        receiveFrame(endpointId, clusterId, data) {
            const frame = Zcl.Frame.fromBuffer(clusterId, Zcl.Header.fromBuffer(data), data, {});
            const clusters = endpoints[endpointId] ?? {};
            const transaction = frame.header.transactionSequenceNumber;
            const response = { endpointId, frameType: Zcl.FrameType.GLOBAL, cluster: clusterId, transaction };
            if (frame.header.isSpecific) {
                sendFrame({ ...response, ...runCommand(frame, clusters) });
            } else if (['read', 'write', 'configReport'].includes(frame.command.name)) {
                const payload = accessAttributes(frame, clusters[frame.cluster.name] ?? {});
                sendFrame({ ...response, command: `${frame.command.name}Rsp`, payload });
            }
        },

        reportAttributes(cluster, values, endpointId = 1) {
            Object.assign(endpoints[endpointId][cluster], values);
            const payload = Object.entries(values).map(([name, attrData]) => {
                const { ID: attrId, type: dataType } = Zcl.Clusters[cluster].attributes[name];
                return { attrId, dataType, attrData };
            });
            sendFrame({ endpointId, frameType: Zcl.FrameType.GLOBAL, cluster, command: 'report', payload });
        },

        sendCommand(cluster, command, payload) {
            const isClientCommand = command in Zcl.Clusters[cluster].commands;
            const direction = isClientCommand ? Zcl.Direction.CLIENT_TO_SERVER : Zcl.Direction.SERVER_TO_CLIENT;
            sendFrame({ frameType: Zcl.FrameType.SPECIFIC, direction, cluster, command, payload });
        },
    };
    return device;
}
