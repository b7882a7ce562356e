import { registerPhone } from '../../dev/emulators/networks.js';
import { captureScreen } from '../support/captureScreen.js';
import { test } from '../support/test.js';

test.use({ appOptions: { phoneName: 'Alex’s iPhone' } });

test('settings', async ({ emptyHome, owner, app, page }) => {
    const pressButton = (name) => page.getByRole('button', { name }).click();
    await emptyHome.updateNetwork({ deviceCount: 6 });
    await registerPhone(owner, emptyHome.networkId, 'Kitchen tablet');
    await app.signIn(owner, '/settings');
    await page.getByText('6 of 10 devices').waitFor();
    await captureScreen(page, 'settings', { isFullLength: true, hasAllSizes: true });
    await pressButton('Sign out');
    await captureScreen(page, 'settings-sign-out');
    await pressButton('Cancel');

    await pressButton(owner.email);
    await captureScreen(page, 'settings-account');
    await pressButton('Change password');
    await pressButton('Save password');
    await captureScreen(page, 'settings-password');
    await pressButton('Cancel');
    await pressButton('Delete account');
    await captureScreen(page, 'settings-delete-account');
    await pressButton('Cancel');
    await pressButton('Back');

    await pressButton('Notifications');
    await page.getByRole('switch', { name: 'Device offline' }).click();
    await captureScreen(page, 'settings-notifications', { isFullLength: true });
    await pressButton('Back');
    await app.callFake('push', 'setPermission', 'denied');
    await pressButton('Notifications');
    await captureScreen(page, 'settings-notifications-denied');
    await pressButton('Back');

    await pressButton(/^Phones/);
    await page.getByText('This phone', { exact: true }).waitFor();
    await captureScreen(page, 'settings-phones');
    await pressButton('Remove Kitchen tablet');
    await captureScreen(page, 'settings-remove-phone');
    await pressButton('Cancel');
    await pressButton('Back');

    await pressButton('What is stored where');
    await captureScreen(page, 'settings-privacy', { isFullLength: true });
    await pressButton('Back');

    await app.setFirebaseFault('refuse');
    await page.reload();
    await page.getByText('No internet').filter({ visible: true }).waitFor();
    await captureScreen(page, 'settings-stale');
});
