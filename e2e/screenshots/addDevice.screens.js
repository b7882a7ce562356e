import { startFirebaseProxy } from '../../dev/emulators/faultProxy.js';
import { spawnGateway } from '../../dev/gateway/spawnGateway.js';
import { expectText, fillField, pressButton, spawnUnpairedGateway, submitPairingCode } from '../steps/networkSteps.js';
import { captureScreen } from '../support/captureScreen.js';
import { expect, test } from '../support/test.js';

test('the first device and the first gateway', async ({
    app,
    page,
    createApp,
    emptyHome,
    localNetwork,
    cleanupStack,
}) => {
    for (const zoneName of ['Living room', 'Kitchen', 'Bedroom']) {
        await emptyHome.addZone(zoneName);
    }
    await app.signIn(emptyHome.owner, emptyHome.getPath('add-device'));
    await expectText(page, 'Needs a gateway');
    await captureScreen(page, 'add-device-chooser', { hasAllSizes: true });
    await pressButton(page, /^Simulated device/);
    await expectText(page, 'Colour light');
    await captureScreen(page, 'add-device-catalogue');
    await pressButton(page, /^Dimmer/);
    await page.getByRole('radio', { name: 'Kitchen' }).click();
    await captureScreen(page, 'add-device-name-and-zone', { hasAllSizes: true });
    await pressButton(page, 'Add device');
    await expect(page.getByRole('heading', { name: 'Kitchen' })).toBeVisible();

    await app.navigateTo(emptyHome.getPath('settings'));
    await pressButton(page, /^This phone/);
    await expect(page.getByText('Added Dimmer')).toBeHidden();
    await captureScreen(page, 'add-device-embedded-hub');
    await pressButton(page, 'Remove phone and its devices');
    await expectText(page, 'Remove this phone and its devices?');
    await captureScreen(page, 'add-device-remove-embedded-hub');
    await pressButton(page, 'Cancel');

    const otherApp = await createApp({ phoneName: 'Tablet' });
    await otherApp.signIn(emptyHome.owner, emptyHome.getPath());
    await expectText(otherApp.page, /^Devices are on/);
    await captureScreen(otherApp.page, 'add-device-other-phone');

    await app.navigateTo(emptyHome.getPath('add-device/gateway'));
    await expectText(page, 'Looking…');
    await captureScreen(page, 'add-device-gateway-searching');
    await pressButton(page, 'Enter an address instead');
    await fillField(page, 'Address', '192.168.1');
    await pressButton(page, 'Continue');
    await captureScreen(page, 'add-device-gateway-address');
    await page.mouse.click(195, 60);
    await pressButton(page, 'Discard');

    const gateway = await spawnUnpairedGateway(cleanupStack);
    await localNetwork.addGateway(gateway);
    await expectText(page, 'Ingle gateway');
    await captureScreen(page, 'add-device-gateway-found');
    await pressButton(page, /^Ingle gateway/);
    await captureScreen(page, 'add-device-gateway-code', { hasAllSizes: true });
    await submitPairingCode(page, '7K2M 9QXD 4TBW 0HZC');
    await expectText(page, /That code doesn’t match/);
    await captureScreen(page, 'add-device-gateway-wrong-code');
    await submitPairingCode(page, gateway.pairingCode);
    await expectText(page, 'Your gateway is ready');
    await captureScreen(page, 'add-device-gateway-ready');
});

test('a gateway that is still connecting, and an unfinished move of devices', async ({
    app,
    page,
    emptyHome,
    localNetwork,
    cleanupStack,
}) => {
    await app.signIn(emptyHome.owner, emptyHome.getPath('add-device/simulated'));
    await pressButton(page, /^Dimmer/);
    await pressButton(page, 'Add device');
    await expect(page.getByRole('switch', { name: 'Dimmer' })).toBeVisible();

    const firebaseProxy = await startFirebaseProxy();
    cleanupStack.add(firebaseProxy.stop);
    firebaseProxy.setFault('refuse');
    const gateway = await spawnGateway({ emulatorPorts: firebaseProxy.ports });
    cleanupStack.add(() => gateway.dispose());
    await localNetwork.addGateway(gateway);
    await app.navigateTo(emptyHome.getPath('add-device/gateway'));
    await pressButton(page, /^Ingle gateway/);
    await submitPairingCode(page, gateway.pairingCode);
    await expectText(page, 'Setting up your gateway');
    await expect(page.getByRole('status')).toBeHidden();
    await captureScreen(page, 'add-device-gateway-connecting');

    await pressButton(page, 'Finish later');
    await app.navigateTo(emptyHome.getPath('settings'));
    firebaseProxy.setFault(null);
    await expectText(page, 'Move them to the gateway');
    await captureScreen(page, 'add-device-move-unfinished', { hasAllSizes: true });

    await page.route('**/removeHub', (route) => route.abort());
    await pressButton(page, 'Move them to the gateway');
    await expectText(page, /^Can’t reach Ingle/);
    await captureScreen(page, 'add-device-move-failed');
});

test('limits and further sites', async ({ app, page, home, localNetwork }) => {
    await home.updateNetwork({ deviceCount: 10 });
    await app.signIn(home.owner, home.getPath('add-device'));
    await expectText(page, 'Device limit reached');
    await captureScreen(page, 'add-device-limit');
    await pressButton(page, /^Gateway/);
    await expectText(page, 'Site limit reached');
    await captureScreen(page, 'add-device-site-limit');

    await home.updateNetwork({ siteLimit: 2 });
    localNetwork.addService(() => ({ ...home.gateway.getService(), id: 'unpaired', isPaired: false }));
    await pressButton(page, /^Ingle gateway/);
    await expectText(page, 'Name this site');
    await captureScreen(page, 'add-device-site-name');
    await page.mouse.click(195, 60);

    localNetwork.setPermissionDenied(true);
    await expectText(page, 'Local network access is off');
    await captureScreen(page, 'add-device-permission-denied');
});

test('the simulator', async ({ app, page, home }) => {
    await app.signIn(home.owner);
    for (const [model, name] of [
        ['motionSensor', 'Hall motion'],
        ['roomSensor', 'Bedroom sensor'],
        ['remote', 'Sofa remote'],
    ]) {
        const { deviceId } = await home.addDevice(model, { name });
        await app.navigateTo(home.getPath(`simulator/${deviceId}`));
        await expectText(page, name);
        await captureScreen(page, `add-device-simulator-${model}`, { hasAllSizes: model === 'roomSensor' });
    }
    await page.getByRole('switch', { name: /Online/ }).click();
    await expectText(page, 'It reports nothing while offline');
    await captureScreen(page, 'add-device-simulator-offline');

    await app.navigateTo(home.getPath('simulator/removed'));
    await expectText(page, 'Nothing to simulate');
    await captureScreen(page, 'add-device-simulator-missing');
});
