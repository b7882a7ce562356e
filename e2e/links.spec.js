import { FAULTS } from '../dev/emulators/faultProxy.js';
import { expectText, fillField, pressButton, restartWithoutAuthSession, switchTile } from './steps/networkSteps.js';
import { addSite } from './steps/siteSteps.js';
import { expect, test } from './support/test.js';

async function openSwitchTile({ app, home }) {
    const resource = await home.addDevice('switch', { name: 'Porch light' });
    await app.signIn(home.owner, home.getPath('zones/unassigned'));
    await expectText(app.page, 'Local');
    return resource;
}

test('acceptance 3: setting the level to 40% locally shows 40% on the tile', async ({ app, page, home }) => {
    const dimmer = await home.addDevice('dimmer', { name: 'Dimmer' });
    await app.signIn(home.owner, home.getPath('zones/unassigned'));
    await expectText(page, 'Local');
    await pressButton(page, /^Dimmer/);

    const slider = page.getByRole('slider', { name: 'Brightness' });
    const { width, height } = await slider.boundingBox();
    await slider.click({ position: { x: width * 0.4, y: height / 2 } });
    await pressButton(page, 'Back');

    await expect(page.getByRole('button', { name: /^Dimmer/ })).toContainText('40%');
    await expect.poll(() => home.getResource(dimmer.id).state.level.percent).toBe(40);
});

test('acceptance 4: a switch works and the link reads Local with no internet', async ({ app, page, home }) => {
    await openSwitchTile({ app, home });

    app.setFirebaseFault('refuse');
    await switchTile(page, 'Porch light', true);
    await expectText(page, 'Local');

    for (const [index, fault] of FAULTS.entries()) {
        await test.step(`after restarting app and gateway with fault=${fault}`, async () => {
            app.setFirebaseFault(fault);
            home.setFirebaseFault(fault);
            await home.gateway.restart();
            await page.reload();

            await expectText(page, 'Local');
            await switchTile(page, 'Porch light', index % 2 === 1);
        });
    }
});

test('keeps local control when Auth has lost its session, until a new sign-in', async ({ app, page, home }) => {
    await openSwitchTile({ app, home });

    await restartWithoutAuthSession(page);
    await switchTile(page, 'Porch light', true);

    await pressButton(page, 'Sign in');
    await fillField(page, 'Password', home.owner.password);
    await pressButton(page, 'Sign in');
    await switchTile(page, 'Porch light', false);
    await expect(page.getByText(/Sign in again|No internet/)).toHaveCount(0);
});

test('switches between Local, Remote and Offline by itself', async ({ app, page, home, localNetwork }) => {
    await openSwitchTile({ app, home });

    await test.step('commands and history use the relay without a local path', async () => {
        localNetwork.setFault('refuse');
        await expectText(page, 'Remote');
        await switchTile(page, 'Porch light', true);
        await pressButton(page, /^Porch light, /);
        await expectText(page, 'Turned on');
        await pressButton(page, 'Back');
    });

    await test.step('the local path wins when it returns', async () => {
        localNetwork.setFault(null);
        await expectText(page, 'Local');
    });

    await test.step('cached state is shown with disabled controls while the gateway is down', async () => {
        await home.gateway.stop();
        await expectText(page, 'Offline');
        await expect(page.getByRole('switch', { name: 'Porch light' })).toBeDisabled();
        await expect(page.getByRole('switch', { name: 'Porch light' })).toBeChecked();
    });

    await home.gateway.start();
    await expectText(page, 'Local');
});

test('connects locally at an entered address where multicast is blocked', async ({ createApp, home }) => {
    const { page, signIn } = await createApp({ isAway: true });
    await signIn(home.owner, home.getPath(`gateways/${home.hubId}`));
    await expectText(page, 'Remote');

    await pressButton(page, /^Address on your Wi-Fi/);
    await fillField(page, 'Address', `127.0.0.1:${home.gateway.port}`);
    await pressButton(page, 'Connect');
    await expectText(page, 'Local');

    await page.reload();
    await expectText(page, 'Local');
});

test('keeps one site usable while the other is down', async ({ app, page, createHome, localNetwork, cleanupStack }) => {
    const home = await createHome({ planTier: 'plus' });
    const workshop = await addSite({ home, localNetwork, cleanupStack }, { siteName: 'Workshop', switchName: 'Lathe' });
    await openSwitchTile({ app, home });
    await switchTile(page, 'Lathe', true);

    await workshop.stop();

    await expectText(page, 'Can’t reach Workshop');
    await expect(page.getByRole('switch', { name: 'Lathe' })).toBeDisabled();
    await switchTile(page, 'Porch light', true);
});

test('rebuilds a corrupt cache without a new sign-in', async ({ app, page, home }) => {
    await openSwitchTile({ app, home });
    await page.addInitScript(() => {
        const cacheKeys = Object.keys(localStorage).filter((key) => key.startsWith('cache/') && key.includes('#'));
        cacheKeys.forEach((key) => localStorage.setItem(key, localStorage.getItem(key).slice(0, -7)));
        globalThis.corruptEntryCount = cacheKeys.length;
    });

    await page.reload();

    await switchTile(page, 'Porch light', true);
    expect(await page.evaluate(() => globalThis.corruptEntryCount)).toBeGreaterThan(0);
});
