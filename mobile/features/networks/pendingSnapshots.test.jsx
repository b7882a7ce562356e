import { fireEvent, screen } from '@testing-library/react-native';
import { OFFLINE_TIMEOUT_MS } from '../../services/links/gatewayLink';
import { renderApp } from '../../testing/renderApp';
import { addTestGateway } from '../../testing/testGateway';
import { createTestHome, runInAct } from '../../testing/testHome';
import { RELAY_CONNECT_MS } from '../../testing/testPhone';

const getButton = (name) => screen.getByRole('button', { name });
const pressButton = (name) => runInAct(() => fireEvent.press(getButton(name)));
const connectGateway = () => runInAct(() => {}, RELAY_CONNECT_MS);

describe('while only one of two hubs has sent a snapshot', () => {
    let home;
    let gateway;
    let pump;

    beforeEach(async () => {
        home = await createTestHome();
        await runInAct(home.getSession().ensureEmbeddedHub);
        gateway = await addTestGateway(home);
        pump = await runInAct(() => gateway.addSimulatedDevice('switch', { name: 'Pump' }));
        const actions = [{ resourceId: pump.id, capability: 'onOff', value: true }];
        await home.writeDocument('scenes', { id: 'watering', name: 'Watering', actions });
    });

    test.each([
        ['', 'Bring your home to life', 'Unassigned'],
        ['resources/PUMP_ID', 'This device isn’t here', 'Pump'],
        ['simulator/PUMP_DEVICE_ID', 'Nothing to simulate', 'Pump'],
        ['scene/watering', 'Missing device', 'Pump'],
        ['alerts', 'All quiet', 'All quiet'],
    ])('the screen at "%s" does not say "%s"', async (subpath, prematureText, loadedText) => {
        await renderApp(
            home,
            home.getPath(subpath.replace('PUMP_ID', pump.id).replace('PUMP_DEVICE_ID', pump.deviceId)),
        );
        expect(screen.queryByText(prematureText)).toBeNull();

        await connectGateway();

        expect(screen.getByText(loadedText)).toBeOnTheScreen();
    });

    test('a scene waits for its devices', async () => {
        await renderApp(home, home.getPath('scenes'));
        expect(getButton('Run Watering, Connecting…')).toBeOnTheScreen();

        await connectGateway();

        expect(getButton('Run Watering, 1 action')).toBeOnTheScreen();
    });

    test('the other hub can be removed only once its devices are known', async () => {
        await renderApp(home, home.getPath(`gateways/${gateway.hubId}`));
        await pressButton('Remove gateway');
        expect(getButton('Remove')).toBeDisabled();

        await connectGateway();

        expect(getButton('Remove')).toBeEnabled();
    });

    test('the wait ends when the other hub is offline', async () => {
        gateway.setReachable(false);
        await renderApp(home, home.getPath('scene/watering'));

        await runInAct(() => {}, OFFLINE_TIMEOUT_MS);

        expect(getButton('Save scene')).toBeOnTheScreen();
    });
});

test('an editor keeps its text when the network gains its first hub', async () => {
    const home = await createTestHome();
    await renderApp(home, home.getPath('scene/new'));
    fireEvent.changeText(screen.getByLabelText('Name'), 'Evening');

    await addTestGateway(home);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Evening');
});

test('a device cannot be removed while the scenes that may use it are unknown', async () => {
    const home = await createTestHome();
    const dimmer = await home.addDevice('dimmer');
    await home.restartWithoutSnapshots(/scenes/);
    await runInAct(() => home.cloud.setReachable(false));
    await renderApp(home, home.getPath(`resources/${dimmer.id}`));

    await pressButton('Device options');
    await pressButton('Remove device');

    expect(getButton('Remove')).toBeDisabled();
});

test('deleting the account warns of owned networks before their names have arrived', async () => {
    const home = await createTestHome();
    await home.restartWithoutSnapshots(/networks/);
    await renderApp(home, '/settings/account');

    await pressButton('Delete account');

    expect(screen.getByText(/^This also deletes any network that you own/)).toBeOnTheScreen();
});
