import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatCode } from '@ingle/domain/codes';
import { DAY_MS } from '@ingle/domain/durations';
import { Timestamp } from 'firebase-admin/firestore';
import { assertErrorCode, createOwnedNetwork, createUser, firestore, readDocument } from '../testing/testFunctions.js';
import { REDEMPTION_RATE_LIMIT } from './redeemInvite.js';

const UNKNOWN_CODE = '000000000000';

/** Returns a network whose owner and one open invite fill its memberLimit. */
async function createInvitedGuest(grant) {
    const { owner, networkId, networkPath } = await createOwnedNetwork({ memberLimit: 2 });
    const { code } = await owner.callFunction('createInvite', { networkId, grant });
    const guest = await createUser();
    return { owner, networkId, code, guest, membershipPath: `${networkPath}/memberships/${guest.userId}` };
}

function expireInvite(code) {
    return firestore.doc(`invites/${code}`).update({ expiresAt: Timestamp.fromMillis(Date.now() - 1) });
}

test('createInvite stores a 12-character code that expires after 7 days', async () => {
    const { code } = await createInvitedGuest();

    const { expiresAt, createdAt } = await readDocument(`invites/${code}`);

    assert.match(code, /^[0-9A-Z]{12}$/);
    assert.equal(Math.round((expiresAt.toMillis() - createdAt.toMillis()) / DAY_MS), 7);
});

test('an open invite counts against memberLimit', async () => {
    const { owner, networkId } = await createInvitedGuest();

    await assertErrorCode(owner.callFunction('createInvite', { networkId }), 'MEMBER_LIMIT_REACHED');
});

test('an expired invite does not count against memberLimit', async () => {
    const { owner, networkId, code } = await createInvitedGuest();

    await expireInvite(code);

    await assert.doesNotReject(owner.callFunction('createInvite', { networkId }));
});

test('a revoked invite does not count against memberLimit', async () => {
    const { owner, networkId, code } = await createInvitedGuest();

    await owner.callFunction('revokeInvite', { networkId, code });

    await assert.doesNotReject(owner.callFunction('createInvite', { networkId }));
});

test("redeemInvite creates a membership with the invite's grant", async () => {
    const accessWindow = { startTime: '12:00', endTime: '14:00', days: [1, 3] };
    const accessExpiresAt = Date.UTC(2100, 0);
    const { code, guest, membershipPath } = await createInvitedGuest({
        resourceIds: ['frontDoor'],
        accessWindow,
        accessExpiresAt,
    });

    await guest.callFunction('redeemInvite', { code });

    const membership = await readDocument(membershipPath);
    assert.deepEqual([membership.role, membership.status], ['member', 'active']);
    assert.deepEqual(membership.resourceIds, ['frontDoor']);
    assert.deepEqual(membership.accessWindow, accessWindow);
    assert.equal(membership.accessExpiresAt.toMillis(), accessExpiresAt);
});

test('an invite without a grant grants nothing', async () => {
    const { code, guest, membershipPath } = await createInvitedGuest();

    await guest.callFunction('redeemInvite', { code, grant: { accessMode: 'all', canControl: true } });

    const { accessMode, resourceIds, canControl } = await readDocument(membershipPath);
    assert.deepEqual([accessMode, resourceIds, canControl], ['resources', [], false]);
});

test('redeemInvite accepts a code in lower case with separators', async () => {
    const { networkId, code, guest } = await createInvitedGuest();

    const result = await guest.callFunction('redeemInvite', { code: ` ${formatCode(code).toLowerCase()}\n` });

    assert.deepEqual(result, { networkId, networkName: 'Home' });
});

test('updateInvite changes the grant that the code carries', async () => {
    const { owner, networkId, code, guest, membershipPath } = await createInvitedGuest({ accessMode: 'all' });

    await owner.callFunction('updateInvite', { networkId, code, grant: { accessMode: 'zones', zoneIds: ['hall'] } });
    await guest.callFunction('redeemInvite', { code });

    const { accessMode, zoneIds } = await readDocument(membershipPath);
    assert.deepEqual([accessMode, zoneIds], ['zones', ['hall']]);
});

test("the owner of another network cannot widen an invite's grant", async () => {
    const { code } = await createInvitedGuest();
    const { owner: otherOwner, networkId } = await createOwnedNetwork();

    const call = otherOwner.callFunction('updateInvite', { networkId, code, grant: { accessMode: 'all' } });

    await assertErrorCode(call, 'INVITE_UNKNOWN');
});

test('redeemInvite rejects a used code', async () => {
    const { code, guest } = await createInvitedGuest();
    await guest.callFunction('redeemInvite', { code });
    const secondGuest = await createUser();

    await assertErrorCode(secondGuest.callFunction('redeemInvite', { code }), 'INVITE_USED');
});

test('redeemInvite tells a member who opens their invite again that they have joined', async () => {
    const { code, guest } = await createInvitedGuest();
    await guest.callFunction('redeemInvite', { code });

    await assertErrorCode(guest.callFunction('redeemInvite', { code }), 'ALREADY_MEMBER');
});

test('redeemInvite rejects an expired code', async () => {
    const { code, guest } = await createInvitedGuest();
    await expireInvite(code);

    await assertErrorCode(guest.callFunction('redeemInvite', { code }), 'INVITE_EXPIRED');
});

test('redeemInvite rejects a revoked code', async () => {
    const { owner, networkId, code, guest } = await createInvitedGuest();
    await owner.callFunction('revokeInvite', { networkId, code });

    await assertErrorCode(guest.callFunction('redeemInvite', { code }), 'INVITE_REVOKED');
});

test('redeemInvite rejects an unknown code', async () => {
    const guest = await createUser();

    await assertErrorCode(guest.callFunction('redeemInvite', { code: UNKNOWN_CODE }), 'INVITE_UNKNOWN');
});

test('an invite stays open when its own owner tries to redeem it', async () => {
    const { owner, code } = await createInvitedGuest();

    await assertErrorCode(owner.callFunction('redeemInvite', { code }), 'ALREADY_MEMBER');

    assert.equal((await readDocument(`invites/${code}`)).status, 'open');
});

test('redeemInvite rejects even a valid code after 10 attempts in 15 minutes', async () => {
    const { code, guest } = await createInvitedGuest();
    for (let attemptIndex = 0; attemptIndex < REDEMPTION_RATE_LIMIT.maxAttemptCount; attemptIndex += 1) {
        await assertErrorCode(guest.callFunction('redeemInvite', { code: UNKNOWN_CODE }), 'INVITE_UNKNOWN');
    }

    await assertErrorCode(guest.callFunction('redeemInvite', { code }), 'INVITE_RATE_LIMITED');
});

test('the rate limit ignores attempts older than 15 minutes', async () => {
    const { code, guest } = await createInvitedGuest();
    const { maxAttemptCount, windowMs } = REDEMPTION_RATE_LIMIT;
    const attemptTimes = Array(maxAttemptCount).fill(Timestamp.fromMillis(Date.now() - windowMs));
    await firestore.doc(`users/${guest.userId}/rateLimits/redeemInvite`).set({ attemptTimes });

    await assert.doesNotReject(guest.callFunction('redeemInvite', { code }));
});
