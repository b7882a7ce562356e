import { IngleError } from '@ingle/domain/errors';
import { MAX_FRAME_BYTES } from './limits.js';

/** A frame is one of these type bytes followed by a body. */
export const FRAME_TYPES = { sessionHandshake: 1, pairingHandshake: 2, data: 3, refusal: 4 };

// A refusal is not authenticated, so it cannot carry a code on which a client erases data, such as ACCESS_REVOKED.
const REFUSAL_CODES = [
    'ALREADY_PAIRED',
    'FRAME_TOO_LARGE',
    'HANDSHAKE_FAILED',
    'INVALID_FRAME',
    'TOO_MANY_CONNECTIONS',
    'TOO_MANY_PAIRING_ATTEMPTS',
    'WRONG_PAIRING_CODE',
];

export function encodeFrame(type, body) {
    const frame = new Uint8Array(1 + body.length);
    frame[0] = type;
    frame.set(body, 1);
    return frame;
}

/** Returns the plaintext frame with which a server refuses a connection before the handshake completes. */
export function encodeRefusal(errorCode) {
    return encodeFrame(FRAME_TYPES.refusal, new TextEncoder().encode(errorCode));
}

/** Returns the error that a refusal frame stands for. */
export function decodeRefusal(frame) {
    const text = new TextDecoder().decode(readFrameBody(frame, FRAME_TYPES.refusal));
    const errorCode = REFUSAL_CODES.includes(text) ? text : 'HANDSHAKE_FAILED';
    return new IngleError(errorCode, `server refused the connection with errorCode=${errorCode}`);
}

export function readFrameBody(frame, expectedType) {
    if (frame.length > MAX_FRAME_BYTES) {
        throw new IngleError('FRAME_TOO_LARGE', `frame of ${frame.length} bytes exceeds ${MAX_FRAME_BYTES}`);
    }
    if (frame[0] !== expectedType) {
        throw new IngleError('INVALID_FRAME', `frame has type=${frame[0]}, expected ${expectedType}`);
    }
    return frame.subarray(1);
}
