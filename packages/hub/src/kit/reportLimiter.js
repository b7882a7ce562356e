import { MINUTE_MS } from '@ingle/domain/durations';
import { createRateLimiter } from '@ingle/protocol/rateLimiter';

/** By hub kind. An embedded hub shares its thread with the app's screens, so it allows a shorter burst. */
export const REPORT_RATES = {
    gateway: { burst: 50_000, perSecond: 10 },
    embedded: { burst: 5000, perSecond: 10 },
};
/**
 * Long enough to regain MAX_REPORTS_PER_EVENT tokens, which the current values of a subscription can need, and shorter
 * than OFFLINE_ALERT_DELAY_MS, so that a continuing flood does not raise a new alert after each connection.
 */
export const RATE_LIMIT_RETRY_DELAY_MS = 4 * MINUTE_MS;

/** Limits the reports of one kit device, across its sessions. */
export function createReportLimiter({ hubKind, clock }, deviceId) {
    const { takeToken } = createRateLimiter(REPORT_RATES[hubKind], clock.getMonotonicMs);

    return {
        /** Returns false if `event` exceeds the limit. It is not yet validated, and counts as at least one report. */
        admitEvent(event) {
            const reportCount = (Array.isArray(event?.reports) && event.reports.length) || 1;
            for (let index = 0; index < reportCount; index += 1) {
                if (!takeToken(deviceId)) {
                    return false;
                }
            }
            return true;
        },
    };
}
