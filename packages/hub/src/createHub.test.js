import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@ingle/domain/durations';
import { startTestHub } from './testing/testHub.js';

/** Starts a hub with a driver, another feature and a last one that never stops, and begins to stop it. */
async function stopHubWithHangingFeature() {
    const stoppedNames = [];
    const testHub = await startTestHub({
        features: [
            () => ({ drivers: {}, stop: () => stoppedNames.push('driver') }),
            () => ({ stop: () => stoppedNames.push('feature') }),
            () => ({ stop: () => new Promise(() => {}) }),
        ],
    });
    return { clock: testHub.clock, stoppedNames, shutdown: testHub.stop() };
}

test('stops the other features at once while one hangs in stop(), and keeps the drivers running', async () => {
    const { clock, stoppedNames } = await stopHubWithHangingFeature();

    await clock.advanceBy(0);

    assert.deepEqual(stoppedNames, ['feature']);
});

test('stops the drivers and completes the shutdown after the timeout of a feature that hangs', async () => {
    const { clock, stoppedNames, shutdown } = await stopHubWithHangingFeature();

    await clock.advanceBy(MINUTE_MS);
    await shutdown;

    assert.deepEqual(stoppedNames, ['feature', 'driver']);
});
