import { createEmptyHome } from '../../dev/startHome.js';
import { expectText, fillField, pressButton, restartWithoutAuthSession } from '../steps/networkSteps.js';
import { addSite } from '../steps/siteSteps.js';
import { captureScreen } from '../support/captureScreen.js';
import { expect, test } from '../support/test.js';

async function captureSheet(page, buttonName, imageName) {
    await pressButton(page, buttonName);
    await expect(page.getByRole('dialog')).toBeVisible();
    await captureScreen(page, imageName);
    await page.mouse.click(195, 60);
    await expect(page.getByRole('dialog')).toBeHidden();
}

test('a new account', async ({ app, page, owner }) => {
    await app.signIn(owner);
    await expectText(page, 'Start with a network');
    await captureScreen(page, 'networks-empty');
    await pressButton(page, 'Create network');
    await fillField(page, 'Network name', 'Home');
    await captureScreen(page, 'networks-create');

    const home = await createEmptyHome({ owner, name: 'Flat' });
    await pressButton(page, 'Create');
    await expectText(page, 'Flat');
    await app.navigateTo(home.getPath('settings'));
    await expectText(page, 'Add a gateway');
    await captureScreen(page, 'networks-settings-no-gateway');
    await pressButton(page, 'Delete network');
    await captureScreen(page, 'networks-delete');
    await pressButton(page, 'Delete');
    await expect(page.getByRole('heading', { name: 'Networks' })).toBeVisible();

    await app.navigateTo(home.getPath());
    await expectText(page, 'This network isn’t available');
    await expect(page.getByRole('status')).toBeHidden();
    await captureScreen(page, 'networks-unavailable');
});

test('the network list', async ({ app, page, owner, createHome, createAccount, localNetwork, cleanupStack }) => {
    const home = await createHome({ name: 'Home', planTier: 'plus' });
    await addSite({ home, localNetwork, cleanupStack }, { siteName: 'Garage', switchName: 'Charger' });
    const dimmer = await home.addDevice('dimmer');
    await home.addDevice('lock');
    await home.addDevice('roomSensor');
    await home.sendCommand(dimmer.id, 'onOff', true);
    const cabin = await createHome({ name: 'Lake cabin', owner: await createAccount() });
    await cabin.addDevice('roomSensor');
    await cabin.addMember(owner, { accessMode: 'all' });
    await createEmptyHome({ owner, name: 'Grandmother’s workshop by the river bank' });

    await app.signIn(owner);
    await expect(page.getByText('Local')).toHaveCount(2);
    await cabin.gateway.stop();
    await page.reload();
    await expectText(page, 'Offline');
    await captureScreen(page, 'networks-list', { hasAllSizes: true });

    app.setFirebaseFault('refuse');
    await page.reload();
    await expectText(page, 'No internet');
    await captureScreen(page, 'networks-stale');

    await restartWithoutAuthSession(page);
    await expectText(page, 'Sign in again');
    await captureScreen(page, 'networks-sign-in-again');
    app.setFirebaseFault(null);
    await pressButton(page, 'Sign in');
    await fillField(page, 'Password', owner.password);
    await captureScreen(page, 'networks-sign-in-renewal');
});

test('the network list with no cache and no internet', async ({ app, page, owner }) => {
    await app.signIn(owner);
    await page.addInitScript(() => {
        Object.keys(localStorage)
            .filter((key) => key.startsWith('cache/'))
            .forEach((key) => localStorage.removeItem(key));
    });
    app.setFirebaseFault('stall');
    await page.reload();
    await expect(page.getByRole('heading', { name: 'Networks' })).toBeVisible();
    await captureScreen(page, 'networks-loading');
    await expectText(page, 'Couldn’t load your networks');
    await captureScreen(page, 'networks-error');
    await app.navigateTo('/networks/uncached');
    await expectText(page, 'Couldn’t load this');
    await captureScreen(page, 'networks-open-error');
});

test('network settings', async ({ app, page, createHome, localNetwork, cleanupStack }) => {
    const home = await createHome({ name: 'Home', planTier: 'plus' });
    await home.addDevice('dimmer');
    const workshop = await addSite({ home, localNetwork, cleanupStack }, { siteName: 'Workshop', switchName: 'Lathe' });
    await app.signIn(home.owner, home.getPath('settings'));
    await expect(page.getByRole('button', { name: /Local/ })).toHaveCount(2);
    await captureScreen(page, 'networks-settings', { hasAllSizes: true });
    await captureSheet(page, /^Name/, 'networks-rename');

    await pressButton(page, /^Home.*Local/);
    await expectText(page, 'Connected directly');
    await captureScreen(page, 'networks-gateway', { hasAllSizes: true });
    await captureSheet(page, /^Site name/, 'networks-rename-site');
    await captureSheet(page, 'Remove gateway', 'networks-remove-gateway');
    await captureSheet(page, /^Time zone/, 'networks-time-zone');

    await pressButton(page, 'Back');
    await workshop.stop();
    localNetwork.setPermissionDenied(true);
    await expectText(page, 'Can’t reach Workshop');
    await expectText(page, 'Remote');
    await captureScreen(page, 'networks-site-down');
    await pressButton(page, /^Workshop/);
    await expectText(page, 'Out of reach');
    await captureScreen(page, 'networks-gateway-offline');
});
