import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

export const biometrics = {
    /** A passcode counts, because the system prompt falls back to it. */
    async isAvailable() {
        return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
    },

    /** Resolves to whether the user passed the check. */
    async authenticate(promptMessage) {
        const { success } = await authenticateAsync({ promptMessage });
        return success;
    },
};
