import { captureScreen } from '../support/captureScreen.js';
import { expect, test } from '../support/test.js';

test('alerts in the demo home', async ({ demoHome, app, page }) => {
    await app.signIn(demoHome.owner, demoHome.getPath());
    await demoHome.setValue('smokeAlarm', 'alarm', true);
    const bell = page.getByRole('button', { name: /^Alerts, \d+ unread/ });
    await expect(bell).toBeVisible();
    await captureScreen(page, 'alerts-bell');

    await bell.click();
    await expect(page.getByText('Reported by Smoke alarm.')).toBeVisible();
    await captureScreen(page, 'alerts-permission-prompt');

    await page.getByRole('button', { name: 'Turn on notifications' }).click();
    await captureScreen(page, 'alerts-list', { hasAllSizes: true });

    await demoHome.gateway.stop();
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await captureScreen(page, 'alerts-offline');
});

test('alerts in a new home', async ({ emptyHome, app, page }) => {
    await app.signIn(emptyHome.owner, emptyHome.getPath('alerts'));
    await expect(page.getByText('All quiet')).toBeVisible();
    await captureScreen(page, 'alerts-empty');

    await app.callFake('push', 'setPromptAnswer', 'denied');
    await page.getByRole('button', { name: 'Turn on notifications' }).click();
    await expect(page.getByText('Notifications are off')).toBeVisible();
    await captureScreen(page, 'alerts-permission-denied');
});
