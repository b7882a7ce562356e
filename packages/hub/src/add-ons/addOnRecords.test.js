import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPayload } from '@ingle/domain/add-ons/payload';
import { HOUR_MS, SECOND_MS } from '@ingle/domain/durations';
import { createSimulatedFeature } from '../simulated/simulatedFeature.js';
import { startTestHub } from '../testing/testHub.js';
import { createAddOnsFeature } from './addOnsFeature.js';
import { putInstallation, removeInstallations } from './testing/testInstallation.js';

const features = [createSimulatedFeature, createAddOnsFeature];
const LAMP = { id: 'lamp', category: 'light', online: true, constraints: { level: { percent: {} } } };

const listDeliveries = ({ owner }) => owner.getItem('addOnRecords', 'hub1_bridge').deliveries;
const getBatch = ({ owner }, { id }) => owner.sendRequest('getAddOnPayload', { deliveryId: id });

async function startHomeWithBridge() {
    const home = await startTestHub({ features });
    const installation = putInstallation(home, { id: 'bridge', runtime: 'gateway', grantedScopes: ['lighting'] });

    /** Logs `updateCount` updates, each followed by `intervalMs`, and returns their payloads. */
    async function deliverUpdates(updateCount, intervalMs = SECOND_MS) {
        const payloads = Array.from({ length: updateCount }, (_, index) =>
            createPayload({ resources: [{ ...LAMP, state: { level: { percent: index % 100 } } }] }, installation),
        );
        for (const payload of payloads) {
            home.context.events.emit('addOnUpdateDelivered', installation, { payload });
            await home.clock.advanceBy(intervalMs);
        }
        return payloads;
    }

    return Object.assign(home, { deliverUpdates });
}

test('consecutive updates share one entry, which keeps each payload across a restart', async () => {
    const home = await startHomeWithBridge();
    const expectedPayloads = await home.deliverUpdates(3);
    await home.stop();

    const restartedHome = await startTestHub({ features, store: home.store, clock: home.clock });

    const { updates } = await getBatch(restartedHome, listDeliveries(restartedHome)[0]);
    assert.deepEqual(
        updates.map(({ payload }) => payload),
        expectedPayloads,
    );
});

test('the updates of one second share one commit', async (t) => {
    const home = await startHomeWithBridge();
    await home.deliverUpdates(1);
    const commits = t.mock.method(home.store, 'commit').mock;

    await home.deliverUpdates(10, SECOND_MS / 10);

    assert.equal(commits.callCount(), 1);
});

test('a full entry is followed by another, and no update is lost', async () => {
    const home = await startHomeWithBridge();

    await home.deliverUpdates(150);

    const [second, first] = listDeliveries(home);
    assert.equal(first.updateCount + second.updateCount, 150);
});

test('updates an hour apart get an entry each, of which the last 50 are kept', async () => {
    const home = await startHomeWithBridge();
    await home.deliverUpdates(1, HOUR_MS);
    const [oldestDelivery] = listDeliveries(home);

    await home.deliverUpdates(50, HOUR_MS);

    assert.equal(listDeliveries(home).length, 50);
    await assert.rejects(getBatch(home, oldestDelivery), { code: 'NOT_FOUND' });
});

test('uninstalling erases the logged updates', async () => {
    const home = await startHomeWithBridge();
    await home.deliverUpdates(2);
    const [delivery] = listDeliveries(home);

    removeInstallations(home);

    await assert.rejects(getBatch(home, delivery), { code: 'NOT_FOUND' });
});
