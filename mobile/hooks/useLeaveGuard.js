import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { goBack } from '../utils/navigation';
import { useSheet } from './useSheet';

/**
 * Intercepts the back button, Android back and the iOS swipe while `isDirty`. Pass the result to `DiscardSheet`.
 * `leave(navigate)` navigates without the question, for use after a save.
 */
export function useLeaveGuard(isDirty) {
    const navigation = useNavigation();
    const sheet = useSheet();
    const isLeavingRef = useRef(false);

    usePreventRemove(isDirty, ({ data }) => {
        if (isLeavingRef.current) {
            navigation.dispatch(data.action);
        } else {
            sheet.open(data.action);
        }
    });

    function leaveScreen(navigate = goBack) {
        isLeavingRef.current = true;
        navigate();
    }

    return { sheetProps: sheet.sheetProps, discardChanges: () => navigation.dispatch(sheet.value), leave: leaveScreen };
}
