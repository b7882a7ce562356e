import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderApp } from '../../testing/renderApp';
import { createTestHome, runInAct } from '../../testing/testHome';
import { createTestPhone, TEST_LOGIN } from '../../testing/testPhone';

async function createSignedOutHome() {
    const home = await createTestHome();
    await runInAct(home.services.sessionManager.signOut);
    return home;
}

async function submitLogin({ email, password }, buttonName = 'Sign in') {
    fireEvent.changeText(await screen.findByLabelText('E-mail'), email);
    fireEvent.changeText(screen.getByLabelText('Password'), password);
    await runInAct(() => fireEvent.press(screen.getByRole('button', { name: buttonName })));
}

test('accepts an e-mail address with capitals and a trailing space', async () => {
    await renderApp(await createSignedOutHome());

    await submitLogin({ ...TEST_LOGIN, email: 'Alex@Example.com ' });

    expect(await screen.findByText('Networks')).toBeOnTheScreen();
});

test('shows a wrong password inline', async () => {
    await renderApp(await createSignedOutHome());

    await submitLogin({ ...TEST_LOGIN, password: 'another password' });

    expect(await screen.findByText('That e-mail and password don’t match.')).toBeOnTheScreen();
});

test('offers a retry with the typed values when Firebase is unreachable', async () => {
    const home = await createSignedOutHome();
    await renderApp(home);
    home.cloud.setReachable(false);
    await submitLogin(TEST_LOGIN);

    home.cloud.setReachable(true);
    fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('Networks')).toBeOnTheScreen();
});

test('opens a deep link after sign-in', async () => {
    const home = await createSignedOutHome();
    await renderApp(home, home.getPath('settings'));

    await submitLogin(TEST_LOGIN);

    expect(await screen.findByText('Network settings')).toBeOnTheScreen();
});

test('stores the developer flag at sign-up', async () => {
    const phone = await createTestPhone();
    await renderApp(phone);
    fireEvent.press(await screen.findByRole('radio', { name: 'Create account' }));
    fireEvent.changeText(screen.getByLabelText('Your name'), 'Alex');
    fireEvent.press(screen.getByRole('switch'));

    await submitLogin(TEST_LOGIN, 'Create account');

    await screen.findByText('Networks');
    expect(phone.getAccount().store.getState().profile).toMatchObject({ displayName: 'Alex', isDeveloper: true });
});

test('does not return to the last screen after a sign-out', async () => {
    const home = await createTestHome();
    await renderApp(home, home.getPath('settings'));
    await runInAct(home.services.sessionManager.signOut);

    await submitLogin(TEST_LOGIN);

    expect(await screen.findByRole('heading', { name: 'Networks' })).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
});

test('offers a retry when a screen throws', async () => {
    const phone = await createTestPhone();
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    phone.services.SignInShortcuts = () => {
        throw new Error('render failed');
    };
    await renderApp(phone, '/sign-in');
    await screen.findByText('Something went wrong');
    consoleError.mockRestore();

    delete phone.services.SignInShortcuts;
    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
});
