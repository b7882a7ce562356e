import { createDevReceipt } from './devReceipts.js';

/** Stands in for the app stores: every purchase succeeds and costs nothing. */
export const devBilling = {
    isAvailable: true,
    async purchase(planTier) {
        return createDevReceipt(planTier);
    },
};
