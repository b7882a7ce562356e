import { IngleError } from '@ingle/domain/errors';
import { waitForReconnections } from '../startup.js';

/** Owns the gateway's cloud session, and loads the Firebase SDK only when the first one starts. */
export function createCloudConnection({ connectFirebase, logger }) {
    const reconnections = waitForReconnections();
    let currentSession = Promise.resolve(null);

    function replaceSession(startNextSession) {
        currentSession = currentSession
            .then((session) => session?.stop())
            .then(startNextSession)
            .catch((error) => logger.error({ err: error }, 'Cloud session failed to start or stop'));
        return currentSession;
    }

    async function startSession(options) {
        await reconnections;
        const { startCloudSession } = await import('./cloudSession.js');
        return startCloudSession({ ...options, firebase: await connectFirebase(), logger });
    }

    return {
        /** Replaces the current session. `options` are those of `startCloudSession`. */
        connect: (options) => replaceSession(() => startSession(options)),
        disconnect: () => replaceSession(() => null),

        async callFunction(name, data) {
            const session = await currentSession;
            if (!session) {
                throw new IngleError('CLOUD_UNREACHABLE', `cannot call ${name}: the gateway has no cloud session`);
            }
            return session.callFunction(name, data);
        },
    };
}
