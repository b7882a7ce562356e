/** Each type has a notification toggle. The app raises `gatewayUnreachable`; the hub raises the others. */
export const ALERT_TYPES = [
    'alarm',
    'lowBattery',
    'offline',
    'thermostat',
    'rule',
    'newPhone',
    'gateway',
    'gatewayUnreachable',
];
