import { getGrantState, getResourceAccess } from '@ingle/domain/access';

/**
 * Returns `resource` as `membership` may see it, or null. The grant may have narrowed since the hub sent it.
 * A connected hub enforces hours and end dates on its own clock, so the phone's clock judges only cached state.
 */
export function filterResource(resource, { membership, isCached, timeMs, timeZone }) {
    const access = getResourceAccess(membership, resource);
    const hasLapsed = isCached && !getGrantState(membership, { timeMs, timeZone, isClockConfirmed: true }).isActive;
    if (access === 'none' || hasLapsed) {
        return null;
    }
    return access === 'view' && resource.canControl ? { ...resource, canControl: false } : resource;
}
