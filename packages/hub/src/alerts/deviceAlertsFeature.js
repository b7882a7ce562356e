import { MINUTE_MS } from '@ingle/domain/durations';
import { getValue } from '@ingle/domain/resources';
import { ALARM_SOURCES, hasLowBattery, isAlarmSourceActive } from '@ingle/domain/zoneHealth';

export const OFFLINE_ALERT_DELAY_MS = 5 * MINUTE_MS;
// A battery's level wanders with temperature; only a level this high shows that it was replaced.
const REPLACED_BATTERY_PERCENT = 40;
const ALARM_CAPABILITIES = ['alarm', 'siren', 'zone'];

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
        for (const source of ALARM_SOURCES) {
            const key = `${source}/${resource.id}`;
            if (isAlarmSourceActive(resource, source)) {
                const reason = source === 'detector' ? (getValue(resource, 'alarm', 'type') ?? 'general') : source;
                alerts.raiseAlert({ type: 'alarm', reason, resourceId: resource.id, key });
            } else {
                alerts.resolveAlert(key);
            }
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
