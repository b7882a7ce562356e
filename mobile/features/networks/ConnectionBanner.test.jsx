import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { OFFLINE_TIMEOUT_MS } from '../../services/links/gatewayLink';
import { renderScreen } from '../../testing/renderScreen';
import { addTestGateway } from '../../testing/testGateway';
import { createTestHome, runInAct } from '../../testing/testHome';
import { emitNetworkState, RELAY_CONNECT_MS } from '../../testing/testPhone';
import { ConnectionBanner } from './ConnectionBanner';

async function renderConnectedBanner() {
    const home = await createTestHome();
    const gateway = await addTestGateway(home);
    await runInAct(home.getSession().open, RELAY_CONNECT_MS);
    await renderScreen(home, <ConnectionBanner />);
    return { home, gateway };
}

test('shows nothing while gateway and cloud are reachable', async () => {
    await renderConnectedBanner();

    expect(screen.queryByText(/./)).toBeNull();
});

test('gives the age of the state when the gateway is offline', async () => {
    const { gateway } = await renderConnectedBanner();

    await runInAct(() => gateway.setReachable(false), OFFLINE_TIMEOUT_MS);

    expect(screen.getByText('Can’t reach Home')).toBeOnTheScreen();
    expect(screen.getByText(/^Showing how it was .* at \d\d:\d\d$/)).toBeOnTheScreen();
});

test('says how to stay on Wi-Fi only on Android', async () => {
    const { gateway } = await renderConnectedBanner();
    await runInAct(() => gateway.setReachable(false), OFFLINE_TIMEOUT_MS);

    await runInAct(() => emitNetworkState({ type: 'CELLULAR' }));

    expect(screen.queryAllByText(/Turn off mobile data/)).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});

test('says that editing is paused when only the cloud is unreachable', async () => {
    const { home } = await renderConnectedBanner();

    await runInAct(() => home.cloud.setReachable(false));

    expect(screen.getByText(/editing is paused/)).toBeOnTheScreen();
});

test('offers the system settings when local-network permission is denied', async () => {
    const { home } = await renderConnectedBanner();

    await runInAct(() => home.services.discovery.setPermissionDenied(true));

    expect(screen.getByText('Open settings')).toBeOnTheScreen();
});
