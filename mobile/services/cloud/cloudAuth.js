import { SECOND_MS } from '@ingle/domain/durations';
import { IngleError } from '@ingle/domain/errors';
import {
    createUserWithEmailAndPassword,
    onIdTokenChanged,
    sendPasswordResetEmail,
    signInWithEmailAndPassword,
    signOut,
} from 'firebase/auth';
import { applyTimeout } from '../scheduling';

// The SDK's own timeout is 60 s on a phone.
const AUTH_TIMEOUT_MS = 15 * SECOND_MS;

const ERROR_CODES_BY_AUTH_CODE = {
    'auth/email-already-in-use': 'EMAIL_IN_USE',
    'auth/invalid-credential': 'WRONG_CREDENTIALS',
    'auth/invalid-email': 'INVALID_EMAIL',
    'auth/password-does-not-meet-requirements': 'WEAK_PASSWORD',
    'auth/too-many-requests': 'TOO_MANY_SIGN_IN_ATTEMPTS',
    'auth/user-disabled': 'ACCOUNT_DISABLED',
    'auth/user-not-found': 'WRONG_CREDENTIALS',
    'auth/weak-password': 'WEAK_PASSWORD',
    'auth/wrong-password': 'WRONG_CREDENTIALS',
};

/** Awaits a call of the Auth SDK, and converts its failure to an IngleError. */
export async function awaitAuthCall(promise) {
    try {
        await applyTimeout(promise, AUTH_TIMEOUT_MS, 'CLOUD_UNREACHABLE');
    } catch (error) {
        throw new IngleError(ERROR_CODES_BY_AUTH_CODE[error.code] ?? 'CLOUD_UNREACHABLE', error.message);
    }
}

export function createCloudAuth(auth) {
    return {
        /** `listener` is called once Auth has initialized, and on each sign-in, sign-out and token refresh. */
        subscribeToAuth: (listener) => onIdTokenChanged(auth, listener),
        getUser: () => auth.currentUser && { userId: auth.currentUser.uid, email: auth.currentUser.email },
        getAuthTimeSeconds: async () => Number((await auth.currentUser.getIdTokenResult()).claims.auth_time),
        signIn: ({ email, password }) => awaitAuthCall(signInWithEmailAndPassword(auth, email, password)),
        signUp: ({ email, password }) => awaitAuthCall(createUserWithEmailAndPassword(auth, email, password)),
        sendPasswordReset: (email) => awaitAuthCall(sendPasswordResetEmail(auth, email)),
        signOut: () => signOut(auth),
    };
}
