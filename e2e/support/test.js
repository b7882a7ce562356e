import { test as baseTest, expect } from '@playwright/test';
import { createCleanupStack } from '../../dev/cleanupStack.js';
import { startDemoHome } from '../../dev/demo/startDemoHome.js';
import { createAccount } from '../../dev/emulators/accounts.js';
import { startFirebaseProxy } from '../../dev/emulators/faultProxy.js';
import { createEmptyHome, startHome } from '../../dev/startHome.js';
import { createAppDriver } from './appDriver.js';
import { recordConsoleErrors } from './consoleErrors.js';
import { startLocalNetwork } from './localNetwork.js';
import { TIME_ZONE } from './phoneContext.js';

export { expect };

/** Playwright's `test` with fixtures that give each test its own accounts, networks, gateways and phones. */
export const test = baseTest.extend({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    cleanupStack: async ({}, use) => {
        const cleanupStack = createCleanupStack();
        await use(cleanupStack);
        await cleanupStack.runAll();
    },

    localNetwork: async ({ cleanupStack }, use) => use(await startLocalNetwork(cleanupStack)),

    createAccount: ({ cleanupStack }, use) =>
        use(async (options) => {
            const account = await createAccount(options);
            cleanupStack.add(account.close);
            return account;
        }),

    owner: async ({ createAccount }, use) => use(await createAccount()),

    emptyHome: async ({ owner }, use) => use(await createEmptyHome({ owner })),

    createHome: ({ cleanupStack, localNetwork, owner }, use) =>
        use(async ({ isDemo, ...options } = {}) => {
            const firebaseProxy = await startFirebaseProxy();
            cleanupStack.add(firebaseProxy.stop);
            const defaults = { owner, cleanupStack, timeZone: TIME_ZONE, emulatorPorts: firebaseProxy.ports };
            const home = await (isDemo ? startDemoHome : startHome)({ ...defaults, ...options });
            await localNetwork.addGateway(home.gateway);
            return Object.assign(home, { setFirebaseFault: firebaseProxy.setFault });
        }),

    home: async ({ createHome }, use) => use(await createHome()),

    demoHome: async ({ createHome }, use) => use(await createHome({ isDemo: true })),

    /** Each app is one phone, with its own page and storage. One with `isAway` is on another local network. */
    createApp: ({ browser, cleanupStack, localNetwork }, use) =>
        use(async ({ page: existingPage, isAway, ...previewOptions } = {}) => {
            const firebaseProxy = await startFirebaseProxy();
            cleanupStack.add(firebaseProxy.stop);
            const { discoveryPort } = isAway ? await startLocalNetwork(cleanupStack) : localNetwork;

            const page = existingPage ?? (await (await browser.newContext()).newPage());
            const consoleErrors = recordConsoleErrors(page);
            cleanupStack.add(() => page.context().close());
            cleanupStack.add(() => expect.soft(consoleErrors, 'console errors').toEqual([]));

            const options = { emulatorPorts: firebaseProxy.ports, discoveryPort, ...previewOptions };
            return { ...(await createAppDriver(page, options)), setFirebaseFault: firebaseProxy.setFault };
        }),

    /** Options of the `app` fixture; set them with `test.use({ appOptions })`. */
    appOptions: [{}, { option: true }],

    app: async ({ createApp, page, appOptions }, use) => use(await createApp({ page, ...appOptions })),
});
