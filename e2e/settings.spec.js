import { signInWithEmailAndPassword } from 'firebase/auth';
import { getEmulatorAdmin } from '../dev/emulators/emulatorClients.js';
import { registerPhone } from '../dev/emulators/networks.js';
import { fillField, pressButton, selectRadio } from './steps/networkSteps.js';
import { expect, test } from './support/test.js';

async function readProfile({ userId }) {
    return (await getEmulatorAdmin().firestore.doc(`users/${userId}`).get()).data();
}

test('saves the unit, the unlock check and a notification toggle', async ({ owner, app, page }) => {
    await app.signIn(owner, '/settings');

    await selectRadio(page, '°F');
    await page.getByRole('switch', { name: 'Check it’s me to unlock' }).click();
    await pressButton(page, 'Notifications');
    await page.getByRole('switch', { name: 'Low battery' }).click();

    await expect
        .poll(async () => (await readProfile(owner)).preferences)
        .toEqual({ temperatureUnit: 'F', requiresBiometricUnlock: true, notifications: { lowBattery: false } });
});

test('a removed phone cannot register again, and the phone that removed it stays signed in', async ({
    emptyHome,
    owner,
    app,
    page,
}) => {
    await registerPhone(owner, emptyHome.networkId, 'Lost Pixel');
    await app.signIn(owner, '/settings/phones');

    await pressButton(page, 'Remove Lost Pixel');
    await page.getByLabel('Your password').fill(owner.password);
    await pressButton(page, 'Remove phone');

    await expect(page.getByText(/Lost Pixel/)).toHaveCount(0);
    await expect(registerPhone(owner, emptyHome.networkId)).rejects.toMatchObject({ code: 'SESSION_REVOKED' });
    await app.navigateTo('/settings/account');
    await pressButton(page, /^Name/);
    await fillField(page, 'Name', 'Robin');
    await pressButton(page, 'Save');
    await expect.poll(async () => (await readProfile(owner)).displayName).toBe('Robin');
});

test('changes the password only after the current one is entered', async ({ owner, app, page }) => {
    await app.signIn(owner, '/settings/account');
    await pressButton(page, 'Change password');
    await page.getByLabel('New password').fill('a new password');

    await page.getByLabel('Current password').fill('wrong password');
    await pressButton(page, 'Save password');
    await expect(page.getByText('That isn’t your password.')).toBeVisible();
    await page.getByLabel('Current password').fill(owner.password);
    await pressButton(page, 'Save password');

    await expect(page.getByLabel('Current password')).toBeHidden();
    const { user } = await signInWithEmailAndPassword(owner.auth, owner.email, 'a new password');
    expect(user.uid).toBe(owner.userId);
});

test('deleting the account names its networks first, and then signs out', async ({ emptyHome, app, page }) => {
    await app.signIn(emptyHome.owner, '/settings/account');
    await pressButton(page, 'Delete account');
    const dialog = page.getByRole('dialog', { name: 'Delete your account?' });
    await expect(dialog).toContainText('This also deletes Home for every member');

    await dialog.getByLabel('Your password').fill(emptyHome.owner.password);
    await pressButton(dialog, 'Delete account');

    await expect(page).toHaveURL(/sign-in/);
    expect(await readProfile(emptyHome.owner)).toBeUndefined();
});
