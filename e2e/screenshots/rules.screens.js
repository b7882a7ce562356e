import {
    createRule,
    createSchedule,
    createSwitchAction,
    createSwitchCondition,
} from '@ingle/domain/rules/testing/ruleBuilders';
import { expectText, fillField, pressButton } from '../steps/networkSteps.js';
import { captureScreen } from '../support/captureScreen.js';
import { expect, test } from '../support/test.js';

const selectRadio = (scope, name) => scope.getByRole('radio', { name, exact: true }).click();
const getSheet = (page) => page.getByRole('dialog').last();

async function dismissSheet(page) {
    await getSheet(page)
        .getByLabel('Dismiss')
        .click({ position: { x: 10, y: 10 } });
    await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
}

async function captureSheet(page, name, options) {
    await expect(getSheet(page)).toBeVisible();
    await captureScreen(page, name, options);
}

test('rule list and detail', async ({ demoHome, app, page, localNetwork }) => {
    await demoHome.setOnline('cellarSensor', false);
    await app.signIn(demoHome.owner, demoHome.getPath('rules'));
    await expect(page.getByText('Cellar sensor is offline').filter({ visible: true }).last()).toBeVisible();
    await captureScreen(page, 'rules-list', { hasAllSizes: true });
    await captureScreen(page, 'rules-list-full', { isFullLength: true });

    await selectRadio(page, 'Coming up');
    await expect(page.getByRole('heading', { name: 'tomorrow' })).toBeVisible();
    await captureScreen(page, 'rules-coming-up');

    await pressButton(page, 'Search');
    await page.getByRole('textbox', { name: 'Search rules' }).fill('heater');
    await captureScreen(page, 'rules-search');
    await fillField(page, 'Search rules', 'piano');
    await expectText(page, 'No rule matches your search');
    await captureScreen(page, 'rules-search-no-match');
    await pressButton(page, 'Close search');

    await pressButton(page, 'New rule');
    await captureSheet(page, 'rules-new');
    await pressButton(getSheet(page), /Light that follows motion/);
    await captureSheet(page, 'rules-idea');

    await app.navigateTo(demoHome.getPath('rule/fanOff'));
    await expect(page.getByText('With these settings')).toBeVisible();
    await captureScreen(page, 'rules-detail', { hasAllSizes: true });
    await pressButton(page, /Ran, 1 action failed/);
    await captureSheet(page, 'rules-log-entry');

    await app.navigateTo(demoHome.getPath('rule/hallAtDusk'));
    await expect(page.getByRole('button', { name: 'Skipped' }).first()).toBeVisible();
    await captureScreen(page, 'rules-detail-schedule');
    await app.navigateTo(demoHome.getPath('rule/welcomeHome'));
    await expect(page.getByRole('button', { name: 'With these settings' })).toBeVisible();
    await captureScreen(page, 'rules-detail-conditions');

    await app.setFirebaseFault('refuse');
    await localNetwork.setFault('refuse');
    await page.reload();
    await expect(page.getByText('Couldn’t load the activity')).toBeVisible({ timeout: 30_000 });
    await captureScreen(page, 'rules-detail-offline');
});

test('rule editor', async ({ demoHome, app, page }) => {
    await app.signIn(demoHome.owner, demoHome.getPath('rule/fanOff/edit'));
    await selectRadio(page, 'Hysteresis');
    await expect(page.getByText('Would have run')).toBeVisible();
    await captureScreen(page, 'rules-editor', { hasAllSizes: true });
    await captureScreen(page, 'rules-editor-full', { isFullLength: true });

    const sheetNamesByButton = {
        'See when': 'backtest',
        'Office motion': 'condition-motion',
        'Desk fan': 'action',
        'Active hours': 'active-hours',
        'Copy from a scene': 'copy-scene',
        'Rename rule': 'rename',
        'Delete rule': 'delete',
        Close: 'discard',
    };
    for (const [buttonName, sheetName] of Object.entries(sheetNamesByButton)) {
        await pressButton(page, new RegExp(buttonName));
        await captureSheet(page, `rules-editor-${sheetName}`);
        await dismissSheet(page);
    }

    await app.navigateTo(demoHome.getPath('rule/warmBathroom/edit'));
    await pressButton(page, /Weekdays at 06:30/);
    await captureSheet(page, 'rules-editor-schedule', { hasAllSizes: true });
    await selectRadio(page, 'Sunset');
    await pressButton(page, 'Decrease Offset');
    await pressButton(page, /Repeats/);
    await captureSheet(page, 'rules-editor-sunset');

    await app.navigateTo(demoHome.getPath('rule/welcomeHome/edit'));
    await expectText(page, 'Any is true');
    await captureScreen(page, 'rules-editor-conditions', { isFullLength: true });

    await app.navigateTo(demoHome.getPath('rule/new'));
    await expect(page.getByText('something happens')).toBeVisible();
    await captureScreen(page, 'rules-editor-empty');
    await pressButton(page, 'Save rule');
    await captureScreen(page, 'rules-editor-errors');
    await pressButton(page, /Add condition/);
    await captureSheet(page, 'rules-editor-picker');
    await fillField(page, 'Search devices', 'piano');
    await expectText(page, 'No device matches your search.');
    await captureScreen(page, 'rules-editor-picker-no-match');
    await fillField(page, 'Search devices', 'kitchen sensor');
    await pressButton(getSheet(page), /Kitchen sensor/);
    await page.getByRole('textbox', { name: 'Temperature' }).fill('900');
    await expectText(page, /^Enter a number from/);
    await captureScreen(page, 'rules-editor-condition-invalid');
    await page.getByRole('textbox', { name: 'Temperature' }).fill('28,5');
    await captureSheet(page, 'rules-editor-condition-temperature', { hasAllSizes: true });
    await pressButton(page, 'Done');
    await page.getByRole('switch', { name: 'Notify me' }).click();
    await pressButton(page, 'Save rule');
    await captureSheet(page, 'rules-editor-warning');
});

test('no rules or scenes yet', async ({ home, app, page }) => {
    const zoneId = await home.addZone('Office');
    await home.addDevice('motionSensor', { name: 'Office motion', zoneId });
    await home.addDevice('fan', { name: 'Desk fan', zoneId });
    await home.addDevice('switch', { name: 'Heater', category: 'heater' });
    await home.addDevice('lock', { name: 'Front door' });
    await app.signIn(home.owner, home.getPath('rules'));
    await expect(page.getByText('Lock the door again')).toBeVisible();
    await captureScreen(page, 'rules-empty', { hasAllSizes: true });

    await app.navigateTo(home.getPath('scenes'));
    await expect(page.getByRole('button', { name: 'Create a scene' })).toBeVisible();
    await captureScreen(page, 'scenes-empty');

    await app.navigateTo(home.getPath('rule/new'));
    await pressButton(page, /Add a schedule/);
    await selectRadio(page, 'Sunrise');
    await captureSheet(page, 'rules-editor-no-location');
    await pressButton(page, /Location/);
    await captureSheet(page, 'rules-location');

    await app.navigateTo(home.getPath('rule/deleted'));
    await expect(page.getByText('This rule isn’t here')).toBeVisible();
    await captureScreen(page, 'rules-missing');
});

test('rule states', async ({ home, app, page, createAccount, createApp }) => {
    const lamp = await home.addDevice('dimmer', { name: 'Grandmother’s reading lamp by the window' });
    const actions = [createSwitchAction(lamp.id, true)];
    const writeRule = (id, fields) => home.writeDocument('rules', createRule({ id, actions, ...fields }));
    await writeRule('sunset', {
        name: 'A light for the long dark winter evening',
        schedule: createSchedule(null, { sunEvent: 'sunset' }),
    });
    await writeRule('removed', { name: 'Hall motion', enabled: false, disabledReason: 'conditionRemoved' });
    await writeRule('alreadyTrue', {
        name: 'Keep the lamp off',
        enabled: false,
        conditions: [createSwitchCondition(lamp.id, true)],
        actions: [createSwitchAction(lamp.id, false)],
    });
    await writeRule('invalid', { name: 'From a newer app', conditions: [{ op: 'between' }] });
    await home.writeDocument('scenes', { name: 'Reading in the armchair after the supper', icon: 'book', actions });
    const member = await createAccount();
    await home.addMember(member, { resourceIds: [lamp.id], canControl: true });
    const memberApp = await createApp();
    await memberApp.signIn(member, home.getPath('scenes'));
    await pressButton(memberApp.page, /^Run Reading.*1 action/);
    await expect(memberApp.page.getByText('1 action done')).toBeVisible();
    await captureScreen(memberApp.page, 'scenes-member');
    await memberApp.navigateTo(home.getPath('rules'));
    await expect(memberApp.page.getByRole('status')).toBeHidden();
    await captureScreen(memberApp.page, 'rules-member');

    await app.signIn(home.owner, home.getPath('rules'));
    await expect(page.getByText('Needs your home’s location')).toBeVisible();
    await page.getByRole('switch', { name: 'Keep the lamp off' }).click();
    await expectText(page, 'This will run right away');
    await captureScreen(page, 'rules-switch-on');
    await pressButton(page, 'Cancel');
    await selectRadio(page, 'Coming up');
    await expectText(page, 'Nothing planned this week');
    await captureScreen(page, 'rules-coming-up-empty');
    await selectRadio(page, 'All rules');

    await home.setFirebaseFault('refuse');
    await writeRule('unreceived', { name: 'Wake up', schedule: createSchedule('07:00') });
    await expect(page.getByText('Not yet received by your gateway')).toBeVisible();
    await captureScreen(page, 'rules-states', { isFullLength: true });

    await app.navigateTo(home.getPath('resources', lamp.id));
    await pressButton(page, 'Device options');
    await pressButton(page, /Remove device/);
    await captureSheet(page, 'rules-device-removal');
});

test('scenes', async ({ demoHome, app, page }) => {
    await app.signIn(demoHome.owner, demoHome.getPath());
    await expect(page.getByRole('button', { name: 'Run Good night' })).toBeVisible();
    await captureScreen(page, 'scenes-pills');

    await app.navigateTo(demoHome.getPath('scenes'));
    await expect(page.getByText('6 actions')).toBeVisible();
    await captureScreen(page, 'scenes-list', { hasAllSizes: true });
    await pressButton(page, 'Run Good night, 3 actions');
    await captureSheet(page, 'scenes-result', { hasAllSizes: true });
    await pressButton(getSheet(page), 'Close');

    await pressButton(page, 'Options for Movie time');
    await captureSheet(page, 'scenes-options');
    await pressButton(getSheet(page), 'Edit');
    await expect(page.getByRole('heading', { name: 'Edit scene' })).toBeVisible();
    await captureScreen(page, 'scenes-editor', { hasAllSizes: true });

    await pressButton(page, /Ceiling light/);
    await captureSheet(page, 'scenes-action-level');
    await selectRadio(page, 'Colour');
    await captureSheet(page, 'scenes-action-colour');
    await pressButton(page, 'Done');
    await pressButton(page, /Use the current state/);
    await page.getByRole('checkbox', { name: 'Ceiling light' }).click();
    await captureSheet(page, 'scenes-current-state');

    await app.navigateTo(demoHome.getPath('scene/leaving'));
    await pressButton(page, 'Delete scene');
    await captureSheet(page, 'scenes-delete');
    await pressButton(page, 'Cancel');
    await pressButton(page, /Set to Away/);
    await captureSheet(page, 'scenes-action-thermostat');
});
