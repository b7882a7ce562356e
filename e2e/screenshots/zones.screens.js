import { expectText, getButton, pressButton } from '../steps/networkSteps.js';
import { captureScreen } from '../support/captureScreen.js';
import { expect, test } from '../support/test.js';

const LONG_DEVICE_NAME = 'Grandmother’s reading lamp by the window';

/** Drops the page's timers of `minDelayMs` or more, so that a loading state lasts until it is captured. */
function disableTimeouts(page, minDelayMs) {
    return page.addInitScript((limitMs) => {
        const startTimer = globalThis.setTimeout;
        globalThis.setTimeout = (callback, delayMs, ...callbackArguments) =>
            delayMs >= limitMs ? 0 : startTimer(callback, delayMs, ...callbackArguments);
    }, minDelayMs);
}

test('home, zone dashboard and groups', async ({ demoHome, app, page }) => {
    await demoHome.setOnline('floorFan', false);
    await demoHome.setValue('livingRoomMotion', 'battery', 12);
    await demoHome.setValue('frontDoor', 'battery', 12);
    await app.signIn(demoHome.owner, demoHome.getPath(''));
    await expect(getButton(page, /^Living room, Alert/)).toBeVisible();
    await captureScreen(page, 'zones-home', { hasAllSizes: true });

    await pressButton(page, /networks and settings$/);
    await captureScreen(page, 'zones-network-menu');
    await page.getByRole('radio', { checked: true }).click();

    await pressButton(page, /^Living room, Alert/);
    await expect(page.getByRole('img', { name: 'Energy used each hour' })).toBeVisible();
    await captureScreen(page, 'zones-dashboard', { hasAllSizes: true, isFullLength: true });
    for (const period of ['Week', 'Month']) {
        await page.getByRole('radio', { name: period }).click();
        await page.getByRole('img', { name: 'Energy used each day' }).click();
        await captureScreen(page, `zones-energy-${period.toLowerCase()}`);
    }

    await pressButton(page, /^Floor fan is offline/);
    await captureScreen(page, 'zones-group-problems');
    for (const groupName of ['lights', 'power']) {
        await app.navigateTo(demoHome.getPath(`groups/${groupName}`));
        await captureScreen(page, `zones-group-${groupName}`);
    }

    await demoHome.setValue('smokeAlarm', 'alarm', true);
    await demoHome.setValue('doorSensor', 'zone', true);
    for (const zoneId of ['hallway', 'kitchen']) {
        await app.navigateTo(demoHome.getPath(`zones/${zoneId}`));
        await captureScreen(page, `zones-dashboard-${zoneId}`);
    }
});

test('zone editing', async ({ demoHome, app, page }) => {
    await app.signIn(demoHome.owner, demoHome.getPath('zones/edit'));
    await expect(getButton(page, 'Edit Kitchen')).toContainText('6 devices');
    await captureScreen(page, 'zones-edit', { hasAllSizes: true });

    await pressButton(page, 'Delete Kitchen');
    await captureScreen(page, 'zones-delete');
    await pressButton(page, 'Cancel');

    await pressButton(page, 'Edit Kitchen');
    await captureScreen(page, 'zones-form', { hasAllSizes: true });
    await page.getByRole('textbox', { name: 'Zone name' }).fill('');
    await pressButton(page, 'Save');
    await captureScreen(page, 'zones-form-invalid');
});

test('empty states', async ({ home, app, page }) => {
    await app.signIn(home.owner, home.getPath(''));
    await expect(getButton(page, 'Add your first device')).toBeVisible();
    await captureScreen(page, 'zones-home-empty');

    for (const [subpath, text, name] of [
        ['groups/lights', 'No device belongs here right now.', 'zones-group-empty'],
        ['zones/unassigned', 'Everything has a zone', 'zones-unassigned-empty'],
        ['zones/edit', 'No zones yet', 'zones-edit-empty'],
    ]) {
        await app.navigateTo(home.getPath(subpath));
        await expectText(page, text);
        await captureScreen(page, name);
    }
    await pressButton(page, 'Add a zone');
    await expectText(page, 'New zone');
    await captureScreen(page, 'zones-form-new');
    await app.navigateTo(home.getPath(''));

    await home.addDevice('dimmer', { name: LONG_DEVICE_NAME });
    await expect(getButton(page, /^Unassigned/)).toBeVisible();
    await captureScreen(page, 'zones-home-unassigned');

    await home.addZone('Conservatory and garden office');
    await pressButton(page, /^Conservatory/);
    await captureScreen(page, 'zones-dashboard-empty');
    await app.navigateTo(home.getPath('zones/unassigned'));
    await captureScreen(page, 'zones-unassigned', { hasAllSizes: true });
    await app.navigateTo(home.getPath('zones/deleted'));
    await captureScreen(page, 'zones-missing');
});

test('loading states', async ({ home, app, page }) => {
    const zoneId = await home.addZone('Living room');
    await home.addDevice('dimmer', { name: 'Lamp', zoneId });
    await home.gateway.stop();
    await disableTimeouts(page, 4000);
    await app.signIn(home.owner, home.getPath(''));
    await expect(page.getByRole('tab', { name: 'Zones' })).toBeVisible();
    await captureScreen(page, 'zones-home-loading');
    await app.navigateTo(home.getPath('zones', zoneId));
    await expect(page.getByRole('heading', { name: 'Living room' })).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await expect(page.getByText('No devices yet').filter({ visible: true })).toBeHidden();
    await captureScreen(page, 'zones-dashboard-loading');
});

test('remote link', async ({ demoHome, localNetwork, app, page }) => {
    localNetwork.setFault('refuse');
    await app.signIn(demoHome.owner, demoHome.getPath(''));
    await expect(getButton(page, /^Living room, (Good|Warning|Alert)/)).toBeVisible();
    await expectText(page, 'Remote');
    await captureScreen(page, 'zones-home-remote');
    await app.navigateTo(demoHome.getPath('resources/ceilingLight'));
    await expect(page.getByRole('button', { name: 'See all' })).toBeVisible();
    await expectText(page, 'Remote');
    await captureScreen(page, 'devices-remote-link', { hasAllSizes: true });
    await app.navigateTo(demoHome.getPath('thermostats/thermostat'));
    await expect(getButton(page, 'Thermostat settings')).toBeVisible();
    await expectText(page, 'Remote');
    await captureScreen(page, 'climate-remote-link');
    await app.navigateTo(demoHome.getPath('gateways', demoHome.hubId));
    await expectText(page, 'Connected over the internet');
    await captureScreen(page, 'networks-gateway-remote');
    await pressButton(page, /^Address on your Wi-Fi/);
    await expectText(page, 'Enter an address');
    await captureScreen(page, 'networks-gateway-address');
});

test('offline home', async ({ demoHome, app, page }) => {
    await app.signIn(demoHome.owner, demoHome.getPath(''));
    await expect(getButton(page, /^Living room, (Good|Warning|Alert)/)).toBeVisible();
    await demoHome.gateway.stop();
    await expect(getButton(page, 'Retry')).toBeVisible();
    await captureScreen(page, 'zones-home-offline');
    await getButton(page, /^Living room, (Good|Warning|Alert)/).click();
    await captureScreen(page, 'zones-dashboard-offline');
    await app.navigateTo(demoHome.getPath('resources/frontDoor'));
    await captureScreen(page, 'devices-lock-unreachable');
    await app.navigateTo(demoHome.getPath('resources/tvSocket'));
    await expectText(page, /^The chart comes back/);
    await captureScreen(page, 'devices-chart-unreachable');
});

test('a home that this phone has never reached', async ({ home, app, page }) => {
    await home.gateway.stop();
    await app.signIn(home.owner, home.getPath(''));
    await expectText(page, 'Nothing to show yet');
    await captureScreen(page, 'zones-home-never-reached');
    await app.navigateTo(home.getPath('alerts'));
    await expectText(page, 'Can’t check for alerts');
    await captureScreen(page, 'alerts-never-reached');
    await app.navigateTo(home.getPath('gateways', home.hubId));
    await pressButton(page, 'Remove gateway');
    await expectText(page, /^This phone has never reached it/);
    await captureScreen(page, 'networks-remove-gateway-never-reached');
});

test('members with partial access', async ({ home, createAccount, app, page }) => {
    const lock = await home.addDevice('lock', { name: 'Front door' });
    const light = await home.addDevice('dimmer', { name: 'Hall light' });
    const member = await createAccount({ displayName: 'Dog walker' });
    await home.addMember(member, { resourceIds: [lock.id, light.id], canControl: true, viewOnlyIds: [light.id] });
    await app.signIn(member, home.getPath(''));
    await expect(getButton(page, /^Front door/)).toBeVisible();
    await captureScreen(page, 'zones-home-shared');
    await pressButton(page, /^Hall light/);
    await expectText(page, 'Nothing yet');
    await captureScreen(page, 'devices-view-only');
});

test('a member outside their hours', async ({ home, createAccount, app, page }) => {
    const member = await createAccount({ displayName: 'Cleaner' });
    const accessWindow = { startTime: '09:00', endTime: '12:00', days: [(new Date().getDay() + 3) % 7] };
    await home.addMember(member, { accessMode: 'all', accessWindow });
    await app.signIn(member, home.getPath(''));
    await expect(page.getByRole('heading', { name: 'Outside your hours' })).toBeVisible();
    await captureScreen(page, 'zones-home-outside-hours');
});
