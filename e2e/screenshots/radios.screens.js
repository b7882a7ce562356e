import { EventEmitter, once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MINUTE_MS } from '@ingle/domain/durations';
import { startFaultProxy } from '../../dev/emulators/faultProxy.js';
import { startRadioSimulators } from '../../dev/radios/startDevRadios.js';
import { ZIGBEE_DEVICES } from '../../dev/radios/zigbee/zigbeeDevices.js';
import { startMockController } from '../../dev/radios/zwave/mockController.js';
import { ZWAVE_DEVICES } from '../../dev/radios/zwave/zwaveDevices.js';
import { pressButton } from '../steps/networkSteps.js';
import { createTopicCapture } from '../support/captureScreen.js';
import { expect, test } from '../support/test.js';

function createSilentSensor() {
    return Object.assign(ZIGBEE_DEVICES.roomSensor(), { receiveFrame() {} });
}

const captureWithText = createTopicCapture('radios');

test('adding a Zigbee device', async ({ createHome, cleanupStack, app, page }) => {
    const { zigbee, environment } = await startRadioSimulators(cleanupStack);
    const home = await createHome({ environment, startTimeMs: Date.now() });
    for (const zoneName of ['Living room', 'Kitchen', 'Bedroom']) {
        await home.addZone(zoneName);
    }
    await app.signIn(home.owner, home.getPath('add-device/radio?kind=zigbee'));
    await captureWithText(page, 'Get the device ready', 'prepare', { hasAllSizes: true });

    await pressButton(page, 'Start looking');
    await expect(page.getByText('Looking for new devices')).toBeVisible();
    await home.gateway.advanceClock(MINUTE_MS);
    await captureWithText(page, 'No new device found', 'nothing-found');

    zigbee.pairingDevices.push(ZIGBEE_DEVICES.valve(), createSilentSensor());
    await pressButton(page, 'Try again');
    await captureWithText(page, 'Radiator valve', 'searching', { hasAllSizes: true });

    await pressButton(page, 'Set up Radiator valve');
    await captureWithText(page, 'Step 3 of 3', 'set-up', { hasAllSizes: true });

    await pressButton(page, 'Back');
    zigbee.pairingDevices.push(ZIGBEE_DEVICES.pressureSensor());
    await home.sendRequest('startInclusion', { kind: 'zigbee' });
    await pressButton(page, 'Stop looking');
    await captureWithText(page, 'Example Barometer', 'found');

    await pressButton(page, 'Back');
    await home.updateNetwork({ deviceCount: 10 });
    await captureWithText(page, 'Device limit reached', 'plan-limit');

    await app.navigateTo(home.getPath('gateways', home.hubId));
    await captureWithText(page, '3 not set up', 'status-rows', { hasAllSizes: true });

    await home.updateNetwork({ deviceCount: 0 });
    zigbee.unplug();
    await page.getByText('Check its adapter').click();
    await captureWithText(page, 'Can’t reach the Zigbee adapter', 'unplugged');
});

test('adding a Z-Wave device', async ({ createHome, cleanupStack, app, page }) => {
    const { zwave, environment } = await startRadioSimulators(cleanupStack);
    const lock = await ZWAVE_DEVICES.lock();
    zwave.pairingDevices.push(await ZWAVE_DEVICES.insecureLock(), lock);
    const home = await createHome({ environment });
    await app.signIn(home.owner, home.getPath('add-device/radio?kind=zwave'));

    await pressButton(page, 'Start looking');
    await captureWithText(page, 'Joined without security', 'insecure');

    await pressButton(page, 'Remove: Joined without security');
    await captureWithText(page, 'Remove this device?', 'remove');

    await pressButton(page, 'Remove');
    await pressButton(page, 'Start looking');
    await captureWithText(page, 'Enter the device’s PIN', 'pin', { hasAllSizes: true });

    await page.getByRole('textbox', { name: 'PIN' }).fill('12');
    await pressButton(page, 'Confirm PIN');
    await captureWithText(page, 'Enter the 5 digits', 'pin-invalid');

    await page.getByRole('textbox', { name: 'PIN' }).fill(lock.pin);
    await pressButton(page, 'Confirm PIN');
    await captureWithText(page, 'Ready to set up', 'lock-found');

    await pressButton(page, /^Set up/);
    await page.getByRole('textbox', { name: 'Name' }).fill('Back door');
    await pressButton(page, 'Add device');
    await pressButton(page, /^Back door/);
    await pressButton(page, 'Device options');
    await pressButton(page, /^Remove/);
    await expect(page.getByRole('status')).toBeHidden();
    await captureWithText(page, 'Remove Back door?', 'remove-device');
});

test('removing Z-Wave devices that do not answer', async ({ createHome, cleanupStack, app, page }) => {
    const exclusions = new EventEmitter();
    const zwave = await startMockController({
        selectLeavingDevice() {
            exclusions.emit('start');
        },
    });
    cleanupStack.add(zwave.stop);
    zwave.pairingDevices.push(await ZWAVE_DEVICES.socket());
    const home = await createHome({ environment: { INGLE_ZWAVE_PORT: zwave.url }, startTimeMs: Date.now() });

    async function captureRemoval(name) {
        await Promise.all([once(exclusions, 'start'), pressButton(page, 'Remove')]);
        await captureWithText(page, 'Waiting for the device', `${name}-waiting`);
        await home.gateway.advanceClock(MINUTE_MS);
        await captureWithText(page, 'Remove anyway', `${name}-forced`);
    }

    await app.signIn(home.owner, home.getPath('add-device/radio?kind=zwave'));
    await pressButton(page, 'Start looking');
    await pressButton(page, /^Set up/);
    await page.getByRole('textbox', { name: 'Name' }).fill('Kettle');
    await pressButton(page, 'Add device');
    await pressButton(page, /^Kettle/);
    await pressButton(page, 'Device options');
    await pressButton(page, /^Remove/);
    await expect(page.getByRole('status')).toBeHidden();
    await captureRemoval('remove-device');

    zwave.pairingDevices.push(await ZWAVE_DEVICES.insecureLock());
    await app.navigateTo(home.getPath('add-device/radio?kind=zwave'));
    await pressButton(page, 'Start looking');
    await pressButton(page, 'Remove: Joined without security');
    await captureRemoval('remove');
});

test('an adapter that is starting', async ({ createHome, cleanupStack, app, page }) => {
    const { zigbee, environment } = await startRadioSimulators(cleanupStack);
    const adapterUrl = new URL(zigbee.url);
    const adapterProxy = await startFaultProxy(Number(adapterUrl.port));
    cleanupStack.add(adapterProxy.stop);
    adapterUrl.port = adapterProxy.port;
    const home = await createHome({ environment: { ...environment, INGLE_ZIGBEE_PORT: adapterUrl.href } });
    await app.signIn(home.owner, home.getPath('add-device/radio?kind=zigbee'));

    await home.gateway.stop();
    adapterProxy.setFault('stall');
    await home.gateway.start();
    await captureWithText(page, 'Starting Zigbee…', 'starting');
});

test('a member who opens the radio screen', async ({ home, createAccount, app, page }) => {
    const member = await createAccount({ displayName: 'Sam' });
    await home.addMember(member, { accessMode: 'all', canControl: true });
    await app.signIn(member, home.getPath('add-device/radio?kind=zigbee'));
    await captureWithText(page, 'Only the owner', 'member');
});

test('an interrupted interview and lost keys', async ({ createHome, cleanupStack, app, page }) => {
    const { zigbee, environment } = await startRadioSimulators(cleanupStack);
    zigbee.pairingDevices.push(createSilentSensor());
    const home = await createHome({ environment });
    await app.signIn(home.owner, home.getPath('add-device/radio?kind=zigbee'));
    await pressButton(page, 'Start looking');
    await expect(page.getByText('Asking what it can do')).toBeVisible();
    await pressButton(page, 'Stop looking');
    await captureWithText(page, 'Getting to know it', 'interviewing');

    await home.restartGateway();
    await captureWithText(page, 'Stopped answering', 'interview-failed');

    await writeFile(path.join(home.gateway.dataDirectory, 'zigbee', 'keys.json'), '');
    await home.restartGateway();
    await captureWithText(page, 'keys are missing', 'keys-missing');
});

test('a gateway with no adapter', async ({ home, app, page }) => {
    await app.signIn(home.owner, home.getPath('add-device/radio?kind=zwave'));
    await captureWithText(page, 'No Z-Wave adapter yet', 'no-adapter');

    await home.gateway.stop();
    await captureWithText(page, 'Your gateway is offline', 'gateway-offline');
});

test('a network with no gateway', async ({ emptyHome, app, page }) => {
    await app.signIn(emptyHome.owner, emptyHome.getPath('add-device/radio?kind=zigbee'));
    await captureWithText(page, 'Add a gateway first', 'no-gateway');
});
