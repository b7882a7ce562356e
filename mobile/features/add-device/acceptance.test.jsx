import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../testing/renderApp';
import { createTestHome, runInAct } from '../../testing/testHome';
import { createTestPhone, TEST_LOGIN } from '../../testing/testPhone';

async function pressButton(name) {
    const button = await screen.findByRole('button', { name });
    await runInAct(() => fireEvent.press(button));
}

test('acceptance 1: a new account creates "Home" and is listed as its owner', async () => {
    const phone = await createTestPhone();
    await phone.services.sessionManager.signUp({ ...TEST_LOGIN, displayName: 'Alex', isDeveloper: false });
    await renderApp(phone);
    await screen.findByText('Start with a network');

    await pressButton('Create network');
    fireEvent.changeText(await screen.findByLabelText('Network name'), 'Home');
    await pressButton('Create');

    expect(await screen.findByRole('button', { name: /Home/ })).toHaveTextContent(/Owner/);
});

test('acceptance 2: a simulated dimmer appears in Unassigned with a level control', async () => {
    const home = await createTestHome();
    await renderApp(home, home.getPath('add-device'));

    await pressButton(/Simulated device/);
    await pressButton(/Dimmer/);
    await pressButton('Add device');

    expect(await screen.findByRole('heading', { name: 'Unassigned' })).toBeOnTheScreen();
    await pressButton(/^Dimmer/);
    expect(await screen.findByRole('slider', { name: 'Brightness' })).toBeOnTheScreen();
});

test('acceptance 3: setting the level to 40% shows 40% on the tile', async () => {
    const home = await createTestHome();
    const dimmer = await home.addDevice('dimmer', { name: 'Dimmer' });
    await home.sendRequest('executeCommand', { resourceId: dimmer.id, capability: 'level', value: 50 });
    await renderApp(home, home.getPath('zones/unassigned'));
    await pressButton(/^Dimmer/);

    const slider = await screen.findByRole('slider', { name: 'Brightness' });
    await runInAct(() => fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } }));
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /^Dimmer.*40%/ })).toBeOnTheScreen();
});
