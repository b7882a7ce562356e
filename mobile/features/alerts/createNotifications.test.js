import { getPreferences } from '../../services/session/preferences';
import { createNotifications } from './createNotifications';

const OPTIONS = { networkId: 'home', getResource: () => ({ name: 'Hall' }), preferences: getPreferences(null) };

function createAlert(type, fields) {
    return { type, reason: type, hubId: 'hub1', resourceId: null, details: {}, at: 0, resolvedAt: null, ...fields };
}

test('summarizes a backlog of more than five alerts, except its alarms', () => {
    const alerts = [createAlert('alarm', { reason: 'smoke' }), ...Array(6).fill(createAlert('offline'))];

    expect(createNotifications(alerts, OPTIONS)).toMatchObject([
        { title: '6 new alerts', path: '/networks/home/alerts' },
        { title: 'Smoke detected' },
    ]);
});

test.each([
    ['offline', 'resources/fan', { resourceId: 'fan' }],
    ['thermostat', 'thermostats/hall', { resourceId: 'hall' }],
    ['rule', 'rule/rule1', { details: { ruleId: 'rule1' } }],
    ['newPhone', 'members', {}],
    ['gatewayUnreachable', 'gateways/hub1', {}],
])('a notification of type %s opens %s', (type, expectedSubpath, fields) => {
    const [{ path }] = createNotifications([createAlert(type, fields)], OPTIONS);

    expect(path).toBe(`/networks/home/${expectedSubpath}`);
});
