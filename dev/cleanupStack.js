/** Collects cleanup functions. `runAll()` runs each one once, the newest first, even if an earlier one throws. */
export function createCleanupStack() {
    const cleanups = [];

    async function runAll() {
        if (cleanups.length > 0) {
            try {
                await cleanups.pop()();
            } finally {
                await runAll();
            }
        }
    }

    return {
        runAll,
        add(cleanup) {
            cleanups.push(cleanup);
        },
    };
}
