import { SECOND_MS } from '@ingle/domain/durations';

export const MAX_FRAME_BYTES = 64 * 1024;
export const MAX_MESSAGE_BYTES = 1024 * 1024;

/** A server never dispatches a request later than this after the client created it. */
export const REQUEST_DEADLINE_MS = 10 * SECOND_MS;

/** A server closes a session that has sent nothing, not even a heartbeat, for one whole interval. */
export const IDLE_CHECK_INTERVAL_MS = 30 * SECOND_MS;

const LOCAL_TIMING = { handshakeTimeoutMs: 10 * SECOND_MS, heartbeatIntervalMs: 5 * SECOND_MS };
const REMOTE_TIMING = { handshakeTimeoutMs: 15 * SECOND_MS, heartbeatIntervalMs: 15 * SECOND_MS };

/** A client notices a dead path within two heartbeat intervals. */
export function getTiming(transport) {
    return transport.isRemote ? REMOTE_TIMING : LOCAL_TIMING;
}
