import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
    collection,
    collectionGroup,
    deleteDoc,
    doc,
    getDoc,
    getDocs,
    query,
    setDoc,
    updateDoc,
    where,
} from 'firebase/firestore';
import { createRulesFixture } from '../testing/rulesFixture.js';

const MEMBERS = ['owner', 'fullMember', 'zoneMember', 'resourceMember', 'expiredMember'];
const FULL_READERS = ['owner', 'fullMember', 'hub'];
const OWNER_AND_HUB = ['owner', 'hub'];
const CATALOGUE_READERS = [...MEMBERS, 'revokedMember', 'stranger', 'removedPhone', 'hub', 'otherNetworkHub'];
const OWNER_WRITES = { create: ['owner'], update: ['owner'], delete: ['owner'] };

/** For each document: its data, and the callers allowed to use each method. Unlisted methods allow nobody. */
const DOCUMENTS = {
    'users/fullMember': { data: { displayName: 'Sam' }, get: ['fullMember'], update: ['fullMember'] },
    'users/owner/rateLimits/redeemInvite': { data: { attemptTimes: [] } },
    'networks/home': { data: { name: 'House' }, get: [...MEMBERS, 'hub'], update: ['owner'] },
    'networks/home/memberships/zoneMember': {
        data: { canControl: true },
        get: ['owner', 'zoneMember', 'hub'],
        list: OWNER_AND_HUB,
    },
    'networks/home/zones/kitchen': {
        data: { name: 'Kitchen', order: 1 },
        get: FULL_READERS,
        list: FULL_READERS,
        ...OWNER_WRITES,
    },
    'networks/home/scenes/scene1': {
        data: { name: 'Leaving', actions: [] },
        get: FULL_READERS,
        list: FULL_READERS,
        ...OWNER_WRITES,
    },
    'networks/home/rules/rule1': {
        data: { name: 'Fan off', conditions: [], actions: [], enabled: false },
        get: FULL_READERS,
        list: FULL_READERS,
        ...OWNER_WRITES,
    },
    'networks/home/hubs/hub': { data: { siteName: 'House' }, get: [...MEMBERS, 'hub'], list: [...MEMBERS, 'hub'] },
    'networks/home/clientKeys/key1': {
        data: { userId: 'zoneMember' },
        get: ['owner', 'zoneMember', 'hub'],
        list: OWNER_AND_HUB,
    },
    'networks/home/installations/report': { data: { grantedScopes: [] }, get: OWNER_AND_HUB, list: OWNER_AND_HUB },
    'networks/home/addOnIdMappings/report': { data: { idKey: 'a1' } },
    'networks/home/hubSecrets/hub': { data: { secretHash: 'abc' } },
    'networks/home/deviceSlots/slot1': { data: { hubId: 'hub' } },
    'invites/7K4M9QXD2HTW': { data: { networkId: 'home' }, get: ['owner'] },
    'addOnEndpoints/report': { data: { signingSecret: 'secret' } },
    'addOns/report': { data: { name: 'Energy report' }, get: CATALOGUE_READERS, list: CATALOGUE_READERS },
    'usedReceipts/receipt1': { data: { planTier: 'plus' } },
};

const REQUESTS_BY_METHOD = {
    get: (reference) => getDoc(reference),
    list: (reference) => getDocs(reference.parent),
    create: (reference, data) => setDoc(doc(reference.parent), data),
    update: (reference, data) => updateDoc(reference, data),
    delete: (reference) => deleteDoc(reference),
};

const { listAllowedCallers, close } = await createRulesFixture(
    Object.fromEntries(Object.entries(DOCUMENTS).map(([path, { data }]) => [path, data])),
);
after(close);

function listReaders(path) {
    return listAllowedCallers((firestore) => getDoc(doc(firestore, path)));
}

function listGroupReaders(collectionId, userId) {
    return listAllowedCallers((firestore) =>
        getDocs(query(collectionGroup(firestore, collectionId), where('userId', '==', userId))),
    );
}

for (const [path, { data, ...callersByMethod }] of Object.entries(DOCUMENTS)) {
    for (const [method, sendRequest] of Object.entries(REQUESTS_BY_METHOD)) {
        const expectedCallers = callersByMethod[method] ?? [];

        test(`${path}: ${method} is allowed for ${expectedCallers.join(', ') || 'nobody'}`, async () => {
            const allowedCallers = await listAllowedCallers((firestore) => sendRequest(doc(firestore, path), data));

            assert.deepEqual(allowedCallers, expectedCallers);
        });
    }
}

test('a member with accessMode=zones reads a granted zone', async () => {
    assert.deepEqual(await listReaders('networks/home/zones/hallway'), ['owner', 'fullMember', 'zoneMember', 'hub']);
});

test('a revoked member reads their own membership', async () => {
    assert.deepEqual(await listReaders('networks/home/memberships/revokedMember'), ['owner', 'revokedMember', 'hub']);
});

test("only a user lists that user's memberships across networks", async () => {
    assert.deepEqual(await listGroupReaders('memberships', 'zoneMember'), ['zoneMember']);
});

test("only a user's current sign-in lists that user's keys across networks", async () => {
    assert.deepEqual(await listGroupReaders('clientKeys', 'owner'), ['owner']);
});

test("only the owner lists a network's invites", async () => {
    const allowedCallers = await listAllowedCallers((firestore) =>
        getDocs(query(collection(firestore, 'invites'), where('networkId', '==', 'home'))),
    );

    assert.deepEqual(allowedCallers, ['owner']);
});

const SERVER_FIELDS = {
    'users/owner': { isDeveloper: true, email: 'other@example.com', ownedNetworkIds: [], minAuthTimeSeconds: 0 },
    'networks/home': {
        ownerId: 'stranger',
        planTier: 'pro',
        deviceLimit: 500,
        memberLimit: 50,
        addOnLimit: 20,
        siteLimit: 10,
        deviceCount: 0,
    },
    'networks/home/memberships/zoneMember': { role: 'owner', accessMode: 'all', isDeveloper: true },
    'networks/home/memberships/revokedMember': { status: 'active' },
    'networks/home/memberships/stranger': { role: 'owner' },
};

for (const [path, fields] of Object.entries(SERVER_FIELDS)) {
    for (const [fieldName, value] of Object.entries(fields)) {
        test(`no client writes ${fieldName} of ${path}`, async () => {
            const allowedCallers = await listAllowedCallers((firestore) =>
                setDoc(doc(firestore, path), { [fieldName]: value }, { merge: true }),
            );

            assert.deepEqual(allowedCallers, []);
        });
    }
}
