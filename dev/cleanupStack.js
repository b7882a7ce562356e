/** Collects cleanup functions. `runAll()` runs each one once, the newest first. */
export function createCleanupStack() {
    const cleanups = [];
    return {
        add(cleanup) {
            cleanups.push(cleanup);
        },
        async runAll() {
            while (cleanups.length > 0) {
                await cleanups.pop()();
            }
        },
    };
}
