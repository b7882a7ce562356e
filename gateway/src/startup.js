import { setTimeout as waitForTimeout } from 'node:timers/promises';

const RECONNECTION_PERIOD_MS = 500;
const MAX_PERIOD_COUNT = 20;
const BUSY_UTILIZATION = 0.8;

/**
 * Await this before importing a large library. Loading one blocks the event loop, so devices and phones get a period
 * after startup to reconnect first. The period repeats while they keep the event loop busy.
 */
export async function waitForReconnections() {
    for (let periodIndex = 0; periodIndex < MAX_PERIOD_COUNT; periodIndex += 1) {
        const startUtilization = performance.eventLoopUtilization();
        await waitForTimeout(RECONNECTION_PERIOD_MS);
        if (performance.eventLoopUtilization(startUtilization).utilization < BUSY_UTILIZATION) {
            return;
        }
    }
}
