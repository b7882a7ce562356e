import { MINUTE_MS } from '@ingle/domain/durations';
import { getValue } from '@ingle/domain/resources';
import { hasActiveAlarm, hasLowBattery } from '@ingle/domain/zoneHealth';

export const OFFLINE_ALERT_DELAY_MS = 5 * MINUTE_MS;
// A battery's level wanders with temperature; only a level this high shows that it was replaced.
const REPLACED_BATTERY_PERCENT = 40;
const ALARM_CAPABILITIES = ['alarm', 'siren', 'zone'];

function getAlarmReason(resource) {
    if (getValue(resource, 'alarm', 'active')) {
        return getValue(resource, 'alarm', 'type') ?? 'general';
    }
    if (getValue(resource, 'zone', 'tampered')) {
        return 'tampered';
    }
    return getValue(resource, 'siren', 'active') ? 'siren' : 'intrusion';
}

/** Raises and resolves the low battery, alarm and offline alerts. */
export function createDeviceAlertsFeature({ alerts, registry, clock, events }) {
    const offlineTimersByDeviceId = new Map();

    function checkBattery(resource) {
        const key = `lowBattery/${resource.deviceId}`;
        const percent = getValue(resource, 'battery', 'percent');
        if (hasLowBattery(resource)) {
            alerts.raiseAlert({
                type: 'lowBattery',
                reason: 'lowBattery',
                resourceId: resource.id,
                details: { percent },
                key,
            });
        } else if (percent === undefined || percent >= REPLACED_BATTERY_PERCENT) {
            alerts.resolveAlert(key);
        }
    }

    function checkAlarm(resource) {
        // Tampering has its own key, so that an open cover does not mask a later smoke alarm.
        const getKey = (reason) => `${reason === 'tampered' ? 'tampered' : 'alarm'}/${resource.id}`;
        const reason = hasActiveAlarm(resource) ? getAlarmReason(resource) : null;
        if (reason) {
            alerts.raiseAlert({ type: 'alarm', reason, resourceId: resource.id, key: getKey(reason) });
        }
        if (reason === null || reason === 'tampered') {
            alerts.resolveAlert(getKey('alarm'));
        }
        if (!getValue(resource, 'zone', 'tampered')) {
            alerts.resolveAlert(getKey('tampered'));
        }
    }

    function checkAvailability(deviceId) {
        const [resource] = registry.listDeviceResources(deviceId);
        const key = `offline/${deviceId}`;
        offlineTimersByDeviceId.get(deviceId)?.();
        offlineTimersByDeviceId.delete(deviceId);
        if (!resource || resource.online) {
            alerts.resolveAlert(key);
            return;
        }
        const cancelTimer = clock.startTimer(OFFLINE_ALERT_DELAY_MS, () =>
            alerts.raiseAlert({ type: 'offline', reason: 'offline', resourceId: resource.id, key }),
        );
        offlineTimersByDeviceId.set(deviceId, cancelTimer);
    }

    function checkUpdate({ values, availability }) {
        availability.forEach(({ deviceId }) => checkAvailability(deviceId));
        for (const { resource, capability, isChanged } of values) {
            if (isChanged && capability === 'battery') {
                checkBattery(resource);
            } else if (isChanged && ALARM_CAPABILITIES.includes(capability)) {
                checkAlarm(resource);
            }
        }
    }

    events.on('stateChanged', checkUpdate);
    events.on('deviceRemoved', ({ id }) => checkAvailability(id));
    events.on('resourceRemoved', ({ id }) => alerts.deleteResourceAlerts(id));

    return { start: () => registry.listDevices().forEach(({ id }) => checkAvailability(id)) };
}
