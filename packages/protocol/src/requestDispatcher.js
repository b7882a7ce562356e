import { MINUTE_MS } from '@ingle/domain/durations';
import { IngleError } from '@ingle/domain/errors';
import { createExpiringMap } from './expiringMap.js';
import { REQUEST_DEADLINE_MS } from './limits.js';
import { serializeMessage } from './messages.js';
import { createRateLimiter } from './rateLimiter.js';

const RESPONSE_RETENTION_MS = MINUTE_MS;
const MAX_RETAINED_RESPONSE_LENGTH = 4096;
const MAX_ERROR_MESSAGE_LENGTH = 500;

function serializeError(msgId, { code, message, details }) {
    const error = { code, message: message.slice(0, MAX_ERROR_MESSAGE_LENGTH), details };
    return serializeMessage({ type: 'response', msgId, error });
}

/** Runs each request at most once across all sessions of a client, before its deadline and within `requestRate`. */
export function createRequestDispatcher({ bootId, requestRate, getMonotonicMs, logger }) {
    const responses = createExpiringMap(RESPONSE_RETENTION_MS, getMonotonicMs);
    const rateLimiter = createRateLimiter(requestRate, getMonotonicMs);

    function findRefusal(clientId, request) {
        const overdueMs = Math.ceil(getMonotonicMs() - request.deadlineMs);
        // In both cases an earlier copy of the request may have run without leaving an entry in `responses`.
        if (request.bootId !== bootId || overdueMs > RESPONSE_RETENTION_MS - REQUEST_DEADLINE_MS) {
            return { code: 'OUTCOME_UNKNOWN', message: 'request predates a restart or the retained responses' };
        }
        if (overdueMs > 0) {
            return { code: 'DEADLINE_EXCEEDED', message: `request arrived ${overdueMs} ms after its deadline` };
        }
        if (!rateLimiter.takeToken(clientId)) {
            return { code: 'TOO_MANY_REQUESTS', message: `request rate exceeds ${requestRate.perSecond} per second` };
        }
        return null;
    }

    async function runRequest(session, { msgId, method, params }) {
        try {
            return serializeMessage({ type: 'response', msgId, result: await session.handleRequest(method, params) });
        } catch (error) {
            if (error instanceof IngleError) {
                return serializeError(msgId, error);
            }
            logger?.error({ err: error, method }, 'Request handler failed');
            return serializeError(msgId, { code: 'INTERNAL_ERROR', message: `method=${method} failed` });
        }
    }

    /** Resolves to the serialized response. */
    async function dispatchRequest(clientId, session, request) {
        const { msgId } = request;
        const responseKey = `${clientId}/${msgId}`;
        const earlierResponse = responses.get(responseKey);
        if (earlierResponse) {
            return earlierResponse;
        }
        const refusal = findRefusal(clientId, request);
        if (refusal) {
            return serializeError(msgId, refusal);
        }
        const pendingResponse = runRequest(session, request);
        responses.set(
            responseKey,
            pendingResponse.then((response) =>
                response.length <= MAX_RETAINED_RESPONSE_LENGTH
                    ? response
                    : serializeError(msgId, { code: 'OUTCOME_UNKNOWN', message: 'response was too large to retain' }),
            ),
        );
        return pendingResponse;
    }

    return { dispatchRequest };
}
