import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderApp } from '../../testing/renderApp';
import { addTestGateway } from '../../testing/testGateway';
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
    expect(await screen.findByRole('adjustable', { name: 'Brightness' })).toBeOnTheScreen();
});

test('acceptance 3: setting the level to 40% shows 40% on the tile', async () => {
    const home = await createTestHome();
    const dimmer = await home.addDevice('dimmer', { name: 'Dimmer' });
    await home.sendRequest('executeCommand', { resourceId: dimmer.id, capability: 'level', value: 50 });
    await renderApp(home, home.getPath('zones/unassigned'));
    await pressButton(/^Dimmer/);

    const slider = await screen.findByRole('adjustable', { name: 'Brightness' });
    await runInAct(() => fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } }));
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /^Dimmer.*40%/ })).toBeOnTheScreen();
});

test('the simulator drains a battery, presses a button and cuts the connection', async () => {
    const home = await createTestHome();
    const remote = await home.addDevice('remote');
    await renderApp(home, home.getPath(`simulator/${remote.deviceId}`));

    await pressButton('Drain the battery');
    await pressButton('Button 2 held');
    await runInAct(() => fireEvent.press(screen.getByRole('switch', { name: /Online/ })));

    expect(home.getResource(remote.id)).toMatchObject({
        online: false,
        state: { battery: { percent: 10 }, button: { event: '2:hold' } },
    });
});

test('a time zone typed as a city reaches the hub', async () => {
    const home = await createTestHome();
    await home.addDevice('dimmer');
    await renderApp(home, home.getPath(`gateways/${home.hubId}`));

    await pressButton(/^Time zone/);
    fireEvent.changeText(await screen.findByLabelText('City or time zone'), 'new york');
    await pressButton('Save');

    expect(home.getSession().items.getItem('hubStatus', home.hubId).timeZone).toBe('America/New_York');
});

test('a notification of another network opens that network, and Back leads to its home', async () => {
    const home = await createTestHome();
    const cabinId = await runInAct(() => home.getAccount().createNetwork('Cabin'));
    await renderApp(home, home.getPath('settings'));

    await home.services.push.send(home.userId, 'Title', 'Body', { path: `/networks/${cabinId}/settings` });
    await runInAct(() => home.services.push.openMessage(0));

    expect(await screen.findByRole('button', { name: /^Name/ })).toHaveTextContent(/Cabin/);
    await pressButton('Back');
    expect(await screen.findByRole('button', { name: 'Cabin, networks and settings' })).toBeOnTheScreen();
});

test('a renamed network shows its new name', async () => {
    const home = await createTestHome();
    await renderApp(home, home.getPath('settings'));

    await pressButton(/^Name/);
    fireEvent.changeText(await screen.findByLabelText('Network name'), ' Lake  cabin ');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /^Name/ })).toHaveTextContent(/Lake cabin/);
});

test('removing a hub takes its devices out of scenes', async () => {
    const home = await createTestHome();
    const dimmer = await home.addDevice('dimmer');
    await home.writeDocument('scenes', {
        name: 'Evening',
        actions: [{ resourceId: dimmer.id, capability: 'onOff', value: true }],
    });
    await renderApp(home, home.getPath(`gateways/${home.hubId}`));

    await pressButton('Remove phone and its devices');
    await screen.findByText('Its devices are removed from this network and 1 scene.');
    await pressButton('Remove');

    expect(home.getSession().store.getState().documents).toMatchObject({ hubs: [], scenes: [{ actions: [] }] });
});

test('a second gateway is asked for its site name when the hubs arrive after its discovery', async () => {
    const home = await createTestHome();
    await addTestGateway(home);
    await home.restartWithoutSnapshots(/hubs/);
    home.services.discovery.addService({ id: 'hub2', role: 'gateway', isPaired: false, host: 'gateway', port: 7420 });
    await renderApp(home, home.getPath('add-device/gateway'));
    expect(screen.queryByText('Ingle gateway')).toBeNull();

    await runInAct(() => home.cloud.withholdSnapshots(null));
    await pressButton(/^Ingle gateway/);

    expect(await screen.findByLabelText('Site name')).toBeOnTheScreen();
});

test('a link that is opened while its network is loading leads to its screen', async () => {
    const home = await createTestHome();
    await home.restartWithoutSnapshots(/zones/);
    await renderApp(home);
    await pressButton(/Home/);

    await runInAct(() => router.push(home.getPath('alerts')));
    await runInAct(() => home.cloud.withholdSnapshots(null));

    expect(await screen.findByRole('heading', { name: 'Alerts' })).toBeOnTheScreen();
});

test('a typed gateway address survives the loss of the internet', async () => {
    const home = await createTestHome();
    await renderApp(home, home.getPath('add-device/gateway'));
    await pressButton('Enter an address instead');
    fireEvent.changeText(screen.getByLabelText('Address'), '192.0.2');

    await runInAct(() => home.cloud.setReachable(false));

    expect(screen.getByLabelText('Address')).toHaveDisplayValue('192.0.2');
});
