import { SECOND_MS } from '@ingle/domain/durations';
import { idSchema } from '@ingle/domain/fields';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { applyTimeout, createTaskQueue } from '../scheduling';
import { deleteByPrefix } from '../storage/chunkedStorage';
import { eraseKitKeyPair, getEmbeddedHubKeyPrefix } from '../storage/phoneIdentity';
import { loadAccount } from './account';
import { createPendingProfile, savePendingProfile } from './profile';

const LAST_USER_ID_KEY = 'lastUserId';
const UNREGISTER_TIMEOUT_MS = 5 * SECOND_MS;

/**
 * Decides whose account is open. `store` holds `{ isStarted, account, error }`; `account` is null when signed out.
 * The account opens from the stored `lastUserId`, because Auth can take a minute to report a user, or lose it.
 */
export function createSessionManager(services) {
    const { cloud } = services;
    const store = createStore(() => ({ isStarted: false, account: null, error: null }));
    const enqueueTask = createTaskQueue();
    let unsubscribeFromAuth = null;

    const reportError = (error) => store.setState({ error });

    async function closeAccount() {
        const { account } = store.getState();
        store.setState({ account: null });
        await account?.stop();
    }

    async function openAccount(userId) {
        await closeAccount();
        const account = await loadAccount(services, { userId, onRevoked: signOut });
        await AsyncStorage.setItem(LAST_USER_ID_KEY, userId).catch(console.warn);
        store.setState({ account });
    }

    async function applyAuthState() {
        const user = cloud.getUser();
        if (user && user.userId !== store.getState().account?.userId) {
            await openAccount(user.userId);
        }
        store.getState().account?.setAuthenticated(Boolean(user));
    }

    async function restoreSession() {
        if (store.getState().isStarted && !store.getState().error) {
            return;
        }
        const { data: lastUserId } = idSchema.safeParse(await AsyncStorage.getItem(LAST_USER_ID_KEY));
        if (lastUserId) {
            await openAccount(lastUserId);
        }
        unsubscribeFromAuth?.();
        unsubscribeFromAuth = cloud.subscribeToAuth(() => enqueueTask(applyAuthState).catch(reportError));
        store.setState({ isStarted: true, error: null });
    }

    async function endSession({ isAccountDeleted = false } = {}) {
        const { account } = store.getState();
        if (!account) {
            return;
        }
        await closeAccount();
        await Promise.all([account.erase(), AsyncStorage.removeItem(LAST_USER_ID_KEY)]);
        if (isAccountDeleted) {
            await deleteByPrefix(getEmbeddedHubKeyPrefix(account.userId));
            await eraseKitKeyPair(services, account.userId);
        } else {
            // The private key is already erased, so a registration that stays behind admits nobody.
            const unregistration = cloud.callFunction('unregisterClientKey', { publicKey: account.publicKey });
            await applyTimeout(unregistration, UNREGISTER_TIMEOUT_MS, 'CLOUD_UNREACHABLE').catch(() => {});
        }
        await cloud.signOut();
    }

    /** Erases this phone's key and the cache. With `{ isAccountDeleted }`, also the account's embedded hubs. */
    function signOut(options) {
        return enqueueTask(() => endSession(options));
    }

    async function createUser({ email, password, displayName, isDeveloper }) {
        await savePendingProfile(email, { displayName, isDeveloper });
        await cloud.signUp({ email, password });
        // After a failure here, the account finds that it has no profile and retries.
        await createPendingProfile(cloud).catch(() => {});
    }

    return {
        store,
        signOut,
        /** Resolves once the last user's cache is loaded. A further call has an effect only after an `error`. */
        start: () => enqueueTask(restoreSession).catch(reportError),
        signIn: (credentials) => enqueueTask(() => cloud.signIn(credentials)),
        signUp: (values) => enqueueTask(() => createUser(values)),
        stop() {
            unsubscribeFromAuth?.();
            return enqueueTask(closeAccount);
        },
    };
}
