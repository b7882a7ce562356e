import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@ingle/domain/durations';
import { TEST_START_MS } from '../testing/testClock.js';
import { startTestHub } from '../testing/testHub.js';

async function startWithWallTimer(delayMs) {
    const testHub = await startTestHub();
    const firingDelaysMs = [];
    testHub.context.clock.startWallTimer(TEST_START_MS + delayMs, () =>
        firingDelaysMs.push(testHub.clock.getWallTimeMs() - TEST_START_MS),
    );
    return { ...testHub, firingDelaysMs };
}

test('a wall timer 40 days ahead fires once, on time', async () => {
    const { clock, firingDelaysMs } = await startWithWallTimer(40 * DAY_MS);

    clock.runTimersUntil(TEST_START_MS + 41 * DAY_MS);

    assert.deepEqual(firingDelaysMs, [40 * DAY_MS]);
});

for (const stepMinutes of [30, -30]) {
    test(`a wall timer keeps its wall time across a clock step of ${stepMinutes} min`, async () => {
        const { clock, firingDelaysMs } = await startWithWallTimer(HOUR_MS);

        clock.stepWallTime(stepMinutes * MINUTE_MS);
        await clock.advanceBy(2 * HOUR_MS);

        assert.deepEqual(firingDelaysMs, [HOUR_MS]);
    });
}

test('no timer fires after the hub stops', async () => {
    const { clock, hub, firingDelaysMs } = await startWithWallTimer(HOUR_MS);

    await hub.stop();
    await clock.advanceBy(2 * HOUR_MS);

    assert.deepEqual(firingDelaysMs, []);
});
