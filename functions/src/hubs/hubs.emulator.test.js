import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signInWithCustomToken } from 'firebase/auth';
import { createEmulatorClient } from '../../../dev/emulators/emulatorClients.js';
import { addHub, assertErrorCode, createCaller, createOwnedNetwork, readDocument } from '../testing/testFunctions.js';

function requestToken({ networkId }, { hubId, secret }) {
    return createCaller(undefined).callFunction('createHubToken', { networkId, hubId, secret });
}

async function signInAsHub(testContext, home, hub) {
    const client = createEmulatorClient();
    testContext.after(client.close);
    const { token } = await requestToken(home, hub);
    return (await signInWithCustomToken(client.auth, token)).user;
}

test('registerHub rejects a gateway beyond siteLimit', async () => {
    const home = await createOwnedNetwork();
    await addHub(home);

    await assertErrorCode(addHub(home), 'SITE_LIMIT_REACHED');
});

test('registerHub counts a repeated registration once', async () => {
    const home = await createOwnedNetwork();
    const { hubId } = await addHub(home);

    await addHub(home, { hubId });

    assert.deepEqual((await readDocument(home.networkPath)).sites, ['House']);
});

test('an embedded hub is not a site', async () => {
    const home = await createOwnedNetwork();
    await addHub(home, { kind: 'embedded', siteName: 'Phone' });

    await addHub(home);

    assert.deepEqual((await readDocument(home.networkPath)).sites, ['House']);
});

test('registerHub rejects a second embedded hub', async () => {
    const home = await createOwnedNetwork();
    await addHub(home, { kind: 'embedded' });

    await assertErrorCode(addHub(home, { kind: 'embedded' }), 'EMBEDDED_HUB_EXISTS');
});

test('renameSite renames the site on the hub and on the network', async () => {
    const home = await createOwnedNetwork();
    const { hubId } = await addHub(home);

    await home.owner.callFunction('renameSite', { networkId: home.networkId, hubId, siteName: 'Shop' });

    assert.equal((await readDocument(`${home.networkPath}/hubs/${hubId}`)).siteName, 'Shop');
    assert.deepEqual((await readDocument(home.networkPath)).sites, ['Shop']);
});

test("removeHub frees that hub's site and device slots only", async () => {
    const home = await createOwnedNetwork({ siteLimit: 2 });
    const house = await addHub(home);
    const shop = await addHub(home, { siteName: 'Shop' });
    await house.callFunction('reserveDeviceSlot', { slotId: 'slot1' });
    await shop.callFunction('reserveDeviceSlot', { slotId: 'slot2' });

    await home.owner.callFunction('removeHub', { networkId: home.networkId, hubId: shop.hubId });

    const { sites, deviceCount } = await readDocument(home.networkPath);
    assert.deepEqual({ sites, deviceCount }, { sites: ['House'], deviceCount: 1 });
});

test('createHubToken returns a token with the networkId and hubId claims', async (testContext) => {
    const home = await createOwnedNetwork();
    const hub = await addHub(home);

    const user = await signInAsHub(testContext, home, hub);

    const { claims } = await user.getIdTokenResult();
    assert.deepEqual([claims.networkId, claims.hubId], [home.networkId, hub.hubId]);
});

test("a hubId equal to a user's id does not sign in as that user", async (testContext) => {
    const home = await createOwnedNetwork();
    const hub = await addHub(home, { hubId: home.owner.userId });

    const user = await signInAsHub(testContext, home, hub);

    assert.notEqual(user.uid, home.owner.userId);
});

test('createHubToken answers a wrong secret and an unknown hub alike', async () => {
    const home = await createOwnedNetwork();
    const hub = await addHub(home);

    await assertErrorCode(requestToken(home, { ...hub, secret: 'wrong' }), 'HUB_NOT_REGISTERED');
    await assertErrorCode(requestToken(home, { ...hub, hubId: 'unknown' }), 'HUB_NOT_REGISTERED');
});

for (const name of ['removeHub', 'deleteNetwork']) {
    test(`createHubToken reports the removal after ${name}`, async () => {
        const home = await createOwnedNetwork();
        const hub = await addHub(home);

        await home.owner.callFunction(name, { networkId: home.networkId, hubId: hub.hubId });

        await assertErrorCode(requestToken(home, hub), 'HUB_REMOVED');
    });
}
