import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
    addHub,
    assertErrorCode,
    createOwnedNetwork,
    createUser,
    firestore,
    readDocument,
} from '../testing/testFunctions.js';

test('createNetwork starts on the free plan, whatever the caller sends', async () => {
    const user = await createUser();

    const { networkId } = await user.callFunction('createNetwork', { name: 'Home', planTier: 'pro', deviceLimit: 99 });

    const { planTier, deviceLimit, memberLimit } = await readDocument(`networks/${networkId}`);
    assert.deepEqual({ planTier, deviceLimit, memberLimit }, { planTier: 'free', deviceLimit: 10, memberLimit: 3 });
});

test("createNetwork makes the caller its owner, with the profile's name and developer flag", async () => {
    const user = await createUser({ displayName: 'Robin', isDeveloper: true });

    const { networkId } = await user.callFunction('createNetwork', { name: 'Home' });

    const { role, displayName, isDeveloper } = await readDocument(`networks/${networkId}/memberships/${user.userId}`);
    assert.deepEqual({ role, displayName, isDeveloper }, { role: 'owner', displayName: 'Robin', isDeveloper: true });
});

test('createNetwork allows two free networks beside a paid one', async () => {
    const { owner } = await createOwnedNetwork({ planTier: 'plus' });
    await owner.callFunction('createNetwork', { name: 'Shop' });
    await owner.callFunction('createNetwork', { name: 'Cabin' });

    await assertErrorCode(owner.callFunction('createNetwork', { name: 'Boat' }), 'NETWORK_LIMIT_REACHED');
});

test("deleteNetwork removes the network from its owner's count", async () => {
    const { owner, networkId } = await createOwnedNetwork();

    await owner.callFunction('deleteNetwork', { networkId });

    assert.deepEqual((await readDocument(`users/${owner.userId}`)).ownedNetworkIds, []);
});

test('deleteNetwork leaves nothing but hub tombstones', async () => {
    const home = await createOwnedNetwork();
    const { owner, networkId, networkPath } = home;
    const { hubId } = await addHub(home, { siteName: '12 Elm Road' });
    const { code } = await owner.callFunction('createInvite', { networkId });
    await firestore.doc(`${networkPath}/zones/hallway`).set({ name: 'Hallway', order: 0 });
    await firestore.doc(`${networkPath}/installations/report/ids/device1`).set({ randomId: 'a1' });

    await owner.callFunction('deleteNetwork', { networkId });

    const collectionIds = (await firestore.doc(networkPath).listCollections()).map(({ id }) => id);
    const { status, siteName } = await readDocument(`${networkPath}/hubs/${hubId}`);
    assert.deepEqual(collectionIds, ['hubs']);
    assert.deepEqual({ status, siteName }, { status: 'removed', siteName: 'Removed' });
    assert.equal(await readDocument(networkPath), undefined);
    assert.equal(await readDocument(`invites/${code}`), undefined);
});
