import { IngleError } from '@ingle/domain/errors';
import { concatBytes } from '@noble/hashes/utils.js';
import { FRAME_TYPES, encodeFrame, readFrameBody } from './frames.js';
import { MAX_FRAME_BYTES, MAX_MESSAGE_BYTES } from './limits.js';
import { serializeMessage } from './messages.js';
import { TAG_BYTES } from './noise.js';

const MAX_CHUNK_BYTES = MAX_FRAME_BYTES - 1 - TAG_BYTES;
const MAX_PARTIAL_CHUNKS = Math.ceil(MAX_MESSAGE_BYTES / MAX_CHUNK_BYTES);
const NEWLINE_BYTE = 0x0a;

/**
 * Returns an encrypted stream of newline-terminated JSON messages over `transport`.
 * Messages sent in one turn share a frame, and a long message spans several frames.
 */
export function createChannel(transport, { encrypt, decrypt }) {
    const encoder = new TextEncoder();
    const decoder = new TextDecoder();
    let unsentText = '';
    let partialChunks = [];
    let isClosed = false;

    function flushLines() {
        const bytes = encoder.encode(unsentText);
        unsentText = '';
        for (let offset = 0; offset < bytes.length; offset += MAX_CHUNK_BYTES) {
            const chunk = bytes.subarray(offset, offset + MAX_CHUNK_BYTES);
            transport.sendFrame(encodeFrame(FRAME_TYPES.data, encrypt(chunk)));
        }
    }

    function scheduleFlush() {
        if (transport.isRemote) {
            // Each relay frame is a billed document, so it also collects the messages of all pending microtasks.
            setTimeout(flushLines, 0);
        } else {
            Promise.resolve().then(flushLines);
        }
    }

    function sendLine(line) {
        if (isClosed) {
            return;
        }
        if (unsentText === '') {
            scheduleFlush();
        }
        unsentText += `${line}\n`;
    }

    function sendMessage(message) {
        sendLine(serializeMessage(message));
    }

    /** On a local transport, `message` does not wait for the rest of the turn. */
    function sendUrgentMessage(message) {
        sendMessage(message);
        if (!transport.isRemote) {
            flushLines();
        }
    }

    /** Returns the lines that `frame` completes. Throws if it was altered, replayed or reordered. */
    function readLines(frame) {
        const chunk = decrypt(readFrameBody(frame, FRAME_TYPES.data));
        const endIndex = chunk.lastIndexOf(NEWLINE_BYTE);
        if (endIndex === -1) {
            partialChunks.push(chunk);
            if (partialChunks.length > MAX_PARTIAL_CHUNKS) {
                throw new IngleError('MESSAGE_TOO_LARGE', `message is incomplete after ${partialChunks.length} frames`);
            }
            return [];
        }
        const lastChunk = chunk.subarray(0, endIndex);
        const bytes = partialChunks.length > 0 ? concatBytes(...partialChunks, lastChunk) : lastChunk;
        partialChunks = endIndex + 1 < chunk.length ? [chunk.subarray(endIndex + 1)] : [];
        return decoder.decode(bytes).split('\n');
    }

    /** Closes the transport. With `errorCode`, first sends the unsent messages and tells the peer that code. */
    function closeChannel(errorCode) {
        if (errorCode) {
            sendMessage({ type: 'close', errorCode });
            flushLines();
        }
        unsentText = '';
        isClosed = true;
        transport.close();
    }

    return { sendLine, sendMessage, sendUrgentMessage, readLines, close: closeChannel };
}
