import { getInviteState } from '@ingle/domain/sharing/invites';

function createUsage(usedCount, limit) {
    return { usedCount, limit, isReached: usedCount >= limit };
}

export function getDeviceUsage(network) {
    return createUsage(network.deviceCount, network.deviceLimit);
}

/** Returns `{ usedCount, limit, isReached }` for each limit, counted as the server counts it. */
export function getPlanUsage({ network, memberships, invites, installations, nowMs }) {
    const memberCount = memberships.filter(({ status }) => status === 'active').length;
    const openInviteCount = invites.filter((invite) => getInviteState(invite, nowMs) === 'open').length;
    return {
        devices: getDeviceUsage(network),
        members: createUsage(memberCount + openInviteCount, network.memberLimit),
        addOns: createUsage(installations.length, network.addOnLimit),
        sites: createUsage(network.sites.length, network.siteLimit),
    };
}
