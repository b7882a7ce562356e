import { SECOND_MS } from '@ingle/domain/durations';
import { IngleError } from '@ingle/domain/errors';
import { MAX_MESSAGE_BYTES } from '../limits.js';
import { createTransport } from './transport.js';

const CONNECT_TIMEOUT_MS = 5 * SECOND_MS;
const MAX_BUFFERED_BYTES = 4 * MAX_MESSAGE_BYTES;
const MESSAGE_TOO_BIG_STATUS = 1009;

/**
 * Returns a transport over an open `socket` with the standard WebSocket interface.
 * A socket of the `ws` library also takes the `binaryType` 'nodebuffer', which saves a copy of each frame.
 */
export function createWebSocketTransport(socket, { peerId, binaryType = 'arraybuffer' } = {}) {
    const { transport, reportFrame, reportFailure } = createTransport({
        isRemote: false,
        peerId,
        writeFrame(frame) {
            if (socket.bufferedAmount > MAX_BUFFERED_BYTES) {
                reportFailure(new IngleError('SEND_BUFFER_FULL', `peer has ${socket.bufferedAmount} unread bytes`));
            } else {
                socket.send(frame);
            }
        },
        releaseResources: () => socket.close(),
    });

    socket.binaryType = binaryType;
    socket.onmessage = ({ data }) => {
        if (typeof data === 'string') {
            reportFailure(new IngleError('INVALID_FRAME', 'WebSocket message is text, expected binary'));
        } else {
            reportFrame(binaryType === 'arraybuffer' ? new Uint8Array(data) : data);
        }
    };
    socket.onerror = ({ message = 'no details' }) => {
        reportFailure(new IngleError('CONNECTION_LOST', `WebSocket failed: ${message}`));
    };
    socket.onclose = ({ code }) => {
        const errorCode = code === MESSAGE_TOO_BIG_STATUS ? 'FRAME_TOO_LARGE' : 'CONNECTION_LOST';
        reportFailure(new IngleError(errorCode, `WebSocket closed with status=${code}`));
    };
    return transport;
}

/** Connects to `host` (a name, or an IPv4 or IPv6 address) and returns a transport, or throws HUB_UNREACHABLE. */
export async function openWebSocketTransport({ WebSocket, binaryType, host, port }) {
    const url = `ws://${host.includes(':') ? `[${host}]` : host}:${port}`;
    let socket;
    let timer;
    try {
        socket = new WebSocket(url);
        await new Promise((resolve, reject) => {
            timer = setTimeout(() => reject(new Error(`timeout after ${CONNECT_TIMEOUT_MS} ms`)), CONNECT_TIMEOUT_MS);
            socket.onopen = resolve;
            socket.onerror = reject;
        });
        return createWebSocketTransport(socket, { peerId: host, binaryType });
    } catch (error) {
        socket?.close();
        throw new IngleError('HUB_UNREACHABLE', `cannot connect to ${url}: ${error.message ?? 'connection failed'}`);
    } finally {
        clearTimeout(timer);
    }
}
