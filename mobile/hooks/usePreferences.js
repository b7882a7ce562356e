import { useMemo } from 'react';
import { useStore } from 'zustand';
import { getPreferences } from '../services/session/preferences';
import { useAccount } from './useAccount';

export function usePreferences() {
    const { store, updatePreferences } = useAccount();
    const profile = useStore(store, (state) => state.profile);

    return useMemo(() => ({ ...getPreferences(profile), updatePreferences }), [profile, updatePreferences]);
}
