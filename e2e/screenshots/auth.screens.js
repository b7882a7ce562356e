import { captureScreen } from '../support/captureScreen.js';
import { expect, test } from '../support/test.js';

test('sign-in, sign-up and password reset', async ({ app, page, owner }) => {
    const emailField = page.getByRole('textbox', { name: 'E-mail' });
    await page.goto('/');
    await expect(emailField).toBeVisible();
    await captureScreen(page, 'auth-sign-in', { hasAllSizes: true });

    await emailField.fill(owner.email);
    await page.getByRole('textbox', { name: 'Password' }).fill('not the password');
    await page.getByRole('button', { name: 'Sign in', exact: true }).click();
    await expect(page.getByText('That e-mail and password don’t match.')).toBeVisible();
    await captureScreen(page, 'auth-wrong-password');

    app.setFirebaseFault('refuse');
    await page.getByRole('button', { name: 'Sign in', exact: true }).click();
    await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
    await captureScreen(page, 'auth-retry');
    app.setFirebaseFault(null);

    await page.getByRole('button', { name: 'Forgot password?' }).click();
    await expect(page.getByRole('button', { name: 'Send link' })).toBeVisible();
    await captureScreen(page, 'auth-reset-password');
    await page.getByRole('button', { name: 'Send link' }).click();
    await expect(page.getByText('Check your inbox')).toBeVisible();
    await captureScreen(page, 'auth-reset-sent');

    await page.getByRole('button', { name: 'Back to sign in' }).click();
    await page.getByRole('radio', { name: 'Create account' }).click();
    await captureScreen(page, 'auth-sign-up', { hasAllSizes: true });
    await emailField.fill('alex@');
    await page.getByRole('textbox', { name: 'Password' }).fill('short');
    await page.getByRole('button', { name: 'Create account' }).click();
    await expect(page.getByText('Enter a name.')).toBeVisible();
    await captureScreen(page, 'auth-sign-up-errors');

    await app.navigateTo('/no-such-page');
    await expect(page.getByText('There’s nothing here')).toBeVisible();
    await captureScreen(page, 'auth-not-found');
});
