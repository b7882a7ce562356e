import { randomBytes } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { addNetworkStateListener } from 'expo-network';
import { AppState, TextInput } from 'react-native';
import { createBackgroundTasksFake } from '../../dev/app/createBackgroundTasksFake';
import { createBiometricsFake } from '../../dev/app/createBiometricsFake';
import { createCameraFake } from '../../dev/app/createCameraFake';
import { createPushFake } from '../../dev/app/createPushFake';
import { unavailableBilling } from '../features/plans/unavailableBilling';
import { createAppServices } from '../services/createAppServices';
import { RELAY_DELAY_MS } from '../services/links/gatewayLink';
import { createCloudFake } from './cloudFake';
import { createDiscoveryFake } from './discoveryFake';

export const TEST_LOGIN = { email: 'alex@example.com', password: 'a long password' };

/** Long enough to connect over the relay, which sends each frame from a timer. */
export const RELAY_CONNECT_MS = RELAY_DELAY_MS + 50;

// A Monday noon, so that no result depends on when the tests run.
const START_TIME_MS = Date.parse('2027-01-11T12:00:00Z');

function createSecureStoreFake() {
    const values = new Map();
    return {
        values,
        getItem: async (key) => values.get(key) ?? null,
        setItem: async (key, value) => values.set(key, value),
        deleteItem: async (key) => values.delete(key),
    };
}

/** Runs the timers that fall due within `durationMs`, and every promise that is ready. */
export function advanceTime(durationMs = 0) {
    return jest.advanceTimersByTimeAsync(durationMs);
}

export function installFakeTimers() {
    jest.useFakeTimers({ now: START_TIME_MS, doNotFake: ['nextTick', 'queueMicrotask'] });
}

/** Reports an `AppState` such as 'background' to the listeners added since the last `createTestPhone`. */
export function emitAppState(appState) {
    AppState.addEventListener.mock.calls.forEach(
        ([eventName, listener]) => eventName === 'change' && listener(appState),
    );
}

/** Reports a change of the phone's network, such as `{ type: 'CELLULAR' }`. */
export function emitNetworkState(networkState) {
    addNetworkStateListener.mock.lastCall[0](networkState);
}

/** Returns a signed-out phone with empty storage, on fake timers. Its `services` hold the real data layer. */
export async function createTestPhone() {
    installFakeTimers();
    AppState.addEventListener.mockClear();
    await AsyncStorage.clear();
    const cloud = createCloudFake();
    const entryServices = {
        phoneName: 'Test phone',
        getRandomBytes: (byteCount) => Uint8Array.from(randomBytes(byteCount)),
        secureStore: createSecureStoreFake(),
        discovery: createDiscoveryFake(),
        backgroundTasks: createBackgroundTasksFake(),
        biometrics: createBiometricsFake(),
        camera: createCameraFake(),
        push: createPushFake(),
        billing: unavailableBilling,
        sharing: { shareText: jest.fn(), shareFile: jest.fn() },
        DateTimePicker: () => null,
        SheetTextInput: TextInput,
    };

    const phone = {
        cloud,
        services: createAppServices(entryServices, cloud),
        getAccount: () => phone.services.sessionManager.store.getState().account,

        /** Starts the data layer afresh on the same storage. Render again afterwards. */
        async restartApp(runWhileStopped) {
            await phone.services.sessionManager.stop();
            await runWhileStopped?.();
            phone.services = createAppServices(entryServices, cloud);
            await phone.services.sessionManager.start();
        },
    };
    await phone.services.sessionManager.start();
    return phone;
}
