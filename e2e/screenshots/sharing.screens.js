import { formatCode } from '@ingle/domain/codes';
import { DAY_MS } from '@ingle/domain/durations';
import { getEmulatorAdmin } from '../../dev/emulators/emulatorClients.js';
import { expectText, fillField, pressButton } from '../steps/networkSteps.js';
import { chooseAccessLevel } from '../steps/sharingSteps.js';
import { captureScreen } from '../support/captureScreen.js';
import { test } from '../support/test.js';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondel';

async function addHallway(home) {
    const hallwayId = await home.addZone('Hallway', { icon: 'door' });
    const livingRoomId = await home.addZone('Living room', { icon: 'sofa' });
    const lock = await home.addDevice('lock', { name: 'Front door', zoneId: hallwayId });
    await home.addDevice('dimmer', { name: 'Hall light', zoneId: hallwayId });
    const sensor = await home.addDevice('roomSensor', { name: 'Room sensor', zoneId: livingRoomId });
    await home.addDevice('socket', { name: 'TV socket', zoneId: livingRoomId });
    return { lock, sensor, livingRoomId };
}

test('members and access', async ({ createHome, createAccount, app, page }) => {
    const home = await createHome({ planTier: 'plus' });
    const { lock, sensor, livingRoomId } = await addHallway(home);
    await app.signIn(home.owner, home.getPath('members'));
    await page.getByText('Share only what you choose').waitFor();
    await captureScreen(page, 'members-empty');

    const dogWalker = await createAccount({ displayName: 'Dog walker' });
    await home.addMember(dogWalker, { resourceIds: [lock.id, sensor.id], canControl: true, viewOnlyIds: [sensor.id] });
    await home.addMember(await createAccount({ displayName: 'Guest' }), {
        accessMode: 'zones',
        zoneIds: [livingRoomId],
    });
    await home.addMember(await createAccount({ displayName: LONG_NAME }), {
        accessMode: 'all',
        canControl: true,
        accessExpiresAt: Date.now() + 3 * DAY_MS,
    });
    const grant = { resourceIds: [lock.id], canControl: true };
    await home.owner.callFunction('createInvite', { networkId: home.networkId, label: 'Cleaner', grant });
    await page.getByText('Cleaner').waitFor();
    await captureScreen(page, 'members-list', { hasAllSizes: true });

    await pressButton(page, /Dog walker/);
    await captureScreen(page, 'members-access-devices', { hasAllSizes: true });
    await page.getByRole('radio', { name: 'Zones' }).click();
    await chooseAccessLevel(page, 'Hallway', 'Control');
    await captureScreen(page, 'members-access-zones');
    await page.getByRole('radio', { name: 'Everything' }).click();
    await page.getByRole('radio', { name: /^Control everything/ }).click();
    await chooseAccessLevel(page, 'Front door', 'View');
    await captureScreen(page, 'members-access-everything');
    await page.getByRole('radio', { name: 'Devices', exact: true }).click();
    await pressButton(page, /^Any time/);
    await page.getByRole('switch', { name: 'Only at set hours' }).click();
    await pressButton(page, /^Last day/);
    await page.getByRole('dialog', { name: 'Choose a date' }).waitFor();
    await captureScreen(page, 'members-date-picker');
    await app.fillPicker(new Date(Date.now() + 14 * DAY_MS).toISOString().slice(0, 10));
    await captureScreen(page, 'members-access-hours');
    await page.mouse.click(195, 20);
    await page.getByRole('button', { name: 'Keep editing' }).waitFor();
    await captureScreen(page, 'members-discard');
    await pressButton(page, 'Keep editing');
    await pressButton(page, 'Remove from Home');
    await captureScreen(page, 'members-remove');
    await pressButton(page, 'Cancel');

    await home.setFirebaseFault('refuse');
    await pressButton(page, 'Save access');
    await page.getByRole('button', { name: 'Block Dog walker' }).waitFor();
    await captureScreen(page, 'members-not-received');
    await pressButton(page, 'Block Dog walker');
    await page.getByText('Dog walker is blocked').waitFor();
    await captureScreen(page, 'members-blocked');

    await app.setFirebaseFault('refuse');
    await page.reload();
    await pressButton(page, /Guest/);
    await page.getByRole('button', { name: 'Block on the gateway' }).waitFor();
    await captureScreen(page, 'members-access-stale');
    await pressButton(page, 'Block on the gateway');
    await captureScreen(page, 'members-block');
});

test('invites', async ({ demoHome, app, page }) => {
    await app.signIn(demoHome.owner, demoHome.getPath('members'));
    await pressButton(page, 'Invite someone');
    await page.getByRole('textbox', { name: /Who is it for/ }).fill('Cleaner');
    await page.getByRole('textbox', { name: 'Search devices' }).waitFor();
    await captureScreen(page, 'members-invite-new');
    await fillField(page, 'Search devices', 'piano');
    await expectText(page, 'No device has that name.');
    await captureScreen(page, 'members-invite-no-match');
    await fillField(page, 'Search devices', 'front');
    await chooseAccessLevel(page, 'Front door', 'Control');
    await pressButton(page, 'Create invite');
    await page.getByRole('img', { name: 'Invite QR code' }).waitFor();
    await captureScreen(page, 'members-invite-code', { hasAllSizes: true });
    await pressButton(page, 'Change');
    await captureScreen(page, 'members-invite-change');
    await pressButton(page, 'Save invite');
    await pressButton(page, 'Cancel invite');
    await captureScreen(page, 'members-invite-cancel');
});

test("joining and a member's own view", async ({ home, createAccount, app, page }) => {
    const { lock } = await addHallway(home);
    const grant = { resourceIds: [lock.id], canControl: true, accessExpiresAt: Date.now() + 14 * DAY_MS };
    const { code } = await home.owner.callFunction('createInvite', { networkId: home.networkId, grant });
    await app.signIn(await createAccount({ displayName: 'Dog walker' }), '/join');
    await page.getByText('Got an invite?').waitFor();
    await captureScreen(page, 'join', { hasAllSizes: true });
    await pressButton(page, 'Scan QR code');
    await captureScreen(page, 'join-scan');
    await app.callFake('camera', 'scanCode', 'https://example.com/menu');
    await expectText(page, 'That QR code isn’t an Ingle invite.');
    await captureScreen(page, 'join-wrong-qr-code');
    await page.getByRole('textbox', { name: 'Invite code' }).fill('7k4m 9qxd 2htw');
    await pressButton(page, 'Join');
    await page.getByText(/We don’t know that code/).waitFor();
    await captureScreen(page, 'join-unknown-code');
    await pressButton(page, 'Back');
    await app.callFake('camera', 'setPermission', 'denied');
    await app.navigateTo(`/join?code=${code}`);
    await page.getByText('Ingle can’t use the camera').waitFor();
    await captureScreen(page, 'join-link-camera-denied');

    await pressButton(page, 'Join');
    await page.getByRole('tab', { name: 'Members' }).click();
    await page.getByText('You’ve joined Home.').waitFor({ state: 'hidden' });
    await captureScreen(page, 'members-own-access');
    await pressButton(page, 'Leave Home');
    await captureScreen(page, 'members-leave');
});

test('used, expired and revoked invites', async ({ createHome, createAccount, app, page }) => {
    const { owner, networkId } = await createHome({ planTier: 'plus' });
    const member = await createAccount();
    const invalidatorsByState = {
        used: (code) => member.callFunction('redeemInvite', { code }),
        expired: (code) =>
            getEmulatorAdmin()
                .firestore.doc(`invites/${code}`)
                .update({ expiresAt: new Date(0) }),
        cancelled: (code) => owner.callFunction('revokeInvite', { networkId, code }),
    };
    await app.signIn(await createAccount(), '/join');

    for (const [state, invalidateInvite] of Object.entries(invalidatorsByState)) {
        const { code } = await owner.callFunction('createInvite', { networkId });
        await invalidateInvite(code);
        await fillField(page, 'Invite code', formatCode(code));
        await pressButton(page, 'Join');
        await expectText(page, new RegExp(state));
        await captureScreen(page, `join-${state}-code`);
    }
});

test('members without a gateway', async ({ emptyHome, app, page }) => {
    await app.signIn(emptyHome.owner, emptyHome.getPath('members'));
    await page.getByText('Sharing needs a gateway').waitFor();
    await captureScreen(page, 'members-no-gateway');
});

test('plans', async ({ home, createAccount, app, page }) => {
    await addHallway(home);
    await home.addMember(await createAccount({ displayName: 'Sam' }), { accessMode: 'all', canControl: true });
    await home.owner.callFunction('createInvite', { networkId: home.networkId });
    await app.signIn(home.owner, home.getPath('members'));
    await page.getByText('Member limit reached').waitFor();
    await captureScreen(page, 'members-limit');
    await pressButton(page, 'See plans');
    await page.getByText('Compare plans').waitFor();
    await captureScreen(page, 'plan', { isFullLength: true, hasAllSizes: true });
});

test('plans in a build with no store', async ({ emptyHome, createApp }) => {
    const app = await createApp({ hasProductionBilling: true });
    await app.signIn(emptyHome.owner, emptyHome.getPath('plan'));
    await expectText(app.page, 'Purchases aren’t available yet');
    await captureScreen(app.page, 'plan-purchases-unavailable', { isFullLength: true });
});
