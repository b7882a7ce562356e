const REPLICA_COLLECTIONS_BY_CAUSE_TYPE = {
    member: 'memberships',
    scene: 'scenes',
    rule: 'rules',
    addOn: 'installations',
};

export function isOwnCause(cause, viewer) {
    return cause.type === 'member' && cause.id === viewer.userId;
}

/**
 * Returns `{ type, id?, name? }`: the cause with the current name of its member, scene, rule or thermostat.
 * A member with a partial grant learns only the type of a cause that is not their own.
 */
export function getVisibleCause({ replica, registry }, cause, viewer) {
    const { type, id } = cause;
    if (id === undefined || !(viewer.hasFullAccess || isOwnCause(cause, viewer))) {
        return { type };
    }
    const collection = REPLICA_COLLECTIONS_BY_CAUSE_TYPE[type];
    const source = collection ? replica.getDocument(collection, id) : registry.getResource(id);
    const name = source?.displayName ?? source?.name;
    return typeof name === 'string' ? { type, id, name } : { type, id };
}
