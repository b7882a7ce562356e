import { NetworkStateType } from 'expo-network';
import { useStore } from 'zustand';
import { useAccount } from './useAccount';

/** Says whether what the app shows from Firestore may be out of date, and why it cannot be edited if so. */
export function useCloudStatus() {
    const { store, connectivity } = useAccount();
    const isSignInRequired = useStore(store, ({ authState }) => authState === 'missing' || authState === 'revoked');
    const isUnreachable = useStore(store, ({ cloudState }) => cloudState === 'stale');
    const hasNoNetwork = useStore(connectivity.store, ({ networkType }) => networkType === NetworkStateType.NONE);
    const isStale = isSignInRequired || isUnreachable || hasNoNetwork;
    const reason = isSignInRequired ? 'Sign in again to make changes.' : 'Changes need an internet connection.';

    return { isStale, isSignInRequired, staleReason: isStale ? reason : undefined };
}
