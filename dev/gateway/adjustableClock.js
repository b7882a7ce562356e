import { createTestClock } from '@ingle/hub/testing/testClock';

const TICK_INTERVAL_MS = 10;

/** Returns a hub clock that starts at `startTimeMs`, runs at real speed, and can be advanced or stepped. */
export function createAdjustableClock(startTimeMs) {
    const clock = createTestClock(startTimeMs);
    let lastTickMs = performance.now();
    let lastAdjustment = Promise.resolve();

    function queueAdjustment(adjustClock) {
        lastAdjustment = lastAdjustment.then(adjustClock);
        return lastAdjustment;
    }

    function advanceClock(durationMs) {
        return queueAdjustment(() => clock.advanceBy(durationMs));
    }

    setInterval(() => {
        const elapsedMs = Math.floor(performance.now() - lastTickMs);
        lastTickMs += elapsedMs;
        advanceClock(elapsedMs);
    }, TICK_INTERVAL_MS);

    return {
        ...clock,
        advanceClock,
        advanceClockTo: (timeMs) => queueAdjustment(() => clock.advanceTo(timeMs)),
        stepClock: (stepMs) => queueAdjustment(() => clock.stepWallTime(stepMs)),
    };
}

/** The emulators' time differs from an adjustable clock, so this feature confirms the clock in their place. */
export function createClockConfirmationFeature({ settings, clock }) {
    return { start: () => settings.confirmClock('dev', clock.getWallTimeMs()) };
}
