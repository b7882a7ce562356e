/** The real clock. `startTimer` runs on monotonic time and returns a function that cancels the timer. */
export function createSystemClock() {
    return {
        getWallTimeMs: () => Date.now(),
        getMonotonicMs: () => performance.now(),
        startTimer(delayMs, callback) {
            const timeout = setTimeout(callback, Math.max(0, Math.ceil(delayMs)));
            return () => clearTimeout(timeout);
        },
    };
}
