import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import { getAuth } from 'firebase/auth';
import { getFirestore, setLogLevel } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

/** Returns signed-out Firebase clients for `firebaseConfig`, `{ projectId, apiKey }`. */
export function connectFirebase(firebaseConfig) {
    // The SDK would print every failed reconnection for as long as the internet is down.
    setLogLevel('silent');
    const app = initializeApp(firebaseConfig, randomUUID());
    return {
        auth: getAuth(app),
        firestore: getFirestore(app),
        functions: getFunctions(app),
        close: () => deleteApp(app),
    };
}
