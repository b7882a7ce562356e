import { MAX_FRAME_BYTES } from '@ingle/protocol/limits';

const MAX_PAGE_ITEM_COUNT = 50;

/** Returns `changes` in pages. A page also ends once its JSON fills a frame, far below the limit of a message. */
function splitIntoPages(changes) {
    const pages = [];
    let pageJsonLength = Infinity;
    for (const change of changes) {
        if (pageJsonLength >= MAX_FRAME_BYTES || pages.at(-1).length === MAX_PAGE_ITEM_COUNT) {
            pages.push([]);
            pageJsonLength = 0;
        }
        pages.at(-1).push(change);
        pageJsonLength += JSON.stringify(change).length;
    }
    return pages;
}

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
        splitIntoPages(changes).forEach((page, index, pages) => {
            const snapshotPage = { isFirst: index === 0, isLast: index === pages.length - 1 };
            sendEvent({ type: 'sync', ...(isSnapshot && { snapshotPage }), changes: page });
            lastSentMs = clock.getMonotonicMs();
        });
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
