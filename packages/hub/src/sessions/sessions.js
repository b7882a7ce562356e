import { getGrantState } from '@ingle/domain/access';
import { IngleError } from '@ingle/domain/errors';
import isEqual from 'fast-deep-equal';
import { createRequestRouter } from './requestRouter.js';
import { createSubscription } from './subscription.js';
import { createViewer } from './viewer.js';

// Each event on the relay is a billed Firestore write.
const REMOTE_SYNC_INTERVAL_MS = 1000;

/** The open sessions of phones. A change to a member's grant reaches their sessions at once. */
export function createSessions(context) {
    const { admission, collections, registry, settings, clock, events } = context;
    const routeRequest = createRequestRouter(context);
    const openSessions = new Set();

    function removeSession(session) {
        session.cancelGrantTimer?.();
        session.subscription?.discardChanges();
        return openSessions.delete(session);
    }

    function endSession(session, errorCode) {
        if (removeSession(session)) {
            session.close(errorCode);
        }
    }

    /** Brings a session in line with its member's current grant, or ends it. */
    function refreshSession(session) {
        const { publicKey, viewer } = session;
        const membership = admission.findMembership(publicKey);
        if (!membership) {
            endSession(session, 'ACCESS_REVOKED');
            return;
        }
        const grantState = getGrantState(membership, {
            timeMs: clock.getWallTimeMs(),
            timeZone: settings.getTimeZone(),
            isClockConfirmed: settings.isClockConfirmed(),
        });
        if (isEqual(membership, viewer?.membership) && isEqual(grantState, viewer?.grantState)) {
            return;
        }
        session.viewer = createViewer({ registry, membership, grantState, publicKey });
        session.cancelGrantTimer?.();
        session.cancelGrantTimer = clock.startWallTimer(grantState.nextChangeAt, () => refreshSession(session));
        session.subscription?.sendSnapshot();
    }

    function refreshAccess() {
        openSessions.forEach(refreshSession);
    }

    /** Moving a resource can move it into or out of a zone grant, which affects every collection. */
    function refreshVisibility(device) {
        const resources = registry.listDeviceResources(device.id);
        for (const { viewer, subscription } of openSessions) {
            const isVisibilityChanged = (resource) =>
                (viewer.getAccess(resource) !== 'none') !== subscription.hasSentItem('resources', resource.id);
            if (subscription && !viewer.hasFullAccess && resources.some(isVisibilityChanged)) {
                subscription.sendSnapshot();
            }
        }
    }

    function subscribeSession(session) {
        session.subscription ??= createSubscription({
            collections,
            clock,
            getViewer: () => session.viewer,
            sendEvent: session.sendEvent,
            minIntervalMs: session.isRemote ? REMOTE_SYNC_INTERVAL_MS : 0,
        });
        session.subscription.sendSnapshot();
    }

    async function handleRequest(session, method, params) {
        if (openSessions.has(session)) {
            refreshSession(session);
        }
        if (!openSessions.has(session)) {
            throw new IngleError('ACCESS_REVOKED', `method=${method} was requested on a closed session`);
        }
        if (method === 'subscribe') {
            subscribeSession(session);
            return null;
        }
        const result = await routeRequest(method, params, session.viewer);
        session.subscription?.flushChanges();
        return result;
    }

    events.on('replicaChanged', refreshAccess);
    events.on('settingsChanged', refreshAccess);
    events.on('clockStepped', refreshAccess);
    events.on('clockReferenceChanged', refreshAccess);
    events.on('deviceSaved', refreshVisibility);

    return {
        refreshAccess,

        /** `sendEvent` and the caller of `handleRequest` get live objects, and must serialize them at once. */
        openSession({ publicKey, isRemote = false, sendEvent, close }) {
            if (!admission.findMembership(publicKey)) {
                throw new IngleError('UNKNOWN_KEY', 'publicKey belongs to no active membership');
            }
            const session = { publicKey, isRemote, sendEvent, close };
            openSessions.add(session);
            refreshSession(session);
            events.emit('sessionOpened', session.viewer);
            return {
                handleRequest: (method, params) => handleRequest(session, method, params),
                close: () => removeSession(session),
            };
        },

        /** Sends the item again to every session that may see it. */
        markChanged(collection, id) {
            for (const { subscription } of openSessions) {
                subscription?.markChanged(collection, id);
            }
        },

        endAllSessions(errorCode) {
            openSessions.forEach((session) => endSession(session, errorCode));
        },
    };
}
