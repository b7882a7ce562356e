import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import { getAuth } from 'firebase/auth';
import { initializeFirestore, memoryEagerGarbageCollector, memoryLocalCache, setLogLevel } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

/** Returns signed-out Firebase clients for `firebaseConfig`, `{ projectId, apiKey }`. */
export function connectFirebase(firebaseConfig) {
    // The SDK would print every failed reconnection for as long as the internet is down.
    setLogLevel('silent');
    const app = initializeApp(firebaseConfig, randomUUID());
    // The default cache keeps up to 40 MB of documents that no listener needs, such as delivered relay frames.
    const localCache = memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() });
    return {
        auth: getAuth(app),
        firestore: initializeFirestore(app, { localCache }),
        functions: getFunctions(app),
        close: () => deleteApp(app),
    };
}
