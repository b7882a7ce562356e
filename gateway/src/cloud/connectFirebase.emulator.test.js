import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { doc, getDoc, getDocFromCache } from 'firebase/firestore';
import { createAccount } from '../../../dev/emulators/accounts.js';
import { connectNodeClients, EMULATOR_FIREBASE_CONFIG } from '../../../dev/emulators/connectEmulators.js';
import { getDevPorts } from '../../../dev/ports.js';
import { connectFirebase } from './connectFirebase.js';

test('keeps no document in memory once its listener has stopped', async (t) => {
    const account = await createAccount();
    const firebase = connectFirebase(EMULATOR_FIREBASE_CONFIG);
    t.after(() => Promise.all([account.close(), firebase.close()]));
    connectNodeClients(firebase, getDevPorts());
    await signInWithEmailAndPassword(firebase.auth, account.email, account.password);
    const reference = doc(firebase.firestore, 'users', account.userId);

    await getDoc(reference);

    await assert.rejects(getDocFromCache(reference), { code: 'unavailable' });
});
