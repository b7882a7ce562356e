import { getSum } from '@ingle/domain/numbers';
import { DEVICE_CAUSE } from '../devices/registry.js';

// Not every device reports its operating state, and none reports that the hub lost sight of it. This series has both.
const getSeries = (resourceId) => ({ resourceId, capability: 'climate', attribute: 'operatingState' });

export function recordOperatingState({ storage }, resourceId, value, at) {
    storage.appendReading({ ...getSeries(resourceId), value, at, cause: DEVICE_CAUSE });
}

/** Returns `{ heating, cooling }`: the `{ startMs, endMs }` of each run within the range, oldest first. */
export function listRuns({ history }, resourceId, { startMs, endMs }) {
    const series = getSeries(resourceId);
    const readings = [
        { at: startMs, value: history.getValueAt(series, startMs) },
        ...history.getReadings(series, startMs, endMs),
    ];
    const runs = { heating: [], cooling: [] };
    readings.forEach(({ at, value }, index) =>
        runs[value]?.push({ startMs: at, endMs: readings[index + 1]?.at ?? endMs }),
    );
    return runs;
}

export function getOverlapMs(runs, { startMs, endMs }) {
    const overlappingRuns = runs.filter((run) => run.endMs > startMs && run.startMs < endMs);
    return getSum(overlappingRuns.map((run) => Math.min(run.endMs, endMs) - Math.max(run.startMs, startMs)));
}
