/** Lets the Expo CLI run without internet, and keeps it from advertising itself or opening a browser. */
export const EXPO_ENVIRONMENT = {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_BONJOUR: '0',
    BROWSER: 'none',
};
