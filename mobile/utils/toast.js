import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { getErrorMessage } from './errorMessages';

export const useToastStore = create(() => ({ toast: null }));

/** Shows a short message, in place of the previous one. `tone` is 'info', 'success' or 'error'. */
export function showToast(message, { tone = 'info' } = {}) {
    useToastStore.setState({ toast: { message, tone } });
    AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error) {
    showToast(getErrorMessage(error), { tone: 'error' });
}

export function hideToast() {
    useToastStore.setState({ toast: null });
}
