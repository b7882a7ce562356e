import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { LOOPBACK_HOST } from '../ports.js';

// The `demo-` prefix keeps the Firebase CLI and SDKs from contacting a real project.
export const EMULATOR_PROJECT_ID = 'demo-ingle';
export const EMULATOR_FIREBASE_CONFIG = { projectId: EMULATOR_PROJECT_ID, apiKey: 'demo-api-key' };

/** Points newly created Firebase clients at the emulators on `host`, at `ports.auth`, `.firestore` and `.functions`. */
export function connectEmulators({ auth, firestore, functions }, host, ports) {
    connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
    connectFirestoreEmulator(firestore, host, ports.firestore);
    connectFunctionsEmulator(functions, host, ports.functions);
}

/** The same for clients on Node, which reach Firestore through grpcProxy.js. */
export function connectNodeClients(firebase, ports) {
    connectEmulators(firebase, LOOPBACK_HOST, { ...ports, firestore: ports.firestoreGrpc });
}
