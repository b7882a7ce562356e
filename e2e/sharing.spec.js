import { expectText, fillField, pressButton } from './steps/networkSteps.js';
import { chooseAccessLevel } from './steps/sharingSteps.js';
import { expect, test } from './support/test.js';

const LINK_PATHS = [
    { pathName: 'the local network', isRemote: false, linkLabel: 'Local' },
    { pathName: 'the relay', isRemote: true, linkLabel: 'Remote' },
];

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

        await pressButton(page, 'Invite someone');
        await chooseAccessLevel(page, 'Front door', 'Control');
        await pressButton(page, 'Create invite');
        const code = await page.getByText(/^[0-9A-Z]{4} [0-9A-Z]{4} [0-9A-Z]{4}$/).textContent();
        await fillField(memberPage, 'Invite code', code.toLowerCase());
        await pressButton(memberPage, 'Join');

        await expectText(memberPage, 'Front door');
        await expectText(memberPage, linkLabel);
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
        await expectText(page, linkLabel);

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

    await pressButton(page, /Sam/);
    await chooseAccessLevel(page, 'Front door', 'View');
    await pressButton(page, 'Save access');
    await expect.poll(() => memberClient.getItem('resources', lock.id).canControl).toBe(false);

    await pressButton(page, /Sam.*view only/);
    await pressButton(page, 'Remove from Home');
    await pressButton(page, 'Remove');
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
    await expectText(page, 'Local');
    await app.navigateTo(home.getPath('members'));
    await home.setFirebaseFault('refuse');

    await home.owner.callFunction('removeMember', { networkId: home.networkId, userId: member.userId });
    await pressButton(page, 'Block Sam');

    await expect(page.getByText('Sam is blocked')).toBeVisible();
    expect(await memberClient.closed).toMatchObject({ code: 'ACCESS_REVOKED' });
});

test('a member joins by scanning the QR code, and leaves again', async ({ emptyHome, app, page, createAccount }) => {
    const { code } = await emptyHome.owner.callFunction('createInvite', { networkId: emptyHome.networkId });
    await app.signIn(await createAccount(), '/join');

    await pressButton(page, 'Scan QR code');
    await page.getByText('No camera in the preview').waitFor();
    await app.callFake('camera', 'scanCode', `ingle://join?code=${code}`);
    await page.getByRole('tab', { name: 'Members' }).click();
    await pressButton(page, 'Leave Home');
    await pressButton(page, 'Leave');

    await expect(page.getByRole('heading', { name: 'Networks', exact: true })).toBeVisible();
    await expect(page.getByRole('button', { name: /^Home/ })).toHaveCount(0);
});
