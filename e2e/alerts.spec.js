import { expect, test } from './support/test.js';

test.use({ appOptions: { pushPermission: 'granted' } });

async function listNotificationBodies(app) {
    return (await app.getPushMessages()).map(({ body }) => body);
}

test('a low battery sends a notification that opens the device', async ({ home, app, page }) => {
    const lock = await home.addDevice('lock', { name: 'Front door' });
    await app.signIn(home.owner, home.getPath());
    await expect(page.getByRole('button', { name: /^Unassigned/ })).toBeVisible();

    await home.setValue(lock.id, 'battery', 12);

    await expect
        .poll(() => listNotificationBodies(app))
        .toEqual(['Front door dropped to 12%. Replace its battery soon.']);
    await app.callFake('push', 'openMessage', 0);
    await expect(page.getByRole('heading', { name: 'Front door' })).toBeVisible();
});

test('the background task notifies a remote member only about granted devices', async ({
    home,
    createAccount,
    createApp,
}) => {
    const lock = await home.addDevice('lock', { name: 'Front door' });
    const smokeAlarm = await home.addDevice('smokeAlarm');
    const member = await createAccount();
    await home.addMember(member, { accessMode: 'resources', resourceIds: [lock.id] });
    const memberApp = await createApp({ isAway: true, pushPermission: 'granted' });
    await memberApp.signIn(member);
    await expect(memberApp.page.getByText('Remote', { exact: true })).toBeVisible();
    await home.setValue(smokeAlarm.id, 'alarm', true);
    await home.setValue(lock.id, 'battery', 9);

    await memberApp.callFake('backgroundTasks', 'runRegisteredTasks');

    await expect
        .poll(() => listNotificationBodies(memberApp))
        .toEqual(['Front door dropped to 9%. Replace its battery soon.']);
});
