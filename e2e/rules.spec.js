import { DAY_MS, MINUTE_MS } from '@ingle/domain/durations';
import { createRule, createSwitchAction, HAS_MOTION } from '@ingle/domain/rules/testing/ruleBuilders';
import {
    expectText,
    fillField,
    pressButton,
    spawnUnpairedGateway,
    submitPairingCode,
    switchTile,
} from './steps/networkSteps.js';
import { addSite } from './steps/siteSteps.js';
import { expect, test } from './support/test.js';

const FRIDAY_0600_MS = Date.parse('2035-01-05T06:00:00Z');

const isOn = (home, { id }) => home.getResource(id).state.onOff.on;

/** Adds a condition or action: picks the device, then one of its values. */
async function addEditorItem(page, addLabel, deviceName, valueLabel) {
    await pressButton(page, new RegExp(`^${addLabel}`));
    await pressButton(page.getByRole('dialog'), new RegExp(`^${deviceName}`));
    const sheet = page.getByRole('dialog', { name: deviceName });
    await sheet.getByRole('radio', { name: valueLabel, exact: true }).click();
    await pressButton(sheet, 'Done');
}

async function createSceneThatTurnsOn(page, deviceNames) {
    await pressButton(page, 'Create a scene');
    await fillField(page, 'Name', 'Evening');
    for (const deviceName of deviceNames) {
        await addEditorItem(page, 'Add action', deviceName, 'Turn on');
    }
    await pressButton(page, 'Save scene');
}

/** Saves the rule, waits until the gateway has it, then closes the app and cuts the gateway off from Firebase. */
async function saveRuleAndDisconnect(page, home) {
    await pressButton(page, 'Save rule');
    await expect.poll(() => home.client.getItems('ruleStatuses')).toHaveLength(1);
    await page.goto('about:blank');
    await home.setFirebaseFault('refuse');
}

test('acceptance 7: a rule turns the fan off after 10 min without motion', async ({ createHome, app, page }) => {
    const home = await createHome({ startTimeMs: Date.now() });
    const sensor = await home.addDevice('motionSensor', { name: 'Office motion' });
    const fan = await home.addDevice('fan', { name: 'Desk fan' });
    await home.setValue(sensor.id, 'occupancy', true);
    await home.setValue(fan.id, 'onOff', true);
    await app.signIn(home.owner, home.getPath('rules'));
    await pressButton(page, 'Create a rule');
    await addEditorItem(page, 'Add condition', 'Office motion', 'No motion');
    await addEditorItem(page, 'Add action', 'Desk fan', 'Turn off');
    await expectText(page, 'When Office motion detects no motion for 10 min, turn off Desk fan.');
    await saveRuleAndDisconnect(page, home);

    await home.setValue(sensor.id, 'occupancy', false);
    await home.gateway.advanceClock(9 * MINUTE_MS);
    const [{ id: ruleId }] = home.client.getItems('ruleStatuses');
    expect((await home.sendRequest('getRuleLog', { ruleId })).entries).toEqual([]);
    await home.gateway.advanceClock(MINUTE_MS);
    await expect.poll(() => isOn(home, fan)).toBe(false);

    await home.gateway.advanceClock(30 * MINUTE_MS);
    await page.goto(home.getPath('rule', ruleId));
    await expect(page.getByRole('button', { name: 'Ran Desk fan turned off' })).toHaveCount(1);
});

test('acceptance 8: a weekday schedule turns the heater on at 06:30, but not on Saturday', async ({
    createHome,
    app,
    page,
}) => {
    const home = await createHome({ startTimeMs: FRIDAY_0600_MS });
    const heater = await home.addDevice('switch', { name: 'Heater' });
    await app.signIn(home.owner, home.getPath('rule/new'));
    await pressButton(page, /^Add a schedule/);
    await pressButton(page.getByRole('dialog'), /^Time of day/);
    await app.fillPicker('06:30');
    await page.getByRole('checkbox', { name: 'Saturday' }).click();
    await page.getByRole('checkbox', { name: 'Sunday' }).click();
    await pressButton(page, 'Done');
    await addEditorItem(page, 'Add action', 'Heater', 'Turn on');
    await expectText(page, 'On weekdays at 06:30, turn on Heater.');
    await saveRuleAndDisconnect(page, home);

    await home.gateway.advanceClock(30 * MINUTE_MS);
    await expect.poll(() => isOn(home, heater)).toBe(true);
    await home.setValue(heater.id, 'onOff', false);
    await home.gateway.advanceClock(DAY_MS + MINUTE_MS);

    const { entries } = await home.sendRequest('getHistory', { resourceId: heater.id });
    const switchOnTimes = entries.filter(({ value }) => value).map(({ at }) => new Date(at).toISOString());
    expect(switchOnTimes).toEqual(['2035-01-05T06:30:00.000Z']);
});

test('acceptance 9: a scene of 3 actions lists its one offline device, and retries it', async ({ home, app, page }) => {
    const devices = [];
    for (const name of ['Lamp', 'Radio', 'Floor fan']) {
        devices.push(await home.addDevice('switch', { name }));
    }
    await app.signIn(home.owner, home.getPath('scenes'));
    await createSceneThatTurnsOn(
        page,
        devices.map(({ name }) => name),
    );
    await home.setOnline(devices[2].deviceId, false);

    await pressButton(page, 'Run Evening, 3 actions');

    const resultSheet = page.getByRole('dialog', { name: 'Evening' });
    await expect(resultSheet).toContainText(/2 of 3 actions done\s*Floor fan\s*Offline since/);
    await expect.poll(() => devices.map((device) => isOn(home, device))).toEqual([true, true, false]);

    await home.setOnline(devices[2].deviceId, true);
    await pressButton(resultSheet, 'Retry Floor fan');
    await expectText(page, 'Evening: 3 actions done');
});

test('a scene runs at two sites, and a site that is down fails only its own part', async ({
    createHome,
    app,
    page,
    localNetwork,
    cleanupStack,
}) => {
    const home = await createHome({ planTier: 'plus' });
    await home.addDevice('switch', { name: 'Lamp' });
    const workshop = await addSite({ home, localNetwork, cleanupStack }, { siteName: 'Workshop', switchName: 'Lathe' });
    await app.signIn(home.owner, home.getPath('scenes'));
    await createSceneThatTurnsOn(page, ['Lamp', 'Lathe']);
    await pressButton(page, 'Run Evening, 2 actions');
    await expectText(page, 'Evening: 2 actions done');

    await workshop.stop();
    await pressButton(page, 'Run Evening, 2 actions');

    await expect(page.getByRole('dialog', { name: 'Evening' })).toContainText(
        /1 of 2 actions done\s*Lathe.*Lamp\s*Turned on/,
    );
});

test('a rule made without a gateway runs on the first gateway that is paired', async ({
    emptyHome: { owner, getPath },
    app,
    page,
    localNetwork,
    cleanupStack,
}) => {
    const gateway = await spawnUnpairedGateway(cleanupStack);
    await localNetwork.addGateway(gateway);
    await app.signIn(owner, getPath());
    for (const model of [/^Dimmer/, /^Fan/]) {
        await app.navigateTo(getPath('add-device/simulated'));
        await pressButton(page, model);
        await pressButton(page.getByRole('dialog'), 'Add device');
        await expect(page.getByRole('heading', { name: 'Unassigned' })).toBeVisible();
    }
    await app.navigateTo(getPath('rule/new'));
    await addEditorItem(page, 'Add condition', 'Dimmer', 'On');
    await addEditorItem(page, 'Add action', 'Fan', 'Turn on');
    await pressButton(page, 'Save rule');
    await expect(page).not.toHaveURL(/rule\/new/);

    await app.navigateTo(getPath('add-device/gateway'));
    await pressButton(page, /^Ingle gateway/);
    await submitPairingCode(page, gateway.pairingCode);
    await expectText(page, '2 devices moved');

    await app.navigateTo(getPath('zones/unassigned'));
    await switchTile(page, 'Dimmer', true);
    await expect(page.getByRole('switch', { name: 'Fan' })).toBeChecked();
    await app.navigateTo(getPath('rules'));
    await expectText(page, /^Done · last ran/);
});

test('deleting a device names its scenes and rules first, and then updates them', async ({ home, app, page }) => {
    const sensor = await home.addDevice('motionSensor');
    const lamp = await home.addDevice('switch', { name: 'Lamp' });
    const fan = await home.addDevice('fan', { name: 'Desk fan' });
    const actions = [fan, lamp].map(({ id }) => createSwitchAction(id, true));
    const conditions = [{ ...HAS_MOTION, resourceId: sensor.id }];
    await home.writeDocument('scenes', { name: 'Working', actions });
    await home.writeDocument('rules', createRule({ name: 'Fresh air', conditions, actions: [actions[0]] }));
    await app.signIn(home.owner, home.getPath('resources', fan.id));

    await pressButton(page, 'Device options');
    await pressButton(page, /^Remove device/);
    const sheet = page.getByRole('dialog', { name: 'Remove Desk fan?' });
    await expect(sheet).toContainText(/Fresh air\s*This rule will be switched off\s*Working/);
    await pressButton(sheet, /^Remove/);

    await expect(page).not.toHaveURL(/resources/);
    await app.navigateTo(home.getPath('rules'));
    await expect(page.getByRole('button', { name: 'Fresh air Off · its only device was removed' })).toBeVisible();
    await app.navigateTo(home.getPath('scenes'));
    await expect(page.getByRole('button', { name: 'Run Working, 1 action' })).toBeVisible();
});
