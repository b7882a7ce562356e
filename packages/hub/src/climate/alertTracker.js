import { THERMOSTAT_ALERT_REASONS } from '@ingle/domain/climate/alertConditions';
import { MINUTE_MS } from '@ingle/domain/durations';
import isEqual from 'fast-deep-equal';

// After a start every device is offline until its driver has reached it.
export const STARTUP_GRACE_MS = 2 * MINUTE_MS;

/** Returns a function that raises and resolves a thermostat's alerts to match a decision and an equipment fault. */
export function createAlertTracker({ alerts }, resourceId) {
    let activeReasons = null;

    return function updateAlerts(decision, fault) {
        const reasons = fault ? [...decision.alerts.reasons, 'outputNotResponding'] : decision.alerts.reasons;
        if (isEqual(reasons, activeReasons)) {
            return;
        }
        activeReasons = reasons;
        const temperatureDetails = { temperatureC: decision.roomTemperatureC, hourCount: decision.alerts.hourCount };
        const detailsByReason = { sensorLost: {}, outputNotResponding: fault };
        for (const reason of THERMOSTAT_ALERT_REASONS) {
            const key = `thermostat/${resourceId}/${reason}`;
            if (reasons.includes(reason)) {
                const details = detailsByReason[reason] ?? temperatureDetails;
                alerts.raiseAlert({ type: 'thermostat', reason, resourceId, details, key });
            } else {
                alerts.resolveAlert(key);
            }
        }
    };
}
