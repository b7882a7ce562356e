import { useStore } from 'zustand';
import { useServices } from '../services/ServicesContext';
import { useAccount } from './useAccount';

const LOADING_PROFILE = { displayName: '', isDeveloper: false, preferences: {} };

/** `publicKey` identifies this phone among the account's `clientKeys`. */
export function useSession() {
    const { cloud, sessionManager } = useServices();
    const { userId, publicKey, store, updateDisplayName } = useAccount();
    const profile = useStore(store, (state) => state.profile ?? LOADING_PROFILE);
    const email = profile.email ?? cloud.getUser()?.email ?? '';

    return { userId, email, publicKey, profile, updateDisplayName, signOut: sessionManager.signOut };
}
