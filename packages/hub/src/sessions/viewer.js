import { getResourceAccess, hasFullAccess, isOwner } from '@ingle/domain/access';
import { IngleError } from '@ingle/domain/errors';

/** What one session's member may see and do, for as long as `membership` and `grantState` hold. */
export function createViewer({ registry, membership, grantState, publicKey }) {
    /** Returns 'control', 'view' or 'none'; also 'none' when `resource` is undefined. */
    function getAccess(resource) {
        return resource && grantState.isActive ? getResourceAccess(membership, resource) : 'none';
    }

    /** Returns the resource, or throws. One outside the grant is reported like one that does not exist. */
    function requireResource(resourceId, requiredAccess) {
        const resource = registry.getResource(resourceId);
        const access = getAccess(resource);
        if (access === 'none') {
            throw new IngleError('NOT_FOUND', `resourceId=${resourceId} does not exist`);
        }
        if (requiredAccess === 'control' && access !== 'control') {
            throw new IngleError(
                'PERMISSION_DENIED',
                `userId=${membership.id} cannot control resourceId=${resourceId}`,
            );
        }
        return resource;
    }

    return {
        userId: membership.id,
        publicKey,
        membership,
        grantState,
        isOwner: isOwner(membership),
        hasFullAccess: grantState.isActive && hasFullAccess(membership),
        /** The cause to record for what this member does. */
        cause: { type: 'member', id: membership.id },
        getAccess,
        requireResource,
    };
}
