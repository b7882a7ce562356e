import { formatCode } from '@ingle/domain/codes';
import { spawnExampleDevice } from '../dev/kit/spawnExampleDevice.js';
import { pairKitDevice, startDiscoverableDevice, submitKitCode } from './steps/kitSteps.js';
import {
    expectText,
    fillField,
    pressButton,
    selectRadio,
    spawnUnpairedGateway,
    submitPairingCode,
    switchTile,
} from './steps/networkSteps.js';
import { expect, test } from './support/test.js';

const DIMMER_NAME = 'Example dimmer';

async function addDiscoveredDevice(page, device) {
    await pressButton(page, /^Kit device/);
    await pairKitDevice(page, device);
    await pressButton(page, 'Add device');
    await expect(page.getByRole('heading', { name: 'Unassigned' })).toBeVisible();
}

test('pairs a kit device with the gateway from a typed address and code', async ({ app, page, home, cleanupStack }) => {
    const dimmer = await spawnExampleDevice(cleanupStack, 'dimmer');
    await home.addZone('Workshop');
    await app.signIn(home.owner, home.getPath());
    await expectText(page, 'Local');
    await app.navigateTo(home.getPath('add-device/kit'));

    await pressButton(page, 'Enter an address instead');
    await fillField(page, 'Address', ` ${dimmer.address.host} : ${dimmer.address.port}`);
    await pressButton(page, 'Continue');
    await submitKitCode(page, formatCode(dimmer.pairingCode).toLowerCase());
    await fillField(page, 'Name', 'Bench light');
    await selectRadio(page, 'Workshop');
    await pressButton(page, 'Add device');

    await expect(page.getByRole('heading', { name: 'Workshop' })).toBeVisible();
    await switchTile(page, 'Bench light', true);
    await expect.poll(dimmer.getOutput).toContain('Light on');
});

test('with no gateway and no internet, a restarted app finds a kit device at its new address', async ({
    app,
    page,
    emptyHome,
    cleanupStack,
    localNetwork,
}) => {
    const dimmer = await startDiscoverableDevice({ cleanupStack, localNetwork }, 'dimmer');
    await app.signIn(emptyHome.owner, emptyHome.getPath('add-device'));
    await addDiscoveredDevice(page, dimmer);
    await app.setFirebaseFault('refuse');
    await dimmer.stop();
    await expectText(page, `${DIMMER_NAME} is offline`);

    await page.reload();
    const { dataDirectory } = dimmer;
    const movedDimmer = await startDiscoverableDevice({ cleanupStack, localNetwork }, 'dimmer', { dataDirectory });

    await switchTile(page, DIMMER_NAME, true);
    await expect.poll(movedDimmer.getOutput).toContain('Light on');
});

test("a kit device on the phone pairs again with the network's first gateway", async ({
    app,
    page,
    emptyHome,
    cleanupStack,
    localNetwork,
}) => {
    const dimmer = await startDiscoverableDevice({ cleanupStack, localNetwork }, 'dimmer');
    const gateway = await spawnUnpairedGateway(cleanupStack);
    await localNetwork.addGateway(gateway);
    await app.signIn(emptyHome.owner, emptyHome.getPath('add-device'));
    await addDiscoveredDevice(page, dimmer);

    await app.navigateTo(emptyHome.getPath('add-device/gateway'));
    await pressButton(page, /^Ingle gateway/);
    await submitPairingCode(page, gateway.pairingCode);
    await expectText(page, /1 kit device to pair again/);
    await pressButton(page, 'Add a device');
    await addDiscoveredDevice(page, dimmer);

    await switchTile(page, DIMMER_NAME, true);
    await expect.poll(dimmer.getOutput).toContain('Light on');
});
