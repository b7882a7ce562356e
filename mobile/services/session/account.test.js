import { createTestHome, runInAct } from '../../testing/testHome';
import { emitAppState, emitNetworkState } from '../../testing/testPhone';
import { STALE_TIMEOUT_MS } from './networkList';

const getCloudState = (home) => home.getAccount().store.getState().cloudState;

test('marks the cloud stale within 4 s when Wi-Fi loses its internet', async () => {
    const home = await createTestHome();
    home.cloud.stallConnection();

    await runInAct(() => emitNetworkState({ type: 'WIFI', isInternetReachable: false }), STALE_TIMEOUT_MS);

    expect(getCloudState(home)).toBe('stale');
});

test('marks the cloud stale within 4 s of resuming without internet', async () => {
    const home = await createTestHome();
    emitAppState('background');
    home.cloud.stallConnection();

    await runInAct(() => emitAppState('active'), STALE_TIMEOUT_MS);

    expect(getCloudState(home)).toBe('stale');
});

test('never marks the cloud stale when the phone wrongly reports no internet', async () => {
    const home = await createTestHome();
    const cloudStates = new Set();
    home.getAccount().store.subscribe(({ cloudState }) => cloudStates.add(cloudState));

    await runInAct(() => emitNetworkState({ type: 'WIFI', isInternetReachable: false }), STALE_TIMEOUT_MS);

    expect([...cloudStates]).toEqual(['live']);
});

test('keeps discovery running when Android repeats an unchanged network state', async () => {
    const home = await createTestHome();
    home.getAccount().connectivity.retainDiscovery();
    const browse = jest.spyOn(home.services.discovery, 'browse');

    emitNetworkState({ type: 'WIFI', isInternetReachable: true });

    expect(browse).not.toHaveBeenCalled();
});
