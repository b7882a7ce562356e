import { useCloudDocuments } from '../../hooks/useCloudDocuments';
import { useNetwork } from '../../hooks/useNetwork';
import { useNow } from '../../hooks/useNow';
import { getPlanUsage } from './getPlanUsage';

/** Returns the open network's usage by limit name. Only the owner can count `members` and `addOns`. */
export function usePlanUsage() {
    return getPlanUsage({
        network: useNetwork().network,
        memberships: useCloudDocuments('memberships'),
        invites: useCloudDocuments('invites'),
        installations: useCloudDocuments('installations'),
        nowMs: useNow(),
    });
}
