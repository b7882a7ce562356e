import { readFile } from 'node:fs/promises';
import { HOUR_MS } from '@ingle/domain/durations';
import { getAddOnRecord, installAddOn, loadDevCatalogue } from '../dev/add-ons/devCatalogue.js';
import { startTestAddOn } from '../dev/add-ons/testAddOn.js';
import { getEmulatorAdmin } from '../dev/emulators/emulatorClients.js';
import { fillField, pressButton, selectRadio } from './steps/networkSteps.js';
import { expect, test } from './support/test.js';

async function startAddOn(cleanupStack, fields) {
    const addOn = await startTestAddOn(getEmulatorAdmin().firestore, fields);
    cleanupStack.add(addOn.dispose);
    return addOn;
}

async function readSharedFile(page, buttonName) {
    const download = page.waitForEvent('download');
    await pressButton(page, buttonName);
    return readFile(await (await download).path(), 'utf8');
}

test('acceptance 12: an analytics add-on with only the energy scope receives no e-mail address or name', async ({
    createAccount,
    createHome,
    cleanupStack,
    app,
    page,
}) => {
    const addOn = await startAddOn(cleanupStack, { name: 'Usage insights' });
    const owner = await createAccount({ displayName: 'Marguerite' });
    const home = await createHome({ owner, name: 'Rosewood Cottage' });
    const zoneId = await home.addZone('Oskar’s room');
    const socket = await home.addDevice('socket', { name: 'oskar@example.com', zoneId });
    await home.addDevice('roomSensor', { name: 'Nursery sensor', zoneId });
    await home.setValue(socket.id, 'meter', 118);
    await home.sendRequest('updateHubSettings', { coordinates: { latitude: 51.47, longitude: -0.45 } });
    await app.signIn(owner, home.getPath('add-ons'));

    await selectRadio(page, 'Analytics');
    await pressButton(page, /^Usage insights/);
    await pressButton(page, 'Choose access and install');
    await expect(page.getByRole('switch', { checked: false })).toHaveCount(3);
    await page.getByRole('switch', { name: 'Energy' }).click();
    await pressButton(page, 'Install with Energy only');
    await expect(page.getByText('Nothing to report')).toBeVisible();

    const [{ headers, body, payload }] = addOn.requests;
    const requestText = JSON.stringify(headers) + body;
    expect(payload).toMatchObject({
        scopes: ['energy'],
        resources: [{ capabilities: ['meter'], state: { meter: { powerW: 118 } } }],
    });
    expect(requestText).not.toMatch(/@|Marguerite|Rosewood|Oskar|Nursery|London|51\.47|temperature|onOff/i);
    for (const id of [owner.userId, home.networkId, home.hubId, zoneId, socket.id, socket.deviceId]) {
        expect(requestText).not.toContain(id);
    }

    await test.step('the log holds exactly the body that the endpoint received', async () => {
        await pressButton(page, 'Manage Usage insights');
        await pressButton(page, /^What it was sent/);
        await pressButton(page, /Energy 1 device/);
        expect(await readSharedFile(page, 'Share')).toBe(body);
    });

    await test.step('uninstalling erases what the gateway kept', async () => {
        await pressButton(page, 'Done');
        await pressButton(page, 'Back');
        await pressButton(page, 'Uninstall');
        await pressButton(page.getByRole('dialog'), 'Uninstall');
        await expect(page.getByRole('button', { name: /^Usage insights.*Get/ })).toBeVisible();
        await expect.poll(() => getAddOnRecord(home, addOn.id)).toBeUndefined();
    });
});

test('a suggested routine opens in the rule editor and is saved as a rule', async ({
    home,
    cleanupStack,
    app,
    page,
}) => {
    const addOn = await startAddOn(cleanupStack, { category: 'learnedRules', scopes: ['lighting'] });
    addOn.createReply = ({ resources: [{ id }] }) => {
        const action = { resourceId: id, capability: 'onOff', value: true };
        return {
            result: {
                kind: 'routines',
                routines: [{ action, time: '06:50', days: [1, 2, 3, 4, 5], matchedDayCount: 9, observedDayCount: 10 }],
            },
        };
    };
    await home.addDevice('socket', { name: 'Coffee maker' });
    await installAddOn(home, addOn.id, ['lighting']);
    await app.signIn(home.owner, home.getPath('add-on', addOn.id));

    await pressButton(page, /Make it a rule/);
    await pressButton(page, /^Save/);

    await expect.poll(() => home.client.getItems('ruleStatuses').length).toBe(1);
    await expect(page.getByText('You have a rule for this.')).toBeAttached();
});

test('History archive shares a day as a CSV file with device names', async ({ createHome, app, page }) => {
    const home = await createHome({ startTimeMs: Date.parse('2027-01-11T23:00:00Z') });
    await home.addDevice('roomSensor', { name: '=Cellar' });
    await home.gateway.advanceClock(HOUR_MS);
    await loadDevCatalogue();
    await installAddOn(home, 'history-archive', ['climate']);
    await app.signIn(home.owner, home.getPath('add-on/history-archive'));

    await pressButton(page, /2027-01-11\.csv/);
    await page.getByRole('switch', { name: 'Add device and room names' }).click();
    const text = await readSharedFile(page, 'Share file');

    expect(text).toMatch(/^"'=Cellar",,id_\w+,2027-01-11 23:[\d:]+,sensor,temperature,celsius,20\.5,device$/m);
});

test('Chat control asks which light is meant, switches it, and does not unlock', async ({ home, app, page }) => {
    const zoneId = await home.addZone('Kitchen');
    const spotlights = await home.addDevice('dimmer', { name: 'Spotlights', zoneId });
    const pendant = await home.addDevice('dimmer', { name: 'Pendant', zoneId });
    const lock = await home.addDevice('lock', { name: 'Front door' });
    await loadDevCatalogue();
    await installAddOn(home, 'chat-control', ['lighting', 'security', 'control']);
    await app.signIn(home.owner, home.getPath('add-on/chat-control'));

    for (const text of ['unlock the front door', ' Turn on the kitchn light! ']) {
        await fillField(page, 'Message', text);
        await pressButton(page, 'Send');
    }
    await pressButton(page, /^Pendant/);

    await expect(page.getByText('Turned on')).toBeVisible();
    await expect(page.getByText(/^I never unlock/)).toBeVisible();
    await expect
        .poll(() => [spotlights, pendant, lock].map(({ id }) => home.getResource(id).state))
        .toMatchObject([{ onOff: { on: false } }, { onOff: { on: true } }, { lock: { locked: true } }]);
});
