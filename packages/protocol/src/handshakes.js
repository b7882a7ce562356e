import { normalizeCode } from '@ingle/domain/codes';
import { IngleError } from '@ingle/domain/errors';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { FRAME_TYPES, encodeFrame, readFrameBody } from './frames.js';
import { createHandshake } from './noise.js';

const PROLOGUE = 'ingle/1';

function createFramedHandshake(frameType, failureCode, options) {
    const { writeMessage, readMessage, ...handshake } = createHandshake({
        ...options,
        prologue: utf8ToBytes(PROLOGUE),
    });
    return {
        ...handshake,
        writeFrame: (payloadText = '') => encodeFrame(frameType, writeMessage(utf8ToBytes(payloadText))),
        /** Returns the payload as text. */
        readFrame(frame) {
            const body = readFrameBody(frame, frameType);
            try {
                return new TextDecoder().decode(readMessage(body));
            } catch (error) {
                throw new IngleError(failureCode, `${options.pattern} handshake failed: ${error.message}`);
            }
        },
    };
}

/** Returns the handshake of a session between two known keys. Only the initiator passes `remotePublicKey`. */
export function createSessionHandshake(options) {
    return createFramedHandshake(FRAME_TYPES.sessionHandshake, 'HANDSHAKE_FAILED', { ...options, pattern: 'IK' });
}

/** Returns the handshake between two sides that share only `pairingCode`. */
export function createPairingHandshake({ pairingCode, ...options }) {
    return createFramedHandshake(FRAME_TYPES.pairingHandshake, 'WRONG_PAIRING_CODE', {
        ...options,
        pattern: 'NNpsk0',
        presharedKey: sha256(utf8ToBytes(`${PROLOGUE} pairing ${normalizeCode(pairingCode)}`)),
    });
}
