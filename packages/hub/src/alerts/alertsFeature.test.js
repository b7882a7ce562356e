import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestHub } from '../testing/testHub.js';

async function startWithLowBatteries() {
    const testHub = await startTestHub();
    const resources = [await testHub.addSimulatedDevice('lock'), await testHub.addSimulatedDevice('keypad')];
    await Promise.all(resources.map((resource) => testHub.setSimulatedValue(resource, 'battery', 5)));
    return { ...testHub, lock: resources[0] };
}

test('a member gets only the alerts of granted resources', async () => {
    const { connectMember, lock } = await startWithLowBatteries();

    const member = await connectMember({ resourceIds: [lock.id] });

    assert.deepEqual(
        member.listItems('alerts').map(({ resourceId }) => resourceId),
        [lock.id],
    );
});

test('a partial grant does not show resolved alerts', async () => {
    const { connectMember, lock, setSimulatedValue } = await startWithLowBatteries();
    const member = await connectMember({ resourceIds: [lock.id] });

    await setSimulatedValue(lock, 'battery', 100);

    assert.deepEqual(member.listItems('alerts'), []);
});

test('read marks are kept per member', async () => {
    const { connectMember, owner } = await startWithLowBatteries();
    const member = await connectMember({ accessMode: 'all' });

    await owner.sendRequest('markAlertsRead');

    assert.deepEqual(
        [owner, member].map((client) => client.listItems('alerts')[0].isRead),
        [true, false],
    );
});

test('the owner is told once about a new phone', async () => {
    const { connectMember, owner } = await startTestHub();

    await connectMember({ id: 'guest' });
    await connectMember({ id: 'guest' });

    assert.deepEqual(
        owner.listItems('alerts').map(({ details }) => details.phoneName),
        ['Phone of guest'],
    );
});

for (const [kind, getKey] of [
    ['one-time', () => undefined],
    ['active', (index) => `key${index}`],
]) {
    test(`keeps an active alarm among the 100 alerts after 100 later ${kind} ones`, async () => {
        const { alerts } = (await startTestHub()).context;
        alerts.raiseAlert({ type: 'alarm', reason: 'smoke', key: 'smoke' });

        for (let index = 0; index < 100; index += 1) {
            alerts.raiseAlert({ type: 'rule', reason: 'invalid', key: getKey(index) });
        }

        assert.deepEqual([alerts.listAlerts().length, alerts.listAlerts()[0].reason], [100, 'smoke']);
    });
}
