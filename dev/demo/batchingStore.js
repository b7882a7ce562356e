const ROW_KINDS = ['readings', 'aggregates', 'logEntries'];

/** Wraps `store` so that commits are merged until it is next read or closed, which saves one fsync for each. */
export function createBatchingStore(store) {
    let batches = [];

    function flushBatches() {
        if (batches.length === 0) {
            return;
        }
        const writes = batches.flatMap((batch) => batch.documents);
        const latestWrites = new Map(writes.map((write) => [`${write.collection}/${write.id}`, write]));
        const rows = ROW_KINDS.map((kind) => [kind, batches.flatMap((batch) => batch[kind])]);
        store.commit({ documents: [...latestWrites.values()], ...Object.fromEntries(rows) });
        batches = [];
    }

    const flushingMethods = Object.entries(store).map(([name, method]) => [
        name,
        (argument) => {
            flushBatches();
            return method(argument);
        },
    ]);

    return {
        ...Object.fromEntries(flushingMethods),
        commit: (batch) => batches.push(batch),
        waitUntilDurable: async () => {},
    };
}
