import { DAY_MS, SECOND_MS } from '@ingle/domain/durations';

const MIN_STEP_MS = 2 * SECOND_MS;

/**
 * Wraps the injected clock for one hub. It adds timers on wall time, emits `clockStepped` when wall time jumps,
 * keeps a throwing callback from ending the process, and cancels every timer when the hub stops.
 */
export function createHubClock({ clock, events, logger }) {
    const cancelFunctions = new Set();
    const wallTimers = new Set();
    const getWallOffsetMs = () => clock.getWallTimeMs() - clock.getMonotonicMs();
    let wallOffsetMs = getWallOffsetMs();
    let isStopped = false;

    function runCallback(callback) {
        try {
            callback();
        } catch (error) {
            logger.error({ err: error }, 'Timer callback failed');
        }
    }

    function startTimer(delayMs, callback) {
        if (isStopped) {
            return () => {};
        }
        const cancelTimer = clock.startTimer(delayMs, () => {
            cancelFunctions.delete(cancelTimer);
            runCallback(callback);
        });
        cancelFunctions.add(cancelTimer);
        return () => {
            cancelFunctions.delete(cancelTimer);
            cancelTimer();
        };
    }

    function armWallTimer(timer) {
        timer.cancel?.();
        // setTimeout overflows at 24.8 days, so a distant timer wakes daily and arms itself again.
        timer.cancel = startTimer(Math.min(timer.atMs - clock.getWallTimeMs(), DAY_MS), () => {
            if (detectClockStep()) {
                return;
            }
            if (clock.getWallTimeMs() < timer.atMs) {
                armWallTimer(timer);
                return;
            }
            wallTimers.delete(timer);
            timer.callback();
        });
    }

    /** Runs `callback` once wall time has reached `atMs`. After a step, `clockStepped` is emitted first. */
    function startWallTimer(atMs, callback) {
        const timer = { atMs, callback };
        wallTimers.add(timer);
        armWallTimer(timer);
        return () => {
            wallTimers.delete(timer);
            timer.cancel();
        };
    }

    /** If wall time has jumped, arms every wall timer again, emits `clockStepped` and returns true. */
    function detectClockStep() {
        const stepMs = getWallOffsetMs() - wallOffsetMs;
        wallOffsetMs += stepMs;
        if (Math.abs(stepMs) < MIN_STEP_MS) {
            return false;
        }
        wallTimers.forEach(armWallTimer);
        events.emit('clockStepped', { stepMs });
        return true;
    }

    return {
        getWallTimeMs: clock.getWallTimeMs,
        getMonotonicMs: clock.getMonotonicMs,
        startTimer,
        startWallTimer,
        detectClockStep,
        start() {
            cancelFunctions.add(clock.watchWallTime(() => runCallback(detectClockStep)));
            detectClockStep();
        },
        stop() {
            isStopped = true;
            cancelFunctions.forEach((cancelTimer) => cancelTimer());
        },
    };
}
