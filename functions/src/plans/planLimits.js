import { IngleError } from '@ingle/domain/errors';
import { PLANS } from '@ingle/domain/plans';

/** Returns the fields that a plan sets on a network document. */
export function getPlanFields(planTier) {
    return { planTier, ...PLANS[planTier] };
}

/** Throws `errorCode` unless one more item fits within `limit`. */
export function assertBelowLimit(errorCode, usedCount, limit) {
    if (usedCount >= limit) {
        throw new IngleError(errorCode, `usedCount=${usedCount} has reached limit=${limit}`, { limit });
    }
}
