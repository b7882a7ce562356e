import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../testing/renderScreen';
import { addTestGateway } from '../../testing/testGateway';
import { createTestHome, runInAct } from '../../testing/testHome';
import { RELAY_CONNECT_MS } from '../../testing/testPhone';
import { MoveDevicesBanner } from './MoveDevicesBanner';

const pressMove = () => runInAct(() => fireEvent.press(screen.getByText('Move them to the gateway')), 100);

test('an interrupted move can be repeated, and leaves each device on the gateway once', async () => {
    const home = await createTestHome();
    const dimmer = await home.addDevice('dimmer');
    const gateway = await addTestGateway(home);
    await renderScreen(home, <MoveDevicesBanner />);
    await runInAct(() => home.cloud.setReachable(false), RELAY_CONNECT_MS);
    await pressMove();
    expect(screen.getByText(/Can’t reach Ingle/)).toBeOnTheScreen();

    await runInAct(() => home.cloud.setReachable(true));
    await pressMove();

    expect(home.getSession().items.listItems('resources')).toMatchObject([{ id: dimmer.id, hubId: gateway.hubId }]);
    expect(home.getSession().store.getState().documents.hubs).toMatchObject([{ kind: 'gateway' }]);
});
