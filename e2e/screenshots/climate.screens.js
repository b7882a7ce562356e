import { DAY_MS, MINUTE_MS } from '@ingle/domain/durations';
import { captureScreen, createTopicCapture } from '../support/captureScreen.js';
import { expect, test } from '../support/test.js';

const ALL_SIZES = { hasAllSizes: true };
const LINK_TIMEOUT_MS = 40_000;
const FULL_LENGTH = { isFullLength: true };

const pressButton = (page, name) => page.getByRole('button', { name }).first().click();
const chooseOption = (page, name) => page.getByRole('radio', { name }).first().click();
const pressBackdrop = (page) => page.mouse.click(195, 20);

const captureWithText = createTopicCapture('climate');

async function closeSheet(page) {
    await pressBackdrop(page);
    await expect(page.getByRole('dialog')).toBeHidden();
}

async function captureSheet(page, buttonName, name, options) {
    await pressButton(page, buttonName);
    await expect(page.getByRole('dialog')).toBeVisible();
    await captureScreen(page, `climate-${name}`, options);
    await closeSheet(page);
}

test('thermostat', async ({ demoHome: home, app, page }) => {
    await home.setValue('thermostat', 'temperature', 19.8);
    await home.sendCommand('thermostat', 'thermostat', 21.5);
    await app.signIn(home.owner, home.getPath());
    await captureWithText(page, 'Heating to 21.5°', 'home-card', ALL_SIZES);
    await pressButton(page, /^Thermostat, /);
    await captureWithText(page, 'Holding 21.5°', 'heating', ALL_SIZES);

    await pressButton(page, 'Holding');
    await captureWithText(page, 'Hold 21.5°', 'hold-sheet');
    await chooseOption(page, 'Until a date');
    await captureWithText(page, 'Time', 'hold-sheet-date');
    await pressBackdrop(page);
    await captureWithText(page, 'Discard changes?', 'hold-discard');
    await pressButton(page, 'Discard');
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await captureSheet(page, /^Fan/, 'fan-sheet');
    await captureSheet(page, 'Turn off later', 'off-timer-sheet');
    await home.sendRequest('setThermostatOffTimer', { resourceIds: ['thermostat'], minutes: 60 });
    await captureWithText(page, /^Turns off /, 'off-timer-set', FULL_LENGTH);
    await captureSheet(page, 'Turn off later', 'off-timer-cancel-sheet');
    await home.sendRequest('setThermostatOffTimer', { resourceIds: ['thermostat'], minutes: null });

    await chooseOption(page, 'Auto');
    await captureWithText(page, 'Holding 21.5°–', 'auto', ALL_SIZES);
    await home.setValue('thermostat', 'temperature', 27);
    await chooseOption(page, /^Cool$/);
    await captureWithText(page, 'Cooling to', 'cooling');
    await chooseOption(page, 'Off');
    await captureWithText(page, 'Already off', 'off');
    await chooseOption(page, /^Heat$/);
    await home.setValue('thermostat', 'temperature', 19.8);

    await pressButton(page, 'Thermostat settings');
    await captureWithText(page, 'Frost protection', 'settings-device', ALL_SIZES);
    await captureSheet(page, 'Type of heating', 'equipment-sheet');
    await chooseOption(page, '°F');
    await pressButton(page, 'Back');
    await captureWithText(page, 'Holding 71°', 'fahrenheit');
    await pressButton(page, /^History/);
    await captureWithText(page, 'On target', 'history-fahrenheit');
    await pressButton(page, 'Back');
    await home.sendRequest('updateHubSettings', { timeZone: 'America/New_York' });
    await captureWithText(page, 'Times are for New York', 'other-time-zone');
});

test('schedule, history and all thermostats', async ({ demoHome: home, app, page }) => {
    await app.signIn(home.owner, home.getPath('thermostats/thermostat/schedule'));
    await chooseOption(page, /^Friday/);
    await captureWithText(page, 'Warm on time', 'schedule', { ...ALL_SIZES, ...FULL_LENGTH });
    await captureSheet(page, 'Copy to…', 'copy-sheet');
    await captureSheet(page, /^Vacation/, 'vacation-sheet');
    await captureSheet(page, /^Sleep/, 'preset-sheet');
    await captureSheet(page, 'Add a change', 'add-change-sheet');
    await pressButton(page, '06:30');
    await captureWithText(page, 'Edit change', 'change-sheet', ALL_SIZES);
    await pressButton(page, 'Delete change');
    await captureWithText(page, 'Delete the change', 'delete-change-sheet');
    await closeSheet(page);
    await page.getByRole('switch', { name: 'Follow the schedule' }).click();
    await captureWithText(page, 'The schedule is off', 'schedule-off', FULL_LENGTH);
    await page.getByRole('switch', { name: 'Follow the schedule' }).click();

    await app.navigateTo(home.getPath('thermostats/thermostat/history'));
    await captureWithText(page, 'On target', 'history-day', ALL_SIZES);
    await chooseOption(page, 'Week');
    await captureWithText(page, 'in 7 days', 'history-week');
    await chooseOption(page, 'Month');
    await captureWithText(page, 'in 30 days', 'history-month');

    await app.navigateTo(home.getPath('thermostats'));
    await captureWithText(page, 'All Away', 'all', { ...ALL_SIZES, ...FULL_LENGTH });
    await pressButton(page, /^Boiler/);
    await captureWithText(page, 'Its rooms', 'boiler');
    await pressButton(page, /^Bedroom radiator, /);
    await home.sendCommand('bedroomValve', 'thermostat', 23);
    await captureWithText(page, 'Waiting for the valve to wake', 'valve-asleep');
    await app.navigateTo(home.getPath('zones/office'));
    await captureWithText(page, 'Office heating', 'zone-tile');
});

test('making a thermostat, and its states', async ({ createHome, app, page }) => {
    const home = await createHome({ startTimeMs: Date.now() });
    const sensor = await home.addDevice('roomSensor', { name: 'Study sensor' });
    const contact = await home.addDevice('windowContact', { name: 'Bay window' });
    await home.addDevice('switch', { name: 'Heat pump relay' });
    await app.signIn(home.owner, home.getPath('thermostats'));
    await captureWithText(page, 'No thermostats yet', 'all-empty');

    await app.navigateTo(home.getPath('add-device/thermostat'));
    await chooseOption(page, 'For a boiler');
    await captureWithText(page, 'Radiator valves', 'make-boiler');
    await chooseOption(page, 'For a room');
    await pressButton(page, 'Continue');
    await captureWithText(page, 'Choose at least one', 'make-errors');
    await pressButton(page, 'Temperature sensors');
    await page.getByRole('checkbox', { name: 'Study sensor' }).click();
    await captureWithText(page, 'Done', 'make-picker');
    await pressButton(page, 'Done');
    await pressButton(page, 'Heating switch');
    await pressButton(page, 'Heat pump relay');
    await chooseOption(page, 'Heat pump');
    await captureWithText(page, 'Backup heat switch', 'make-devices', { ...ALL_SIZES, ...FULL_LENGTH });
    await pressButton(page, 'Continue');
    await captureWithText(page, 'own thermostat on', 'make-name');
    await page.getByRole('textbox', { name: 'Name' }).fill('Study heating');
    await pressButton(page, 'Back');
    await captureWithText(page, 'Keep editing', 'make-discard');
    await pressButton(page, 'Keep editing');
    await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Study heating');
    await pressButton(page, 'Make thermostat');
    await pressButton(page, 'Schedule Not set up');
    await captureWithText(page, 'No schedule yet', 'schedule-empty');
    await pressButton(page, 'Back');

    const [{ id: resourceId }] = home.client.getItems('thermostats');
    await home.sendRequest('updateThermostatSettings', { resourceId, settings: { windowContactIds: [contact.id] } });
    for (const mode of ['heat', 'off', 'heat']) {
        await home.sendCommand(resourceId, 'thermostat.mode', mode);
    }
    await captureWithText(page, 'to protect the compressor', 'start-deferred');
    await home.setValue(contact.id, 'zone', true);
    await home.gateway.advanceClock(2 * MINUTE_MS);
    await captureWithText(page, 'Paused: Bay window is open', 'window-open');
    const vacation = { startsAt: Date.now(), endsAt: Date.now() + 9 * DAY_MS, preset: 'away' };
    await home.sendRequest('setThermostatVacation', { resourceIds: [resourceId], vacation });
    await home.setOnline(sensor.deviceId, false);
    await captureWithText(page, 'no temperature reading', 'sensor-lost-on-vacation');
    await captureSheet(page, /^Vacation at/, 'vacation-end-sheet');
    await pressButton(page, 'Thermostat settings');
    await captureWithText(page, 'Fan switch', 'settings-virtual', FULL_LENGTH);
});

test('view-only, unreachable and offline', async ({ home, createAccount, app, page }) => {
    const thermostat = await home.addDevice('thermostat', { name: 'Upstairs landing and guest room heating' });
    const member = await createAccount({ displayName: 'Guest' });
    await home.addMember(member, { accessMode: 'resources', resourceIds: [thermostat.id], canControl: false });
    await app.signIn(member, home.getPath('thermostats', thermostat.id, 'schedule'));
    await captureWithText(page, 'This isn’t shared with you', 'schedule-not-shared');
    await app.navigateTo(home.getPath('thermostats', thermostat.id));
    await captureWithText(page, 'View only', 'view-only');
    await home.setOnline(thermostat.deviceId, false);
    await captureWithText(page, 'This device is offline', 'offline');
    await home.setOnline(thermostat.deviceId, true);
    await expect(page.getByText(/^Now /)).toBeVisible();
    await home.gateway.stop();
    await expect(page.getByText(/^Was /)).toBeVisible({ timeout: LINK_TIMEOUT_MS });
    await captureScreen(page, 'climate-unreachable');
});

test('making a thermostat with no gateway', async ({ emptyHome, app, page }) => {
    await app.signIn(emptyHome.owner, emptyHome.getPath('add-device/thermostat'));
    await captureWithText(page, 'This needs a gateway', 'make-no-gateway');
});
