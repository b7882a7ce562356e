import { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand';
import { createConnectivity, hasNetworkChanged } from '../links/connectivity';
import { SNAPSHOT_TIMEOUT_MS } from '../networks/networkSession';
import { waitForState } from '../scheduling';
import { createCache } from '../storage/cache';
import { eraseKeyPair, loadEmbeddedHubId, loadKeyPair } from '../storage/phoneIdentity';
import { createNetworkList } from './networkList';
import { createProfileSync, profileSchema } from './profile';

// Queries go to a hub, which needs no internet, and the link does its own retries.
const QUERY_DEFAULTS = { networkMode: 'always', retry: false, refetchOnWindowFocus: false };

/**
 * Loads everything of one user on this phone from storage, without waiting for Firebase.
 * `onRevoked()` is called once both the server and a gateway have confirmed that this phone was removed.
 */
export async function loadAccount(services, { userId, onRevoked }) {
    const { cloud } = services;
    const cache = createCache(`cache/${userId}`);
    const [keyPair, embeddedHubId, cachedProfile = null] = await Promise.all([
        loadKeyPair(services, userId),
        loadEmbeddedHubId(services, userId),
        cache.readEntry('profile', profileSchema),
    ]);
    const store = createStore(() => ({
        profile: cachedProfile,
        // Null until the cache or the server has supplied the list.
        networkSessions: null,
        // 'unknown' until Auth has initialized, then 'valid', 'missing' or 'revoked'.
        authState: 'unknown',
        // 'connecting', 'live' or 'stale'. `syncedAt` is when it was last known to be live.
        cloudState: 'connecting',
        syncedAt: null,
    }));
    const connectivity = createConnectivity(services.discovery);
    const queryClient = new QueryClient({
        defaultOptions: { queries: QUERY_DEFAULTS, mutations: { networkMode: 'always' } },
    });
    const context = {
        ...services,
        userId,
        keyPair,
        embeddedHubId,
        cache,
        connectivity,
        queryClient,
        accountStore: store,
        onKeyRefused: () => store.getState().authState === 'revoked' && onRevoked(),
    };
    const profileSync = createProfileSync(context, checkRevocation);
    const networkList = createNetworkList(context);
    let cloudSubscriptions = [];

    /** Removing a phone revokes every earlier sign-in of the account. */
    async function checkRevocation() {
        const authTimeSeconds = await cloud.getAuthTimeSeconds().catch(() => null);
        const { profile, authState } = store.getState();
        if (authTimeSeconds === null || !profile || authState === 'missing') {
            return;
        }
        const isRevoked = authTimeSeconds < profile.minAuthTimeSeconds;
        if (authState === 'revoked' && !isRevoked) {
            await cloud.reconnect();
        }
        store.setState({ authState: isRevoked ? 'revoked' : 'valid' });
    }

    function getNetworkSession(networkId) {
        return store.getState().networkSessions?.find((session) => session.networkId === networkId);
    }

    /** Resolves once the list has a network that a callable has just created or joined. */
    function waitForNetwork(networkId) {
        return waitForState(store, () => getNetworkSession(networkId), SNAPSHOT_TIMEOUT_MS);
    }

    function unsubscribeFromCloud() {
        cloudSubscriptions.forEach((unsubscribe) => unsubscribe());
        cloudSubscriptions = [];
    }

    function handleConnectivityChange(current, previous) {
        const { cloudState } = store.getState();
        const hasResumed = current.isForeground && !previous.isForeground;
        if (cloudState === 'stale' && current.hintCount !== previous.hintCount) {
            cloud.reconnect();
        } else if (cloudState === 'live' && (hasResumed || hasNetworkChanged(current, previous))) {
            networkList.checkConnection();
        }
    }

    connectivity.store.subscribe(handleConnectivityChange);
    store.subscribe(({ cloudState }, previous) => {
        if (cloudState === 'live' && previous.cloudState === 'stale') {
            connectivity.refresh();
        }
    });
    await networkList.loadCache();

    return {
        userId,
        publicKey: keyPair.publicKey,
        embeddedHubId,
        store,
        cache,
        connectivity,
        queryClient,
        getNetworkSession,
        waitForNetwork,
        updatePreferences: profileSync.updatePreferences,
        updateDisplayName: profileSync.updateDisplayName,
        erase: () => Promise.all([cache.erase(), eraseKeyPair(services, userId)]),

        /** Auth can lose its session by itself, for example on a 503 at startup. Local control then continues. */
        setAuthenticated(isAuthenticated) {
            if (!isAuthenticated) {
                unsubscribeFromCloud();
                store.setState({ authState: 'missing' });
                networkList.markStale();
            } else if (cloudSubscriptions.length === 0) {
                cloudSubscriptions = [networkList.subscribe(), profileSync.subscribe()];
                store.setState({ authState: 'valid' });
            } else {
                checkRevocation();
            }
        },

        /** Resolves to the new network's id once the list has it. */
        async createNetwork(name) {
            const { networkId } = await cloud.callFunction('createNetwork', { name });
            await waitForNetwork(networkId);
            return networkId;
        },

        async stop() {
            unsubscribeFromCloud();
            await networkList.stop();
            connectivity.stop();
            queryClient.clear();
        },
    };
}
