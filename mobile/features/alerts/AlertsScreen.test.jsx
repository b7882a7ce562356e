import { SECOND_MS } from '@ingle/domain/durations';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../testing/renderApp';
import { createTestHome, runInAct } from '../../testing/testHome';

async function pressButton(name) {
    const button = await screen.findByRole('button', { name });
    await runInAct(() => fireEvent.press(button), SECOND_MS);
}

test('opening the bell lists the unread alert and clears the count', async () => {
    const home = await createTestHome();
    const sensor = await home.addDevice('leakSensor', { name: 'Sink' });
    await home.setValue(sensor.id, 'alarm', true);
    await renderApp(home, home.getPath());

    await pressButton('Alerts, 1 unread');
    expect(await screen.findByText('Reported by Sink.')).toBeOnTheScreen();
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Alerts' })).toBeOnTheScreen();
});

test('offers the system settings after the permission prompt is denied', async () => {
    const home = await createTestHome();
    home.services.push.setPromptAnswer('denied');
    await renderApp(home, home.getPath('alerts'));

    await pressButton('Turn on notifications');

    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test('a notification that launches the app opens its screen', async () => {
    const home = await createTestHome();
    await home.services.push.send(home.userId, 'Title', 'Body', { path: home.getPath('alerts') });
    home.services.push.openMessage(0);

    await renderApp(home);

    expect(await screen.findByText('All quiet')).toBeOnTheScreen();
});
