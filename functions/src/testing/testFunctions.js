import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { verifyDevReceipt } from '../../../dev/billing/devReceipts.js';
import { getEmulatorAdmin } from '../../../dev/emulators/emulatorClients.js';
import { createFunctions } from '../createFunctions.js';
import { hashText } from '../hashText.js';

// The callables run in the test's process, on the Auth and Firestore emulators, so a test chooses the caller's token.

export const { auth, firestore } = getEmulatorAdmin();
export const functions = createFunctions({ auth, firestore, verifyReceipt: verifyDevReceipt });

/** Returns `{ callFunction(name, data) }` for the caller whose `request.auth` is `requestAuth`. */
export function createCaller(requestAuth, callables = functions) {
    return { requestAuth, callFunction: (name, data) => callables[name].run({ auth: requestAuth, data }) };
}

export function signIn(userId, { ageSeconds = 0 } = {}) {
    const token = { auth_time: Math.floor(Date.now() / 1000) - ageSeconds };
    return { userId, ...createCaller({ uid: userId, token }) };
}

export async function createUserWithoutProfile() {
    const { uid, email } = await auth.createUser({ email: `${randomUUID()}@example.com` });
    return { email, ...signIn(uid, { ageSeconds: 10 }) };
}

export async function createUser(profile = {}) {
    const user = await createUserWithoutProfile();
    await user.callFunction('createUserProfile', { displayName: 'Alex', ...profile });
    return user;
}

/** Returns a new free network and its owner. `fields` overrides server-written fields, such as a limit. */
export async function createOwnedNetwork(fields) {
    const owner = await createUser();
    const { networkId } = await owner.callFunction('createNetwork', { name: 'Home' });
    const networkPath = `networks/${networkId}`;
    if (fields) {
        await firestore.doc(networkPath).update(fields);
    }
    return { owner, networkId, networkPath };
}

export async function addMember({ owner, networkId }, grant) {
    const member = await createUser({ displayName: 'Sam' });
    const { code } = await owner.callFunction('createInvite', { networkId, grant });
    await member.callFunction('redeemInvite', { code });
    return member;
}

export function createPublicKey() {
    return randomBytes(32).toString('base64url');
}

/** Returns the new phone's public key. */
export async function addPhone(user, networkId, publicKey = createPublicKey()) {
    await user.callFunction('registerClientKey', { networkId, publicKey, phoneName: 'Phone' });
    return publicKey;
}

/** Registers a hub. The result's `callFunction` calls as that hub does, and adds `networkId` and `hubId`. */
export async function addHub(
    { owner, networkId },
    { kind = 'gateway', hubId = randomUUID(), siteName = 'House' } = {},
) {
    const secret = randomUUID();
    const isGateway = kind === 'gateway';
    const secretHash = isGateway ? hashText(secret) : undefined;
    const publicKey = createPublicKey();
    await owner.callFunction('registerHub', { networkId, hubId, kind, siteName, secretHash, publicKey });
    const caller = isGateway ? createCaller({ uid: `hub:${hubId}`, token: { networkId, hubId, publicKey } }) : owner;
    return { hubId, secret, callFunction: (name, data) => caller.callFunction(name, { networkId, hubId, ...data }) };
}

export async function readDocument(path) {
    return (await firestore.doc(path).get()).data();
}

export async function listDocumentIds(collectionPath) {
    return (await firestore.collection(collectionPath).get()).docs.map(({ id }) => id);
}

/** Resolves to the call's error code, or to 'OK'. */
export function getOutcome(call) {
    return call.then(
        () => 'OK',
        (error) => error.details?.errorCode ?? Promise.reject(error),
    );
}

export async function getSortedOutcomes(calls) {
    return (await Promise.all(calls.map(getOutcome))).sort();
}

export async function assertErrorCode(call, expectedErrorCode) {
    assert.equal(await getOutcome(call), expectedErrorCode);
}
