import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
    addHub,
    addMember,
    createCaller,
    createOwnedNetwork,
    createPublicKey,
    createUser,
    createUserWithoutProfile,
    assertErrorCode,
    getOutcome,
} from './testing/testFunctions.js';

const home = await createOwnedNetwork();
const member = await addMember(home, { accessMode: 'all', canControl: true });
const stranger = await createUser();
const gateway = await addHub(home);
const { hubId } = gateway;

const OWNER_CALLS = {
    confirmPurchase: { receipt: 'receipt' },
    createInvite: {},
    deleteNetwork: {},
    registerHub: { hubId: 'hub2', kind: 'embedded', publicKey: createPublicKey(), siteName: 'House' },
    removeHub: { hubId },
    removeMember: { userId: member.userId },
    renameSite: { hubId, siteName: 'Shop' },
    revokeInvite: { code: '7K4M9QXD2HTW' },
    updateInvite: { code: '7K4M9QXD2HTW' },
    updateMemberAccess: { userId: member.userId, grant: {} },
};

for (const [name, params] of Object.entries(OWNER_CALLS)) {
    test(`${name} rejects a member, a stranger, the gateway and a signed-out caller`, async () => {
        const calls = [member, stranger, gateway, createCaller(undefined)].map((caller) =>
            caller.callFunction(name, { networkId: home.networkId, ...params }),
        );

        const outcomes = await Promise.all(calls.map(getOutcome));

        assert.deepEqual(outcomes, ['PERMISSION_DENIED', 'PERMISSION_DENIED', 'UNAUTHENTICATED', 'UNAUTHENTICATED']);
    });
}

test('names the invalid parameter', async () => {
    await assert.rejects(stranger.callFunction('createNetwork', { name: 'x'.repeat(41) }), {
        code: 'invalid-argument',
        message: /^name: /,
    });
});

test('rejects an id that contains a path separator', async () => {
    const call = home.owner.callFunction('deleteNetwork', { networkId: `${home.networkId}/hubs/${hubId}` });

    await assertErrorCode(call, 'INVALID_REQUEST');
});

test('rejects a user who has no profile yet', async () => {
    const user = await createUserWithoutProfile();

    await assertErrorCode(user.callFunction('createNetwork', { name: 'Home' }), 'PROFILE_MISSING');
});
