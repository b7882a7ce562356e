import { startTransition, useOptimistic } from 'react';
import { usePreferences } from '../../hooks/usePreferences';
import { showErrorToast } from '../../utils/toast';

function applyChanges(preferences, changes) {
    return { ...preferences, ...changes, notifications: { ...preferences.notifications, ...changes.notifications } };
}

/** Returns `[preferences, changePreferences]`. A change shows at once, and reverts with a toast if it is not saved. */
export function useOptimisticPreferences() {
    const savedPreferences = usePreferences();
    const [preferences, showChanges] = useOptimistic(savedPreferences, applyChanges);

    function changePreferences(changes) {
        startTransition(async () => {
            showChanges(changes);
            await savedPreferences.updatePreferences(changes).catch(showErrorToast);
        });
    }

    return [preferences, changePreferences];
}
