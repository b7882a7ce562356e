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
    const pressButton = (name) => page.getByRole('button', { name }).click();

    await app.signIn(home.owner, home.getPath('add-device'));
    await pressButton('Zigbee device');
    await pressButton('Start looking');
    await pressButton('Set up Radiator valve');
    await page.getByRole('textbox', { name: 'Name' }).fill('Hall radiator');
    await page.getByRole('radio', { name: 'Hallway' }).click();
    await pressButton('Add device');
    await expect(page.getByRole('heading', { name: 'Hallway' })).toBeVisible();

    await app.navigateTo(home.getPath('add-device'));
    await pressButton('Z-Wave device');
    await pressButton('Start looking');
    await page.getByRole('textbox', { name: 'PIN' }).fill(pin);
    await pressButton('Confirm PIN');
    await pressButton('Set up Thermostat');
    await page.getByRole('radio', { name: 'Hallway' }).click();
    await pressButton('Add device');

    await expect(page.getByRole('button', { name: /Hall radiator.*19\.5°/ })).toBeVisible();
    await expect(page.getByRole('button', { name: /Thermostat.*20\.0°/ })).toBeVisible();
});
