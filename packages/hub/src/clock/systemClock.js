// No platform announces a step of the wall clock to JavaScript.
const STEP_CHECK_INTERVAL_MS = 1000;

/**
 * The real clock. `startTimer` runs on monotonic time, and `watchWallTime` calls its listener whenever wall time may
 * have been stepped. Each returns a function that cancels it.
 */
export function createSystemClock() {
    return {
        getWallTimeMs: () => Date.now(),
        getMonotonicMs: () => performance.now(),
        startTimer(delayMs, callback) {
            const timeout = setTimeout(callback, Math.max(0, Math.ceil(delayMs)));
            return () => clearTimeout(timeout);
        },
        watchWallTime(listener) {
            const interval = setInterval(listener, STEP_CHECK_INTERVAL_MS);
            return () => clearInterval(interval);
        },
    };
}
