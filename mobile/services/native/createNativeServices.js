import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { MAX_NAME_LENGTH } from '@ingle/domain/fields';
import { modelName } from 'expo-device';
import { backgroundTasks } from './backgroundTasks';
import { biometrics } from './biometrics';
import { camera } from './camera';
import { DateTimePicker } from './DateTimePicker';
import { discovery } from './discovery';
import { createFirebaseClients } from './firebaseClients';
import { createPushService } from './pushService';
import { getRandomBytes } from './randomBytes';
import { secureStore } from './secureStore';
import { sharing } from './sharing';

/** Returns the phone's implementation of every service except `billing`. */
export function createNativeServices(firebaseConfig) {
    return {
        firebase: createFirebaseClients(firebaseConfig),
        // The name goes to the cloud, and the user-assigned device name often holds a person's name.
        phoneName: (modelName || 'Phone').slice(0, MAX_NAME_LENGTH),
        push: createPushService(),
        backgroundTasks,
        biometrics,
        camera,
        discovery,
        getRandomBytes,
        secureStore,
        sharing,
        DateTimePicker,
        SheetTextInput: BottomSheetTextInput,
    };
}
