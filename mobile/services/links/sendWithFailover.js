import { IngleError } from '@ingle/domain/errors';

const MAX_ATTEMPT_COUNT = 3;

/**
 * Sends a request on the client that `waitForClient()` resolves to (null when offline), and again on the next one if
 * that path is lost. Each attempt has the same msgId and deadline, so the hub runs the request at most once.
 * Throws HUB_UNREACHABLE if it was never sent, and CONNECTION_LOST if it may have run.
 */
export async function sendWithFailover({ waitForClient, method, params }) {
    const requestedAt = Date.now();
    let client = await waitForClient();
    if (!client) {
        throw new IngleError('HUB_UNREACHABLE', `method=${method} was not sent: the link is offline`);
    }
    // The deadline counts from the user's action, so the time spent connecting comes off it.
    const request = client.createRequest(method, params);
    request.deadlineMs -= Math.max(0, Date.now() - requestedAt);

    for (let attemptCount = 1; ; attemptCount += 1) {
        try {
            return await client.sendPreparedRequest(request);
        } catch (error) {
            const canRetry = error.code === 'CONNECTION_LOST' && attemptCount < MAX_ATTEMPT_COUNT;
            client = canRetry ? await waitForClient() : null;
            if (!client) {
                throw error;
            }
        }
    }
}
