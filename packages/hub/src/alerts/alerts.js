const MAX_ALERT_COUNT = 100;

/** Stores the latest alerts. An alert with a `key` is raised once, across restarts, until that key is resolved. */
export function createAlerts({ storage, sessions, clock, createId }) {
    const storedAlerts = storage.listDocuments('alerts').sort((first, second) => first.sequence - second.sequence);
    const alertsById = new Map(storedAlerts.map((alert) => [alert.id, alert]));
    const activeAlertsByKey = new Map(storage.listDocuments('activeAlerts').map((active) => [active.id, active]));
    const [counter = { id: 'alerts', sequence: 0 }] = storage.listDocuments('alertCounter');

    function saveAlert(alert) {
        alertsById.set(alert.id, alert);
        storage.putDocument('alerts', alert);
        sessions.markChanged('alerts', alert.id);
    }

    function deleteAlert(alertId) {
        alertsById.delete(alertId);
        storage.deleteDocument('alerts', alertId);
        sessions.markChanged('alerts', alertId);
    }

    /** An active alert is not raised again, so it goes only after every other one, and an active alarm goes last. */
    function deleteLeastImportantAlert() {
        const activeIds = new Set([...activeAlertsByKey.values()].map(({ alertId }) => alertId));
        const olderAlerts = [...alertsById.values()].slice(0, -1);
        const { id } =
            olderAlerts.find((alert) => !activeIds.has(alert.id)) ??
            olderAlerts.find((alert) => alert.type !== 'alarm') ??
            olderAlerts[0];
        deleteAlert(id);
    }

    /** `type` is one of ALERT_TYPES, `reason` a code within it, and `details` what the app needs to word it. */
    function raiseAlert({ type, reason, resourceId = null, details = {}, key }) {
        if (activeAlertsByKey.has(key)) {
            return;
        }
        counter.sequence += 1;
        storage.putDocument('alertCounter', counter);
        const id = createId();
        const { sequence } = counter;
        saveAlert({ id, sequence, at: clock.getWallTimeMs(), type, reason, resourceId, details, resolvedAt: null });
        if (key) {
            activeAlertsByKey.set(key, { id: key, alertId: id, resourceId });
            storage.putDocument('activeAlerts', activeAlertsByKey.get(key));
        }
        if (alertsById.size > MAX_ALERT_COUNT) {
            deleteLeastImportantAlert();
        }
    }

    function resolveAlert(key) {
        const alert = alertsById.get(activeAlertsByKey.get(key)?.alertId);
        if (activeAlertsByKey.delete(key)) {
            storage.deleteDocument('activeAlerts', key);
        }
        if (alert) {
            saveAlert({ ...alert, resolvedAt: clock.getWallTimeMs() });
        }
    }

    return {
        raiseAlert,
        resolveAlert,
        getAlert: (alertId) => alertsById.get(alertId),
        listAlerts: () => [...alertsById.values()],

        deleteResourceAlerts(resourceId) {
            const isAboutResource = (alert) => alert.resourceId === resourceId;
            [...activeAlertsByKey.values()].filter(isAboutResource).forEach(({ id }) => resolveAlert(id));
            [...alertsById.values()].filter(isAboutResource).forEach(({ id }) => deleteAlert(id));
        },
    };
}
