import { MINUTE_MS } from '@ingle/domain/durations';
import { IngleError } from '@ingle/domain/errors';
import { Timestamp } from 'firebase-admin/firestore';
import { getUserReference } from '../documents.js';

export const MAX_ATTEMPTS_PER_WINDOW = 10;
export const ATTEMPT_WINDOW_MS = 15 * MINUTE_MS;

/** Throws when the user is over the rate limit. Runs in its own transaction, so that failed attempts count. */
export function recordRedemptionAttempt(firestore, userId) {
    const reference = getUserReference(firestore, userId).collection('rateLimits').doc('redeemInvite');
    return firestore.runTransaction(async (transaction) => {
        const attemptTimes = (await transaction.get(reference)).get('attemptTimes') ?? [];
        const recentTimes = attemptTimes.filter((time) => time.toMillis() > Date.now() - ATTEMPT_WINDOW_MS);
        if (recentTimes.length >= MAX_ATTEMPTS_PER_WINDOW) {
            throw new IngleError(
                'INVITE_RATE_LIMITED',
                `userId=${userId} made ${recentTimes.length} attempts within ${ATTEMPT_WINDOW_MS} ms`,
            );
        }
        transaction.set(reference, { attemptTimes: [...recentTimes, Timestamp.now()] });
    });
}
