import { formatDistanceStrict } from 'date-fns';

export function describeInviteExpiry({ expiresAt }, nowMs) {
    return expiresAt > nowMs ? `expires in ${formatDistanceStrict(expiresAt, nowMs)}` : 'expired';
}
