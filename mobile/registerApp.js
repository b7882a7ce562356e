import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { MissingSettingsScreen } from './features/setup/MissingSettingsScreen';

/** Starts the app with `services`, the outside dependencies that `useServices()` returns. */
export function registerApp(services) {
    registerRootComponent(() => createElement(App, { services }));
}

/** Starts a screen that lists the environment variables that the build lacks, in place of the app. */
export function registerMissingSettingsScreen(missingNames) {
    registerRootComponent(() => createElement(MissingSettingsScreen, { missingNames }));
}
