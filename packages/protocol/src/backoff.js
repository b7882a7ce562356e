import { SECOND_MS } from '@ingle/domain/durations';

const INITIAL_DELAY_MS = 250;
const MAX_DELAY_MS = 30 * SECOND_MS;

/** Returns the exponential backoff before the next attempt, after `failureCount` (1 or more) consecutive failures. */
export function getBackoffDelayMs(failureCount, maxDelayMs = MAX_DELAY_MS) {
    return Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), maxDelayMs);
}
