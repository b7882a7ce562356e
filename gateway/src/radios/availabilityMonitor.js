import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@ingle/domain/durations';

export const MAINS_TIMEOUT_MS = 10 * MINUTE_MS;
export const BATTERY_TIMEOUT_MS = 25 * HOUR_MS;
const FIRST_RETRY_DELAY_MS = 30 * SECOND_MS;

/**
 * Decides whether one node is online. After `timeoutMs` of silence it is offline, unless `pingNode()` resolves
 * to true. An offline node is pinged with backoff. `pingNode` is undefined for a node that cannot be reached while
 * it sleeps, and `timeoutMs` is Infinity for one that need never report.
 * `onAvailability(online, seenAtMs)` runs on every received frame; `onReconnect()` whenever the node comes online.
 */
export function createAvailabilityMonitor({ clock, timeoutMs, pingNode, onAvailability, onReconnect }) {
    let isOnline = false;
    let isStopped = false;
    let failureCount = 0;
    let seenCount = 0;
    let cancelCheck = null;

    function setOnline(online, nextCheckDelayMs, seenAtMs) {
        if (isStopped) {
            return;
        }
        const isReconnection = online && !isOnline;
        isOnline = online;
        cancelCheck?.();
        cancelCheck = Number.isFinite(nextCheckDelayMs) ? clock.startTimer(nextCheckDelayMs, checkNode) : null;
        onAvailability(online, seenAtMs);
        if (isReconnection) {
            onReconnect();
        }
    }

    function markSeen(ageMs = 0) {
        seenCount += 1;
        failureCount = 0;
        setOnline(true, timeoutMs - ageMs, clock.getWallTimeMs() - ageMs);
    }

    async function checkNode() {
        const previousSeenCount = seenCount;
        if (await pingNode?.()) {
            markSeen();
        } else if (seenCount === previousSeenCount) {
            const retryDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAINS_TIMEOUT_MS);
            failureCount += 1;
            setOnline(false, pingNode ? retryDelayMs : Infinity);
        }
    }

    return {
        markSeen: () => markSeen(),
        checkNode,
        isOnline: () => isOnline,
        /** `ageMs` is the time since the node was last heard from. */
        start: (ageMs) => (ageMs < timeoutMs ? markSeen(Math.max(0, ageMs)) : checkNode()),
        stop() {
            isStopped = true;
            cancelCheck?.();
        },
    };
}
