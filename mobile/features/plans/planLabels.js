import { Blocks, Lightbulb, MapPin, Users } from '../../components/icons';
import { capitalizeFirst, formatCount } from '../../utils/formatText';

/** The four limits of a plan. `fieldName` is the limit's field in `PLANS` and in a network document. */
export const LIMITS = {
    devices: { fieldName: 'deviceLimit', noun: 'device', icon: Lightbulb },
    members: { fieldName: 'memberLimit', noun: 'member', icon: Users },
    addOns: { fieldName: 'addOnLimit', noun: 'add-on', icon: Blocks },
    sites: { fieldName: 'siteLimit', noun: 'site', icon: MapPin },
};

export function getPlanName(planTier) {
    return `${capitalizeFirst(planTier)} plan`;
}

/** Returns "18 of 50 devices". */
export function describeUsage(limitName, { usedCount, limit }) {
    return `${usedCount} of ${formatCount(limit, LIMITS[limitName].noun)}`;
}
