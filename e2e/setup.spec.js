import { formatCode } from '@ingle/domain/codes';
import { resetPairing } from '@ingle/gateway/commands/reset';
import { connectPhone } from '../dev/gateway/connectPhone.js';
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

async function addSimulatedDimmer(page) {
    await pressButton(page, /^Simulated device/);
    await pressButton(page, /^Dimmer/);
    await page.getByRole('dialog').getByRole('button', { name: 'Add device' }).click();
    await expect(page.getByRole('heading', { name: 'Unassigned' })).toBeVisible();
}

async function selectUnpairedGateway({ app, home, localNetwork, cleanupStack }) {
    const gateway = await spawnUnpairedGateway(cleanupStack);
    await localNetwork.addGateway(gateway);
    await app.signIn(home.owner, home.getPath('add-device/gateway'));
    await pressButton(app.page, /^Ingle gateway/);
    return gateway;
}

test('acceptance 1: a new account creates "Home" and is listed as its owner', async ({ app: { page } }) => {
    await page.goto('/');
    await selectRadio(page, 'Create account');
    await fillField(page, 'Your name', 'Alex');
    await fillField(page, 'E-mail', `Alex.${crypto.randomUUID()}@Example.com `);
    await fillField(page, 'Password', 'a long password');
    await pressButton(page, 'Create account');
    await expectText(page, 'Start with a network');

    await pressButton(page, 'Create network');
    await fillField(page, 'Network name', 'Home');
    await pressButton(page, 'Create');

    await expect(page.getByRole('button', { name: /^Home/ })).toContainText('Owner');
});

test('acceptance 2: a simulated dimmer appears in Unassigned with a level control', async ({
    app,
    page,
    emptyHome,
}) => {
    await app.signIn(emptyHome.owner, emptyHome.getPath('add-device'));

    await addSimulatedDimmer(page);

    await pressButton(page, /^Dimmer/);
    await expect(page.getByRole('slider', { name: 'Brightness' })).toBeEnabled();
});

test('refuses a wrong pairing code, and then pairs with a scanned one', async ({
    app,
    page,
    emptyHome,
    localNetwork,
    cleanupStack,
}) => {
    const gateway = await selectUnpairedGateway({ app, home: emptyHome, localNetwork, cleanupStack });

    await submitPairingCode(page, '0000 0000 0000 0000');
    await expectText(page, /That code doesn’t match/);
    await pressButton(page, 'Scan QR code');
    await expect(page.getByRole('dialog', { name: 'Scan QR code' })).toBeVisible();
    await app.callFake('camera', 'scanCode', gateway.pairingCode);

    await expectText(page, 'Your gateway is ready');
});

test('repeats a pairing that was interrupted before its registration', async ({
    app,
    page,
    emptyHome,
    localNetwork,
    cleanupStack,
}) => {
    const gateway = await selectUnpairedGateway({ app, home: emptyHome, localNetwork, cleanupStack });
    app.setFirebaseFault('refuse');
    await submitPairingCode(page, gateway.pairingCode);
    await expectText(page, /Can’t reach Ingle/);

    app.setFirebaseFault(null);
    await page.reload();
    await pressButton(page, /^Ingle gateway/);
    await submitPairingCode(page, gateway.pairingCode);

    await expectText(page, 'Your gateway is ready');
});

test('moves simulated devices, with their ids, to a gateway paired by address', async ({
    app,
    page,
    emptyHome,
    cleanupStack,
}) => {
    const { owner, networkId, getPath } = emptyHome;
    const gateway = await spawnUnpairedGateway(cleanupStack);
    await app.signIn(owner, getPath('add-device'));
    await addSimulatedDimmer(page);
    await switchTile(page, 'Dimmer', true);
    await pressButton(page, /^Dimmer/);
    await page.waitForURL(/resources/);
    const resourceId = new URL(page.url()).pathname.split('/').at(-1);

    await app.navigateTo(getPath('add-device/gateway'));
    await pressButton(page, 'Enter an address instead');
    await fillField(page, 'Address', ` HTTP://${gateway.host}:${gateway.port}/ `);
    await pressButton(page, 'Continue');
    await submitPairingCode(page, formatCode(gateway.pairingCode).toLowerCase());
    await expectText(page, '1 device moved');

    await app.navigateTo(getPath('zones/unassigned'));
    await switchTile(page, 'Dimmer', false);
    const client = await connectPhone({ gateway, account: owner, networkId });
    cleanupStack.add(() => client.close());
    expect(client.getItem('resources', resourceId)).toMatchObject({ name: 'Dimmer', state: { onOff: { on: false } } });
});

test('pairs a reset gateway again at the site limit, with its devices', async ({ app, page, home }) => {
    await home.addDevice('switch', { name: 'Porch light' });
    await home.gateway.stop();
    resetPairing(home.gateway.dataDirectory);
    await home.gateway.start();
    await app.signIn(home.owner, home.getPath('add-device/gateway'));

    await pressButton(page, /^Ingle gateway/);
    await submitPairingCode(page, home.gateway.pairingCode);
    await expectText(page, 'Your gateway is ready');

    await app.navigateTo(home.getPath('zones/unassigned'));
    await switchTile(page, 'Porch light', true);
});

test('pairs a second gateway as a named site', async ({ app, page, createHome, localNetwork, cleanupStack }) => {
    const home = await createHome({ planTier: 'plus' });
    const gateway = await selectUnpairedGateway({ app, home, localNetwork, cleanupStack });

    await fillField(page, 'Site name', 'Workshop');
    await pressButton(page, 'Continue');
    await submitPairingCode(page, gateway.pairingCode);
    await pressButton(page, 'Done');

    await app.navigateTo(home.getPath('settings'));
    await expect(page.getByRole('button', { name: /^Workshop/ })).toContainText('Local');
});
