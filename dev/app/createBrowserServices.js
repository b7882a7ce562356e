import { unavailableBilling } from '@ingle/mobile/features/plans/unavailableBilling';
import { createFirebaseClients } from '@ingle/mobile/services/native/firebaseClients';
import { getRandomBytes } from '@ingle/mobile/services/native/randomBytes';
import { router } from 'expo-router';
import { browserLocalPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { TextInput } from 'react-native';
import { connectEmulators, EMULATOR_FIREBASE_CONFIG } from '../emulators/connectEmulators';
import { getDevPorts } from '../ports';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserSecureStore } from './browserSecureStore';
import { browserSharing } from './browserSharing';
import { CrashingComponent } from './CrashingComponent';
import { createBackgroundTasksFake } from './createBackgroundTasksFake';
import { createBiometricsFake } from './createBiometricsFake';
import { createBrowserDiscovery } from './createBrowserDiscovery';
import { createCameraFake } from './createCameraFake';
import { createPushFake } from './createPushFake';

/**
 * Returns stand-ins for the services that need a phone. A test may set `globalThis.inglePreviewOptions` before the
 * page loads, and controls the stand-ins through `globalThis.inglePreview`, which also works in the browser's console.
 */
export function createBrowserServices() {
    const { hostname, port } = globalThis.location;
    const devPorts = getDevPorts(Number(port));
    const {
        emulatorPorts = devPorts,
        discoveryPort = devPorts.discovery,
        phoneName = 'Browser preview',
        pushPermission,
        cameraPermission,
        hasProductionBilling,
        hasRenderFailure,
    } = globalThis.inglePreviewOptions ?? {};

    // Stands in for `lineBreakStrategyIOS="push-out"`, which avoids a single word on a paragraph's last line.
    globalThis.document.body.style.textWrapStyle = 'pretty';

    const firebase = createFirebaseClients(EMULATOR_FIREBASE_CONFIG, browserLocalPersistence);
    connectEmulators(firebase, hostname, emulatorPorts);

    const fakes = {
        backgroundTasks: createBackgroundTasksFake(),
        biometrics: createBiometricsFake(),
        camera: createCameraFake(cameraPermission),
        push: createPushFake(pushPermission),
    };
    globalThis.inglePreview = {
        ...fakes,
        router,
        async signIn({ email, password }) {
            await signInWithEmailAndPassword(firebase.auth, email, password);
        },
    };

    return {
        ...fakes,
        firebase,
        getRandomBytes,
        phoneName,
        discovery: createBrowserDiscovery(`http://${hostname}:${discoveryPort}`),
        secureStore: browserSecureStore,
        sharing: browserSharing,
        DateTimePicker: BrowserDateTimePicker,
        SheetTextInput: TextInput,
        ...(hasProductionBilling && { billing: unavailableBilling }),
        ...(hasRenderFailure && { SignInShortcuts: CrashingComponent }),
    };
}
