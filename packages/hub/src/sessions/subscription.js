const PAGE_ITEM_COUNT = 50;

/** Sends one session the collections as its viewer may see them: a paged snapshot, then changes. */
export function createSubscription({ collections, clock, getViewer, sendEvent, minIntervalMs }) {
    const changedItemsByKey = new Map();
    // A removal is sent only for an item that the session has seen, so that hidden ids stay hidden.
    const sentKeys = new Set();
    const getItemKey = ({ collection, id }) => `${collection}/${id}`;
    let isFlushScheduled = false;
    let lastSentMs = -Infinity;

    function readChanges(references) {
        const viewer = getViewer();
        return references.flatMap(({ collection, id }) => {
            const change = { collection, id, item: collections.get(collection).getItem(id, viewer) ?? null };
            if (change.item === null) {
                return sentKeys.delete(getItemKey(change)) ? [change] : [];
            }
            sentKeys.add(getItemKey(change));
            return [change];
        });
    }

    function sendPages(changes, isSnapshot) {
        for (let startIndex = 0; startIndex < changes.length; startIndex += PAGE_ITEM_COUNT) {
            const endIndex = startIndex + PAGE_ITEM_COUNT;
            const snapshotPage = { isFirst: startIndex === 0, isLast: endIndex >= changes.length };
            sendEvent({
                type: 'sync',
                ...(isSnapshot && { snapshotPage }),
                changes: changes.slice(startIndex, endIndex),
            });
            lastSentMs = clock.getMonotonicMs();
        }
    }

    function flushChanges() {
        const references = [...changedItemsByKey.values()];
        changedItemsByKey.clear();
        sendPages(readChanges(references), false);
    }

    function flushWhenDue() {
        const remainingMs = lastSentMs + minIntervalMs - clock.getMonotonicMs();
        if (remainingMs > 0) {
            clock.startTimer(remainingMs, flushWhenDue);
            return;
        }
        isFlushScheduled = false;
        flushChanges();
    }

    return {
        flushChanges,
        discardChanges: () => changedItemsByKey.clear(),
        hasSentItem: (collection, id) => sentKeys.has(getItemKey({ collection, id })),

        markChanged(collection, id) {
            changedItemsByKey.set(getItemKey({ collection, id }), { collection, id });
            if (!isFlushScheduled) {
                isFlushScheduled = true;
                queueMicrotask(flushWhenDue);
            }
        },

        sendSnapshot() {
            changedItemsByKey.clear();
            sentKeys.clear();
            const references = [...collections].flatMap(([collection, { listIds }]) =>
                listIds().map((id) => ({ collection, id })),
            );
            sendPages(readChanges(references), true);
        },
    };
}
