import { useEffect, useState } from 'react';
import { AppState, Linking } from 'react-native';
import { Banner } from '../../components/Banner';
import { BellOff, BellRing } from '../../components/icons';
import { colors } from '../../constants/theme';
import { useServices } from '../../services/ServicesContext';
import { showErrorToast } from '../../utils/toast';

/** Offers the system's permission prompt, or the system settings after a denial. Renders nothing once granted. */
export function NotificationPermissionBanner() {
    const { push } = useServices();
    const [permission, setPermission] = useState(null);

    // The user may return from the system settings with the permission changed.
    useEffect(() => {
        const refreshPermission = () => push.getPermission().then(setPermission);
        refreshPermission();
        const subscription = AppState.addEventListener('change', refreshPermission);
        return () => subscription.remove();
    }, [push]);

    if (permission === 'undetermined') {
        return (
            <Banner
                icon={BellRing}
                title="Know when something needs you"
                message="Ingle can notify you about alarms, low batteries and devices that go offline."
                actionLabel="Turn on notifications"
                isActionBelow
                isTinted
                onAction={() => push.register().then(setPermission, showErrorToast)}
            />
        );
    }
    if (permission === 'denied') {
        return (
            <Banner
                icon={BellOff}
                color={colors.statusWarning}
                title="Notifications are off"
                message="Alerts show only inside Ingle. Allow notifications in your phone’s settings to be told about them."
                actionLabel="Open settings"
                isActionBelow
                onAction={() => Linking.openSettings()}
            />
        );
    }
    return null;
}
