import { randomUUID } from 'node:crypto';
import { callFunction } from '@ingle/protocol/cloud/callFunction';
import { createUserWithEmailAndPassword } from 'firebase/auth';
import { createEmulatorClient } from './emulatorClients.js';

/** Signs up a user as the app does, and returns the signed-in account. Call `close()` when done. */
export async function createAccount({
    email = `${randomUUID()}@example.com`,
    password = 'test-password',
    displayName = 'Alex',
    isDeveloper = true,
} = {}) {
    const { close, ...firebase } = createEmulatorClient();
    const { user } = await createUserWithEmailAndPassword(firebase.auth, email, password);
    await callFunction(firebase.functions, 'createUserProfile', { displayName, isDeveloper });
    return {
        userId: user.uid,
        email,
        password,
        displayName,
        ...firebase,
        callFunction: (name, data) => callFunction(firebase.functions, name, data),
        close,
    };
}
