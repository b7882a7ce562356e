import path from 'node:path';
import Database from 'better-sqlite3';
import { DATABASE_FILE_NAME } from '../../gateway/src/storage/dataDirectory.js';
import { expectText, pressButton } from '../steps/networkSteps.js';
import { captureScreen } from '../support/captureScreen.js';
import { expect, test } from '../support/test.js';

const DEMO_IDS_BY_SCREEN_NAME = {
    'colour-light': 'ceilingLight',
    lock: 'frontDoor',
    socket: 'tvSocket',
    fan: 'deskFan',
    siren: 'siren',
    keypad: 'keypad',
    contact: 'doorSensor',
    motion: 'hallMotion',
    alarm: 'smokeAlarm',
    remote: 'bedsideRemote',
    'room-sensor': 'kitchenSensor',
    'light-sensor': 'daylight',
};
const MAIN_SCREEN_NAMES = ['colour-light', 'lock', 'socket'];

test('the detail screen of each kind of device', async ({ demoHome, app, page }) => {
    await demoHome.setValue('smokeAlarm', 'alarm', true);
    await demoHome.setValue('frontDoor', 'battery', 12);
    await demoHome.sendCommand('deskFan', 'onOff', true);
    await app.signIn(demoHome.owner, demoHome.getPath(''));

    for (const [screenName, resourceId] of Object.entries(DEMO_IDS_BY_SCREEN_NAME)) {
        await app.navigateTo(demoHome.getPath(`resources/${resourceId}`));
        await expect(page.getByRole('button', { name: 'See all' })).toBeVisible();
        await captureScreen(page, `devices-${screenName}`, {
            isFullLength: true,
            hasAllSizes: MAIN_SCREEN_NAMES.includes(screenName),
        });
        await page.getByRole('button', { name: 'Back', exact: true }).click();
    }
});

test('history and device options', async ({ demoHome, app, page }) => {
    await app.signIn(demoHome.owner, demoHome.getPath('resources/frontDoor/history'));
    await expect(page.getByText('At the door').first()).toBeVisible();
    await captureScreen(page, 'devices-history');

    await app.navigateTo(demoHome.getPath('resources/ceilingLight'));
    await page.getByRole('button', { name: 'Device options' }).click();
    await captureScreen(page, 'devices-options');
    for (const optionName of ['Rename', 'Move', 'Show as', 'Remove']) {
        await page.getByRole('button', { name: new RegExp(`^${optionName}`) }).click();
        await captureScreen(page, `devices-${optionName.toLowerCase().replace(' ', '-')}`);
        await page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 20, y: 20 } });
        await page.getByRole('button', { name: 'Device options' }).click();
    }
});

test('battery chart', async ({ demoHome, app, page }) => {
    await app.signIn(demoHome.owner, demoHome.getPath('resources/frontDoor'));
    await pressButton(page, /^Battery low/);
    await expect(page.getByRole('img', { name: 'Charge left over the last month' })).toBeVisible();
    await captureScreen(page, 'devices-battery', { hasAllSizes: true });
});

test('chart and history errors', async ({ home, app, page }) => {
    const socket = await home.addDevice('socket', { name: 'TV socket' });
    // The restart commits the buffered readings. Queries then fail, because their table is missing.
    await home.restartGateway();
    const database = new Database(path.join(home.gateway.dataDirectory, DATABASE_FILE_NAME));
    database.exec('DROP TABLE readings').close();

    await app.signIn(home.owner, home.getPath('resources', socket.id));
    await expectText(page, 'Couldn’t load the history');
    await captureScreen(page, 'devices-chart-error', { isFullLength: true });
    await app.navigateTo(home.getPath('resources', socket.id, 'history'));
    await expect(page.getByRole('switch', { name: 'Power' })).toBeHidden();
    await expectText(page, 'Couldn’t load the history');
    await captureScreen(page, 'devices-history-error');
});

test('pending, failed, offline and removed devices', async ({ home, localNetwork, app, page }) => {
    const lock = await home.addDevice('lock', { name: 'Back door' });
    const siren = await home.addDevice('siren', { name: 'Siren' });
    const dimmer = await home.addDevice('dimmer', { name: 'Grandmother’s reading lamp by the window' });
    await home.setValue(lock.id, 'lock', false);
    await home.setValue(lock.id, 'lock.jammed', true);
    await app.signIn(home.owner, home.getPath(`resources/${lock.id}`));
    await page.getByRole('button', { name: 'Lock', exact: true }).click();
    await expect(page.getByRole('status')).toContainText('Back door');
    await captureScreen(page, 'devices-command-failed');

    await home.setOnline(lock.deviceId, false);
    await expect(page.getByRole('status')).toBeHidden();
    await captureScreen(page, 'devices-offline');

    await home.sendRequest('removeDevice', { deviceId: lock.deviceId });
    await expect(page.getByRole('button', { name: 'Go back' })).toBeVisible();
    await captureScreen(page, 'devices-missing');

    await app.navigateTo(home.getPath(`resources/${siren.id}`));
    await page.getByRole('button', { name: 'Sound the siren' }).click();
    await captureScreen(page, 'devices-siren-confirmation');

    await app.navigateTo(home.getPath(`resources/${dimmer.id}`));
    await expect(page.getByText('Turned off')).toBeVisible();
    app.setFirebaseFault('stall');
    localNetwork.setFault('stall');
    await page.getByRole('switch', { name: 'Power' }).click();
    await captureScreen(page, 'devices-command-pending');
});
