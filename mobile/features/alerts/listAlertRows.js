// These report something that happened. Every other reason is a condition that lasts until it is resolved.
const EVENT_REASONS = ['newPhone', 'fired', 'chainStopped'];

const needsAttention = ({ reason, resolvedAt }) => resolvedAt === null && !EVENT_REASONS.includes(reason);

function listSectionRows(sectionTitle, alerts) {
    return alerts.map((alert, index) => ({
        alert,
        sectionTitle,
        isFirst: index === 0,
        isLast: index === alerts.length - 1,
    }));
}

/** Returns the rows of the alerts screen: the conditions that still hold, then everything else. */
export function listAlertRows(alerts) {
    const pastAlerts = alerts.filter((alert) => !needsAttention(alert));
    return [
        ...listSectionRows('Needs attention', alerts.filter(needsAttention)),
        ...listSectionRows('Recent', pastAlerts),
    ];
}
