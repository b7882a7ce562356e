import { IngleError } from '@ingle/domain/errors';
import { createChannel } from './channel.js';
import { encodeRefusal } from './frames.js';
import { IDLE_CHECK_INTERVAL_MS, getTiming } from './limits.js';
import { clientMessageSchema, parseMessage } from './messages.js';

/**
 * Serves one transport from its handshake to its close. `answerHandshake(transport, frame)` sends the reply and returns
 * `{ clientId, ciphers, openSession }`, or throws the refusal.
 */
export function createServerConnection(options) {
    const { transport, answerHandshake, dispatchRequest, getMonotonicMs, logger, onOpen, onClose } = options;
    const handshakeTimer = setTimeout(handleTimeout, getTiming(transport).handshakeTimeoutMs);
    let idleTimer;
    let client;
    let channel;
    let session;
    let isIdle = false;
    let isClosed = false;

    /** With `errorCode`, tells the client why. */
    function closeConnection(errorCode) {
        if (isClosed) {
            return;
        }
        isClosed = true;
        clearTimeout(handshakeTimer);
        clearInterval(idleTimer);
        if (channel) {
            channel.close(errorCode);
        } else if (errorCode) {
            transport.sendFrame(encodeRefusal(errorCode));
        }
        transport.close();
        session?.close();
        onClose();
    }

    function logClosure({ code, message }) {
        logger?.debug({ peerId: transport.peerId, errorCode: code, reason: message }, 'Connection closed');
    }

    /** Sends nothing, so that the relay gets no document for a client that is gone. */
    function handleDisconnect(error) {
        logClosure(error);
        closeConnection();
    }

    function handleTimeout() {
        handleDisconnect(new IngleError('CONNECTION_LOST', 'client sent no frame before the timeout'));
    }

    function checkIdle() {
        if (isIdle) {
            handleTimeout();
        }
        isIdle = true;
    }

    function openSession() {
        clearTimeout(handshakeTimer);
        idleTimer = setInterval(checkIdle, IDLE_CHECK_INTERVAL_MS);
        session = client.openSession({
            isRemote: transport.isRemote,
            sendEvent: (event) => channel.sendMessage({ type: 'event', event }),
            close: closeConnection,
        });
        onOpen(client.clientId);
    }

    function handleMessage(message) {
        if (message.type === 'close') {
            closeConnection();
            return;
        }
        if (!session) {
            openSession();
        }
        if (message.type === 'request') {
            dispatchRequest(client.clientId, session, message).then(channel.sendLine, handleError);
        } else if (message.type === 'ping') {
            channel.sendMessage({ type: 'pong', monotonicMs: getMonotonicMs() });
        }
    }

    function handleError(error) {
        if (error instanceof IngleError) {
            logClosure(error);
            closeConnection(error.code);
        } else {
            logger?.error({ err: error, peerId: transport.peerId }, 'Connection failed');
            closeConnection('INTERNAL_ERROR');
        }
    }

    function handleFrame(frame) {
        isIdle = false;
        try {
            if (!channel) {
                client = answerHandshake(transport, frame);
                channel = createChannel(transport, client.ciphers);
                return;
            }
            for (const line of channel.readLines(frame)) {
                if (!isClosed) {
                    handleMessage(parseMessage(clientMessageSchema, line));
                }
            }
        } catch (error) {
            handleError(error);
        }
    }

    transport.setListener({ onFrame: handleFrame, onClose: handleDisconnect });
    return { close: closeConnection };
}
