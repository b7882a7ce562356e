import { setTimeout as waitForTimeout } from 'node:timers/promises';

const RECONNECTION_PERIOD_MS = 500;

/**
 * Returns a promise to await before importing a large library. Loading one blocks the event loop, so devices and
 * phones get this period after startup to reconnect first.
 */
export function waitForReconnections() {
    return waitForTimeout(RECONNECTION_PERIOD_MS);
}
