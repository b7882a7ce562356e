/** A clock that moves only when told to. It has the system clock's interface. */
export function createVirtualClock(startMs) {
    // Sorted latest first, so that the next timer is the last element.
    const timers = [];
    const stepListeners = new Set();
    let monotonicMs = 0;
    let wallOffsetMs = startMs;

    function startTimer(delayMs, callback) {
        const timer = { dueMs: monotonicMs + Math.max(0, Math.ceil(delayMs)), callback };
        timers.splice(timers.findLastIndex(({ dueMs }) => dueMs > timer.dueMs) + 1, 0, timer);
        return () => {
            const index = timers.lastIndexOf(timer);
            if (index >= 0) {
                timers.splice(index, 1);
            }
        };
    }

    /** Runs the next timer that is due by wall time `limitMs`. With none due, moves to `limitMs` and returns false. */
    function runNextTimer(limitMs) {
        const monotonicLimitMs = limitMs - wallOffsetMs;
        if (timers.length === 0 || timers.at(-1).dueMs > monotonicLimitMs) {
            monotonicMs = Math.max(monotonicMs, monotonicLimitMs);
            return false;
        }
        const { dueMs, callback } = timers.pop();
        monotonicMs = Math.max(monotonicMs, dueMs);
        callback();
        return true;
    }

    return {
        getWallTimeMs: () => monotonicMs + wallOffsetMs,
        getMonotonicMs: () => monotonicMs,
        startTimer,
        runNextTimer,

        watchWallTime(listener) {
            stepListeners.add(listener);
            return () => stepListeners.delete(listener);
        },

        /** Moves to `wallTimeMs` and runs, in order, every timer that is due by then. */
        runTimersUntil(wallTimeMs) {
            while (runNextTimer(wallTimeMs)) {
                continue;
            }
        },

        /** Moves forward to `wallTimeMs` without running timers, so that a report can precede those due then. */
        skipTo(wallTimeMs) {
            monotonicMs = Math.max(monotonicMs, wallTimeMs - wallOffsetMs);
        },

        /** Changes wall time only, as a time synchronization does. */
        stepWallTime(stepMs) {
            wallOffsetMs += stepMs;
            startTimer(0, () => stepListeners.forEach((listener) => listener()));
        },
    };
}
