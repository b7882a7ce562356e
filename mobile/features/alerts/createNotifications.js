import { describeAlert } from './describeAlert';
import { getAlertPath } from './getAlertPath';

const MAX_SEPARATE_COUNT = 5;

/**
 * Returns a `{ title, body, path }` for each of one network's new `alerts` whose toggle is on, the oldest first.
 * A long backlog becomes one summary, but an alarm always has its own notification.
 */
export function createNotifications(alerts, { networkId, getResource, preferences }) {
    const { notifications: toggles, temperatureUnit } = preferences;
    const enabledAlerts = alerts.filter(({ type }) => toggles[type]).sort((first, second) => first.at - second.at);
    const alarms = enabledAlerts.filter(({ type }) => type === 'alarm');
    const otherCount = enabledAlerts.length - alarms.length;

    const createNotification = (alert) => ({
        ...describeAlert(alert, { resource: getResource(alert.resourceId), temperatureUnit }),
        path: getAlertPath(networkId, alert),
    });

    if (otherCount <= MAX_SEPARATE_COUNT) {
        return enabledAlerts.map(createNotification);
    }
    const path = `/networks/${networkId}/alerts`;
    const summary = { title: `${otherCount} new alerts`, body: 'See what happened while you were away.', path };
    return [summary, ...alarms.map(createNotification)];
}
