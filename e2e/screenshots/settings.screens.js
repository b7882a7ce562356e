import { registerPhone } from '../../dev/emulators/networks.js';
import { pressButton } from '../steps/networkSteps.js';
import { captureScreen } from '../support/captureScreen.js';
import { test } from '../support/test.js';

test.use({ appOptions: { phoneName: 'Alex’s iPhone' } });

test('settings', async ({ emptyHome, owner, app, page }) => {
    await emptyHome.updateNetwork({ deviceCount: 6 });
    await registerPhone(owner, emptyHome.networkId, 'Kitchen tablet');
    await app.signIn(owner, '/settings');
    await page.getByText('6 of 10 devices').waitFor();
    await captureScreen(page, 'settings', { isFullLength: true, hasAllSizes: true });
    await pressButton(page, 'Sign out');
    await captureScreen(page, 'settings-sign-out');
    await pressButton(page, 'Cancel');

    await pressButton(page, new RegExp(owner.email));
    await captureScreen(page, 'settings-account');
    await pressButton(page, /^Name/);
    await page.getByText('People in your networks see it.').waitFor();
    await captureScreen(page, 'settings-name');
    await pressButton(page, 'Save');
    await pressButton(page, 'Change password');
    await pressButton(page, 'Save password');
    await captureScreen(page, 'settings-password');
    await pressButton(page, 'Cancel');
    await pressButton(page, 'Delete account');
    await captureScreen(page, 'settings-delete-account');
    await pressButton(page, 'Cancel');
    await pressButton(page, 'Back');

    await pressButton(page, 'Notifications');
    await page.getByRole('switch', { name: 'Device offline' }).click();
    await captureScreen(page, 'settings-notifications', { isFullLength: true });
    await pressButton(page, 'Back');
    await app.callFake('push', 'setPermission', 'denied');
    await pressButton(page, 'Notifications');
    await captureScreen(page, 'settings-notifications-denied');
    await pressButton(page, 'Back');

    await pressButton(page, /^Phones/);
    await page.getByText('This phone', { exact: true }).waitFor();
    await captureScreen(page, 'settings-phones');
    await pressButton(page, 'Remove Kitchen tablet');
    await captureScreen(page, 'settings-remove-phone');
    await pressButton(page, 'Cancel');
    await pressButton(page, 'Back');

    await pressButton(page, 'What is stored where');
    await captureScreen(page, 'settings-privacy', { isFullLength: true });
    await pressButton(page, 'Back');

    await app.setFirebaseFault('refuse');
    await page.reload();
    await page.getByText('No internet').filter({ visible: true }).waitFor();
    await captureScreen(page, 'settings-stale');
});

test('settings with no network', async ({ owner, app, page }) => {
    await app.signIn(owner, '/settings/phones');
    await page.getByText('No phones yet').waitFor();
    await captureScreen(page, 'settings-phones-empty');
});
