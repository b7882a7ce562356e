/** Returns a map that keeps each entry for at least `retentionMs` after it was set, and frees it without a timer. */
export function createExpiringMap(retentionMs, getMonotonicMs) {
    let currentEntries = new Map();
    let previousEntries = new Map();
    let rotatedAtMs = getMonotonicMs();

    return {
        get: (key) => currentEntries.get(key) ?? previousEntries.get(key),
        set(key, value) {
            const nowMs = getMonotonicMs();
            if (nowMs - rotatedAtMs >= retentionMs) {
                previousEntries = currentEntries;
                currentEntries = new Map();
                rotatedAtMs = nowMs;
            }
            currentEntries.set(key, value);
        },
    };
}
