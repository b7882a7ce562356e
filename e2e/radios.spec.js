import { fillField, pressButton, selectRadio } from './steps/networkSteps.js';
import { expect, test } from './support/test.js';

test('includes a Zigbee valve, and a Z-Wave thermostat with its PIN', async ({
    createHome,
    cleanupStack,
    app,
    page,
}) => {
    // Imported here, so that workers running other tests do not load both radio libraries.
    const { startDevRadios } = await import('../dev/radios/startDevRadios.js');
    const { gatewayOptions, summaryRows } = await startDevRadios({ cleanupStack });
    const [pin] = summaryRows[0][1].match(/\d{5}/);
    const home = await createHome(gatewayOptions);
    await home.addZone('Hallway');

    await app.signIn(home.owner, home.getPath('add-device'));
    await pressButton(page, /^Zigbee device/);
    await pressButton(page, 'Start looking');
    await pressButton(page, 'Set up Radiator valve');
    await fillField(page, 'Name', 'Hall radiator');
    await selectRadio(page, 'Hallway');
    await pressButton(page, 'Add device');
    await expect(page.getByRole('heading', { name: 'Hallway' })).toBeVisible();

    await app.navigateTo(home.getPath('add-device'));
    await pressButton(page, /^Z-Wave device/);
    await pressButton(page, 'Start looking');
    await fillField(page, 'PIN', pin);
    await pressButton(page, 'Confirm PIN');
    await pressButton(page, 'Set up Thermostat');
    await selectRadio(page, 'Hallway');
    await pressButton(page, 'Add device');

    await expect(page.getByRole('button', { name: /Hall radiator.*19\.5°/ })).toBeVisible();
    await expect(page.getByRole('button', { name: /Thermostat.*20\.0°/ })).toBeVisible();
});
