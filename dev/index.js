import '@expo/metro-runtime';
import { registerApp, registerMissingSettingsScreen } from '@ingle/mobile/registerApp';
import { Platform } from 'react-native';
import { DemoSignIn } from './app/DemoSignIn';
import { devBilling } from './billing/devBilling';

// Each side is loaded only where it runs, because several native modules throw on import in a browser.
const createServices = Platform.select({
    web: () => require('./app/createBrowserServices').createBrowserServices(),
    native: () => require('./app/createPhoneServices').createPhoneServices(),
});

const missingSettingNames = globalThis.inglePreviewOptions?.missingSettingNames;

if (missingSettingNames) {
    registerMissingSettingsScreen(missingSettingNames);
} else {
    registerApp({ billing: devBilling, SignInShortcuts: DemoSignIn, ...createServices() });
}
