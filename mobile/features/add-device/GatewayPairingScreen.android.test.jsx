import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { pressAndroidBack } from '../../testing/androidBack';
import { renderApp } from '../../testing/renderApp';
import { createTestHome, runInAct } from '../../testing/testHome';

beforeEach(async () => {
    const home = await createTestHome();
    home.services.discovery.addService({ id: 'hub1', role: 'gateway', isPaired: false, host: 'gateway', port: 7420 });
    await renderApp(home, home.getPath('add-device/gateway'));
    fireEvent.press(await screen.findByText('Ingle gateway'));
});

test('Android back returns to the previous step', async () => {
    await pressAndroidBack();

    expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
});

test('Android back on a covering screen leaves the step as it is', async () => {
    await runInAct(() => router.push('/settings'));

    await pressAndroidBack();

    expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
});

test.each([
    ['returning to the previous step', pressAndroidBack],
    ['leaving the screen', () => runInAct(router.back)],
])('%s asks about typed text', async (_title, leaveStep) => {
    fireEvent.changeText(screen.getByLabelText('Pairing code'), 'ABCD');

    await leaveStep();

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
