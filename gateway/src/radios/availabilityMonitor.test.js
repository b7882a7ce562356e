import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS, SECOND_MS } from '@ingle/domain/durations';
import { createTestClock } from '@ingle/hub/testing/testClock';
import { BATTERY_TIMEOUT_MS, createAvailabilityMonitor, MAINS_TIMEOUT_MS } from './availabilityMonitor.js';

function startMonitor({ ageMs = 0, ...options }) {
    const clock = createTestClock();
    const monitor = createAvailabilityMonitor({ clock, onAvailability() {}, onReconnect() {}, ...options });
    monitor.start(ageMs);
    return { ...monitor, clock };
}

test('marks a sleeping node offline 25 h after it was last heard, also across a start', async () => {
    const { clock, isOnline } = startMonitor({ timeoutMs: BATTERY_TIMEOUT_MS, ageMs: DAY_MS });

    await clock.advanceBy(HOUR_MS - 1);
    assert.equal(isOnline(), true);
    await clock.advanceBy(1);

    assert.equal(isOnline(), false);
});

test('keeps a silent mains node online while it answers pings', async () => {
    const { clock, isOnline } = startMonitor({ timeoutMs: MAINS_TIMEOUT_MS, pingNode: async () => true });

    await clock.advanceBy(HOUR_MS);

    assert.equal(isOnline(), true);
});

test('pings an offline node again after 30 s', async () => {
    let isReachable = false;
    const { clock, isOnline } = startMonitor({ timeoutMs: MAINS_TIMEOUT_MS, pingNode: async () => isReachable });
    await clock.advanceBy(MAINS_TIMEOUT_MS);
    assert.equal(isOnline(), false);

    isReachable = true;
    await clock.advanceBy(30 * SECOND_MS);

    assert.equal(isOnline(), true);
});

test('ignores a failed ping during which the node was heard from', async () => {
    const monitor = startMonitor({ timeoutMs: MAINS_TIMEOUT_MS, pingNode: async () => false });

    const check = monitor.checkNode();
    monitor.markSeen();
    await check;

    assert.equal(monitor.isOnline(), true);
});
