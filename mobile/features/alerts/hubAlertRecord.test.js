import { OUTAGE_ALERT_DELAY_MS, updateHubAlertRecord } from './hubAlertRecord';

const GATEWAY = { id: 'hub1', kind: 'gateway', siteName: 'Home' };
const CONNECTED = {
    hub: GATEWAY,
    link: { state: 'local', hasSnapshot: true },
    alerts: [],
    isProbedOnline: true,
    nowMs: 0,
};
const OFFLINE = { link: { state: 'offline', hasSnapshot: true } };

/** Applies each observation in turn, and returns the last record with every new alert. */
function applyObservations(observations) {
    let record;
    const newAlerts = observations.flatMap((observation) => {
        const result = updateHubAlertRecord({ ...CONNECTED, ...observation }, record);
        record = result.record;
        return result.newAlerts;
    });
    return { record, newAlerts };
}

function listOfflineObservations(timesMs, fields) {
    return timesMs.map((nowMs) => ({ ...OFFLINE, nowMs, ...fields }));
}

test('alerts in the first snapshot are not new', () => {
    const connecting = { link: { state: 'connecting', hasSnapshot: false } };

    expect(applyObservations([connecting, { alerts: [{ sequence: 4 }] }]).newAlerts).toEqual([]);
});

test('an alert is new once, even if it disappears and returns', () => {
    const alerts = [{ sequence: 1 }];

    expect(applyObservations([{}, { alerts }, {}, { alerts }]).newAlerts).toEqual(alerts);
});

test('an alert that was read on another phone is not new', () => {
    expect(applyObservations([{}, { alerts: [{ sequence: 1, isRead: true }] }]).newAlerts).toEqual([]);
});

test('raises one outage alert when a gateway has been unreachable for an hour', () => {
    const timesMs = [0, OUTAGE_ALERT_DELAY_MS - 1, OUTAGE_ALERT_DELAY_MS, 3 * OUTAGE_ALERT_DELAY_MS];

    const { newAlerts } = applyObservations(listOfflineObservations(timesMs));

    expect(newAlerts).toMatchObject([{ type: 'gatewayUnreachable', at: OUTAGE_ALERT_DELAY_MS }]);
});

test.each([
    ['the phone has no internet', { isProbedOnline: false }],
    ['the hub is embedded in another phone', { hub: { ...GATEWAY, kind: 'embedded' } }],
    ['the gateway refuses the key', { link: { state: 'offline', errorCode: 'UNKNOWN_KEY' } }],
])('raises no outage alert when %s', (_condition, fields) => {
    expect(applyObservations(listOfflineObservations([0, OUTAGE_ALERT_DELAY_MS], fields)).newAlerts).toEqual([]);
});

test('a connection restarts the hour', () => {
    const [first, last] = listOfflineObservations([0, OUTAGE_ALERT_DELAY_MS]);

    expect(applyObservations([first, { nowMs: 1 }, last]).newAlerts).toEqual([]);
});

test('a connection resolves the outage alert', () => {
    const nowMs = 2 * OUTAGE_ALERT_DELAY_MS;

    const { record } = applyObservations([...listOfflineObservations([0, OUTAGE_ALERT_DELAY_MS]), { nowMs }]);

    expect(record.outageAlert.resolvedAt).toBe(nowMs);
});
