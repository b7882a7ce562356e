import { useServices } from '../services/ServicesContext';
import { getPreferences } from '../services/session/preferences';
import { useAccount } from './useAccount';

/** Returns `confirmUnlock(promptMessage)`, which resolves to false if a required biometric check was not passed. */
export function useUnlockCheck() {
    const { biometrics } = useServices();
    const { store } = useAccount();

    return async function confirmUnlock(promptMessage) {
        const { profile } = store.getState();
        // A profile that has not arrived may require the check.
        const isRequired = profile ? getPreferences(profile).requiresBiometricUnlock : await biometrics.isAvailable();
        return !isRequired || biometrics.authenticate(promptMessage);
    };
}
