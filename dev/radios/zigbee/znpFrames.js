// Texas Instruments' Z-Stack serial protocol: start byte, length, type and subsystem, command id, data, checksum.

const START_BYTE = 0xfe;
const OVERHEAD_BYTE_COUNT = 5;
const SUBSYSTEM_MASK = 0x1f;

export const FRAME_TYPES = { indication: 0x40, response: 0x60 };

/** Each value is the subsystem in the high byte and the command id in the low byte. */
export const COMMANDS = {
    resetReq: 0x0100,
    ping: 0x0101,
    version: 0x0102,
    getExtAddr: 0x0104,
    osalNvItemInit: 0x0107,
    osalNvDelete: 0x0112,
    osalNvLength: 0x0113,
    osalNvReadExt: 0x011c,
    osalNvWriteExt: 0x011d,
    resetInd: 0x0180,
    register: 0x0400,
    dataRequest: 0x0401,
    dataRequestExt: 0x0402,
    dataConfirm: 0x0480,
    incomingMsg: 0x0481,
    nodeDescReq: 0x0502,
    simpleDescReq: 0x0504,
    activeEpReq: 0x0505,
    bindReq: 0x0521,
    mgmtLeaveReq: 0x0534,
    mgmtPermitJoinReq: 0x0536,
    startupFromApp: 0x0540,
    extRouteDisc: 0x0545,
    extFindGroup: 0x054a,
    extNwkInfo: 0x0550,
    nodeDescRsp: 0x0582,
    simpleDescRsp: 0x0584,
    activeEpRsp: 0x0585,
    bindRsp: 0x05a1,
    mgmtLeaveRsp: 0x05b4,
    mgmtPermitJoinRsp: 0x05b6,
    stateChangeInd: 0x05c0,
    tcDeviceInd: 0x05ca,
    readConfiguration: 0x0604,
    writeConfiguration: 0x0605,
    getDeviceInfo: 0x0700,
    ledControl: 0x070a,
};

const COMMAND_NAMES = new Map(Object.entries(COMMANDS).map(([name, command]) => [command, name]));

export const encodeUint16 = (value) => [value & 0xff, value >> 8];
export const encodeIeeeAddress = (address) => [...Buffer.from(address.slice(2), 'hex').reverse()];
export const createZeros = (byteCount) => Array(byteCount).fill(0);

/** `fields` is a list of bytes and lists of bytes. */
export function encodeFrame(frameType, commandName, fields) {
    const data = fields.flat();
    const [commandId, subsystem] = encodeUint16(COMMANDS[commandName]);
    const body = [data.length, frameType | subsystem, commandId, ...data];
    return Buffer.from([START_BYTE, ...body, body.reduce((checksum, byte) => checksum ^ byte)]);
}

/** Returns a function that takes chunks of the stream and calls `onFrame(commandName, data)` for each frame. */
export function createFrameParser(onFrame) {
    let buffer = Buffer.alloc(0);
    return (chunk) => {
        buffer = Buffer.concat([buffer, chunk]);
        while (buffer.includes(START_BYTE)) {
            buffer = buffer.subarray(buffer.indexOf(START_BYTE));
            const frameLength = (buffer[1] ?? 0) + OVERHEAD_BYTE_COUNT;
            if (buffer.length < frameLength) {
                return;
            }
            const command = ((buffer[2] & SUBSYSTEM_MASK) << 8) | buffer[3];
            onFrame(COMMAND_NAMES.get(command), buffer.subarray(4, frameLength - 1));
            buffer = buffer.subarray(frameLength);
        }
    };
}
