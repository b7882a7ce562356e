import { createNativeServices } from '@ingle/mobile/services/native/createNativeServices';
import Constants from 'expo-constants';
import { connectEmulators, EMULATOR_FIREBASE_CONFIG } from '../emulators/connectEmulators';
import { getDevPorts } from '../ports';

/** Returns the real native services, with Firebase pointed at the emulators on the machine that serves the bundle. */
export function createPhoneServices() {
    const [host, previewPort] = Constants.expoConfig.hostUri.split(':');
    const services = createNativeServices(EMULATOR_FIREBASE_CONFIG);
    connectEmulators(services.firebase, host, getDevPorts(Number(previewPort)));
    return services;
}
