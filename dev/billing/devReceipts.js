import { IngleError } from '@ingle/domain/errors';
import { PLAN_TIERS } from '@ingle/domain/plans';

const RECEIPT_PREFIX = 'dev-receipt';

export function createDevReceipt(planTier) {
    return [RECEIPT_PREFIX, planTier, `${Date.now()}-${Math.random()}`].join(':');
}

/** Stands in for an app store's receipt verification. Anyone can make a receipt that it accepts. */
export async function verifyDevReceipt(receipt) {
    const [prefix, planTier, transactionId] = receipt.split(':');
    if (prefix !== RECEIPT_PREFIX || !PLAN_TIERS.includes(planTier) || !transactionId) {
        throw new IngleError('RECEIPT_INVALID', `receipt is not ${RECEIPT_PREFIX}:<planTier>:<transactionId>`);
    }
    return { transactionId, planTier };
}
