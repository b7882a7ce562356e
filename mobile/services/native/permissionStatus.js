/**
 * Maps an Expo permission response to 'granted', 'undetermined' (a request shows the system prompt) or 'denied'
 * (only the system settings can change it). Android reports `status: 'denied'` while it would still prompt.
 */
export function getPermissionStatus({ granted, canAskAgain }) {
    if (granted) {
        return 'granted';
    }
    return canAskAgain ? 'undetermined' : 'denied';
}
