import { addKitDevice } from '../../dev/kit/localDevices.js';
import { pairKitDevice, selectKitDevice, startDiscoverableDevice, submitKitCode } from '../steps/kitSteps.js';
import { pressButton } from '../steps/networkSteps.js';
import { addSite } from '../steps/siteSteps.js';
import { createTopicCapture } from '../support/captureScreen.js';
import { test } from '../support/test.js';

const captureWithText = createTopicCapture('kit');

test('adding a kit device with no gateway', async ({ app, page, emptyHome, cleanupStack, localNetwork }) => {
    for (const zoneName of ['Living room', 'Kitchen', 'Bedroom']) {
        await emptyHome.addZone(zoneName);
    }
    await app.signIn(emptyHome.owner, emptyHome.getPath('add-device/kit'));
    await captureWithText(page, 'Looking…', 'searching');
    const dimmer = await startDiscoverableDevice({ cleanupStack, localNetwork }, 'dimmer');
    const thermostat = await startDiscoverableDevice({ cleanupStack, localNetwork }, 'thermostat');
    await captureWithText(page, `${thermostat.address.host}:${thermostat.address.port}`, 'found', {
        hasAllSizes: true,
    });

    await selectKitDevice(page, dimmer);
    await captureWithText(page, 'Pairing code', 'code', { hasAllSizes: true });
    await submitKitCode(page, thermostat.pairingCode);
    await captureWithText(page, /^That code doesn’t match/, 'wrong-code');
    await dimmer.stop();
    await submitKitCode(page, dimmer.pairingCode);
    await captureWithText(page, /^Can’t reach the device/, 'unreachable');

    await pressButton(page, 'Back');
    await pressButton(page, 'Discard');
    await pairKitDevice(page, thermostat);
    await page.getByRole('radio', { name: 'Living room' }).click();
    await captureWithText(page, 'Step 3 of 3', 'name-and-zone', { hasAllSizes: true });
    await pressButton(page, 'Add device');
    await captureWithText(page, /^Added Example thermostat/, 'added');
});

test('a full plan and a device that was reset', async ({ app, page, home, cleanupStack, localNetwork }) => {
    const network = { cleanupStack, localNetwork };
    const dimmer = await startDiscoverableDevice(network, 'dimmer');
    await addKitDevice(home.client, dimmer, { name: 'Bench light', zoneId: await home.addZone('Workshop') });
    await dimmer.stop();
    const resetOptions = { dataDirectory: dimmer.dataDirectory, extraArguments: ['--reset'] };
    const resetDimmer = await startDiscoverableDevice(network, 'dimmer', resetOptions);
    const thermostat = await startDiscoverableDevice(network, 'thermostat');
    await home.updateNetwork({ deviceCount: 10 });

    await app.signIn(home.owner, home.getPath('add-device/kit'));
    await captureWithText(page, 'Looking for more…', 'limit');
    await pairKitDevice(page, thermostat);
    await captureWithText(page, 'Step 3 of 3', 'limit-new-device');
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
    await pairKitDevice(page, resetDimmer);
    await captureWithText(page, /^You’ve added this device before/, 'known-device');
    await pressButton(page, 'Add device');
    await captureWithText(page, /^Added Bench light/, 'known-device-added');
});

test('two sites, one of them down, and no permission', async ({
    app,
    page,
    createHome,
    cleanupStack,
    localNetwork,
}) => {
    const home = await createHome({ planTier: 'plus' });
    const shopGateway = await addSite({ home, localNetwork, cleanupStack }, { siteName: 'Shop', switchName: 'Sign' });
    await app.signIn(home.owner, home.getPath('add-device/kit'));
    await page.getByRole('radio', { name: 'Shop' }).click();
    await captureWithText(page, 'Looking…', 'sites');

    await shopGateway.stop();
    await captureWithText(page, 'Can’t add a device now', 'offline');

    await page.getByRole('radio', { name: 'Home' }).click();
    localNetwork.setPermissionDenied(true);
    await captureWithText(page, 'Local network access is off', 'permission-denied');
});
