import { SECOND_MS } from '@ingle/domain/durations';
import { createExpiringMap } from './expiringMap.js';

/** Returns one token bucket per key, which holds `burst` tokens and gains `perSecond` tokens a second. */
export function createRateLimiter({ burst, perSecond }, getMonotonicMs) {
    const tokensPerMs = perSecond / SECOND_MS;
    const buckets = createExpiringMap(burst / tokensPerMs, getMonotonicMs);

    return {
        /** Returns false if the bucket of `key` is empty. */
        takeToken(key) {
            const nowMs = getMonotonicMs();
            const bucket = buckets.get(key) ?? { tokenCount: burst, updatedAtMs: nowMs };
            const tokenCount = Math.min(burst, bucket.tokenCount + (nowMs - bucket.updatedAtMs) * tokensPerMs);
            if (tokenCount < 1) {
                return false;
            }
            buckets.set(key, { tokenCount: tokenCount - 1, updatedAtMs: nowMs });
            return true;
        },
    };
}
