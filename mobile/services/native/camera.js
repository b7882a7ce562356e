import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { getPermissionStatus } from './permissionStatus';
import { QrScanner } from './QrScanner';

/** Returns `{ status: 'loading' | 'granted' | 'undetermined' | 'denied', requestPermission }`. */
function usePermission() {
    const [permission, requestPermission, refreshPermission] = useCameraPermissions();

    // The user may return from the system settings with the permission changed.
    useEffect(() => {
        const subscription = AppState.addEventListener('change', () => refreshPermission());
        return () => subscription.remove();
    }, [refreshPermission]);

    return { status: permission ? getPermissionStatus(permission) : 'loading', requestPermission };
}

export const camera = { usePermission, QrScanner };
