import { getLocales } from 'expo-localization';

const formatters = new Map();

/** Returns a cached `Intl[className]` for the phone's locale, because constructing one is slow on Hermes. */
export function getFormatter(className, options) {
    const key = className + JSON.stringify(options);
    if (!formatters.has(key)) {
        formatters.set(key, new Intl[className](getLocales()[0].languageTag, options));
    }
    return formatters.get(key);
}
