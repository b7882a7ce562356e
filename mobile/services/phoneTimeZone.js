import { getCalendars } from 'expo-localization';

export function getPhoneTimeZone() {
    return getCalendars()[0].timeZone ?? 'UTC';
}
