import { IngleError } from '@ingle/domain/errors';

/** The billing service of a build with no store library. With one, `purchase(planTier)` resolves to a receipt. */
export const unavailableBilling = {
    isAvailable: false,
    async purchase(planTier) {
        throw new IngleError('PURCHASES_UNAVAILABLE', `This build has no store that sells planTier=${planTier}`);
    },
};
