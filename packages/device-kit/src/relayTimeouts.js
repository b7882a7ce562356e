import { SECOND_MS } from '@ingle/domain/durations';

const RETRY_DELAY_SECONDS = 5;

/** Calls `turnOff(key)` for each relay whose timeout expires, and again until it succeeds. It needs no hub. */
export function createRelayTimeouts(turnOff) {
    const timersByKey = new Map();

    function cancelTimeout(key) {
        clearTimeout(timersByKey.get(key));
        timersByKey.delete(key);
    }

    function startTimeout(key, timeoutSeconds) {
        cancelTimeout(key);
        const scheduleRetry = () => timersByKey.get(key) === timer && startTimeout(key, RETRY_DELAY_SECONDS);
        const timer = setTimeout(() => turnOff(key).catch(scheduleRetry), timeoutSeconds * SECOND_MS);
        timersByKey.set(key, timer);
    }

    /** No timer outlives the process, so a device that stops turns these relays off now. */
    async function expireTimeouts() {
        const keys = [...timersByKey.keys()];
        keys.forEach(cancelTimeout);
        await Promise.allSettled(keys.map(turnOff));
    }

    return { startTimeout, cancelTimeout, expireTimeouts };
}
