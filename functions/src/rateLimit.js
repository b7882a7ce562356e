import { IngleError } from '@ingle/domain/errors';
import { Timestamp } from 'firebase-admin/firestore';

/**
 * Counts an attempt in the document `reference`, or throws `errorCode` if it already holds `maxAttemptCount` from the
 * last `windowMs`. It runs in its own transaction, so that an attempt that fails afterwards counts too.
 */
export function recordAttempt(reference, { maxAttemptCount, windowMs, errorCode }) {
    return reference.firestore.runTransaction(async (transaction) => {
        const attemptTimes = (await transaction.get(reference)).get('attemptTimes') ?? [];
        const recentTimes = attemptTimes.filter((time) => time.toMillis() > Date.now() - windowMs);
        if (recentTimes.length >= maxAttemptCount) {
            throw new IngleError(errorCode, `attemptCount=${recentTimes.length} within windowMs=${windowMs}`);
        }
        transaction.set(reference, { attemptTimes: [...recentTimes, Timestamp.now()] });
    });
}
