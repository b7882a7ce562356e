const STATES_BY_PREFERENCE = ['local', 'remote', 'connecting', 'offline'];

/** `errorCode` says why a link is offline, where that is known. */
export const INITIAL_LINK_STATUS = { state: 'connecting', errorCode: null, lastSeenAt: null, hasSnapshot: false };

export function isConnected({ state }) {
    return state === 'local' || state === 'remote';
}

/** Both codes arrive inside the Noise session, so only the gateway itself can have sent them. */
export function isKeyRefusal(errorCode) {
    return errorCode === 'UNKNOWN_KEY' || errorCode === 'ACCESS_REVOKED';
}

/** Whether the hub's first snapshot may still arrive. Until it does, an item that is missing may yet exist. */
function isAwaitingSnapshot({ state, hasSnapshot }) {
    return !hasSnapshot && state !== 'offline';
}

/**
 * Returns the status of one hub's link from a network session's state or, without `hubId`, that of the best link.
 * `hasSnapshot` and `isLoading` are then true if they are for any hub. A network with no hub has nothing to reach or
 * wait for, so it counts as local.
 */
export function selectLinkStatus({ links, documents }, hubId) {
    if (!documents.hubs) {
        return { ...INITIAL_LINK_STATUS, isLoading: true, hasHub: true };
    }
    const statuses = documents.hubs
        .filter(({ id }) => !hubId || id === hubId)
        .map(({ id }) => links[id] ?? INITIAL_LINK_STATUS);
    if (statuses.length === 0) {
        const state = hubId ? 'offline' : 'local';
        return { ...INITIAL_LINK_STATUS, state, hasSnapshot: !hubId, isLoading: false, hasHub: false };
    }
    const getRank = ({ state }) => STATES_BY_PREFERENCE.indexOf(state);
    const [bestStatus] = statuses.sort((first, second) => getRank(first) - getRank(second));
    return {
        ...bestStatus,
        hasSnapshot: statuses.some(({ hasSnapshot }) => hasSnapshot),
        isLoading: statuses.some(isAwaitingSnapshot),
        hasHub: true,
    };
}
