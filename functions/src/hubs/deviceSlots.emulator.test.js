import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addHub, assertErrorCode, createOwnedNetwork, firestore, readDocument } from '../testing/testFunctions.js';

async function createHomeWithDevice(hubOptions) {
    const home = await createOwnedNetwork({ deviceLimit: 1 });
    const hub = await addHub(home, hubOptions);
    await hub.callFunction('reserveDeviceSlot', { slotId: 'slot1' });
    return { home, hub };
}

async function getDeviceCount({ networkPath }) {
    return (await readDocument(networkPath)).deviceCount;
}

test('reserveDeviceSlot rejects a device beyond deviceLimit', async () => {
    const { hub } = await createHomeWithDevice();

    await assertErrorCode(hub.callFunction('reserveDeviceSlot', { slotId: 'slot2' }), 'DEVICE_LIMIT_REACHED');
});

test('reserveDeviceSlot counts a repeated slotId once, also at the limit', async () => {
    const { home, hub } = await createHomeWithDevice();

    await hub.callFunction('reserveDeviceSlot', { slotId: 'slot1' });

    assert.equal(await getDeviceCount(home), 1);
});

test('releaseDeviceSlot frees a slot once', async () => {
    const { home, hub } = await createHomeWithDevice();

    await hub.callFunction('releaseDeviceSlot', { slotId: 'slot1' });
    await hub.callFunction('releaseDeviceSlot', { slotId: 'slot1' });

    assert.equal(await getDeviceCount(home), 0);
});

test('a slot that moved to the gateway survives its release by the embedded hub', async () => {
    const { home, hub: embeddedHub } = await createHomeWithDevice({ kind: 'embedded' });
    const gateway = await addHub(home);

    await gateway.callFunction('reserveDeviceSlot', { slotId: 'slot1' });
    await embeddedHub.callFunction('releaseDeviceSlot', { slotId: 'slot1' });

    assert.equal(await getDeviceCount(home), 1);
});

test('a network above its limit after a downgrade keeps its devices and cannot add one', async () => {
    const { home, hub } = await createHomeWithDevice();

    await firestore.doc(home.networkPath).update({ deviceLimit: 0 });

    await assertErrorCode(hub.callFunction('reserveDeviceSlot', { slotId: 'slot2' }), 'DEVICE_LIMIT_REACHED');
    assert.equal(await getDeviceCount(home), 1);
});

test("the owner cannot release a gateway's slot", async () => {
    const { home, hub } = await createHomeWithDevice();

    const params = { networkId: home.networkId, hubId: hub.hubId, slotId: 'slot1' };

    await assertErrorCode(home.owner.callFunction('releaseDeviceSlot', params), 'PERMISSION_DENIED');
});

test("another network's gateway with the same hubId cannot release a slot", async () => {
    const { home, hub } = await createHomeWithDevice();
    const otherGateway = await addHub(await createOwnedNetwork(), { hubId: hub.hubId });

    const call = otherGateway.callFunction('releaseDeviceSlot', { networkId: home.networkId, slotId: 'slot1' });

    await assertErrorCode(call, 'UNAUTHENTICATED');
});

test('a removed gateway cannot reserve a slot with its old token', async () => {
    const { home, hub } = await createHomeWithDevice();

    await home.owner.callFunction('removeHub', { networkId: home.networkId, hubId: hub.hubId });

    await assertErrorCode(hub.callFunction('reserveDeviceSlot', { slotId: 'slot2' }), 'HUB_REMOVED');
});

test('a token from before a reset stays refused after the gateway is registered again', async () => {
    const home = await createOwnedNetwork();
    const earlierGateway = await addHub(home);

    await addHub(home, { hubId: earlierGateway.hubId });

    await assertErrorCode(earlierGateway.callFunction('reserveDeviceSlot', { slotId: 'slot1' }), 'PERMISSION_DENIED');
});
