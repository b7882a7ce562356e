import { createTopicCapture } from '../support/captureScreen.js';
import { test } from '../support/test.js';

const captureWithText = createTopicCapture('startup');

test('a screen that throws while it renders', async ({ createApp }) => {
    const { page } = await createApp({ hasRenderFailure: true });
    await page.goto('/sign-in');
    await captureWithText(page, 'The app ran into a problem', 'crash', { hasAllSizes: true });
});

test('a build with no Firebase settings', async ({ createApp }) => {
    const missingSettingNames = ['EXPO_PUBLIC_FIREBASE_API_KEY', 'EXPO_PUBLIC_FIREBASE_PROJECT_ID'];
    const { page } = await createApp({ missingSettingNames });
    await page.goto('/');
    await captureWithText(page, 'This build isn’t set up yet', 'missing-settings', { hasAllSizes: true });
});
