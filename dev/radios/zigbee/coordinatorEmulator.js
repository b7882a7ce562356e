import { Zcl, ZSpec } from 'zigbee-herdsman';
import { startAdapterServer } from '../adapterServer.js';
import { createFirmwareHandlers, SUCCESS } from './coordinatorFirmware.js';
import {
    createFrameParser,
    createZeros,
    encodeFrame,
    encodeIeeeAddress,
    encodeUint16,
    FRAME_TYPES,
} from './znpFrames.js';

const COORDINATOR_IEEE_ADDRESS = '0x00124b0000000001';
const ZDO_TIMEOUT = 0x85;
const APS_NO_ACK = 0xb7;
const LINK_QUALITY = 200;
// Logical type, frequency band and MAC capabilities.
const NODE_FLAGS = { router: [1, 0x40, 0x8e], endDevice: [2, 0x40, 0x80] };

/**
 * Starts a Z-Stack coordinator on a loopback port, for the unmodified zigbee-herdsman to use.
 * Each time joining is permitted, the first `joinBatchSize` devices of `pairingDevices` join.
 */
export async function startCoordinatorEmulator({ joinBatchSize = Infinity } = {}) {
    const pairingDevices = [];
    const coordinator = { endpoints: {} };
    const devicesByNetworkAddress = new Map([[ZSpec.COORDINATOR_ADDRESS, coordinator]]);
    const formedNetworkKeys = [];

    /** An indication follows the response to the request that caused it. */
    function sendIndication(commandName, fields) {
        setImmediate(() => server.writeBytes(encodeFrame(FRAME_TYPES.indication, commandName, fields)));
    }

    function joinDevice(device) {
        const source = encodeUint16(device.networkAddress);
        devicesByNetworkAddress.set(device.networkAddress, device);
        device.transmitFrame = (endpointId, frame) => {
            const data = frame.toBuffer();
            const header = [encodeUint16(0), encodeUint16(frame.cluster.ID), source, endpointId, 1, 0, LINK_QUALITY];
            sendIndication('incomingMsg', [...header, createZeros(6), data.length, ...data]);
        };
        sendIndication('tcDeviceInd', [source, encodeIeeeAddress(device.ieeeAddress), encodeUint16(0)]);
    }

    /** `getFields` returns the response's fields after its source address. */
    function createZdoHandler(responseName, getFields) {
        return (data) => {
            const address = encodeUint16(data.readUInt16LE());
            const device = devicesByNetworkAddress.get(data.readUInt16LE());
            sendIndication(responseName, [address, ...getFields({ device, address, data })]);
            return [SUCCESS];
        };
    }

    const handlers = {
        ...createFirmwareHandlers({
            ieeeAddress: COORDINATOR_IEEE_ADDRESS,
            sendIndication,
            onNetworkFormed: (networkKey) => formedNetworkKeys.push(networkKey),
        }),
        bindReq: createZdoHandler('bindRsp', () => [SUCCESS]),
        nodeDescReq: createZdoHandler('nodeDescRsp', ({ device, address }) => [
            SUCCESS,
            address,
            device.isOnBattery ? NODE_FLAGS.endDevice : NODE_FLAGS.router,
            createZeros(10),
        ]),
        activeEpReq: createZdoHandler('activeEpRsp', ({ device, address }) => {
            const endpointIds = Object.keys(device.endpoints).map(Number);
            return [SUCCESS, address, endpointIds.length, endpointIds];
        }),
        simpleDescReq: createZdoHandler('simpleDescRsp', ({ device, address, data }) => {
            const endpointId = data[4];
            const clusterIds = Object.keys(device.endpoints[endpointId]).map((name) =>
                encodeUint16(Zcl.Clusters[name].ID),
            );
            const descriptor = [
                endpointId,
                encodeUint16(ZSpec.HA_PROFILE_ID),
                createZeros(3),
                clusterIds.length,
                ...clusterIds,
                0,
            ].flat();
            return [SUCCESS, address, descriptor.length, descriptor];
        }),
        mgmtLeaveReq: createZdoHandler('mgmtLeaveRsp', ({ device }) => [device.isReachable ? SUCCESS : ZDO_TIMEOUT]),

        register([endpointId]) {
            coordinator.endpoints[endpointId] = {};
            return [SUCCESS];
        },
        mgmtPermitJoinReq(data) {
            const durationSeconds = data[3];
            sendIndication('mgmtPermitJoinRsp', [encodeUint16(0), SUCCESS]);
            if (durationSeconds > 0) {
                pairingDevices.splice(0, joinBatchSize).forEach(joinDevice);
            }
            return [SUCCESS];
        },
        dataRequest(data) {
            const device = devicesByNetworkAddress.get(data.readUInt16LE());
            const [, , endpointId, sourceEndpointId, , , transactionId] = data;
            sendIndication('dataConfirm', [
                device?.isReachable ? SUCCESS : APS_NO_ACK,
                sourceEndpointId,
                transactionId,
            ]);
            if (device?.isReachable) {
                device.receiveFrame(endpointId, data.readUInt16LE(4), data.subarray(10));
            }
            return [SUCCESS];
        },
        // Broadcasts are confirmed and reach no device.
        dataRequestExt(data) {
            const [sourceEndpointId, , , transactionId] = data.subarray(12);
            sendIndication('dataConfirm', [SUCCESS, sourceEndpointId, transactionId]);
            return [SUCCESS];
        },
    };

    function handleFrame(commandName, data) {
        const responseFields = handlers[commandName]?.(data);
        if (responseFields) {
            server.writeBytes(encodeFrame(FRAME_TYPES.response, commandName, responseFields));
        }
    }

    const server = await startAdapterServer((socket) => socket.on('data', createFrameParser(handleFrame)));
    return {
        url: server.url,
        isConnected: server.isConnected,
        plugIn: server.plugIn,
        unplug: server.unplug,
        stop: server.unplug,
        pairingDevices,
        formedNetworkKeys,
    };
}
