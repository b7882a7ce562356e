import { SECOND_MS } from '@ingle/domain/durations';
import { timestampSchema } from '@ingle/domain/fields';
import * as z from 'zod';
import { parseDocuments, SCHEMAS_BY_COLLECTION } from '../networks/documentSources';
import { loadNetworkSession } from '../networks/networkSession';
import { createTaskQueue } from '../scheduling';

// On a stalled connection, Firestore takes 10 s to report that it is offline, and Auth up to 60 s.
export const STALE_TIMEOUT_MS = 4 * SECOND_MS;

const cachedListSchema = z.object({
    syncedAt: timestampSchema,
    memberships: z.array(SCHEMAS_BY_COLLECTION.memberships),
});

/** Keeps one network session per active membership. Its listener also decides the account's `cloudState`. */
export function createNetworkList(context) {
    const { userId, accountStore, cloud, cache } = context;
    const enqueueTask = createTaskQueue();
    let staleTimer = setTimeout(markStale, STALE_TIMEOUT_MS);
    let isCheckingConnection = false;

    function markStale() {
        enqueueTask(() =>
            accountStore.setState(({ cloudState, syncedAt }) => ({
                cloudState: 'stale',
                syncedAt: cloudState === 'live' ? Date.now() : syncedAt,
            })),
        );
    }

    async function applyMemberships({ memberships, ...status }) {
        const previousSessions = accountStore.getState().networkSessions ?? [];
        const networkSessions = await Promise.all(
            memberships.map((membership) => {
                const session = previousSessions.find(({ networkId }) => networkId === membership.networkId);
                session?.setMembership(membership);
                return session ?? loadNetworkSession(context, membership);
            }),
        );
        accountStore.setState({ networkSessions, ...status });
        const endedSessions = previousSessions.filter((session) => !networkSessions.includes(session));
        await Promise.all(endedSessions.map((session) => session.erase()));
    }

    function handleDocuments(documents) {
        const memberships = parseDocuments('memberships', documents)
            .filter(({ status }) => status === 'active')
            .sort((first, second) => first.joinedAt - second.joinedAt);
        const list = { memberships, syncedAt: Date.now() };
        clearTimeout(staleTimer);
        isCheckingConnection = false;
        cache.writeEntry('networkList', list);
        enqueueTask(() => applyMemberships({ ...list, cloudState: 'live' }));
    }

    return {
        markStale,

        /**
         * An open stream is slow to notice that its network is gone, so this opens a new one. Firestore reports each
         * reconnection as an outage; it counts as one only if no snapshot follows within STALE_TIMEOUT_MS.
         */
        checkConnection() {
            isCheckingConnection = true;
            clearTimeout(staleTimer);
            staleTimer = setTimeout(markStale, STALE_TIMEOUT_MS);
            cloud.reconnect();
        },

        async loadCache() {
            const list = await cache.readEntry('networkList', cachedListSchema);
            if (list) {
                await applyMemberships(list);
            }
        },

        subscribe: () =>
            cloud.subscribeToDocuments(
                { collectionGroupId: 'memberships', filters: { userId } },
                {
                    onDocuments: handleDocuments,
                    onStale: () => isCheckingConnection || markStale(),
                    onError: markStale,
                },
            ),

        stop() {
            clearTimeout(staleTimer);
            return enqueueTask(() =>
                Promise.all(accountStore.getState().networkSessions?.map((session) => session.stop()) ?? []),
            );
        },
    };
}
