import assert from 'node:assert/strict';
import { test } from 'node:test';
import { waitUntil } from '../../../dev/gateway/waitUntil.js';
import {
    addMember,
    addPhone,
    assertErrorCode,
    auth,
    createOwnedNetwork,
    createUser,
    firestore,
    listDocumentIds,
    readDocument,
    signIn,
} from '../testing/testFunctions.js';

test('createUserProfile takes the e-mail address from the sign-in and normalizes the name', async () => {
    const user = await createUser({ displayName: '  Alex   Reed ', email: 'other@example.com' });

    const { email, displayName } = await readDocument(`users/${user.userId}`);

    assert.deepEqual({ email, displayName }, { email: user.email, displayName: 'Alex Reed' });
});

test('a second createUserProfile cannot set isDeveloper', async () => {
    const user = await createUser({ isDeveloper: false });

    await user.callFunction('createUserProfile', { displayName: 'Alex', isDeveloper: true });

    assert.equal((await readDocument(`users/${user.userId}`)).isDeveloper, false);
});

test('copyDisplayName copies a new name to the membership', async () => {
    const { owner, networkPath } = await createOwnedNetwork();
    const readMemberName = async () => (await readDocument(`${networkPath}/memberships/${owner.userId}`)).displayName;

    await firestore.doc(`users/${owner.userId}`).update({ displayName: 'Alexandra' });

    await waitUntil(async () => (await readMemberName()) !== 'Alex');
    assert.equal(await readMemberName(), 'Alexandra');
});

test('deleteAccount deletes the sign-in, the profile and the owned networks', async () => {
    const { owner, networkPath } = await createOwnedNetwork();

    await owner.callFunction('deleteAccount');

    await assert.rejects(auth.getUser(owner.userId), { code: 'auth/user-not-found' });
    assert.equal(await readDocument(`users/${owner.userId}`), undefined);
    assert.equal(await readDocument(networkPath), undefined);
});

test("deleteAccount deletes the user's membership and keys in another owner's network", async () => {
    const home = await createOwnedNetwork();
    const member = await addMember(home);
    await addPhone(member, home.networkId);

    await member.callFunction('deleteAccount');

    assert.deepEqual(await listDocumentIds(`${home.networkPath}/memberships`), [home.owner.userId]);
    assert.deepEqual(await listDocumentIds(`${home.networkPath}/clientKeys`), []);
});

test('deleteAccount rejects a sign-in older than 5 minutes', async () => {
    const { userId } = await createUser();

    const call = signIn(userId, { ageSeconds: 301 }).callFunction('deleteAccount');

    await assertErrorCode(call, 'RECENT_SIGN_IN_REQUIRED');
});
