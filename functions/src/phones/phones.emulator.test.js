import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Timestamp } from 'firebase-admin/firestore';
import {
    addMember,
    addPhone,
    assertErrorCode,
    auth,
    createOwnedNetwork,
    firestore,
    listDocumentIds,
    signIn,
} from '../testing/testFunctions.js';
import { MAX_KEYS_PER_MEMBER } from './registerClientKey.js';

/** `lostPhone` is the sign-in of the phone that the owner removed from another phone. */
async function removeLostPhone() {
    const { owner: lostPhone, networkId } = await createOwnedNetwork();
    const publicKey = await addPhone(lostPhone, networkId);
    await signIn(lostPhone.userId).callFunction('removePhone', { publicKey });
    return { lostPhone, networkId, publicKey };
}

test('registerClientKey stores a repeated key once', async () => {
    const { owner, networkId, networkPath } = await createOwnedNetwork();
    const publicKey = await addPhone(owner, networkId);

    await addPhone(owner, networkId, publicKey);

    assert.deepEqual(await listDocumentIds(`${networkPath}/clientKeys`), [publicKey]);
});

test("registerClientKey rejects another user's key", async () => {
    const home = await createOwnedNetwork();
    const ownerKey = await addPhone(home.owner, home.networkId);
    const member = await addMember(home);

    await assertErrorCode(addPhone(member, home.networkId, ownerKey), 'PERMISSION_DENIED');
});

test("registerClientKey evicts a member's oldest key at the limit", async () => {
    const { owner, networkId, networkPath } = await createOwnedNetwork();
    const oldKeys = Array.from({ length: MAX_KEYS_PER_MEMBER }, (_, index) => `key${index}`);
    const batch = firestore.batch();
    oldKeys.forEach((key, index) => {
        const clientKey = { userId: owner.userId, createdAt: Timestamp.fromMillis(index) };
        batch.set(firestore.doc(`${networkPath}/clientKeys/${key}`), clientKey);
    });
    await batch.commit();

    const newKey = await addPhone(owner, networkId);

    assert.deepEqual(await listDocumentIds(`${networkPath}/clientKeys`), [...oldKeys.slice(1), newKey].sort());
});

test('unregisterClientKey deletes the key and leaves the sign-in valid', async () => {
    const { owner, networkId, networkPath } = await createOwnedNetwork();
    const publicKey = await addPhone(owner, networkId);

    await owner.callFunction('unregisterClientKey', { publicKey });

    const nextKey = await addPhone(owner, networkId);
    assert.deepEqual(await listDocumentIds(`${networkPath}/clientKeys`), [nextKey]);
});

test('removePhone deletes that key from every network and keeps the others', async () => {
    const { owner, networkId, networkPath } = await createOwnedNetwork();
    const { networkId: shopId } = await owner.callFunction('createNetwork', { name: 'Shop' });
    const keptKey = await addPhone(owner, networkId);
    const publicKey = await addPhone(owner, networkId);
    await addPhone(owner, shopId, publicKey);

    await owner.callFunction('removePhone', { publicKey });

    assert.deepEqual(await listDocumentIds(`${networkPath}/clientKeys`), [keptKey]);
    assert.deepEqual(await listDocumentIds(`networks/${shopId}/clientKeys`), []);
});

test("removePhone does not delete another user's key", async () => {
    const home = await createOwnedNetwork();
    const publicKey = await addPhone(home.owner, home.networkId);
    const member = await addMember(home);

    await member.callFunction('removePhone', { publicKey });

    assert.deepEqual(await listDocumentIds(`${home.networkPath}/clientKeys`), [publicKey]);
});

test("removePhone revokes the account's refresh tokens", async (testContext) => {
    const { mock } = testContext.mock.method(auth, 'revokeRefreshTokens');

    const { lostPhone } = await removeLostPhone();

    assert.deepEqual(mock.calls[0].arguments, [lostPhone.userId]);
});

test('removePhone rejects a sign-in older than 5 minutes', async () => {
    const { owner, networkId } = await createOwnedNetwork();
    const publicKey = await addPhone(owner, networkId);

    const call = signIn(owner.userId, { ageSeconds: 301 }).callFunction('removePhone', { publicKey });

    await assertErrorCode(call, 'RECENT_SIGN_IN_REQUIRED');
});

test('a removed phone can register neither its old key nor a new one', async () => {
    const { lostPhone, networkId, publicKey } = await removeLostPhone();

    await assertErrorCode(addPhone(lostPhone, networkId, publicKey), 'SESSION_REVOKED');
    await assertErrorCode(addPhone(lostPhone, networkId), 'SESSION_REVOKED');
});

test('a removed phone cannot invite anyone', async () => {
    const { lostPhone, networkId } = await removeLostPhone();

    await assertErrorCode(lostPhone.callFunction('createInvite', { networkId }), 'SESSION_REVOKED');
});

test('a removed phone registers again after a new sign-in', async () => {
    const { lostPhone, networkId, publicKey } = await removeLostPhone();

    await assert.doesNotReject(addPhone(signIn(lostPhone.userId), networkId, publicKey));
});
