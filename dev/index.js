import '@expo/metro-runtime';
import { registerApp } from '@ingle/mobile/registerApp';
import { Platform } from 'react-native';
import { DemoSignIn } from './app/DemoSignIn';
import { devBilling } from './billing/devBilling';

// Each side is loaded only where it runs, because several native modules throw on import in a browser.
const createServices = Platform.select({
    web: () => require('./app/createBrowserServices').createBrowserServices(),
    native: () => require('./app/createPhoneServices').createPhoneServices(),
});

registerApp({ ...createServices(), billing: devBilling, SignInShortcuts: DemoSignIn });
