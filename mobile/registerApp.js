import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { ALERT_TASK_NAME, runAlertTask } from './features/alerts/alertTask';
import { MissingSettingsScreen } from './features/setup/MissingSettingsScreen';
import { createAppServices } from './services/createAppServices';

/** Starts the app with `services`, the outside dependencies that `useServices()` returns. */
export function registerApp(services) {
    const appServices = createAppServices(services);
    services.backgroundTasks.define(ALERT_TASK_NAME, () => runAlertTask(appServices));
    registerRootComponent(() => createElement(App, { services: appServices }));
}

/** Starts a screen that lists the environment variables that the build lacks, in place of the app. */
export function registerMissingSettingsScreen(missingNames) {
    registerRootComponent(() => createElement(MissingSettingsScreen, { missingNames }));
}
