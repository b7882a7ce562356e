import { IngleError } from '@ingle/domain/errors';
import { initiateHandshake } from './clientHandshake.js';
import { convertErrorToCommandResult } from './commandResults.js';
import { REQUEST_DEADLINE_MS, getTiming } from './limits.js';
import { parseMessage, serverMessageSchema } from './messages.js';
import { createPendingRequests } from './pendingRequests.js';
import { createRandomId } from './randomId.js';

/** Runs `handshake` over `transport` and returns the client that `connectClient` documents. */
export async function openClientSession({ transport, handshake, getRandomBytes, onEvent, onClose }) {
    const { channel, bootId, monotonicMs } = await initiateHandshake(transport, handshake);
    const { heartbeatIntervalMs } = getTiming(transport);
    const heartbeatTimer = setInterval(sendHeartbeat, heartbeatIntervalMs);
    const pendingRequests = createPendingRequests();
    const msgIdPrefix = createRandomId(getRandomBytes);
    // The offset omits the reply's transit time, so a deadline can be early but never late.
    let serverClockOffsetMs = monotonicMs - performance.now();
    let requestCount = 0;
    let isAwaitingFrame = false;
    let isClosed = false;

    function closeSession(reason, errorCodeForServer) {
        if (!isClosed) {
            isClosed = true;
            clearInterval(heartbeatTimer);
            channel.close(errorCodeForServer);
            pendingRequests.rejectAll(new IngleError('CONNECTION_LOST', `no response: ${reason}`));
        }
    }

    function failSession(error) {
        if (!isClosed) {
            closeSession(error.message);
            onClose?.(error);
        }
    }

    function sendHeartbeat() {
        if (isAwaitingFrame) {
            failSession(new IngleError('CONNECTION_LOST', `no heartbeat reply within ${heartbeatIntervalMs} ms`));
            return;
        }
        isAwaitingFrame = true;
        channel.sendMessage({ type: 'ping' });
    }

    function handleMessage(message) {
        if (message.type === 'event') {
            onEvent?.(message.event);
        } else if (message.type === 'response') {
            pendingRequests.settleRequest(message);
        } else if (message.type === 'pong') {
            serverClockOffsetMs = message.monotonicMs - performance.now();
        } else {
            const { errorCode } = message;
            failSession(new IngleError(errorCode, `server closed the session with errorCode=${errorCode}`));
        }
    }

    function readMessages(frame) {
        try {
            return channel.readLines(frame).map((line) => parseMessage(serverMessageSchema, line));
        } catch (error) {
            failSession(error);
            return [];
        }
    }

    function handleFrame(frame) {
        isAwaitingFrame = false;
        for (const message of readMessages(frame)) {
            if (!isClosed) {
                handleMessage(message);
            }
        }
    }

    function createRequest(method, params) {
        requestCount += 1;
        const deadlineMs = Math.floor(performance.now() + serverClockOffsetMs + REQUEST_DEADLINE_MS);
        return { type: 'request', msgId: `${msgIdPrefix}-${requestCount}`, bootId, deadlineMs, method, params };
    }

    async function sendPreparedRequest(request) {
        if (isClosed) {
            throw new IngleError('HUB_UNREACHABLE', `method=${request.method} was not sent: the session is closed`);
        }
        channel.sendUrgentMessage(request);
        return pendingRequests.waitForResponse(request);
    }

    function sendRequest(method, params) {
        return sendPreparedRequest(createRequest(method, params));
    }

    transport.setListener({ onFrame: handleFrame, onClose: failSession });
    // A handshake frame can be replayed, so the server opens the session only on the first encrypted message.
    channel.sendMessage({ type: 'hello' });

    return {
        isRemote: transport.isRemote,
        createRequest,
        sendPreparedRequest,
        sendRequest,
        executeCommand: (action) => sendRequest('executeCommand', action).catch(convertErrorToCommandResult),
        close: () => closeSession('the client closed the session', 'CLIENT_CLOSED'),
    };
}
