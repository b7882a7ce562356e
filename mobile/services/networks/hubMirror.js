import { isOwner } from '@ingle/domain/access';
import { SECOND_MS } from '@ingle/domain/durations';
import { createLink } from '../links/createLink';
import { isConnected, isKeyRefusal } from '../links/linkStatus';
import { addressSchema, snapshotSchema } from './hubCacheSchemas';

// Saving serializes every item, so it stays off the path from a report to its tile.
const SAVE_DELAY_MS = 5 * SECOND_MS;

// The app can check these against a grant itself. Only the hub knows what to hide in the others.
const FILTERABLE_COLLECTIONS = ['resources', 'hubStatus'];

/** A hub's `wallTimeMs` is current only on arrival, so its difference from the phone's clock is stored with it. */
function addClockOffset(change) {
    const { collection, item } = change;
    return collection === 'hubStatus' && item
        ? { ...change, item: { ...item, clockOffsetMs: item.wallTimeMs - Date.now() } }
        : change;
}

/** Mirrors one hub into its network's stores: first from the cache, then from its link, and back into the cache. */
export async function loadHubMirror(context, hub) {
    const { networkStore, items, queryClient, onKeyRefused } = context;
    const cache = context.getHubCache(hub.id);
    const [cachedAddress, cachedSnapshot] = await Promise.all([
        cache.readEntry('address', addressSchema),
        cache.readEntry('snapshot', snapshotSchema),
    ]);
    let lastSeenAt = cachedSnapshot?.lastSeenAt ?? null;
    let snapshotChanges = [];
    let saveTimer = null;

    items.replaceSnapshot(hub.id, cachedSnapshot?.changes ?? []);
    const link = createLink(context, { hub, address: cachedAddress, onEvent: handleSync });
    const unsubscribe = link.store.subscribe(handleLinkChange);
    publishStatus();

    function publishStatus() {
        const { state, errorCode, address } = link.store.getState();
        const status = { state, errorCode, address, lastSeenAt, hasSnapshot: lastSeenAt !== null };
        networkStore.setState(({ links }) => ({ links: { ...links, [hub.id]: status } }));
    }

    function cancelSave() {
        clearTimeout(saveTimer);
        saveTimer = null;
    }

    async function saveSnapshot() {
        cancelSave();
        if (lastSeenAt !== null) {
            await cache.writeEntry('snapshot', { lastSeenAt, changes: items.exportSnapshot(hub.id) });
        }
    }

    function handleSync({ snapshotPage, changes: receivedChanges }) {
        const changes = receivedChanges.map(addClockOffset);
        if (!snapshotPage) {
            lastSeenAt = Date.now();
            items.applyChanges(hub.id, changes);
            saveTimer ??= setTimeout(saveSnapshot, SAVE_DELAY_MS);
            return;
        }
        snapshotChanges = snapshotPage.isFirst ? changes : [...snapshotChanges, ...changes];
        if (snapshotPage.isLast) {
            lastSeenAt = Date.now();
            items.replaceSnapshot(hub.id, snapshotChanges);
            publishStatus();
            saveSnapshot();
        }
    }

    function handleConnected() {
        queryClient.invalidateQueries({ queryKey: [hub.id] }, { cancelRefetch: false });
        if (isOwner(networkStore.getState().membership)) {
            // A failure needs no handling: the next connection confirms the clock again.
            link.sendRequest('confirmClock', { wallTimeMs: Date.now() }).catch(() => {});
        }
    }

    function handleKeyRefusal() {
        lastSeenAt = null;
        items.replaceSnapshot(hub.id, []);
        queryClient.removeQueries({ queryKey: [hub.id], type: 'inactive' });
        cache.deleteEntry('snapshot');
        onKeyRefused();
    }

    function handleLinkChange(current, previous) {
        if (current.address !== previous.address) {
            cache.writeEntry('address', current.address);
        }
        if (isConnected(current) && !isConnected(previous)) {
            handleConnected();
        }
        if (current.lostAt !== previous.lostAt) {
            lastSeenAt = current.lostAt;
            saveSnapshot();
        }
        if (isKeyRefusal(current.errorCode) && !previous.errorCode) {
            handleKeyRefusal();
        }
        publishStatus();
    }

    return {
        publicKey: hub.publicKey,
        link,
        saveSnapshot,

        /** For a changed grant. The hub's next snapshot restores what the new grant allows. */
        dropUnfilterableItems() {
            const isFilterable = ({ collection }) => FILTERABLE_COLLECTIONS.includes(collection);
            items.replaceSnapshot(hub.id, items.exportSnapshot(hub.id).filter(isFilterable));
            saveSnapshot();
        },

        async stop() {
            unsubscribe();
            await link.stop();
            cancelSave();
        },
    };
}
