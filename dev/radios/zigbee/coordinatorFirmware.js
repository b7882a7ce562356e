import { createZeros, encodeIeeeAddress, encodeUint16 } from './znpFrames.js';

export const SUCCESS = 0;
const ITEM_CREATED = 9;
const DEVICE_STATES = { idle: 0, coordinator: 9 };
const ITEM_IDS = {
    networkInfo: 0x21,
    extendedPanId: 0x2d,
    presetKey: 0x62,
    networkKey: 0x82,
    panId: 0x83,
    channelMask: 0x84,
};
const NETWORK_INFO_LAYOUT = { byteCount: 110, channel: 22, panId: 33, channelMask: 36, extendedPanId: 53 };
// Transport revision, product 0 (Z-Stack 1.2), then release 2.6.3.
const VERSION = [2, 0, 2, 6, 3];

/** Returns the request handlers with which a Z-Stack coordinator starts, stores its settings and forms a network. */
export function createFirmwareHandlers({ ieeeAddress, sendIndication, onNetworkFormed }) {
    const itemsById = new Map([
        [ITEM_IDS.networkKey, Buffer.alloc(21)],
        [ITEM_IDS.presetKey, Buffer.alloc(16)],
    ]);
    const getItem = (name) => itemsById.get(ITEM_IDS[name]);
    const getChannel = () => Math.log2(getItem('channelMask').readUInt32LE());
    let deviceState = DEVICE_STATES.idle;

    function formNetwork() {
        const networkInfo = Buffer.alloc(NETWORK_INFO_LAYOUT.byteCount);
        networkInfo[NETWORK_INFO_LAYOUT.channel] = getChannel();
        for (const name of ['panId', 'channelMask', 'extendedPanId']) {
            getItem(name).copy(networkInfo, NETWORK_INFO_LAYOUT[name]);
        }
        itemsById.set(ITEM_IDS.networkInfo, networkInfo);
        onNetworkFormed(getItem('presetKey').toString('hex'));
    }

    return {
        ping: () => [encodeUint16(0x0179)],
        version: () => [VERSION, createZeros(4)],
        getExtAddr: () => [encodeIeeeAddress(ieeeAddress)],
        getDeviceInfo: () => [SUCCESS, encodeIeeeAddress(ieeeAddress), encodeUint16(0), 7, deviceState, 0],
        extNwkInfo: () => [
            encodeUint16(0),
            deviceState,
            ...getItem('panId'),
            encodeUint16(0),
            ...getItem('extendedPanId'),
            createZeros(8),
            getChannel(),
        ],
        extFindGroup: (data) => [SUCCESS, data[1], data[2], 0],
        extRouteDisc: () => [SUCCESS],
        ledControl: () => [SUCCESS],
        readConfiguration: ([itemId]) => [SUCCESS, itemId, itemsById.get(itemId).length, ...itemsById.get(itemId)],
        osalNvLength: (data) => [encodeUint16(itemsById.get(data.readUInt16LE())?.length ?? 0)],

        resetReq() {
            deviceState = DEVICE_STATES.idle;
            sendIndication('resetInd', [0, VERSION]);
        },
        startupFromApp() {
            if (!getItem('networkInfo')) {
                formNetwork();
            }
            deviceState = DEVICE_STATES.coordinator;
            sendIndication('stateChangeInd', [deviceState]);
            return [SUCCESS];
        },
        writeConfiguration(data) {
            itemsById.set(data[0], Buffer.from(data.subarray(2)));
            return [SUCCESS];
        },
        osalNvItemInit(data) {
            itemsById.set(data.readUInt16LE(), Buffer.alloc(data.readUInt16LE(2)));
            return [ITEM_CREATED];
        },
        osalNvDelete(data) {
            itemsById.delete(data.readUInt16LE());
            return [SUCCESS];
        },
        osalNvReadExt(data) {
            const value = itemsById.get(data.readUInt16LE()).subarray(data.readUInt16LE(2));
            return [SUCCESS, value.length, ...value];
        },
        osalNvWriteExt(data) {
            data.subarray(6).copy(itemsById.get(data.readUInt16LE()), data.readUInt16LE(2));
            return [SUCCESS];
        },
    };
}
