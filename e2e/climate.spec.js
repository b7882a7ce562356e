import { HOUR_MS, MINUTE_MS } from '@ingle/domain/durations';
import { getButton, pressButton, selectRadio } from './steps/networkSteps.js';
import { expect, test } from './support/test.js';

// A Monday morning, hours before the next change of the "Home all day" template in any European time zone.
const START_MS = Date.parse('2027-01-11T10:00:00Z');

async function pickDevice(page, rowName, deviceName) {
    await pressButton(page, new RegExp(rowName));
    await page.getByRole('dialog', { name: rowName }).getByText(deviceName, { exact: true }).click();
}

test('a hold on a made thermostat expires back to the schedule after a restart without Firebase', async ({
    createHome,
    app,
    page,
}) => {
    const home = await createHome({ startTimeMs: START_MS });
    await home.addDevice('roomSensor', { name: 'Study sensor' });
    const relay = await home.addDevice('heaterRelay', { name: 'Study heater' });
    await app.signIn(home.owner, home.getPath('add-device/thermostat'));
    const dial = page.getByRole('slider', { name: 'Heating target' });

    await pickDevice(page, 'Temperature sensors', 'Study sensor');
    await pressButton(page, 'Done');
    await pickDevice(page, 'Heating switch', 'Study heater');
    await selectRadio(page, /Electric heater/);
    await pressButton(page, 'Continue');
    await pressButton(page, 'Make thermostat');
    await selectRadio(page, 'Heat');

    await pressButton(page, 'Schedule Not set up');
    await pressButton(page, /Home all day/);
    await expect(page.getByRole('switch', { name: 'Follow the schedule' })).toBeChecked();
    await pressButton(page, 'Back');

    await getButton(page, 'Raise heating target').click({ clickCount: 2 });
    await pressButton(page, /Holding 22°/);
    await selectRadio(page, /^For 2 hours/);
    await pressButton(page, 'Hold temperature');
    await expect(page.getByRole('dialog')).toBeHidden();

    await home.setFirebaseFault('refuse');
    await app.setFirebaseFault('refuse');
    await home.restartGateway();
    await home.gateway.advanceClock(4 * MINUTE_MS);
    await expect.poll(() => home.getResource(relay.id).state.onOff.on).toBe(true);
    await expect(getButton(page, /Resume/).last()).toBeEnabled();
    await expect(dial).toHaveAttribute('aria-valuetext', '22°');

    await home.gateway.advanceClock(2 * HOUR_MS);
    await expect(getButton(page, /On schedule/)).toBeVisible();
    await expect(dial).toHaveAttribute('aria-valuetext', '21°');
});

test('dragging the heating handle in Auto pushes the cooling target ahead of it', async ({ home, app, page }) => {
    const thermostat = await home.addDevice('thermostat');
    await home.sendCommand(thermostat.id, 'thermostat.mode', 'heatCool');
    await app.signIn(home.owner, home.getPath('thermostats', thermostat.id));
    const coolingHandle = page.getByRole('slider', { name: 'Cooling target' });
    await coolingHandle.hover();
    const { x, y, width, height } = await coolingHandle.boundingBox();

    await page.getByRole('slider', { name: 'Heating target' }).hover();
    await page.mouse.down();
    await page.mouse.move(x + width / 2, y + height / 2, { steps: 40 });
    await page.mouse.up();

    await expect
        .poll(() => home.getResource(thermostat.id).state.thermostat)
        .toMatchObject({ heatSetpointC: 24, coolSetpointC: 26 });
    await expect(coolingHandle).toHaveAttribute('aria-valuetext', '26°');
});
