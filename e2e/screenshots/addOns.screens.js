import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { getAddOnRecord, installAddOn, loadDevCatalogue } from '../../dev/add-ons/devCatalogue.js';
import { startTestAddOn } from '../../dev/add-ons/testAddOn.js';
import { getEmulatorAdmin } from '../../dev/emulators/emulatorClients.js';
import { waitUntil } from '../../dev/gateway/waitUntil.js';
import { addSite } from '../steps/siteSteps.js';
import { createTopicCapture } from '../support/captureScreen.js';
import { expect, test } from '../support/test.js';

const ALL_SIZES = { hasAllSizes: true };

const captureWithText = createTopicCapture('add-ons');

/** Puts a file where a gateway add-on's directory belongs, so that the add-on cannot start. */
async function blockAddOnDirectory({ gateway }, addOnId) {
    await mkdir(path.join(gateway.dataDirectory, 'add-ons'), { recursive: true });
    await writeFile(path.join(gateway.dataDirectory, 'add-ons', addOnId), '');
}

function createSteps(page) {
    const pressButton = (name) => page.getByRole('button', { name, exact: true }).last().click();
    return {
        pressButton,
        captureWhenShown: (...captureArguments) => captureWithText(page, ...captureArguments),
        async sendMessage(text) {
            await page.getByRole('textbox', { name: 'Message' }).fill(text);
            await pressButton('Send');
        },
    };
}

test('add-ons in the demo home', async ({ demoHome: home, app, page }) => {
    const { pressButton, captureWhenShown, sendMessage } = createSteps(page);
    await app.signIn(home.owner, home.getPath('add-ons'));
    for (const addOnId of ['energy-report', 'anomaly-watch', 'routine-finder']) {
        await home.sendRequest('runAddOn', { addOnId });
    }
    await captureWhenShown(/routines found/, 'store', ALL_SIZES);

    await pressButton(/^Energy report/);
    await captureWhenShown('Top consumers', 'energy-report', { ...ALL_SIZES, isFullLength: true });
    await pressButton('Manage Energy report');
    await captureWhenShown('Its access', 'manage', { isFullLength: true });
    await pressButton('Change');
    await captureWhenShown('Save access', 'change-scopes');
    await pressButton('Save access');
    await pressButton('Uninstall');
    await expect(page.getByRole('status')).toBeHidden();
    await captureWhenShown('Uninstall Energy report?', 'uninstall');
    await pressButton('Cancel');
    await pressButton(/^What it was sent/);
    await captureWhenShown(/^Today at/, 'log');
    await pressButton(/^Today at/);
    await captureWhenShown('"version"', 'log-payload');
    await pressButton('Done');

    await app.navigateTo(home.getPath('add-on/anomaly-watch'));
    await captureWhenShown(/usually/, 'anomaly-watch', ALL_SIZES);
    await app.navigateTo(home.getPath('add-on/routine-finder'));
    await captureWhenShown('Make it a rule', 'routine-finder', ALL_SIZES);
    await pressButton('Make it a rule');
    await captureWhenShown('Add condition', 'routine-editor');

    await app.navigateTo(home.getPath('add-on/history-archive'));
    await captureWhenShown('Daily files', 'archive', ALL_SIZES);
    await page.getByRole('button', { name: /\.csv/ }).first().click();
    await captureWhenShown(/device_id/, 'archive-file');

    await app.navigateTo(home.getPath('add-on/chat-control'));
    await captureWhenShown('What would you like?', 'chat-start');
    for (const text of ['set the bedroom to 21', 'is the front door locked?', 'unlock it', 'kitchen light off']) {
        await sendMessage(text);
    }
    await captureWhenShown('Which one do you mean?', 'chat', ALL_SIZES);
    await pressButton('All of them');
    await sendMessage('turn on the floor fan');
    await captureWhenShown('Turned off', 'chat-results');
    await pressButton(/^See what it got/);
    await captureWhenShown('"tokens"', 'chat-payload');
    await pressButton('Done');
    await pressButton('Manage Chat control');
    await pressButton(/^What it was sent/);
    await captureWhenShown('kept on this phone', 'chat-log');
});

test('add-ons in a new home', async ({ createHome, cleanupStack, app, page }) => {
    const { pressButton, captureWhenShown } = createSteps(page);
    const home = await createHome({ planTier: 'plus' });
    const zoneId = await home.addZone('Living room');
    await home.addDevice('socket', { name: 'TV socket', zoneId });
    await home.addDevice('thermostat', { name: 'Thermostat', zoneId });
    await home.addDevice('dimmer', { name: 'Reading lamp beside the big red armchair', zoneId });
    await loadDevCatalogue();
    await app.signIn(home.owner, home.getPath('add-ons'));
    await captureWhenShown('In the store', 'store-new');
    await pressButton(/^Energy report/);
    await captureWhenShown('It asks to see', 'details', ALL_SIZES);
    await pressButton('Choose access and install');
    await captureWhenShown('Choose what it may see', 'scopes-off');
    await page.getByRole('switch', { name: 'Energy' }).click();
    await captureWhenShown('Install with Energy only', 'scopes', ALL_SIZES);
    await page.getByRole('dialog').getByText('See exactly what it gets').click();
    await captureWhenShown('"version"', 'preview');
    await pressButton('Done');
    await pressButton('Install with Energy only');
    await expect(page.getByText('Still collecting history')).toBeVisible();
    await expect(page.getByRole('status')).toBeHidden();
    await captureWhenShown('Still collecting history', 'too-little-history');

    await installAddOn(home, 'history-archive', ['energy']);
    await app.navigateTo(home.getPath('add-on/history-archive'));
    await captureWhenShown('No days saved yet', 'archive-empty');

    const addOn = await startTestAddOn(getEmulatorAdmin().firestore);
    cleanupStack.add(addOn.dispose);
    addOn.createReply = ({ resources: [{ id }] }) => ({
        result: {
            kind: 'notes',
            notes: [
                {
                    title: 'Cheaper after 23:00',
                    text: 'This device runs mostly in the most expensive hours.',
                    resourceId: id,
                },
            ],
        },
    });
    await installAddOn(home, addOn.id, ['energy']);
    await waitUntil(() => getAddOnRecord(home, addOn.id)?.result);
    addOn.createReply = () => '<html>';
    await app.navigateTo(home.getPath('add-on', addOn.id));
    await pressButton('Update now');
    await captureWhenShown('Couldn’t update', 'third-party-failed');

    await home.gateway.stop();
    await installAddOn(home, 'anomaly-watch', ['energy']);
    await app.navigateTo(home.getPath('add-on/anomaly-watch'));
    await captureWhenShown('Nothing to show yet', 'offline');
});

// The real bridge multicasts, so it runs only in the network namespace of its own test.
test('Voice bridge', async ({ createHome, app, page }) => {
    const { pressButton, captureWhenShown } = createSteps(page);
    const home = await createHome({ hasVoiceBridgeStandIn: true });
    await blockAddOnDirectory(home, 'voice-bridge');
    const thermostat = await home.addDevice('thermostat', { name: 'Thermostat' });
    const lamp = await home.addDevice('dimmer', { name: 'Reading lamp beside the big red armchair' });
    const devices = [
        { resourceId: lamp.id, name: 'Light 1' },
        { resourceId: thermostat.id, name: 'Thermostat 2' },
    ];
    await loadDevCatalogue();
    await installAddOn(home, 'voice-bridge', ['climate', 'lighting']);
    await app.signIn(home.owner, home.getPath('add-on/voice-bridge'));

    await captureWhenShown('Starting the bridge', 'voice-bridge-starting');
    await home.sendRequest('setVoiceBridgeStatus', { state: 'failed' });
    await captureWhenShown('The bridge couldn’t start', 'voice-bridge-failed');
    const pairingCodes = { qr: 'MT:Y.K90AFN00KA0648G00', manual: '34970112332' };
    await home.sendRequest('setVoiceBridgeStatus', { state: 'running', devices, pairingCodes });
    await captureWhenShown('Pair your assistant', 'voice-bridge', { ...ALL_SIZES, isFullLength: true });
    await home.sendRequest('setVoiceBridgeStatus', { state: 'running', devices, pairingCodes: null });
    await captureWhenShown('Paired with your assistant', 'voice-bridge-paired');

    await waitUntil(() => getAddOnRecord(home, 'voice-bridge'));
    await home.sendRequest('logVoiceBridgeDeliveries');
    await app.navigateTo(home.getPath('add-on/voice-bridge/log'));
    await captureWhenShown('2 updates', 'voice-bridge-log');
    await pressButton(/2 updates/);
    await captureWhenShown('"sentAt"', 'voice-bridge-updates');
});

test('add-ons at two sites, and their rare states', async ({ createHome, localNetwork, cleanupStack, app, page }) => {
    const { pressButton, captureWhenShown } = createSteps(page);
    const home = await createHome({ planTier: 'plus' });
    await home.addDevice('socket', { name: 'TV socket' });
    await addSite({ home, localNetwork, cleanupStack }, { siteName: 'Shop', switchName: 'Window sign' });
    const addOn = await startTestAddOn(getEmulatorAdmin().firestore, { scopes: ['lighting'] });
    cleanupStack.add(addOn.dispose);
    addOn.createReply = ({ resources: [{ id: resourceId, category }] }) => ({
        result:
            category === 'socket'
                ? { kind: 'anomalies', checkedResourceCount: 1, anomalies: [] }
                : { kind: 'notes', notes: [{ title: 'On all night', text: 'Try a schedule.', resourceId }] },
    });
    await loadDevCatalogue();
    await blockAddOnDirectory(home, 'history-archive');
    await installAddOn(home, addOn.id, ['lighting']);
    await installAddOn(home, 'history-archive', ['energy']);
    await installAddOn(home, 'energy-report', []);

    await app.signIn(home.owner, home.getPath('add-on', addOn.id));
    await captureWhenShown('It compared the last 24 hours', 'no-anomalies');
    await page.getByRole('radio', { name: 'Shop' }).click();
    await captureWhenShown('Window sign', 'second-site');
    addOn.createReply = () => ({ result: { kind: 'routines', routines: [] } });
    await pressButton('Update now');
    await captureWhenShown('When you do the same thing', 'no-routines');
    addOn.createReply = () => ({ result: { kind: 'notes', notes: [] } });
    await pressButton('Update now');
    await captureWhenShown('Nothing to report', 'no-notes');

    await home.setFirebaseFault('refuse');
    await home.sendRequest('runAddOn', { addOnId: addOn.id });
    await home.sendRequest('runAddOn', { addOnId: addOn.id });
    await app.navigateTo(home.getPath('add-on', addOn.id, 'log'));
    await captureWhenShown(/2 attempts/, 'log-unconfirmed');
    await pressButton(/2 attempts/);
    await captureWhenShown('"version"', 'log-unconfirmed-payload');
    await pressButton('Done');

    for (const [subpath, text, name] of [
        ['add-on/history-archive', 'couldn’t save', 'archive-failed'],
        ['add-on/energy-report', 'so it gets no data', 'paused'],
        ['add-on/missing', 'Add-on not found', 'not-found'],
        ['add-ons', ': Couldn’t update', 'store-two-sites'],
    ]) {
        await app.navigateTo(home.getPath(subpath));
        await captureWhenShown(text, name);
    }
});

test('add-ons without a gateway', async ({ emptyHome: home, createAccount, createApp, app, page }) => {
    const { pressButton, captureWhenShown } = createSteps(page);
    await loadDevCatalogue();
    await installAddOn(home, 'energy-report', ['energy']);
    await app.signIn(home.owner, home.getPath('add-ons'));
    await pressButton(/^History archive/);
    await captureWhenShown('Needs a gateway', 'needs-gateway');
    await pressButton('Back');
    await installAddOn(home, 'chat-control', ['lighting']);
    await captureWhenShown('Add-on limit reached', 'limit');
    await pressButton(/^Energy report/);
    await captureWhenShown('No devices to work with', 'no-devices');
    await app.navigateTo(home.getPath('add-on/energy-report/log'));
    await captureWhenShown('Nothing sent yet', 'log-empty');

    const member = await createAccount({ displayName: 'Sam' });
    await home.addMember(member, { accessMode: 'all' });
    const memberApp = await createApp();
    await memberApp.signIn(member, home.getPath('add-ons'));
    const memberSteps = createSteps(memberApp.page);
    await memberSteps.captureWhenShown('Energy report', 'member');
    await memberSteps.pressButton(/^Energy report/);
    await memberSteps.captureWhenShown('Only the owner can install add-ons.', 'member-details');
});
