import { chooseAccessLevel } from './chooseAccessLevel.js';
import { expect, test } from './support/test.js';

const LINK_PATHS = [
    { pathName: 'the local network', isRemote: false, linkLabel: 'Local' },
    { pathName: 'the relay', isRemote: true, linkLabel: 'Remote' },
];

function getVisibleText(page, text) {
    return page.getByText(text, { exact: true }).filter({ visible: true });
}

for (const { pathName, isRemote, linkLabel } of LINK_PATHS) {
    test(`acceptance 5: a member invited to the front door sees only that lock, over ${pathName}`, async ({
        home,
        app,
        page,
        createAccount,
        createApp,
    }) => {
        const zoneId = await home.addZone('Hallway');
        const lock = await home.addDevice('lock', { name: 'Front door', zoneId });
        await home.addDevice('dimmer', { name: 'Hall light', zoneId });
        const member = await createAccount({ displayName: 'Dog walker' });
        const memberApp = await createApp({ isAway: isRemote });
        const memberPage = memberApp.page;
        await Promise.all([app.signIn(home.owner, home.getPath('members')), memberApp.signIn(member, '/join')]);

        await page.getByRole('button', { name: 'Invite someone' }).click();
        await chooseAccessLevel(page, 'Front door', 'Control');
        await page.getByRole('button', { name: 'Create invite' }).click();
        const code = await page.getByText(/^[0-9A-Z]{4} [0-9A-Z]{4} [0-9A-Z]{4}$/).textContent();
        await memberPage.getByRole('textbox', { name: 'Invite code' }).fill(code.toLowerCase());
        await memberPage.getByRole('button', { name: 'Join', exact: true }).click();

        await expect(getVisibleText(memberPage, 'Front door')).toBeVisible();
        await expect(getVisibleText(memberPage, linkLabel)).toBeVisible();
        await expect(memberPage.getByText(/Hall light|Hallway/)).toHaveCount(0);
        await expect(page.getByRole('img', { name: 'Invite QR code' })).toBeHidden();
        const memberClient = await home.connectAccount(member, { isRemote });
        expect(memberClient.getItems('resources')).toMatchObject([{ id: lock.id, canControl: true }]);
    });

    test(`acceptance 6: a view-only member cannot unlock, even with a forced command, over ${pathName}`, async ({
        home,
        createAccount,
        createApp,
    }) => {
        const lock = await home.addDevice('lock', { name: 'Front door' });
        const member = await createAccount({ displayName: 'Guest' });
        await home.addMember(member, { accessMode: 'all', canControl: false });
        const memberClient = await home.connectAccount(member, { isRemote });
        const { page, signIn, navigateTo } = await createApp({ isAway: isRemote });
        await signIn(member, home.getPath());
        await expect(getVisibleText(page, linkLabel)).toBeVisible();

        await navigateTo(home.getPath(`resources/${lock.id}`));
        const result = await memberClient.executeCommand({ resourceId: lock.id, capability: 'lock', value: false });

        await expect(page.getByText('You can see this device but not control it.')).toBeVisible();
        await expect(page.getByRole('button', { name: 'Slide to unlock' })).toBeDisabled();
        expect(result).toMatchObject({ status: 'failed', errorCode: 'PERMISSION_DENIED' });
        expect(memberClient.getItem('resources', lock.id).state.lock.locked).toBe(true);
    });
}

test("an access change and a removal each reach the member's open session", async ({
    home,
    app,
    page,
    createAccount,
}) => {
    const lock = await home.addDevice('lock', { name: 'Front door' });
    const member = await createAccount({ displayName: 'Sam' });
    await home.addMember(member, { resourceIds: [lock.id], canControl: true });
    const memberClient = await home.connectAccount(member);
    await app.signIn(home.owner, home.getPath('members'));

    await page.getByRole('button', { name: /Sam/ }).click();
    await chooseAccessLevel(page, 'Front door', 'View');
    await page.getByRole('button', { name: 'Save access' }).click();
    await expect.poll(() => memberClient.getItem('resources', lock.id).canControl).toBe(false);

    await page.getByRole('button', { name: /Sam.*view only/ }).click();
    await page.getByRole('button', { name: 'Remove from Home' }).click();
    await page.getByRole('button', { name: 'Remove', exact: true }).click();
    expect(await memberClient.closed).toMatchObject({ code: 'ACCESS_REVOKED' });
});

test('the owner blocks a removed member while the gateway has no internet', async ({
    home,
    app,
    page,
    createAccount,
}) => {
    const member = await createAccount({ displayName: 'Sam' });
    await home.addMember(member, { accessMode: 'all' });
    const memberClient = await home.connectAccount(member);
    await app.signIn(home.owner);
    await expect(getVisibleText(page, 'Local')).toBeVisible();
    await app.navigateTo(home.getPath('members'));
    await home.setFirebaseFault('refuse');

    await home.owner.callFunction('removeMember', { networkId: home.networkId, userId: member.userId });
    await page.getByRole('button', { name: 'Block Sam' }).click();

    await expect(page.getByText('Sam is blocked')).toBeVisible();
    expect(await memberClient.closed).toMatchObject({ code: 'ACCESS_REVOKED' });
});

test('a member joins by scanning the QR code, and leaves again', async ({ emptyHome, app, page, createAccount }) => {
    const { code } = await emptyHome.owner.callFunction('createInvite', { networkId: emptyHome.networkId });
    await app.signIn(await createAccount(), '/join');

    await page.getByRole('button', { name: 'Scan QR code' }).click();
    await page.getByText('No camera in the preview').waitFor();
    await app.callFake('camera', 'scanCode', `ingle://join?code=${code}`);
    await page.getByRole('tab', { name: 'Members' }).click();
    await page.getByRole('button', { name: 'Leave Home' }).click();
    await page.getByRole('button', { name: 'Leave', exact: true }).click();

    await expect(page.getByRole('heading', { name: 'Networks', exact: true })).toBeVisible();
    await expect(page.getByRole('button', { name: /^Home/ })).toHaveCount(0);
});
