import { getWindowState } from './timeWindow.js';

export function isOwner(membership) {
    return membership.status === 'active' && membership.role === 'owner';
}

/**
 * Returns whether a membership's grant applies at `timeMs`, why not if it does not, and when that next changes.
 * A grant with an end date or hours does not apply until the hub's clock is confirmed.
 */
export function getGrantState(membership, { timeMs, timeZone, isClockConfirmed }) {
    const expiresAt = membership.accessExpiresAt ?? Infinity;
    if (membership.status !== 'active') {
        return { isActive: false, reason: 'revoked', nextChangeAt: Infinity };
    }
    if (isOwner(membership) || (expiresAt === Infinity && !membership.accessWindow)) {
        return { isActive: true, nextChangeAt: Infinity };
    }
    if (!isClockConfirmed) {
        return { isActive: false, reason: 'clockUnconfirmed', nextChangeAt: Infinity };
    }
    if (timeMs >= expiresAt) {
        return { isActive: false, reason: 'expired', nextChangeAt: Infinity };
    }
    if (!membership.accessWindow) {
        return { isActive: true, nextChangeAt: expiresAt };
    }
    const windowState = getWindowState(membership.accessWindow, timeMs, timeZone);
    const nextChangeAt = Math.min(windowState.nextChangeAt, expiresAt);
    return windowState.isOpen
        ? { isActive: true, nextChangeAt }
        : { isActive: false, reason: 'outsideWindow', nextChangeAt };
}

/** True for the owner and for members who see the whole network, with its history and programs. */
export function hasFullAccess(membership) {
    return isOwner(membership) || (membership.status === 'active' && membership.accessMode === 'all');
}

function isInGrant(membership, resource) {
    if (membership.accessMode === 'zones') {
        return membership.zoneIds.includes(resource.zoneId);
    }
    return membership.accessMode === 'all' || membership.resourceIds.includes(resource.id);
}

/** Returns 'control', 'view' or 'none' for a resource, while `getGrantState` says that the grant applies. */
export function getResourceAccess(membership, resource) {
    if (isOwner(membership)) {
        return 'control';
    }
    if (membership.status !== 'active' || !isInGrant(membership, resource)) {
        return 'none';
    }
    const isViewOnly = membership.viewOnlyIds.includes(resource.id) || membership.viewOnlyIds.includes(resource.zoneId);
    return membership.canControl && !isViewOnly ? 'control' : 'view';
}
