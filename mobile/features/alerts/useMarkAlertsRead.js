import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useHubRequest } from '../../hooks/useHubRequest';
import { useAlertMonitor } from './useAlerts';

const isOutageAlert = ({ type }) => type === 'gatewayUnreachable';

/** Marks `alerts` as read while the screen has focus. Returns the ids of those that were unread during this visit. */
export function useMarkAlertsRead(alerts) {
    const sendRequest = useHubRequest();
    const { markOutageRead } = useAlertMonitor();
    const [newAlertIds, setNewAlertIds] = useState([]);

    const arrivedIds = alerts.filter(({ id, isRead }) => !isRead && !newAlertIds.includes(id)).map(({ id }) => id);
    if (arrivedIds.length > 0) {
        setNewAlertIds([...newAlertIds, ...arrivedIds]);
    }

    useFocusEffect(
        useCallback(() => {
            const unreadAlerts = alerts.filter(({ isRead }) => !isRead);
            unreadAlerts.filter(isOutageAlert).forEach(({ hubId }) => markOutageRead(hubId));
            const hubIds = new Set(unreadAlerts.filter((alert) => !isOutageAlert(alert)).map(({ hubId }) => hubId));
            // An unreachable hub keeps its alerts unread, and its next snapshot runs this effect again.
            hubIds.forEach((hubId) => sendRequest(hubId, 'markAlertsRead', {}).catch(() => {}));
        }, [alerts, markOutageRead, sendRequest]),
    );

    return newAlertIds;
}
