const { version } = require('./package.json');

const APPLICATION_ID = 'app.ingle.home';
// Native resources need these two tokens of constants/theme.js at build time.
const SCREEN_BACKGROUND = '#09091A';
const ACCENT_FILL = '#8947CA';

module.exports = {
    name: 'Ingle',
    slug: 'ingle',
    scheme: 'ingle',
    version,
    platforms: ['ios', 'android'],
    icon: './assets/icon.png',
    userInterfaceStyle: 'dark',
    backgroundColor: SCREEN_BACKGROUND,
    primaryColor: ACCENT_FILL,
    ios: {
        bundleIdentifier: APPLICATION_ID,
        supportsTablet: true,
        infoPlist: {
            NSLocalNetworkUsageDescription:
                'Ingle finds and controls your gateway and devices over Wi-Fi, even when the internet is down.',
            NSBonjourServices: ['_ingle._tcp'],
            NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
        },
    },
    android: {
        package: APPLICATION_ID,
        // The cache holds home data, which must not reach a cloud backup.
        allowBackup: false,
        adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: SCREEN_BACKGROUND },
        blockedPermissions: [
            'android.permission.READ_EXTERNAL_STORAGE',
            'android.permission.WRITE_EXTERNAL_STORAGE',
            'android.permission.RECORD_AUDIO',
            'android.permission.SYSTEM_ALERT_WINDOW',
        ],
    },
    plugins: [
        'expo-router',
        'expo-background-task',
        'expo-font',
        // The app is in English, and mirroring it for a right-to-left system language would reverse every slider.
        ['expo-localization', { supportsRTL: false }],
        'expo-secure-store',
        // The local link is a plain WebSocket that carries Noise-encrypted frames.
        ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
        [
            'expo-camera',
            {
                cameraPermission: 'Ingle uses the camera only to scan invite and pairing codes.',
                microphonePermission: false,
                recordAudioAndroid: false,
            },
        ],
        ['expo-local-authentication', { faceIDPermission: 'Ingle checks that it’s you before unlocking a door.' }],
        ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_FILL }],
        [
            'expo-splash-screen',
            { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: SCREEN_BACKGROUND },
        ],
    ],
};
