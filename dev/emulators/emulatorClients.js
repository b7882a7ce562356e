import { randomUUID } from 'node:crypto';
import { initializeApp as initializeAdminApp } from 'firebase-admin/app';
import { getAuth as getAdminAuth } from 'firebase-admin/auth';
import { getFirestore as getAdminFirestore } from 'firebase-admin/firestore';
import { deleteApp, initializeApp } from 'firebase/app';
import { getAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { retryClosedTransactions } from '../functions/retryClosedTransactions.js';
import { getDevPorts, LOOPBACK_HOST } from '../ports.js';
import { connectNodeClients, EMULATOR_FIREBASE_CONFIG, EMULATOR_PROJECT_ID } from './connectEmulators.js';

/** Returns signed-out client SDK instances for Node. Call `close()`, or they keep the process alive. */
export function createEmulatorClient(ports = getDevPorts()) {
    const app = initializeApp(EMULATOR_FIREBASE_CONFIG, randomUUID());
    const firebase = { auth: getAuth(app), firestore: getFirestore(app), functions: getFunctions(app) };
    connectNodeClients(firebase, ports);
    return { ...firebase, close: () => deleteApp(app) };
}

/** Returns the environment variables that point the Admin SDK at the emulators. */
export function getEmulatorEnvironment(ports = getDevPorts()) {
    return {
        GCLOUD_PROJECT: EMULATOR_PROJECT_ID,
        FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
        FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
        // Without this, Google's auth library probes a cloud metadata address.
        METADATA_SERVER_DETECTION: 'none',
    };
}

function createEmulatorAdmin() {
    Object.assign(process.env, getEmulatorEnvironment());
    const app = initializeAdminApp({ projectId: EMULATOR_PROJECT_ID }, 'emulatorAdmin');
    const firestore = getAdminFirestore(app);
    retryClosedTransactions(firestore);
    return { auth: getAdminAuth(app), firestore };
}

let emulatorAdmin;

/** Returns the Admin SDK's `{ auth, firestore }`, which bypass the security rules. */
export function getEmulatorAdmin() {
    emulatorAdmin ??= createEmulatorAdmin();
    return emulatorAdmin;
}
