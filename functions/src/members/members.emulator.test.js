import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
    addMember,
    addPhone,
    assertErrorCode,
    createOwnedNetwork,
    firestore,
    listDocumentIds,
    readDocument,
} from '../testing/testFunctions.js';

async function createSharedNetwork(grant) {
    const home = await createOwnedNetwork();
    const member = await addMember(home, grant);
    const { userId } = member;
    return { ...home, member, userId, membershipPath: `${home.networkPath}/memberships/${userId}` };
}

test('updateMemberAccess replaces the grant and increments accessVersion', async () => {
    const { owner, networkId, userId, membershipPath } = await createSharedNetwork({ canControl: true });

    await owner.callFunction('updateMemberAccess', { networkId, userId, grant: { accessMode: 'all' } });

    const { accessMode, canControl, accessVersion } = await readDocument(membershipPath);
    assert.deepEqual([accessMode, canControl, accessVersion], ['all', false, 2]);
});

test('a grant cannot carry a role or the developer flag', async () => {
    const { owner, networkId, userId, membershipPath } = await createSharedNetwork();

    await owner.callFunction('updateMemberAccess', { networkId, userId, grant: { role: 'owner', isDeveloper: true } });

    const { role, isDeveloper } = await readDocument(membershipPath);
    assert.deepEqual([role, isDeveloper], ['member', false]);
});

test('updateMemberAccess rejects a removed member', async () => {
    const { owner, networkId, userId } = await createSharedNetwork();
    await owner.callFunction('removeMember', { networkId, userId });

    await assertErrorCode(owner.callFunction('updateMemberAccess', { networkId, userId, grant: {} }), 'NOT_FOUND');
});

test("removeMember revokes the membership and deletes only that member's keys", async () => {
    const { owner, member, networkId, networkPath, userId, membershipPath } = await createSharedNetwork();
    const ownerKey = await addPhone(owner, networkId);
    await addPhone(member, networkId);

    await owner.callFunction('removeMember', { networkId, userId });

    assert.equal((await readDocument(membershipPath)).status, 'revoked');
    assert.deepEqual(await listDocumentIds(`${networkPath}/clientKeys`), [ownerKey]);
});

test('removeMember revokes the membership and deletes the keys in one commit', async () => {
    const { owner, member, networkId, networkPath, userId, membershipPath } = await createSharedNetwork();
    await addPhone(member, networkId);

    await owner.callFunction('removeMember', { networkId, userId });

    const { updateTime: readTime } = await firestore.doc(membershipPath).get();
    const readKeys = (transaction) => transaction.get(firestore.collection(`${networkPath}/clientKeys`));
    assert.equal((await firestore.runTransaction(readKeys, { readOnly: true, readTime })).size, 0);
});

test("leaveNetwork revokes the caller's membership", async () => {
    const { member, networkId, membershipPath } = await createSharedNetwork();

    await member.callFunction('leaveNetwork', { networkId });

    assert.equal((await readDocument(membershipPath)).status, 'revoked');
});

test('a removed member cannot register a phone', async () => {
    const { owner, member, networkId, userId } = await createSharedNetwork();
    await owner.callFunction('removeMember', { networkId, userId });

    await assertErrorCode(addPhone(member, networkId), 'PERMISSION_DENIED');
});

test('a member who joins again keeps nothing of the previous grant', async () => {
    const accessWindow = { startTime: '09:00', endTime: '17:00', days: [1] };
    const { owner, member, networkId, membershipPath } = await createSharedNetwork({
        resourceIds: ['frontDoor'],
        accessWindow,
    });
    await member.callFunction('leaveNetwork', { networkId });
    const { code } = await owner.callFunction('createInvite', { networkId, grant: { resourceIds: ['lamp'] } });

    await member.callFunction('redeemInvite', { code });

    const membership = await readDocument(membershipPath);
    assert.deepEqual([membership.resourceIds, membership.accessWindow, membership.accessVersion], [['lamp'], null, 3]);
});

for (const name of ['updateMemberAccess', 'removeMember', 'leaveNetwork']) {
    test(`${name} cannot change the owner's membership`, async () => {
        const { owner, networkId } = await createOwnedNetwork();

        const call = owner.callFunction(name, { networkId, userId: owner.userId, grant: {} });

        await assertErrorCode(call, 'OWNER_MEMBERSHIP_FIXED');
    });
}
