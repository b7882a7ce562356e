import { unavailableBilling } from './features/plans/unavailableBilling';
import { registerApp, registerMissingSettingsScreen } from './registerApp';
import { createNativeServices } from './services/native/createNativeServices';
import { parseFirebaseSettings } from './services/native/firebaseSettings';

// Expo inlines a variable only where it is written out in full.
const { firebaseConfig, missingNames } = parseFirebaseSettings({
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
});

if (missingNames.length > 0) {
    registerMissingSettingsScreen(missingNames);
} else {
    registerApp({ ...createNativeServices(firebaseConfig), billing: unavailableBilling });
}
