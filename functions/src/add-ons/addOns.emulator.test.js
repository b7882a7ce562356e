import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { SCOPES } from '@ingle/domain/add-ons/scopes';
import { installAddOn, loadDevCatalogue } from '../../../dev/add-ons/devCatalogue.js';
import { startTestAddOn } from '../../../dev/add-ons/testAddOn.js';
import {
    addHub,
    addMember,
    assertErrorCode,
    createOwnedNetwork,
    firestore,
    getSortedOutcomes,
    listDocumentIds,
    readDocument,
} from '../testing/testFunctions.js';
import { DELIVERY_RATE_LIMIT } from './deliverAddOnPayload.js';

const identity = { name: 'Alex', zoneId: 'hallway', online: true };
const socket = {
    ...identity,
    id: 'socket1',
    category: 'socket',
    constraints: { onOff: { on: {} }, meter: { powerW: {} } },
    state: { onOff: { on: true }, meter: { powerW: 1234.5 } },
};
const lock = { ...identity, id: 'lock1', category: 'lock', constraints: { lock: { locked: {} } }, state: {} };

await loadDevCatalogue();

async function startAddOn(context) {
    const addOn = await startTestAddOn(firestore, { scopes: SCOPES });
    context.after(addOn.dispose);
    return addOn;
}

/** Returns a new network with a gateway, in which `addOn` is installed. */
async function createHome({ id: addOnId }, grantedScopes = ['energy']) {
    const network = await createOwnedNetwork({ siteLimit: 2 });
    const hub = await addHub(network);
    await installAddOn(network, addOnId, grantedScopes);
    return {
        ...network,
        hub,
        callAsOwner: (name, data) =>
            network.owner.callFunction(name, { networkId: network.networkId, addOnId, ...data }),
        deliverPayload: (resources = [socket, lock]) =>
            hub.callFunction('deliverAddOnPayload', { addOnId, homeData: { resources } }),
    };
}

async function readNetworkDocuments({ networkPath }) {
    const collections = await firestore.doc(networkPath).listCollections();
    const snapshots = await Promise.all(collections.map((collection) => collection.get()));
    return snapshots.flatMap(({ docs }) => docs.map((document) => document.data()));
}

const findAlias = ({ resources }, category) => resources.find((resource) => resource.category === category).id;

test('three concurrent installations stop at the limit of 2', async () => {
    const network = await createOwnedNetwork();

    const calls = ['energy-report', 'anomaly-watch', 'chat-control'].map((id) => installAddOn(network, id, ['energy']));

    assert.deepEqual(await getSortedOutcomes(calls), ['ADD_ON_LIMIT_REACHED', 'OK', 'OK']);
    assert.equal((await listDocumentIds(`${network.networkPath}/installations`)).length, 2);
});

for (const [title, addOnId, scopes, errorCode] of [
    ['a scope that the add-on does not request', 'energy-report', ['security'], 'INVALID_REQUEST'],
    ['a gateway add-on without a gateway', 'history-archive', ['energy'], 'GATEWAY_REQUIRED'],
    ['an add-on that is not in the catalogue', 'missing', [], 'ADD_ON_UNLISTED'],
]) {
    test(`refuses to install ${title}`, async () => {
        await assertErrorCode(installAddOn(await createOwnedNetwork(), addOnId, scopes), errorCode);
    });
}

test('a member cannot call any add-on function', async () => {
    const home = await createHome({ id: 'energy-report' });
    const member = await addMember(home, { accessMode: 'all', canControl: true });
    const data = {
        networkId: home.networkId,
        hubId: home.hub.hubId,
        addOnId: 'energy-report',
        grantedScopes: [],
        homeData: { resources: [] },
    };

    for (const name of ['installAddOn', 'updateAddOnScopes', 'uninstallAddOn', 'deliverAddOnPayload']) {
        await assertErrorCode(member.callFunction(name, data), 'PERMISSION_DENIED');
    }
});

test('stops sending a withdrawn scope at once, although the hub still offers it', async (context) => {
    const addOn = await startAddOn(context);
    const home = await createHome(addOn, ['energy', 'security']);

    await home.callAsOwner('updateAddOnScopes', { grantedScopes: ['energy'] });
    await home.deliverPayload();

    assert.deepEqual(
        addOn.requests[0].payload.resources.map(({ state }) => state),
        [{ meter: { powerW: 1234.5 } }],
    );
});

test('stops sending a granted scope that the catalogue no longer requests', async (context) => {
    const addOn = await startAddOn(context);
    const home = await createHome(addOn, ['energy', 'security']);

    await firestore.doc(`addOns/${addOn.id}`).update({ scopes: ['energy'] });
    await home.deliverPayload();

    assert.doesNotMatch(addOn.requests[0].body, /security|lock/);
});

test("refuses a gateway's 13th delivery in an hour, and still delivers for another site", async (context) => {
    const addOn = await startAddOn(context);
    const home = await createHome(addOn);
    const otherHub = await addHub(home, { siteName: 'Shop' });
    for (let index = 0; index < DELIVERY_RATE_LIMIT.maxAttemptCount; index += 1) {
        await home.deliverPayload();
    }

    await assertErrorCode(home.deliverPayload(), 'ADD_ON_RATE_LIMITED');
    await otherHub.callFunction('deliverAddOnPayload', { addOnId: addOn.id, homeData: { resources: [socket] } });

    assert.equal(addOn.requests.length, DELIVERY_RATE_LIMIT.maxAttemptCount + 1);
});

test('maps the ids in a reply back, and drops its unlock command', async (context) => {
    const addOn = await startAddOn(context);
    addOn.createReply = (payload) => ({
        result: { kind: 'notes', notes: [{ title: 'High use', text: '', resourceId: findAlias(payload, 'socket') }] },
        commands: [
            { resourceId: findAlias(payload, 'socket'), capability: 'onOff', value: false },
            { resourceId: findAlias(payload, 'lock'), capability: 'lock', value: false },
        ],
    });

    const { result, commands } = await (await createHome(addOn, SCOPES)).deliverPayload();

    assert.equal(result.notes[0].resourceId, 'socket1');
    assert.deepEqual(commands, [{ resourceId: 'socket1', capability: 'onOff', value: false }]);
});

test('refuses a reply that names an id outside its payload, and still returns what was sent', async (context) => {
    const addOn = await startAddOn(context);
    addOn.createReply = () => ({ result: { kind: 'notes', notes: [{ title: 'A', text: '', resourceId: 'lock1' }] } });

    const outcome = await (await createHome(addOn)).deliverPayload();

    assert.deepEqual(outcome, { payload: addOn.requests[0].payload, errorCode: 'ADD_ON_INVALID_REPLY' });
});

test('discards the reply of an add-on that is uninstalled while it works', async (context) => {
    const addOn = await startAddOn(context);
    const home = await createHome(addOn);
    addOn.createReply = () => home.callAsOwner('uninstallAddOn').then(() => ({ result: { kind: 'noDevices' } }));

    assert.equal((await home.deliverPayload()).errorCode, 'ADD_ON_GRANT_CHANGED');
});

test('refuses an oversized payload before sending it', async (context) => {
    const addOn = await startAddOn(context);
    const home = await createHome(addOn);

    await assertErrorCode(home.deliverPayload(Array(3000).fill(socket)), 'MESSAGE_TOO_LARGE');
    assert.deepEqual(addOn.requests, []);
});

test('a delivery writes nothing but its time to Firestore', async (context) => {
    const home = await createHome(await startAddOn(context));
    const previousDocuments = await readNetworkDocuments(home);

    await home.deliverPayload();

    const isNew = (document) => !previousDocuments.some((previous) => isDeepStrictEqual(previous, document));
    assert.deepEqual((await readNetworkDocuments(home)).filter(isNew).map(Object.keys), [['attemptTimes']]);
});

test('two add-ons in one network, and a reinstallation, share no id', async (context) => {
    const [addOn, otherAddOn] = [await startAddOn(context), await startAddOn(context)];
    const home = await createHome(addOn);
    await installAddOn(home, otherAddOn.id, ['energy']);

    await home.deliverPayload();
    await home.hub.callFunction('deliverAddOnPayload', { addOnId: otherAddOn.id, homeData: { resources: [socket] } });
    await home.callAsOwner('uninstallAddOn');
    await installAddOn(home, addOn.id, ['energy']);
    await home.deliverPayload();

    const resources = [...addOn.requests, ...otherAddOn.requests].flatMap(({ payload }) => payload.resources);
    assert.equal(new Set(resources.flatMap(({ id, zoneId }) => [id, zoneId])).size, 6);
});

test('uninstalling stops delivery and erases the id mapping', async (context) => {
    const addOn = await startAddOn(context);
    const home = await createHome(addOn);
    const { idKey } = await readDocument(`${home.networkPath}/addOnIdMappings/${addOn.id}`);

    await home.callAsOwner('uninstallAddOn');

    await assertErrorCode(home.deliverPayload(), 'ADD_ON_NOT_INSTALLED');
    assert.deepEqual(addOn.requests, []);
    assert.ok(!JSON.stringify(await readNetworkDocuments(home)).includes(idKey));
});

for (const addOnId of ['energy-report', 'anomaly-watch', 'routine-finder']) {
    // The unsigned request has no timeout, and so also waits for the emulator to start the function.
    test(`the endpoint of ${addOnId} answers only a signed request`, async () => {
        const home = await createHome({ id: addOnId }, ['climate']);
        const { url } = await readDocument(`addOnEndpoints/${addOnId}`);

        const unsignedResponse = await fetch(url, { method: 'POST', body: '{}' });
        const { result } = await home.deliverPayload();

        assert.deepEqual([unsignedResponse.status, result], [401, { kind: 'noDevices' }]);
    });
}
