import { setImmediate as drainMicrotasks } from 'node:timers/promises';
import { createVirtualClock } from '../clock/virtualClock.js';

/** A Monday, 09:00 UTC. */
export const TEST_START_MS = Date.parse('2027-01-11T09:00:00Z');

/** A virtual clock whose `advanceTo` and `advanceBy` let promises settle after each timer, as real time does. */
export function createTestClock(startMs = TEST_START_MS) {
    const clock = createVirtualClock(startMs);

    async function advanceTo(wallTimeMs) {
        do {
            await drainMicrotasks();
        } while (clock.runNextTimer(wallTimeMs));
    }

    return { ...clock, advanceTo, advanceBy: (durationMs) => advanceTo(clock.getWallTimeMs() + durationMs) };
}
