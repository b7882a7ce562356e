import { SECOND_MS } from '@ingle/domain/durations';
import { IngleError } from '@ingle/domain/errors';

// Heartbeats detect a dead path. This timeout only covers a request handler that never returns.
const RESPONSE_TIMEOUT_MS = 90 * SECOND_MS;

/** Returns a client's table of requests that await a response, by msgId. */
export function createPendingRequests() {
    const entries = new Map();

    function takeEntry(msgId) {
        const entry = entries.get(msgId);
        entries.delete(msgId);
        clearTimeout(entry?.timer);
        return entry;
    }

    function addEntry({ msgId, method }) {
        const entry = {};
        entry.promise = new Promise((resolve, reject) => Object.assign(entry, { resolve, reject }));
        entry.timer = setTimeout(() => {
            const message = `no response to method=${method} within ${RESPONSE_TIMEOUT_MS} ms`;
            takeEntry(msgId).reject(new IngleError('RESPONSE_TIMEOUT', message));
        }, RESPONSE_TIMEOUT_MS);
        entries.set(msgId, entry);
        return entry;
    }

    return {
        waitForResponse: (request) => (entries.get(request.msgId) ?? addEntry(request)).promise,
        settleRequest({ msgId, result, error }) {
            if (error) {
                takeEntry(msgId)?.reject(new IngleError(error.code, error.message, error.details));
            } else {
                takeEntry(msgId)?.resolve(result);
            }
        },
        rejectAll(error) {
            for (const msgId of [...entries.keys()]) {
                takeEntry(msgId).reject(error);
            }
        },
    };
}
