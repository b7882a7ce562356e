import { IngleError } from '@ingle/domain/errors';
import { createDocumentsFake } from './documentsFake';
import { createFunctionsFake } from './functionsFake';

/**
 * Stands in for `createCloud`; the end-to-end tests cover the real one against the emulators.
 * A test edits documents directly, adds or replaces entries of `functions`, and cuts the internet with `setReachable`.
 */
export function createCloudFake() {
    const documents = createDocumentsFake();
    const functions = createFunctionsFake(documents);
    const loginsByEmail = new Map();
    const authListeners = new Set();
    let user = null;

    function assertReachable() {
        if (!documents.isReachable()) {
            throw new IngleError('CLOUD_UNREACHABLE', 'the cloud fake has isReachable=false');
        }
    }

    function setUser(nextUser) {
        user = nextUser && { ...nextUser, authTimeSeconds: Math.floor(Date.now() / 1000) };
        authListeners.forEach((listener) => listener());
    }

    async function signIn({ email, password }) {
        assertReachable();
        const login = loginsByEmail.get(email);
        if (login?.password !== password) {
            throw new IngleError('WRONG_CREDENTIALS', `password does not match email=${email}`);
        }
        setUser({ userId: login.userId, email });
    }

    return {
        ...documents,
        functions,
        signIn,
        getUser: () => user,
        getAuthTimeSeconds: async () => user.authTimeSeconds,
        sendPasswordReset: async () => assertReachable(),
        signOut: async () => setUser(null),

        subscribeToAuth(listener) {
            authListeners.add(listener);
            Promise.resolve().then(listener);
            return () => authListeners.delete(listener);
        },

        async signUp({ email, password }) {
            assertReachable();
            if (loginsByEmail.has(email)) {
                throw new IngleError('EMAIL_IN_USE', `email=${email} already has a login`);
            }
            loginsByEmail.set(email, { userId: `user${loginsByEmail.size + 1}`, password });
            await signIn({ email, password });
        },

        async callFunction(name, data) {
            assertReachable();
            return functions[name](data, user);
        },

        async commitWrites(writes) {
            assertReachable();
            for (const { path, data, isMerge } of writes) {
                (isMerge ? documents.updateDocument : documents.setDocument)(path, data);
            }
        },

        async openRelayTransport() {
            throw new IngleError('CLOUD_UNREACHABLE', 'the cloud fake has no relay');
        },
    };
}
