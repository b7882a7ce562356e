import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS, getPhoneContextOptions } from './e2e/support/phoneContext.js';

// Longer than the app's own timeouts of up to 20 s, so that a step on a slow machine outlasts one reconnection.
const STEP_TIMEOUT_MS = 60_000;

export default defineConfig({
    testDir: 'e2e',
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    workers: 2,
    timeout: 180_000,
    expect: { timeout: STEP_TIMEOUT_MS },
    reporter: 'list',
    use: {
        ...getPhoneContextOptions(),
        actionTimeout: STEP_TIMEOUT_MS,
        screenshot: 'only-on-failure',
        launchOptions: LAUNCH_OPTIONS,
    },
    projects: [
        { name: 'e2e', testMatch: '*.spec.js' },
        { name: 'screenshots', testMatch: '*.screens.js', timeout: 300_000, use: { deviceScaleFactor: 2 } },
    ],
});
