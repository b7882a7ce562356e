import { pressButton } from './steps/networkSteps.js';
import { expect, test } from './support/test.js';

test('acceptance 10: adding a device at deviceLimit is blocked with the upgrade message', async ({
    home,
    app,
    page,
}) => {
    await home.updateNetwork({ deviceLimit: 1 });
    await home.addDevice('dimmer');
    await app.signIn(home.owner, home.getPath());

    await pressButton(page, 'Add device');

    await expect(page.getByText('The Free plan includes 1 device. Upgrade the plan to add more.')).toBeVisible();
    await expect(page.getByRole('button', { name: /Simulated/ })).toBeDisabled();
    await expect(home.addDevice('switch')).rejects.toMatchObject({ code: 'DEVICE_LIMIT_REACHED' });
});

test('a purchase raises the limits of the network', async ({ emptyHome, app, page }) => {
    await app.signIn(emptyHome.owner, emptyHome.getPath('plan'));

    await pressButton(page, 'Upgrade to Plus');

    await expect(page.getByRole('progressbar', { name: '0 of 50 devices' })).toBeVisible();
    await expect(page.getByRole('progressbar', { name: '1 of 8 members' })).toBeVisible();
});
