import { DAY_MS, SECOND_MS } from '@ingle/domain/durations';

const STEP_CHECK_INTERVAL_MS = 15 * SECOND_MS;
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

    function startTimer(delayMs, callback) {
        if (isStopped) {
            return () => {};
        }
        const cancelTimer = clock.startTimer(delayMs, () => {
            cancelFunctions.delete(cancelTimer);
            try {
                callback();
            } catch (error) {
                logger.error({ err: error }, 'Timer callback failed');
            }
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

    function watchClockSteps() {
        startTimer(STEP_CHECK_INTERVAL_MS, watchClockSteps);
        detectClockStep();
    }

    return {
        getWallTimeMs: clock.getWallTimeMs,
        getMonotonicMs: clock.getMonotonicMs,
        startTimer,
        startWallTimer,
        detectClockStep,
        start: watchClockSteps,
        stop() {
            isStopped = true;
            cancelFunctions.forEach((cancelTimer) => cancelTimer());
        },
    };
}
