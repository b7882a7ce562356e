import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS, getPhoneContextOptions } from './e2e/support/phoneContext.js';

export default defineConfig({
    testDir: 'e2e',
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    workers: 2,
    timeout: 120_000,
    expect: { timeout: 20_000 },
    reporter: 'list',
    use: {
        ...getPhoneContextOptions(),
        actionTimeout: 20_000,
        screenshot: 'only-on-failure',
        launchOptions: LAUNCH_OPTIONS,
    },
    projects: [
        { name: 'e2e', testMatch: '*.spec.js' },
        { name: 'screenshots', testMatch: '*.screens.js', timeout: 300_000, use: { deviceScaleFactor: 2 } },
    ],
});
