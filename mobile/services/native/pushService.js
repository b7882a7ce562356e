import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { getPermissionStatus } from './permissionStatus';

const CHANNEL_ID = 'alerts';
const FOREGROUND_BEHAVIOR = {
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
};

/** Android shows neither the permission prompt nor a heads-up notification without a channel. */
async function createAndroidChannel() {
    if (Platform.OS === 'android') {
        const channel = { name: 'Home alerts', importance: Notifications.AndroidImportance.HIGH };
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, channel);
    }
}

/** Returns the PushService. It has no vendor: `send` shows a local notification on this phone. */
export function createPushService() {
    Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

    return {
        /** Asks for permission, and resolves to 'granted' or 'denied'. */
        async register() {
            await createAndroidChannel();
            const { granted } = await Notifications.requestPermissionsAsync();
            return granted ? 'granted' : 'denied';
        },

        async getPermission() {
            return getPermissionStatus(await Notifications.getPermissionsAsync());
        },

        async send(userId, title, body, data) {
            await createAndroidChannel();
            await Notifications.scheduleNotificationAsync({
                content: { title, body, sound: true, data: { ...data, userId } },
                trigger: { channelId: CHANNEL_ID },
            });
        },

        /** Calls `listener(data)` once for each tapped notification, including one that launched the app. */
        onOpen(listener) {
            function handleResponse(response) {
                Notifications.clearLastNotificationResponse();
                listener(response.notification.request.content.data);
            }

            const launchResponse = Notifications.getLastNotificationResponse();
            if (launchResponse) {
                handleResponse(launchResponse);
            }
            const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
            return () => subscription.remove();
        },
    };
}
