/**
 * Compares a membership with the `memberStatuses` that the gateways report. Returns the ids of the gateways that
 * block the member, and of the others that still apply an older version of the membership.
 */
export function getMemberSyncState(membership, memberStatuses) {
    const statuses = memberStatuses.filter(({ id }) => id === membership.id);
    const isOutdated = ({ accessVersion, isBlocked }) => !isBlocked && accessVersion < membership.accessVersion;
    return {
        blockingHubIds: statuses.filter(({ isBlocked }) => isBlocked).map(({ hubId }) => hubId),
        outdatedHubIds: statuses.filter(isOutdated).map(({ hubId }) => hubId),
    };
}
