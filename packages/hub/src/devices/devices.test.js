import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@ingle/domain/durations';
import { IngleError } from '@ingle/domain/errors';
import { startTestHub } from '../testing/testHub.js';

function createFakeCloud({ deviceLimit = 10 } = {}) {
    const cloud = {
        slotIds: new Set(),
        isReachable: true,
        async callFunction(name, { slotId }) {
            if (!cloud.isReachable) {
                throw new IngleError('CLOUD_UNREACHABLE', `${name} timed out`);
            }
            if (name === 'releaseDeviceSlot') {
                cloud.slotIds.delete(slotId);
            } else if (cloud.slotIds.size < deviceLimit) {
                cloud.slotIds.add(slotId);
            } else {
                throw new IngleError('DEVICE_LIMIT_REACHED', `deviceLimit=${deviceLimit} is reached`);
            }
        },
    };
    return cloud;
}

test('adds no device beyond the plan limit', async () => {
    const { owner, addSimulatedDevice } = await startTestHub({ cloud: createFakeCloud({ deviceLimit: 1 }) });
    await addSimulatedDevice('switch');

    await assert.rejects(addSimulatedDevice('dimmer'), { code: 'DEVICE_LIMIT_REACHED' });

    assert.equal(owner.listItems('devices').length, 1);
});

test('releases the slot of a device removed without internet once it returns, also after a restart', async () => {
    const cloud = createFakeCloud();
    const testHub = await startTestHub({ cloud });
    const { deviceId } = await testHub.addSimulatedDevice('switch');
    cloud.isReachable = false;
    await testHub.owner.sendRequest('removeDevice', { deviceId });
    await testHub.restart();

    cloud.isReachable = true;
    await testHub.clock.advanceBy(MINUTE_MS);

    assert.equal(cloud.slotIds.size, 0);
});

test("removing a device erases its resource's readings", async () => {
    const { owner, clock, store, addSimulatedDevice } = await startTestHub();
    const { id, deviceId } = await addSimulatedDevice('switch');

    await owner.sendRequest('removeDevice', { deviceId });
    await clock.advanceBy(0);

    assert.deepEqual(store.queryReadings({ resourceId: id, capability: 'onOff', attribute: 'on' }), []);
});

test('deleting a zone unassigns its resources', async () => {
    const { hub, owner, clock, addSimulatedDevice } = await startTestHub();
    hub.replica.replaceCollection('zones', [{ id: 'hall', name: 'Hall', order: 0 }]);
    const lamp = await addSimulatedDevice('switch', { zoneId: 'hall' });

    hub.replica.replaceCollection('zones', []);
    await clock.advanceBy(0);

    assert.equal(owner.getItem('resources', lamp.id).zoneId, null);
});

test('renames one resource of a device that has several', async () => {
    const { context, owner } = await startTestHub();
    const resources = ['left', 'right'].map((key) => ({
        id: key,
        key,
        name: key,
        category: 'switch',
        constraints: { onOff: {} },
    }));
    await context.devices.addDevice({ kind: 'zigbee', name: 'Wall switch', resources });

    await owner.sendRequest('updateResource', { resourceId: 'left', name: 'Porch' });

    assert.deepEqual(
        owner.listItems('resources').map(({ name }) => name),
        ['Porch', 'Wall switch right'],
    );
});
