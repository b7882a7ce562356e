import { ALERT_TYPES } from '@ingle/domain/alerts';
import { getLocales } from 'expo-localization';

/** Returns the preferences of `profile`, which may be null, with defaults for those that the user has not set. */
export function getPreferences(profile) {
    const { notifications, ...preferences } = profile?.preferences ?? {};
    return {
        temperatureUnit: getLocales()[0].temperatureUnit === 'fahrenheit' ? 'F' : 'C',
        requiresBiometricUnlock: false,
        ...preferences,
        notifications: Object.fromEntries(ALERT_TYPES.map((type) => [type, notifications?.[type] ?? true])),
    };
}
