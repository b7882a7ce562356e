import { setTimeout as waitForTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;
const DEFAULT_TIMEOUT_MS = 60_000;

/** Polls `getValue`, which may be async, until it returns a truthy value, and returns that value. */
export async function waitUntil(getValue, timeoutMs = DEFAULT_TIMEOUT_MS) {
    const deadlineMs = performance.now() + timeoutMs;
    while (performance.now() < deadlineMs) {
        const value = await getValue();
        if (value) {
            return value;
        }
        await waitForTimeout(POLL_INTERVAL_MS);
    }
    throw new Error(`condition is still false after timeoutMs=${timeoutMs}: ${getValue}`);
}
