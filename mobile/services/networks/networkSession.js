import { MINUTE_MS, SECOND_MS } from '@ingle/domain/durations';
import { createStore } from 'zustand';
import { getPhoneTimeZone } from '../../utils/formatTime';
import { eraseEmbeddedHub } from '../links/embeddedHub';
import { createReferenceCounter, createRetryingTask, waitForState } from '../scheduling';
import { createAddOnLog } from './addOnLog';
import { COLLECTION_NAMES, SUMMARY_COLLECTION_NAMES } from './documentSources';
import { filterResource } from './filterResource';
import { createHubMirrors } from './hubMirrors';
import { createItemStore } from './itemStore';
import { createNetworkDocuments } from './networkDocuments';

/** How long to wait for a listener to report what a callable has written. */
export const SNAPSHOT_TIMEOUT_MS = 10 * SECOND_MS;

/**
 * Loads one network of an account from the cache. `store` holds `{ membership, documents, links }`, and `items` the
 * merged collections of its hubs. Links stay connected while `open()` is held and the app is in the foreground.
 */
export async function loadNetworkSession(accountContext, initialMembership) {
    const { accountStore, cloud, connectivity, keyPair, phoneName, embeddedHubId } = accountContext;
    const { networkId } = initialMembership;
    const { publicKey } = keyPair;
    const store = createStore(() => ({ membership: initialMembership, documents: {}, links: {} }));
    const items = createItemStore(filterItem);
    const cache = accountContext.cache.createScope(`networks/${networkId}`);
    const getHubCache = (hubId) => cache.createScope(`hubs/${hubId}`);
    const context = { ...accountContext, networkId, networkStore: store, items, cache, getHubCache };
    const documents = createNetworkDocuments(context, handleSnapshot);
    const mirrors = createHubMirrors(context);
    const addOnLog = createAddOnLog(context);
    const callFunction = (name, data) => cloud.callFunction(name, { ...data, networkId });
    const keyRegistration = createRetryingTask(() => callFunction('registerClientKey', { publicKey, phoneName }));
    const hasDocument = (name, id) => store.getState().documents[name]?.some((document) => document.id === id);
    let isOpen = false;
    let isStopped = false;

    function filterItem(collection, item) {
        if (collection !== 'resources') {
            return item;
        }
        return filterResource(item, {
            membership: store.getState().membership,
            isCached: !mirrors.hasSession(item.hubId),
            timeMs: Date.now(),
            timeZone: items.getItem('hubStatus', item.hubId)?.timeZone ?? getPhoneTimeZone(),
        });
    }

    function applyGrant() {
        documents.applyGrant();
        items.invalidate();
        updateActivity();
    }

    function checkTimedGrant() {
        const { accessExpiresAt, accessWindow } = store.getState().membership;
        if (accessExpiresAt || accessWindow) {
            applyGrant();
        }
    }

    function updateActivity() {
        const names = isOpen || hasDocument('hubs', embeddedHubId) ? COLLECTION_NAMES : SUMMARY_COLLECTION_NAMES;
        documents.setSubscriptions(accountStore.getState().authState === 'valid' && !isStopped ? names : []);
        mirrors.setActive(isOpen && connectivity.store.getState().isForeground);
    }

    function handleSnapshot(name) {
        if (name === 'hubs') {
            updateActivity();
        } else if (name === 'clientKeys' && !hasDocument('clientKeys', publicKey)) {
            keyRegistration.start();
        } else if (name === 'installations') {
            addOnLog.retainInstallations(store.getState().documents.installations);
        }
    }

    function handleConnectivityChange({ isForeground }, previous) {
        if (isForeground === previous.isForeground) {
            return;
        }
        updateActivity();
        checkTimedGrant();
        if (!isForeground) {
            mirrors.runForEach((mirror) => mirror.saveSnapshot());
        }
    }

    /** Resolves once the hub has a link. `address` is where a gateway was paired, for a network without mDNS. */
    async function registerHub({ address, ...registration }) {
        if (address) {
            await getHubCache(registration.hubId).writeEntry('address', address);
        }
        await callFunction('registerHub', registration);
        await waitForState(store, ({ links }) => registration.hubId in links, SNAPSHOT_TIMEOUT_MS);
    }

    async function stopSession() {
        isStopped = true;
        unsubscribers.forEach((unsubscribe) => unsubscribe());
        clearInterval(grantTimer);
        keyRegistration.stop();
        updateActivity();
        await mirrors.stop();
    }

    await Promise.all([documents.loadCache(), addOnLog.loadCache()]);
    await mirrors.load();
    const grantTimer = setInterval(checkTimedGrant, MINUTE_MS);
    const unsubscribers = [
        connectivity.store.subscribe(handleConnectivityChange),
        accountStore.subscribe(({ authState }, previous) => authState !== previous.authState && updateActivity()),
    ];
    updateActivity();

    return {
        networkId,
        store,
        items,
        addOnLog,
        callFunction,
        registerHub,
        stop: stopSession,
        writeDocuments: documents.writeDocuments,
        renameNetwork: documents.renameNetwork,
        sendRequest: mirrors.sendRequest,
        connectToAddress: mirrors.connectToAddress,
        probeLinks: () => mirrors.runForEach(({ link }) => link.probe()),

        open: createReferenceCounter((isRetained) => {
            isOpen = isRetained;
            updateActivity();
        }),

        retryLinks() {
            connectivity.refresh();
            mirrors.runForEach(({ link }) => link.retry());
        },

        /** Returns the id of this phone's embedded hub, which is registered and started if the network lacks it. */
        async ensureEmbeddedHub() {
            if (!hasDocument('hubs', embeddedHubId)) {
                // The rows of a hub that was removed while this phone was signed out.
                await eraseEmbeddedHub(context);
                await registerHub({
                    hubId: embeddedHubId,
                    kind: 'embedded',
                    publicKey,
                    siteName: phoneName,
                    phoneName,
                });
            }
            return embeddedHubId;
        },

        setMembership(membership) {
            const previous = store.getState().membership;
            store.setState({ membership });
            if (membership.accessVersion !== previous.accessVersion) {
                applyGrant();
                mirrors.runForEach((mirror) => mirror.link.hasSession() || mirror.dropUnfilterableItems());
            }
        },

        /** For a network that the server no longer lists: stops the session and deletes all that it stored. */
        async erase() {
            await stopSession();
            await Promise.all([cache.erase(), eraseEmbeddedHub(context)]);
        },
    };
}
