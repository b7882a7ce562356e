function getAlertSubpath({ type, resourceId, hubId, details }) {
    if (resourceId) {
        return type === 'thermostat' ? `thermostats/${resourceId}` : `resources/${resourceId}`;
    }
    if (type === 'rule') {
        return `rule/${details.ruleId}`;
    }
    return type === 'newPhone' ? 'members' : `gateways/${hubId}`;
}

/** Returns the route of the screen on which the user can act on `alert`. */
export function getAlertPath(networkId, alert) {
    return `/networks/${networkId}/${getAlertSubpath(alert)}`;
}
