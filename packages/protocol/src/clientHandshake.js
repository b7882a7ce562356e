import { IngleError } from '@ingle/domain/errors';
import { createChannel } from './channel.js';
import { FRAME_TYPES, decodeRefusal } from './frames.js';
import { getTiming } from './limits.js';
import { handshakeReplySchema, parseMessage } from './messages.js';

function exchangeFrames(transport, frame) {
    const { handshakeTimeoutMs } = getTiming(transport);
    let timer;
    return new Promise((resolve, reject) => {
        timer = setTimeout(() => {
            reject(new IngleError('HUB_UNREACHABLE', `no handshake reply within ${handshakeTimeoutMs} ms`));
        }, handshakeTimeoutMs);
        transport.setListener({ onFrame: resolve, onClose: reject });
        transport.sendFrame(frame);
    }).finally(() => clearTimeout(timer));
}

/** Runs `handshake` as the initiator and returns `{ channel, bootId, monotonicMs }`. Closes `transport` on failure. */
export async function initiateHandshake(transport, handshake) {
    try {
        const replyFrame = await exchangeFrames(transport, handshake.writeFrame());
        if (replyFrame[0] === FRAME_TYPES.refusal) {
            throw decodeRefusal(replyFrame);
        }
        const reply = parseMessage(handshakeReplySchema, handshake.readFrame(replyFrame));
        if (reply.type === 'close') {
            throw new IngleError(reply.errorCode, `server refused the session with errorCode=${reply.errorCode}`);
        }
        const channel = createChannel(transport, handshake.createCiphers());
        return { channel, bootId: reply.bootId, monotonicMs: reply.monotonicMs };
    } catch (error) {
        transport.close();
        throw error;
    }
}
