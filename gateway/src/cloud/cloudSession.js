import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { HOUR_MS, SECOND_MS } from '@ingle/domain/durations';
import { IngleError } from '@ingle/domain/errors';
import { getBackoffDelayMs } from '@ingle/protocol/backoff';
import { callFunction } from '@ingle/protocol/cloud/callFunction';
import { signInWithCustomToken } from 'firebase/auth';
import { waitForPendingWrites } from 'firebase/firestore';
import { startListeners } from './listeners.js';

const REFRESH_INTERVAL_MS = HOUR_MS;
const FLUSH_TIMEOUT_MS = SECOND_MS;
// The owner's app registers a gateway just after pairing it, and waits for it to connect.
const REGISTRATION_POLL_COUNT = 60;
const REGISTRATION_POLL_INTERVAL_MS = 500;

function getRetryDelayMs(failureCount, isAwaitingRegistration) {
    const shouldPoll = isAwaitingRegistration && failureCount <= REGISTRATION_POLL_COUNT;
    return shouldPoll ? REGISTRATION_POLL_INTERVAL_MS : getBackoffDelayMs(failureCount);
}

/** Signs in as the hub, retrying until it succeeds, then starts the listeners and confirms the hub's clock hourly. */
export function startCloudSession({ firebase, identity, hub, logger, onRemoved, ...listenerCallbacks }) {
    const { auth, firestore, functions } = firebase;
    const { networkId, hubId, secret } = identity;
    let serverClockOffsetMs;
    let failureCount = 0;
    let pendingAttempt;
    let attemptTimer;
    let stopListeners;
    let isStopped = false;

    async function signIn() {
        const { token, serverTimeMs } = await callFunction(functions, 'createHubToken', { networkId, hubId, secret });
        serverClockOffsetMs = serverTimeMs - performance.now();
        if (!auth.currentUser) {
            await signInWithCustomToken(auth, token);
        }
    }

    function getServerTimeMs() {
        return performance.now() + serverClockOffsetMs;
    }

    function handleSignedIn() {
        failureCount = 0;
        attemptTimer = setTimeout(attemptSignIn, REFRESH_INTERVAL_MS);
        hub.confirmClock(getServerTimeMs());
        const options = { firestore, networkId, hubId, replica: hub.replica, getServerTimeMs, logger };
        // Removal makes the rules deny the listeners; createHubToken then reads the tombstone and answers HUB_REMOVED.
        stopListeners ??= startListeners({ ...options, ...listenerCallbacks, onPermissionDenied: attemptSignIn });
    }

    function handleSignInError(error) {
        // After a reset, the tombstone of the earlier pairing stays until the app registers the gateway again.
        const isAwaitingRegistration = identity.pairingStatus === 'provisional' && !auth.currentUser;
        if (error.code === 'HUB_REMOVED' && !isAwaitingRegistration) {
            onRemoved();
            return;
        }
        failureCount += 1;
        attemptTimer = setTimeout(attemptSignIn, getRetryDelayMs(failureCount, isAwaitingRegistration));
        const level = failureCount === 1 ? 'warn' : 'debug';
        logger[level]({ errorCode: error.code }, 'Cloud sign-in failed and will be retried');
    }

    function attemptSignIn() {
        clearTimeout(attemptTimer);
        pendingAttempt ??= signIn()
            .then(
                () => !isStopped && handleSignedIn(),
                (error) => !isStopped && handleSignInError(error),
            )
            .finally(() => (pendingAttempt = undefined));
        return pendingAttempt;
    }

    attemptSignIn();

    return {
        async callFunction(name, data) {
            if (!auth.currentUser) {
                await attemptSignIn();
            }
            if (!auth.currentUser) {
                throw new IngleError('CLOUD_UNREACHABLE', `cannot call ${name}: the gateway is not signed in`);
            }
            return callFunction(functions, name, { ...data, networkId, hubId });
        },

        async stop() {
            isStopped = true;
            clearTimeout(attemptTimer);
            stopListeners?.();
            // The pending writes tell remote phones that their sessions have ended.
            await Promise.race([waitForPendingWrites(firestore), waitForTimeout(FLUSH_TIMEOUT_MS)]);
            await firebase.close();
        },
    };
}
