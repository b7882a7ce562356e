import { HOUR_MS } from '@ingle/domain/durations';
import { timestampSchema } from '@ingle/domain/fields';
import * as z from 'zod';
import { isConnected, isKeyRefusal } from '../../services/links/linkStatus';

export const OUTAGE_ALERT_DELAY_MS = HOUR_MS;

/** What this phone remembers about one hub, so that each alert notifies once. */
export const hubAlertRecordSchema = z.object({
    // The highest alert sequence that was handled. Null until the hub's first snapshot.
    handledSequence: z.int().nullable(),
    unreachableSinceMs: timestampSchema.nullable(),
    // The latest `gatewayUnreachable` alert. The app raises it, because the hub cannot.
    outageAlert: z.looseObject({ at: timestampSchema, details: z.looseObject({}) }).nullable(),
});

const INITIAL_RECORD = { handledSequence: null, unreachableSinceMs: null, outageAlert: null };

function createOutageAlert({ id: hubId, siteName }, at) {
    const kind = { type: 'gatewayUnreachable', reason: 'gatewayUnreachable', resourceId: null };
    return { ...kind, id: `outage-${hubId}-${at}`, hubId, details: { siteName }, at, resolvedAt: null, isRead: false };
}

function updateOutage({ unreachableSinceMs, outageAlert }, { hub, link, isProbedOnline, nowMs }) {
    const isAlertActive = outageAlert?.resolvedAt === null;
    if (isConnected(link) || isKeyRefusal(link.errorCode)) {
        return {
            unreachableSinceMs: null,
            outageAlert: isAlertActive ? { ...outageAlert, resolvedAt: nowMs } : outageAlert,
        };
    }
    if (hub.kind !== 'gateway' || link.state !== 'offline' || !isProbedOnline) {
        return { unreachableSinceMs, outageAlert };
    }
    const sinceMs = unreachableSinceMs ?? nowMs;
    const isAlertDue = !isAlertActive && nowMs - sinceMs >= OUTAGE_ALERT_DELAY_MS;
    return { unreachableSinceMs: sinceMs, outageAlert: isAlertDue ? createOutageAlert(hub, nowMs) : outageAlert };
}

/**
 * Returns `{ record, newAlerts }` after an observation `{ hub, link, alerts, isProbedOnline, nowMs }` of one hub.
 * `isProbedOnline` means that `link` was just probed while the phone had internet. Alerts that are already in the
 * first snapshot, or that the user has read on another phone, are not new.
 */
export function updateHubAlertRecord(observation, previous = INITIAL_RECORD) {
    const { link, alerts } = observation;
    const isNew = ({ sequence, isRead }) => sequence > (previous.handledSequence ?? Infinity) && !isRead;
    const newAlerts = alerts.filter(isNew);
    const latestSequence = Math.max(previous.handledSequence ?? 0, ...alerts.map(({ sequence }) => sequence));
    const outage = updateOutage(previous, observation);
    const hasNewOutageAlert = outage.outageAlert?.id !== previous.outageAlert?.id;
    return {
        record: { handledSequence: link.hasSnapshot ? latestSequence : previous.handledSequence, ...outage },
        newAlerts: hasNewOutageAlert ? [...newAlerts, outage.outageAlert] : newAlerts,
    };
}
