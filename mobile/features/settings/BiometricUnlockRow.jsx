import { ScanFace } from '../../components/icons';
import { ToggleRow } from '../../components/ToggleRow';
import { colors } from '../../constants/theme';
import { usePreferences } from '../../hooks/usePreferences';
import { useServices } from '../../services/ServicesContext';
import { showErrorToast, showToast } from '../../utils/toast';

export function BiometricUnlockRow({ isDisabled }) {
    const { biometrics } = useServices();
    const { requiresBiometricUnlock, updatePreferences } = usePreferences();

    // Turning the check off also takes a check; otherwise whoever holds the phone could bypass it.
    async function setRequirement(isRequired) {
        if (!(await biometrics.isAvailable())) {
            showToast('Set up Face ID, a fingerprint or a passcode in your phone’s settings first.');
        } else if (await biometrics.authenticate('Confirm that it’s you')) {
            await updatePreferences({ requiresBiometricUnlock: isRequired });
        }
    }

    return (
        <ToggleRow
            icon={ScanFace}
            color={colors.coolAccent}
            title="Check it’s me to unlock"
            subtitle="Face ID or fingerprint for doors"
            value={requiresBiometricUnlock}
            isDisabled={isDisabled}
            onChange={(isRequired) => setRequirement(isRequired).catch(showErrorToast)}
        />
    );
}
