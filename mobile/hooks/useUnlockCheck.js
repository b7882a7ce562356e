import { useServices } from '../services/ServicesContext';
import { getPreferences } from '../services/session/preferences';
import { useAccount } from './useAccount';

/** Returns `confirmUnlock(promptMessage)`, which resolves to false if a required biometric check was not passed. */
export function useUnlockCheck() {
    const { biometrics } = useServices();
    const { store } = useAccount();

    return async function confirmUnlock(promptMessage) {
        const { requiresBiometricUnlock } = getPreferences(store.getState().profile);
        return !requiresBiometricUnlock || biometrics.authenticate(promptMessage);
    };
}
